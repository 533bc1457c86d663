import { bendDeg, classOf, hasFlag, isMainLine, isOneWay, isRamp, lengthOfM } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { isConnector, isPublic, straightOn, turnOver } from './arcs';
import {
  TURN_DEG,
  choiceAmong,
  choiceAt,
  runsStraightOn,
  sideOfTurn,
  standingOf,
  type Choice,
} from './choice';
import { rivalOnOtherDeck, structureAfter, structureOn } from './decks';
import { isRing, ringFrom, roundaboutAt } from './roundabout';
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
export const SLIP_ROAD_M = 130;
/** Branches that meet again within this distance, with nothing off either, are one road. */
const REJOIN_M = 1000;
/** A collector road is back within this distance. An elevated deck runs on for much longer. */
const COLLECTOR_M = 2500;
/** A merge this soon after an entry is the end of that entry. */
const ENTRY_M = 1000;

/** Every place on a path where the driver has something to do, node by node. */
export function movesAlong(graph: RoadGraph, arcs: readonly number[]): Move[] {
  const moves: Move[] = [];
  for (let i = 1; i < arcs.length; i++) {
    if (runsStraightOn(graph, arcs[i - 1], arcs[i])) continue;
    const move = moveAt(graph, arcs, i) ?? mergeAt(graph, arcs, i, moves[moves.length - 1]);
    if (!move) continue;
    moves.push(move);
    i = move.last;
  }
  return moves;
}

/** The index of the first arc, from `index` on, that is not a ramp; or else of the last arc. */
export function pastRamps(graph: RoadGraph, arcs: readonly number[], index: number): number {
  while (index < arcs.length - 1 && isConnector(graph, arcs[index])) index++;
  return index;
}

function moveAt(graph: RoadGraph, arcs: readonly number[], i: number): Move | undefined {
  const from = arcs[i - 1];
  const to = arcs[i];
  if (to === (from ^ 1)) return moveOf({ form: 'turn', side: 'left' }, i);
  if (isRing(graph, from)) {
    // Only a trip that starts on the ring gets here, and it has no entry to count from.
    return isRing(graph, to) ? undefined : moveOf({ form: 'turn', side: 'right' }, i);
  }
  const roundabout =
    ringFrom(graph, graph.arcHead[from]) !== undefined && roundaboutAt(graph, arcs, i);
  if (roundabout) return roundabout;

  const form = rampFormAt(graph, arcs, i);
  if (form) {
    const rivals = rampRivals(graph, from, to);
    if (form === 'exit' && rivals.length === 0) return undefined;
    const move = moveOf(choiceAmong(graph, from, to, rivals), i, form);
    return isGradeSeparated(graph, from) ? move : (slipTurnAt(graph, arcs, i, move) ?? move);
  }

  let choice = choiceAt(graph, arcs, i);
  if (
    choice?.form === 'fork' &&
    (rejoins(graph, arcs, i, choice.rival) || passesCollector(graph, arcs, i, choice))
  )
    return undefined;
  if (!choice) {
    const rival = rivalOnOtherDeck(graph, arcs, i);
    if (rival !== undefined) choice = choiceAmong(graph, from, to, [rival]);
  }
  const move = choice && moveOf(choice, i);
  const maySlip = move ?? (isRamp(graph, to) && !isRamp(graph, from));
  return (maySlip && slipTurnAt(graph, arcs, i, move)) || move;
}

function moveOf(choice: Choice, i: number, form: Move['form'] = choice.form): Move {
  const { side, rival } = choice;
  return { form, side, rival, first: i, last: i, peels: choice.form === 'fork' };
}

/** The ways that a ramp is told from: the road ahead, and no lesser one that happens to meet here. */
function rampRivals(graph: RoadGraph, from: number, to: number): number[] {
  const weight = (arc: number) => standingOf(graph, arc) + bendDeg(graph, from, arc);
  const ways = graph.arcsAfter(from).filter((arc) => arc !== to && isPublic(graph, arc));
  ways.sort((a, b) => weight(a) - weight(b));
  return ways.filter(
    (arc) => isRamp(graph, arc) || standingOf(graph, arc) <= standingOf(graph, ways[0])
  );
}

