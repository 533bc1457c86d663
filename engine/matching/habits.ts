import {
  bendDeg,
  classOf,
  hasFlag,
  isMainLine,
  isRamp,
  isTunnel,
  levelOf,
  mappedLimitKmh,
} from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';

// What drivers tend to do, as costs: each 1 makes a thing about a third as likely.

export const LEAVE_ROUTE_COST = 9;
export const TURN_ROUND_COST = 7;
/** Appearing on a road that no candidate leads to. This is what lets a wrong match heal. */
export const JUMP_COST = 12;
export const DECK_JUMP_COST = 4;
/** A route was planned from a guess at the car's road, so at first it is only a hint. */
export const BESIDE_NEW_ROUTE_COST = 2;

const MINOR_FLAGS = RoadFlag.premises | RoadFlag.endsOnly;

function isMinor(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) >= RoadClass.alley || hasFlag(graph, arc, MINOR_FLAGS);
}

/** Most cars go straight on, and keep to the bigger road. */
export function turningCost(graph: RoadGraph, from: number, to: number): number {
  const bend = bendDeg(graph, from, to);
  let cost = bend > 150 ? 4 : Math.min(1.5, Math.max(0, bend - 15) / 30);
  if (isRamp(graph, to) && !isRamp(graph, from)) {
    cost += isMainLine(graph, from) ? 1 : 0.3;
  } else if (isMinor(graph, to) && !isMinor(graph, from)) cost += 2;
  else if (classOf(graph, to) > classOf(graph, from) && !isRamp(graph, from)) {
    cost += 0.7;
  }
  return cost;
}

/** For a car of which nothing is known but that it is near this road. */
export function firstGuessCost(graph: RoadGraph, arc: number): number {
  return (
    (isMinor(graph, arc) ? 0.3 : 0) +
    (isRamp(graph, arc) ? 1 : 0) +
    (levelOf(graph, arc) === 0 ? 0 : 0.3)
  );
}

/** Speeding far beyond a street's limit is rare. A crawl on a main line is only a little so. */
function paceCost(graph: RoadGraph, arc: number, speedMs: number): number {
  const speedKmh = speedMs * 3.6;
  const tooFast = Math.min(7, Math.max(0, speedKmh - mappedLimitKmh(graph, arc) - 5) / 5);
  if (isMainLine(graph, arc)) {
    return tooFast / 4 + Math.min(1.8, Math.max(0, 55 - speedKmh) / 12);
  }
  // A car is still at the main line's speed well into a ramp.
  return isRamp(graph, arc) ? tooFast / 4 : tooFast;
}

/** How odd it is for a car on this road to have this speed, or to get a fix at all. */
export function oddnessCost(graph: RoadGraph, arc: number, speedMs: number): number {
  return paceCost(graph, arc, speedMs) + (isTunnel(graph, arc) ? 1.5 : 0);
}
