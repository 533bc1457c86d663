import { distanceM, turnDeg, type LatLon } from '../geo/point';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { accuracyOf } from '../matching/motion';
import type { Pose, Position } from '../matching/position';
import { isOnCourse } from '../matching/roadAhead';
import { classOf, hasFlag, levelOf } from '../matching/roadKinds';
import { GOOD_ACCURACY_M } from '../matching/trust';
import type { Route } from '../routing/types';
import { OFF_ROUTE_M, nearestOnRoute } from './onRoute';
import type { Fix } from './types';

const OFF_ROUTE_MS = 5000;
/** Two wild fixes, one on each side of a dropout, are not five seconds off the route. */
const LEAST_FIXES = 3;
const BACKWARDS_DEG = 135;
/** A car has come out onto the roads once it has driven this far along them. */
const UNDER_WAY_M = 50;
/** Service roads within this of where a route was planned are taken to be a car park. */
const CAR_PARK_M = 300;

/** Fixes in a row for which something has held. */
interface Spell {
  since: number;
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

function extend(spell: Spell | undefined, holds: boolean, t: number): Spell | undefined {
  if (!holds) return undefined;
  return spell && spell.since <= t ? { ...spell, fixes: spell.fixes + 1 } : { since: t, fixes: 1 };
}

function stillWaiting(
  waiting: Deviation['waiting'],
  graph: RoadGraph,
  position: Position,
  movedM: number
) {
  const { pose, match } = position;
  if (!waiting || !pose) return waiting;
  const arc = match.chosen?.misses === 0 ? pose.place?.arc : undefined;
  const onRoad =
    arc !== undefined &&
    ((classOf(graph, arc) !== RoadClass.service && !hasFlag(graph, arc, RoadFlag.premises)) ||
      distanceM(waiting.from, pose) > CAR_PARK_M);
  const drivenM = onRoad ? waiting.drivenM + movedM : 0;
  return drivenM < UNDER_WAY_M ? { from: waiting.from, drivenM } : undefined;
}

function isAstray(
  graph: RoadGraph,
  route: Route,
  travelledM: number,
  pose: Pose,
  position: Position
) {
  const { place, headingDeg } = pose;
  if (headingDeg === undefined || (place && isOnCourse(route.path.arcs, place))) return false;
  const nearest = nearestOnRoute(graph, route, pose, travelledM);
  if (nearest.distanceM > OFF_ROUTE_M) return false;
  if (Math.abs(turnDeg(nearest.headingDeg, headingDeg)) > BACKWARDS_DEG) return true;
  const plainly = position.match.chosen?.cost === 0;
  return (
    place !== undefined && plainly && levelOf(graph, place.arc) !== levelOf(graph, nearest.arc)
  );
}

/** Weighs one fix. The fix itself is measured, since the matched position is slow to leave a road. */
export function weighDeviation(
  before: Deviation,
  trip: { graph: RoadGraph; route: Route; travelledM: number },
  now: { fix: Fix; position: Position; movedM: number }
): { deviation: Deviation; offRoute: boolean } {
  const { graph, route, travelledM } = trip;
  const { fix, position, movedM } = now;
  const { pose, motion } = position;
  const waiting = stillWaiting(before.waiting, graph, position, movedM);
  const ignoredAtTunnel = (position.simulated || pose?.inTunnel) && motion?.fix !== fix;
  if (!pose || ignoredAtTunnel) return { deviation: { waiting }, offRoute: false };

  const onCourse = pose.place !== undefined && isOnCourse(route.path.arcs, pose.place);
  const offM =
    onCourse && distanceM(pose, fix) <= OFF_ROUTE_M
      ? 0
      : nearestOnRoute(graph, route, fix, travelledM).distanceM;
  // A rough fix that may well be on the route neither starts the count nor stops it.
  const tells = accuracyOf(fix) <= GOOD_ACCURACY_M || offM > OFF_ROUTE_M + 2 * accuracyOf(fix);
  const away =
    tells || offM <= OFF_ROUTE_M ? extend(before.away, offM > OFF_ROUTE_M, fix.t) : before.away;
  const astray = extend(
    before.astray,
    !motion?.standing && isAstray(graph, route, travelledM, pose, position),
    fix.t
  );

  const hasLasted = (spell?: Spell) =>
    spell !== undefined && fix.t - spell.since >= OFF_ROUTE_MS && spell.fixes >= LEAST_FIXES;
  const offRoute = !waiting && ((tells && hasLasted(away)) || hasLasted(astray));
  return { deviation: { away, astray, waiting }, offRoute };
}
