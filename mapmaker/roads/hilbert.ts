import type { LatLon } from '@shunlu/engine/geo/point';

/** The curve fills a fixed square over all the regions, in cells of about 27 m. */
const SQUARE = { south: 20, west: 116, degrees: 8, cells: 1 << 15 };
/** Leaves room for the curve's 30 bits in a number's 53. */
const MAX_ITEMS = 2 ** 23;

function alongCurve({ lat, lon }: LatLon): number {
  const { south, west, degrees, cells } = SQUARE;
  let x = ((lon - west) / degrees) * cells;
  let y = ((lat - south) / degrees) * cells;
  let distance = 0;
  for (let half = cells >> 1; half > 0; half >>= 1) {
    const right = x & half ? 1 : 0;
    const up = y & half ? 1 : 0;
    distance += half * half * ((3 * right) ^ up);
    if (up) continue;
    const turnedX = right ? ~y : y;
    y = right ? ~x : x;
    x = turnedX;
  }
  return distance;
}

/** Sorts items along a Hilbert curve, so that those close in the list are close on the map. */
export function hilbertOrder<T>(items: readonly T[], pointOf: (item: T) => LatLon): T[] {
  if (items.length > MAX_ITEMS) throw new Error(`a region has over ${MAX_ITEMS} road segments`);
  const keys = Float64Array.from(items, (item, i) => alongCurve(pointOf(item)) * MAX_ITEMS + i);
  return Array.from(keys.sort(), (key) => items[key % MAX_ITEMS]);
}
