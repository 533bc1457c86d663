import type { LatLon } from '@shunlu/engine/geo/point';
import type { Facing } from './direction';

const LOWEST_LIMIT_KMH = 10;
const HIGHEST_LIMIT_KMH = 130;

/** A camera as its source gives it, before it is tied to a road. */
export interface CameraRecord extends LatLon {
  file: string;
  line?: number;
  /** Free text, such as 國道五號南向16.9公里 or 中華路與自強路口. */
  place: string;
  /** None where the direction is unclear. */
  facings: Facing[];
  /** OpenStreetMap may give none. */
  limitKmh?: number;
  isAverage: boolean;
  /** Where the average-speed zone that starts at this camera ends. */
  zoneEnd?: LatLon;
}

/** The first number of a cell such as `60`, `60公里` or `80公里（大貨車70公里）`, if it can be a limit. */
export function parseLimit(text: string): number | undefined {
  const limitKmh = Number(/\d+/.exec(text.normalize('NFKC'))?.[0]);
  return limitKmh >= LOWEST_LIMIT_KMH && limitKmh <= HIGHEST_LIMIT_KMH ? limitKmh : undefined;
}
