import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, type LatLon } from '../geo/point';

// The velocity that the positions alone show, for fixes that lack a speed or a heading. It is a
// Kalman filter over place and velocity, with one covariance for both axes.

export type Vector = readonly [east: number, north: number];

export interface Trace {
  velocity: Vector;
  /** The plain velocity between the last two positions. */
  step: Vector;
  /** From the filtered place to the last position. */
  rest: Vector;
  placeVariance: number;
  covariance: number;
  velocityVariance: number;
}

/** How much a car's velocity changes in a second, in m²/s² on each axis. */
const ACCELERATION_VARIANCE = 3;
/** A position this many deviations from where it was expected is an outlier, or a sharp corner. */
const SURPRISE = 4;

export function stepBetween(from: LatLon, to: LatLon, elapsedS: number): Vector {
  return [
    ((to.lon - from.lon) * metresPerDegreeLon(to.lat)) / elapsedS,
    ((to.lat - from.lat) * METRES_PER_DEGREE_LAT) / elapsedS,
  ];
}

/** `scatter` is the variance of a position's error from one fix to the next. */
export function firstTrace(step: Vector, elapsedS: number, scatter: number): Trace {
  return {
    velocity: step,
    step,
    rest: [0, 0],
    placeVariance: scatter,
    covariance: scatter / elapsedS,
    velocityVariance: (2 * scatter) / elapsedS ** 2 + (ACCELERATION_VARIANCE * elapsedS) / 3,
  };
}

export function nextTrace(before: Trace, step: Vector, elapsedS: number, scatter: number): Trace {
  const { velocity, rest } = before;
  const gained = ACCELERATION_VARIANCE * elapsedS;
  const velocityVariance = before.velocityVariance + gained;
  const covariance = before.covariance + (before.velocityVariance + gained / 2) * elapsedS;
  const placeVariance = before.placeVariance + (before.covariance + covariance) * elapsedS;
  const variance = placeVariance + scatter;
  const east = rest[0] + (step[0] - velocity[0]) * elapsedS;
  const north = rest[1] + (step[1] - velocity[1]) * elapsedS;

  const surpriseM = Math.hypot(east, north);
  if (surpriseM > SURPRISE * Math.sqrt(variance)) {
    // An outlier makes one step out and another back. Only a corner makes two odd steps alike.
    const changeM = Math.hypot(step[0] - before.step[0], step[1] - before.step[1]) * elapsedS;
    return changeM < surpriseM * 0.7 ? firstTrace(step, elapsedS, scatter) : { ...before, step };
  }
  const kept = scatter / variance;
  const gain = covariance / variance;
  return {
    velocity: [velocity[0] + east * gain, velocity[1] + north * gain],
    step,
    rest: [east * kept, north * kept],
    placeVariance: placeVariance * kept,
    covariance: covariance * kept,
    velocityVariance: velocityVariance - covariance * gain,
  };
}
