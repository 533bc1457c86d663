import { lastAtMost, type Line } from '../geo/line';
import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, turnDeg } from '../geo/point';
import { DRIFT_TIME_S, type Motion } from './motion';

// Each candidate road has a Kalman filter over three numbers: how far along the car is, and the
// receiver's drift east and north. Without the drift, twenty fixes that share one error would count
// as twenty votes for the road next door. Costs are negative log likelihoods.

export interface Belief {
  alongVariance: number;
  driftEast: number;
  driftNorth: number;
  /** How the drift would differ for each metre that the car is further along. */
  slopeEast: number;
  slopeNorth: number;
  /** The drift's covariance, were the distance along known. */
  eastEast: number;
  eastNorth: number;
  northNorth: number;
}

/** A fix, with all that is needed to weigh a road against it. */
export interface Observation {
  motion: Motion;
  headingVariance: number;
}

/** The place on a line that explains a fix best. */
export interface Fit {
  offsetM: number;
  positionCost: number;
  headingErrorDeg: number;
  /** How much further along than expected it is. */
  shiftM: number;
  /** The way from it to the fix that the drift doesn't explain, and its change per metre along. */
  restEast: number;
  restNorth: number;
  gradeEast: number;
  gradeNorth: number;
}

/** No one heading, however wrong, outweighs a few good fixes. */
const MOST_HEADING_COST = 6;
const LEAST_JOLT_M = 8;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Student's t with four degrees of freedom: drivers change lanes, and maps draw curves as corners. */
export function headingCost(errorDeg: number, variance: number): number {
  return Math.min(MOST_HEADING_COST, 2.5 * Math.log(1 + (errorDeg * errorDeg) / (4 * variance)));
}

/** For a car that may be anywhere along a road. */
export function openBelief({ driftVariance }: Motion): Belief {
  return {
    alongVariance: 1e6,
    driftEast: 0,
    driftNorth: 0,
    slopeEast: 0,
    slopeNorth: 0,
    eastEast: driftVariance,
    eastNorth: 0,
    northNorth: driftVariance,
  };
}

export function predictBelief(belief: Belief, motion: Motion): Belief {
  const { slopeEast, slopeNorth } = belief;
  const kept = Math.exp(-motion.elapsedS / DRIFT_TIME_S);
  const keptSquare = kept * kept;
  const alongVariance = belief.alongVariance + motion.drivenVariance;
  const share = belief.alongVariance / alongVariance;
  const loosened = share * motion.drivenVariance;
  const fresh = motion.driftVariance * (1 - keptSquare);
  return {
    alongVariance,
    driftEast: belief.driftEast * kept,
    driftNorth: belief.driftNorth * kept,
    slopeEast: slopeEast * kept * share,
    slopeNorth: slopeNorth * kept * share,
    eastEast: keptSquare * (belief.eastEast + slopeEast * slopeEast * loosened) + fresh,
    eastNorth: keptSquare * (belief.eastNorth + slopeEast * slopeNorth * loosened),
    northNorth: keptSquare * (belief.northNorth + slopeNorth * slopeNorth * loosened) + fresh,
  };
}

/** For a drift that has changed at a stroke, as it does when a building hides a satellite. */
export function shakeBelief(belief: Belief, { driftVariance }: Motion): Belief {
  const { eastEast, northNorth } = belief;
  const jolt = driftVariance + LEAST_JOLT_M ** 2;
  return { ...belief, eastEast: eastEast + jolt, northNorth: northNorth + jolt };
}

/** The inverse of the covariance of a fix around the place where the belief expects it. */
function precisionOf({ eastEast, eastNorth, northNorth }: Belief, scatter: number) {
  const determinant = (eastEast + scatter) * (northNorth + scatter) - eastNorth * eastNorth;
  return {
    ee: (northNorth + scatter) / determinant,
    en: -eastNorth / determinant,
    nn: (eastEast + scatter) / determinant,
  };
}

