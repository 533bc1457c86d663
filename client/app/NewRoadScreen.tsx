import { boundsOf } from '@shunlu/engine/geo/point';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MapBackButton } from '@/components/MapBackButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Label } from '@/components/ui/Label';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useSheetPadding } from '@/hooks/useSheetPadding';
import { useAppDispatch } from '@/hooks/useStore';
import { previewRoute } from '@/modules/guidance/actions';
import { MapCanvas } from '@/modules/map/MapCanvas';
import type { CameraAim } from '@/modules/map/types';
import { ROAD_ICONS, roadKey } from '@/modules/packages/newRoads';
import { dayText, factsText } from '@/modules/packages/wording';
import type { ScreenProps } from '@/types/navigation';

export function NewRoadScreen({ route }: ScreenProps<'NewRoad'>) {
  const { road } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { back, showTab } = useScreens();
  const { padding, onLayout } = useSheetPadding();
  const [aim, setAim] = useState<CameraAim>(() => ({
    mode: 'fit',
    bounds: boundsOf([road, ...road.polylines.flatMap((line) => decodePolyline(line))]),
  }));
  const kind = t(`packages.roads.kinds.${road.kind}`);
  const { name, lat, lon } = road;

  function navigate() {
    const id = `new-road:${roadKey(road)}`;
    dispatch(previewRoute({ id, name, lat, lon, address: '', category: 'road', roadName: name }));
    showTab('Map');
  }

  return (
    <View style={styles.fill}>
      <MapCanvas
        aim={aim}
        highlights={road.polylines}
        padding={padding}
        onMovedByUser={() => setAim({ mode: 'free' })}
        style={styles.fill}
      />
      <MapBackButton onPress={back} />
      <Sheet onLayout={onLayout}>
        <ScrollView contentContainerStyle={styles.summary}>
          <IconDisc icon={ROAD_ICONS[road.kind]} size={56} />
          <View style={styles.fill}>
            <Label type="heading" role="heading">
              {name}
            </Label>
            <Label tone="accentText">{factsText(kind, format.distance(road.lengthM))}</Label>
            <Label type="caption" tone="muted">
              {t('packages.roads.added', { date: dayText(road.openedOn) })}
            </Label>
          </View>
        </ScrollView>
        <PillButton icon="navigation" label={t('search.navigate')} onPress={navigate} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
});
