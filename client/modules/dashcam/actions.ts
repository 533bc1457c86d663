import { i18n } from '@/locales';
import { settingsChanged } from '@/modules/settings/slice';
import { showToast } from '@/modules/toasts/slice';
import type { AppThunk } from '@/providers/store';
import { deleteClips } from './filing';
import { incidentMarked, statusChanged, type StopReason } from './slice';
import { RESERVE_BYTES, hasRoom, overflow } from './storage';

export const stopRecording =
  (stoppedBy?: StopReason): AppThunk =>
  (dispatch) => {
    dispatch(statusChanged({ wanted: false, interrupted: false, stoppedBy }));
    if (stoppedBy) dispatch(showToast(i18n.t(`dashcam.stopped.${stoppedBy}`)));
  };

export const startRecording =
  (): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, { clipFiles, recorder }) => {
    if (!getState().dashcam.heatAccepted) return dispatch(statusChanged({ askingAboutHeat: true }));

    // Even a request that shows no dialog sends an Android app to the background for a moment.
    const access =
      (await recorder.access()) === 'granted' ? 'granted' : await recorder.requestAccess();
    dispatch(statusChanged({ access }));
    if (access !== 'granted') return dispatch(showToast(i18n.t('dashcam.deniedTitle')));

    if ((await clipFiles.freeBytes()) < RESERVE_BYTES) return dispatch(stopRecording('diskFull'));
    if (getState().dashcam.hot) return dispatch(stopRecording('heat'));
    return dispatch(statusChanged({ wanted: true, stoppedBy: undefined }));
  };

export const lockIncident = (): AppThunk => (dispatch) => {
  dispatch(incidentMarked());
  dispatch(showToast(i18n.t('dashcam.incidentLocked')));
};

export const changeCap =
  (storageCapMB: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { dashcam, settings } = getState();
    dispatch(settingsChanged({ storageCapMB }));
    if (storageCapMB >= settings.storageCapMB) return;
    if (dashcam.wanted && !hasRoom(dashcam.clips, 0, storageCapMB))
      dispatch(stopRecording('allLocked'));
    await dispatch(deleteClips(overflow(dashcam.clips, storageCapMB)));
  };
