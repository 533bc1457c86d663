import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { boundsOf } from '@shunlu/engine/geo/point';
import { TERRAIN } from '@shunlu/engine/tiles/schema';
import sharp from 'sharp';
import { latOfY, lonOfX } from '../tiles/mercator';
import { isHeight, type HeightGrid, type HeightSource } from './heightGrid';

interface TileFile {
  file: string;
  zoom: number;
  x: number;
  y: number;
}

/** The files of the one zoom that is nearest to ours. */
function listTiles(dir: string): TileFile[] {
  const names = existsSync(dir) ? readdirSync(dir, { recursive: true, encoding: 'utf8' }) : [];
  const all = names.sort().flatMap((name) => {
    const [, zoom, x, y] =
      /^(\d+)[/\\](\d+)[/\\](\d+)\.(?:png|webp)$/i.exec(name)?.map(Number) ?? [];
    return zoom === undefined ? [] : { file: path.join(dir, name), zoom, x, y };
  });
  const zooms = [...new Set(all.map(({ zoom }) => zoom))].sort((a, b) => a - b);
  const best = zooms.find((zoom) => zoom >= TERRAIN.maxZoom) ?? zooms.at(-1);
  return all.filter(({ zoom }) => zoom === best);
}

async function readHeights(file: string) {
  const { data, info } = await sharp(file)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause) => {
      throw new Error(`${file}: not a terrain-RGB picture`, { cause });
    });
  if (info.width !== info.height) throw new Error(`${file}: a terrain-RGB tile must be square`);
  const metres = new Float32Array(info.width ** 2);
  for (let at = 0; at < metres.length; at++) {
    const height = -10_000 + data.readUIntBE(at * 4, 3) * 0.1;
    metres[at] = data[at * 4 + 3] > 0 && isHeight(height) ? height : NaN;
  }
  return { size: info.width, metres };
}

/** A height between two pixels, of which only the nearer need be known. */
function blend(a: number, b: number, share: number): number {
  const mixed = a + (b - a) * share;
  return Number.isNaN(mixed) ? (share < 0.5 ? a : b) : mixed;
}

async function paintTile(grid: HeightGrid, { file, zoom, x, y }: TileFile): Promise<void> {
  const span = TERRAIN.tileSize * 2 ** (grid.zoom - zoom);
  const [left, top] = [x * span - grid.left, y * span - grid.top];
  const [right, bottom] = [Math.min(left + span, grid.width), Math.min(top + span, grid.height)];
  if (Math.max(left, 0) >= right || Math.max(top, 0) >= bottom) return;

  const { size, metres } = await readHeights(file);
  const inTile = (pixel: number) =>
    Math.min(Math.max(((pixel + 0.5) * size) / span - 0.5, 0), size - 1);
  for (let row = Math.max(top, 0); row < bottom; row++) {
    const v = inTile(row - top);
    const [upper, lower] = [Math.floor(v) * size, Math.ceil(v) * size];
    for (let column = Math.max(left, 0); column < right; column++) {
      const u = inTile(column - left);
      const west = Math.floor(u);
      const east = Math.ceil(u);
      grid.metres[row * grid.width + column] = blend(
        blend(metres[upper + west], metres[upper + east], u - west),
        blend(metres[lower + west], metres[lower + east], u - west),
        v - Math.floor(v)
      );
    }
  }
}

/** A folder of terrain-RGB tiles, as `zoom/x/y.png`; none if it is absent or empty. */
export function openRgbTiles(dir: string): HeightSource | undefined {
  const tiles = listTiles(dir);
  if (tiles.length === 0) return undefined;
  const corners = tiles.flatMap(({ zoom, x, y }) =>
    [0, 1].map((far) => ({
      lon: lonOfX((x + far) / 2 ** zoom),
      lat: latOfY((y + far) / 2 ** zoom),
    }))
  );
  return {
    bounds: boundsOf(corners),
    async paint(grid) {
      for (const tile of tiles) await paintTile(grid, tile);
    },
  };
}
