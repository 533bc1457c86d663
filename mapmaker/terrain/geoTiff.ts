import { statSync } from 'node:fs';
import { boundsOf, type LatLon } from '@shunlu/engine/geo/point';
import { TERRAIN } from '@shunlu/engine/tiles/schema';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import sharp, { type Region } from 'sharp';
import { fromGrid, toGrid, type Grid } from '../sources/projection';
import { latOfY, lonOfX } from '../tiles/mercator';
import { isHeight, type HeightGrid, type HeightSource } from './heightGrid';

const SIZE = TERRAIN.tileSize;
const GEOGRAPHIC_MODEL = 2;
/** By EPSG code, or by central meridian: the ministry's own files name no code. */
const GRIDS: Record<number, Grid | undefined> = { 3825: 3825, 3826: 3826, 119: 3825, 121: 3826 };

type Pixel = [column: number, row: number];

/** Converts between places and the picture's pixels, whose centres are whole numbers. */
function georeference(image: GeoTIFFImage) {
  const keys = image.getGeoKeys() ?? {};
  const grid = GRIDS[keys.ProjectedCSTypeGeoKey] ?? GRIDS[keys.ProjNatOriginLongGeoKey];
  if (!grid && keys.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL) {
    throw new Error('it is in neither TWD97 (EPSG:3825 or 3826) nor degrees');
  }
  const [stepX, stepY] = image.getResolution();
  const toCentre = image.pixelIsArea() ? 0.5 : 0;
  const firstX = image.getOrigin()[0] + toCentre * stepX;
  const firstY = image.getOrigin()[1] + toCentre * stepY;
  return {
    pixelAt(point: LatLon): Pixel {
      const { x, y } = grid ? toGrid(grid, point) : { x: point.lon, y: point.lat };
      return [(x - firstX) / stepX, (y - firstY) / stepY];
    },
    placeOf([column, row]: Pixel): LatLon {
      const [x, y] = [firstX + column * stepX, firstY + row * stepY];
      return grid ? fromGrid(grid, x, y) : { lon: x, lat: y };
    },
  };
}

/** geotiff tells where a picture lies, and sharp unpacks it ten times as fast. */
async function readPixels(file: string, window: Region): Promise<Float32Array> {
  const picture = sharp(file, { limitInputPixels: false });
  // In any colour space but their own, heights would be scaled as if they were light.
  const { space } = await picture.metadata();
  const { buffer, byteOffset } = await picture
    .extract(window)
    .pipelineColourspace(space)
    .toColourspace(space)
    .raw({ depth: 'float' })
    .toBuffer();
  return new Float32Array(buffer, byteOffset, window.width * window.height);
}

/** Paints one row of our tiles. Each of our pixels takes the mean of the picture's under it. */
async function paintBand(grid: HeightGrid, file: string, image: GeoTIFFImage, firstRow: number) {
  const { pixelAt } = georeference(image);
  const world = SIZE * 2 ** grid.zoom;
  // Over one tile the two projections differ from a straight blend of its corners by about 3 m.
  const [upper, lower] = [firstRow, firstRow + SIZE].map((row) =>
    Array.from({ length: grid.width / SIZE + 1 }, (_, tile) =>
      pixelAt({
        lon: lonOfX((grid.left + tile * SIZE) / world),
        lat: latOfY((grid.top + row) / world),
      })
    )
  );
  const blend = (axis: 0 | 1, x: number, y: number) => {
    const tile = Math.floor(x / SIZE);
    const u = ((x % SIZE) + 0.5) / SIZE;
    const along = (edge: Pixel[]) => edge[tile][axis] * (1 - u) + edge[tile + 1][axis] * u;
    return along(upper) + ((along(lower) - along(upper)) * (y + 0.5)) / SIZE;
  };

  const extent = (axis: 0 | 1, size: number) => {
    const corners = [...upper, ...lower].map((pixel) => pixel[axis]);
    return [
      Math.max(Math.floor(Math.min(...corners)), 0),
      Math.min(Math.ceil(Math.max(...corners)) + 1, size),
    ];
  };
  const [left, right] = extent(0, image.getWidth());
  const [top, bottom] = extent(1, image.getHeight());
  if (left >= right || top >= bottom) return;

  const values = await readPixels(file, { left, top, width: right - left, height: bottom - top });
  const noData = image.getGDALNoData();
  const reach = Math.max((upper[1][0] - upper[0][0]) / SIZE, 1) / 2;
  for (let at = 0; at < grid.width * SIZE; at++) {
    const column = blend(0, at % grid.width, Math.floor(at / grid.width));
    const row = blend(1, at % grid.width, Math.floor(at / grid.width));
    let sum = 0;
    let count = 0;
    for (let r = Math.max(Math.ceil(row - reach), top); r < Math.min(row + reach, bottom); r++) {
      const end = Math.min(column + reach, right);
      for (let c = Math.max(Math.ceil(column - reach), left); c < end; c++) {
        const value = values[(r - top) * (right - left) + c - left];
        if (value === noData || !isHeight(value)) continue;
        sum += value;
        count++;
      }
    }
    if (count > 0) grid.metres[firstRow * grid.width + at] = sum / count;
  }
}

/** Finds a cut-off download, or a photograph, before the long part of the build. */
async function check(file: string, image: GeoTIFFImage) {
  if (image.getSamplesPerPixel() !== 1) throw new Error('it has more than one band');
  const piece = image.isTiled ? 'Tile' : 'Strip';
  const offsets = await image.fileDirectory.loadValue(`${piece}Offsets`);
  const lengths = await image.fileDirectory.loadValue(`${piece}ByteCounts`);
  const { size } = statSync(file);
  if (
    !offsets ||
    !lengths ||
    offsets.some((offset, i) => Number(offset) + Number(lengths[i]) > size)
  ) {
    throw new Error('it is cut off');
  }
}

async function withImage<T>(file: string, work: (image: GeoTIFFImage) => T | Promise<T>) {
  let tiff;
  try {
    tiff = await fromFile(file);
    return await work(await tiff.getImage());
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`${file}: not a usable GeoTIFF of heights (${reason})`, { cause });
  } finally {
    await tiff?.close();
  }
}

/** Reads one band at a time, since the whole island at 20 m is 760 MB. */
export async function openGeoTiff(file: string): Promise<HeightSource> {
  const bounds = await withImage(file, async (image) => {
    await check(file, image);
    const corners = [0, image.getWidth()].flatMap((column) =>
      [0, image.getHeight()].map((row): Pixel => [column, row])
    );
    return boundsOf(corners.map(georeference(image).placeOf));
  });
  const paint = (grid: HeightGrid) =>
    withImage(file, async (image) => {
      for (let row = 0; row < grid.height; row += SIZE) await paintBand(grid, file, image, row);
    });
  return { bounds, paint };
}
