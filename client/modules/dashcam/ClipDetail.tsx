import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { showToast } from '@/modules/toasts/slice';
import type { DashcamClip } from './clip';
import { ClipPlayer } from './ClipPlayer';
import { DeleteClipButton } from './DeleteClipButton';
import { lockToggled } from './slice';
import { useClipWords } from './useClipWords';

interface ClipDetailProps {
  clip: DashcamClip;
  onBack(): void;
}

export function ClipDetail({ clip, onBack }: ClipDetailProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipFiles } = useServices();
  const styles = useStyles();
  const landscape = useLandscape();
  const { title, facts, lockAction } = useClipWords(clip);

  const [uri, setUri] = useState<string>();
  useEffect(() => void clipFiles.uriOf(clip.fileUri).then(setUri), [clipFiles, clip.fileUri]);

  const share = () =>
    clipFiles.share(clip.fileUri).catch(() => dispatch(showToast(t('dashcam.shareFailed'))));

  return (
    <Page title={title} onBack={onBack} action={<DeleteClipButton clip={clip} />}>
      <View style={[styles.body, landscape && styles.wide]}>
        <View style={styles.stage}>{!!uri && <ClipPlayer uri={uri} />}</View>
        <ScrollView
          style={[styles.aside, landscape && styles.narrowAside]}
          contentContainerStyle={styles.actions}>
          <View>
            <Label type="strong">{facts}</Label>
            <Label type="caption" tone="muted">
              {t(clip.locked ? 'dashcam.lockedHint' : 'dashcam.unlockedHint')}
            </Label>
          </View>
          <PillButton icon="export-variant" label={t('dashcam.share')} onPress={share} />
          <PillButton
            look="tinted"
            icon={clip.locked ? 'lock-open-variant' : 'lock'}
            label={lockAction}
            onPress={() => dispatch(lockToggled(clip.id))}
          />
        </ScrollView>
      </View>
    </Page>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    body: { flex: 1, padding: SPACE.xl, paddingTop: SPACE.xs, gap: SPACE.l },
    wide: { flexDirection: 'row' },
    stage: {
      flex: 1,
      minHeight: 160,
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      overflow: 'hidden',
      backgroundColor: colors.toast,
    },
    aside: { flexGrow: 0 },
    narrowAside: { width: '34%' },
    actions: { gap: SPACE.m },
  })
);
