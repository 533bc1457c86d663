import FlatQueue from 'flatqueue';
import { lastAtMost } from '../geo/line';
import { NodeFlag, type RoadPosition } from '../graph/types';
import { coreSearch } from './coreSearch';
import { UNREACHABLE } from './costs';
import { DOWN, LONG_COST, UP, damagedHierarchy } from './hierarchy';
import type { Network } from './network';
import type { Weights } from './weights';

/** Several times the height of any real hierarchy. */
const MAX_HEIGHT = 1500;

/** The least cost from a node to the destination if turns were free and unrestricted. */
export type Estimate = (node: number) => number;

/**
 * Strasser and Zeitz's CH-Potentials. The best way from a node climbs the hierarchy, may cross the
 * core, and descends. All descents are found first; a node's climb is worked out when it is asked.
 */
export function estimateTo(
  { graph, hierarchy }: Network,
  weights: Weights,
  targets: readonly RoadPosition[]
): Estimate {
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
  for (const target of targets) {
    const back = target.arc ^ 1;
    const node = graph.arcHead[back];
    const cost = weights.upTo(target);
    if (!(graph.nodeFlags[node] & NodeFlag.blocked)) {
      descendFrom(node, cost);
    } else if (graph.isDrivable(back)) {
      // An arc that starts at a bollard is entered only by turning round there.
      descents.set(node, 0);
      descendFrom(graph.arcHead[target.arc], weights.whole(back) + cost);
    }
  }
  while (queue.length > 0) {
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
  return (node) => known.get(node) ?? climb(node, 0);
}
