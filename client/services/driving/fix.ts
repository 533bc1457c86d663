import type { Fix } from '@shunlu/engine/guidance/types';

interface Reading {
  timestamp: number;
  coords: Record<'latitude' | 'longitude', number> &
    Record<'speed' | 'heading' | 'accuracy', number | null>;
}

/** A reading arrives within this. One that seems older has satellite time, and the phone has not. */
const MAX_DELAY_MS = 1000;

/** iOS marks what it doesn't know with -1, and browsers with null or NaN. */
const known = (value: number | null) => (value !== null && value >= 0 ? value : undefined);

export function fixOf({ timestamp, coords }: Reading, nowMs: number): Fix {
  return {
    t: Math.round(Math.min(nowMs, Math.max(timestamp, nowMs - MAX_DELAY_MS))),
    lat: coords.latitude,
    lon: coords.longitude,
    speedMs: known(coords.speed),
    // Android gives exactly 0 for a heading or an accuracy that it doesn't have.
    headingDeg: known(coords.heading) || undefined,
    accuracyM: known(coords.accuracy) || undefined,
  };
}
