import type { RegionMap } from '../format/regionMap';
import { pointAlong } from '../geo/line';
import { bearingDeg, distanceM, turnDeg, type LatLon } from '../geo/point';
import { bendDeg } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import type { RoadGraph } from '../graph/types';
import { junctionId, passageOf } from '../junctions/approach';
import type { RoutePath } from '../routing/types';
import type { Language } from '../text/language';
import { writtenInstruction } from '../text/written';
import { TURN_DEG, compareBranches, sideOfTurn, standingOf } from './choice';
import { collapse } from './collapse';
import { describe, labelAlong, nextNamedRoad } from './describe';
import { lanesFor } from './lanes';
import { movesAlong, type Move } from './moves';
import { COMPASS, type RouteStep } from './types';

/** A destination nearer than this to the road's centre line is on neither side. */
const ROADSIDE_M = 4;
/** Side roads are looked for between these distances before a manoeuvre. */
const SAME_JUNCTION_M = 30;
const MISTAKE_REACH_M = 1000;

/** The manoeuvres of a path, from setting off to arriving. */
export function stepsFor(
  map: RegionMap,
  path: RoutePath,
  destination: LatLon,
  language: Language
): RouteStep[] {
  const graph = graphOf(map);
  const { arcs, arcEndM } = path;
  const moves = collapse(graph, path, movesAlong(graph, arcs));
  const steps = [departure(graph, path, moves[0]?.first ?? arcs.length)];
  moves.forEach((move, index) => {
    const { first } = move;
    const since = moves[index - 1]?.last ?? 0;
    const { lat, lon } = graph.nodePoint(graph.arcHead[arcs[first - 1]]);
    const place = {
      instruction: '',
      distanceM: 0,
      atM: arcEndM[first - 1],
      arcIndex: first,
      lat,
      lon,
    };
    const step: RouteStep = Object.assign(
      place,
      describe(map, arcs, move, moves[index + 1]?.first ?? arcs.length)
    );
    if (!step.roadName && !step.interchange) step.toward ??= nextNamedRoad(graph, arcs, move.last);
    Object.assign(step, lanesFor(graph, arcs, move, step));
    step.lanesFromM = lastSideRoadM(graph, path, move, since);
    steps.push(step);
  });
  steps.push(arrival(graph, path, destination));

  steps.forEach((step, index) => {
    step.distanceM = Math.round((steps[index + 1] ?? step).atM) - Math.round(step.atM);
    step.instruction = writtenInstruction(step, language);
    const passage = passageOf(map, { path, steps }, index);
    if (passage) step.junctionId = junctionId(graph, passage.inArc);
  });
  return steps;
}

function departure(graph: RoadGraph, { arcs, startOffsetM }: RoutePath, end: number): RouteStep {
  const { lat, lon, headingDeg } = pointAlong(graph.line(arcs[0]), startOffsetM);
  const { written, spoken, shield } = labelAlong(graph, arcs, 0, end);
  return {
    instruction: '',
    distanceM: 0,
    atM: 0,
    arcIndex: 0,
    lat,
    lon,
    maneuver: 'straight',
    form: 'depart',
    roadName: written,
    spokenRoad: spoken,
    shield,
    bound: COMPASS[Math.round(headingDeg / 90) % 4],
  };
}

function arrival(graph: RoadGraph, path: RoutePath, destination: LatLon): RouteStep {
  const last = path.arcs.length - 1;
  const stop = pointAlong(graph.line(path.arcs[last]), path.endOffsetM);
  const angle = turnDeg(stop.headingDeg, bearingDeg(stop, destination));
  const share = Math.abs(Math.sin((angle * Math.PI) / 180));
  const isBeside = share > 0.5 && share * distanceM(stop, destination) >= ROADSIDE_M;
  const { written, spoken } = labelAlong(graph, path.arcs, last, last + 1);
  return {
    instruction: '',
    distanceM: 0,
    atM: path.arcEndM[last],
    arcIndex: last,
    lat: stop.lat,
    lon: stop.lon,
    maneuver: 'arrive',
    form: 'arrive',
    roadName: written,
    spokenRoad: spoken,
    side: isBeside ? sideOfTurn(angle) : undefined,
  };
}

/** Where the route last passes a way that a driver could take for this move's. */
function lastSideRoadM(graph: RoadGraph, { arcs, arcEndM }: RoutePath, move: Move, since: number) {
  const { first, last, side, peels, form } = move;
  if (!side || form === 'roundabout') return undefined;
  const most = Math.max(standingOf(graph, arcs[last]) + 25, 75);
  for (let i = first - 1; i > since; i--) {
    const beforeM = arcEndM[first - 1] - arcEndM[i - 1];
    if (beforeM > MISTAKE_REACH_M) break;
    if (beforeM < SAME_JUNCTION_M) continue;
    const node = graph.arcHead[arcs[i - 1]];
    for (let at = graph.firstArc[node]; at < graph.firstArc[node + 1]; at++) {
      const arc = graph.nodeArcs[at];
      if (arc === arcs[i] || arc === (arcs[i - 1] ^ 1) || !graph.isDrivable(arc)) continue;
      if (standingOf(graph, arc) > most) continue;
      if (peels && bendDeg(graph, arcs[i - 1], arc) > TURN_DEG) continue;
      if (sideOfTurn(compareBranches(graph, arc, arcs[i])) === side) return arcEndM[i - 1];
    }
  }
  return undefined;
}
