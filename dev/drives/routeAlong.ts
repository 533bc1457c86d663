import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { boundsOf } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { stepsFor } from '@shunlu/engine/maneuvers/steps';
import { encodePolyline } from '@shunlu/engine/routing/polyline';
import type { Route } from '@shunlu/engine/routing/types';
import { measurePath } from './driver';

const SPEED_MS = 10;

/** A route over the given arcs, such as one under a viaduct that the router would rather take. */
export function routeAlong(map: RegionMap, arcs: number[]): Route {
  const graph = graphOf(map);
  const { startsM, lengthM } = measurePath(graph, { arcs });
  const points = arcs.flatMap((arc) => graph.line(arc).points);
  const destination = points[points.length - 1];
  const arcEndM = [...startsM.slice(1), lengthM];
  const path = {
    arcs,
    startOffsetM: 0,
    endOffsetM: lengthM - startsM[arcs.length - 1],
    arcEndM,
    arcEndS: arcEndM.map((metres) => metres / SPEED_MS),
  };
  return {
    id: arcs.join('-'),
    destPlaceRef: '',
    kind: 'recommended',
    distanceM: Math.round(lengthM),
    durationS: Math.round(lengthM / SPEED_MS),
    tolls: 0,
    steps: stepsFor(map, path, destination, 'zh'),
    polyline: encodePolyline(points),
    region: map.header.region,
    destination,
    bounds: boundsOf(points),
    path,
    congestion: [],
    hasLiveTraffic: false,
    alsoKinds: [],
    tollsUnavoidable: false,
  };
}
