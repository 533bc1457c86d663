import { turnDeg, type LatLon } from '../geo/point';
import { classOf, flagsOf, isOneWay } from '../graph/arcs';
import {
  RoadClass,
  RoadFlag,
  type EdgeHit,
  type RoadGraph,
  type RoadPosition,
} from '../graph/types';
import type { Job } from '../work/job';
import type { Network } from './network';
import type { RouteRequest } from './types';

/** Where a trip may start or end: the directions of one road, or the roads that meet at a junction. */
export interface Snap {
  positions: RoadPosition[];
  distanceM: number;
}

export interface SnapLimits {
  reachM: number;
  /** Arcs that have proved to be cut off from the other end of the trip. */
  shunned: ReadonlySet<number>;
}

const FIRST_RADIUS_M = 40;
/** A wider step, from a point at sea, could take in a whole town at once. */
const WIDEST_RING_M = 500;
const TIE_M = 0.5;
/** Further than this from a road, a car is not on it. */
const ON_ROAD_M = 50;
/** Yet a car that runs alongside within this distance should not be sent back the way it came. */
const BESIDE_ROAD_M = 150;
const BACKWARDS_DEG = 150;
/** A door can be this far behind the road that it is numbered on. */
const ADDRESS_ROAD_M = 150;
/** How much further away a road counts as, if it is less likely to be the one meant. */
const UNLIKELY_M = 10;
const UNLIKELY_FACTOR = 10;
const OFF_THE_GROUND_M = 30;
const METRES_PER_DEGREE_OFF = 1 / 3;

const OTHER_DECK = RoadFlag.tunnel | RoadFlag.viaduct;
const UNWELCOMING = RoadFlag.narrow | RoadFlag.endsOnly;

/** A road on which nobody parks, and from which no door is reached. */
function isNoStopping(graph: RoadGraph, arc: number): boolean {
  if (flagsOf(graph, arc) & OTHER_DECK) return true;
  // The roads through a rest area are often mapped as the freeway's ramps.
  if (flagsOf(graph, arc) & RoadFlag.premises) return false;
  const roadClass = classOf(graph, arc);
  if (roadClass === RoadClass.motorway) return true;
  return roadClass === RoadClass.trunk && isOneWay(graph, arc);
}

/** Metres added to an arc's distance; Infinity rules it out. */
type Handicap = (position: RoadPosition, hit: EdgeHit) => number;

function* nearest(
  graph: RoadGraph,
  point: LatLon,
  { reachM, shunned }: SnapLimits,
  handicap: Handicap
): Job<Snap | undefined> {
  const usable = (arc: number) => graph.isDrivable(arc) && !shunned.has(arc);
  const wanted = (edge: number) => usable(edge * 2) || usable(edge * 2 + 1);
  for (let radiusM = FIRST_RADIUS_M; ;) {
    const options: { position: RoadPosition; distanceM: number; score: number }[] = [];
    let least = Infinity;
    for (const hit of graph.edgesNear(point, radiusM, wanted)) {
      const { edge, distanceM } = hit;
      if (distanceM > least + TIE_M) break;
      for (const arc of [edge * 2, edge * 2 + 1].filter(usable)) {
        const offsetM = arc & 1 ? graph.line(edge * 2).lengthM - hit.offsetM : hit.offsetM;
        const position = { arc, offsetM };
        const score = distanceM + handicap(position, hit);
        least = Math.min(least, score);
        options.push({ position, distanceM, score });
      }
    }
    if (least <= radiusM || radiusM >= reachM) {
      if (least === Infinity) return undefined;
      const best = options.filter(({ score }) => score <= least + TIE_M);
      return { positions: best.map(({ position }) => position), distanceM: best[0].distanceM };
    }
    radiusM = Math.min(radiusM * 3, radiusM + WIDEST_RING_M, least, reachM);
    yield;
  }
}

export function* snapStart(
  { graph, rules }: Network,
  { from, headingDeg, onRoad, atMs }: RouteRequest,
  limits: SnapLimits
): Job<Snap | undefined> {
  if (onRoad && graph.isDrivable(onRoad.arc) && !limits.shunned.has(onRoad.arc)) {
    return { positions: [onRoad], distanceM: 0 };
  }
  return yield* nearest(graph, from, limits, ({ arc }, hit) => {
    if (rules.isClosed(arc, () => atMs)) return Infinity;
    const noStopping = isNoStopping(graph, arc);
    const roadDeg = hit.headingDeg + (arc & 1) * 180;
    const offDeg = Math.abs(turnDeg(headingDeg ?? roadDeg, roadDeg));
    if (hit.distanceM > ON_ROAD_M) {
      if (noStopping) return limits.reachM;
      const isBackwards = hit.distanceM <= BESIDE_ROAD_M && offDeg > BACKWARDS_DEG;
      return isBackwards ? offDeg * METRES_PER_DEGREE_OFF : 0;
    }
    // A parked car is on the street beneath a viaduct. A moving one may well be on either.
    const onOtherDeck = flagsOf(graph, arc) & OTHER_DECK;
    if (headingDeg === undefined) {
      return noStopping
        ? (onOtherDeck ? OFF_THE_GROUND_M : UNLIKELY_M) + hit.distanceM * UNLIKELY_FACTOR
        : 0;
    }
    // A car that faces across a road, as from a garage, can set off either way.
    const acrossRoad = Math.abs(offDeg - 90) < 15;
    return (acrossRoad ? 90 : offDeg) * METRES_PER_DEGREE_OFF + (onOtherDeck ? 2 * TIE_M : 0);
  });
}

const foldName = (name: string) => name.normalize('NFKC').replaceAll('臺', '台');

export function* snapEnd(
  { graph }: Network,
  { to, toRoadName }: RouteRequest,
  limits: SnapLimits
): Job<Snap | undefined> {
  const handicap: Handicap = ({ arc, offsetM }, hit) => {
    if (isNoStopping(graph, arc)) {
      // A freeway that stops here does not pass by. Any other is the last resort.
      const toItsEndM = hit.distanceM + graph.line(arc).lengthM - offsetM;
      return toItsEndM < ON_ROAD_M && graph.arcsAfter(arc).length === 0 ? 0 : limits.reachM;
    }
    const flags = flagsOf(graph, arc);
    const passesBy = flags & (RoadFlag.bridge | RoadFlag.ramp) && !(flags & RoadFlag.premises);
    if (passesBy) return OFF_THE_GROUND_M;
    return flags & UNWELCOMING || classOf(graph, arc) === RoadClass.track ? UNLIKELY_M : 0;
  };

  const onAddressRoad = (name: string) =>
    nearest(graph, to, { ...limits, reachM: ADDRESS_ROAD_M }, (position, hit) =>
      !isNoStopping(graph, position.arc) &&
      foldName(graph.road(position.arc).name?.zh ?? '') === name
        ? handicap(position, hit)
        : Infinity
    );
  return (
    (toRoadName && (yield* onAddressRoad(foldName(toRoadName)))) ||
    (yield* nearest(graph, to, limits, handicap))
  );
}
