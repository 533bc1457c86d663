import path from 'node:path';
import { regionBounds } from '@shunlu/engine/geo/coverage';
import { boundsOf, type Bounds } from '@shunlu/engine/geo/point';
import { TERRAIN } from '@shunlu/engine/tiles/schema';
import { TileType } from 'pmtiles';
import sharp from 'sharp';
import type { PartFactory, PartOutput } from '../build/part';
import { sourceFiles } from '../sources/folder';
import { packArchive, type Tile } from '../tiles/archive';
import { openGeoTiff } from './geoTiff';
import { fillGaps, gridOver, halved, tilesOf, type HeightGrid } from './heightGrid';
import { openRgbTiles } from './rgbTiles';

const SIZE = TERRAIN.tileSize;
/** Terrarium's red and green hold whole metres above this depth. */
const TERRARIUM_DATUM_M = 32_768;
/** The default effort takes three times as long, to save half a percent. */
const WEBP = { lossless: true, effort: 1 };

/** None for a tile that is all sea. */
async function encodeTile(grid: HeightGrid, x: number, y: number): Promise<Tile | undefined> {
  // A metre at the finest zoom. Coarser zooms can't show as much, and pack far smaller without it.
  const stepM = 2 ** Math.min(TERRAIN.maxZoom - grid.zoom, 3);
  const pixels = Buffer.alloc(SIZE * SIZE * 3);
  let highestM = 0;
  for (let at = 0; at < SIZE * SIZE; at++) {
    const column = x * SIZE + (at % SIZE) - grid.left;
    const row = y * SIZE + Math.floor(at / SIZE) - grid.top;
    const inside = column >= 0 && column < grid.width && row >= 0 && row < grid.height;
    const metres = inside ? Math.round(grid.metres[row * grid.width + column] / stepM) * stepM : 0;
    pixels.writeUInt16BE(TERRARIUM_DATUM_M + metres, at * 3);
    highestM = Math.max(highestM, metres);
  }
  if (highestM === 0) return undefined;
  const picture = sharp(pixels, { raw: { width: SIZE, height: SIZE, channels: 3 } });
  return { zoom: grid.zoom, x, y, bytes: await picture.webp(WEBP).toBuffer() };
}

async function encodePyramid(finest: HeightGrid): Promise<Tile[]> {
  const tiles: (Tile | undefined)[] = [];
  for (let grid = finest; grid.zoom >= TERRAIN.minZoom; grid = halved(grid)) {
    tiles.push(
      ...(await Promise.all([...tilesOf(grid)].map(({ x, y }) => encodeTile(grid, x, y))))
    );
  }
  return tiles.filter((tile) => tile !== undefined);
}

/** The two corners of the area that two bounds share, or none. */
function overlap(a: Bounds, b: Bounds) {
  const southWest = { lon: Math.max(a[0], b[0]), lat: Math.max(a[1], b[1]) };
  const northEast = { lon: Math.min(a[2], b[2]), lat: Math.min(a[3], b[3]) };
  return southWest.lon < northEast.lon && southWest.lat < northEast.lat
    ? [southWest, northEast]
    : [];
}

export const terrainPart: PartFactory = async ({ sourcesDir, log }) => {
  // Where sources overlap, a later one is painted over an earlier one.
  const sources = [
    openRgbTiles(path.join(sourcesDir, 'terrain', 'terrain-rgb')) ?? [],
    await Promise.all(sourceFiles(sourcesDir, 'terrain', /\.tiff?$/i).map(openGeoTiff)),
  ].flat();
  if (sources.length > 0) {
    const licence = 'Open Government Data License 1.0';
    log.credit({ kind: 'terrain', credit: 'Ministry of the Interior', licence });
  }

  return {
    async make({ region }): Promise<PartOutput> {
      const corners = sources.flatMap(({ bounds }) => overlap(bounds, regionBounds(region)));
      if (corners.length === 0) return { sections: {} };
      const bounds = boundsOf(corners);
      const grid = gridOver(bounds);
      for (const source of sources) await source.paint(grid);
      fillGaps(grid);

      const tiles = await encodePyramid(grid);
      if (tiles.length === 0) return { sections: {} };
      const archive = packArchive(tiles, { ...TERRAIN, tileType: TileType.Webp, bounds });
      return { sections: { [TERRAIN.section]: archive } };
    },
  };
};
