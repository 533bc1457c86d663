import FlatQueue from 'flatqueue';
import type { RoadPosition } from '../graph/types';
import type { Job } from '../work/job';
import { UNREACHABLE } from './costs';
import { STEPS_PER_SLICE, estimateVia, type Estimate } from './estimate';
import type { Network } from './network';
import { Turn } from './turns';
import type { Weights } from './weights';

/**
 * A better estimate for a search that has stalled. Dijkstra works back from the destination over
 * `arcCount` arcs, turns included, and the hierarchy estimates only as far as the rim of those.
 *
 * It goes through none of the `spent` arcs, from which the search has already tried every way on.
 * So it gives up any way in that a sign or a closure has barred, without knowing the rules.
 */
export function* estimateByApproach(
  network: Network,
  weights: Weights,
  targets: readonly RoadPosition[],
  spent: ReadonlySet<number>,
  arcCount: number
): Job<Estimate> {
  const { graph, turnAt } = network;
  const { firstArc, nodeArcs, arcHead } = graph;
  // Both hold the cost from the end of an arc.
  const inside = new Map<number, number>();
  const rim = new Map<number, number>();
  const queue = new FlatQueue<number>();

  function leadInto(arc: number, costFromItsStart: number) {
    const node = arcHead[arc ^ 1];
    for (let i = firstArc[node], end = firstArc[node + 1]; i < end; i++) {
      const from = nodeArcs[i] ^ 1;
      if (!graph.isDrivable(from) || inside.has(from) || spent.has(from)) continue;
      const turn = turnAt(from, arc);
      if (turn === Turn.impossible) continue;
      const cost = weights.turn[turn] + costFromItsStart;
      if (!(cost < (rim.get(from) ?? UNREACHABLE))) continue;
      rim.set(from, cost);
      queue.push(from, cost);
    }
  }

  for (const target of targets) leadInto(target.arc, weights.upTo(target));
  for (let count = 1; queue.length > 0 && inside.size < arcCount; count++) {
    if (count % STEPS_PER_SLICE === 0) yield;
    const arc = queue.pop()!;
    const cost = rim.get(arc);
    if (cost === undefined) continue;
    rim.delete(arc);
    inside.set(arc, cost);
    leadInto(arc, weights.whole(arc) + cost);
  }

  const entrances = Array.from(rim, ([arc, cost]) => ({ arc, cost: weights.whole(arc) + cost }));
  const outside = yield* estimateVia(network, weights, entrances);
  return (arc) => inside.get(arc) ?? Math.min(rim.get(arc) ?? UNREACHABLE, outside(arc));
}
