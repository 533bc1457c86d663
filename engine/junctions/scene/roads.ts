import { measureLine, pointAlong } from '../../geo/line';
import { bearingDeg, turnDeg } from '../../geo/point';
import { RoadClass, type RoadGraph } from '../../graph/types';
import { isOneWay, isRamp, straightOn } from '../../maneuvers/arcs';
import { CURVE_STEP_M } from './types';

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
