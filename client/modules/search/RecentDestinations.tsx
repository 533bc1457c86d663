import type { LatLon } from '@shunlu/engine/geo/point';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Label } from '@/components/ui/Label';
import { TextButton } from '@/components/ui/TextButton';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { PlaceList } from './PlaceList';
import { PlaceRow } from './PlaceRow';
import { recentsCleared } from './slice';

interface RecentDestinationsProps {
  near?: LatLon;
}

export function RecentDestinations({ near }: RecentDestinationsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const places = useAppSelector((state) => state.recents.places);

  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-search"
        title={t('search.startTitle')}
        message={t('search.startHint')}
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <Label type="label" tone="muted" role="heading">
          {t('search.recent')}
        </Label>
        <TextButton label={t('search.clearRecent')} onPress={() => dispatch(recentsCleared())} />
      </View>
      <PlaceList data={places} renderItem={({ item }) => <PlaceRow place={item} near={near} />} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACE.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
