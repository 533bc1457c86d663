import { lengthOfM } from '../graph/arcs';
import type { Job } from '../work/job';
import { BARRIER_COST } from './costs';
import type { Network } from './network';
import { FORBIDDEN } from './rules';
import { ARCS_PER_SLICE, type Trip } from './search';
import { Turn } from './turns';

/** More than all the roads of any small island. */
const LARGEST_POCKET_ARCS = 20_000;

/** The roads about one end of a trip, from which no legal way leads to the other. */
export interface Pocket {
  end: 'start' | 'destination';
  arcs: Set<number>;
}

/**
 * Spreads from both ends of a trip at the same rate, and gives the first that runs out of road.
 * Timed rules all count as binding. With `publicOnly`, so does the ban on driving through enclaves.
 */
export function* findPocket(
  { graph, hierarchy, rules, turnAt }: Network,
  { starts, targets }: Pick<Trip, 'starts' | 'targets'>,
  publicOnly: boolean
): Job<Pocket | undefined> {
  const mayFollow = (from: number, to: number) =>
    graph.isDrivable(from) &&
    graph.isDrivable(to) &&
    turnAt(from, to) !== Turn.impossible &&
    rules.follow(from, to) !== FORBIDDEN;
  const armsOf = (node: number) =>
    Array.from(graph.arcsFrom(node)).filter(
      (arm) => !publicOnly || hierarchy.costs.quick.entry(arm) < BARRIER_COST
    );

  // The spread from the destination goes against the traffic, so it flips each arc.
  const sides = (
    [
      ['destination', targets, 1],
      ['start', starts, 0],
    ] as const
  ).map(([end, positions, flip]) => {
    const arcs = new Set(positions.map(({ arc }) => arc));
    return { end, arcs, flip, waiting: arcs.values(), spreadM: 0 };
  });
  for (let count = 1; count <= LARGEST_POCKET_ARCS * 2; count++) {
    if (count % ARCS_PER_SLICE === 0) yield;
    const side = sides[sides[0].spreadM <= sides[1].spreadM ? 0 : 1];
    const { end, arcs, flip } = side;
    const arc = side.waiting.next().value;
    if (arc === undefined) return { end, arcs };
    side.spreadM += lengthOfM(graph, arc);
    for (const arm of armsOf(graph.arcHead[arc ^ flip])) {
      if (flip ? mayFollow(arm ^ 1, arc) : mayFollow(arc, arm)) arcs.add(arm ^ flip);
    }
  }
  return undefined;
}
