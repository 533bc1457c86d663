import axios, { AxiosError } from 'axios';
import { registerRootComponent } from 'expo';
import type { PropsWithChildren } from 'react';
import { createApp } from '@/app/createApp';
import type { AppStore } from '@/providers/store';
import { deviceServices } from '@/services';
import { Desk } from './simulator/desk/Desk';
import { devApi } from './simulator/devApi';
import { simulatedServices } from './simulator/services';
import { createSimulator } from './simulator/simulator';

const PACE_MS = 50;
/** Time that the computer spent asleep is not driven afterwards. */
const MAX_CATCH_UP_MS = 5000;

const simulator = createSimulator((): AppStore => app.store, window.shunluDevSetup);

// The app's own client inherits this, so going offline cuts off every call to the server.
const send = axios.getAdapter(axios.defaults.adapter);
axios.defaults.adapter = async (request) => {
  if (simulator.controls().online) return send(request);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};

function OnDesk({ children }: PropsWithChildren) {
  return <Desk simulator={simulator}>{children}</Desk>;
}

const real = deviceServices(window.shunluServerUrl);
const app = createApp({ ...real, ...simulatedServices(simulator, real) }, OnDesk);
window.shunluDev = devApi(simulator, app.store);
registerRootComponent(app.App);

let pacedUntil = performance.now();
setInterval(() => {
  const elapsedMs = performance.now() - pacedUntil;
  pacedUntil += elapsedMs;
  simulator.elapse(Math.min(elapsedMs, MAX_CATCH_UP_MS));
}, PACE_MS);
