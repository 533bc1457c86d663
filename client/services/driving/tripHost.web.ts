import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { TripHost } from './types';

/** A browser tells nothing of its hardware, and the app asks it for no notifications. */
export const tripHost: TripHost = {
  missingHardware: async () => undefined,

  onTick(listener) {
    const timer = setInterval(listener, 1000);
    return () => clearInterval(timer);
  },

  // A hidden page's timers are slowed to one a second. Its messages are not.
  nextTurn: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(port1.close());
      port2.postMessage(null);
    }),

  watchForeground(listener) {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    report();
    return () => document.removeEventListener('visibilitychange', report);
  },

  keepAwake: (awake) => (awake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  requestNotices: async () => {},
  showNotice: async () => {},
  clearNotice: async () => {},
};
