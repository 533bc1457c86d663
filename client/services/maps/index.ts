import type { MapStorage } from '@shunlu/engine/updates/types';
import type { AxiosInstance } from 'axios';
import { mapFolder } from './mapFolder';
import { mapServerOver } from './mapServer';
import { holdScreenOn } from './screenLock';
import { sha256 } from './sha256';

const mapStorage: MapStorage = { folder: mapFolder, sha256 };

export const mapServices = (server: AxiosInstance) => ({
  holdScreenOn,
  mapStorage,
  mapServer: (stop?: AbortSignal) => mapServerOver(server, stop),
});
