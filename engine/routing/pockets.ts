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

  const ahead = new Set(starts.map(({ arc }) => arc));
  const behind = new Set(targets.map(({ arc }) => arc));
  const forwards = ahead.values();
  const backwards = behind.values();
  for (let count = 1; count <= LARGEST_POCKET_ARCS; count++) {
    if (count % ARCS_PER_SLICE === 0) yield;
    const to = backwards.next().value;
    if (to === undefined) return { end: 'destination', arcs: behind };
    for (const arm of armsOf(graph.arcHead[to ^ 1]))
      if (mayFollow(arm ^ 1, to)) behind.add(arm ^ 1);

    const from = forwards.next().value;
    if (from === undefined) return { end: 'start', arcs: ahead };
    for (const arm of armsOf(graph.arcHead[from])) if (mayFollow(from, arm)) ahead.add(arm);
  }
  return undefined;
}
