import type { Bounds } from '@shunlu/engine/geo/point';
import { TERRAIN } from '@shunlu/engine/tiles/schema';
import { xOfLon, yOfLat } from '../tiles/mercator';

const SIZE = TERRAIN.tileSize;
/** Yushan is 3,952 m, and nowhere lies far below the sea. Anything else is a mark for "no data". */
const HEIGHTS_M = { least: -50, most: 4000 };
/** A gap with ground this high on both sides is a hole in the survey, not a bay. */
const INLAND_M = 150;

export const isHeight = (metres: number) => metres >= HEIGHTS_M.least && metres <= HEIGHTS_M.most;

/** Heights in metres over a rectangle of one zoom's pixels, row by row; NaN where none is known. */
export interface HeightGrid {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
  metres: Float32Array;
}

export interface HeightSource {
  bounds: Bounds;
  /** Writes the heights that it knows. */
  paint(grid: HeightGrid): Promise<void>;
}

/** Whole tiles of the finest zoom. */
export function gridOver([west, south, east, north]: Bounds): HeightGrid {
  const tiles = 2 ** TERRAIN.maxZoom;
  const left = Math.floor(xOfLon(west) * tiles) * SIZE;
  const top = Math.floor(yOfLat(north) * tiles) * SIZE;
  const width = Math.ceil(xOfLon(east) * tiles) * SIZE - left;
  const height = Math.ceil(yOfLat(south) * tiles) * SIZE - top;
  const metres = new Float32Array(width * height).fill(NaN);
  return { zoom: TERRAIN.maxZoom, left, top, width, height, metres };
}

export function* tilesOf({ left, top, width, height }: HeightGrid) {
  for (let y = Math.floor(top / SIZE); y * SIZE < top + height; y++) {
    for (let x = Math.floor(left / SIZE); x * SIZE < left + width; x++) yield { x, y };
  }
}

/** Bridges the holes that a survey leaves over restricted hilltops. All else unknown is sea. */
export function fillGaps({ metres, width }: HeightGrid): void {
  for (let start = 0; start < metres.length; start += width) {
    const row = metres.subarray(start, start + width);
    for (let at = 0, known = -1; at < width; at++) {
      if (Number.isNaN(row[at])) {
        row[at] = 0;
        continue;
      }
      row[at] = Math.max(row[at], 0);
      if (known >= 0 && Math.min(row[known], row[at]) > INLAND_M) {
        const slope = (row[at] - row[known]) / (at - known);
        for (let gap = known + 1; gap < at; gap++) row[gap] = row[gap - 1] + slope;
      }
      known = at;
    }
  }
}

/** The zoom before. */
export function halved(grid: HeightGrid): HeightGrid {
  const [width, height] = [grid.width / 2, grid.height / 2];
  const fine = grid.metres;
  const metres = new Float32Array(width * height).map((_, at) => {
    const upper = Math.floor(at / width) * 2 * grid.width + (at % width) * 2;
    const lower = upper + grid.width;
    return (fine[upper] + fine[upper + 1] + fine[lower] + fine[lower + 1]) / 4;
  });
  return { zoom: grid.zoom - 1, left: grid.left / 2, top: grid.top / 2, width, height, metres };
}
