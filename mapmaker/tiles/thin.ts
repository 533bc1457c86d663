import type { LatLon } from '@shunlu/engine/geo/point';
import { TILE_POINTS, xOfLon, yOfLat } from './mercator';

export interface Candidate extends LatLon {
  /** The first zoom at which it would be worth showing, given room. */
  zoom: number;
}

/**
 * Gives each point the first zoom at which it stands clear of those already showing, so that a
 * city is no more crowded than the countryside. Earlier candidates win. One that has no room even
 * at `lastZoom` is left out.
 */
export function thin<T extends Candidate>(
  candidates: readonly T[],
  spacingPoints: (zoom: number) => number,
  lastZoom: number
): T[] {
  const xs = Float64Array.from(candidates, ({ lon }) => xOfLon(lon));
  const ys = Float64Array.from(candidates, ({ lat }) => yOfLat(lat));
  const shownFrom = new Map<number, number>();

  const firstZoom = candidates.reduce((least, { zoom }) => Math.min(least, zoom), lastZoom);
  for (let zoom = firstZoom; zoom <= lastZoom; zoom++) {
    // The grid's cells are one spacing wide, so only the nine around a point can hold a rival.
    const cells = Math.ceil((TILE_POINTS * 2 ** zoom) / spacingPoints(zoom));
    const around = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * cells + column));
    const grid = new Map<number, number[]>();
    const cellOf = (i: number) => Math.floor(ys[i] * cells) * cells + Math.floor(xs[i] * cells);
    const occupy = (i: number) => grid.set(cellOf(i), [...(grid.get(cellOf(i)) ?? []), i]);

    for (const i of shownFrom.keys()) occupy(i);
    candidates.forEach((candidate, i) => {
      if (candidate.zoom > zoom || shownFrom.has(i)) return;
      const cell = cellOf(i);
      const crowds = (j: number) => ((xs[i] - xs[j]) ** 2 + (ys[i] - ys[j]) ** 2) * cells ** 2 < 1;
      if (around.some((step) => grid.get(cell + step)?.some(crowds))) return;
      shownFrom.set(i, zoom);
      occupy(i);
    });
  }
  return [...shownFrom].map(([i, zoom]) => ({ ...candidates[i], zoom }));
}
