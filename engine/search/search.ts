import type { Atlas } from '../format/regionMap';
import type { Region } from '../geo/coverage';
import type { LatLon } from '../geo/point';
import type { Job } from '../work/job';
import { DOOR_SCORE } from './addresses/doors';
import { findAddress } from './addresses/findAddress';
import type { TypedAddress } from './addresses/parse';
import { streetsOf } from './addresses/streets';
import { areaNamesOf, districtsOf } from './areas';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { findByName } from './names/findByName';
import { placeAt } from './placeAt';
import { placesOf } from './places';
import { MAX_RESULTS, listResults, placeId } from './ranking';
import type { SearchAnswer, SearchFailure } from './types';

/** Twice the longest address in English. Longer text finds nothing. */
export const MAX_QUERY_LENGTH = 200;

/** 光復路 7-11 is likelier the shop than the door 7之11號. */
const SEVEN_ELEVEN = /\s7-11\s*$/;

export interface SearchRequest {
  query: string;
  /** Where the driver is. Without it, results are ranked by match and importance alone. */
  near?: LatLon;
}

function searchPoint(atlas: Atlas, point: LatLon, near?: LatLon): SearchAnswer | SearchFailure {
  const place = placeAt(atlas, point);
  if ('error' in place) return place;
  const name = formatCoordinates(point);
  const found = { ...place, id: placeId(point, name), name, category: 'coordinates' as const };
  return { results: listResults([{ score: 0, describe: () => found }], near, 1) };
}

/** The region of a county or district that the text begins with, if it is not installed. */
function missingRegionOf(atlas: Atlas, typed: TypedAddress): Region | undefined {
  const area = typed.readings.find(({ area, path }) => area && (area.isFormal || !path))?.area;
  if (!area) return undefined;
  const regions = districtsOf(atlas[0])
    .filter(({ code }) => area.codes.has(code))
    .map(({ region }) => region);
  return atlas.some(({ header }) => regions.includes(header.region)) ? undefined : regions[0];
}

/** Loads what `search` would load on first use, so that the first keystroke is as quick as the rest. */
export function* openSearch(atlas: Atlas): Job<void> {
  for (const map of atlas) {
    for (const open of [districtsOf, streetsOf, placesOf]) {
      open(map);
      yield;
    }
  }
  if (atlas.length === 0) return;
  areaNamesOf(atlas[0]);
  yield;
  // Any text with sounds and a number makes the remaining tables.
  search(atlas, { query: 'ㄓㄕㄌ1號' });
}

/** Finds addresses, places and coordinates, best first. */
export function search(atlas: Atlas, { query, near }: SearchRequest): SearchAnswer | SearchFailure {
  const point = parseCoordinates(query);
  if (point) return searchPoint(atlas, point, near);
  if (query.length > MAX_QUERY_LENGTH || !query.trim()) return { results: [] };
  if (atlas.length === 0) return { error: 'region-not-installed', region: 'taiwan' };

  const { typed, hits } = findAddress(atlas, query, near);
  const missingRegion = missingRegionOf(atlas, typed);
  const isFullAddress =
    typed.houses.length > 0 &&
    !typed.isUnfinished &&
    typed.readings.some(({ area }) => area?.isFormal);
  const isShop = SEVEN_ELEVEN.test(query);
  const names = findByName(
    atlas,
    query,
    near,
    (hits.length === 0 || isShop) && !missingRegion && !isFullAddress
  );
  // 中山路18號咖啡 is a café before it is a door.
  const [best] = names.ranked;
  const isName =
    typed.houses.length > 0 && !/[號号]\s*$/.test(query) && best?.isWhole && best.score > 0;
  const addresses =
    isName || isShop ? hits.map((hit) => ({ ...hit, score: hit.score - DOOR_SCORE })) : hits;
  const results = listResults([...addresses, ...names.hits()], near, MAX_RESULTS);
  if (!missingRegion) return { results };
  return results.length > 0
    ? { results, missingRegion }
    : { error: 'region-not-installed', region: missingRegion };
}
