import { turnDeg } from '@shunlu/engine/geo/point';
import { startHeadingDeg } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag } from '@shunlu/engine/graph/types';
import type { Draft } from './draft';

/** A ramp leaves or joins a carriageway at less than this. */
const MERGE_DEG = 45;
const BOTH_WAYS = RoadFlag.forward | RoadFlag.backward;

/** 1 if the one-way fast roads at an arc's start all run its way, -1 if all against it, else 0. */
function flowAtStart(draft: Draft, arc: number): number {
  const others = [...draft.arcsFrom(draft.arcHead[arc ^ 1])].filter(
    (other) =>
      !draft.profile(other).isFlowUnsaid && draft.profile(other).roadClass <= RoadClass.trunk
  );
  const flows = others.map((other) => {
    const outward = +draft.isDrivable(other) - +draft.isDrivable(other ^ 1);
    const turn = Math.abs(turnDeg(startHeadingDeg(draft, arc), startHeadingDeg(draft, other)));
    return turn < MERGE_DEG ? outward : turn > 180 - MERGE_DEG ? -outward : 0;
  });
  return new Set(flows).size === 1 ? flows[0] : 0;
}

/**
 * A freeway or a ramp with no `oneway` tag would let a car drive against the traffic. Where the
 * one-way roads that it merges with leave no doubt, it takes their direction.
 */
export function settleFlow(draft: Draft): void {
  const isUnsaid = (arc: number) => draft.profile(arc).isFlowUnsaid;
  for (const edges of draft.waysWhere(isUnsaid)) {
    const [first, last] = [edges[0], edges[edges.length - 1]];
    const flow = flowAtStart(draft, first * 2) - flowAtStart(draft, last * 2 + 1);
    if (flow === 0) continue;
    const direction = flow > 0 ? RoadFlag.forward : RoadFlag.backward;
    for (const edge of edges) draft.flags[edge] = (draft.flags[edge] & ~BOTH_WAYS) | direction;
  }
}
