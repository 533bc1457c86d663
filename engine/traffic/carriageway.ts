import { nearestOnLine } from '../geo/line';
import { bearingDeg, distanceM, turnDeg, type LatLon } from '../geo/point';
import { classOf, isMainLine, lengthOfM } from '../graph/arcs';
import { RoadClass, type RoadGraph } from '../graph/types';
import type { CameraStatus } from './cameraStatus';

/** A camera stands beside its road, but a bare record may have its position to only two decimals. */
const BESIDE_ROAD_M = 100;
const ROUNDED_POSITION_M = 800;
/** A line between a record's ends tells the direction at its point less well than its heading does. */
const HEADING_SPREAD_DEG = 50;
const CHORD_SPREAD_DEG = 90;
/** Where roads cross, the one with the record's number wins unless it is this much further away. */
const OTHER_NUMBER_M = 40;
/** The entrance of an interchange comes within this distance of its exit. */
const INTERCHANGE_M = 1500;
/** Longer than any stretch between two interchanges. */
const LONGEST_STRETCH_M = 40_000;
/** A record's end lies on a road that passes this close to it. */
const AT_END_M = 300;

/** Walks with the traffic, or against it. Either way, arcs are named as they are driven. */
const AHEAD = 0;
const BEHIND = 1;
type Side = typeof AHEAD | typeof BEHIND;

function nearestArc(graph: RoadGraph, status: CameraStatus): number | undefined {
  const { from, to } = status;
  const headingDeg = status.headingDeg ?? (from && to && bearingDeg(from, to));
  const number = /\d+甲?/.exec(status.roadName)?.[0];
  const spreadDeg = status.headingDeg === undefined ? CHORD_SPREAD_DEG : HEADING_SPREAD_DEG;
  // A record with ends comes from a road's own shape. If no road is there, the map lacks it.
  for (const radiusM of from && to ? [BESIDE_ROAD_M] : [BESIDE_ROAD_M, ROUNDED_POSITION_M]) {
    let best: number | undefined;
    let least = Infinity;
    for (const hit of graph.edgesNear(status, radiusM, (edge) => isMainLine(graph, edge * 2))) {
      for (const arc of [hit.edge * 2, hit.edge * 2 + 1].filter(graph.isDrivable)) {
        const roadDeg = hit.headingDeg + (arc & 1) * 180;
        if (headingDeg !== undefined && Math.abs(turnDeg(headingDeg, roadDeg)) >= spreadDeg)
          continue;
        // On a road drawn as one line, the nearest carriageway is the one with the camera on its right.
        const farSide = graph.isDrivable(arc ^ 1) && turnDeg(roadDeg, bearingDeg(hit, status)) < 0;
        const otherNumber = number !== undefined && !graph.road(arc).refs.includes(number);
        const score = hit.distanceM + (farSide ? 1 : 0) + (otherNumber ? OTHER_NUMBER_M : 0);
        if (score < least) [best, least] = [arc, score];
      }
    }
    if (best !== undefined) return best;
  }
  return undefined;
}

/** The proper roads at one end of an arc, as the arcs that would continue it on that side. */
function roadsBeyond(graph: RoadGraph, arc: number, side: Side): number[] {
  return Array.from(graph.arcsFrom(graph.arcHead[arc ^ side]), (arm) => arm ^ side).filter(
    (other) => other !== (arc ^ 1) && classOf(graph, other) <= RoadClass.tertiary
  );
}

const carriesOn = (graph: RoadGraph, arc: number) =>
  graph.isDrivable(arc) && isMainLine(graph, arc);

/** The arcs beyond `arc` up to the next interchange, given the metres already in the stretch. */
function toInterchange(graph: RoadGraph, arc: number, side: Side, stretchM: number): number[] {
  const arcs: number[] = [];
  for (let at = arc; stretchM < LONGEST_STRETCH_M; stretchM += lengthOfM(graph, at) + 1) {
    const roads = roadsBeyond(graph, at, side);
    const onward = roads.filter(graph.isDrivable);
    if (onward.length !== 1 || !carriesOn(graph, onward[0])) break;
    // A stretch that begins at an exit goes on past the entrance of that same interchange.
    if (roads.length > 1 && (side === BEHIND || stretchM > INTERCHANGE_M)) break;
    arcs.push((at = onward[0]));
  }
  return arcs;
}

/** The arcs beyond `arc` that lie mostly before a record's end, taking whichever fork leads there. */
function toEnd(graph: RoadGraph, arc: number, side: Side, status: LatLon, end: LatLon) {
  const reachM = Math.min(distanceM(status, end) * 2 + INTERCHANGE_M, LONGEST_STRETCH_M);
  const trails = new Map([[arc, { arcs: [] as number[], goneM: 0 }]]);
  let best: number[] | undefined;
  let leastM = AT_END_M;
  for (const [at, { arcs, goneM }] of trails) {
    const line = graph.line(at);
    const hit = nearestOnLine(line, end);
    if (hit.distanceM < leastM) {
      const coveredM = side === AHEAD ? hit.offsetM : line.lengthM - hit.offsetM;
      best = coveredM * 2 >= line.lengthM ? arcs : arcs.slice(0, -1);
      leastM = hit.distanceM;
    }
    for (const next of goneM < reachM ? roadsBeyond(graph, at, side) : []) {
      if (trails.has(next) || !carriesOn(graph, next)) continue;
      trails.set(next, { arcs: [...arcs, next], goneM: goneM + lengthOfM(graph, next) });
    }
  }
  return best;
}

/**
 * The arcs that a record speaks for: one carriageway of a freeway or an expressway, from one
 * interchange to the next, or between the ends that it gives. None, if it is near no such road.
 */
export function carriagewayOf(graph: RoadGraph, status: CameraStatus): number[] {
  const arc = nearestArc(graph, status);
  if (arc === undefined) return [];
  const beyond = (side: Side, end: LatLon | undefined, stretchM: number) =>
    (end && toEnd(graph, arc, side, status, end)) ?? toInterchange(graph, arc, side, stretchM);
  const soFar = [...beyond(BEHIND, status.from, 0).reverse(), arc];
  const soFarM = soFar.reduce((sum, part) => sum + lengthOfM(graph, part), 0);
  return [...soFar, ...beyond(AHEAD, status.to, soFarM)];
}
