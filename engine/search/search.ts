import type { Atlas } from '../format/regionMap';
import type { Region } from '../geo/coverage';
import type { LatLon } from '../geo/point';
import type { Job } from '../work/job';
import { findDoorsByStreetName } from './addresses/byStreetName';
import { Doubt } from './addresses/candidates';
import { doorHits, findDoors, isExact } from './addresses/doors';
import { parseEnglishAddress } from './addresses/english';
import { partialAddressHits } from './addresses/nextParts';
import { afterLeadingWords, parseAddress, type TypedAddress } from './addresses/parse';
import { streetsOf } from './addresses/streets';
import { areaNamesOf, districtsOf } from './areas';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { findByName } from './names/findByName';
import { placeAt } from './placeAt';
import { placesOf } from './places';
import { MAX_RESULTS, listResults, placeId, type Hit } from './ranking';
import type { SearchAnswer, SearchFailure } from './types';

/** Twice the longest address in English. Longer text finds nothing. */
export const MAX_QUERY_LENGTH = 200;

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

function addressHits(atlas: Atlas, typed: TypedAddress, near?: LatLon): Hit[] {
  const isPartial = typed.houses.length === 0 || typed.isUnfinished;
  const parts = isPartial ? atlas.flatMap((map) => partialAddressHits(map, typed, near)) : [];
  if (typed.houses.length === 0) return parts;

  const doors = findDoors(atlas, typed, near);
  const hasStreet = doors.some(({ streetDoubt }) => streetDoubt <= Doubt.sectionLeftOut);
  if (!hasStreet) doors.push(...findDoorsByStreetName(atlas, typed, near));
  // While the number may still become a section's or a lane's, only a sure door goes above those.
  const isSure = (door: (typeof doors)[number]) =>
    isExact(door) && door.doubt < Doubt.sectionLeftOut;
  return [...doorHits(parts.length > 0 ? doors.filter(isSure) : doors, near), ...parts];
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
  if (atlas.length > 0) areaNamesOf(atlas[0]);
}

/** Finds addresses, places and coordinates, best first. */
export function search(atlas: Atlas, { query, near }: SearchRequest): SearchAnswer | SearchFailure {
  const point = parseCoordinates(query);
  if (point) return searchPoint(atlas, point, near);
  if (query.length > MAX_QUERY_LENGTH || !query.trim()) return { results: [] };
  if (atlas.length === 0) return { error: 'region-not-installed', region: 'taiwan' };

  const areaNames = areaNamesOf(atlas[0]);
  const typed = parseEnglishAddress(areaNames, query) ?? parseAddress(areaNames, query);
  let addresses = addressHits(atlas, typed, near);
  for (const rest of addresses.length === 0 ? afterLeadingWords(query) : []) {
    addresses = addressHits(atlas, parseAddress(areaNames, rest), near);
    if (addresses.length > 0) break;
  }
  const missingRegion = missingRegionOf(atlas, typed);
  const names = findByName(atlas, query, near, addresses.length === 0 && !missingRegion);
  const results = listResults([...addresses, ...names.hits()], near, MAX_RESULTS);
  if (!missingRegion) return { results };
  return results.length > 0
    ? { results, missingRegion }
    : { error: 'region-not-installed', region: missingRegion };
}
