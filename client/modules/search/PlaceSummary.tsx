import { distanceM } from '@shunlu/engine/geo/point';
import { detailsOf } from '@shunlu/engine/search/guide';
import type { Place } from '@shunlu/engine/search/types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLandscape } from '@/hooks/useLandscape';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { appLanguage } from '@/locales';
import { useAtlas } from '@/modules/packages/atlas';
import { SAVED_ICONS } from '@/modules/places/savedIcons';
import type { SavedPlace } from '@/modules/places/savedPlace';
import { CATEGORY_ICONS } from './categoryIcons';
import { PlacePicture } from './PlacePicture';

interface PlaceSummaryProps {
  place: Place;
  /** Its entry in My List. */
  saved?: SavedPlace;
}

export function PlaceSummary({ place, saved }: PlaceSummaryProps) {
  const { t } = useTranslation();
  const atlas = useAtlas();
  const near = useWhereabouts();
  const format = useFormat();
  const landscape = useLandscape();
  const { nameEn, description, photo } = useMemo(
    () => detailsOf(atlas, place.id),
    [atlas, place.id]
  );

  const [icon, kind] =
    saved?.id === place.id
      ? [SAVED_ICONS[saved.category], t(`places.categories.${saved.category}`)]
      : [CATEGORY_ICONS[place.category], t(`search.categories.${place.category}`)];
  const picture = place.isAttraction && (
    <View style={styles.figure}>
      <PlacePicture place={place} photo={photo} style={styles.picture} />
      {photo && (
        <Label type="tiny" tone="muted">
          {t('search.photoCredit', { credit: photo.credit })}
        </Label>
      )}
    </View>
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.column}>
      {!landscape && picture}
      <Label type="heading" role="heading">
        {place.name}
      </Label>
      {appLanguage() === 'en' && !!nameEn && nameEn !== place.name && <Label>{nameEn}</Label>}
      <View style={styles.kind}>
        <Icon name={icon} size={18} tone="accentText" />
        <Label tone="accentText">
          {near ? `${kind} · ${format.distance(distanceM(near, place))}` : kind}
        </Label>
      </View>
      {!!place.address && (
        <Label tone="muted" selectable>
          {place.address}
        </Label>
      )}
      {place.approximate && (
        <Notice icon="map-marker-question" tone="warningText" text={t('search.approximateHint')} />
      )}
      {!!saved?.note && <Notice icon="note-text" text={saved.note} />}
      {landscape && picture}
      {!!description && <Label>{description}</Label>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.xs },
  figure: { gap: SPACE.xs, marginBottom: SPACE.s },
  picture: { height: 150 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
