import { camerasOf } from '../alerts/cameras';
import { isSpeeding } from '../alerts/speeding';
import type { RegionMap } from '../format/regionMap';
import { graphOf } from '../graph/roadGraph';
import { RoadFlag } from '../graph/types';
import type { Position } from '../matching/position';
import { writtenRoad } from '../text/written';
import type { Car } from './types';

export function describeCar(
  { pose, motion, simulated }: Position,
  map: RegionMap | undefined,
  signalLost: boolean,
  toleranceKmh: number
): Car | undefined {
  if (!pose || !motion) return undefined;
  const { t, lat, lon, headingDeg, inTunnel, place } = pose;
  const car: Car = {
    t,
    lat,
    lon,
    headingDeg,
    speedMs: signalLost ? 0 : motion.speedMs,
    region: map?.header.region,
    roadName: '',
    level: 0,
    inTunnel,
    simulated,
    limitPosted: false,
    overLimit: false,
  };
  if (!map || !place) return car;

  const road = graphOf(map).road(place.arc);
  const enforcedKmh = camerasOf(map).limitOn(place.arc);
  const limitKmh = enforcedKmh ?? road.limitKmh;
  return {
    ...car,
    onRoad: { arc: place.arc, offsetM: place.offsetM },
    roadName: writtenRoad(road),
    level: road.level,
    limitKmh,
    limitPosted: enforcedKmh !== undefined || (road.flags & RoadFlag.limitPosted) !== 0,
    overLimit: isSpeeding(car.speedMs, limitKmh, toleranceKmh),
  };
}
