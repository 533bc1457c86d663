import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';

export function hasFlag(graph: RoadGraph, arc: number, flags: number): boolean {
  return (graph.typeFlags[graph.edgeType[arc >> 1]] & flags) !== 0;
}

export function classOf(graph: RoadGraph, arc: number): number {
  return graph.typeClass[graph.edgeType[arc >> 1]];
}

export function levelOf(graph: RoadGraph, arc: number): number {
  return graph.typeLevel[graph.edgeType[arc >> 1]];
}

export function mappedLimitKmh(graph: RoadGraph, arc: number): number {
  return graph.typeLimitKmh[graph.edgeType[arc >> 1] * 2 + (arc & 1)];
}

/** A carriageway of a freeway or an expressway, as opposed to its ramps and to streets. */
export function isMainLine(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) <= RoadClass.trunk && !hasFlag(graph, arc, RoadFlag.ramp);
}

/** How far a car turns, to either side, from the end of one arc onto the next. */
export function bendDeg(graph: RoadGraph, from: number, to: number): number {
  const turn = (graph.arcHeading[to] - graph.arcHeading[from ^ 1]) & 255;
  return (Math.abs(turn - 128) * 360) / 256;
}
