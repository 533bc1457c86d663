import { MINUTES_PER_DAY } from '@shunlu/engine/graph/schedule';
import type { Schedule } from '@shunlu/engine/graph/types';

/** A set of the week's minutes: one bit each, from midnight on Monday morning. */
export type Week = bigint;

const MINUTES_PER_WEEK = BigInt(7 * MINUTES_PER_DAY);

export const NEVER: Week = 0n;
export const ALWAYS: Week = (1n << MINUTES_PER_WEEK) - 1n;

export const outside = (week: Week): Week => ALWAYS & ~week;

/** From one minute of a day up to another, which may lie in the next day. */
export function during(day: number, fromMinute: number, toMinute: number): Week {
  const run = (1n << BigInt(toMinute - fromMinute)) - 1n;
  const placed = run << BigInt(day * MINUTES_PER_DAY + fromMinute);
  return (placed | (placed >> MINUTES_PER_WEEK)) & ALWAYS;
}

export function toSchedule(week: Week): Schedule {
  const minutes = [...week.toString(2)].reverse().join('');
  const schedule: Schedule = [];
  for (let day = 0; day < 7; day++) {
    const today = minutes.slice(day * MINUTES_PER_DAY, (day + 1) * MINUTES_PER_DAY);
    for (const { index: fromMinute, 0: run } of today.matchAll(/1+/g)) {
      const toMinute = fromMinute + run.length;
      const same = schedule.find((s) => s.fromMinute === fromMinute && s.toMinute === toMinute);
      if (same) same.days |= 1 << day;
      else schedule.push({ days: 1 << day, fromMinute, toMinute });
    }
  }
  return schedule;
}
