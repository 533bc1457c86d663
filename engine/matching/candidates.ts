import { pointAlong } from '../geo/line';
import { distanceM, turnDeg } from '../geo/point';
import { isTunnel } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import {
  correctBelief,
  fitLine,
  headingCost,
  openBelief,
  predictBelief,
  shakeBelief,
  type Belief,
  type Observation,
} from './belief';
import { LEAVE_ROUTE_COST, TURN_ROUND_COST, firstGuessCost, turningCost } from './habits';
import type { Motion } from './motion';
import { courseIndexOf, isOnCourse, type Course, type RoadPlace } from './roadAhead';

/** One account of where the car is. */
export interface Candidate extends RoadPlace {
  /** How much worse it explains the fixes than the best candidate does. */
  cost: number;
  belief: Belief;
  /** What it has already been charged for an odd speed, or for fixes in a tunnel. */
  oddnessPaid: number;
  /** How many fixes in a row it has had to call outliers. */
  misses: number;
  /** It is the candidate that the driver last saw, or was reached from it by road. */
  followed: boolean;
}

export interface Scene extends Observation {
  graph: RoadGraph;
  course: Course;
}

/** Candidates that cost this much more than the best one are dropped. */
export const BEAM_COST = 22;
/** Reflections come in bursts, so only the first outlier is a surprise. */
const FIRST_MISS_COST = 6;
const NEXT_MISS_COST = 2.5;
const JOLT_COST = 4;
/** After this many outliers in a row the fixes are believed, and the candidate is not shown. */
export const MOST_SHOWN_MISSES = 4;
/** A car that points this far from a road isn't driving along it. */
const CROSSWISE_DEG = 100;
/** It takes a nearer fix to join a road than to stay on it, so the car doesn't flit on and off. */
const JOINING_SHARE = 0.75;
/**
 * A road's end cuts off half of the places where a car held there could be, which leaves this share
 * of their variance. Without it, a candidate could wait at a corner for as long as the drift allows.
 */
const HELD_SHARE = 1 - 2 / Math.PI;
/** Bounds the work for one candidate after a gap in the fixes. */
const MOST_ARCS = 48;

/** An arc that a candidate can reach, with where on it the car is expected. */
interface Branch {
  arc: number;
  courseIndex: number;
  expectedM: number;
  cost: number;
}

/** No fix that lies further than this from a road is taken to be on it. */
export function strayLimitM({ driftVariance, scatterVariance }: Motion): number {
  return 25 + 2.5 * Math.sqrt(driftVariance + scatterVariance);
}

function takeCheapest(branches: Branch[]): Branch {
  let cheapest = 0;
  for (let i = 1; i < branches.length; i++) {
    if (branches[i].cost < branches[cheapest].cost) cheapest = i;
  }
  return branches.splice(cheapest, 1)[0];
}

/** The arcs that the road network lets a candidate reach, each by its likeliest way. */
function branchesOf(from: Candidate, windowM: number, scene: Scene): Branch[] {
  const { graph, course, motion } = scene;
  const { arc, courseIndex, offsetM, cost } = from;
  const waiting: Branch[] = [{ arc, courseIndex, expectedM: offsetM + motion.drivenM, cost }];
  if (motion.headingDeg !== undefined && graph.isDrivable(arc ^ 1)) {
    waiting.push({
      arc: arc ^ 1,
      courseIndex: courseIndexOf(course, arc ^ 1, courseIndex),
      expectedM: graph.line(arc).lengthM - offsetM + motion.drivenM / 2,
      cost: cost + TURN_ROUND_COST,
    });
  }

  const reached: Branch[] = [];
  while (waiting.length > 0 && reached.length < MOST_ARCS) {
    const branch = takeCheapest(waiting);
    if (branch.cost > BEAM_COST) break;
    if (reached.some((other) => other.arc === branch.arc)) continue;
    reached.push(branch);

    const { points, lengthM } = graph.line(branch.arc);
    const expectedM = branch.expectedM - lengthM;
    const leftM = expectedM + windowM;
    if (leftM < 0) continue;
    const afterGap = motion.elapsedS > 2;
    if (afterGap && distanceM(points[points.length - 1], motion.fix) > leftM + 100) continue;

    const planned = isOnCourse(course, branch) ? course[branch.courseIndex + 1] : undefined;
    const choices = graph.arcsAfter(branch.arc);
    const costs = choices.map((next) => {
      if (next === planned) return 0;
      return turningCost(graph, branch.arc, next) + (planned === undefined ? 0 : LEAVE_ROUTE_COST);
    });
    // The car must take some way on, so the likeliest is free.
    const leastCost = Math.min(...costs);
    for (const [index, next] of choices.entries()) {
      waiting.push({
        arc: next,
        courseIndex: courseIndexOf(course, next, branch.courseIndex),
        expectedM,
        cost: branch.cost + costs[index] - leastCost,
      });
    }
  }
  return reached;
}

/** One way of explaining a fix from a branch. */
type Account = Pick<Candidate, 'offsetM' | 'cost' | 'belief' | 'misses'>;

