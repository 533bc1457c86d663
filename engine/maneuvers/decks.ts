import { classOf, isMainLine, lengthOfM } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { has, isOneWay, isRamp, straightOn, turnBetween } from './arcs';

/** A ramp or an approach leaves the ground within this distance of its fork. */
export const CLIMB_M = 350;
/** A way that parts by less than this runs alongside. */
const ALONGSIDE_DEG = 25;

/** A shorter bridge or tunnel is crossed on the level, often unnoticed. */
const LEAST_SPAN_M = 60;

const OFF_GROUND = RoadFlag.viaduct | RoadFlag.bridge | RoadFlag.tunnel;

export type Structure = 'up' | 'bridge' | 'under';

/** What the arcs from `first` up to `end` soon lead onto, if they leave the ground. */
export function structureOn(
  graph: RoadGraph,
  arcs: readonly number[],
  first = 0,
  end = arcs.length
): Structure | undefined {
  let found: Structure | undefined;
  let spanM = 0;
  for (let i = first, goneM = 0; i < end && goneM < CLIMB_M; goneM += lengthOfM(graph, arcs[i++])) {
    spanM = has(graph, arcs[i], OFF_GROUND) ? spanM + lengthOfM(graph, arcs[i]) : 0;
    if (has(graph, arcs[i], RoadFlag.viaduct)) return 'up';
    if (spanM >= LEAST_SPAN_M) found ??= has(graph, arcs[i], RoadFlag.tunnel) ? 'under' : 'bridge';
  }
  return found;
}

export function structureAfter(graph: RoadGraph, arc: number): Structure | undefined {
  return structureOn(graph, straightOn(graph, arc, CLIMB_M));
}

/**
 * A way beside `arcs[i]` that climbs onto a viaduct while the route stays below. By its angle and
 * class it is no rival, but it takes whole lanes of the road with it.
 */
export function climbingRival(graph: RoadGraph, arcs: readonly number[], i: number) {
  const from = arcs[i - 1];
  const to = arcs[i];
  if (classOf(graph, from) > RoadClass.tertiary || isMainLine(graph, from)) return undefined;
  if (has(graph, from, OFF_GROUND) || isRamp(graph, from)) return undefined;
  const node = graph.arcHead[from];
  const turn = turnBetween(graph, from, to);
  for (let at = graph.firstArc[node]; at < graph.firstArc[node + 1]; at++) {
    const arc = graph.nodeArcs[at];
    if (arc === to || Math.abs(turnBetween(graph, from, arc) - turn) > ALONGSIDE_DEG) continue;
    if (!graph.isDrivable(arc) || !isOneWay(graph, arc)) continue;
    if (structureAfter(graph, arc) === 'up' && structureOn(graph, arcs, i) !== 'up') return arc;
  }
  return undefined;
}
