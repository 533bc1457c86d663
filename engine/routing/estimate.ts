import FlatQueue from 'flatqueue';
import { lastAtMost } from '../geo/line';
import { NodeFlag, type RoadPosition } from '../graph/types';
import { runToEnd, type Job } from '../work/job';
import { coreSearch } from './coreSearch';
import { UNREACHABLE } from './costs';
import { DOWN, LONG_COST, UP, damagedHierarchy } from './hierarchy';
import type { Network } from './network';
import type { Weights } from './weights';

/** Several times the height of any real hierarchy. */
const MAX_HEIGHT = 1500;

/** Steps of a search that make a few milliseconds of work without a JIT. */
export const STEPS_PER_SLICE = 256;

/** No more than the cost from the end of an arc to the destination. */
export type Estimate = (arc: number) => number;

/** An arc that leads to the destination, and the cost from its start to there. */
interface Entrance {
  arc: number;
  cost: number;
}

/** The least cost if turns were free and unrestricted. */
export function estimateTo(
  network: Network,
  weights: Weights,
  targets: readonly RoadPosition[]
): Estimate {
  const entrances = targets.map((target) => ({ arc: target.arc, cost: weights.upTo(target) }));
  return runToEnd(estimateVia(network, weights, entrances));
}

/**
 * Strasser and Zeitz's CH-Potentials. The best way from a node climbs the hierarchy, may cross the
 * core, and descends. All descents are found first; a node's climb is worked out when it is asked.
 */
export function* estimateVia(
  { graph, hierarchy }: Network,
  weights: Weights,
  entrances: readonly Entrance[]
): Job<Estimate> {
  const { arcHead } = graph;
  const { firstUp, up, longEntry } = hierarchy;
  const upCost = hierarchy.upCost[weights.metric];
  const longCost = (entry: number) =>
    hierarchy.longCost[weights.metric][lastAtMost(longEntry, entry)];
  const core = coreSearch(hierarchy, weights.core);

  const descents = new Map<number, number>();
  const queue = new FlatQueue<number>();
  const descendFrom = (node: number, cost: number) => {
    if (!(cost < (descents.get(node) ?? UNREACHABLE))) return;
    descents.set(node, cost);
    queue.push(node, cost);
  };
  for (const { arc, cost } of entrances) {
    const back = arc ^ 1;
    const node = arcHead[back];
    if (!(graph.nodeFlags[node] & NodeFlag.blocked)) {
      descendFrom(node, cost);
    } else if (graph.isDrivable(back)) {
      // An arc that starts at a bollard is entered only by turning round there.
      descents.set(node, 0);
      descendFrom(arcHead[arc], weights.whole(back) + cost);
    }
  }
  for (let count = 1; queue.length > 0; count++) {
    if (count % STEPS_PER_SLICE === 0) yield;
    const cost = queue.peekValue()!;
    const node = queue.pop()!;
    if (cost > descents.get(node)!) continue;
    for (let i = firstUp(node), end = firstUp(node + 1); i < end; i++) {
      const step = upCost[i] === LONG_COST ? longCost(i) : upCost[i];
      if (up[i] & DOWN) descendFrom(up[i] >> 2, cost + step);
      else if (!(up[i] & UP)) core.offer(up[i] >> 2, cost);
    }
  }

  const known = new Map<number, number>();
  function climb(node: number, height: number): number {
    if (height > MAX_HEIGHT) throw damagedHierarchy();
    let least = descents.get(node) ?? UNREACHABLE;
    for (let i = firstUp(node), end = firstUp(node + 1); i < end; i++) {
      const entry = up[i];
      if (entry & UP) {
        const step = upCost[i] === LONG_COST ? longCost(i) : upCost[i];
        if (step >= least) continue;
        const cost = step + (known.get(entry >> 2) ?? climb(entry >> 2, height + 1));
        if (cost < least) least = cost;
      } else if (!(entry & DOWN)) {
        least = core.costFrom(entry >> 2);
      }
    }
    known.set(node, least);
    return least;
  }
  return (arc) => known.get(arcHead[arc]) ?? climb(arcHead[arc], 0);
}
