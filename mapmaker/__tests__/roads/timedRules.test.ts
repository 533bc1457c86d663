import { isActive } from '@shunlu/engine/graph/schedule';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseConditional } from '../../roads/tags/conditions';
import { turnRulesOf } from '../../roads/tags/turnRules';
import { toSchedule } from '../../roads/tags/week';
import { moment, profile } from './support';

const hhmm = (minute: number) => String(Math.floor(minute / 60) * 100 + (minute % 60));
const written = (week: bigint) =>
  toSchedule(week)
    .map(({ days, fromMinute, toMinute }) => {
      const letters = [...'MTWTFSS'].map((letter, day) => (days & (1 << day) ? letter : '.'));
      return `${letters.join('')} ${hhmm(fromMinute)}-${hhmm(toMinute)}`;
    })
    .join(', ');
const all = (rules) => rules.map(({ value, when }) => `${value}: ${written(when)}`).join('; ');

it.each([
  ['No @ (Mo - Fr 07:00 - 09:00);Yes @ (PH)', 'no: MTWTF.. 700-900'],
  ['yes @ 7:10-8:10', 'yes: MTWTFSS 710-810'],
  ['no@(17:30-19:30, PH off)', 'no: MTWTFSS 1730-1930'],
  ['no @ Mo-Fr 14:00-22:00; PH off', 'no: MTWTF.. 1400-2200'],
  ['no @ (Mo-Fr 07:00-09:00, Sa 17:00-20:00)', 'no: MTWTF.. 700-900, .....S. 1700-2000'],
  ['no @ (07:00-09:00,17:00-19:00)', 'no: MTWTFSS 700-900, MTWTFSS 1700-1900'],
  ['no @ (Sa-Su 12:00-22: 00; PH 12:00-22:00)', 'no: .....SS 1200-2200'],
  ['no @ (Su 22:00-06:00)', 'no: M...... 0-600, ......S 2200-2400'],
  ['no @ (Sa,Su,PH)', 'no: .....SS 0-2400'],
  ['no @ (Fr-Mo 0700～0900; Su off)', 'no: M...FS. 700-900'],
  ['no @ (07:00-09:00); -1 @ (17:00-19:00)', 'no: MTWTFSS 700-900; -1: MTWTFSS 1700-1900'],
  ['no @ (displacement <= 250 cc)', ''],
  ['no @ (07:00-09:00 AND weight>7.5)', ''],
])('reads %s', (text, expected) => {
  expect(all(parseConditional(text, '2026-01-05'))).toBe(expected);
});

const restriction = 'no_left_turn';

it.each([
  [{ restriction, except: 'bus;moped' }, 'MTWTFSS 0-2400'],
  [{ restriction, hour_on: '07:00', hour_off: '23:00' }, 'MTWTFSS 700-2300'],
  [{ restriction, hour_on: '6-22', day_on: 'Monday', day_off: 'Friday' }, 'MTWTF.. 600-2200'],
  [{ restriction, opening_hours: 'Mo-Su 09:00-23:00' }, 'MTWTFSS 900-2300'],
  [{ restriction, opening_hours: '尖峰時段' }, 'MTWTFSS 0-2400'],
  [{ restriction, 'restriction:conditional': 'none @ (Sa-Su)' }, 'MTWTF.. 0-2400'],
  [{ restriction, 'restriction:conditional': 'no_left_turn @ 07:00-21:00' }, 'MTWTFSS 700-2100'],
  [{ 'restriction:motorcar:conditional': 'no_left_turn @ 12:00-22:00' }, 'MTWTFSS 1200-2200'],
  [{ restriction, except: 'motorcar' }, ''],
  [{ 'restriction:motorcycle': restriction }, ''],
  [{ restriction, type: 'restriction:hgv' }, ''],
])('binds a car to %j at the right hours', (tags, hours) => {
  const rules = turnRulesOf({ type: 'restriction', ...tags }, '2026-01-05');
  expect(all(rules)).toBe(hours && `${restriction}: ${hours}`);
});

it("goes by Taiwan's clock", () => {
  const mondayMorning = [{ days: 1, fromMinute: 420, toMinute: 540 }];
  expect(isActive(mondayMorning, Date.parse('2026-01-04T23:00Z'))).toBe(true);
  expect(isActive(mondayMorning, Date.parse('2026-01-05T08:00Z'))).toBe(false);
  expect(isActive(mondayMorning, moment('Mo', '06:59'))).toBe(false);
  expect(isActive(mondayMorning, moment('Tu', '08:00'))).toBe(false);
});

it('makes sense of any tag value, or ignores it', () => {
  const words =
    'no yes -1 @ ( ) ; , - | Mo Fr PH off 07:00 24:00 99:99 7 1e9 2026 Jan left 路'.split(' ');
  const value = fc.oneof(
    fc.array(fc.constantFrom(...words, ' '), { maxLength: 14 }).map((parts) => parts.join('')),
    fc.string({ unit: 'binary' })
  );
  const keys =
    'access:conditional oneway:conditional maxspeed lanes turn:lanes layer name ref destination';
  const tags = fc.dictionary(fc.constantFrom(...keys.split(' ')), value);
  fc.assert(
    fc.property(tags, (given) => {
      const { closed = [], postedKmh = [], level = 0 } = profile(given) ?? {};
      expect(Math.abs(level)).toBeLessThanOrEqual(5);
      for (const limit of postedKmh) expect(limit ?? 0).toBeLessThanOrEqual(120);
      for (const hours of closed.flat())
        if (hours) expect(hours.toMinute).toBeGreaterThan(hours.fromMinute);
    }),
    { seed: 1, numRuns: 500 }
  );
});
