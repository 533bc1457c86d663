import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSavedPlaces } from '@/modules/places/slice';
import { ButtonPair, SheetHeading } from '../SheetParts';
import { selectDestination, selectJourney, selectRoute } from '../slice';
import { tripEnded } from '../state/journey';
import { useSystemBack } from '../useSystemBack';

interface ArrivalSheetProps {
  onLayout(event: LayoutChangeEvent): void;
}

export function ArrivalSheet({ onLayout }: ArrivalSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { open } = useScreens();
  const place = useAppSelector(selectDestination);
  const route = useAppSelector(selectRoute);
  const session = useAppSelector((state) => selectJourney(state).session);
  const list = useAppSelector(selectSavedPlaces);
  const done = () => dispatch(tripEnded());
  useSystemBack(done);
  if (!place || !route || !session?.arrivedAt) return null;

  const saved = list.find(({ lat, lon }) => lat === place.lat && lon === place.lon);
  const figures = [
    [format.distance(session.earlierM + route.distanceM), t('guidance.arrival.distance')],
    [format.duration((session.arrivedAt - session.startedAt) / 1000), t('guidance.arrival.time')],
    [format.clockTime(session.arrivedAt), t('guidance.arrival.at')],
  ];
  return (
    <Sheet onLayout={onLayout} style={styles.sheet}>
      <SheetHeading icon="flag-checkered" title={t('guidance.arrival.title')} detail={place.name} />
      <Card style={styles.figures}>
        {figures.map(([value, label]) => (
          <View key={label} accessible style={styles.figure}>
            <Label type="heading" centred>
              {value}
            </Label>
            <Label type="caption" tone="muted" centred>
              {label}
            </Label>
          </View>
        ))}
      </Card>
      <ButtonPair
        main={{ label: t('common.done'), onPress: done }}
        other={{
          icon: saved ? 'bookmark' : 'bookmark-outline',
          label: t(saved ? 'search.saved' : 'common.save'),
          onPress: () => open('EditPlace', saved ? { savedId: saved.id } : { place }),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: SPACE.l },
  figures: { flexDirection: 'row', gap: SPACE.s, paddingVertical: SPACE.m },
  figure: { flexGrow: 1, flexShrink: 1 },
});
