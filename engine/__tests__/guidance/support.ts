import { chanceFrom } from '../../../dev/drives/chance';
import { DRIVE_START, cruise } from '../../../dev/drives/driver';
import {
  CITY_ERRORS,
  createReceiver,
  senseExactly,
  type Sensed,
} from '../../../dev/drives/receiver';
import { routeAlong } from '../../../dev/drives/routeAlong';
import type { DrawnMap } from '../../../dev/maps/drawMap';
import type { Atlas } from '../../format/regionMap';
import { bearingDeg, between, distanceM, movedBy, type LatLon } from '../../geo/point';
import { graphOf } from '../../graph/roadGraph';
import { createReplay, type Frame, type TrackPoint } from '../../guidance/replay';
import type { Fix, GuidanceEvent, GuidanceSettings } from '../../guidance/types';
import { createRouter } from '../../routing/router';
import type { Route } from '../../routing/types';

export const SETTINGS: GuidanceSettings = {
  language: 'zh',
  voiceOn: true,
  cameraAlertOn: true,
  overLimitToleranceKmh: 0,
};

export const street = (name: string) => ({ highway: 'secondary', name });

const arcsOf = (drawn: DrawnMap, marks: string) =>
  [...marks.slice(1)].map((mark, i) => drawn.arc(marks[i] + mark));

/** The route through the junctions named, such as `ABC`. */
export const routeOf = (drawn: DrawnMap, marks: string) =>
  routeAlong(drawn.map, arcsOf(drawn, marks));

/** A drive along the roads through the junctions named. */
export const along = (drawn: DrawnMap, marks: string, speedKmh: number) =>
  cruise(graphOf(drawn.map), { arcs: arcsOf(drawn, marks) }, speedKmh);

/** A drive in straight lines from mark to mark, whether or not a road goes there. */
export function across(drawn: DrawnMap, marks: string, speedKmh: number): Sensed[] {
  const speedMs = speedKmh / 3.6;
  const legs = [...marks.slice(1)].map((mark, i) => {
    const [from, to] = [drawn.at(marks[i]), drawn.at(mark)];
    const seconds = Math.round(distanceM(from, to) / speedMs);
    const shared = { t: 0, speedMs, headingDeg: bearingDeg(from, to), inTunnel: false };
    return Array.from({ length: seconds }, (_, s) => ({
      ...shared,
      ...between(from, to, s / seconds),
    }));
  });
  return joined(...legs);
}

export const standing = ({ lat, lon }: LatLon, seconds: number): Sensed[] =>
  joined(Array(seconds).fill({ lat, lon, speedMs: 0, headingDeg: 0, inTunnel: false }));

export const silence = (seconds: number): TrackPoint[] => joined(Array(seconds).fill({}));

/** One piece after another, a second apart. */
export function joined<T extends { t: number }>(...pieces: T[][]): T[] {
  return pieces.flat().map((point, second) => ({ ...point, t: DRIVE_START + second * 1000 }));
}

export const exact = (truths: Sensed[]) => truths.map(senseExactly);

/** A 10 m drift with outliers and dropouts. */
export const noisy = (truths: Sensed[], seed: number) =>
  truths.map(createReceiver(chanceFrom(seed), CITY_ERRORS));

/** Changes the fixes of the seconds from `from` up to `to`. */
export function altered(
  track: TrackPoint[],
  from: number,
  to: number,
  change: (fix: Fix) => TrackPoint
) {
  return track.map((point, s) => (s >= from && s < to && 'lat' in point ? change(point) : point));
}

export const shifted = (headingDeg: number, metres: number) => (fix: Fix) => ({
  ...fix,
  ...movedBy(fix, headingDeg, metres),
});
export const dropped = ({ t }: Fix) => ({ t });

export function play(
  { atlas }: { atlas: Atlas },
  track: TrackPoint[],
  route?: Route,
  settings?: Partial<GuidanceSettings>
): Frame[] {
  const plan = route && {
    router: createRouter(atlas),
    route,
    to: route.destination,
    kind: route.kind,
  };
  return track.map(createReplay({ atlas, settings: { ...SETTINGS, ...settings } }, plan));
}

/** The events of one type, each with its second and what the screen showed then. */
export function eventsOf<T extends GuidanceEvent['type']>(frames: Frame[], type: T) {
  return frames.flatMap((frame, second) =>
    frame.events
      .filter((event): event is Extract<GuidanceEvent, { type: T }> => event.type === type)
      .map((event) => ({ ...event, second, frame }))
  );
}

/** A list with each run of equal values as one. */
export const changes = <T>(values: T[]) =>
  values.filter((value, i) => i === 0 || value !== values[i - 1]);
