import { bendDeg, isMainLine, isRamp, lengthOfM } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';

/** With the traffic, or against it. */
export type Way = 'on' | 'back';

const SHARPEST_BEND_DEG = 60;

/** All the other arcs that leave an arc's end, whether drivable or not. */
export function arcsMeeting(graph: RoadGraph, arc: number): number[] {
  return [...graph.arcsFrom(graph.arcHead[arc])].filter((other) => other !== (arc ^ 1));
}

export function isSameRoad(graph: RoadGraph, a: number, b: number): boolean {
  const [one, other] = [graph.road(a), graph.road(b)];
  if (isRamp(graph, a) !== isRamp(graph, b)) return false;
  if (isMainLine(graph, a) || isMainLine(graph, b)) return one.roadClass === other.roadClass;
  if (one.refs.some((ref) => other.refs.includes(ref))) return true;
  return (
    one.name?.zh === other.name?.zh && (Boolean(one.name) || one.roadClass === other.roadClass)
  );
}

/** The arcs after or before one along the same road, each with the distance to its near end. */
export function* followRoad(graph: RoadGraph, start: number, way: Way, mostM: number) {
  const flip = way === 'back' ? 1 : 0;
  const seen = new Set([start ^ flip]);
  for (let at = start ^ flip, awayM = 0; awayM < mostM;) {
    const from = at;
    const [next] = arcsMeeting(graph, from)
      .filter((arc) => graph.isDrivable(arc ^ flip) && isSameRoad(graph, from, arc))
      .sort((a, b) => bendDeg(graph, from, a) - bendDeg(graph, from, b));
    if (next === undefined || seen.has(next) || bendDeg(graph, from, next) > SHARPEST_BEND_DEG)
      return;
    seen.add((at = next));
    yield { arc: next ^ flip, awayM };
    awayM += lengthOfM(graph, next);
  }
}
