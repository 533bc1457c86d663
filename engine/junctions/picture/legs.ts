import type { Street } from '../scene/types';
import { LANE_M, RADIANS, Track, clamp, ease, headingOn, stations } from './track';

export const NEAR_M = 21;
/** The length of the approach that shows before the crossing. */
const RUN_UP_M = 11;
const MEDIAN_M = 2.4;
export const GUTTER_M = 0.8;
export const CORNER_M = 4;
export const ZEBRA_M = 3.4;

/** A street laid out from the intersection's middle. Traffic leaves on its right. */
export interface Leg extends Street {
  track: Track;
  halfM: number;
  /** Across the street: the middle of its median or centre line. */
  centre: number;
  medianM: number;
  /** Along the street: where it meets its neighbours' kerbs, and where its zebra crossing begins. */
  corners: [left: number, right: number];
  mouth: number;
}

export function layLegs(streets: readonly Street[]): Leg[] {
  const sized = streets.map((street) => {
    const medianM = street.divided && street.lanesIn > 0 && street.lanesOut > 0 ? MEDIAN_M : 0;
    const halfM = (Math.max(1, street.lanesIn + street.lanesOut) * LANE_M + medianM) / 2 + GUTTER_M;
    return { ...street, medianM, halfM, centre: ((street.lanesIn - street.lanesOut) * LANE_M) / 2 };
  });
  const cornered = sized.map((street, index) => {
    const reach = (step: number) => {
      const other = sized[(index + step + sized.length) % sized.length];
      const between = ((step * (other.angleDeg - street.angleDeg) + 360) % 360) * RADIANS;
      if (between > 2.7 || between === 0) return 0;
      return clamp((other.halfM + street.halfM * Math.cos(between)) / Math.sin(between), 0, 26);
    };
    const corners: Leg['corners'] = [reach(-1), reach(1)];
    return { ...street, corners, mouth: Math.max(...corners) + CORNER_M * 0.6 };
  });
  const middle = { x: 0, y: 0, z: NEAR_M + RUN_UP_M + ZEBRA_M + cornered[0].mouth };
  return cornered.map((leg, index) => {
    const heading = (s: number) =>
      leg.angleDeg +
      clamp(headingOn(leg.curve, s), -35, 35) * ease(s, leg.mouth + 8, leg.mouth + 60);
    const lengthM = index === 0 ? middle.z - 10 : Math.abs(leg.angleDeg) < 60 ? 420 : 110;
    return { ...leg, track: new Track(middle, stations(0, lengthM, 8), heading) };
  });
}

/** The middle of a lane, counted from the centre line: from 1 leaving, and from -1 arriving. */
export function laneMiddle({ centre, medianM }: Leg, lane: number): number {
  return centre + Math.sign(lane) * (medianM / 2 - LANE_M / 2) + lane * LANE_M;
}
