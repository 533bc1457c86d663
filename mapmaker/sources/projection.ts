import type { LatLon } from '@shunlu/engine/geo/point';
import proj4 from 'proj4';

/** TWD97's two grids: 3826 for the main island, 3825 for Penghu, Kinmen and Matsu. */
export type Grid = 3825 | 3826;

const transverseMercator = (meridian: number) =>
  proj4(`+proj=tmerc +lon_0=${meridian} +k=0.9999 +x_0=250000 +ellps=GRS80 +units=m`);

const GRIDS = { 3825: transverseMercator(119), 3826: transverseMercator(121) };

export function fromGrid(grid: Grid, x: number, y: number): LatLon {
  const [lon, lat] = GRIDS[grid].inverse([x, y]);
  return { lat, lon };
}

export function toGrid(grid: Grid, { lat, lon }: LatLon): { x: number; y: number } {
  const [x, y] = GRIDS[grid].forward([lon, lat]);
  return { x, y };
}
