import axios from 'axios';
import { backupFiles } from './backupFiles';
import { clock } from './clock';
import { drivingServices } from './driving';
import { mapServices } from './maps';
import { network } from './network';
import { recordingServices } from './recording';

/** Everything that the app asks of the device and of its server. */
export function deviceServices(serverUrl: string) {
  const server = axios.create({ baseURL: serverUrl });
  return {
    backupFiles,
    clock,
    network,
    ...drivingServices(server),
    ...mapServices(server),
    ...recordingServices(),
  };
}

export type Services = ReturnType<typeof deviceServices>;
