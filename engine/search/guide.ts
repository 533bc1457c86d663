import { inflateSync, strFromU8 } from 'fflate';
import { openColumns } from '../format/columns';
import { mapAt, perMap, type Atlas, type RegionMap } from '../format/regionMap';
import { blobAt, stringAt } from '../format/strings';
import { lastAtMost } from '../geo/line';
import { distanceM, type LatLon } from '../geo/point';
import type { Name } from '../text/language';
import { districtAt } from './areas';
import { allWords } from './names/matchers';
import { patternsOf } from './names/patterns';
import { Shortlist } from './names/shortlist';
import { PlaceFlag, placesOf } from './places';
import {
  MAX_RESULTS,
  distancePoints,
  importancePoints,
  listResults,
  parsePlaceId,
} from './ranking';
import { damagedIndex } from './storage/varints';
import { fold } from './text/fold';
import {
  GUIDE_CATEGORIES,
  type GuideCategory,
  type PlaceDetails,
  type SearchResult,
} from './types';

/**
 * Descriptions, deflated in blocks. They are in the order of their source's ids, so that a new shop
 * or road leaves this section and the photos unchanged, and no phone downloads them again.
 */
export const GUIDE_LAYOUT = {
  blockStarts: 'u32',
  blocks: 'u8',
} as const;

export const DESCRIPTIONS_PER_BLOCK = 16;
export const DESCRIPTION_END = '\0';

/** One photo and credit for each attraction, in the guide's order; empty where it has none. */
export const PHOTOS_LAYOUT = {
  photoStarts: 'u32',
  photos: 'u8',
  creditStarts: 'u32',
  credits: 'u8',
} as const;

/** North to south down the west coast, back up the east, and then the islands. */
const COUNTY_ORDER =
  '基隆市臺北市新北市桃園市新竹市新竹縣苗栗縣臺中市彰化縣南投縣雲林縣嘉義市嘉義縣臺南市高雄市屏東縣' +
  '臺東縣花蓮縣宜蘭縣澎湖縣金門縣連江縣';

/** A map update may move a place this far and leave it the same place. */
const SAME_PLACE_M = 500;

const guideOf = perMap((map) => {
  const columns = openColumns(GUIDE_LAYOUT, map.section('guide'));
  const places = placesOf(map);
  const attractions = Array.from(places.attractions, (entry) => {
    const chapter = GUIDE_CATEGORIES.find((known) => known === places.category(entry));
    const importance = places.importance[entry];
    return {
      places,
      entry,
      category: chapter ?? 'attraction',
      county: districtAt(places.districts, places.district[entry]).county,
      // A station or a university matters far more as a destination than as a sight.
      importance: chapter ? importance : importance >> 1,
    };
  });

  function description(at: number): string {
    const block = Math.floor(at / DESCRIPTIONS_PER_BLOCK);
    const deflated = blobAt(columns.blockStarts, columns.blocks, block);
    try {
      return strFromU8(inflateSync(deflated)).split(DESCRIPTION_END)[at % DESCRIPTIONS_PER_BLOCK];
    } catch {
      throw damagedIndex();
    }
  }
  return { attractions, description };
});

function photoOf(map: RegionMap, at: number): PlaceDetails['photo'] {
  const columns = openColumns(PHOTOS_LAYOUT, map.section('photos'));
  const bytes = blobAt(columns.photoStarts, columns.photos, at);
  if (bytes.length === 0) return undefined;
  const credit = stringAt(columns.creditStarts, columns.credits, at);
  return { bytes, mimeType: 'image/webp', credit };
}

/** The counties that have attractions. */
export function guideCounties(atlas: Atlas): { name: Name; count: number }[] {
  const counties = new Map<string, { name: Name; count: number }>();
  for (const { county } of atlas.flatMap((map) => guideOf(map).attractions)) {
    const counted = counties.get(county.zh) ?? { name: county, count: 0 };
    counties.set(county.zh, counted);
    counted.count++;
  }
  const order = ({ name }: { name: Name }) => COUNTY_ORDER.indexOf(name.zh);
  return [...counties.values()].sort((a, b) => order(a) - order(b));
}

export interface GuideRequest {
  /** The Chinese name of one of `guideCounties`. */
  county?: string;
  category?: GuideCategory;
  near?: LatLon;
  limit: number;
}

/** A county's attractions with the best known first, or with no county, the best of those nearby. */
export function listAttractions(atlas: Atlas, request: GuideRequest): SearchResult[] {
  const { county, category, near, limit } = request;
  const hits = atlas
    .flatMap((map) => guideOf(map).attractions)
    .filter((found) => !county || found.county.zh === county)
    .filter((found) => !category || found.category === category)
    .map(({ places, entry, importance }) => {
      const metres = near && !county ? distanceM(near, places.point(entry)) : 0;
      const score = importancePoints(importance, false) + distancePoints(importance, metres);
      return { score, describe: () => places.describe(entry) };
    });
  return listResults(hits, near, limit);
}

/** What the map knows of a place beyond its row in a list. Nothing, for an unknown id. */
export function detailsOf(atlas: Atlas, id: string): PlaceDetails {
  const wanted = parsePlaceId(id);
  const map = wanted && mapAt(atlas, wanted);
  if (!wanted || typeof map !== 'object' || !fold(wanted.name)) return {};

  const places = placesOf(map);
  const list = new Shortlist([places], MAX_RESULTS);
  const name = fold(wanted.name);
  list.gather(allWords([patternsOf(name).slice(0, 1)]), {
    origin: wanted,
    radiusM: SAME_PLACE_M,
    trust: 1,
  });
  const metres = (entry: number) => distanceM(wanted, places.point(entry));
  const [entry] = list.ranked
    .map((found) => found.entry)
    .filter((found) => places.names(found).map(fold).includes(name))
    .sort((a, b) => metres(a) - metres(b));
  if (entry === undefined) return {};

  const details: PlaceDetails = {};
  if (places.flags[entry] & PlaceFlag.english) details.nameEn = places.names(entry)[1];
  if (places.flags[entry] & PlaceFlag.attraction) {
    const at = places.guideSlots[lastAtMost(places.attractions, entry)];
    details.description = guideOf(map).description(at) || undefined;
    details.photo = photoOf(map, at);
  }
  return details;
}
