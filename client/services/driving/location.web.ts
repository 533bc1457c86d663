import { fixOf } from './fix';
import type { LocationAccess, LocationService } from './types';

const ACCESS = { prompt: 'undetermined', denied: 'denied', granted: 'whileInUse' } as const;

async function access(): Promise<LocationAccess> {
  return ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

/** A page gets no fixes while it is hidden, and cannot open the browser's settings. */
export const location: LocationService = {
  access,
  requestAccess: () =>
    new Promise((answered) => navigator.geolocation.getCurrentPosition(answered, answered)).then(
      access
    ),
  requestAlways: access,
  openSettings: async () => {},
  async watch(listener) {
    const id = navigator.geolocation.watchPosition(
      (reading) => listener(fixOf(reading, Date.now())),
      null,
      { enableHighAccuracy: true }
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  startBackground: async () => {},
  stopBackground: async () => {},
};
