import { flagsOf } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';

export function hasFlag(graph: RoadGraph, arc: number, flags: number): boolean {
  return (flagsOf(graph, arc) & flags) !== 0;
}

export function mappedLimitKmh(graph: RoadGraph, arc: number): number {
  return graph.typeLimitKmh[graph.edgeType[arc >> 1] * 2 + (arc & 1)];
}

/** How far a car turns, to either side, from the end of one arc onto the next. */
export function bendDeg(graph: RoadGraph, from: number, to: number): number {
  const turn = (graph.arcHeading[to] - graph.arcHeading[from ^ 1]) & 255;
  return (Math.abs(turn - 128) * 360) / 256;
}
