import { hasPlatformFeatureAsync } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { shunluDevice } from '@/modules/native/shunluDevice';
import type { TripHost } from './types';

/** Names our wake lock, our notification and its Android channel. */
const TAG = 'guidance';

// Android counts the app as in front for 0.7 s after it has left, which is just when guidance
// pauses, and an app in front shows a notification only if it says so.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const tripHost: TripHost = {
  async missingHardware() {
    if (Platform.OS !== 'android') return undefined;
    if (!(await hasPlatformFeatureAsync('android.hardware.location.gps'))) return 'positioning';
    return (await hasPlatformFeatureAsync('android.hardware.telephony')) ? undefined : 'cellular';
  },

  onTick(listener) {
    const subscription = shunluDevice.addListener('onTick', listener);
    return () => subscription.remove();
  },

  nextTurn: () => shunluDevice.nextTurn(),

  watchForeground(listener) {
    // iOS is `inactive` under a system dialog or Control Centre, where fixes still come.
    const report = (state: string) => listener(state !== 'background');
    const subscription = AppState.addEventListener('change', report);
    report(AppState.currentState);
    return () => subscription.remove();
  },

  keepAwake: (awake) => (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)),

  async requestNotices() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async showNotice({ title, body }) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(TAG, { name: title, importance });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: TAG,
      content: { title, body, sound: true },
      // A trigger with nothing but a channel fires at once, on both systems.
      trigger: { channelId: TAG },
    });
  },

  clearNotice: () => Notifications.dismissNotificationAsync(TAG),
};
