import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/RoundButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { lockIncident, startRecording } from './actions';

/** Red only while video is being written. A tap starts recording, or locks what was just seen. */
export function RecordDot() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { capable, wanted, camera, interrupted } = useAppSelector((state) => state.dashcam);

  if (!capable) return null;
  if (!wanted) {
    return (
      <RoundButton
        look="tinted"
        icon="video-outline"
        tone="muted"
        label={t('dashcam.startRecording')}
        onPress={() => dispatch(startRecording())}
      />
    );
  }
  if (camera !== 'recording') {
    return (
      <RoundButton
        disabled
        look="tinted"
        icon="pause-circle"
        tone="warningText"
        label={t(interrupted ? 'dashcam.paused' : 'dashcam.starting')}
      />
    );
  }
  return (
    <RoundButton
      look="tinted"
      icon="record-circle"
      tone="danger"
      label={t('dashcam.lockIncident')}
      onPress={() => dispatch(lockIncident())}
    />
  );
}
