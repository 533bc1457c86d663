import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACE } from '@/constants/theme';
import { BYTES_PER_MB, useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { startRecording, stopRecording } from './actions';
import { LoopLength } from './LoopLength';
import { totalBytes } from './storage';

export function RecordingControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { clips, wanted, interrupted, stoppedBy, lowPower } = useAppSelector(
    (state) => state.dashcam
  );
  const cap = useAppSelector((state) => state.settings.storageCapMB) * BYTES_PER_MB;
  const used = totalBytes(clips);
  return (
    <View style={styles.column}>
      <View style={styles.buttons}>
        <PillButton
          icon={wanted ? 'stop' : 'record'}
          label={t(wanted ? 'dashcam.stop' : 'dashcam.start')}
          onPress={() => (wanted ? dispatch(stopRecording()) : dispatch(startRecording()))}
          style={styles.main}
        />
        <LoopLength />
      </View>
      {stoppedBy && (
        <Notice icon="alert" tone="dangerText" text={t(`dashcam.stopped.${stoppedBy}`)} />
      )}
      {interrupted && (
        <Notice icon="pause-circle" tone="warningText" text={t('dashcam.interrupted')} />
      )}
      {lowPower && <Notice icon="battery-alert" tone="warningText" text={t('dashcam.lowPower')} />}
      <View style={styles.storage}>
        <Label type="caption" tone="muted">
          {t('dashcam.used', { used: format.size(used), cap: format.size(cap) })}
        </Label>
        <ProgressBar label={t('dashcam.storage')} share={used / cap} />
      </View>
      {clips.length === 0 && !wanted && <Notice icon="filmstrip" text={t('dashcam.noClips')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xs, gap: SPACE.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.m },
  main: { flexGrow: 1 },
  storage: { gap: 6 },
});
