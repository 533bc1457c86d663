import { mapAt, perMap, type Atlas, type RegionMap } from '../format/regionMap';
import { pointAlong } from '../geo/line';
import { distanceM, type LatLon } from '../geo/point';
import { isTunnel } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import type { RoadGraph } from '../graph/types';
import type { Fix } from '../guidance/types';
import { strayLimitM } from './candidates';
import { NO_MATCH, changeCourse, matchFix, rematch, type Match } from './matcher';
import { accuracyOf, nextMotion, type Motion } from './motion';
import { reckon, roadAhead, type Course, type RoadPlace } from './roadAhead';
import {
  GOOD_ACCURACY_M,
  USABLE_ACCURACY_M,
  addDissent,
  isReachable,
  reachM,
  type Dissent,
} from './trust';

/** In the open the car is driven on for this long with no fix. After that the signal is lost. */
export const COAST_MS = 15_000;
/** In a tunnel, simulation starts after more than this long with no fix. */
const TUNNEL_SILENCE_MS = 3000;
/** Fixes that come faster than this share their error, so those between only move the car on. */
const SHORTEST_STEP_MS = 750;
/** After a longer gap there are too many ways to follow, and matching starts afresh. */
const LONGEST_GAP_MS = 30_000;
/** A fix this far back in time isn't a late one: the clock has been set. */
const CLOCK_CHANGE_MS = 60_000;
/** This many fixes that agree with one another overrule all that went before. */
const CONVINCING_FIXES = 3;
/** A good fix at a tunnel lies at most this far from the road ahead. */
const TUNNEL_FIX_M = 45;
/** A standing car is moved once it has crept this far. */
const CREEP_M = 20;

/** The car as the driver sees it. */
export interface Pose extends LatLon {
  t: number;
  headingDeg?: number;
  place?: RoadPlace;
  inTunnel: boolean;
}

export interface Position {
  /** Names the map whose arcs the match and the pose speak of. */
  mapKey?: string;
  /** As of the last fix that was believed. */
  motion?: Motion;
  match: Match;
  pose?: Pose;
  /** The pose is being driven through a tunnel. */
  simulated: boolean;
  dissent?: Dissent;
  /** How many fixes in a row have put a standing car somewhere else. */
  strays: number;
  fixSinceTick: boolean;
}

export const NOWHERE: Position = {
  match: NO_MATCH,
  simulated: false,
  strays: 0,
  fixSinceTick: false,
};

const keyOf = perMap(({ header }) =>
  [header.region, ...header.sections.map(({ sha256 }) => sha256.slice(0, 8))].join('-')
);

export function mapOf({ mapKey }: Position, atlas: Atlas): RegionMap | undefined {
  return atlas.find((map) => keyOf(map) === mapKey);
}

/** Forgets the roads of a map that has been updated or removed. */
export function keptTo(position: Position, atlas: Atlas): Position {
  if (position.mapKey === undefined || mapOf(position, atlas)) return position;
  const pose = position.pose && { ...position.pose, place: undefined, inTunnel: false };
  return { ...NOWHERE, motion: position.motion, pose };
}

function poseAt(graph: RoadGraph, at: RoadPlace, t: number, hasMoved: boolean): Pose {
  const { arc, offsetM, courseIndex } = at;
  const { lat, lon, headingDeg } = pointAlong(graph.line(arc), offsetM);
  return {
    t,
    lat,
    lon,
    headingDeg: hasMoved ? headingDeg : undefined,
    place: { arc, offsetM, courseIndex },
    inTunnel: isTunnel(graph, arc),
  };
}

/** Drives the car on from its last fix, at that fix's speed. */
function coast(position: Position, t: number, atlas: Atlas, course: Course): Position {
  const { motion, match, pose: before } = position;
  const map = mapOf(position, atlas);
  if (!map || !motion || !match.chosen || !before || t <= before.t) return position;

  const silentMs = t - motion.fix.t;
  const graph = graphOf(map);
  const metresIn = (ms: number) => (motion.speedMs * ms) / 1000;
  const pose =
    motion.headingDeg === undefined
      ? before
      : poseAt(
          graph,
          reckon(graph, course, match.chosen, metresIn(silentMs), metresIn(COAST_MS)),
          t,
          true
        );
  const starts = pose.inTunnel && (!before.inTunnel || silentMs > TUNNEL_SILENCE_MS);
  return { ...position, pose, simulated: position.simulated || starts };
}

/** A standing car keeps its place and heading until the fixes insist that it is elsewhere. */
function holdStill(
  { pose: before, motion: earlier, strays }: Position,
  pose: Pose,
  motion: Motion
) {
  const sharper = earlier && accuracyOf(earlier.fix) > 2 * Math.max(accuracyOf(motion.fix), 15);
  if (!before || !earlier?.standing || !motion.standing || (sharper && !before.place)) {
    return { pose, strays: 0 };
  }
  const stray =
    distanceM(before, motion.fix) > strayLimitM(motion) ||
    (before.place && pose.place && distanceM(before, pose) > CREEP_M);
  if (stray && strays >= CONVINCING_FIXES) return { pose, strays: 0 };
  return { pose: { ...before, t: pose.t }, strays: stray ? strays + 1 : 0 };
}

