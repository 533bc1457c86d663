import { lengthOfM } from '../graph/arcs';
import type { Slowdowns } from '../traffic/slowdowns';
import { COST_PER_SECOND } from './costs';
import type { Network } from './network';
import { TURN_COSTS } from './turns';
import type { RoutePath, Stretch } from './types';
import { liveDelay } from './weights';

/** The seconds that driving really takes, live delays included. */
export interface Timer {
  along(arc: number, metres: number): number;
  /** From a position to the end of its arc. */
  onFrom(arc: number, offsetM: number): number;
  /** From the end of one arc into the next. */
  into(from: number, arc: number): number;
  /** From the end of one arc to the end of the next. */
  through(from: number, arc: number): number;
}

export function timerFor(network: Network, slowdowns: Slowdowns): Timer {
  const { graph, turnAt } = network;
  const { drive, entry, whole } = network.hierarchy.costs.time;
  const turn = (from: number, arc: number) => TURN_COSTS.time[turnAt(from, arc)];
  const delay = (arc: number) => {
    const slowdown = slowdowns.get(arc);
    return slowdown ? liveDelay(network, arc, slowdown) : 0;
  };
  const along = (arc: number, metres: number) =>
    ((drive(arc) + delay(arc)) * Math.max(0, metres)) /
    (lengthOfM(graph, arc) || 1) /
    COST_PER_SECOND;
  return {
    along,
    onFrom: (arc, offsetM) =>
      along(arc, lengthOfM(graph, arc) - offsetM) + entry(arc ^ 1) / COST_PER_SECOND,
    into: (from, arc) => (turn(from, arc) + entry(arc)) / COST_PER_SECOND,
    through: (from, arc) => (turn(from, arc) + whole(arc) + delay(arc)) / COST_PER_SECOND,
  };
}

const toTenth = (value: number) => Math.round(value * 10) / 10;

/** Adds the distance and the time to the end of each arc. */
export function measurePath(
  { graph }: Network,
  timer: Timer,
  { arcs, startOffsetM, endOffsetM }: Stretch
): RoutePath {
  const arcEndM: number[] = [];
  const arcEndS: number[] = [];
  const last = arcs.length - 1;
  let metres = 0;
  let seconds = 0;
  for (let i = 0; i <= last; i++) {
    const arc = arcs[i];
    const drivenM = (i < last ? lengthOfM(graph, arc) : endOffsetM) - (i > 0 ? 0 : startOffsetM);
    metres += Math.max(0, drivenM);
    if (i === last)
      seconds += timer.along(arc, drivenM) + (i > 0 ? timer.into(arcs[i - 1], arc) : 0);
    else seconds += i > 0 ? timer.through(arcs[i - 1], arc) : timer.onFrom(arc, startOffsetM);
    arcEndM.push(toTenth(metres));
    arcEndS.push(toTenth(seconds));
  }
  return { arcs, startOffsetM, endOffsetM, arcEndM, arcEndS };
}
