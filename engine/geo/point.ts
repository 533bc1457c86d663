export interface LatLon {
  lat: number;
  lon: number;
}

/** West, south, east, north, in degrees. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Stored coordinates are whole millionths of a degree: about 11 cm. */
export const UNITS_PER_DEGREE = 1e6;

/** The length of a degree of latitude at Taiwan's middle; within 0.03% over the whole coverage. */
export const METRES_PER_DEGREE_LAT = 110_757;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function metresPerDegreeLon(lat: number): number {
  return 111_380 * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Flat-earth distance, which is within 0.1% at Taiwan's size and allocates nothing. */
export function distanceM(a: LatLon, b: LatLon): number {
  const east = (b.lon - a.lon) * metresPerDegreeLon((a.lat + b.lat) / 2);
  const north = (b.lat - a.lat) * METRES_PER_DEGREE_LAT;
  return Math.sqrt(east * east + north * north);
}

/** Clockwise from north, 0 up to 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const east = (to.lon - from.lon) * metresPerDegreeLon(from.lat);
  const north = (to.lat - from.lat) * METRES_PER_DEGREE_LAT;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The turn from one heading to another, from -180 (left) to 180 (right). */
export function turnDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

export function movedBy(from: LatLon, headingDeg: number, metres: number): LatLon {
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return {
    lat: from.lat + (metres * Math.cos(heading)) / METRES_PER_DEGREE_LAT,
    lon: from.lon + (metres * Math.sin(heading)) / metresPerDegreeLon(from.lat),
  };
}

export function between(a: LatLon, b: LatLon, share: number): LatLon {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

export function boundsOf(points: Iterable<LatLon>): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    if (lon < bounds[0]) bounds[0] = lon;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lon > bounds[2]) bounds[2] = lon;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds;
}
