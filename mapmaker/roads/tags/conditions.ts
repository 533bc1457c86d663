import { MINUTES_PER_DAY } from '@shunlu/engine/graph/schedule';
import { ALWAYS, NEVER, during, outside, type Week } from './week';

// Conditions are typed too loosely for an opening-hours library: `No @ (Mo - Fr 07:00 - 09:00)`,
// `yes @ 7:10-8:10`, `no@(17:30-19:30, PH off)`. Holidays count as the weekday that they fall on.

/** OpenStreetMap's limit on a tag's value. */
const MAX_LENGTH = 255;

const DAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const EVERY_DAY = [...DAYS.keys()];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const DAY = String.raw`(mo|tu|we|th|fr|sa|su)(?:n|es?|d(?:nes)?|u(?:rs?)?|i|t(?:ur)?)?(?:day)?`;
const TIME = String.raw`(\d\d?)(?: ?[:.]? ?(\d\d))?`;
const TOKEN = new RegExp(
  String.raw`${DAY}(?:-${DAY})?|${TIME}-${TIME}|([ps]h)|(off|closed)|(;)|(24/7)|and|[\s,()]`,
  'gy'
);
const DATE = String.raw`(20\d\d)[- ](\d\d|${MONTHS.join('|')})[- ](\d\d?)`;
const DATE_RANGE = new RegExp(`${DATE}-${DATE}:?`);

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s*[-~–—]\s*/g, '-');
}

function dayRange(first: string, last = first): number[] {
  const start = DAYS.indexOf(first);
  const count = ((DAYS.indexOf(last) - start + 7) % 7) + 1;
  return Array.from({ length: count }, (_, i) => (start + i) % 7);
}

function onDays(days: number[], fromMinute = 0, toMinute = MINUTES_PER_DAY): Week {
  const end = toMinute > fromMinute ? toMinute : toMinute + MINUTES_PER_DAY;
  return days.reduce((week, day) => week | during(day, fromMinute, end), NEVER);
}

/** The minutes that a text such as `Mo-Fr 07:00-09:00` means, if it is about hours of the week. */
export function parseHours(text: string): Week | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const tidied = tidy(text) + ';';
  const tokens = [...tidied.matchAll(TOKEN)];
  if (tokens.map(([token]) => token).join('') !== tidied) return undefined;

  let week = NEVER;
  let days: number[] | undefined;
  let hours: Week | undefined;
  const endRule = (isOff: boolean) => {
    const minutes = hours ?? onDays(days ?? []);
    week = isOff ? week & outside(minutes) : week | minutes;
    days = hours = undefined;
  };
  for (const [, first, last, h1, m1 = 0, h2, m2 = 0, holiday, off, end, always] of tokens) {
    if (first || holiday) {
      if (hours !== undefined) endRule(false);
      days = [...(days ?? []), ...(first ? dayRange(first, last) : [])];
    } else if (h1) {
      const [from, to] = [+h1 * 60 + +m1, +h2 * 60 + +m2];
      if (Math.max(from, to) > MINUTES_PER_DAY || Math.max(+m1, +m2) > 59) return undefined;
      hours = (hours ?? NEVER) | onDays(days ?? EVERY_DAY, from, to);
    } else if (always) hours = ALWAYS;
    else if (off || end) endRule(Boolean(off));
  }
  return week;
}

function isoDate(year: string, month: string, day: string): string {
  const number = MONTHS.includes(month) ? String(MONTHS.indexOf(month) + 1) : month;
  return `${year}-${number.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Roadworks carry a range of dates, which holds if the map's own date lies in it. */
function parseCondition(condition: string, dataDate: string): Week | undefined {
  const range = DATE_RANGE.exec(condition);
  if (!range) return parseHours(condition);
  const [whole, y1, m1, d1, y2, m2, d2] = range;
  if (dataDate < isoDate(y1, m1, d1) || dataDate > isoDate(y2, m2, d2)) return NEVER;
  const rest = condition.replace(whole, '');
  return /\w/.test(rest) ? parseHours(rest) : ALWAYS;
}

export interface Conditional {
  value: string;
  when: Week;
}

/**
 * Reads `value @ condition; value @ condition`, where a later one overrules an earlier. Conditions
 * that are not about time, such as a vehicle's weight, are left out.
 */
export function parseConditional(text: string | undefined, dataDate: string): Conditional[] {
  if (!text || text.length > MAX_LENGTH) return [];
  return tidy(text)
    .split(/;(?=[^;@()]*@)/)
    .flatMap((clause) => {
      const [value, condition] = clause.split('@');
      const when = condition && parseCondition(condition, dataDate);
      return when ? [{ value: value.trim(), when }] : [];
    });
}

/** When a tag passes a test, given its usual value and those that replace it at times. */
export function whenTrue(
  usually: boolean,
  conditionals: readonly Conditional[],
  test: (value: string) => boolean
): Week {
  return conditionals.reduce(
    (week, { value, when }) => (test(value) ? week | when : week & outside(when)),
    usually ? ALWAYS : NEVER
  );
}
