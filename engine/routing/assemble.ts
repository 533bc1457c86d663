import { v5 as uuidFromName } from 'uuid';
import { perMap } from '../format/regionMap';
import { pointAlong } from '../geo/line';
import { UNITS_PER_DEGREE, type Bounds, type LatLon } from '../geo/point';
import { flagsOf } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import type { RoadGraph } from '../graph/types';
import { stepsFor } from '../maneuvers/steps';
import type { Job } from '../work/job';
import type { Conditions } from './conditions';
import { isTolled } from './costs';
import { groupBy } from './groupBy';
import { encodeUnits } from './polyline';
import { measurePath } from './timing';
import type { Congestion, Route, RouteKind, RoutePath, RouteRequest, Stretch } from './types';

const gantriesByArc = perMap((map) => groupBy(graphOf(map).gantries, ({ arc }) => arc));

/** A stretch's points, as lat, lon in millionths. */
function shapeOf(graph: RoadGraph, { arcs, startOffsetM, endOffsetM }: Stretch): number[] {
  const units: number[] = [];
  const add = ({ lat, lon }: LatLon) =>
    units.push(Math.round(lat * UNITS_PER_DEGREE) | 0, Math.round(lon * UNITS_PER_DEGREE) | 0);
  const addPart = (arc: number, afterM: number, toM: number) => {
    const line = graph.line(arc);
    for (let i = 1; i < line.points.length - 1; i++) {
      if (line.offsetsM[i] > afterM && line.offsetsM[i] < toM) add(line.points[i]);
    }
    add(pointAlong(line, toM));
  };

  const last = arcs.length - 1;
  add(pointAlong(graph.line(arcs[0]), startOffsetM));
  addPart(arcs[0], startOffsetM, last > 0 ? Infinity : endOffsetM);
  for (let i = 1; i < last; i++) graph.appendShape(arcs[i], units);
  if (last > 0) addPart(arcs[last], 0, endOffsetM);
  return units;
}

function boundsOfUnits(units: readonly number[]): Bounds {
  let [south, west] = units;
  let [north, east] = units;
  for (let i = 2; i < units.length; i += 2) {
    const lat = units[i];
    const lon = units[i + 1];
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
  }
  return [west, south, east, north].map((edge) => edge / UNITS_PER_DEGREE) as Bounds;
}

function congestionOn({ network, slowdowns }: Conditions, path: RoutePath): Congestion[] {
  const { arcs, arcEndM } = path;
  const congestion: Congestion[] = [];
  for (let first = 0; first < arcs.length; first++) {
    const level = slowdowns.get(arcs[first])?.level;
    if (!level) continue;
    let last = first;
    while (slowdowns.get(arcs[last + 1])?.level === level) last++;
    const shape = shapeOf(network.graph, {
      arcs: arcs.slice(first, last + 1),
      startOffsetM: first > 0 ? 0 : path.startOffsetM,
      endOffsetM: last < arcs.length - 1 ? Infinity : path.endOffsetM,
    });
    congestion.push({
      level,
      fromM: first > 0 ? arcEndM[first - 1] : 0,
      toM: arcEndM[last],
      polyline: encodeUnits(shape),
    });
    first = last;
  }
  return congestion;
}

function gantriesPassed({ network }: Conditions, { arcs, startOffsetM, endOffsetM }: Stretch) {
  const gantries = gantriesByArc(network.map);
  let count = 0;
  for (let i = 0; i < arcs.length; i++) {
    if (!gantries.has(arcs[i])) continue;
    for (const { offsetM } of gantries.get(arcs[i])!) {
      if ((i > 0 || offsetM >= startOffsetM) && (i < arcs.length - 1 || offsetM <= endOffsetM))
        count++;
    }
  }
  return count;
}

export function takesTolledRoad(graph: RoadGraph, { arcs }: Stretch): boolean {
  return arcs.some((arc) => isTolled(flagsOf(graph, arc)));
}

/** The parts of a route that change with the traffic. */
export function liveParts(conditions: Conditions, stretch: Stretch) {
  const path = measurePath(conditions.network, conditions.timer, stretch);
  return {
    path,
    durationS: Math.round(path.arcEndS.at(-1)!),
    congestion: congestionOn(conditions, path),
    hasLiveTraffic: path.arcs.some((arc) => conditions.reported.has(arc)),
  };
}

/** Turns the roads of a route into all that is shown and said of it. */
export function* assembleRoute(
  conditions: Conditions,
  stretch: Stretch,
  request: RouteRequest,
  kind: RouteKind
): Job<Route> {
  const { map, graph } = conditions.network;
  const destination = { lat: request.to.lat, lon: request.to.lon };
  yield;
  const { path, durationS, ...traffic } = liveParts(conditions, stretch);
  const distanceM = Math.round(path.arcEndM.at(-1)!);
  const shape = shapeOf(graph, path);
  yield;
  const polyline = encodeUnits(shape);
  yield;
  // The engine has no source of chance, so the id comes from what was asked and what was found.
  const arcsHash = path.arcs.reduce((hash, arc) => (Math.imul(hash, 31) + arc) | 0, 0);
  const identity = [kind, request.atMs, arcsHash, path.startOffsetM, path.endOffsetM];
  return {
    id: uuidFromName(`shunlu:route/${identity.join('/')}`, uuidFromName.URL),
    destPlaceRef: request.destPlaceRef ?? `${destination.lat},${destination.lon}`,
    kind,
    distanceM,
    durationS,
    tolls: gantriesPassed(conditions, path),
    steps: stepsFor(map, path, destination, request.language),
    polyline,
    region: map.header.region,
    destination,
    bounds: boundsOfUnits(shape),
    path,
    ...traffic,
    alsoKinds: [],
    tollsUnavoidable: kind === 'avoidTolls' && takesTolledRoad(graph, path),
  };
}
