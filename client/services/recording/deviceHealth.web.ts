import type { DeviceHealth } from './types';

/** A browser tells nothing of heat or power saving, and only some tell their memory. */
export const deviceHealth: DeviceHealth = {
  canRecord: async () =>
    'MediaRecorder' in window &&
    ((navigator as { deviceMemory?: number }).deviceMemory ?? Infinity) >= 2,
  watchHeat() {},
  watchLowPower() {},
};