function asTrue(
  belief: Belief,
  branch: Branch,
  windowM: number,
  scene: Scene
): Account | undefined {
  const { graph, motion, headingVariance } = scene;
  const line = graph.line(branch.arc);
  const fit = fitLine(line, branch.expectedM, windowM, belief, scene);
  if (!fit || fit.positionCost > BEAM_COST) return undefined;
  // A heading traced from scattered positions may point anywhere for a moment.
  if (fit.headingErrorDeg > CROSSWISE_DEG && motion.headingReported) return undefined;
  const corrected = correctBelief(belief, fit, motion);
  if (Math.hypot(corrected.driftEast, corrected.driftNorth) > strayLimitM(motion)) return undefined;
  if (fit.offsetM > line.lengthM - 0.01 && !motion.standing) corrected.alongVariance *= HELD_SHARE;
  const cost = fit.positionCost + headingCost(fit.headingErrorDeg, headingVariance);
  return { offsetM: fit.offsetM, cost, belief: corrected, misses: 0 };
}

/**
 * After an outlier, a drift that has changed is little further surprise. After a run of them it is
 * the better account of the whole run, so what they were charged is given back.
 */
function joltCost(misses: number): number {
  if (misses === 0) return JOLT_COST;
  const refund = misses >= MOST_SHOWN_MISSES ? MOST_SHOWN_MISSES * NEXT_MISS_COST : 0;
  return JOLT_COST / 4 - refund;
}

function asJolt(
  belief: Belief,
  branch: Branch,
  windowM: number,
  misses: number,
  scene: Scene
): Account | undefined {
  const account = asTrue(shakeBelief(belief, scene.motion), branch, windowM, scene);
  return account && { ...account, cost: account.cost + joltCost(misses) };
}

/** The car is carried on by its speed and heading alone. */
function asOutlier(
  belief: Belief,
  { arc, expectedM }: Branch,
  misses: number,
  scene: Scene
): Account {
  const roadDeg = pointAlong(scene.graph.line(arc), expectedM).headingDeg;
  const errorDeg = turnDeg(roadDeg, scene.motion.headingDeg ?? roadDeg);
  const cost =
    (misses > 0 ? NEXT_MISS_COST : FIRST_MISS_COST) + headingCost(errorDeg, scene.headingVariance);
  return { offsetM: expectedM, cost, belief, misses: misses + 1 };
}

const cheaper = (a: Account | undefined, b: Account | undefined) =>
  a && b ? (a.cost <= b.cost ? a : b) : (a ?? b);

/** Drives a candidate on to the new fix, along every road that it could have taken. */
export function successorsOf(from: Candidate, scene: Scene): Candidate[] {
  const { oddnessPaid, followed } = from;
  const predicted = predictBelief(from.belief, scene.motion);
  const windowM = 10 + 3 * Math.sqrt(predicted.alongVariance);
  const successors: Candidate[] = [];

  for (const branch of branchesOf(from, windowM, scene)) {
    const { arc, courseIndex, expectedM } = branch;
    let best = asTrue(predicted, branch, windowM, scene);
    const expectedHere = expectedM >= 0 && expectedM <= scene.graph.line(arc).lengthM;
    if (expectedHere && (!best || best.cost > NEXT_MISS_COST)) {
      best = cheaper(best, asJolt(predicted, branch, windowM, from.misses, scene));
      best = cheaper(best, asOutlier(predicted, branch, from.misses, scene));
    }
    if (!best) continue;
    const { offsetM, belief, misses } = best;
    const cost = branch.cost + best.cost;
    successors.push({ arc, offsetM, courseIndex, cost, belief, oddnessPaid, misses, followed });
  }
  return successors;
}

/** A candidate with no history for each way along each road near the fix. */
export function newcomers(scene: Scene, fromIndex: number): Candidate[] {
  const { graph, course, motion, headingVariance } = scene;
  const open = openBelief(motion);
  const found: Candidate[] = [];
  for (const hit of graph.edgesNear(motion.fix, strayLimitM(motion) * JOINING_SHARE)) {
    // A standing car that has a fix is on the hill above a tunnel, not in it.
    if (motion.standing && isTunnel(graph, hit.edge * 2)) continue;
    for (const arc of [hit.edge * 2, hit.edge * 2 + 1]) {
      if (!graph.isDrivable(arc)) continue;
      const line = graph.line(arc);
      const fit = fitLine(
        line,
        arc & 1 ? line.lengthM - hit.offsetM : hit.offsetM,
        15,
        open,
        scene
      );
      if (!fit || fit.headingErrorDeg > 45 + motion.headingDoubtDeg) continue;
      found.push({
        arc,
        offsetM: fit.offsetM,
        courseIndex: courseIndexOf(course, arc, fromIndex),
        cost:
          fit.positionCost +
          headingCost(fit.headingErrorDeg, headingVariance) +
          firstGuessCost(graph, arc),
        belief: correctBelief(open, fit, motion),
        oddnessPaid: 0,
        misses: 0,
        followed: false,
      });
    }
  }
  return found;
}