/** Looks within `windowM` of `expectedM` along the line, which may lie beyond either end. */
export function fitLine(
  line: Line,
  expectedM: number,
  windowM: number,
  belief: Belief,
  { motion, headingVariance }: Observation
): Fit | undefined {
  const { points, offsetsM } = line;
  const { fix, headingDeg } = motion;
  const { ee, en, nn } = precisionOf(belief, motion.scatterVariance);
  const lonM = metresPerDegreeLon(fix.lat);
  let best: Fit | undefined;
  let leastCost = Infinity;

  let piece = Math.max(0, lastAtMost(offsetsM, expectedM - windowM));
  for (; piece < points.length - 1 && offsetsM[piece] <= expectedM + windowM; piece++) {
    const pieceM = offsetsM[piece + 1] - offsetsM[piece];
    if (pieceM === 0) continue;
    const from = points[piece];
    const east = ((points[piece + 1].lon - from.lon) * lonM) / pieceM;
    const north = ((points[piece + 1].lat - from.lat) * METRES_PER_DEGREE_LAT) / pieceM;
    const startM = offsetsM[piece] - expectedM;
    const awayEast = (fix.lon - from.lon) * lonM + east * startM - belief.driftEast;
    const awayNorth =
      (fix.lat - from.lat) * METRES_PER_DEGREE_LAT + north * startM - belief.driftNorth;

    // The cost is a parabola in the distance along, so its least value has a closed form.
    const gradeEast = east + belief.slopeEast;
    const gradeNorth = north + belief.slopeNorth;
    const pullEast = ee * gradeEast + en * gradeNorth;
    const pullNorth = en * gradeEast + nn * gradeNorth;
    const freeM =
      (pullEast * awayEast + pullNorth * awayNorth) /
      (1 / belief.alongVariance + pullEast * gradeEast + pullNorth * gradeNorth);
    const shiftM = freeM < startM ? startM : freeM > startM + pieceM ? startM + pieceM : freeM;
    const restEast = awayEast - gradeEast * shiftM;
    const restNorth = awayNorth - gradeNorth * shiftM;
    const positionCost =
      ((shiftM * shiftM) / belief.alongVariance +
        restEast * (ee * restEast + en * restNorth) +
        restNorth * (en * restEast + nn * restNorth)) /
      2;
    if (positionCost >= leastCost) continue;

    const headingErrorDeg =
      headingDeg === undefined
        ? 0
        : Math.abs(turnDeg(Math.atan2(east, north) * DEGREES_PER_RADIAN, headingDeg));
    const cost = positionCost + headingCost(headingErrorDeg, headingVariance);
    if (cost >= leastCost) continue;
    leastCost = cost;
    const offsetM = expectedM + shiftM;
    // prettier-ignore
    best = { offsetM, positionCost, headingErrorDeg, shiftM, restEast, restNorth, gradeEast, gradeNorth };
  }
  return best;
}

export function correctBelief(belief: Belief, fit: Fit, { scatterVariance }: Motion): Belief {
  const { ee, en, nn } = precisionOf(belief, scatterVariance);
  const { shiftM, restEast, restNorth, gradeEast, gradeNorth } = fit;
  const gainEE = 1 - scatterVariance * ee;
  const gainEN = -scatterVariance * en;
  const gainNN = 1 - scatterVariance * nn;
  const learnt =
    gradeEast * (ee * gradeEast + en * gradeNorth) +
    gradeNorth * (en * gradeEast + nn * gradeNorth);
  return {
    alongVariance: 1 / (1 / belief.alongVariance + learnt),
    driftEast:
      belief.driftEast + belief.slopeEast * shiftM + gainEE * restEast + gainEN * restNorth,
    driftNorth:
      belief.driftNorth + belief.slopeNorth * shiftM + gainEN * restEast + gainNN * restNorth,
    slopeEast: belief.slopeEast - gainEE * gradeEast - gainEN * gradeNorth,
    slopeNorth: belief.slopeNorth - gainEN * gradeEast - gainNN * gradeNorth,
    eastEast: scatterVariance * gainEE,
    eastNorth: scatterVariance * gainEN,
    northNorth: scatterVariance * gainNN,
  };
}
