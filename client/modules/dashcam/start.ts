import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { i18n } from '@/locales';
import { showToast } from '@/modules/toasts/slice';
import type { AppStore } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import { stopRecording } from './actions';
import { RecordingLoop } from './loop';
import { statusChanged } from './slice';

export async function startDashcam(store: AppStore, services: Services): Promise<void> {
  const { dispatch, getState } = store;
  const { deviceHealth, recorder, tripHost } = services;
  new RecordingLoop(store, services).follow();

  watch(
    store,
    ({ dashcam }) => dashcam.interrupted,
    (interrupted) => {
      if (getState().dashcam.wanted)
        dispatch(showToast(i18n.t(interrupted ? 'dashcam.interrupted' : 'dashcam.resumed')));
    }
  );

  // A screen that goes dark sends the app to the background, where nothing records. If the system
  // refuses to stay awake, that shows as an interruption.
  watch(
    store,
    ({ dashcam }) => dashcam.wanted,
    (wanted) => (wanted ? activateKeepAwakeAsync : deactivateKeepAwake)('dashcam').catch(() => {})
  );

  deviceHealth.watchHeat((hot) => {
    dispatch(statusChanged({ hot }));
    if (hot && getState().dashcam.wanted) dispatch(stopRecording('heat'));
  });
  deviceHealth.watchLowPower((lowPower) => dispatch(statusChanged({ lowPower })));

  tripHost.watchForeground(async (foreground) => {
    dispatch(statusChanged({ foreground }));
    // The driver may be back from the system's settings.
    if (foreground) dispatch(statusChanged({ access: await recorder.access() }));
  });

  dispatch(statusChanged({ capable: await deviceHealth.canRecord() }));
}
