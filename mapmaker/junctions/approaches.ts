import { bendDeg, classOf, hasFlag, isMainLine, isOneWay, isRamp } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import { branchesOf, roadsOff, roadsReached } from '@shunlu/engine/junctions/fork';
import { armsOf, crossesMedian } from '@shunlu/engine/junctions/intersection';
import type { Approach } from '@shunlu/engine/junctions/types';
import { TURN_DEG } from '@shunlu/engine/maneuvers/choice';
import { structureAfter } from '@shunlu/engine/maneuvers/decks';
import { interchangeOf } from '@shunlu/engine/maneuvers/describe';

/** Whether the junction at an arc's end deserves a picture, and of which kind. */
export function pictureKindOf(graph: RoadGraph, arc: number): Approach['kind'] | undefined {
  if (classOf(graph, arc) > RoadClass.tertiary || !graph.isDrivable(arc)) return undefined;
  const around = graph.arcsFrom(graph.arcHead[arc]);
  if (around.length < 3 || around.some((way) => hasFlag(graph, way, RoadFlag.roundabout)))
    return undefined;
  if (isPicturedFork(graph, arc)) return 'ramp';
  return isBigIntersection(graph, arc) ? 'intersection' : undefined;
}

/** Any fork of a freeway, an expressway or their ramps, a ramp onto one, or a split in height. */
function isPicturedFork(graph: RoadGraph, arc: number): boolean {
  const branches = branchesOf(graph, arc);
  if (branches.length < 2 || !branches.some((branch) => isOneWay(graph, branch))) return false;
  // A weigh station or a lay-by leads nowhere.
  const isWay = (branch: number) =>
    (!hasFlag(graph, branch, RoadFlag.premises) && roadsOff(graph, arc, branch).length > 0) ||
    interchangeOf(graph, branch);
  if (branches.filter(isWay).length < 2) return false;
  if (classOf(graph, arc) <= RoadClass.trunk || hasFlag(graph, arc, RoadFlag.viaduct)) return true;
  const entersHighway = (branch: number) =>
    roadsReached(graph, branch).some((road) => isMainLine(graph, road));
  const structures = new Set(branches.map((branch) => structureAfter(graph, branch)));
  return structures.size > 1 || branches.some(entersHighway);
}

/** Two through roads cross, and one of them is a county road or better, or a freeway's ramp. */
function isBigIntersection(graph: RoadGraph, arc: number): boolean {
  // An arc across the median, or round the corner, is inside the intersection and no way into it.
  if (crossesMedian(graph, arc ^ 1)) return false;
  const ways = graph.arcsAfter(arc);
  const merges = ways.length === 1 && bendDeg(graph, arc, ways[0]) < TURN_DEG;
  if (isRamp(graph, arc) && merges && !isRamp(graph, ways[0])) return false;
  const arms = armsOf(graph, arc).filter(({ angleDeg }) => angleDeg !== -180);
  const crossing = Math.min(
    ...arms
      .filter(({ angleDeg }) => Math.abs(angleDeg) >= 30)
      .flatMap(({ arcs }) => arcs.filter(graph.isDrivable).map((way) => classOf(graph, way)))
  );
  // Where only freeways and ramps meet, they merge, whatever the angles.
  const hasStreet = [arc, ...arms.flatMap(({ arcs }) => arcs)].some(
    (way) => classOf(graph, way) > RoadClass.trunk
  );
  return (
    hasStreet &&
    arms.length >= 2 &&
    crossing <= RoadClass.tertiary &&
    Math.min(crossing, classOf(graph, arc)) <= RoadClass.secondary
  );
}
