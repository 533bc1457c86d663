// Web Mercator in the unit square: x grows eastward and y southward, each from 0 to 1.

const EQUATOR_M = 40_075_017;
/** The size at which the map draws a vector tile. */
export const TILE_POINTS = 512;

export const xOfLon = (lon: number) => lon / 360 + 0.5;
export const lonOfX = (x: number) => (x - 0.5) * 360;

export function yOfLat(lat: number): number {
  const sine = Math.sin((lat * Math.PI) / 180);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export function latOfY(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** The first whole zoom at which a length on the ground covers so many points of the screen. */
export function zoomToShow(lengthM: number, points: number, lat: number): number {
  const worldM = EQUATOR_M * Math.cos((lat * Math.PI) / 180);
  return Math.ceil(Math.log2((points * worldM) / (lengthM * TILE_POINTS)));
}
