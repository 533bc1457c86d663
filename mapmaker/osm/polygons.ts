import { boundsOf, type LatLon } from '@shunlu/engine/geo/point';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from './feature';

type Refs = readonly number[];

export const isClosed = (refs: Refs) => refs.length > 3 && refs[0] === refs.at(-1);

/** Makes a test of whether a point lies in a polygon. */
export function insideTest(polygon: Polygon): (point: LatLon) => boolean {
  const coordinates = polygon.map((ring) => ring.map(({ lat, lon }) => [lon, lat]));
  const shape = { type: 'Polygon', coordinates, bbox: boundsOf(polygon[0]) } as const;
  return ({ lat, lon }) => booleanPointInPolygon([lon, lat], shape);
}

/** Joins ways end to end into closed rings. What doesn't close is left out. */
export function joinRings(ways: readonly Refs[]): Refs[] {
  const rings = ways.filter(isClosed);
  const loose = ways.filter((refs) => refs.length > 1 && !isClosed(refs));
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    while (!isClosed(ring)) {
      const end = ring.at(-1);
      const index = loose.findIndex((refs) => refs[0] === end || refs.at(-1) === end);
      if (index < 0) break;
      const [next] = loose.splice(index, 1);
      ring = ring.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings;
}

/** Gives each hole to the outer ring that it lies in. */
export function nestRings(outers: LatLon[][], holes: LatLon[][]): Polygon[] {
  if (holes.length === 0) return outers.map((outer) => [outer]);
  return outers.map((outer) => {
    const inside = insideTest([outer]);
    return [outer, ...holes.filter((hole) => inside(hole[0]) && inside(hole[hole.length >> 1]))];
  });
}
