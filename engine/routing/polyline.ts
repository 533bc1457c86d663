import polyline from '@mapbox/polyline';
import { strFromU8 } from 'fflate';
import type { LatLon } from '../geo/point';

const PRECISION = 6;
/** A whole longitude in millionths, with its sign, fills six characters of five bits. */
const MAX_CHARACTERS_PER_VALUE = 6;

/**
 * Encodes lat, lon, lat, lon in millionths, as the graph stores them. The library's encoder wants
 * an array for each point and joins one character at a time, which would take longer than the search.
 */
export function encodeUnits(units: readonly number[]): string {
  const bytes = new Uint8Array(units.length * MAX_CHARACTERS_PER_VALUE);
  let size = 0;
  for (let i = 0; i < units.length; i++) {
    const change = i < 2 ? units[i] : units[i] - units[i - 2];
    let bits = (change << 1) ^ (change >> 31);
    for (; bits >= 32; bits >>= 5) bytes[size++] = (bits & 31) + 95;
    bytes[size++] = bits + 63;
  }
  return strFromU8(bytes.subarray(0, size), true);
}

export function encodePolyline(points: readonly LatLon[]): string {
  return polyline.encode(
    points.map(({ lat, lon }) => [lat, lon]),
    PRECISION
  );
}

export function decodePolyline(text: string): LatLon[] {
  return polyline.decode(text, PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
