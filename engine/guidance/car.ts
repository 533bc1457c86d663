import { camerasOf } from '../alerts/cameras';
import { isSpeeding } from '../alerts/speeding';
import type { RegionMap } from '../format/regionMap';
import { hasFlag, isMainLine, isRamp, mappedLimitKmh } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import { RoadFlag, type RoadGraph } from '../graph/types';
import { PLAIN_LEAD, type Match } from '../matching/matcher';
import type { Position } from '../matching/position';
import { writtenRoad } from '../text/written';
import type { Car } from './types';

/** Beside an exit the car may yet be on the main line, and the ramp's limit would be a false alarm. */
function arcForLimit(graph: RoadGraph, { chosen, candidates }: Match, arc: number): number {
  if (!chosen || !isRamp(graph, arc)) return arc;
  const rival = candidates.find(
    (other) => isMainLine(graph, other.arc) && other.cost - chosen.cost < PLAIN_LEAD
  );
  return rival?.arc ?? arc;
}

export function describeCar(
  { pose, motion, match, simulated }: Position,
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

  const graph = graphOf(map);
  const road = graph.road(place.arc);
  const limitArc = arcForLimit(graph, match, place.arc);
  const enforcedKmh = camerasOf(map).limitOn(limitArc);
  const limitKmh = enforcedKmh ?? mappedLimitKmh(graph, limitArc);
  return {
    ...car,
    onRoad: { arc: place.arc, offsetM: place.offsetM },
    roadName: writtenRoad(road),
    level: road.level,
    limitKmh,
    limitPosted: enforcedKmh !== undefined || hasFlag(graph, limitArc, RoadFlag.limitPosted),
    overLimit: isSpeeding(car.speedMs, limitKmh, toleranceKmh),
  };
}
