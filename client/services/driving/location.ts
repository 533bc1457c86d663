import type { Fix } from '@shunlu/engine/guidance/types';
import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { isRefused } from '../permission';
import { fixOf } from './fix';
import type { LocationAccess, LocationService } from './types';

const TASK = 'shunlu-guidance';

const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would ask for Wi-Fi positioning, and refuse the satellites too if the answer were no.
  mayShowUserSettingsDialog: false,
};

let listener: ((fix: Fix) => void) | undefined;
let lastTimestamp = 0;
let asked = false;

/** Readings this close together are the same one, from the watch and from the task. */
const SAME_READING_MS = 400;

function deliver(reading: Location.LocationObject): void {
  if (Math.abs(reading.timestamp - lastTimestamp) < SAME_READING_MS) return;
  lastTimestamp = reading.timestamp;
  listener?.(fixOf(reading, Date.now()));
}

// The system may start the app for this task alone, so it is defined as the bundle loads.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const newest = data?.locations?.at(-1);
  if (newest && newest.timestamp > lastTimestamp) deliver(newest);
});

async function access(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const permission = await Location.getForegroundPermissionsAsync();
  const { granted, ios, android } = permission;
  if (!granted) return isRefused(permission, asked) ? 'denied' : 'undetermined';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'imprecise';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

export const location: LocationService = {
  access,

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    asked = true;
    return access();
  },

  requestAlways: () => Location.requestBackgroundPermissionsAsync().then(access),

  async openSettings() {
    const switchedOff = Platform.OS === 'android' && (await access()) === 'off';
    await (switchedOff ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : openSettings());
  },

  async watch(onFix) {
    listener = onFix;
    const subscription = await Location.watchPositionAsync(EVERY_SECOND, deliver);
    return () => {
      listener = undefined;
      subscription.remove();
    };
  },

  startBackground: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_SECOND,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // iOS would stop the updates in a long jam, and not start them again.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: PALETTES.day.accent,
        killServiceOnDestroy: true,
      },
    }),

  async stopBackground() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};
