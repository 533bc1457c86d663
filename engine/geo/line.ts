import {
  METRES_PER_DEGREE_LAT,
  bearingDeg,
  between,
  distanceM,
  metresPerDegreeLon,
  type LatLon,
} from './point';

/** Two or more points, with each one's distance from the first. */
export interface Line {
  points: LatLon[];
  offsetsM: number[];
  lengthM: number;
}

export interface PointOnLine extends LatLon {
  offsetM: number;
  headingDeg: number;
}

export interface Projection extends PointOnLine {
  /** How far the projected point was from the line. */
  distanceM: number;
}

export function measureLine(points: LatLon[]): Line {
  const offsetsM = [0];
  for (let i = 1; i < points.length; i++) {
    offsetsM.push(offsetsM[i - 1] + distanceM(points[i - 1], points[i]));
  }
  return { points, offsetsM, lengthM: offsetsM[offsetsM.length - 1] };
}

/** The last index whose value is at most `value` in an ascending list, or -1. */
export function lastAtMost(ascending: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ascending[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

function onPiece({ points, offsetsM }: Line, piece: number, share: number): PointOnLine {
  const { lat, lon } = between(points[piece], points[piece + 1], share);
  const offsetM = offsetsM[piece] + (offsetsM[piece + 1] - offsetsM[piece]) * share;
  return { lat, lon, offsetM, headingDeg: bearingDeg(points[piece], points[piece + 1]) };
}

/** The point `offsetM` along a line, held between its ends. */
export function pointAlong(line: Line, offsetM: number): PointOnLine {
  const { offsetsM } = line;
  const held = Math.min(Math.max(offsetM, 0), line.lengthM);
  const piece = Math.min(lastAtMost(offsetsM, held), offsetsM.length - 2);
  const pieceM = offsetsM[piece + 1] - offsetsM[piece];
  return onPiece(line, piece, pieceM > 0 ? (held - offsetsM[piece]) / pieceM : 0);
}

export function nearestOnLine(line: Line, point: LatLon): Projection {
  const { points } = line;
  const lonM = metresPerDegreeLon(point.lat);
  let leastSquared = Infinity;
  let bestPiece = 0;
  let bestShare = 0;
  let x = (points[0].lon - point.lon) * lonM;
  let y = (points[0].lat - point.lat) * METRES_PER_DEGREE_LAT;
  for (let i = 1; i < points.length; i++) {
    const dx = (points[i].lon - point.lon) * lonM - x;
    const dy = (points[i].lat - point.lat) * METRES_PER_DEGREE_LAT - y;
    const reach = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const share = reach < 0 ? 0 : reach > 1 ? 1 : reach;
    const east = x + dx * share;
    const north = y + dy * share;
    const squared = east * east + north * north;
    if (squared < leastSquared) {
      leastSquared = squared;
      bestPiece = i - 1;
      bestShare = share;
    }
    x += dx;
    y += dy;
  }
  const { lat, lon, offsetM, headingDeg } = onPiece(line, bestPiece, bestShare);
  return { lat, lon, offsetM, headingDeg, distanceM: Math.sqrt(leastSquared) };
}
