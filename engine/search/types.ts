import type { CoverageFailure } from '../format/regionMap';
import type { Region } from '../geo/coverage';
import type { LatLon } from '../geo/point';

// prettier-ignore
export const PLACE_CATEGORIES = [
  'address', 'road', 'coordinates', 'town', 'interchange',
  'fuel', 'charging', 'parking', 'restArea', 'carService', 'toilets',
  'station', 'metro', 'busStation', 'airport', 'port',
  'restaurant', 'cafe', 'convenience', 'supermarket', 'market', 'mall', 'shop',
  'hotel', 'camping', 'hospital', 'clinic', 'pharmacy', 'police', 'government', 'post', 'bank',
  'school', 'university', 'worship', 'park', 'sports', 'entertainment',
  'museum', 'heritage', 'nature', 'beach', 'hotSpring', 'farm', 'attraction',
  'office', 'building',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** The chapters of the attractions guide. An attraction of another category, such as a station, is in the last. */
// prettier-ignore
export const GUIDE_CATEGORIES = [
  'nature', 'heritage', 'hotSpring', 'worship', 'museum', 'market', 'park', 'beach', 'farm',
  'entertainment', 'attraction',
] as const satisfies readonly PlaceCategory[];
export type GuideCategory = (typeof GUIDE_CATEGORIES)[number];

/** One door. Each part keeps its ending: 信義路五段, 150巷, 3弄, 7號. */
export interface AddressPoint extends LatLon {
  id: string;
  city: string;
  district: string;
  /** The hamlet or village, where there is no road. */
  road: string;
  lane?: string;
  alley?: string;
  number: string;
}

/** Anything that a driver can go to. Plain JSON. */
export interface Place extends LatLon {
  /** Made of its position and name, so that it means the same place after a map update. */
  id: string;
  name: string;
  address: string;
  category: PlaceCategory;
  /** The house number asked for is not in the map, and this is its nearest neighbour. */
  approximate?: boolean;
  isAttraction?: boolean;
  /** The road of its address with any lane and alley, for the route to end on. */
  roadName?: string;
}

export interface SearchResult extends Place {
  approximate: boolean;
  distanceM?: number;
  /** The stretches of `name` that matched, as start and end indexes. */
  matched: [start: number, end: number][];
  /** For a part of an address: the text that the field should hold to go on to the next part. */
  completion?: string;
  door?: AddressPoint;
}

export interface SearchAnswer {
  results: SearchResult[];
  /** The text names a part of this region, which is not installed and may have better results. */
  missingRegion?: Region;
}

export interface SearchFailure {
  error: CoverageFailure;
  /** The region to install, for `region-not-installed`. */
  region?: Region;
}

export interface PlaceDetails {
  nameEn?: string;
  description?: string;
  photo?: { bytes: Uint8Array; mimeType: string; credit: string };
}
