import FlatQueue from 'flatqueue';
import { UNREACHABLE } from './costs';
import type { Hierarchy } from './hierarchy';

export interface CoreSearch {
  /** Offers a way from a core node to the destination. Only before the first `costFrom`. */
  offer(place: number, cost: number): void;
  costFrom(place: number): number;
}

/** Dijkstra backwards from the destination over the core, run only as far as it is asked. */
export function coreSearch({ coreFirstIn, coreTail }: Hierarchy, arcCost: Int32Array): CoreSearch {
  const costs = new Int32Array(coreFirstIn.length - 1).fill(UNREACHABLE);
  const queue = new FlatQueue<number>();
  /** No cost at or below this can fall any further. */
  let reached = 0;

  return {
    offer(place, cost) {
      costs[place] = cost;
      queue.push(place, cost);
    },
    costFrom(place) {
      while (costs[place] > reached && queue.length > 0) {
        const cost = queue.peekValue()!;
        const head = queue.pop()!;
        reached = cost;
        if (cost > costs[head]) continue;
        for (let i = coreFirstIn[head], end = coreFirstIn[head + 1]; i < end; i++) {
          const tail = coreTail[i];
          const through = cost + arcCost[i];
          if (through < costs[tail]) {
            costs[tail] = through;
            queue.push(tail, through);
          }
        }
      }
      return costs[place];
    },
  };
}
