import { camerasOf } from '@shunlu/engine/alerts/cameras';
import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { pointAlong } from '@shunlu/engine/geo/line';
import { turnDeg, type LatLon } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { RoadClass, RoadFlag, type RoadGraph, type RoadPosition } from '@shunlu/engine/graph/types';
import type { RouteStep } from '@shunlu/engine/maneuvers/types';
import type { Route } from '@shunlu/engine/routing/types';

export interface Pose extends LatLon {
  headingDeg?: number;
}

interface Orders {
  map: RegionMap;
  route?: Route;
  /** Left out, the car keeps a little under each road's limit, and slows for the route's turns. */
  speedKmh?: number;
}

const KMH = 1 / 3.6;
const ACCELERATION_MS2 = 2;
const PULLING_UP_MS = 5;
const CORNER_MS = 20 * KMH;
const UNDER_LIMIT_KMH = 3;
const FIND_ROAD_M = 300;
const LOOK_AHEAD_M = 400;
const RECENT_ARCS = 20;

const isCorner = ({ form, side, sharpness }: RouteStep) =>
  form === 'arrive' ||
  form === 'roundabout' ||
  (form !== 'merge' && side && sharpness !== 'slight');

function nearestRoad(graph: RoadGraph, pose: Pose): RoadPosition | undefined {
  const [hit] = graph.edgesNear(pose, FIND_ROAD_M);
  if (!hit) return undefined;
  const backwards = Math.abs(turnDeg(hit.headingDeg, pose.headingDeg ?? hit.headingDeg)) > 90;
  const facing = hit.edge * 2 + Number(backwards);
  const arc = graph.isDrivable(facing) ? facing : facing ^ 1;
  return { arc, offsetM: arc & 1 ? graph.line(arc).lengthM - hit.offsetM : hit.offsetM };
}

/** The ways on from an arc's end, straightest first. */
function waysOn(graph: RoadGraph, arc: number): number[] {
  const { headingDeg } = pointAlong(graph.line(arc), Infinity);
  const bend = (next: number) =>
    Math.abs(turnDeg(headingDeg, pointAlong(graph.line(next), 0).headingDeg));
  return [...graph.arcsAfter(arc)].sort((a, b) => bend(a) - bend(b));
}

/** A car on the map's real roads. It takes the route's turns when it is on it, else goes straight. */
export function createCar(start: Pose, underWay?: Route) {
  let pose = start;
  let place: RoadPosition | undefined;
  // A car that is set down is just pulling up, since only a moving receiver knows its heading.
  let speedMs = start.headingDeg === undefined ? 0 : PULLING_UP_MS;
  let followed = underWay;
  /** The car's arc in the followed route, or -1. */
  let index = -1;
  let straying = false;
  let recent: number[] = [];

  function join(route: Route | undefined): void {
    const arcs = route?.path.arcs ?? [];
    if (route?.id !== followed?.id || index < 0) index = place ? arcs.indexOf(place.arc) : -1;
    if (route && !followed && index < 0) {
      place = { arc: arcs[0], offsetM: route.path.startOffsetM };
      index = 0;
    }
    followed = route;
  }

  function naturalSpeedMs(map: RegionMap, { arc, offsetM }: RoadPosition): number {
    const paceOn = (road: number) =>
      ((camerasOf(map).limitOn(road) ?? graphOf(map).road(road).limitKmh) - UNDER_LIMIT_KMH) * KMH;
    let wanted = paceOn(arc);
    if (followed && index >= 0) {
      const { arcs, arcEndM, startOffsetM } = followed.path;
      const atM = offsetM + (index === 0 ? -startOffsetM : arcEndM[index - 1]);
      const slowFor = (paceMs: number, fromM: number) =>
        (wanted = Math.min(
          wanted,
          Math.sqrt(paceMs ** 2 + ACCELERATION_MS2 * Math.max(0, fromM - atM - 2 * speedMs))
        ));
      for (let i = index + 1; i < arcs.length && arcEndM[i - 1] < atM + LOOK_AHEAD_M; i++) {
        slowFor(paceOn(arcs[i]), arcEndM[i - 1]);
      }
      const corner = followed.steps.find((step) => step.atM > atM && isCorner(step));
      if (corner) slowFor(CORNER_MS, corner.atM);
    }
    return Math.min(wanted, speedMs + ACCELERATION_MS2);
  }

  function turnAtEnd(graph: RoadGraph, arc: number): number {
    const ways = waysOn(graph, arc);
    const planned = index < 0 ? undefined : followed?.path.arcs[index + 1];
    // Straight on, in a roundabout, would be round and round.
    recent = [arc, ...recent.slice(0, RECENT_ARCS)];
    if (planned === undefined)
      return ways.find((way) => !recent.includes(way)) ?? ways[0] ?? arc ^ 1;
    const isStreet = (way: number) =>
      way !== planned && graph.road(way).roadClass < RoadClass.alley;
    const wrong = straying ? ways.find(isStreet) : undefined;
    index = wrong === undefined ? index + 1 : -1;
    straying &&= wrong === undefined;
    return wrong ?? planned;
  }

  return {
    state: () => ({ ...pose, speedMs }),

    isUnderground: (map: RegionMap) =>
      place !== undefined && (graphOf(map).road(place.arc).flags & RoadFlag.tunnel) !== 0,

    /** Takes the next street that the route does not. */
    stray: () => void (straying = true),

    /** Moves on by one second. */
    drive({ map, route, speedKmh }: Orders): void {
      join(route);
      if (speedKmh === 0) {
        speedMs = speedMs >= PULLING_UP_MS ? PULLING_UP_MS - ACCELERATION_MS2 : 0;
        return;
      }
      const graph = graphOf(map);
      place ??= nearestRoad(graph, pose);
      if (!place) return;
      speedMs = speedKmh === undefined ? naturalSpeedMs(map, place) : speedKmh * KMH;
      let { arc } = place;
      let offsetM = place.offsetM + speedMs;
      const onLastArc = () => route && index === route.path.arcs.length - 1;
      while (!onLastArc() && offsetM > graph.line(arc).lengthM) {
        offsetM -= graph.line(arc).lengthM;
        arc = turnAtEnd(graph, arc);
      }
      if (route && onLastArc() && offsetM >= route.path.endOffsetM) {
        offsetM = route.path.endOffsetM;
        speedMs = 0;
      }
      place = { arc, offsetM };
      const { lat, lon, headingDeg } = pointAlong(graph.line(arc), offsetM);
      pose = { lat, lon, headingDeg };
    },
  };
}
