import { movedBy } from '@shunlu/engine/geo/point';
import fc from 'fast-check';
import { writeArrayBuffer } from 'geotiff';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { scratchDir, type Files } from '../../../dev/maps/scratch';
import { toGrid } from '../../sources/projection';
import { terrainPart } from '../../terrain/part';
import { latOfY, lonOfX, xOfLon, yOfLat } from '../../tiles/mercator';
import { openArchive } from './support';

const MAGONG = { lat: 23.57, lon: 119.6 };
const [X, Y] = [1714, 880];
const TILE = `terrain/terrain-rgb/11/${X}/${Y}.png`;

/** The middle of one column of that tile. */
const column = (x: number) => ({
  lon: lonOfX((X + (x + 0.5) / 256) / 2048),
  lat: latOfY((Y + 0.5) / 2048),
});

async function build(files: Files, region = 'taiwan') {
  const part = await terrainPart({ sourcesDir: scratchDir(files), log: { credit() {} } });
  return (await part.make({ region })).sections.terrain;
}

async function heightAt(terrain: Uint8Array, { lat, lon }, zoom = 11) {
  const [x, y] = [xOfLon(lon), yOfLat(lat)].map((unit) => Math.floor(unit * 256 * 2 ** zoom));
  const tile = await openArchive(terrain).getZxy(zoom, x >> 8, y >> 8);
  const pixels = await sharp(tile.data).raw().toBuffer();
  return pixels.readUInt16BE(((y % 256) * 256 + (x % 256)) * 3) - 32_768;
}

function rgbTile(metresAt: (x: number) => number | undefined) {
  const pixels = Buffer.alloc(256 * 256 * 4);
  for (let at = 0; at < 256 * 256; at++) {
    const metres = metresAt(at % 256);
    if (metres !== undefined) pixels.writeUInt32BE((metres + 10_000) * 10 * 256 + 255, at * 4);
  }
  return sharp(pixels, { raw: { width: 256, height: 256, channels: 4 } })
    .png()
    .toBuffer();
}

/** 2 km square from Magong to the south-east: 40 m high in its west half, and unknown in its east. */
function plateau(keys: object, [x, y]: number[], step: number) {
  const values = Array.from({ length: 100 * 100 }, (_, at) => (at % 100 < 50 ? 40 : 255));
  const place = { ModelPixelScale: [step, step, 0], ModelTiepoint: [0, 0, 0, x, y, 0] };
  return new Uint8Array(
    writeArrayBuffer(values, { width: 100, height: 100, GDAL_NODATA: '255\0', ...place, ...keys })
  );
}
const onGrid = (code: number) =>
  plateau(
    { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: code },
    Object.values(toGrid(3825, MAGONG)),
    20
  );

test('heights are kept, the sea has no pits, and a hole in a mountain is bridged', async () => {
  const bands = [undefined, -8, 1000, undefined, 1200, 20, undefined, 20];
  const terrain = await build({ [TILE]: await rgbTile((x) => bands[x >> 5]) });
  const heights = await Promise.all(
    bands.map((_, band) => heightAt(terrain, column(band * 32 + 16)))
  );
  expect(heights).toEqual([0, 0, 1000, 1103, 1200, 20, 0, 20]);
  expect(await heightAt(terrain, column(80), 9)).toBe(1000);
});

test('coarser tiles are magnified to fit', async () => {
  const terrain = await build({
    [`terrain/terrain-rgb/10/${X / 2}/${Y / 2}.png`]: await rgbTile((x) => x * 4),
  });
  expect(await heightAt(terrain, column(100))).toBe(199);
});

test.each([
  ['on the TWD97 grid', onGrid(3825)],
  [
    'in degrees',
    plateau(
      { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: 4326 },
      [MAGONG.lon, MAGONG.lat],
      0.000196
    ),
  ],
])('a GeoTIFF %s lands in its place and region', async (_, tiff) => {
  const terrain = await build({ 'terrain/dem.tif': tiff }, 'penghu');
  const east = (metres: number) =>
    heightAt(terrain, movedBy(movedBy(MAGONG, 180, 1000), 90, metres));
  expect(await Promise.all([-150, 150, 850, 1150].map(east))).toEqual([0, 40, 40, 0]);
  expect(await build({ 'terrain/dem.tif': tiff }, 'kinmen')).toBeUndefined();
});

test.each([
  ['unsigned', Uint16Array, 1],
  ['signed', Uint16Array, 2],
  ['floating', Float32Array, 3],
])('a GeoTIFF of %s numbers keeps its heights', async (_, Values, format) => {
  const tiff = writeArrayBuffer(new Values(400).fill(3001), {
    width: 20,
    height: 20,
    BitsPerSample: [Values.BYTES_PER_ELEMENT * 8],
    SampleFormat: [format],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [0.001, 0.001, 0],
    ModelTiepoint: [0, 0, 0, 121, 24, 0],
  });
  const terrain = await build({ 'terrain/dem.tif': new Uint8Array(tiff) });
  expect(await heightAt(terrain, { lat: 23.99, lon: 121.01 })).toBe(3001);
});

test('a wrong file is named', async () => {
  await expect(build({ [TILE]: '<html>' })).rejects.toThrow(/880\.png: not a terrain-RGB picture/);
  await expect(build({ 'terrain/dem.tif': '<html>' })).rejects.toThrow(/dem\.tif: not a usable/);
  await expect(build({ 'terrain/dem.tif': onGrid(32651) })).rejects.toThrow(/dem\.tif: .*TWD97/);
});

test('a GeoTIFF that is cut off anywhere is refused by name', async () => {
  const whole = onGrid(3825);
  const refused = fc.asyncProperty(fc.nat(whole.length - 1), async (length) => {
    const built = build({ 'terrain/dem.tif': whole.subarray(0, length) }, 'penghu');
    await expect(built).rejects.toThrow(/dem\.tif: /);
  });
  await fc.assert(refused, { seed: 1, numRuns: 25 });
});
