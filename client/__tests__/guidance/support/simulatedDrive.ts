import { createRouter } from '@shunlu/engine/routing/router';
import { previewRoute, startTrip } from '@/modules/guidance/actions';
import { selectJourney } from '@/modules/guidance/slice';
import { startGuidance } from '@/modules/guidance/start';
import { devApi } from '../../../../dev/simulator/devApi';
import { simulatedServices } from '../../../../dev/simulator/services';
import { createSimulator } from '../../../../dev/simulator/simulator';
import { fixedFeed } from '../../../../dev/standIns/fixedFeed';
import { NOON, openStore } from '../../support/harness';
import { HOT_SPRING, install } from './demoMap';

const UNREACHABLE = fixedFeed(new Error('Network Error'));

/** The app's store and trip host on the demo map, with the simulator as their phone. */
export async function openDrive({ map, services, ...setup } = {}) {
  const simulator = createSimulator(() => app.store, { clock: NOON, timeScale: 0, ...setup });
  const app = await openStore({
    ...simulatedServices(simulator, { tripHost: { nextTurn: async () => {} } }),
    routerFor: createRouter,
    traffic: UNREACHABLE,
    ...services,
  });
  const { dispatch, getState } = app.store;
  install(app.store, map);
  await startGuidance(app.store, app.services);
  await simulator.run(3);

  async function preview(place = HOT_SPRING) {
    dispatch(previewRoute(place));
    await simulator.run(1);
  }

  return {
    ...app,
    ...devApi(simulator, app.store),
    dispatch,
    journey: () => selectJourney(getState()),
    toast: () => getState().toast.text,
    preview,
    async start(place) {
      await preview(place);
      dispatch(startTrip());
      await simulator.run(1);
    },
  };
}
