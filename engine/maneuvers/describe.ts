import type { RegionMap } from '../format/regionMap';
import { classOf, isMainLine, lengthOfM } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import { RoadClass, RoadFlag, type Interchange, type RoadGraph } from '../graph/types';
import { junctionsOf } from '../junctions/section';
import { labelOf, type RoadLabel } from '../text/roadNames';
import { has, isOneWay, isRamp, isSameName, isSameRoad, pastJunction, turnOver } from './arcs';
import { TURN_DEG } from './choice';
import { UTURN_DEG } from './collapse';
import { runsAlongside, structureAfter, structureOn } from './decks';
import { pastRamps, type Move } from './moves';
import type { RouteStep } from './types';

const SHARP_DEG = 130;
/** A nameless link or a small bridge is passed over for the name of a road within this distance. */
const NAME_REACH_M = 120;
const MAIN_LINE_NAME_REACH_M = 2000;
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
    if (next.written && !/(橋|隧道|迴轉道|圓環)$/.test(next.written)) return next;
    if (!label?.written) label = next;
    goneM += lengthOfM(graph, arcs[i]);
  }
  return label ?? { written: '' };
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

  step.deck = deckOf(graph, arcs, move, until);
  if (end <= reached && label.written) step.headsFor = true;
  if (form !== 'enter' && form !== 'exit' && !isRamp(graph, from) && label.written) {
    if (isSameName(label.written, labelOf(graph.road(from)).written)) step.staysOnRoad = true;
  }
  if (form === 'fork' && !step.deck && (step.staysOnRoad || isSameRoad(graph, from, arcs[last])))
    step.carriageway = carriagewayOf(graph, arcs, move);
  if (isMainLine(graph, from) && form !== 'turn')
    step.interchange = interchangeOf(graph, arcs[first]);
  if (step.deck === 'down' && step.interchange?.name?.zh.endsWith('交流道')) step.deck = undefined;

  const signposted = graph.road(arcs[first]).destinations;
  if (signposted.length > 0 && form !== 'turn') step.toward = signposted.slice(0, MOST_PLACES);
  if (form === 'exit' || (form !== 'turn' && classOf(graph, arcs[last]) <= RoadClass.trunk)) {
    const signed = isMainLine(graph, arcs[joined]) || !label.written ? joined : reached;
    const course = junctionsOf(map).courseOf(arcs[signed]);
    step.bound = course?.bound;
    if (course?.places.length) step.toward ??= course.places;
  }
  return step;
}

/** Tells a U-turn from a hairpin turn into another road. */
function turnsBack(graph: RoadGraph, from: number, to: number): boolean {
  return to === (from ^ 1) || (isOneWay(graph, from) && isOneWay(graph, to));
}

function deckOf(graph: RoadGraph, arcs: readonly number[], move: Move, end: number) {
  const { form, first, rival, peels } = move;
  const from = arcs[first - 1];
  const reached = arcs[pastRamps(graph, arcs, move.last)];
  const isElevated = (arc: number) =>
    classOf(graph, arc) === RoadClass.motorway
      ? // Much of a freeway is on piers, but only a deck above another is called 高架.
        /高架(道路)?$/.test(graph.road(arc).name?.zh ?? '')
      : has(graph, arc, RoadFlag.viaduct);

  if (form === 'merge' || isRamp(graph, from)) return undefined;
  // A city's expressways have ramps, not interchanges.
  const isCityExpressway =
    classOf(graph, from) === RoadClass.trunk && graph.road(from).refs.length === 0;
  if (isElevated(from) || (isCityExpressway && form === 'exit')) {
    return form === 'exit' && !isElevated(reached) && !isMainLine(graph, reached)
      ? 'down'
      : undefined;
  }
  if (
    isMainLine(graph, reached) &&
    (form === 'enter' || classOf(graph, from) === RoadClass.motorway)
  ) {
    const isSystem = form === 'exit' && !isSameRoad(graph, from, reached);
    if (isElevated(reached)) return isSystem ? undefined : 'up';
    if (
      form === 'enter' &&
      classOf(graph, reached) === RoadClass.trunk &&
      structureOn(graph, arcs, first, end) === 'up'
    )
      return 'up';
    return peels && rival !== undefined && form === 'fork' && isElevated(rival)
      ? 'ground'
      : undefined;
  }
  if (form === 'exit' || has(graph, from, RoadFlag.bridge | RoadFlag.tunnel)) return undefined;
  if (!peels || rival === undefined) return undefined;
  const ours = structureOn(graph, arcs, first, end);
  const theirs = structureAfter(graph, rival);
  if (ours === theirs || !(isOneWay(graph, rival) || isOneWay(graph, arcs[first])))
    return undefined;
  if (ours && (ours !== 'bridge' || theirs !== 'up')) return ours;
  return runsAlongside(graph, arcs[first], rival) ? 'ground' : undefined;
}

/** Both branches are carriageways of the road that the car is on, side by side. */
function carriagewayOf(graph: RoadGraph, arcs: readonly number[], { side, rival, first }: Move) {
  if (!side || rival === undefined || classOf(graph, arcs[first - 1]) <= RoadClass.trunk)
    return undefined;
  const isCarriageway = (arc: number) =>
    isOneWay(graph, arc) && classOf(graph, arc) > RoadClass.trunk;
  if (
    !isCarriageway(arcs[first]) ||
    !isCarriageway(rival) ||
    !runsAlongside(graph, arcs[first], rival)
  )
    return undefined;
  return side === 'left' ? 'inner' : 'outer';
}
