import type { Job } from '../work/job';
import { MAX_AGE_MS } from './cameraStatus';

export interface Slowdown {
  level: 'slow' | 'jam';
  speedKmh: number;
}

/** By arc. */
export type Slowdowns = ReadonlyMap<number, Slowdown>;

export interface PlacedRecord {
  /** None where traffic flows freely. */
  slowdown?: Slowdown;
  /** The same for records that speak of the same place in the same words. */
  placeKey: string;
  arcs: readonly number[];
  updatedMs: number;
}

/** The slowdowns at a moment, and the time about it in which no record comes or goes. */
export interface TrafficSpell {
  slowdowns: Slowdowns;
  /** The arcs that a fresh record speaks for, even if only to say that they are clear. */
  reported: ReadonlySet<number>;
  fromMs: number;
  toMs: number;
}

const RECORDS_PER_SLICE = 500;

function isWorse(a: Slowdown, b: Slowdown): boolean {
  return a.level === b.level ? a.speedKmh < b.speedKmh : a.level === 'jam';
}

/** Where several fresh records speak for one stretch, the worst holds. */
export function* slowdownsAt(records: readonly PlacedRecord[], atMs: number): Job<TrafficSpell> {
  const slowdowns = new Map<number, Slowdown>();
  const reported = new Set<number>();
  let fromMs = -Infinity;
  let toMs = Infinity;
  for (const [index, record] of records.entries()) {
    if (index % RECORDS_PER_SLICE === 0) yield;
    for (const changeMs of [record.updatedMs - MAX_AGE_MS, record.updatedMs + MAX_AGE_MS + 1]) {
      if (changeMs <= atMs) fromMs = Math.max(fromMs, changeMs);
      else toMs = Math.min(toMs, changeMs - 1);
    }
    if (Math.abs(atMs - record.updatedMs) > MAX_AGE_MS) continue;
    const { arcs, slowdown } = record;
    for (const arc of arcs) {
      reported.add(arc);
      const other = slowdowns.get(arc);
      if (slowdown && (!other || isWorse(slowdown, other))) slowdowns.set(arc, slowdown);
    }
  }
  return { slowdowns, reported, fromMs, toMs };
}
