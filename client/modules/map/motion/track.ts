import {
  lastAtMost,
  measureLine,
  pointAlong,
  type Line,
  type PointOnLine,
} from '@shunlu/engine/geo/line';
import type { LatLon } from '@shunlu/engine/geo/point';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import type { Congestion } from '@shunlu/engine/routing/types';
import type { RouteShape } from '../bridge';

/** A route's line, addressed by the metres that guidance counts along it. */
export class Track {
  readonly shape: RouteShape;
  readonly line: Line;

  constructor(shape: RouteShape) {
    this.shape = shape;
    const { points, offsetsM, lengthM } = measureLine(decodePolyline(shape.polyline));
    // The graph rounds each road's length, and over a long route the two measures drift apart.
    const scale = shape.distanceM / (lengthM || 1);
    this.line = { points, offsetsM: offsetsM.map((m) => m * scale), lengthM: lengthM * scale };
  }

  at(metres: number): PointOnLine {
    return pointAlong(this.line, metres);
  }

  slice(fromM: number, toM: number): LatLon[] {
    const { points, offsetsM } = this.line;
    const inner = points.slice(lastAtMost(offsetsM, fromM) + 1, lastAtMost(offsetsM, toM) + 1);
    const endsOnPoint = offsetsM[lastAtMost(offsetsM, toM)] === toM;
    return [this.at(fromM), ...inner, ...(endsOnPoint ? [] : [this.at(toM)])];
  }

  /** A part of the route, cut wherever its traffic changes. */
  stretches(fromM: number, toM: number): { points: LatLon[]; level?: Congestion['level'] }[] {
    const { congestion } = this.shape;
    const changes = congestion
      .flatMap((held) => [held.fromM, held.toM])
      .filter((m) => m > fromM && m < toM);
    const cuts = fromM < toM ? [...new Set([fromM, ...changes, toM])].sort((a, b) => a - b) : [];
    return cuts.slice(1).map((endM, i) => ({
      points: this.slice(cuts[i], endM),
      level: congestion.find((held) => held.fromM <= cuts[i] && cuts[i] < held.toM)?.level,
    }));
  }
}
