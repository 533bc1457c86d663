import { pointAlong } from '../geo/line';
import { distanceM } from '../geo/point';
import { classOf, hasFlag, isOneWay, isTunnel, lengthOfM, turnBetween } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { straightOn } from './arcs';

/** A ramp or an approach leaves the ground within this distance of its fork. */
export const CLIMB_M = 350;
/** Ways run alongside if they part by less than this, and are still close this far on. */
const ALONGSIDE_DEG = 25;
const ALONGSIDE_M = 200;
const APART_M = 32;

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
    spanM = hasFlag(graph, arcs[i], OFF_GROUND) ? spanM + lengthOfM(graph, arcs[i]) : 0;
    if (hasFlag(graph, arcs[i], RoadFlag.viaduct)) return 'up';
    if (spanM >= LEAST_SPAN_M) found ??= isTunnel(graph, arcs[i]) ? 'under' : 'bridge';
  }
  return found;
}

export function structureAfter(graph: RoadGraph, arc: number): Structure | undefined {
  return structureOn(graph, straightOn(graph, arc, CLIMB_M));
}

function pointAfter(graph: RoadGraph, arcs: readonly number[], metres: number) {
  let index = 0;
  for (; index < arcs.length - 1 && metres > lengthOfM(graph, arcs[index]); index++) {
    metres -= lengthOfM(graph, arcs[index]);
  }
  return pointAlong(graph.line(arcs[index]), metres);
}

/** Whether two branches keep side by side, so that only a word tells them apart. */
export function runsAlongside(graph: RoadGraph, arc: number, rival: number) {
  const ways = [straightOn(graph, arc, ALONGSIDE_M), straightOn(graph, rival, ALONGSIDE_M)];
  // A side road may end early, at the railway or the river that the other one crosses.
  const lengthsM = ways.map((way) => way.reduce((sum, each) => sum + lengthOfM(graph, each), 0));
  const [ours, theirs] = ways.map((way) =>
    pointAfter(graph, way, Math.max(ALONGSIDE_M / 2, Math.min(ALONGSIDE_M, ...lengthsM)))
  );
  return distanceM(ours, theirs) <= APART_M;
}

/**
 * A way beside `arcs[i]`, when one of the two climbs onto a viaduct and the other stays below. By
 * its angle and class it is no rival, but it takes whole lanes of the road with it.
 */
export function rivalOnOtherDeck(graph: RoadGraph, arcs: readonly number[], i: number) {
  const from = arcs[i - 1];
  const to = arcs[i];
  if (classOf(graph, from) > RoadClass.tertiary || classOf(graph, from) <= RoadClass.trunk)
    return undefined;
  if (hasFlag(graph, from, OFF_GROUND | RoadFlag.ramp)) return undefined;
  const node = graph.arcHead[from];
  const turn = turnBetween(graph, from, to);
  for (let at = graph.firstArc[node]; at < graph.firstArc[node + 1]; at++) {
    const arc = graph.nodeArcs[at];
    if (arc === to || Math.abs(turnBetween(graph, from, arc) - turn) > ALONGSIDE_DEG) continue;
    if (!graph.isDrivable(arc) || !isOneWay(graph, arc) || classOf(graph, arc) > RoadClass.tertiary)
      continue;
    const partsInHeight =
      (structureAfter(graph, arc) === 'up') !== (structureOn(graph, arcs, i) === 'up');
    if (partsInHeight && runsAlongside(graph, to, arc)) return arc;
  }
  return undefined;
}
