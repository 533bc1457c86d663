import { turnDeg } from '../geo/point';
import type { Fix } from '../guidance/types';
import { firstTrace, nextTrace, stepBetween, type Trace } from './trace';

/** A receiver's error wanders: it keeps about a third of itself after this long. */
export const DRIFT_TIME_S = 20;
/** Taken for a fix that doesn't state its accuracy. */
const USUAL_ACCURACY_M = 10;
const WORST_ACCURACY_M = 100_000;
/** How far a lane lies from the map's line, however good the fix is. */
const MAP_ERROR_M = 4;
/** Receivers flatter themselves, so a jittery one is taken to drift by up to this much. */
const CITY_DRIFT_M = 10;
/** A standing receiver reports small speeds, so it takes more to set off than to stop. */
const STOP_BELOW_MS = 0.7;
const SET_OFF_ABOVE_MS = 1.5;
/** Fixes further apart than this say nothing of the receiver's jitter. */
const LONGEST_STEP_S = 3;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** How the car moves and how far its receiver can be trusted, worked out with no map. */
export interface Motion {
  fix: Fix;
  speedMs: number;
  standing: boolean;
  /** Only while moving. */
  headingDeg?: number;
  /** The heading is the receiver's own, and not traced from the positions. */
  headingReported: boolean;
  /** What slow driving, turning or the lack of a reported heading adds to the heading's error. */
  headingDoubtDeg: number;
  /** Since the fix before. */
  elapsedS: number;
  drivenM: number;
  drivenVariance: number;
  /** The slow and the fix-to-fix parts of the position's error, in m² on each axis. */
  driftVariance: number;
  scatterVariance: number;

  trace?: Trace;
  /** The mean square, on each axis, by which a second's step differs from the car's velocity. */
  jitter: number;
  /** By how much the positions outrun the reported speed. */
  speedBiasMs: number;
}

export function accuracyOf(fix: Fix): number {
  return fix.accuracyM ?? USUAL_ACCURACY_M;
}

