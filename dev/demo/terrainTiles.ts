import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { SphericalMercator } from '@mapbox/sphericalmercator';
import { boundsOf } from '@shunlu/engine/geo/point';
import sharp from 'sharp';
import { heightAt } from './island';
import { rectangle, steps, toLatLon, toXY } from './plane';

const SIZE = 256;
const mercator = new SphericalMercator({ size: SIZE });

function pixels(zoom: number, x: number, y: number): Buffer {
  const rgb = Buffer.alloc(SIZE * SIZE * 3);
  for (let i = 0; i < SIZE * SIZE; i++) {
    const [lon, lat] = mercator.ll(
      [x * SIZE + (i % SIZE) + 0.5, y * SIZE + Math.floor(i / SIZE) + 0.5],
      zoom
    );
    rgb.writeUIntBE(Math.round((heightAt(toXY({ lat, lon })) + 10_000) * 10), i * 3, 3);
  }
  return rgb;
}

/** Writes the island's hills as terrain-RGB tiles. */
export async function writeTerrainTiles(dir: string): Promise<void> {
  const bounds = boundsOf(rectangle([0, 0], 12_000, 7000).map(toLatLon));
  for (const zoom of steps(7, 11, 1)) {
    const { minX, maxX, minY, maxY } = mercator.xyz(bounds, zoom);
    for (const x of steps(minX, maxX, 1)) {
      const column = path.join(dir, String(zoom), String(x));
      await mkdir(column, { recursive: true });
      for (const y of steps(minY, maxY, 1)) {
        await sharp(pixels(zoom, x, y), { raw: { width: SIZE, height: SIZE, channels: 3 } }).toFile(
          path.join(column, `${y}.png`)
        );
      }
    }
  }
}
