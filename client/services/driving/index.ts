import { createRouter } from '@shunlu/engine/routing/router';
import type { AxiosInstance } from 'axios';
import { location } from './location';
import { sound } from './sound';
import { trafficService } from './traffic';
import { tripHost } from './tripHost';

export const drivingServices = (server: AxiosInstance) => ({
  location,
  routerFor: createRouter,
  sound,
  traffic: trafficService(server),
  tripHost,
});
