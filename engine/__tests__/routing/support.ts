import type { DrawnMap } from '../../../dev/maps/drawMap';
import { measureLine, nearestOnLine } from '../../geo/line';
import type { LatLon } from '../../geo/point';
import { decodePolyline } from '../../routing/polyline';
import { createRouter } from '../../routing/router';
import {
  ROUTE_KINDS,
  type Route,
  type RouteFailure,
  type RouteKind,
  type RouteRequest,
} from '../../routing/types';
import type { CameraStatus } from '../../traffic/cameraStatus';
import { runToEnd } from '../../work/job';

/** A Wednesday noon in Taiwan. */
export const NOON = Date.parse('2026-03-18T12:00:00+08:00');

export const STREET = { highway: 'residential' };
export const MAIN_ROAD = { highway: 'primary' };
export const FREEWAY = { highway: 'motorway', ref: '1', oneway: 'yes', maxspeed: '100' };
export const RAMP = { highway: 'motorway_link', oneway: 'yes' };

/** The same tags for each of several ways, such as `'AB BC'`. */
export function all<T>(ways: string, tags: T): Record<string, T> {
  return Object.fromEntries(ways.split(' ').map((way) => [way, tags]));
}

export interface Asking extends Partial<RouteRequest> {
  kind?: RouteKind;
  traffic?: CameraStatus[];
}

export function requestOn({ at }: DrawnMap, [from, to]: string, more: Asking = {}): RouteRequest {
  return { from: at(from), to: at(to), atMs: NOON, language: 'zh', ...more };
}

export function routerOn({ atlas }: Pick<DrawnMap, 'atlas'>, traffic: CameraStatus[] = []) {
  const router = createRouter(atlas);
  runToEnd(router.setTraffic(traffic));
  return router;
}

export function found<T extends object>(answer: T | RouteFailure): T {
  if ('error' in answer) throw new Error(answer.error);
  return answer;
}

/** `ends` names two marks of the drawing, such as `'AD'`. */
export function ask(drawn: DrawnMap, ends: string, asking: Asking = {}) {
  const { kind = 'recommended', traffic } = asking;
  return runToEnd(routerOn(drawn, traffic).route(requestOn(drawn, ends, asking), kind));
}

export const plan = (...question: Parameters<typeof ask>): Route => found(ask(...question));

function lettersOf({ at }: DrawnMap): [string, LatLon][] {
  return [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) => {
    try {
      return [[letter, at(letter)]];
    } catch {
      return [];
    }
  });
}

/** The capital letters that a route's line passes, in order. */
export function lettersAlong(drawn: DrawnMap, { polyline }: { polyline: string }): string {
  const letters = lettersOf(drawn);
  const points = decodePolyline(polyline);
  const passed = points.slice(1).flatMap((point, i) =>
    letters
      .map(([letter, at]) => ({ letter, ...nearestOnLine(measureLine([points[i], point]), at) }))
      .filter(({ distanceM }) => distanceM < 1)
      .sort((a, b) => a.offsetM - b.offsetM)
      .map(({ letter }) => letter)
  );
  return passed.join('').replace(/(.)\1+/g, '$1');
}

export function way(drawn: DrawnMap, ends: string, asking?: Asking): string {
  return lettersAlong(drawn, plan(drawn, ends, asking));
}

/** The different ways that the three kinds of route take. */
export function waysOfEveryKind(drawn: DrawnMap, ends: string, asking?: Asking): string[] {
  return [...new Set(ROUTE_KINDS.map((kind) => way(drawn, ends, { ...asking, kind })))];
}

export function status(
  point: LatLon,
  level: CameraStatus['level'],
  more: Partial<CameraStatus> = {}
): CameraStatus {
  const avgSpeedKmh = { free: 95, slow: 50, jam: 20 }[level];
  const updatedAt = new Date(NOON).toISOString();
  return {
    cameraId: `${point.lon}`,
    roadName: '國道1號',
    ...point,
    avgSpeedKmh,
    level,
    updatedAt,
    ...more,
  };
}