/** Whether it makes no difference which branch is taken, as round a pier or into twin bores. */
function rejoins(
  graph: RoadGraph,
  arcs: readonly number[],
  index: number,
  rival?: number
): boolean {
  const endOf = (arc: number) => {
    for (let goneM = lengthOfM(graph, arc); goneM <= REJOIN_M; goneM += lengthOfM(graph, arc) + 1) {
      const ways = graph.arcsAfter(arc);
      if (ways.length !== 1) return undefined;
      if (graph.arcsFrom(graph.arcHead[arc]).length > 2) return ways[0];
      [arc] = ways;
    }
    return undefined;
  };
  if (rival === undefined) return false;
  const end = endOf(rival);
  if (end === undefined || end !== endOf(arcs[index]) || !arcs.includes(end, index)) return false;
  return structureAfter(graph, rival) === structureOn(graph, arcs, index);
}

/** An interchange's collector road is often tagged as the freeway itself. It is still only an exit. */
function passesCollector(
  graph: RoadGraph,
  arcs: readonly number[],
  index: number,
  { side, rival }: Choice
) {
  const isFreeway = (arc: number) =>
    classOf(graph, arc) === RoadClass.motorway && !isRamp(graph, arc);
  if (
    side !== 'left' ||
    rival === undefined ||
    !isFreeway(arcs[index - 1]) ||
    !isFreeway(arcs[index])
  )
    return false;
  const ahead = straightOn(graph, arcs[index], COLLECTOR_M);
  return straightOn(graph, rival, COLLECTOR_M).some(
    (arc) => ahead.includes(arc) && arcs.includes(arc, index)
  );
}

function isGradeSeparated(graph: RoadGraph, arc: number): boolean {
  if (isRamp(graph, arc)) return false;
  return classOf(graph, arc) === RoadClass.motorway || hasFlag(graph, arc, RoadFlag.viaduct);
}

function rampFormAt(graph: RoadGraph, arcs: readonly number[], i: number) {
  const from = arcs[i - 1];
  if (isRamp(graph, from)) return undefined;
  if (!isRamp(graph, arcs[i])) {
    // A main line may start without a ramp, or with one that is tagged as itself.
    if (!isMainLine(graph, arcs[i]) || isMainLine(graph, from)) return undefined;
    const climbs =
      graph.arcsAfter(from).length > 1 &&
      !hasFlag(graph, from, RoadFlag.bridge | RoadFlag.viaduct) &&
      structureOn(graph, arcs, i) === 'up';
    return climbs || classOf(graph, arcs[i]) === RoadClass.motorway
      ? ('enter' as const)
      : undefined;
  }
  if (isMainLine(graph, from) || hasFlag(graph, from, RoadFlag.viaduct)) return 'exit' as const;
  return isMainLine(graph, arcs[pastRamps(graph, arcs, i)]) ? ('enter' as const) : undefined;
}

/** A short link that ends up round a corner is one turn, said where the link begins. */
function slipTurnAt(graph: RoadGraph, arcs: readonly number[], first: number, move?: Move) {
  const isLink = (arc: number) => {
    if (isRamp(graph, arc)) return true;
    if (!isOneWay(graph, arc) || hasFlag(graph, arc, RoadFlag.roundabout)) return false;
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
  if (hasFlag(graph, arcs[last], RoadFlag.roundabout)) return undefined;
  const turn = turnOver(graph, arcs, first, last);
  const side = sideOfTurn(turn);
  // A jug handle leaves on the right to turn left, and needs both instructions.
  if (Math.abs(turn) < TURN_DEG || (move?.side && move.side !== side)) return undefined;
  return { ...moveOf({ form: 'turn', side, rival: move?.rival }, first), last };
}

/** Joining a main line is said only if no earlier step on the ramp has named it. */
function mergeAt(graph: RoadGraph, arcs: readonly number[], i: number, before?: Move) {
  if (!isRamp(graph, arcs[i - 1]) || !isMainLine(graph, arcs[i])) return undefined;
  const node = graph.arcHead[arcs[i - 1]];
  if (graph.firstArc[node + 1] - graph.firstArc[node] < 3) return undefined;
  const sinceM = arcs.slice(before?.last, i).reduce((sum, arc) => sum + lengthOfM(graph, arc), 0);
  const isTold =
    before &&
    (pastRamps(graph, arcs, before.last) >= i || (before.form === 'enter' && sinceM < ENTRY_M));
  return isTold ? undefined : moveOf({ form: 'turn' }, i, 'merge');
}
