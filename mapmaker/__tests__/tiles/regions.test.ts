import { VectorTile } from '@mapbox/vector-tile';
import { RoadClass } from '@shunlu/engine/graph/types';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { atlasScene, readArchive } from '@/modules/map/scene';
import { Archives } from '@/modules/map/view/archives';
import { drawMap } from '../../../dev/maps/drawMap';

test('the app draws two regions that share a tile, and sea where it has none', async () => {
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
  const archives = new Archives('shunlu', async (...range) => readArchive(atlas, ...range));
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
