import { pointAlong } from '../geo/line';
import { turnDeg } from '../geo/point';
import { levelOf } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import {
  BEAM_COST,
  MOST_SHOWN_MISSES,
  newcomers,
  successorsOf,
  type Candidate,
  type Scene,
} from './candidates';
import {
  BESIDE_NEW_ROUTE_COST,
  DECK_JUMP_COST,
  JUMP_COST,
  LEAVE_ROUTE_COST,
  oddnessCost,
} from './habits';
import type { Motion } from './motion';
import { courseIndexOf, isOnCourse, type Course, type Stretch } from './roadAhead';

export interface Match {
  /** Best first; none when the car is on no road. */
  candidates: readonly Candidate[];
  /** The one that the driver sees. */
  chosen?: Candidate;
  /** How many fixes the candidates rest on. */
  fixes: number;
  /** The mean square of this receiver's heading error, learnt from the roads driven. */
  headingVariance: number;
}

export const NO_MATCH: Match = { candidates: [], fixes: 0, headingVariance: 7 ** 2 };

/** A road is plainly the car's once it is about fifty times as likely as its rival. */
export const PLAIN_LEAD = 4;

const MOST_CANDIDATES = 12;
/** A hidden candidate is kept a while, so that a long burst of reflections doesn't lose the deck. */
const MOST_KEPT_MISSES = 12;
/** Candidates this close on one arc are the same candidate. */
const SAME_PLACE_M = 30;
const OTHER_ROAD_LEAD = 0.5;
const OTHER_DECK_LEAD = 1.5;
/** Speed changes slowly, so it is fresh evidence only about once in this distance. */
const ODDNESS_MEMORY_M = 1000;
/** While the fixes fit this well, the map is searched for other roads only at every third. */
const GOOD_FIT_COST = 4;
const SEARCH_EVERY = 3;
const LEAST_HEADING_ERROR_DEG = 2.5;
/** After a long gap, for a road other than the one straight on. */
const UNEXPECTED_ROAD_COST = 3;
/** Among buildings a standing receiver keeps its error, so waiting says little about the road. */
const STANDING_WEIGHT = 0.3;
/**
 * A map or a receiver can be off to one side for kilometres. So a rival that is well behind loses a
 * little more with each fix, and only a bend, a speed or a wide gap can bring it back.
 */
const WELL_BEHIND_COST = 7;
const FADING_COST = 0.15;

function chargeOddness(candidates: Candidate[], { graph, motion }: Scene): void {
  const kept = Math.exp(-motion.drivenM / ODDNESS_MEMORY_M);
  for (const candidate of candidates) {
    const paid = candidate.oddnessPaid * kept;
    candidate.oddnessPaid = Math.max(paid, oddnessCost(graph, candidate.arc, motion.speedMs));
    candidate.cost += candidate.oddnessPaid - paid;
  }
}

const isShowable = ({ misses }: Candidate) => misses <= MOST_SHOWN_MISSES;
const byCost = (a: Candidate, b: Candidate) => a.cost - b.cost;

/** Merges candidates that have come to the same place, and keeps the best. Owns its argument. */
function survivors(all: Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  const leastCost = all.sort(byCost)[0]?.cost;
  for (const candidate of all) {
    candidate.cost -= leastCost;
    if (candidate.cost > BEAM_COST) break;
    const twin = kept.find(
      ({ arc, offsetM }) =>
        arc === candidate.arc && Math.abs(offsetM - candidate.offsetM) < SAME_PLACE_M
    );
    if (twin) twin.followed ||= candidate.followed && candidate.cost < twin.cost + OTHER_DECK_LEAD;
    else if (kept.length < MOST_CANDIDATES) kept.push(candidate);
  }
  return kept;
}

/** By how much a rival must lead before the car is moved to it. */
function leadToMove(graph: RoadGraph, course: Course, from: Candidate, to: Candidate): number {
  if (levelOf(graph, from.arc) === levelOf(graph, to.arc)) return OTHER_ROAD_LEAD;
  if (isOnCourse(course, from) === isOnCourse(course, to)) return OTHER_DECK_LEAD;
  return isOnCourse(course, from) ? PLAIN_LEAD : 0;
}

function choose(graph: RoadGraph, course: Course, candidates: Candidate[]): Candidate | undefined {
  const best = candidates.find(isShowable);
  if (!best) return undefined;
  const followed = candidates.find((other) => other.followed && isShowable(other)) ?? best;
  const moves = followed.cost - best.cost > leadToMove(graph, course, followed, best);
  const chosen = moves ? best : followed;
  for (const candidate of candidates) candidate.followed = candidate === chosen;
  return chosen;
}

