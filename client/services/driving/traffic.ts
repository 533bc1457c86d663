import type { AxiosInstance } from 'axios';
import type { TrafficService } from './types';

const TIMEOUT_MS = 4000;

export const trafficService = (server: AxiosInstance): TrafficService => ({
  cameraStatus: async () => (await server.get('/cameras/status', { timeout: TIMEOUT_MS })).data,
});
