import type { Schedule } from './types';

export const MINUTES_PER_DAY = 24 * 60;

/** Taiwan keeps UTC+8 all year. */
export const TAIWAN_OFFSET_MS = 8 * 3_600_000;

/** Counted from Monday: 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 3;

/** Whether a moment falls in a schedule, by Taiwan's clock whatever the device's zone. */
export function isActive(schedule: Schedule, atMs: number): boolean {
  const minutes = Math.floor((atMs + TAIWAN_OFFSET_MS) / 60_000);
  const day = Math.floor(minutes / MINUTES_PER_DAY);
  const minute = minutes - day * MINUTES_PER_DAY;
  const dayBit = 1 << ((((day + EPOCH_WEEKDAY) % 7) + 7) % 7);
  return schedule.some(
    ({ days, fromMinute, toMinute }) => days & dayBit && minute >= fromMinute && minute < toMinute
  );
}
