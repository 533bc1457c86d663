import { distanceM } from '@shunlu/engine/geo/point';
import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { FREEWAY, MAIN_ROAD, RAMP, all } from '../../../engine/__tests__/routing/support';
import { resultsFor } from '../../../engine/__tests__/search/support';

const exit = (name: string) => ({ highway: 'motorway_junction', name });

// Southbound A to D and northbound E to H, with a rest area on each side.
const { atlas, at } = await drawMap(
  `
      A H      p-----------q
      B g      |           |
    a     f    |           |
    b     e    s-----------r
      c G       t
      C F
               w-----------x
    I          |           |
  J-K-----L    z-----------y
                u    v
      D E                                       n`,
  {
    gridM: 100,
    origin: { lat: 24.15, lon: 120.62 },
    parts: ['roads', 'addresses', 'places'],
    ways: {
      ...all('ABcCD EFGgH', FREEWAY),
      ...all('Ba bc Ge fg CIK', RAMP),
      ...all('ab ef', { highway: 'service', oneway: 'yes' }),
      JKL: MAIN_ROAD,
      pqrsp: { aeroway: 'aerodrome', name: '大肚機場' },
      wxyzw: { natural: 'water', name: '明鏡湖' },
    },
    nodes: {
      ...all('B G', exit('大肚服務區')),
      C: exit('南屯交流道'),
      n: { highway: 'rest_area', name: '大肚山休息站' },
      t: { aeroway: 'terminal', name: '國際航廈' },
      u: { information: 'visitor_centre', name: '明鏡湖西岸遊客中心' },
      v: { amenity: 'parking', name: '明鏡湖教會停車場' },
    },
  }
);

describe('a place is where cars arrive', () => {
  it.each([
    ['an airport at its terminal', '大肚機場', 't'],
    ['a lake at its visitor centre', '明鏡湖', 'u'],
    ['an interchange at the foot of its ramp', '南屯交流道', 'K'],
    ['a southbound rest area in its own car park', '大肚服務區(南下)', 'a'],
    ['a rest area far from its namesake on the freeway', '大肚山休息站', 'n'],
    ['a northbound rest area in its own car park', '大肚服務區(北上)', 'e'],
  ])('%s', (_, name, mark) => {
    const [place] = resultsFor(atlas, name, at('A'));
    expect(place.name).toBe(name);
    expect(distanceM(place, at(mark))).toBeLessThan(1);
  });
});
