import fc from 'fast-check';
import { TileType } from 'pmtiles';
import { expect, test } from 'vitest';
import { packArchive } from '../../tiles/archive';
import { openArchive } from './support';

const FACTS = { tileType: TileType.Mvt, minZoom: 0, maxZoom: 14, bounds: [120, 22, 122, 25] };

test('the pmtiles library reads back every tile that was written', async () => {
  const place = fc.nat(31);
  const tile = fc.record({
    zoom: fc.integer({ min: 5, max: 14 }),
    x: place,
    y: place,
    bytes: fc.uint8Array({ minLength: 1, maxLength: 3, max: 2 }),
  });
  const tiles = fc.uniqueArray(tile, {
    minLength: 1,
    selector: ({ zoom, x, y }) => [zoom, x, y].join(),
  });
  const readsBack = fc.asyncProperty(tiles, async (written) => {
    const archive = openArchive(packArchive(written, FACTS));
    for (const { zoom, x, y, bytes } of written) {
      expect(new Uint8Array((await archive.getZxy(zoom, x, y)).data)).toEqual(bytes);
    }
    expect(await archive.getZxy(14, 99, 99)).toBeUndefined();
  });
  await fc.assert(readsBack, { seed: 1, numRuns: 25 });
});

test('an archive with several leaf directories keeps equal tiles once, whatever their order', async () => {
  const tiles = Array.from({ length: 4096 }, (_, i) => {
    return { zoom: 6, x: i % 64, y: i >> 6, bytes: Uint8Array.of(i % 7) };
  });
  const facts = { ...FACTS, tileType: TileType.Webp };
  const bytes = packArchive(tiles, facts);
  const archive = openArchive(bytes);

  expect(await archive.getHeader()).toMatchObject({
    numTileEntries: 4096,
    numTileContents: 7,
    minLon: 120,
    maxLat: 25,
  });
  for (const { x, y, bytes: written } of tiles.filter((_, i) => i % 97 === 0)) {
    expect(new Uint8Array((await archive.getZxy(6, x, y)).data)).toEqual(written);
  }
  expect(packArchive(tiles.toReversed(), facts)).toEqual(bytes);
});
