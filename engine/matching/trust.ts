import { distanceM } from '../geo/point';
import type { Fix } from '../guidance/types';
import { accuracyOf } from './motion';

/** A fix at least this accurate has come from satellites in view. */
export const GOOD_ACCURACY_M = 30;
/** A fix less accurate than this has come from cell towers, and can't tell roads apart. */
export const USABLE_ACCURACY_M = 100;

const TOP_SPEED_MS = 55;
const TOP_ACCELERATION_MS2 = 4;
/** Outliers up to this size are left to the matcher, which can use their speed and heading. */
const OUTLIER_M = 100;

/** Fixes in a row that were turned down, yet agree with one another. */
export interface Dissent {
  last: Fix;
  count: number;
}

/** The furthest that the car can seem to have gone between two fixes. */
export function reachM(from: Fix, to: Fix): number {
  const elapsedS = (to.t - from.t) / 1000;
  const speedMs = from.speedMs ?? TOP_SPEED_MS;
  const fastestMs = Math.min(
    speedMs + (TOP_ACCELERATION_MS2 * elapsedS) / 2,
    Math.max(speedMs, TOP_SPEED_MS)
  );
  return fastestMs * elapsedS + OUTLIER_M + 2 * (accuracyOf(from) + accuracyOf(to));
}

export function isReachable(from: Fix, to: Fix): boolean {
  return to.t > from.t && distanceM(from, to) <= reachM(from, to);
}

export function addDissent(dissent: Dissent | undefined, fix: Fix): Dissent {
  return { last: fix, count: dissent && isReachable(dissent.last, fix) ? dissent.count + 1 : 1 };
}
