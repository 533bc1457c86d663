import { detailsOf } from '@shunlu/engine/search/guide';
import type { SearchResult } from '@shunlu/engine/search/types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Touch } from '@/components/ui/Touch';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useAtlas } from '@/modules/packages/atlas';
import { PlacePicture } from './PlacePicture';

interface AttractionCardProps {
  place: SearchResult;
}

export function AttractionCard({ place }: AttractionCardProps) {
  const { t } = useTranslation();
  const { open } = useScreens();
  const atlas = useAtlas();
  const format = useFormat();
  const { description, photo } = useMemo(() => detailsOf(atlas, place.id), [atlas, place.id]);
  const kind = t(`search.categories.${place.category}`);
  const facts =
    place.distanceM === undefined ? kind : `${kind} · ${format.distance(place.distanceM)}`;
  return (
    <Touch onPress={() => open('PlaceDetail', { place })} style={styles.card}>
      <PlacePicture place={place} photo={photo} style={styles.picture} />
      <View style={styles.words}>
        <Label type="strong" numberOfLines={2}>
          {place.name}
        </Label>
        <Label type="caption" tone="accentText">
          {facts}
        </Label>
        <Label type="caption" tone="muted" numberOfLines={2}>
          {description?.replace(/\s+/g, ' ') ?? place.address}
        </Label>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
  },
  picture: { width: 108, height: 92 },
  words: { flex: 1, gap: 2 },
});
