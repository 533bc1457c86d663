import FlatQueue from 'flatqueue';
import type { RoadPosition } from '@shunlu/engine/graph/types';
import type { Network } from '@shunlu/engine/routing/network';
import { FORBIDDEN } from '@shunlu/engine/routing/rules';
import { Turn } from '@shunlu/engine/routing/turns';
import type { Weights } from '@shunlu/engine/routing/weights';

/**
 * The yardstick for the router's search: the same costs and rules, but no hierarchy and no estimate.
 * It covers the whole graph, and then gives the least cost to any destination, or Infinity.
 */
export function plainDijkstra(
  { graph, rules, turnAt }: Network,
  weights: Weights,
  starts: readonly RoadPosition[],
  atMs: number
): (targets: readonly RoadPosition[]) => number {
  const arcCount = graph.edgeCount * 2;
  const stateCount = graph.restrictions.reduce((sum, { arcs }) => sum + arcs.length, arcCount);
  const stateCost = new Float64Array(stateCount).fill(Infinity);
  const stateArc = new Uint32Array(stateCount);
  const entryCost = new Float64Array(arcCount).fill(Infinity);
  const queue = new FlatQueue<number>();
  const clock = () => atMs;

  const reach = (state: number, arc: number, cost: number) => {
    if (cost >= stateCost[state]) return;
    stateCost[state] = cost;
    stateArc[state] = arc;
    queue.push(state, cost);
  };
  for (const start of starts) reach(start.arc, start.arc, weights.onFrom(start));

  while (queue.length > 0) {
    const cost = queue.peekValue()!;
    const state = queue.pop()!;
    if (cost > stateCost[state]) continue;
    const node = graph.arcHead[stateArc[state]];
    for (let i = graph.firstArc[node]; i < graph.firstArc[node + 1]; i++) {
      const arc = graph.nodeArcs[i];
      const turn = graph.isDrivable(arc) ? turnAt(stateArc[state], arc) : Turn.impossible;
      const next = turn === Turn.impossible ? FORBIDDEN : rules.follow(state, arc, clock);
      if (next === FORBIDDEN) continue;
      entryCost[arc] = Math.min(entryCost[arc], cost + weights.turn[turn]);
      reach(next, arc, cost + weights.turn[turn] + weights.whole(arc));
    }
  }
  return (targets) => Math.min(...targets.map((end) => entryCost[end.arc] + weights.upTo(end)));
}
