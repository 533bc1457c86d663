import { bendDeg, classOf, hasFlag, isMainLine, isRamp, lengthOfM } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { isConnector } from '../maneuvers/arcs';
import { compareBranches } from '../maneuvers/choice';
import { writtenRoad } from '../text/written';
import { armsOf } from './intersection';

/** A way that leaves at more than this is turned into, and is no branch. */
const BRANCH_DEG = 50;
/** Ramps are followed for no farther than this. */
const RAMP_REACH_M = 4000;

/** The ways, left to right, into which a road parts at an arc's end. */
export function branchesOf(graph: RoadGraph, arc: number): number[] {
  const isFast = classOf(graph, arc) <= RoadClass.trunk;
  return graph
    .arcsAfter(arc)
    .filter(
      (next) =>
        classOf(graph, next) <= RoadClass.residential &&
        (isFast || !hasFlag(graph, next, RoadFlag.premises)) &&
        bendDeg(graph, arc, next) <= BRANCH_DEG
    )
    .sort((a, b) => compareBranches(graph, a, b));
}

/** The first arc of each road that an arc leads onto, through any ramps, nearest first. */
export function roadsReached(graph: RoadGraph, arc: number): number[] {
  const reached: number[] = [];
  const seen = new Set([arc]);
  const open = [{ arc, goneM: 0 }];
  for (let next = open.pop(); next; next = open.pop()) {
    if (!isConnector(graph, next.arc)) {
      reached.push(next.arc);
      continue;
    }
    const goneM = next.goneM + lengthOfM(graph, next.arc);
    const after = graph.arcsAfter(next.arc);
    const isRoad = (way: number) =>
      !isConnector(graph, way) && classOf(graph, way) <= RoadClass.tertiary;
    let ways = after.filter((way) => isConnector(graph, way) || isMainLine(graph, way));
    if (after.some((way) => isRoad(way) && !isMainLine(graph, way))) {
      // A ramp ends at the first street, in both its directions, even if another starts across it.
      const arms = armsOf(graph, next.arc).filter(({ angleDeg }) => angleDeg !== -180);
      const exits = after.length > 1 ? arms.flatMap(({ arcs }) => arcs) : [];
      const streets = exits.filter((way) => graph.isDrivable(way) && isRoad(way));
      ways = streets.length > 0 ? streets : after.filter(isRoad);
    }
    for (const way of ways.length > 0 ? ways : after) {
      if (goneM <= RAMP_REACH_M && !seen.has(way)) open.push({ arc: way, goneM });
      seen.add(way);
    }
    open.sort((a, b) => b.goneM - a.goneM);
  }
  return reached;
}

/** The same for a branch, but for the main line that an exit's collector road runs back into. */
export function roadsOff(graph: RoadGraph, approach: number, branch: number): number[] {
  const reached = roadsReached(graph, branch);
  if (!isMainLine(graph, approach) || !isRamp(graph, branch)) return reached;
  const own = writtenRoad(graph.road(approach));
  return reached.filter((arc) => !isMainLine(graph, arc) || writtenRoad(graph.road(arc)) !== own);
}
