import {
  lastAtMost,
  measureLine,
  pointAlong,
  type Line,
  type PointOnLine,
} from '@shunlu/engine/geo/line';
import { metresPerDegreeLon, type LatLon } from '@shunlu/engine/geo/point';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import type { RouteShape } from '../bridge';

export type Going = 'passed' | 'route' | 'slow' | 'jam';

/** A route's line, addressed by the metres that guidance counts along it. */
export class Track {
  readonly shape: RouteShape;
  readonly line: Line;
  /** Each point's distance along the line as Mercator stretches it, which gradients go by. */
  private readonly drawn = [0];

  constructor(shape: RouteShape) {
    this.shape = shape;
    const { points, offsetsM, lengthM } = measureLine(decodePolyline(shape.polyline));
    // The graph rounds each road's length, and over a long route the two measures drift apart.
    const scale = shape.distanceM / (lengthM || 1);
    this.line = { points, offsetsM: offsetsM.map((m) => m * scale), lengthM: lengthM * scale };
    for (let i = 1; i < points.length; i++) {
      const stretch = 1 / metresPerDegreeLon((points[i - 1].lat + points[i].lat) / 2);
      this.drawn.push(this.drawn[i - 1] + (offsetsM[i] - offsetsM[i - 1]) * stretch);
    }
  }

  at(metres: number): PointOnLine {
    return pointAlong(this.line, metres);
  }

  slice(fromM: number, toM: number): LatLon[] {
    const { points, offsetsM } = this.line;
    const inner = points.slice(lastAtMost(offsetsM, fromM) + 1, lastAtMost(offsetsM, toM) + 1);
    return [this.at(fromM), ...inner, this.at(toM)];
  }

  /** How the going changes along the drawn line, as rising shares of it that start from 0. */
  stretches(travelledM: number): { share: number; going: Going }[] {
    const { congestion } = this.shape;
    const ends = congestion.flatMap(({ fromM, toM }) => [fromM, toM]);
    const goingFrom = (metres: number): Going =>
      metres < travelledM
        ? 'passed'
        : (congestion.find(({ fromM, toM }) => metres >= fromM && metres < toM)?.level ?? 'route');
    const changes = [0, travelledM, ...ends.filter((metres) => metres > travelledM)]
      .sort((a, b) => a - b)
      .map((metres) => [this.shareAt(metres), goingFrom(metres)] as const);
    return [...new Map(changes)].map(([share, going]) => ({ share, going }));
  }

  private shareAt(metres: number): number {
    const { offsetsM, lengthM } = this.line;
    if (metres <= 0 || metres >= lengthM) return metres <= 0 ? 0 : 1;
    const i = lastAtMost(offsetsM, metres);
    const within = (metres - offsetsM[i]) / (offsetsM[i + 1] - offsetsM[i]);
    return (this.drawn[i] + (this.drawn[i + 1] - this.drawn[i]) * within) / this.drawn.at(-1)!;
  }
}
