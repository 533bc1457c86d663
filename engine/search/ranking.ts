import { distanceM, type LatLon } from '../geo/point';
import type { Place, SearchResult } from './types';

// A result's score is the sum of three things, all in points: how well the text matched, how
// important the place is (0 to 100), and how far away it is.

export const MAX_RESULTS = 20;
export const MAX_IMPORTANCE = 100;

/** Points for the match. A part of a name also earns its share of `coverage`. */
export const Match = {
  /** The text is a kind of place, such as 加油站. */
  kind: 100,
  whole: 60,
  start: 22,
  end: 18,
  inside: 15,
  coverage: 18,
  /** From the middle of an English word or a number. */
  midWord: -6,
  /** Added where a reading matched rather than the character itself. */
  bySound: -10,
  rareReading: -12,
  /** Added for the whole of a name such as 夜市, which is no better than the end of 士林夜市. */
  plainName: -22,
} as const;

const POINTS_PER_IMPORTANCE = 0.3;
const POINTS_PER_DOUBLED_DISTANCE = 12 / Math.LN2;

/** How far a place draws people from: 2 km for a corner shop, 50 km for a national sight. */
const REACH_M = Float64Array.from({ length: 256 }, (_, level) => 1500 * 2 ** (level / 16));

export function distancePoints(importance: number, metres: number): number {
  return -POINTS_PER_DOUBLED_DISTANCE * Math.log(1 + metres / REACH_M[importance]);
}

/** Importance counts twice for a whole name: 礁溪 means the town, wherever one asks from. */
export function importancePoints(importance: number, isWhole: boolean): number {
  return importance * POINTS_PER_IMPORTANCE * (isWhole ? 2 : 1);
}

/** A scored result, whose texts are read only if it makes the list. */
export interface Hit {
  score: number;
  describe(): Place & Partial<SearchResult>;
}

export function placeId({ lat, lon }: LatLon, name: string): string {
  return `${Math.round(lat * 1e5)},${Math.round(lon * 1e5)},${name}`;
}

export function parsePlaceId(id: string): (LatLon & { name: string }) | undefined {
  const parts = /^(\d+),(\d+),(.+)$/.exec(id);
  return parts ? { lat: +parts[1] / 1e5, lon: +parts[2] / 1e5, name: parts[3] } : undefined;
}

/** The best hits as results, each place once. */
export function listResults(hits: Hit[], near: LatLon | undefined, limit: number): SearchResult[] {
  const results: SearchResult[] = [];
  const listed = new Set<string>();
  for (const hit of hits.sort((a, b) => b.score - a.score)) {
    if (results.length >= limit) break;
    const found = hit.describe();
    if (listed.has(found.id)) continue;
    listed.add(found.id);
    found.approximate ??= false;
    found.matched ??= [];
    if (near) found.distanceM = Math.round(distanceM(near, found));
    results.push(found as SearchResult);
  }
  return results;
}
