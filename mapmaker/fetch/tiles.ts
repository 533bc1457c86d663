import { existsSync } from 'node:fs';
import path from 'node:path';
import { regionBounds } from '@shunlu/engine/geo/coverage';
import { xOfLon, yOfLat } from '../tiles/mercator';
import { downloadFile } from './download';
import { statusOf } from './http';
import { fetchMany, type Errand, type Result } from './many';
import type { Source } from './table';

const ZOOMS = [7, 8, 9, 10, 11];

function* mainIslandTiles(): Generator<Record<string, number>> {
  const [west, south, east, north] = regionBounds('taiwan');
  const edges = [xOfLon(west), yOfLat(north), xOfLon(east), yOfLat(south)];
  for (const z of ZOOMS) {
    const [left, top, right, bottom] = edges.map((edge) => Math.floor(edge * 2 ** z));
    for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield { z, x, y };
  }
}

/** Fetches the terrain tiles that the folder lacks. The hills don't change, so the rest stay. */
export async function fetchTiles(source: Source, errand: Errand): Promise<Result> {
  const tiles = [...mainIslandTiles()].map((tile) => ({
    url: source.url.replaceAll(/{([zxy])}/g, (_, axis: string) => String(tile[axis])),
    file: path.join(errand.outDir, source.path, `${tile.z}/${tile.x}/${tile.y}.png`),
  }));
  const isHeld = ({ file }: { file: string }) => existsSync(file);
  const result = await fetchMany(
    tiles.filter((tile) => !isHeld(tile)),
    (tile) =>
      downloadFile(tile).then(Boolean, (error) => {
        // There are no tiles for the open sea.
        if (statusOf(error) === 404) return false;
        throw error;
      }),
    errand
  );
  const empty = result.state !== 'failed' && !tiles.some(isHeld);
  return empty ? { state: 'failed', detail: `${source.url}: no tile is there` } : result;
}
