import { distanceM, turnDeg, type LatLon } from '../geo/point';
import { levelOf } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import { isPublic } from '../maneuvers/arcs';
import { PLAIN_LEAD, type Match } from '../matching/matcher';
import { accuracyOf } from '../matching/motion';
import type { Pose, Position } from '../matching/position';
import { isOnCourse } from '../matching/roadAhead';
import { GOOD_ACCURACY_M, USABLE_ACCURACY_M } from '../matching/trust';
import type { Route } from '../routing/types';
import { OFF_ROUTE_M, nearestOnRoute } from './onRoute';
import type { Car, Fix } from './types';

const OFF_ROUTE_S = 5;
/** More than one burst of reflections. */
const ENOUGH_FIXES = 5;
const BACKWARDS_DEG = 135;
/** Well short of 40 m, so that fixes which hover there are not taken to have come back. */
const ON_ROAD_M = 30;
/** A car is under way once it has driven this far along roads, in three fixes or more. */
const UNDER_WAY_M = 50;
const MOST_STEP_M = 20;
/** Fixes thrown aside for long meet one street after another, so each time it takes further. */
const MOST_UNDER_WAY_M = 400;
/** Service roads within this of where a route was planned are taken to be a car park. */
const CAR_PARK_M = 300;
const MOST_DOUBLINGS = 4;

/** Fixes in a row for which something has held. */
interface Spell {
  since: number;
  /** How many more the receiver would give in 5 s. Wild ones either side of a dropout are too few. */
  fixesDue: number;
}

export interface Deviation {
  /** More than 40 m from the route. */
  away?: Spell;
  /** Near it, but on another deck or driving it backwards. */
  astray?: Spell;
  plannedAt?: LatLon;
  /** Grows to `underWayM` while the fixes keep to a road, and shrinks while they don't. */
  roadM: number;
  underWayM: number;
  /** Until the car is under way on a road, one more route would be no better than the last. */
  waiting: boolean;
  /** How often in a row a route has been asked for in vain. Each doubles the 5 s. */
  tries: number;
}

/** A first route may start away from the car, as it does in a car park. */
export function firstDeviation(car: LatLon | undefined, startsAway: boolean): Deviation {
  const plannedAt = car && { lat: car.lat, lon: car.lon };
  return { plannedAt, roadM: 0, underWayM: UNDER_WAY_M, waiting: startsAway, tries: 0 };
}

/** After asking for a route. That was in vain if none came, or it starts on some other road. */
export function nextDeviation(before: Deviation, car: Car | undefined, route?: Route): Deviation {
  const inVain = !route || (car?.onRoad && car.onRoad.arc !== route.path.arcs[0]);
  const next = { ...firstDeviation(car, true), tries: inVain ? before.tries + 1 : 0 };
  const leftByRoad = before.roadM > before.underWayM / 2;
  return leftByRoad
    ? { ...next, roadM: UNDER_WAY_M }
    : { ...next, underWayM: Math.min(2 * before.underWayM, MOST_UNDER_WAY_M) };
}

/** The route, and how far along it the car has got. */
interface Leg {
  graph: RoadGraph;
  route: Route;
  travelledM: number;
}

function isOnRoad({ plannedAt }: Deviation, graph: RoadGraph, pose: Pose, fix: Fix): boolean {
  if (!pose.place || distanceM(pose, fix) > ON_ROAD_M) return false;
  return isPublic(graph, pose.place.arc) || !plannedAt || distanceM(plannedAt, pose) > CAR_PARK_M;
}

function metresOff({ graph, route, travelledM }: Leg, point: LatLon): number {
  const nearest = nearestOnRoute(graph, route, point, travelledM);
  // The first road runs on behind the route's start.
  return Math.hypot(nearest.distanceM, Math.min(0, nearest.atM));
}

function isAstray({ graph, route, travelledM }: Leg, pose: Pose, { chosen, candidates }: Match) {
  if (pose.headingDeg === undefined) return false;
  const nearest = nearestOnRoute(graph, route, pose, travelledM);
  if (nearest.distanceM > OFF_ROUTE_M) return false;
  if (Math.abs(turnDeg(nearest.headingDeg, pose.headingDeg)) > BACKWARDS_DEG) return true;
  if (!chosen || levelOf(graph, chosen.arc) === levelOf(graph, nearest.arc)) return false;
  const onRoute = candidates.find((candidate) => isOnCourse(route.path.arcs, candidate));
  return (onRoute?.cost ?? Infinity) - chosen.cost > PLAIN_LEAD;
}

/** Weighs one fix. The fix itself is measured, since the matched position is slow to leave a road. */
export function weighDeviation(
  before: Deviation,
  leg: Leg,
  { pose, motion, match }: Position,
  fix: Fix
): { deviation: Deviation; offRoute: boolean } {
  const { graph, route } = leg;
  const doubted = pose?.inTunnel && motion?.fix !== fix;
  if (!pose || !motion || accuracyOf(fix) > (doubted ? GOOD_ACCURACY_M : USABLE_ACCURACY_M)) {
    return { deviation: before, offRoute: false };
  }

  const extend = (spell?: Spell): Spell =>
    spell && spell.since <= fix.t
      ? { since: spell.since, fixesDue: spell.fixesDue - 1 }
      : { since: fix.t, fixesDue: Math.floor(ENOUGH_FIXES / Math.max(1, motion.elapsedS)) - 1 };
  const onCourse = pose.place !== undefined && isOnCourse(route.path.arcs, pose.place);
  const isAway =
    !(onCourse && distanceM(pose, fix) <= OFF_ROUTE_M) && metresOff(leg, fix) > OFF_ROUTE_M;
  const away = isAway ? extend(before.away) : undefined;
  const astray =
    !onCourse && !motion.standing && isAstray(leg, pose, match) ? extend(before.astray) : undefined;

  const { plannedAt, underWayM } = before;
  const roadM = isOnRoad(before, graph, pose, fix)
    ? Math.min(underWayM, before.roadM + Math.min(motion.drivenM, MOST_STEP_M))
    : Math.max(0, before.roadM - underWayM / 3);
  const waiting = before.waiting && roadM < underWayM;
  const tries = onCourse ? 0 : before.tries;

  const hasLasted = (spell?: Spell) =>
    spell !== undefined &&
    fix.t - spell.since >= OFF_ROUTE_S * 1000 * 2 ** Math.min(tries, MOST_DOUBLINGS) &&
    (!onCourse || spell.fixesDue <= 0);
  return {
    deviation: { away, astray, plannedAt, roadM, underWayM, waiting, tries },
    offRoute: !waiting && !doubted && (hasLasted(away) || hasLasted(astray)),
  };
}
