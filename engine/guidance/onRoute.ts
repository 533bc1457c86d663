import { lastAtMost, nearestOnLine } from '../geo/line';
import { distanceM, turnDeg, type LatLon } from '../geo/point';
import { lengthOfM } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import type { Pose } from '../matching/position';
import { isOnCourse } from '../matching/roadAhead';
import type { Route, RoutePath } from '../routing/types';

/** Further than this from the route, the car is off it. */
export const OFF_ROUTE_M = 40;
/** Only this much of the route counts as nearby, since a route may cross or pass itself. */
const BEHIND_M = 200;
const AHEAD_M = 300;
/** A car on a road beside the route is keeping pace with it if it heads within this of it. */
const ALONGSIDE_DEG = 45;
/** Progress doesn't go back for a correction smaller than this. */
const WOBBLE_M = 30;

export interface RoutePoint {
  arc: number;
  /** From the route's start. */
  atM: number;
  headingDeg: number;
  distanceM: number;
}

function metresAt(graph: RoadGraph, path: RoutePath, index: number, offsetM: number): number {
  if (index === 0) return offsetM - path.startOffsetM;
  return path.arcEndM[index - 1] + Math.min(offsetM, lengthOfM(graph, path.arcs[index]));
}

/** The nearest point of the route's roads, from a little before `travelledM` to `aheadM` beyond. */
export function nearestOnRoute(
  graph: RoadGraph,
  { path }: Route,
  point: LatLon,
  travelledM: number,
  aheadM = AHEAD_M
): RoutePoint {
  const last = path.arcs.length - 1;
  const indexAt = (atM: number) => Math.min(last, lastAtMost(path.arcEndM, atM) + 1);
  let nearest: RoutePoint | undefined;
  for (let i = indexAt(travelledM - BEHIND_M), end = indexAt(travelledM + aheadM); i <= end; i++) {
    const hit = nearestOnLine(graph.line(path.arcs[i]), point);
    if (nearest && hit.distanceM >= nearest.distanceM) continue;
    const atM = metresAt(graph, path, i, hit.offsetM);
    nearest = { arc: path.arcs[i], atM, headingDeg: hit.headingDeg, distanceM: hit.distanceM };
  }
  return nearest!;
}

/**
 * How far along the route the car is, or nothing if it has left. The road under the car decides, so
 * a crossing skips nothing. On a slow lane or frontage road beside the route, the route goes on.
 */
export function travelledAt(
  graph: RoadGraph,
  route: Route,
  pose: Pose,
  before: { travelledM: number; pose?: Pose }
): number | undefined {
  let atM: number;
  if (pose.place && isOnCourse(route.path.arcs, pose.place)) {
    atM = metresAt(graph, route.path, pose.place.courseIndex, pose.place.offsetM);
  } else {
    const reachM = distanceM(before.pose ?? pose, pose) + 2 * OFF_ROUTE_M;
    const beside = nearestOnRoute(graph, route, pose, before.travelledM, reachM);
    const offDeg = Math.abs(turnDeg(beside.headingDeg, pose.headingDeg ?? beside.headingDeg));
    if (beside.distanceM > OFF_ROUTE_M || offDeg > ALONGSIDE_DEG) return undefined;
    atM = beside.atM;
  }
  // Until the car has moved, the fix's error must not carry it past a first turn close by.
  const wobbled =
    pose.headingDeg === undefined
      ? atM < 2 * WOBBLE_M
      : atM < before.travelledM && atM > before.travelledM - WOBBLE_M;
  return wobbled ? before.travelledM : Math.min(Math.max(0, atM), route.distanceM);
}
