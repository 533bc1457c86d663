import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, type LatLon } from '@shunlu/engine/geo/point';

/** Metres east and north of the demo island's middle. */
export type XY = [x: number, y: number];

/** Open sea off Keelung: inside the coverage, and on top of no real place. */
const ORIGIN = { lat: 25.3, lon: 121.95 };

export function toLatLon([x, y]: XY): LatLon {
  return {
    lat: Number((ORIGIN.lat + y / METRES_PER_DEGREE_LAT).toFixed(6)),
    lon: Number((ORIGIN.lon + x / metresPerDegreeLon(ORIGIN.lat)).toFixed(6)),
  };
}

export function toXY({ lat, lon }: LatLon): XY {
  return [
    (lon - ORIGIN.lon) * metresPerDegreeLon(ORIGIN.lat),
    (lat - ORIGIN.lat) * METRES_PER_DEGREE_LAT,
  ];
}

/** From `first` to `last`, both included, in either direction. */
export function steps(first: number, last: number, step: number): number[] {
  const count = Math.round(Math.abs(last - first) / step);
  return Array.from({ length: count + 1 }, (_, i) => first + ((last - first) * i) / (count || 1));
}

export function rectangle([x, y]: XY, width: number, depth: number): XY[] {
  const [west, east, south, north] = [x - width / 2, x + width / 2, y - depth / 2, y + depth / 2];
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

/** A closed ring, anticlockwise from the east. `wobble` makes it look natural. */
export function oval([x, y]: XY, radiusX: number, radiusY: number, wobble = 0, sides = 72): XY[] {
  return steps(0, sides, 1).map((side) => {
    const angle = ((side % sides) / sides) * 2 * Math.PI;
    const reach = 1 + wobble * (Math.sin(3 * angle + 1) + 0.6 * Math.sin(7 * angle));
    return [x + radiusX * reach * Math.cos(angle), y + radiusY * reach * Math.sin(angle)];
  });
}

/** A smooth curve from one point to another, pulled toward a third. */
export function curve(from: XY, toward: XY, to: XY): XY[] {
  return steps(0, 1, 1 / 12).map((t) => {
    const blend = (axis: 0 | 1) =>
      (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * toward[axis] + t ** 2 * to[axis];
    return [blend(0), blend(1)];
  });
}

/** Eases from 0 at `from` to 1 at `to`. */
export function ease(value: number, from: number, to: number): number {
  const t = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}
