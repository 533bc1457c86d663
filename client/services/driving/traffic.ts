import type { AxiosInstance } from 'axios';
import type { TrafficService } from './types';

const TIMEOUT_MS = 4000;

export const trafficService = (server: AxiosInstance): TrafficService => ({
  async cameraStatus() {
    // iOS starts `timeout` afresh with each byte, and Android pauses the signal in the background.
    const limits = { timeout: TIMEOUT_MS, signal: AbortSignal.timeout(TIMEOUT_MS) };
    return (await server.get('/cameras/status', limits)).data;
  },
});
