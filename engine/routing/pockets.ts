import { lengthOfM } from '../graph/arcs';
import type { RoadPosition } from '../graph/types';
import type { Job } from '../work/job';
import { STEPS_PER_SLICE } from './estimate';
import type { Network } from './network';
import { FORBIDDEN } from './rules';
import type { Trip } from './search';
import { Turn } from './turns';

/** More than all the roads of any small island. */
const LARGEST_POCKET_ARCS = 20_000;

/** The roads about one end of a trip, from which no legal way leads to the other. */
export interface Pocket {
  side: 'start' | 'end';
  arcs: Set<number>;
}

function spreadFrom(side: Pocket['side'], positions: readonly RoadPosition[]) {
  const arcs = new Set(positions.map(({ arc }) => arc));
  return { side, arcs, waiting: arcs.values(), coveredM: 0 };
}

/**
 * Spreads from both ends of a trip at the same rate, and gives the first that runs out of road.
 * The time of arrival is unknown, so at that end every timed rule counts as binding.
 */
export function* findPocket(
  { graph, rules, turnAt }: Network,
  { starts, targets, atMs }: Trip
): Job<Pocket | undefined> {
  const mayFollow = (from: number, to: number, clockMs?: () => number) =>
    graph.isDrivable(from) &&
    graph.isDrivable(to) &&
    turnAt(from, to) !== Turn.impossible &&
    rules.follow(from, to, clockMs) !== FORBIDDEN;
  const armsAtEndOf = (arc: number) => graph.arcsFrom(graph.arcHead[arc]);

  const ahead = spreadFrom('start', starts);
  const behind = spreadFrom('end', targets);
  for (let count = 1; count <= LARGEST_POCKET_ARCS * 2; count++) {
    if (count % STEPS_PER_SLICE === 0) yield;
    const spread = ahead.coveredM < behind.coveredM ? ahead : behind;
    const { side, arcs } = spread;
    const arc = spread.waiting.next().value;
    if (arc === undefined) return { side, arcs };
    spread.coveredM += lengthOfM(graph, arc);
    if (side === 'start') {
      for (const arm of armsAtEndOf(arc)) if (mayFollow(arc, arm, () => atMs)) arcs.add(arm);
    } else {
      for (const arm of armsAtEndOf(arc ^ 1)) if (mayFollow(arm ^ 1, arc)) arcs.add(arm ^ 1);
    }
  }
  return undefined;
}
