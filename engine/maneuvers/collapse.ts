import { isOneWay, turnBetween } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import type { RoutePath } from '../routing/types';
import { JUNCTION_M, isSameRoad, pastJunction, turnOver } from './arcs';
import { TURN_DEG, sideOfTurn } from './choice';
import type { Move } from './moves';

// The map draws one junction as several nodes. These rules make one manoeuvre of them again.

export const UTURN_DEG = 150;

/** The widest median, such as the one under 建國高架. */
const MEDIAN_M = 70;
/** A turning lane that parts this shortly before its turn is part of the turn. */
const TURN_LANE_M = 50;
/** A driver sees a road that is this far to the side across a junction as straight ahead. */
const JOG_M = 12;
const BEAR_DEG = 30;

export function collapse(graph: RoadGraph, path: RoutePath, moves: readonly Move[]): Move[] {
  const kept: Move[] = [];
  for (const move of moves) {
    const before = kept.at(-1);
    const joined = before && join(graph, path, before, move);
    if (joined) kept.pop();
    if (joined !== 'nothing') kept.push(joined ?? move);
  }
  return kept.flatMap((move, index) => settle(graph, path, move, kept[index + 1]) ?? []);
}

function join(graph: RoadGraph, path: RoutePath, a: Move, b: Move): Move | 'nothing' | undefined {
  const { arcs, arcEndM } = path;
  const gapM = arcEndM[b.first - 1] - arcEndM[a.last - 1];
  if (gapM > MEDIAN_M || a.form === 'roundabout' || a.form === 'merge') return undefined;
  if (b.form === 'roundabout') return gapM <= JUNCTION_M && a.peels ? b : undefined;

  const turn = turnOver(graph, arcs, a.first, b.last);
  const ramp = [a.form, b.form].find((form) => form === 'enter' || form === 'exit');
  const both: Move = {
    ...a,
    form: ramp ?? 'turn',
    last: b.last,
    side: sideOfTurn(turn),
    peels: false,
  };
  if (Math.abs(turn) >= UTURN_DEG) {
    const [from, to] = [arcs[a.first - 1], arcs[b.last]];
    const isDivided = isOneWay(graph, from) && isOneWay(graph, to);
    const isUturn = isDivided && (gapM <= JUNCTION_M || isSameRoad(graph, from, to));
    return isUturn || gapM <= JOG_M ? both : undefined;
  }
  if (a.form === 'fork' && !b.peels && a.side === b.side && gapM <= TURN_LANE_M) return both;
  if (a.form === 'fork' && !b.peels && !b.side && gapM <= TURN_LANE_M)
    return { ...a, form: ramp ?? 'fork', last: b.last };
  if (gapM > JUNCTION_M) return undefined;
  if (a.peels && b.peels) {
    return {
      ...a,
      form: ramp ?? 'fork',
      last: b.last,
      side: a.side === b.side ? a.side : undefined,
    };
  }
  if (a.form === 'exit') return undefined;

  const firstTurn = turnOver(graph, arcs, a.first, a.last);
  const asideM = gapM * Math.abs(Math.sin((firstTurn * Math.PI) / 180));
  const zigzags =
    Math.min(Math.abs(firstTurn), Math.abs(turn - firstTurn)) >= TURN_DEG && a.side !== b.side;
  if (zigzags && asideM > JOG_M) return undefined;
  if (Math.abs(turn) >= BEAR_DEG) return both;
  return ramp ? { ...both, side: undefined } : 'nothing';
}

/** Carries a turn on over the short arcs inside its junction, to the road that it really takes. */
function settle(graph: RoadGraph, { arcs, arcEndM }: RoutePath, move: Move, next?: Move) {
  const turnsIntoRamp = move.form === 'enter' && !move.peels;
  if (move.form !== 'turn' && move.form !== 'fork' && !turnsIntoRamp) return move;
  const last = pastJunction(graph, arcs, move.last, (next?.first ?? arcs.length) - 1);
  if (last === move.last) return move;

  const turn = turnOver(graph, arcs, move.first, last);
  const side = sideOfTurn(turn);
  if (turnsIntoRamp) return { ...move, last, side: Math.abs(turn) < BEAR_DEG ? undefined : side };
  if (Math.abs(turn) >= TURN_DEG && side === (move.side ?? side)) {
    return { ...move, form: 'turn' as const, peels: false, last, side };
  }
  const kink = turnBetween(graph, arcs[move.first - 1], arcs[move.first]);
  const acrossM = arcEndM[last - 1] - arcEndM[move.first - 1];
  const asideM = acrossM * Math.abs(Math.sin((kink * Math.PI) / 180));
  const isJog = move.form === 'turn' && move.side && Math.abs(turn) < 20 && asideM <= JOG_M;
  return isJog ? undefined : move;
}
