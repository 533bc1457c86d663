import {
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLon,
  type Bounds,
  type LatLon,
} from '@shunlu/engine/geo/point';
import { NumberList } from '../osm/numberList';

/** OpenStreetMap's own precision, about a centimetre. */
const UNITS_PER_DEGREE = 1e7;

const WORLD: Bounds = [-180, -90, 180, 90];

/** Millions of points, lines and polygons, kept outside the JavaScript heap. */
export class Outlines {
  /** For each ring: its number of points, then their latitudes and longitudes. */
  private readonly numbers = new NumberList(Int32Array);
  private readonly ends = new NumberList(Float64Array);

  get length(): number {
    return this.ends.length;
  }

  push(rings: readonly (readonly LatLon[])[]): void {
    for (const ring of rings) {
      this.numbers.push(ring.length);
      for (const { lat, lon } of ring) {
        this.numbers.push(Math.round(lat * UNITS_PER_DEGREE));
        this.numbers.push(Math.round(lon * UNITS_PER_DEGREE));
      }
    }
    this.ends.push(this.numbers.length);
  }

  /** Of a run of points beyond one side of `bounds`, only the ends are read. The coast is one ring. */
  read<T>(index: number, pointOf: (lat: number, lon: number) => T, bounds = WORLD): T[][] {
    const { values } = this.numbers;
    const [west, south, east, north] = bounds;
    const sidesBeyond = (at: number) => {
      const lat = values[at] / UNITS_PER_DEGREE;
      const lon = values[at + 1] / UNITS_PER_DEGREE;
      return (lat < south ? 1 : lat > north ? 2 : 0) | (lon < west ? 4 : lon > east ? 8 : 0);
    };
    const rings: T[][] = [];
    for (let at = index > 0 ? this.ends.values[index - 1] : 0; at < this.ends.values[index];) {
      const ring: T[] = [];
      for (let left = values[at++], lastSides = 0; left > 0; left--, at += 2) {
        const sides = sidesBeyond(at);
        if (left > 1 && lastSides & sides && lastSides & sides & sidesBeyond(at + 2)) continue;
        lastSides = sides;
        ring.push(pointOf(values[at] / UNITS_PER_DEGREE, values[at + 1] / UNITS_PER_DEGREE));
      }
      rings.push(ring);
    }
    return rings;
  }

  at(index: number): LatLon[][] {
    return this.read(index, (lat, lon) => ({ lat, lon }));
  }
}

/** A closed ring's area and centre of mass. */
export function measureRing(ring: readonly LatLon[]): { areaM2: number; centre: LatLon } {
  const [first] = ring;
  let twiceArea = 0;
  let east = 0;
  let north = 0;
  for (let i = 2; i < ring.length; i++) {
    const x1 = ring[i - 1].lon - first.lon;
    const y1 = ring[i - 1].lat - first.lat;
    const x2 = ring[i].lon - first.lon;
    const y2 = ring[i].lat - first.lat;
    const cross = x1 * y2 - x2 * y1;
    twiceArea += cross;
    east += (x1 + x2) * cross;
    north += (y1 + y2) * cross;
  }
  const weight = 3 * twiceArea || Infinity;
  return {
    areaM2: (Math.abs(twiceArea) / 2) * METRES_PER_DEGREE_LAT * metresPerDegreeLon(first.lat),
    centre: { lat: first.lat + north / weight, lon: first.lon + east / weight },
  };
}
