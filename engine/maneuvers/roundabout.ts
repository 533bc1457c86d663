import { turnDeg } from '../geo/point';
import { classOf, hasFlag, isOneWay, lengthOfM, startHeadingDeg } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { isPublic, turnOver } from './arcs';
import { TURN_DEG, compareBranches, sideOfTurn } from './choice';
import type { Move } from './moves';

/** The way round Taiwan's largest roundabouts, or across their inner rings, is shorter than this. */
const ROUND_M = 600;
/** Exits that leave this close together and this nearly parallel are carriageways of one road. */
const ONE_ROAD_M = 40;
const ONE_ROAD_DEG = 20;
const BRUSH_DEG = 10;

export const isRing = (graph: RoadGraph, arc: number) => hasFlag(graph, arc, RoadFlag.roundabout);

/** The roundabout's arc that leaves a node, if the node is on one. */
export function ringFrom(graph: RoadGraph, node: number): number | undefined {
  for (let at = graph.firstArc[node]; at < graph.firstArc[node + 1]; at++) {
    const arc = graph.nodeArcs[at];
    if (isRing(graph, arc) && graph.isDrivable(arc)) return arc;
  }
  return undefined;
}

/** The whole passage through a roundabout, if the path meets one where `arcs[first]` starts. */
export function roundaboutAt(
  graph: RoadGraph,
  arcs: readonly number[],
  first: number
): Move | undefined {
  let next = ringFrom(graph, graph.arcHead[arcs[first - 1]]);

  const ring: number[] = [];
  for (; next !== undefined && !ring.includes(next); next = ringFrom(graph, graph.arcHead[next]))
    ring.push(next);
  const nodes = ring.map((arc) => graph.arcHead[arc]);

  // The path may cut across by an inner ring, so it has left only when it last touches this one.
  let last = first;
  for (let i = first, goneM = 0; i < arcs.length - 1; i++) {
    goneM += lengthOfM(graph, arcs[i]);
    if (goneM > ROUND_M && !isRing(graph, arcs[i])) break;
    if (nodes.includes(graph.arcHead[arcs[i]]) || (last === i && isRing(graph, arcs[i])))
      last = i + 1;
  }
  const within = arcs.slice(first, last);
  const turn = turnOver(graph, arcs, first, last);
  // A road that brushes the ring, or runs through its middle, is driven as any other road is.
  if (last === first ? Math.abs(turn) < BRUSH_DEG : !within.every((arc) => isOneWay(graph, arc)))
    return undefined;
  const move: Move = { form: 'roundabout', first, last, peels: false };
  if (isRing(graph, arcs[last])) return move;

  const leavesAt = nodes.indexOf(graph.arcHead[arcs[last - 1]]);
  const passed = last === first || leavesAt < 0 ? within : ring.slice(0, leavesAt + 1);
  // The lanes and alleys off an outer ring cannot be seen from the inner one.
  const least = passed[0] === arcs[first] ? RoadClass.alley : RoadClass.tertiary;
  move.side = Math.abs(turn) < TURN_DEG ? undefined : sideOfTurn(turn);
  move.roundaboutExit = exitNumber(graph, passed, arcs[last], least);
  return move;
}

/** Counts the roads that a driver sees leaving: not entries, driveways or second carriageways. */
function exitNumber(
  graph: RoadGraph,
  passed: readonly number[],
  taken: number,
  least: RoadClass
): number {
  let count = 0;
  let sinceM = Infinity;
  let lastHeadingDeg = 0;
  passed.forEach((arc, index) => {
    sinceM += lengthOfM(graph, arc);
    const isExit = (way: number) =>
      !isRing(graph, way) &&
      isPublic(graph, way) &&
      classOf(graph, way) <= least &&
      compareBranches(graph, way, passed[index + 1]) > 0;
    const exit = index === passed.length - 1 ? taken : graph.arcsAfter(arc).find(isExit);
    if (exit === undefined) return;
    const headingDeg = startHeadingDeg(graph, exit);
    if (sinceM > ONE_ROAD_M || Math.abs(turnDeg(lastHeadingDeg, headingDeg)) > ONE_ROAD_DEG)
      count++;
    [sinceM, lastHeadingDeg] = [0, headingDeg];
  });
  return Math.max(count, 1);
}
