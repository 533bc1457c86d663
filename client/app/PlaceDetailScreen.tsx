import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapBackButton } from '@/components/MapBackButton';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useScreens } from '@/hooks/useScreens';
import { useSheetPadding } from '@/hooks/useSheetPadding';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { previewRoute } from '@/modules/guidance/actions';
import { MapCanvas } from '@/modules/map/MapCanvas';
import type { CameraAim } from '@/modules/map/types';
import { asDestination } from '@/modules/places/savedPlace';
import { selectSavedPlaces } from '@/modules/places/slice';
import { DialPad } from '@/modules/search/DialPad';
import { spanAround } from '@/modules/search/placeSpan';
import { PlaceSummary } from '@/modules/search/PlaceSummary';
import type { ScreenProps } from '@/types/navigation';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { open, back, showTab } = useScreens();
  const { padding, onLayout } = useSheetPadding();
  const opened = route.params.place;
  const spanM = spanAround(opened);
  const [aim, setAim] = useState<CameraAim>({ mode: 'point', point: opened, spanM });
  const [dialling, setDialling] = useState(false);

  const list = useAppSelector(selectSavedPlaces);
  const saved = useMemo(
    () =>
      list.find(({ id }) => id === opened.id) ??
      list.find(({ lat, lon }) => lat === opened.lat && lon === opened.lon),
    [list, opened]
  );
  // A place opened from My List shows its edits at once.
  const place = saved?.id === opened.id ? asDestination(saved) : opened;

  function navigate() {
    dispatch(previewRoute(place));
    showTab('Map');
  }

  return (
    <View style={styles.fill}>
      <MapCanvas
        aim={aim}
        pin={opened}
        padding={padding}
        onMovedByUser={() => setAim({ mode: 'free' })}
        style={styles.fill}
      />
      <MapBackButton onPress={back} />
      <Sheet onLayout={onLayout}>
        <PlaceSummary place={place} saved={saved} />
        <PillButton icon="navigation" label={t('search.navigate')} onPress={navigate} />
        <View style={styles.actions}>
          <PillButton
            look="tinted"
            icon={saved ? 'bookmark' : 'bookmark-outline'}
            label={t(saved ? 'search.saved' : 'search.saveToList')}
            onPress={() => open('EditPlace', saved ? { savedId: saved.id } : { place })}
            style={styles.action}
          />
          <PillButton
            look="tinted"
            icon="phone"
            label={t('search.call')}
            onPress={() => setDialling(true)}
            style={styles.action}
          />
        </View>
      </Sheet>
      {dialling && <DialPad onClose={() => setDialling(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACE.m },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.m },
});
