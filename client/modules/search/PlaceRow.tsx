import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import type { Place, SearchResult } from '@shunlu/engine/search/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Label } from '@/components/ui/Label';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { CATEGORY_ICONS } from './categoryIcons';

interface PlaceRowProps {
  place: Place;
  near?: LatLon;
  matched?: SearchResult['matched'];
  children?: ReactNode;
}

function marked(name: string, matched: SearchResult['matched']): ReactNode[] {
  const pieces = matched.flatMap(([start, end], index) => [
    name.slice(matched[index - 1]?.[1] ?? 0, start),
    <Label key={start} type="strong" tone="accentText">
      {name.slice(start, end)}
    </Label>,
  ]);
  return [...pieces, name.slice(matched.at(-1)?.[1] ?? 0)];
}

/** A place in a list, which opens its detail. */
export function PlaceRow({ place, near, matched = [], children }: PlaceRowProps) {
  const { t } = useTranslation();
  const { open } = useScreens();
  const format = useFormat();
  const kind = t(place.approximate ? 'search.approximate' : `search.categories.${place.category}`);
  return (
    <ListRow
      icon={CATEGORY_ICONS[place.category]}
      title={marked(place.name, matched)}
      detail={[kind, place.address].filter(Boolean).join(' · ')}
      aside={near && format.distance(distanceM(near, place))}
      onPress={() => {
        Keyboard.dismiss();
        open('PlaceDetail', { place });
      }}>
      {children}
    </ListRow>
  );
}
