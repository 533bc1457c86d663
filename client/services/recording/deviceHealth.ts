import { addLowPowerModeListener, isLowPowerModeEnabledAsync } from 'expo-battery';
import * as Device from 'expo-device';
import { shunluDevice, type ThermalState } from '@/modules/native/shunluDevice';
import type { DeviceHealth } from './types';

/** A phone sold with 2 GB reports less, since the system keeps some. One with 1.5 GB is below this. */
const LEAST_MEMORY_BYTES = 1.65e9;

const isHot = (state: ThermalState) => state === 'serious' || state === 'critical';

export const deviceHealth: DeviceHealth = {
  canRecord: async () =>
    (Device.totalMemory ?? Infinity) >= LEAST_MEMORY_BYTES && shunluDevice.hasHardwareEncoder(),

  watchHeat(listener) {
    shunluDevice.addListener('onThermalState', ({ state }) => listener(isHot(state)));
    listener(isHot(shunluDevice.thermalState()));
  },

  watchLowPower(listener) {
    addLowPowerModeListener(({ lowPowerMode }) => listener(lowPowerMode));
    void isLowPowerModeEnabledAsync().then(listener);
  },
};
