import { distanceM } from '@shunlu/engine/geo/point';
import { RoadClass } from '@shunlu/engine/graph/types';
import { expect, test } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { ORIGIN, drawn, propertiesOf } from './support';

const draw = () =>
  drawMap(
    `
    A-----B-----C-----D
                   E
    F--G--H--I
       J  K
    `,
    {
      gridM: 100,
      origin: ORIGIN,
      parts: ['roads', 'tiles'],
      nodes: { C: { highway: 'motorway_junction', name: '圓山交流道' } },
      ways: {
        AB: {
          highway: 'motorway',
          ref: '1',
          oneway: 'yes',
          lanes: '3',
          bridge: 'viaduct',
          layer: '2',
        },
        BC: { highway: 'motorway', ref: '1', oneway: 'yes' },
        CD: { highway: 'motorway', ref: '1', oneway: 'yes', tunnel: 'yes' },
        CE: { highway: 'motorway_link', oneway: 'yes' },
        FG: { highway: 'residential', name: '民生路' },
        IHG: { highway: 'residential', name: '民生路' },
        GJ: { highway: 'residential', name: '單行街', oneway: '-1' },
        HK: { highway: 'service' },
      },
    }
  );
const { map, at } = await draw();

const ends = ({ geometry: { coordinates } }) =>
  [coordinates[0], coordinates.at(-1)].map(([lon, lat]) =>
    [...'ABCDEFGHIJK'].find((mark) => distanceM(at(mark), { lat, lon }) < 0.5)
  );
const named = async (name: string) =>
  (await drawn(map, 'road', ORIGIN)).filter(({ properties }) => properties.name === name);

test('a street is one line through its junctions, however its ways were drawn', async () => {
  expect((await named('民生路')).map((street) => ends(street).sort())).toEqual([['F', 'I']]);
});

test('a one-way street is drawn in its direction of travel', async () => {
  const [street] = await named('單行街');
  expect(street.properties.oneway).toBe(true);
  expect(ends(street)).toEqual(['J', 'G']);
});

test('viaducts and tunnels have decks of their own, and lanes only where tagged', async () => {
  const freeway = (await propertiesOf(map, 'road', ORIGIN))
    .filter((road) => road.class === RoadClass.motorway && !road.ramp)
    .map(({ deck, lanes }) => [deck, lanes]);
  expect(freeway.sort()).toEqual([
    [-1, undefined],
    [0, undefined],
    [2, 3],
  ]);
});

test('zooming out drops driveways, then streets, and keeps the freeway', async () => {
  const classes = async (zoom: number) =>
    new Set((await propertiesOf(map, 'road', ORIGIN, zoom)).map((road) => road.class));
  const { motorway, residential, service } = RoadClass;
  expect(await classes(14)).toEqual(new Set([motorway, residential, service]));
  expect(await classes(12)).toEqual(new Set([motorway, residential]));
  expect(await classes(8)).toEqual(new Set([motorway]));
});

test('a freeway has one shield from afar, and its interchange a name', async () => {
  const shields = await drawn(map, 'shield', ORIGIN, 8);
  expect(shields).toMatchObject([
    { geometry: { type: 'Point' }, properties: { kind: 'freeway', ref: '1' } },
  ]);
  expect(await propertiesOf(map, 'label', ORIGIN)).toMatchObject([
    { kind: 'interchange', name: '圓山交流道' },
  ]);
});

test('the same sources give the same tiles', async () => {
  expect((await draw()).map.header.sections).toEqual(map.header.sections);
});
