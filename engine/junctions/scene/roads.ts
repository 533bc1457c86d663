import { measureLine, pointAlong } from '../../geo/line';
import { bearingDeg, movedBy, turnDeg } from '../../geo/point';
import { hasFlag, isMainLine, isOneWay, isRamp, levelOf } from '../../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../../graph/types';
import { straightOn } from '../../maneuvers/arcs';
import type { Viewpoint } from '../approach';
import { CURVE_STEP_M } from './types';

const OVERHEAD_M = 30;

/** The tagged lane count, or else what is usual for such a road. */
export function lanesOf(graph: RoadGraph, arc: number): number {
  const { laneCount, lanes, roadClass, refs } = graph.road(arc);
  const tagged = lanes?.length ?? laneCount;
  if (tagged > 0) return Math.min(tagged, 7);
  if (isRamp(graph, arc) || roadClass > RoadClass.tertiary) return 1;
  if (roadClass === RoadClass.motorway && (refs.includes('1') || refs.includes('3'))) return 3;
  return isOneWay(graph, arc) || roadClass <= RoadClass.primary ? 2 : 1;
}

/** A road's headings, as degrees turned from `headingDeg`, for `reachM` from an arc's start. */
export function curveOf(
  graph: RoadGraph,
  arc: number,
  headingDeg: number,
  reachM: number
): number[] {
  const line = measureLine(
    straightOn(graph, arc, reachM).flatMap((next) => graph.line(next).points)
  );
  const curve: number[] = [];
  let turned = 0;
  for (
    let atM = 0;
    atM === 0 || atM + CURVE_STEP_M <= Math.min(reachM, line.lengthM);
    atM += CURVE_STEP_M
  ) {
    const bearing = bearingDeg(pointAlong(line, atM), pointAlong(line, atM + CURVE_STEP_M));
    turned += turnDeg(headingDeg + turned, bearing);
    curve.push(Math.round(turned * 10) / 10);
  }
  return curve;
}

/** The angle of a viaduct that passes right over a junction, and does not just come down to it. */
export function viaductOver(
  graph: RoadGraph,
  viewpoint: Viewpoint,
  level: number
): number | undefined {
  const isAbove = (edge: number) =>
    levelOf(graph, edge * 2) > level &&
    (hasFlag(graph, edge * 2, RoadFlag.viaduct) || isMainLine(graph, edge * 2));
  const [hit] = graph.edgesNear(viewpoint, OVERHEAD_M, isAbove);
  const runsOn = (metres: number) =>
    graph.edgesNear(movedBy(hit, hit.headingDeg, metres), 8, isAbove).length > 0;
  return hit && runsOn(OVERHEAD_M) && runsOn(-OVERHEAD_M)
    ? turnDeg(viewpoint.headingDeg, hit.headingDeg)
    : undefined;
}