/** Platforms mark a missing value as negative or NaN. A fix with no time or place is no fix. */
export function cleanFix({ t, lat, lon, speedMs, headingDeg, accuracyM }: Fix): Fix | undefined {
  if (!(Number.isFinite(t) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return undefined;
  const given = (value: number | undefined, most: number) =>
    typeof value === 'number' && value >= 0 && value <= most ? value : undefined;
  return {
    t,
    lat,
    lon,
    speedMs: given(speedMs, 150),
    headingDeg: given(headingDeg, 720),
    accuracyM: given(accuracyM && Math.min(accuracyM, WORST_ACCURACY_M), WORST_ACCURACY_M),
  };
}

/** Android gives a heading of 0 where it has none. No car holds exactly that from fix to fix. */
function reportedHeading(before: Motion | undefined, { headingDeg }: Fix): number | undefined {
  return headingDeg === 0 && before?.fix.headingDeg === 0 ? undefined : headingDeg;
}

/** What one more step between positions shows of the car and of its receiver. */
function learn(before: Motion, fix: Fix, elapsedS: number) {
  const { jitter, speedBiasMs } = before;
  const step = stepBetween(before.fix, fix, elapsedS);
  if (elapsedS > LONGEST_STEP_S || !before.trace) {
    return { trace: firstTrace(step, elapsedS, jitter / 2), jitter, speedBiasMs };
  }

  const traced = before.trace.velocity;
  const reportedDeg = reportedHeading(before, fix);
  const heading =
    reportedDeg === undefined ? Math.atan2(...traced) : reportedDeg * RADIANS_PER_DEGREE;
  const speedMs =
    fix.speedMs === undefined
      ? Math.hypot(...traced)
      : (fix.speedMs + (before.fix.speedMs ?? fix.speedMs)) / 2;
  const ahead = step[0] * Math.sin(heading) + step[1] * Math.cos(heading) - speedMs;
  const aside = step[0] * Math.cos(heading) - step[1] * Math.sin(heading);
  const square = Math.min((ahead ** 2 + aside ** 2) / 2, 4 * jitter + 2);
  const bias = fix.speedMs === undefined ? 0 : Math.max(-20, Math.min(20, ahead));
  return {
    trace: nextTrace(before.trace, step, elapsedS, jitter / 2),
    jitter: jitter + (square - jitter) * 0.1,
    speedBiasMs: speedBiasMs + (bias - speedBiasMs) * 0.12,
  };
}

function positionError(fix: Fix, jitter: number) {
  const accuracyM = accuracyOf(fix);
  const jitterPerDrift = 2 / DRIFT_TIME_S;
  const driftVariance = Math.max(
    0.6 * accuracyM ** 2 + MAP_ERROR_M ** 2,
    Math.min(jitter / jitterPerDrift, CITY_DRIFT_M ** 2)
  );
  const unexplained = (jitter - driftVariance * jitterPerDrift) / 2;
  const poorFixM = Math.max(0, accuracyM - 2 * USUAL_ACCURACY_M);
  return { driftVariance, scatterVariance: Math.max(2, unexplained) + poorFixM ** 2 / 2 };
}

/** Takes in a fix that is later than the one before, filling in what it lacks from the positions. */
export function nextMotion(before: Motion | undefined, fix: Fix): Motion {
  const elapsedS = before ? (fix.t - before.fix.t) / 1000 : 0;
  const { trace, jitter, speedBiasMs } = before
    ? learn(before, fix, elapsedS)
    : { trace: undefined, jitter: 15, speedBiasMs: 0 };

  const traced = trace?.velocity ?? [0, 0];
  const tracedErrorMs = Math.sqrt(trace?.velocityVariance ?? jitter);
  const isSpeedStuck = Math.abs(speedBiasMs) > 4 + Math.sqrt(jitter) / 2;
  const reportedMs = isSpeedStuck ? undefined : fix.speedMs;
  const measuredMs = reportedMs ?? Math.hypot(...traced);
  const speedErrorMs = reportedMs === undefined ? 1 + tracedErrorMs : 0.5 + 0.03 * measuredMs;
  const standing =
    measuredMs <
    (before?.standing === false ? STOP_BELOW_MS : SET_OFF_ABOVE_MS) +
      (reportedMs === undefined ? tracedErrorMs : 0);

  const tracedDeg = Math.atan2(traced[0], traced[1]) / RADIANS_PER_DEGREE + 360;
  const reportedDeg = reportedHeading(before, fix);
  const knownDeg = reportedDeg ?? (before && tracedDeg);
  const headingDeg = standing || knownDeg === undefined ? undefined : knownDeg % 360;
  const turnedDeg =
    before?.headingDeg === undefined || headingDeg === undefined
      ? 0
      : Math.abs(turnDeg(before.headingDeg, headingDeg));
  const sidewaysErrorMs = reportedDeg === undefined ? 1 + tracedErrorMs : 0.4;

  const speedMs = standing ? 0 : measuredMs;
  const earlierMs = reportedMs === undefined ? speedMs : (before?.speedMs ?? speedMs);
  // Unseen, the car may have braked or sped up; and a car cuts the corner that the map draws.
  const unseenM = Math.max(0, elapsedS - 1) * Math.min(0.4 * elapsedS, 5);
  const corneringM = turnedDeg / 20;
  const creepingM = standing ? 2 * measuredMs : 0;

  return {
    fix,
    speedMs,
    standing,
    headingDeg,
    headingReported: reportedDeg !== undefined,
    headingDoubtDeg:
      Math.atan2(sidewaysErrorMs, measuredMs) / RADIANS_PER_DEGREE +
      Math.min(20, Math.max(0, turnedDeg - 20) / 2),
    elapsedS,
    drivenM: ((speedMs + earlierMs) / 2) * elapsedS,
    drivenVariance: speedErrorMs ** 2 * elapsedS + unseenM ** 2 + corneringM ** 2 + creepingM ** 2,
    // A first fix has shown no jitter, so it is taken at its word.
    ...positionError(fix, before ? jitter : 0),
    trace,
    jitter,
    speedBiasMs,
  };
}
