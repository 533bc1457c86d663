import {
  METRES_PER_DEGREE_LAT,
  between,
  distanceM,
  metresPerDegreeLon,
  turnDeg,
  type Bounds,
  type LatLon,
} from '@shunlu/engine/geo/point';
import type { Edges, Pose } from '../bridge';

/** The view's size in points, and the edges of it that controls cover. */
export interface Stage {
  width: number;
  height: number;
  padding: Edges;
  tiltDeg: number;
}

export const ZOOMS = { least: 4.5, most: 20 };

/** The car stands this far down the uncovered part, to show more of the road ahead. */
const CAR_DOWN_SHARE = 0.8;
/** Room around fitted bounds, for the car and the pin at a route's ends. */
const FIT_MARGIN_POINTS = 40;
const CLOSEST_FIT_ZOOM = 17;
const LEAST_ROOM_POINTS = 60;
/** The world is this many points around at zoom 0. */
const WORLD_POINTS = 512;

export const metresPerPoint = (zoom: number, lat: number) =>
  (360 * metresPerDegreeLon(lat)) / (WORLD_POINTS * 2 ** zoom);

function zoomFor(metres: number, points: number, lat: number): number {
  const zoom = Math.log2((metresPerPoint(0, lat) * Math.max(points, LEAST_ROOM_POINTS)) / metres);
  // Rounded, so that driving north doesn't change the zoom, and so restyle the map, on every frame.
  return Math.min(Math.max(Math.round(zoom * 100) / 100, ZOOMS.least), ZOOMS.most);
}

function uncovered({ width, height, padding }: Stage, downShare = 0.5) {
  const across = Math.max(width - padding.left - padding.right, 0);
  const down = Math.max(height - padding.top - padding.bottom, 0);
  const focusX = Math.min((padding.left + across / 2) / width, 1);
  const focusY = Math.min((padding.top + down * downShare) / height, 1);
  return { across, down, focus: { focusX, focusY } };
}

/** Behind the car with its heading up or, given no bearing, centred on it with north up. */
export function poseBehind(
  stage: Stage,
  { lat, lon }: LatLon,
  spanM: number,
  bearing?: number
): Pose {
  const { focus } = uncovered(stage, bearing === undefined ? 0.5 : CAR_DOWN_SHARE);
  const zoom = zoomFor(spanM, Math.min(stage.width, stage.height), lat);
  return { lat, lon, zoom, bearing: bearing ?? 0, pitch: stage.tiltDeg, ...focus };
}

export function poseAround(stage: Stage, { lat, lon }: LatLon, spanM: number): Pose {
  const { across, down, focus } = uncovered(stage);
  const zoom = zoomFor(spanM, Math.min(across, down), lat);
  return { lat, lon, zoom, bearing: 0, pitch: stage.tiltDeg, ...focus };
}

/** From straight above, where a whole route is easiest to read. */
export function poseOver(stage: Stage, [west, south, east, north]: Bounds): Pose {
  const { across, down, focus } = uncovered(stage);
  const [lat, lon] = [(south + north) / 2, (west + east) / 2];
  const within = (points: number) => points - 2 * Math.min(FIT_MARGIN_POINTS, points / 6);
  const zoom = Math.min(
    zoomFor((east - west) * metresPerDegreeLon(lat), within(across), lat),
    zoomFor((north - south) * METRES_PER_DEGREE_LAT, within(down), lat),
    CLOSEST_FIT_ZOOM
  );
  return { lat, lon, zoom, bearing: 0, pitch: 0, ...focus };
}

/** How many points of screen lie between two poses' centres, seen from the higher of them. */
export const pointsApart = (a: Pose, b: Pose) =>
  distanceM(a, b) / metresPerPoint(Math.min(a.zoom, b.zoom), b.lat);

export function blendPoses(from: Pose, to: Pose, share: number): Pose {
  const mix = (key: keyof Pose) => from[key] + (to[key] - from[key]) * share;
  // The centre moves in step with the scale, so that a long zoom keeps its goal on the screen.
  const scale = 2 ** (from.zoom - to.zoom);
  const panned = Math.abs(scale - 1) < 0.01 ? share : (1 - scale ** share) / (1 - scale);
  return {
    ...between(from, to, panned),
    zoom: mix('zoom'),
    bearing: from.bearing + turnDeg(from.bearing, to.bearing) * share,
    pitch: mix('pitch'),
    focusX: mix('focusX'),
    focusY: mix('focusY'),
  };
}
