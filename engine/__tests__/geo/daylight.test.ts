import { expect, it } from 'vitest';
import { isDark } from '../../geo/daylight';

const TAIPEI = { lat: 25.04, lon: 121.52 };
const KINMEN = { lat: 24.43, lon: 118.32 };

it.each([
  ['2027-01-07T00:05', TAIPEI, true],
  ['2027-01-07T06:35', TAIPEI, true],
  ['2027-01-07T06:45', TAIPEI, false],
  ['2027-01-07T17:15', TAIPEI, false],
  ['2027-01-07T17:25', TAIPEI, true],
  ['2027-01-07T17:25', KINMEN, false],
  ['2027-06-21T18:30', TAIPEI, false],
  ['2027-06-21T23:55', TAIPEI, true],
])('at %s in %j, dark is %s', (time, place, dark) => {
  expect(isDark(place, Date.parse(`${time}+08:00`))).toBe(dark);
});
