import { camerasOf } from '../alerts/cameras';
import { isSpeeding } from '../alerts/speeding';
import type { RegionMap } from '../format/regionMap';
import { hasFlag, isMainLine, isRamp, mappedLimitKmh } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import { RoadFlag, type RoadGraph, type RoadPosition } from '../graph/types';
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

function roadUnder(map: RegionMap, match: Match, { arc, offsetM }: RoadPosition) {
  const graph = graphOf(map);
  const road = graph.road(arc);
  const limitArc = arcForLimit(graph, match, arc);
  const enforcedKmh = camerasOf(map).limitOn(limitArc);
  return {
    onRoad: { arc, offsetM },
    name: writtenRoad(road),
    level: road.level,
    limitKmh: enforcedKmh ?? mappedLimitKmh(graph, limitArc),
    limitPosted: enforcedKmh !== undefined || hasFlag(graph, limitArc, RoadFlag.limitPosted),
  };
}

export function describeCar(
  { pose, motion, match, simulated }: Position,
  map: RegionMap | undefined,
  signalLost: boolean,
  toleranceKmh: number
): Car | undefined {
  if (!pose || !motion) return undefined;
  const { t, lat, lon, headingDeg, inTunnel, place } = pose;
  const speedMs = signalLost ? 0 : motion.speedMs;
  const road = map && place && roadUnder(map, match, place);
  return {
    t,
    lat,
    lon,
    headingDeg,
    speedMs,
    region: map?.header.region,
    onRoad: road?.onRoad,
    roadName: road?.name ?? '',
    level: road?.level ?? 0,
    inTunnel,
    simulated,
    limitKmh: road?.limitKmh,
    limitPosted: road?.limitPosted ?? false,
    overLimit: road !== undefined && isSpeeding(speedMs, road.limitKmh, toleranceKmh),
  };
}
