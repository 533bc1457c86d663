import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppSelector } from '@/hooks/useStore';
import { CannotRecord } from '@/modules/dashcam/CannotRecord';
import { ClipRow } from '@/modules/dashcam/ClipRow';
import { PreviewSlot } from '@/modules/dashcam/PreviewSlot';
import { RecordingControls } from '@/modules/dashcam/RecordingControls';

export function DashcamScreen() {
  const { t } = useTranslation();
  const landscape = useLandscape();
  const clips = useAppSelector(({ dashcam }) => dashcam.clips);
  const canRecord = useAppSelector(({ dashcam }) => dashcam.capable && dashcam.access !== 'denied');
  const newestFirst = useMemo(() => [...clips].reverse(), [clips]);

  return (
    <Page title={t('common.tabs.Dashcam')}>
      {/* Clips that were recorded stay in reach when the camera no longer is. */}
      {canRecord || clips.length > 0 ? (
        <View style={[styles.fill, landscape && styles.wide]}>
          {canRecord && (
            <View style={landscape ? styles.previewBeside : styles.previewAbove}>
              <PreviewSlot />
            </View>
          )}
          <View style={styles.fill}>
            <FlashList
              data={newestFirst}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={canRecord ? RecordingControls : CannotRecord}
              renderItem={({ item }) => <ClipRow clip={item} />}
            />
          </View>
        </View>
      ) : (
        <CannotRecord />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flexDirection: 'row' },
  previewAbove: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.m },
  previewBeside: { width: '46%', paddingLeft: SPACE.xl },
});
