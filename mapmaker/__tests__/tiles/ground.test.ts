import { distanceM, movedBy } from '@shunlu/engine/geo/point';
import { expect, test } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { thin } from '../../tiles/thin';
import { ORIGIN, covering, propertiesOf } from './support';

const island = (coast: Record<string, object>) =>
  drawMap(
    `
    a-------------d
      e-----f  m-n
       i-j  1  2     3
       l-k     p-o
      h-----g
      A-------B  T U V
      q-------r
      s-------t
    b-------------c
    `,
    {
      gridM: 60,
      origin: ORIGIN,
      parts: ['roads', 'addresses', 'places', 'tiles'],
      nodes: {
        T: { place: 'town', name: '金寧鄉' },
        U: { amenity: 'fuel', name: '金寧加油站（自助）' },
        V: { shop: 'clothes', name: '阿美服飾' },
      },
      ways: {
        ...coast,
        AB: { highway: 'residential' },
        efghe: {},
        ijkli: {},
        mnopm: { leisure: 'park' },
        qr: { railway: 'subway', tunnel: 'yes' },
        st: { waterway: 'river', name: '浯江溪' },
      },
      relations: [
        {
          tags: { type: 'multipolygon', natural: 'water' },
          members: { outer: 'efghe', inner: 'ijkli' },
        },
      ],
    }
  );

const COAST = { natural: 'coastline' };
const { map, at } = await island({ abc: COAST, cda: COAST });
const cut = await island({ abc: COAST });

test('an islet of coastline, or a cut one, leaves the land to the districts', async () => {
  expect(await covering(map, 'land', at('3'))).toHaveLength(1);
  expect(await covering(cut.map, 'land', at('3'))).toHaveLength(1);
  expect(await covering(cut.map, 'land', { lat: 24.4, lon: 118.38 })).toEqual([]);
});

test('a whole coastline is believed over the districts', async () => {
  const whole = await drawMap(
    `
    a---------d
      A-B
    .
        1
    b---------c
    `,
    {
      gridM: 2000,
      origin: { lat: 24.455, lon: 118.3 },
      parts: ['roads', 'tiles'],
      ways: { abc: COAST, cda: COAST, AB: { highway: 'primary' } },
    }
  );
  expect(await covering(whole.map, 'land', whole.at('1'))).toHaveLength(1);
  expect(await covering(cut.map, 'land', whole.at('1'))).toEqual([]);
});

test('a lake keeps its island, and a small park goes from far out', async () => {
  expect(await covering(map, 'water', movedBy(at('1'), 270, 60))).toHaveLength(1);
  expect(await covering(map, 'water', movedBy(at('i'), 120, 60))).toEqual([]);
  const park = movedBy(at('2'), 90, 60);
  expect(await covering(map, 'cover', park)).toEqual([{ kind: 'park' }]);
  expect(await propertiesOf(map, 'cover', park, 9)).toEqual([]);
});

test('a river is drawn with its name, and an underground railway not at all', async () => {
  expect(await propertiesOf(map, 'river', ORIGIN)).toEqual([{ name: '浯江溪' }]);
  expect(await propertiesOf(map, 'rail', ORIGIN)).toEqual([]);
});

test('a town takes its English name from its district', async () => {
  expect(await propertiesOf(map, 'label', ORIGIN, 10)).toMatchObject([
    { kind: 'town', name: '金寧鄉', en: 'Jinning' },
  ]);
});

test('a filling station shows before a shop, without the note in its name', async () => {
  const [fuel, shop, ...others] = await propertiesOf(map, 'place', ORIGIN);
  expect([fuel, shop, ...others]).toMatchObject([
    { category: 'fuel', name: '金寧加油站' },
    { category: 'shop' },
  ]);
  expect(fuel.zoom).toBeLessThan(shop.zoom);
});

test('crowded points appear one after another, the first foremost, and never too close', () => {
  const row = Array.from({ length: 40 }, (_, i) => ({ ...movedBy(ORIGIN, 90, i * 25), zoom: 10 }));
  const shown = thin(row, () => 60, 16);
  expect(shown[0]).toEqual(row[0]);
  expect(shown.length).toBeGreaterThan(8);
  for (const a of shown) {
    for (const b of shown.filter((other) => other !== a)) {
      const metresPerPoint = 71_250 / 2 ** Math.max(a.zoom, b.zoom);
      expect(distanceM(a, b) / metresPerPoint).toBeGreaterThan(59);
    }
  }
});
