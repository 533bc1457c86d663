import { movedBy } from '@shunlu/engine/geo/point';
import { encodePolyline } from '@shunlu/engine/routing/polyline';
import { Track } from '@/modules/map/motion/track';

export const START = { lat: 25.04, lon: 121.55 };
const CORNER = movedBy(START, 0, 500);

/** 500 m north, then 500 m east. */
export const cornerTrack = (congestion = []) =>
  new Track({
    id: 'corner',
    polyline: encodePolyline([START, CORNER, movedBy(CORNER, 90, 500)]),
    distanceM: 1000,
    congestion,
    stepsAtM: [0, 500, 1000],
  });

export function fixOn(track: Track, travelledM: number, speedMs: number) {
  const { lat, lon, headingDeg } = track.at(travelledM);
  return { lat, lon, headingDeg, speedMs, travelledM };
}
