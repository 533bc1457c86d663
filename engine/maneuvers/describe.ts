import type { RegionMap } from '../format/regionMap';
import { classOf, isMainLine, isOneWay, isRamp, lengthOfM } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import { RoadClass, type Interchange, type RoadGraph } from '../graph/types';
import { junctionsOf } from '../junctions/section';
import { labelOf, type RoadLabel } from '../text/roadNames';
import { isSameName, pastJunction, turnOver } from './arcs';
import { TURN_DEG } from './choice';
import { UTURN_DEG } from './collapse';
import { carriagewayOf, deckOf } from './deckChange';
import { pastRamps, type Move } from './moves';
import type { RouteStep } from './types';

const SHARP_DEG = 130;
/** A nameless link or a small bridge is passed over for the name of a road within this distance. */
const NAME_REACH_M = 120;
export const MAIN_LINE_NAME_REACH_M = 2000;
/** A turn into a nameless road is said to lead toward a named one within this distance. */
const TOWARD_REACH_M = 2000;
/** More places than this are not heard. */
const MOST_PLACES = 2;

type Description = Omit<
  RouteStep,
  'instruction' | 'distanceM' | 'atM' | 'arcIndex' | 'lat' | 'lon'
>;

/** What a driver would call the road from `arcs[first]` up to `arcs[end]`. */
export function labelAlong(graph: RoadGraph, arcs: readonly number[], first: number, end: number) {
  const reachM = isMainLine(graph, arcs[first]) ? MAIN_LINE_NAME_REACH_M : NAME_REACH_M;
  let label: RoadLabel | undefined;
  for (let i = first, goneM = 0; i < end && goneM < reachM; i++) {
    const next = labelOf(graph.road(arcs[i]));
    if (next.written && !/(橋|隧道|迴轉道|交流道|圓環)$/.test(next.written)) return next;
    if (!label?.written) label = next;
    goneM += lengthOfM(graph, arcs[i]);
  }
  return label ?? { written: '' };
}

/** The first named road from `arcs[first]` on, as a place to head for. */
export function nextNamedRoad(graph: RoadGraph, arcs: readonly number[], first: number) {
  for (let i = first, goneM = 0; i < arcs.length && goneM < TOWARD_REACH_M; i++) {
    const { written, spoken } = labelOf(graph.road(arcs[i]));
    if (spoken) return [{ zh: written, en: spoken.en }];
    goneM += lengthOfM(graph, arcs[i]);
  }
  return undefined;
}

/** The interchange at an exit: the node's, or else the one that the ramp is named after. */
export function interchangeOf(graph: RoadGraph, ramp: number): Interchange | undefined {
  const listed = graph.interchangeAt(graph.arcHead[ramp ^ 1]);
  // Exits are numbered by their kilometre, but a freeway's first is not signed as 0.
  const known = listed?.exitNumber === '0' ? { name: listed.name } : listed;
  const { name } = graph.road(ramp);
  const zh = known?.name || !name ? undefined : /^.+?(交流道|服務區|休息站)/.exec(name.zh)?.[0];
  if (!name || !zh) return known;
  return { ...known, name: { zh, en: name.en.replace(/(Interchange|Service Area).+$/, '$1') } };
}

/** Gives a move its meaning. The next move begins at `arcs[end]`. */
export function describe(map: RegionMap, arcs: readonly number[], move: Move, end: number) {
  const graph = graphOf(map);
  const { form, side, first, last, peels } = move;
  const from = arcs[first - 1];
  const joined = pastRamps(graph, arcs, last);
  const reached = joined > last ? pastJunction(graph, arcs, joined) : last;
  // On a ramp, the next move may come before the road is reached.
  const until = end > reached ? end : Math.min(reached + 4, arcs.length);
  const label = labelAlong(graph, arcs, reached, until);
  const step: Description = {
    maneuver: form === 'enter' || form === 'exit' ? 'ramp' : (side ?? 'straight'),
    form,
    roadName: label.written,
    spokenRoad: label.spoken,
    shield: label.shield,
    side,
    roundaboutExit: move.roundaboutExit,
  };
  if (form === 'roundabout') return step;

  const angle = Math.abs(turnOver(graph, arcs, first, last));
  if (peels) step.sharpness = 'slight';
  else if (angle >= UTURN_DEG && turnsBack(graph, from, arcs[last])) step.maneuver = 'uturn';
  else if (side && angle < TURN_DEG) step.sharpness = 'slight';
  else if (side && angle > SHARP_DEG) step.sharpness = 'sharp';

  if (label.written && end <= reached) step.headsFor = true;
  else if (label.written && step.maneuver !== 'ramp' && !isRamp(graph, from)) {
    if (isSameName(label.written, labelOf(graph.road(from)).written)) step.staysOnRoad = true;
  }
  if (form === 'turn') return step;

  if (isMainLine(graph, from)) step.interchange = interchangeOf(graph, arcs[first]);
  if (step.staysOnRoad && step.interchange) step.interchange = { name: step.interchange.name };
  const deck = deckOf(graph, arcs, move, until);
  // 下堤頂交流道 says that it leads down already.
  if (deck !== 'down' || !step.interchange?.name?.zh.endsWith('交流道')) step.deck = deck;
  if (form === 'fork' && !deck) step.carriageway = carriagewayOf(graph, arcs, move);

  const isSigned =
    form === 'exit' || classOf(graph, arcs[last]) <= RoadClass.trunk || form === 'enter';
  const signedArc = arcs[isMainLine(graph, arcs[joined]) || !label.written ? joined : reached];
  const course = isSigned ? junctionsOf(map).courseOf(signedArc) : undefined;
  const { destinations } = graph.road(arcs[first]);
  // An exit is often signed with the very road that it leads onto.
  const places =
    destinations.length > 0
      ? destinations.filter(({ zh }) => !isSameName(zh, label.written))
      : (course?.places ?? []);
  step.bound = course?.bound;
  if (places.length > 0) step.toward = places.slice(0, MOST_PLACES);
  return step;
}

/** Tells a U-turn from a hairpin turn into another road. */
function turnsBack(graph: RoadGraph, from: number, to: number): boolean {
  return to === (from ^ 1) || (isOneWay(graph, from) && isOneWay(graph, to));
}
