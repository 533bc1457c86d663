import FlatQueue from 'flatqueue';
import type { AverageZone } from '@shunlu/engine/alerts/cameras';
import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { lengthOfM } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import { isSameRoad } from './follow';
import type { CameraRecord } from './record';
import { spotsFor, type Spot } from './tie';

/** A mountain road can be this many times as long as the line between its ends. */
const MOST_DETOUR = 4;
const LONGEST_ZONE_M = 30_000;
/** A zone keeps to its road, however it winds, and doesn't take the lane that cuts a bend. */
const CHANGE_OF_ROAD_M = 500;
/** Ends that fit are worth a longer way between them. */
const MISFIT_WEIGHT = 10;

/** The carriageway from a zone's start to its end, if the map has one. */
export function traceZone(
  graph: RoadGraph,
  record: CameraRecord,
  end: LatLon
): { zone: AverageZone; entry: Spot; exit: Spot } | undefined {
  const entries = spotsFor(graph, record);
  const exits = spotsFor(graph, { ...record, ...end });
  const mostM = Math.min(LONGEST_ZONE_M, distanceM(record, end) * MOST_DETOUR);

  interface Trail {
    arc: number;
    entry: Spot;
    /** From the zone's start to the arc's. */
    startM: number;
    cost: number;
    before?: Trail;
    exit?: Spot;
  }
  const queue = new FlatQueue<Trail>();
  const push = (trail: Trail) => queue.push(trail, trail.cost);
  for (const entry of entries) {
    const startM = -entry.offsetM;
    push({ arc: entry.arc, entry, startM, cost: startM + entry.misfitM * MISFIT_WEIGHT });
  }

  const settled = new Set<number>();
  let trail = queue.pop();
  for (; trail && !trail.exit; trail = queue.pop()) {
    const { arc, entry, startM, cost } = trail;
    if (settled.has(arc) || startM > mostM) continue;
    settled.add(arc);
    const exit = exits.find((spot) => spot.arc === arc && startM + spot.offsetM > 0);
    if (exit) push({ ...trail, exit, cost: cost + exit.offsetM + exit.misfitM * MISFIT_WEIGHT });
    const lengthM = lengthOfM(graph, arc);
    for (const next of graph.arcsAfter(arc)) {
      const changeM = isSameRoad(graph, arc, next) ? 0 : CHANGE_OF_ROAD_M;
      push({
        arc: next,
        entry,
        startM: startM + lengthM,
        cost: cost + lengthM + changeM,
        before: trail,
      });
    }
  }
  if (!trail?.exit) return undefined;

  const { entry, exit } = trail;
  const arcs: number[] = [];
  for (let step: Trail | undefined = trail; step; step = step.before) arcs.unshift(step.arc);
  const limitKmh = record.limitKmh ?? graph.road(entry.arc).limitKmh;
  return {
    zone: { limitKmh, arcs, startOffsetM: entry.offsetM, endOffsetM: exit.offsetM },
    entry,
    exit,
  };
}
