import { classOf, isMainLine, lengthOfM } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { has, isOneWay, isRamp, turnBetween, turnOver } from './arcs';
import { TURN_DEG, choiceAmong, choiceAt, sideOfTurn, type Choice } from './choice';
import { climbingRival } from './decks';
import type { RouteStep } from './types';

/** A manoeuvre before it has words. It runs from the start of `arcs[first]` to that of `arcs[last]`. */
export interface Move extends Omit<Choice, 'form'> {
  form: Exclude<RouteStep['form'], 'depart' | 'arrive'>;
  first: number;
  last: number;
  /** The way peels off, and is not turned into. */
  peels: boolean;
  roundaboutExit?: number;
}

/** A link no longer than this only cuts a corner. */
const SLIP_ROAD_M = 130;
/** After a ramp as long as this, the driver has to be told that the main line is coming. */
const LONG_RAMP_M = 1500;

/** Every place on a path where the driver has something to do, node by node. */
export function movesAlong(graph: RoadGraph, arcs: readonly number[]): Move[] {
  const moves: Move[] = [];
  let toldAt = 0;
  for (let i = 1; i < arcs.length; i++) {
    const move = moveAt(graph, arcs, i) ?? mergeAt(graph, arcs, i, toldAt);
    if (!move) continue;
    moves.push(move);
    i = toldAt = move.last;
  }
  return moves;
}

/** The index of the first arc, from `index` on, that is not a ramp; or else of the last arc. */
export function pastRamps(graph: RoadGraph, arcs: readonly number[], index: number): number {
  while (index < arcs.length - 1 && isRamp(graph, arcs[index])) index++;
  return index;
}

function moveAt(graph: RoadGraph, arcs: readonly number[], i: number): Move | undefined {
  const from = arcs[i - 1];
  const to = arcs[i];
  if (to === (from ^ 1)) return moveOf({ form: 'turn', side: 'left' }, i);
  const onRing = has(graph, from, RoadFlag.roundabout);
  if (has(graph, to, RoadFlag.roundabout)) return onRing ? undefined : roundaboutAt(graph, arcs, i);
  // Only a trip that starts on the ring gets here, and it has no entry to count from.
  if (onRing) return moveOf({ form: 'turn', side: 'right' }, i);

  const form = rampFormAt(graph, arcs, i);
  if (form) {
    const rivals = graph.arcsAfter(from).filter((arc) => arc !== to && isPublic(graph, arc));
    rivals.sort(
      (a, b) => Math.abs(turnBetween(graph, from, a)) - Math.abs(turnBetween(graph, from, b))
    );
    if (form === 'exit' && rivals.length === 0) return undefined;
    const move = { ...moveOf(choiceAmong(graph, from, to, rivals), i), form };
    return isGradeSeparated(graph, from) ? move : (slipTurnAt(graph, arcs, i, move) ?? move);
  }

  let choice = choiceAt(graph, from, to);
  if (!choice) {
    const rival = climbingRival(graph, arcs, i);
    if (rival !== undefined) choice = choiceAmong(graph, from, to, [rival]);
  }
  const move = choice && moveOf(choice, i);
  const maySlip = move ?? (isRamp(graph, to) && !isRamp(graph, from));
  return (maySlip && slipTurnAt(graph, arcs, i, move)) || move;
}

function moveOf({ form, side, rival }: Choice, i: number): Move {
  return { form, side, rival, first: i, last: i, peels: form === 'fork' };
}

function isPublic(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) < RoadClass.service && !has(graph, arc, RoadFlag.premises);
}

function isGradeSeparated(graph: RoadGraph, arc: number): boolean {
  if (isRamp(graph, arc)) return false;
  return classOf(graph, arc) === RoadClass.motorway || has(graph, arc, RoadFlag.viaduct);
}

function rampFormAt(graph: RoadGraph, arcs: readonly number[], i: number) {
  const from = arcs[i - 1];
  if (isRamp(graph, from)) return undefined;
  if (!isRamp(graph, arcs[i])) {
    const startsFreeway =
      classOf(graph, arcs[i]) === RoadClass.motorway && !isMainLine(graph, from);
    return startsFreeway ? ('enter' as const) : undefined;
  }
  if (isMainLine(graph, from) || has(graph, from, RoadFlag.viaduct)) return 'exit' as const;
  return isMainLine(graph, arcs[pastRamps(graph, arcs, i)]) ? ('enter' as const) : undefined;
}

/** A short link that ends up round a corner is one turn, said where the link begins. */
function slipTurnAt(graph: RoadGraph, arcs: readonly number[], first: number, move?: Move) {
  const isLink = (arc: number) => {
    if (isRamp(graph, arc)) return true;
    if (!isOneWay(graph, arc) || has(graph, arc, RoadFlag.roundabout)) return false;
    const { name, refs, roadClass } = graph.road(arc);
    return name ? /迴[轉車]/.test(name.zh) : refs.length === 0 && roadClass <= RoadClass.tertiary;
  };
  // A link that is turned into is a street of its own unless it only crosses a median.
  const mostM = !move || move.peels ? SLIP_ROAD_M : SLIP_ROAD_M / 2;
  let last = first;
  for (let goneM = 0; isLink(arcs[last]);) {
    goneM += lengthOfM(graph, arcs[last]);
    if (goneM > mostM || ++last === arcs.length) return undefined;
  }
  if (last === first || isGradeSeparated(graph, arcs[last])) return undefined;
  if (has(graph, arcs[last], RoadFlag.roundabout)) return undefined;
  const turn = turnOver(graph, arcs, first, last);
  const side = sideOfTurn(turn);
  // A jug handle leaves on the right to turn left, and needs both instructions.
  if (Math.abs(turn) < TURN_DEG || (move?.side && move.side !== side)) return undefined;
  return { ...moveOf({ form: 'turn', side, rival: move?.rival }, first), last };
}

function roundaboutAt(graph: RoadGraph, arcs: readonly number[], first: number): Move {
  const move: Move = { form: 'roundabout', first, last: arcs.length - 1, peels: false };
  const isExit = (arc: number) => !has(graph, arc, RoadFlag.roundabout) && isPublic(graph, arc);
  let passed = 0;
  for (let i = first + 1; i < arcs.length; i++) {
    if (!has(graph, arcs[i], RoadFlag.roundabout)) {
      const turn = turnOver(graph, arcs, first, i);
      const side = Math.abs(turn) < TURN_DEG ? undefined : sideOfTurn(turn);
      return { ...move, last: i, side, roundaboutExit: passed + 1 };
    }
    if (graph.arcsAfter(arcs[i - 1]).some(isExit)) passed++;
  }
  return move;
}

function mergeAt(graph: RoadGraph, arcs: readonly number[], i: number, toldAt: number) {
  if (!isRamp(graph, arcs[i - 1]) || !isMainLine(graph, arcs[i])) return undefined;
  const node = graph.arcHead[arcs[i - 1]];
  if (graph.firstArc[node + 1] - graph.firstArc[node] < 3) return undefined;
  let rampM = 0;
  for (let back = i - 1; back >= toldAt; back--) rampM += lengthOfM(graph, arcs[back]);
  const merge: Move = { form: 'merge', first: i, last: i, peels: false };
  return toldAt === 0 || rampM > LONG_RAMP_M ? merge : undefined;
}
