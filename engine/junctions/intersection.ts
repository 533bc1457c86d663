import { distanceM, turnDeg } from '../geo/point';
import {
  bendDeg,
  classOf,
  endHeadingDeg,
  isOneWay,
  isRamp,
  lengthOfM,
  startHeadingDeg,
} from '../graph/arcs';
import { RoadClass, type RoadGraph } from '../graph/types';
import { UTURN_DEG } from '../maneuvers/collapse';
import { SLIP_ROAD_M } from '../maneuvers/moves';

/** The nodes of one intersection lie within this distance of the first that a car reaches. */
export const INTERSECTION_M = 60;
/** Nodes this close are one intersection whatever meets there. */
const SAME_SPOT_M = 12;
/** Carriageways that leave within this angle of each other are one road. */
const ARM_DEG = 30;

/** One road out of an intersection, with all its carriageways. */
export interface Arm {
  /** From the approach's heading. The approach's own other carriageway is at -180. */
  angleDeg: number;
  /** All point away from the intersection, whether they can be driven that way or not. */
  arcs: number[];
}

/** Whether an arc only crosses a median, to another carriageway of the same intersection. */
export function crossesMedian(graph: RoadGraph, arc: number): boolean {
  const lengthM = lengthOfM(graph, arc);
  if (lengthM <= SAME_SPOT_M || lengthM > INTERSECTION_M) return lengthM <= SAME_SPOT_M;
  return graph.arcsFrom(graph.arcHead[arc]).some((next) => {
    const angle = bendDeg(graph, arc, next);
    return (
      angle > 40 &&
      angle < 140 &&
      isOneWay(graph, next) &&
      classOf(graph, next) <= RoadClass.tertiary
    );
  });
}

/** The roads, left to right, that meet where an arc ends. Divided roads meet at several nodes. */
export function armsOf(graph: RoadGraph, approach: number): Arm[] {
  const origin = graph.nodePoint(graph.arcHead[approach]);
  const nodes = new Set([graph.arcHead[approach]]);
  const leaving: number[] = [];
  for (const node of nodes) {
    for (const arc of graph.arcsFrom(node)) {
      if (arc === (approach ^ 1)) continue;
      const head = graph.arcHead[arc];
      const isInside =
        crossesMedian(graph, arc) && distanceM(origin, graph.nodePoint(head)) <= INTERSECTION_M;
      if (isInside) nodes.add(head);
      else leaving.push(arc);
    }
  }
  const angleOf = (arc: number) => {
    // A slip road belongs to the road that it curves into.
    const slips = isRamp(graph, arc) && lengthOfM(graph, arc) <= SLIP_ROAD_M;
    const angle = turnDeg(
      endHeadingDeg(graph, approach),
      (slips ? endHeadingDeg : startHeadingDeg)(graph, arc)
    );
    return Math.abs(angle) >= UTURN_DEG ? -180 : angle;
  };
  const arms: Arm[] = [];
  for (const arc of leaving.sort((a, b) => angleOf(a) - angleOf(b))) {
    if (nodes.has(graph.arcHead[arc]) && lengthOfM(graph, arc) <= INTERSECTION_M) continue;
    const arm = arms.at(-1);
    if (arm && angleOf(arc) - arm.angleDeg < ARM_DEG) {
      arm.angleDeg += (angleOf(arc) - arm.angleDeg) / arm.arcs.push(arc);
    } else arms.push({ angleDeg: angleOf(arc), arcs: [arc] });
  }
  return arms;
}
