import { describe, expect, it } from 'vitest';
import { DAAN, buildWorld, east, north, resultsFor } from './support';

const WAYS = ['臺北車站2F', '家樂福停車場入口', '家樂福停車場出口', '麥當勞得來速', '仁愛圓環'];

const { atlas } = await buildWorld({
  roads: WAYS.map((name, row) => [
    { name },
    north(DAAN, row * 50),
    east(north(DAAN, row * 50), 200),
  ]),
  places: [
    [DAAN, { 'addr:street': '臺北車站2F', 'addr:housenumber': '3' }],
    [DAAN, { building: 'yes', name: '中壢火車站前站' }],
    [east(DAAN, 90), { building: 'yes', name: '中壢後站' }],
    [east(DAAN, 10), { building: 'yes', name: '建物' }],
    [east(DAAN, 20), { amenity: 'charging_station', name: '捷運手機充電站' }],
    [east(DAAN, 40), { shop: 'department_store', name: '遠東百貨 (已停業)' }],
  ],
});
const rows = (query: string) =>
  resultsFor(atlas, query).map(({ name, category }) => `${name} ${category}`);

describe('an odd name on the map', () => {
  it.each(['ㄊㄅㄔㄓ', '臺北車站2F', '建物', '得來速', '手機充電', '遠東百貨'])(
    'is no destination: %s',
    (query) => {
      expect(rows(query)).toEqual([]);
    }
  );

  it.each([
    ['家樂福', '家樂福停車場入口 parking'],
    ['仁愛圓環', '仁愛圓環 road'],
    ['中壢車站', '中壢車站 station'],
  ])('is listed once, as what it is: %s', (query, row) => {
    expect(rows(query)).toEqual([row]);
  });
});
