import { describe, expect, it } from 'vitest';
import {
  BANQIAO,
  DAAN,
  JIAOXI,
  QIANZHEN,
  ZHONGZHENG,
  buildWorld,
  east,
  north,
  resultsFor,
  type World,
} from './support';

const BRANCHES = 61;
const BRANCH_STEP_M = 100;

/** Every 100 m from 100 m to 6.1 km, in no order of distance. */
const branches: World['places'] = Array.from({ length: BRANCHES }, (_, at) => [
  east(DAAN, (((at * 37) % BRANCHES) + 1) * BRANCH_STEP_M),
  { shop: 'convenience', name: '7-Eleven' },
]);

const { atlas } = await buildWorld({
  roads: [
    ...[DAAN, JIAOXI, QIANZHEN].map((from) => [{ name: '民生路' }, from, east(from, 300)]),
    [{ name: '前鎮街' }, DAAN, north(DAAN, 300)],
  ],
  places: [
    ...branches,
    [north(DAAN, 5000), { shop: 'department_store', name: '7-Eleven' }],
    [north(DAAN, 1000), { shop: 'clothes', name: '巧織' }],
    [north(DAAN, 2000), { leisure: 'sports_centre', name: '體育館' }],
    [BANQIAO, { leisure: 'stadium', name: '新北市立體育館' }],
    ...[...'子丑寅卯辰巳午未申酉戌亥'].map((mark, at): (typeof branches)[number] => [
      north(QIANZHEN, at * 100),
      { leisure: 'sports_centre', name: `${mark}光體育館` },
    ]),
    [ZHONGZHENG, { railway: 'station', name: '臺北' }],
    [JIAOXI, { amenity: 'bus_station', name: '礁溪轉運站' }],
  ],
});
const namesFor = (query: string, near = DAAN) =>
  resultsFor(atlas, query, near).map(({ name }) => name);
const stepsFor = (query: string) =>
  resultsFor(atlas, query).map(({ distanceM = 0 }) => Math.round(distanceM / BRANCH_STEP_M));
const nearest = (count: number) => Array.from({ length: count }, (_, at) => at + 1);

describe('a chain', () => {
  it.each(['小七', '便利商店'])('is listed by its nearest twenty branches: %s', (query) => {
    expect(stepsFor(query)).toEqual(nearest(20));
  });

  it.each(['民生路 7-Eleven', '民生路 7-11', '前鎮街 小七'])(
    'is looked for beside the road in %s',
    (query) => {
      expect(namesFor(query, north(DAAN, 4000))[0]).toBe('7-Eleven');
    }
  );

  it('gives no lead to a far branch that is mapped as a department store', () => {
    expect(stepsFor('7-Eleven').slice(0, 15)).toEqual(nearest(15));
  });
});

it('lists the 體育館 nearby before a far one that is called so for short', () => {
  expect(namesFor('體育館').slice(0, 2)).toEqual(['體育館', '新北市立體育館']);
  expect(namesFor('新北市立體育館')[0]).toBe('新北市立體育館');
});

it('takes two initials for the shop nearby before a district across the island', () => {
  expect(namesFor('qz').slice(0, 2)).toEqual(['巧織', '前鎮區']);
  expect(namesFor('qz', north(QIANZHEN, 30_000))[0]).toBe('前鎮區');
});

it('offers no other city’s station for a town whose station the map lacks', () => {
  expect(namesFor('礁溪火車站')).toEqual(['礁溪轉運站']);
});
