import { METRICS, UNREACHABLE } from '@shunlu/engine/routing/costs';
import { BLOCK_BITS, DOWN, LONG_COST, UP } from '@shunlu/engine/routing/hierarchy';
import { EDGE_SIZE, IN, OUT, type Overlay } from './overlay';

// Lays a contracted overlay out in the columns of HIERARCHY_LAYOUT.

interface CoreArc {
  tail: number;
  head: number;
  /** By metric. */
  costs: ArrayLike<number>;
}

export interface Link extends CoreArc {
  lastArc: number;
  tolls: number;
}

/** Each core node's place in the core, in the order of the nodes. */
type CorePlaces = ReadonlyMap<number, number>;

export function upColumns({ cells, first, end }: Overlay, corePlaces: CorePlaces) {
  const firstUp = new Uint32Array(first.length + 1);
  const up: number[] = [];
  const upCosts = METRICS.map((): number[] => []);
  const longEntry: number[] = [];
  const longCosts = METRICS.map((): number[] => []);

  const add = (entry: number, costs: number[]) => {
    if (costs[0] >= UNREACHABLE) return;
    if (costs.some((cost) => cost >= LONG_COST)) {
      longEntry.push(up.length);
      costs.forEach((cost, metric) => longCosts[metric].push(cost));
    }
    up.push(entry);
    costs.forEach((cost, metric) => upCosts[metric].push(Math.min(cost, LONG_COST)));
  };

  for (let node = 0; node < first.length; firstUp[++node] = up.length) {
    const place = corePlaces.get(node);
    if (place !== undefined) {
      add(
        place << 2,
        METRICS.map(() => 0)
      );
      continue;
    }
    for (let edge = first[node]; edge < end[node]; edge += EDGE_SIZE) {
      const above = cells[edge] << 2;
      const upward = METRICS.map((_, metric) => cells[edge + OUT + metric]);
      const downward = METRICS.map((_, metric) => cells[edge + IN + metric]);
      if (upward.every((cost, metric) => cost === downward[metric])) {
        add(above | UP | DOWN, upward);
      } else {
        add(above | UP, upward);
        add(above | DOWN, downward);
      }
    }
  }
  const blockFirstUp = firstUp.filter((_, node) => node % (1 << BLOCK_BITS) === 0);
  return {
    blockFirstUp,
    firstUp: firstUp.map((entry, node) => entry - blockFirstUp[node >> BLOCK_BITS]),
    up,
    upCost: upCosts.flat(),
    longEntry,
    longCost: longCosts.flat(),
  };
}

export function coreColumns({ cells, first, end }: Overlay, corePlaces: CorePlaces, links: Link[]) {
  const arcs: CoreArc[] = [...links];
  for (const head of corePlaces.keys()) {
    for (let edge = first[head]; edge < end[head]; edge += EDGE_SIZE) {
      const costs = cells.subarray(edge + IN, edge + EDGE_SIZE);
      if (costs[0] < UNREACHABLE) arcs.push({ tail: cells[edge], head, costs });
    }
  }
  arcs.sort((a, b) => a.head - b.head);

  const coreFirstIn = new Uint32Array(corePlaces.size + 1);
  for (const { head } of arcs) coreFirstIn[corePlaces.get(head)! + 1]++;
  for (let place = 1; place <= corePlaces.size; place++)
    coreFirstIn[place] += coreFirstIn[place - 1];

  const indexes = new Map(arcs.map((arc, index) => [arc, index]));
  const sortedLinks = links.toSorted((a, b) => a.lastArc - b.lastArc);
  return {
    coreFirstIn,
    coreTail: arcs.map(({ tail }) => corePlaces.get(tail)!),
    coreCost: METRICS.flatMap((_, metric) => arcs.map(({ costs }) => costs[metric])),
    linkLastArc: sortedLinks.map((link) => link.lastArc),
    linkCoreArc: sortedLinks.map((link) => indexes.get(link)!),
    linkTolls: sortedLinks.map((link) => link.tolls),
  };
}
