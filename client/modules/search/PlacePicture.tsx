import type { Place, PlaceDetails } from '@shunlu/engine/search/types';
import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Illustration } from './illustrations/Illustration';
import { subjectOf } from './illustrations/subjects';

interface PlacePictureProps {
  place: Place;
  photo: PlaceDetails['photo'];
  style: StyleProp<ViewStyle>;
}

/** An attraction's photo, or else a drawing of its kind. */
export function PlacePicture({ place, photo, style }: PlacePictureProps) {
  const { t } = useTranslation();
  const uri = useMemo(
    () => photo && `data:${photo.mimeType};base64,${fromByteArray(photo.bytes)}`,
    [photo]
  );
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={place.id}
          cachePolicy="none"
          accessibilityLabel={t('search.photoOf', { name: place.name })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration
          Subject={subjectOf(place)}
          variety={Math.round((place.lat + place.lon) * 1e5)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, overflow: 'hidden' } });
