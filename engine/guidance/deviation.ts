import { distanceM, turnDeg, type LatLon } from '../geo/point';
import { classOf, hasFlag, levelOf } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { PLAIN_LEAD, type Match } from '../matching/matcher';
import { accuracyOf } from '../matching/motion';
import type { Pose, Position } from '../matching/position';
import { isOnCourse } from '../matching/roadAhead';
import { GOOD_ACCURACY_M } from '../matching/trust';
import type { Route } from '../routing/types';
import { OFF_ROUTE_M, nearestOnRoute } from './onRoute';
import type { Fix } from './types';

const OFF_ROUTE_MS = 5000;
/** A few wild fixes on both sides of a dropout are not five seconds off the route. */
const LEAST_FIXES = 5;
/**
 * An unsteady receiver wanders past 40 m now and then, while its speed and heading keep to the
 * route. Up to this distance that is its error, and not the car's position.
 */
const MOST_DRIFT_M = 50;
const UNSTEADY_JITTER = 4;
const BACKWARDS_DEG = 135;
/** A car has come out onto the roads once it has driven this far along them. */
const UNDER_WAY_M = 50;
/** Service roads within this of where a route was planned are taken to be a car park. */
const CAR_PARK_M = 300;

/** Fixes in a row for which something has held. */
interface Spell {
  since: number;
  /** Not counting those that the receiver's drift explains. */
  fixes: number;
}

export interface Deviation {
  /** More than 40 m from the route. */
  away?: Spell;
  /** Near it, but on another deck or driving it backwards. */
  astray?: Spell;
  /** Until the car is under way on a road, one more route would be no better than the last. */
  waiting?: { from: LatLon; drivenM: number };
}

/** For a route that may start away from the car, as it does in a car park. */
export function waitUntilUnderWay({ lat, lon }: LatLon): Deviation {
  return { waiting: { from: { lat, lon }, drivenM: 0 } };
}

function extend(spell: Spell | undefined, holds: boolean, t: number, fixes = 1): Spell | undefined {
  if (!holds) return undefined;
  return spell && spell.since <= t ? { ...spell, fixes: spell.fixes + fixes } : { since: t, fixes };
}

function stillWaiting(waiting: Deviation['waiting'], graph: RoadGraph, position: Position) {
  const { pose, match, motion } = position;
  if (!waiting || !pose || !motion) return waiting;
  const arc = match.chosen?.misses === 0 ? pose.place?.arc : undefined;
  const onRoad =
    arc !== undefined &&
    ((classOf(graph, arc) !== RoadClass.service && !hasFlag(graph, arc, RoadFlag.premises)) ||
      distanceM(waiting.from, pose) > CAR_PARK_M);
  // One fix after a gap doesn't show that the car has kept to a road.
  const drivenM = onRoad ? waiting.drivenM + Math.min(motion.drivenM, UNDER_WAY_M / 3) : 0;
  return drivenM < UNDER_WAY_M ? { from: waiting.from, drivenM } : undefined;
}

/** The route, and how far along it the car has got. */
interface Leg {
  graph: RoadGraph;
  route: Route;
  travelledM: number;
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
  position: Position,
  fix: Fix
): { deviation: Deviation; offRoute: boolean } {
  const { graph, route, travelledM } = leg;
  const { pose, motion, match } = position;
  const believed = motion?.fix === fix;
  const waiting = believed ? stillWaiting(before.waiting, graph, position) : before.waiting;
  const ignoredAtTunnel = (position.simulated || pose?.inTunnel) && !believed;
  if (!pose || !motion || ignoredAtTunnel) return { deviation: { waiting }, offRoute: false };

  const onCourse = pose.place !== undefined && isOnCourse(route.path.arcs, pose.place);
  const offM =
    onCourse && distanceM(pose, fix) <= OFF_ROUTE_M
      ? 0
      : nearestOnRoute(graph, route, fix, travelledM).distanceM;
  const isDrift =
    !before.away?.fixes &&
    onCourse &&
    match.chosen?.misses === 0 &&
    motion.jitter > UNSTEADY_JITTER &&
    offM < MOST_DRIFT_M;
  const isOff = offM > OFF_ROUTE_M;
  // A rough fix that may well be on the route neither starts the count nor stops it.
  const unsure =
    isOff && accuracyOf(fix) > GOOD_ACCURACY_M && offM < OFF_ROUTE_M + 2 * accuracyOf(fix);
  const away = unsure ? before.away : extend(before.away, isOff, fix.t, isDrift ? 0 : 1);
  const astray = extend(
    before.astray,
    !onCourse && !motion.standing && isAstray(leg, pose, match),
    fix.t
  );

  const hasLasted = (spell?: Spell) =>
    spell !== undefined &&
    fix.t - spell.since >= OFF_ROUTE_MS &&
    (!onCourse || spell.fixes >= LEAST_FIXES);
  const offRoute = !waiting && ((!unsure && hasLasted(away)) || hasLasted(astray));
  return { deviation: { away, astray, waiting }, offRoute };
}