function learnHeading(variance: number, chosen: Candidate | undefined, { graph, motion }: Scene) {
  if (!chosen || motion.headingDeg === undefined || motion.headingDoubtDeg > 5) return variance;
  const { headingDeg } = pointAlong(graph.line(chosen.arc), chosen.offsetM);
  const square = Math.min(turnDeg(headingDeg, motion.headingDeg) ** 2, 6 * variance);
  return Math.max(LEAST_HEADING_ERROR_DEG ** 2, variance + (square - variance) * 0.05);
}

function sceneOf(match: Match, graph: RoadGraph, course: Course, motion: Motion): Scene {
  const headingVariance = match.headingVariance + motion.headingDoubtDeg ** 2;
  return { graph, course, motion, headingVariance };
}

function settle(match: Match, all: Candidate[], scene: Scene): Match {
  chargeOddness(all, scene);
  const candidates = survivors(all);
  const chosen = choose(scene.graph, scene.course, candidates);
  return {
    candidates,
    chosen,
    fixes: candidates.length > 0 ? match.fixes + 1 : 0,
    headingVariance: learnHeading(match.headingVariance, chosen, scene),
  };
}

function courseIndexIn({ candidates }: Match): number {
  return candidates[0]?.courseIndex ?? 0;
}

function jumpCost({ candidates, fixes }: Match, to: Candidate, { graph, course }: Scene): number {
  // A match that rests on one or two fixes may rest on an outlier.
  let cost = Math.min(JUMP_COST, 2 + 3 * fixes);
  if (course.length > 0 && !isOnCourse(course, to)) cost += LEAVE_ROUTE_COST / 2;
  if (candidates[0] && levelOf(graph, candidates[0].arc) !== levelOf(graph, to.arc))
    cost += DECK_JUMP_COST;
  return cost;
}

/** Carries the candidates along the road network to the next fix. */
export function matchFix(match: Match, graph: RoadGraph, course: Course, motion: Motion): Match {
  const scene = sceneOf(match, graph, course, motion);
  const all: Candidate[] = [];
  for (const candidate of match.candidates) {
    for (const next of successorsOf(candidate, scene)) {
      if (motion.standing && next.misses === 0 && next.arc === candidate.arc) {
        next.cost = candidate.cost + (next.cost - candidate.cost) * STANDING_WEIGHT;
      }
      if (candidate.cost > WELL_BEHIND_COST) next.cost += FADING_COST;
      if (next.misses <= MOST_KEPT_MISSES) all.push(next);
    }
  }
  const content =
    match.fixes > SEARCH_EVERY &&
    all.some(({ cost, misses }) => misses === 0 && cost < GOOD_FIT_COST);
  if (content && match.fixes % SEARCH_EVERY !== 0) return settle(match, all, scene);
  for (const newcomer of newcomers(scene, courseIndexIn(match))) {
    newcomer.cost += jumpCost(match, newcomer, scene);
    all.push(newcomer);
  }
  return settle(match, all, scene);
}

/** Starts afresh after a long gap, leaning to the roads on which the car was `expected`. */
export function rematch(
  match: Match,
  graph: RoadGraph,
  course: Course,
  motion: Motion,
  expected: readonly Stretch[]
): Match {
  const scene = sceneOf(match, graph, course, motion);
  const all = newcomers(scene, courseIndexIn(match));
  for (const newcomer of all) {
    if (!expected.some(({ arc }) => arc === newcomer.arc)) newcomer.cost += UNEXPECTED_ROAD_COST;
    if (!isOnCourse(course, newcomer)) newcomer.cost += LEAVE_ROUTE_COST / 2;
  }
  return settle({ ...match, fixes: 0 }, all, scene);
}

/** Places the candidates on a new course. */
export function changeCourse(match: Match, graph: RoadGraph, course: Course): Match {
  const candidates = survivors(
    match.candidates.filter(isShowable).map((before) => {
      const candidate = { ...before, courseIndex: courseIndexOf(course, before.arc, 0) };
      if (!isOnCourse(course, candidate)) candidate.cost += BESIDE_NEW_ROUTE_COST;
      return candidate;
    })
  );
  return { ...match, candidates, chosen: choose(graph, course, candidates) };
}
