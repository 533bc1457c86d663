import { VectorTile } from '@mapbox/vector-tile';
import { RoadClass } from '@shunlu/engine/graph/types';
import { PbfReader } from 'pbf';
import { expect, test, vi } from 'vitest';
import { atlasScene, readArchive } from '@/modules/map/scene';
import { Archives } from '@/modules/map/view/archives';
import { drawMap } from '../../../dev/maps/drawMap';

const region = async (lat: number, lon: number, highway: string) =>
  (
    await drawMap('A-B', {
      gridM: 500,
      origin: { lat, lon },
      parts: ['roads', 'tiles'],
      ways: { AB: { highway } },
    })
  ).map;
const atlas = [await region(23.57, 119.6, 'primary'), await region(24.44, 118.35, 'trunk')];

test('the app draws two regions that share a tile, and sea where it has none', async () => {
  const archives = new Archives('shunlu', {
    readArchive: async (...range) => readArchive(atlas, ...range),
  });
  const layersAt = async (tile: string) => {
    const bytes = await archives.load(archives.addressOf('tiles').replace('{z}/{x}/{y}', tile));
    return new VectorTile(new PbfReader(bytes)).layers;
  };
  const classes = ({ road }) => Array.from(road, (_, i) => road.feature(i).properties.class);

  archives.install(atlasScene(atlas).archives);
  expect(classes(await layersAt('6/53/27'))).toEqual([RoadClass.primary, RoadClass.trunk]);
  expect(Object.keys(await layersAt('6/54/27'))).toEqual(['sea']);

  archives.install(atlasScene(atlas.slice(1)).archives);
  expect(classes(await layersAt('6/53/27'))).toEqual([RoadClass.trunk]);
});

test('a damaged archive is reported, and read afresh once it is repaired', async () => {
  const app = {
    readArchive: vi.fn(async (...range) => readArchive(atlas, ...range)),
    onUnreadable: vi.fn(),
  };
  const archives = new Archives('shunlu', app);
  archives.install(atlasScene(atlas.slice(1)).archives);
  app.readArchive.mockResolvedValueOnce(btoa('\0'.repeat(200)));

  await expect(archives.load('shunlu://tiles/6/53/27')).rejects.toThrow();
  expect((await archives.load('shunlu://tiles/6/53/27')).byteLength).toBeGreaterThan(100);
  expect(app.onUnreadable).toHaveBeenCalledOnce();
});
