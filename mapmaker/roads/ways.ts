import { UNITS_PER_DEGREE, between, type LatLon } from '@shunlu/engine/geo/point';
import { NumberList } from '../osm/numberList';
import type { Profile } from './tags/profile';

/** Under 5 km, so that a way can always be cut into edges that are short enough. */
const MAX_STEP_DEGREES = 0.03;

export interface RoadWay {
  id: number;
  profile: Profile;
  /** Its first and last vertex. */
  first: number;
  last: number;
}

/** One region's drivable ways. Their vertices are numbered in one run, way after way. */
export class RoadWays {
  readonly ways: RoadWay[] = [];
  /** Each vertex's node id; NaN, which equals no other, for a point added to a long straight. */
  readonly ids = new NumberList(Float64Array);
  readonly lats = new NumberList(Int32Array);
  readonly lons = new NumberList(Int32Array);

  add(id: number, profile: Profile, refs: readonly number[], points: readonly LatLon[]): void {
    const first = this.ids.length;
    this.addVertex(refs[0], points[0]);
    for (let i = 1; i < refs.length; i++) {
      if (refs[i] === refs[i - 1]) continue;
      const [from, to] = [points[i - 1], points[i]];
      const span = Math.max(Math.abs(to.lat - from.lat), Math.abs(to.lon - from.lon));
      const pieces = Math.ceil(span / MAX_STEP_DEGREES);
      for (let k = 1; k < pieces; k++) this.addVertex(NaN, between(from, to, k / pieces));
      this.addVertex(refs[i], to);
    }
    this.ways.push({ id, profile, first, last: this.ids.length - 1 });
  }

  point(vertex: number): LatLon {
    return {
      lat: this.lats.values[vertex] / UNITS_PER_DEGREE,
      lon: this.lons.values[vertex] / UNITS_PER_DEGREE,
    };
  }

  points(first: number, last: number): LatLon[] {
    const points: LatLon[] = [];
    for (let vertex = first; vertex <= last; vertex++) points.push(this.point(vertex));
    return points;
  }

  private addVertex(id: number, { lat, lon }: LatLon): void {
    this.ids.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
  }
}
