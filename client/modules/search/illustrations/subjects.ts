import type { Place, PlaceCategory } from '@shunlu/engine/search/types';
import type { ComponentType } from 'react';
import {
  Church,
  CityGate,
  Fairground,
  Gallery,
  Homestead,
  OldStreet,
  Signpost,
  Stalls,
  Temple,
} from './buildings';
import {
  Footbridge,
  Garden,
  HotSpring,
  Lake,
  Mountains,
  Shore,
  Terraces,
  Waterfall,
} from './outdoors';

/** A Chinese name ends in what the place is, which says more than its category. */
const BY_ENDING: [RegExp, ComponentType][] = [
  [/瀑布群?$/, Waterfall],
  [/([湖潭埤]|水庫|[濕溼]地)$/, Lake],
  [/橋$/, Footbridge],
  [/(燈塔|碼頭|[港灣灘嶼岬]|海岸)$/, Shore],
  [/街$/, OldStreet],
  [/([厝宅]|故居|聚落|書院)$/, Homestead],
  [/(教堂|天主堂|座堂|教會)$/, Church],
  [/[廟寺祠]$|[^故]宮$/, Temple],
];

const BY_CATEGORY: Partial<Record<PlaceCategory, ComponentType>> = {
  nature: Mountains,
  heritage: CityGate,
  hotSpring: HotSpring,
  worship: Temple,
  museum: Gallery,
  market: Stalls,
  park: Garden,
  beach: Shore,
  farm: Terraces,
  entertainment: Fairground,
};

export function subjectOf({ name, category }: Pick<Place, 'name' | 'category'>): ComponentType {
  const [bare] = name.split(/\s*[(（]/);
  return BY_ENDING.find(([ending]) => ending.test(bare))?.[1] ?? BY_CATEGORY[category] ?? Signpost;
}