function expectedRoad({ match, motion }: Position, graph: RoadGraph, course: Course, fix: Fix) {
  if (!match.chosen || !motion) return [];
  return roadAhead(graph, course, match.chosen, reachM(motion.fix, fix));
}

function believe(position: Position, fix: Fix, atlas: Atlas, course: Course): Position {
  const map = mapAt(atlas, fix);
  const mapKey = typeof map === 'string' ? undefined : keyOf(map);
  const before = mapKey === position.mapKey ? position : NOWHERE;
  const motion = nextMotion(position.motion, fix);
  const headingDeg = motion.headingDeg ?? position.pose?.headingDeg;

  let match = NO_MATCH;
  let found: Pose = { t: fix.t, lat: fix.lat, lon: fix.lon, headingDeg, inTunnel: false };
  if (typeof map !== 'string' && accuracyOf(fix) <= USABLE_ACCURACY_M) {
    const graph = graphOf(map);
    match =
      motion.elapsedS * 1000 > LONGEST_GAP_MS
        ? rematch(before.match, graph, course, motion, expectedRoad(before, graph, course, fix))
        : matchFix(before.match, graph, course, motion);
    if (match.chosen) found = poseAt(graph, match.chosen, fix.t, headingDeg !== undefined);
  }
  const { pose, strays } = holdStill(before, found, motion);
  const simulated = pose.inTunnel && !before.simulated && before.pose?.inTunnel === false;
  return { mapKey, motion, match, pose, simulated, strays, fixSinceTick: true };
}

/** At a tunnel, only an accurate fix on a stretch of road that the car can have reached is good. */
function isGoodAtTunnel(position: Position, fix: Fix, atlas: Atlas, course: Course): boolean {
  const map = mapOf(position, atlas);
  if (!map || accuracyOf(fix) > GOOD_ACCURACY_M) return false;
  const last = position.motion?.fix;
  // A phone that has lost the sky may go on repeating its last fix.
  if (last?.lat === fix.lat && last.lon === fix.lon && !position.motion?.standing) return false;
  const graph = graphOf(map);
  const edges = new Set(expectedRoad(position, graph, course, fix).map(({ arc }) => arc >> 1));
  return graph.edgesNear(fix, TUNNEL_FIX_M).some(({ edge }) => edges.has(edge));
}

export function takeFix(position: Position, fix: Fix, atlas: Atlas, course: Course): Position {
  const last = position.motion?.fix;
  if (!last) return believe(position, fix, atlas, course);
  const elapsedMs = fix.t - last.t;
  if (elapsedMs <= 0 && elapsedMs > -CLOCK_CHANGE_MS) return position;
  if (elapsedMs > 0 && elapsedMs < SHORTEST_STEP_MS) return coast(position, fix.t, atlas, course);

  const underground = position.simulated || position.pose?.inTunnel;
  const usable = accuracyOf(fix) <= USABLE_ACCURACY_M;
  // A rough position is better than none, or than one that the car has plainly left.
  const worthShowing =
    usable ||
    accuracyOf(last) > USABLE_ACCURACY_M ||
    (elapsedMs > CLOCK_CHANGE_MS && distanceM(last, fix) > 3 * accuracyOf(fix));
  if (
    isReachable(last, fix) &&
    (underground ? isGoodAtTunnel(position, fix, atlas, course) : worthShowing)
  ) {
    return believe(position, fix, atlas, course);
  }

  const repeated = last.lat === fix.lat && last.lon === fix.lon && elapsedMs > 0;
  const dissent = usable && !repeated ? addDissent(position.dissent, fix) : position.dissent;
  const moved = coast(position, fix.t, atlas, course);
  // While the simulated car is still under way, middling fixes are more likely wrong than it is.
  const underWay = underground && distanceM(moved.pose!, position.pose!) > 0;
  const heeded = accuracyOf(fix) <= (underWay ? GOOD_ACCURACY_M : USABLE_ACCURACY_M);
  if (heeded && dissent?.last === fix && dissent.count >= CONVINCING_FIXES) {
    return believe(NOWHERE, fix, atlas, course);
  }
  return { ...moved, dissent };
}

/** Ticks come between fixes too, so the car is driven on only once a fix is overdue. */
export function takeTick(position: Position, t: number, atlas: Atlas, course: Course): Position {
  const silentMs = t - (position.motion?.fix.t ?? t);
  const overdue = silentMs > (position.fixSinceTick ? TUNNEL_SILENCE_MS : SHORTEST_STEP_MS);
  const ticked = position.fixSinceTick ? { ...position, fixSinceTick: false } : position;
  return overdue ? coast(ticked, t, atlas, course) : ticked;
}

/** Tells the matcher which roads the driver now means to take. */
export function takeCourse(
  position: Position,
  atlas: Atlas,
  course: Course,
  earlier: Course = []
): Position {
  const same = course.length === earlier.length && course.every((arc, i) => arc === earlier[i]);
  const map = mapOf(position, atlas);
  const { pose: before, motion } = position;
  if (same || !map || !before?.place || !motion) return position;
  const graph = graphOf(map);
  const match = changeCourse(position.match, graph, course);
  if (!match.chosen) return position;
  const pose = poseAt(graph, match.chosen, motion.fix.t, before.headingDeg !== undefined);
  return coast({ ...position, match, pose }, before.t, atlas, course);
}
