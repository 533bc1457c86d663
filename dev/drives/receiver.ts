import { movedBy } from '@shunlu/engine/geo/point';
import type { TrackPoint } from '@shunlu/engine/guidance/replay';
import type { Fix } from '@shunlu/engine/guidance/types';
import type { Chance } from './chance';
import type { Truth } from './driver';

export type Sensed = Pick<Truth, 't' | 'lat' | 'lon' | 'speedMs' | 'headingDeg' | 'inTunnel'>;

export interface ReceiverErrors {
  /** Standard deviations; those of the position are for each of east and north. */
  driftM: number;
  scatterM: number;
  speedMs: number;
  headingDeg: number;
  /** The chance in each second of one to three fixes thrown 30 to 150 m. */
  outlierChance: number;
  /** The chance in each second of 2 to 10 s with no fix. */
  dropoutChance: number;
}

/** A phone among tall buildings. */
export const CITY_ERRORS: ReceiverErrors = {
  driftM: 10,
  scatterM: 1.5,
  speedMs: 0.4,
  headingDeg: 4,
  outlierChance: 0.005,
  dropoutChance: 0.003,
};

const DRIFT_TIME_S = 20;
/** The chance that the first fix after a tunnel is hundreds of metres out. */
const WILD_FIRST_FIX_CHANCE = 0.3;

/** What a perfect receiver gives: the truth, and nothing in a tunnel. */
export function senseExactly({ t, lat, lon, speedMs, headingDeg, inTunnel }: Sensed): TrackPoint {
  return inTunnel ? { t } : { t, lat, lon, speedMs, headingDeg, accuracyM: 5 };
}

/** A receiver to be called once a second. It never owns up to an outlier in its accuracy. */
export function createReceiver(
  chance: Chance,
  errors = CITY_ERRORS
): (truth: Sensed) => TrackPoint {
  const kept = Math.exp(-1 / DRIFT_TIME_S);
  let drift = [chance.scatter(errors.driftM), chance.scatter(errors.driftM)];
  let outlier = { leftS: 0, headingDeg: 0, metres: 0 };
  let silentS = 0;
  const throwOff = (leftS: number, metres: number) => {
    outlier = { leftS, metres, headingDeg: chance.between(0, 360) };
  };

  return (truth) => {
    const { t } = truth;
    drift = drift.map((m) => m * kept + chance.scatter(errors.driftM * Math.sqrt(1 - kept ** 2)));
    if (truth.inTunnel) {
      silentS = chance.between(1, 4);
      throwOff(Number(chance.happens(WILD_FIRST_FIX_CHANCE)), chance.between(150, 800));
    } else if (chance.happens(errors.dropoutChance)) silentS = chance.between(2, 10);
    if (silentS-- > 0) return { t };
    if (chance.happens(errors.outlierChance)) {
      throwOff(chance.pick([1, 1, 2, 3]), chance.between(30, 150));
    }

    const [eastM, northM] = drift.map((m) => m + chance.scatter(errors.scatterM));
    let point = movedBy(movedBy(truth, 90, eastM), 0, northM);
    if (outlier.leftS-- > 0) point = movedBy(point, outlier.headingDeg, outlier.metres);
    // A heading comes from the velocity, so it is worth less the slower the car goes.
    const slowDeg = (Math.atan2(errors.speedMs, truth.speedMs) * 180) / Math.PI;
    const headingDeg = truth.headingDeg + chance.scatter(Math.hypot(errors.headingDeg, slowDeg));
    return {
      t,
      ...point,
      speedMs: Math.max(0, truth.speedMs + chance.scatter(errors.speedMs)),
      headingDeg: (headingDeg + 720) % 360,
      accuracyM: Math.round(chance.between(6, 16)),
    } satisfies Fix;
  };
}
