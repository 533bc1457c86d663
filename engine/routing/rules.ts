import { isActive } from '../graph/schedule';
import { NodeFlag, type Restriction, type RoadGraph, type Schedule } from '../graph/types';
import { groupBy } from './groupBy';
import { Turn, type TurnAt } from './turns';

export const FORBIDDEN = -1;

/** Gives the time at the junction. Only a timed rule asks it; with no clock, every one binds. */
type Clock = () => number;

const binds = ({ schedule }: { schedule?: Schedule }, clockMs?: Clock) =>
  !schedule || !clockMs || isActive(schedule, clockMs());

/**
 * The search moves between states. A state is the arc just driven, or, part of the way through a
 * restriction via ways, a number above all arcs that stands for the run of arcs driven so far.
 */
export interface TrafficRules {
  /** The state after driving on into `arc`, or FORBIDDEN. */
  follow(state: number, arc: number, clockMs?: Clock): number;
  isClosed(arc: number, clockMs?: Clock): boolean;
}

export function trafficRules(graph: RoadGraph, turnAt: TurnAt): TrafficRules {
  const { nodeFlags, arcHead } = graph;
  const arcCount = graph.edgeCount * 2;
  const closures = groupBy(graph.closures, ({ arc }) => arc);
  const restrictions = groupBy(graph.restrictions, ({ arcs }) => arcs[0]);
  const runs: number[][] = [];
  const runStates = new Map<string, number>();

  function stateOf(run: number[]): number {
    const key = run.join();
    if (!runStates.has(key)) runStates.set(key, arcCount + runs.push(run) - 1);
    return runStates.get(key)!;
  }

  /** By Taiwan's traffic rules, a ban on turning left also bans turning round. */
  const bansUTurn = ({ arcs }: Restriction) =>
    arcs.length === 2 && turnAt(arcs[0], arcs[1]) === Turn.left;

  function followRun(driven: number[], clockMs?: Clock): number {
    let open: number[] | undefined;
    for (let start = 0; start < driven.length - 1; start++) {
      const run = driven.slice(start);
      const turnsRound = run.length === 2 && run[1] === (run[0] ^ 1);
      for (const restriction of restrictions.get(run[0]) ?? []) {
        const { arcs } = restriction;
        const matches = run.every((arc, i) => arc === arcs[i]);
        if (!matches && !(turnsRound && bansUTurn(restriction))) continue;
        if (run.length < arcs.length) open ??= run;
        else if (binds(restriction, clockMs)) return FORBIDDEN;
      }
    }
    return open ? stateOf(open) : driven[driven.length - 1];
  }

  const isClosed = (arc: number, clockMs?: Clock) =>
    closures.get(arc)?.some((closure) => binds(closure, clockMs)) ?? false;

  return {
    isClosed,
    follow(state, arc, clockMs) {
      if (closures.has(arc) && isClosed(arc, clockMs)) return FORBIDDEN;
      if (state >= arcCount) return followRun([...runs[state - arcCount], arc], clockMs);
      return nodeFlags[arcHead[state]] & NodeFlag.restricted
        ? followRun([state, arc], clockMs)
        : arc;
    },
  };
}
