import { distanceM, movedBy } from '@shunlu/engine/geo/point';
import { landmarksOf } from '@shunlu/engine/landmarks/landmarks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { extrusionOf } from '../../landmarks/buildingTags';
import { MODELS } from '../../landmarks/models';
import { placeSlabs } from '../../landmarks/site';
import { covering, propertiesOf } from './support';

const { map, at } = await drawMap(
  `
  a-b  e-f  i-j  m-n-q  s-t  w-x
   1    2    3    4 5    6    7
  d-c  h-g  l-k  p-o-r  v-u  z-y
  A-----------------------------B
  `,
  {
    gridM: 25,
    origin: movedBy(MODELS.taipei101, 315, 35),
    parts: ['roads', 'landmarks', 'tiles'],
    ways: {
      AB: { highway: 'primary' },
      abcda: { building: 'yes', name: '台北101', height: '508' },
      efghe: { building: 'office', name: '信義大樓', 'building:levels': '20' },
      ijkli: { building: 'yes', name: '小公寓', height: '15' },
      mqrpm: { building: 'yes', name: '雙峰塔', height: '200' },
      mnopm: { 'building:part': 'yes', height: '200' },
      nqron: { 'building:part': 'yes', height: '40', min_height: '10' },
      stuvs: { building: 'yes', height: '90' },
      wxyzw: { building: 'transportation', layer: '-1' },
    },
  }
);

test('landmarks are the modelled buildings and the tall named ones', () => {
  expect(landmarksOf(map)).toMatchObject([
    { name: '台北101', modelKey: 'taipei101', heightM: 508 },
    { name: '雙峰塔', modelKey: 'footprint', prominent: true },
    { name: '信義大樓', heightM: 66, prominent: false },
  ]);
  expect(map.header.counts.landmarks).toBe(3);
});

test('a model takes the place of the mapped block, and is seen from afar', async () => {
  const slabs = await covering(map, 'landmark', MODELS.taipei101);
  expect(slabs.length).toBeGreaterThan(50);
  expect(slabs.filter(({ height, base }) => height - base > 100)).toEqual([]);
  expect(await covering(map, 'building', at('1'))).toEqual([]);
  expect(await covering(map, 'landmark', at('1'), 11)).not.toEqual([]);
  expect(await propertiesOf(map, 'place', at('1'), 12)).toMatchObject([
    { category: 'landmark', en: 'Taipei 101' },
  ]);
});

test('other buildings are pale, and one underground is left out', async () => {
  expect(await covering(map, 'landmark', at('2'))).toEqual([{ height: 66, tone: 'lesser' }]);
  expect(await covering(map, 'building', at('3'))).toEqual([{ height: 15 }]);
  expect(await covering(map, 'building', at('6'))).toEqual([{ height: 90 }]);
  expect(await covering(map, 'building', at('7'))).toEqual([]);
});

test("a landmark's parts stand in for its outline, in its colour", async () => {
  expect(await covering(map, 'landmark', at('4'))).toEqual([{ height: 200, tone: 'wall' }]);
  expect(await covering(map, 'landmark', at('5'))).toEqual([
    { height: 40, base: 10, tone: 'wall' },
  ]);
});

test.each(Object.entries(MODELS))(
  '%s is solid from the ground up, and keeps to its site',
  (_, model) => {
    let reachedM = 0;
    for (const { base, height, polygon } of placeSlabs(model).sort((a, b) => a.base - b.base)) {
      expect(base).toBeLessThanOrEqual(reachedM);
      reachedM = Math.max(reachedM, height);
      const furthestM = Math.max(...polygon[0].map((corner) => distanceM(corner, model)));
      expect(furthestM).toBeLessThan(Math.hypot(...model.groundsM) * 0.55);
    }
  }
);

test.each([
  [{ height: '45 m' }, 45],
  [{ height: "100'" }, 30],
  [{ height: '4500', 'building:levels': '10' }, 33],
  [{ height: 'tall' }, 10],
  [{ building: 'roof' }, 4],
])('a building tagged %o is %i m high', (tags, height) => {
  expect(extrusionOf(tags).height).toBe(height);
});

test('any text for a height gives a building that can stand', () => {
  const text = fc.oneof(fc.string(), fc.double().map(String), fc.nat(600).map(String));
  const tags = fc.dictionary(
    fc.constantFrom('height', 'min_height', 'building:levels', 'building:min_level'),
    text
  );
  const stands = fc.property(tags, (given) => {
    const { height, base = 0 } = extrusionOf(given);
    return base >= 0 && base < height && height <= 510;
  });
  fc.assert(stands, { seed: 1, numRuns: 500 });
});
