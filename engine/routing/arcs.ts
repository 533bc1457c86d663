import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';

// Facts about an arc that come straight from the graph's arrays, without decoding its `Road`.

export function classOf(graph: RoadGraph, arc: number): number {
  return graph.typeClass[graph.edgeType[arc >> 1]];
}

export function flagsOf(graph: RoadGraph, arc: number): number {
  return graph.typeFlags[graph.edgeType[arc >> 1]];
}

export function lengthOfM(graph: RoadGraph, arc: number): number {
  return graph.edgeLengthDm[arc >> 1] / 10;
}

/** A freeway's or an expressway's carriageway: the roads that have live traffic. */
export function isMainLine(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) <= RoadClass.trunk && !(flagsOf(graph, arc) & RoadFlag.ramp);
}

/** Gantries stand over the main line, so a ramp by itself costs nothing whatever its tags say. */
export function isTolled(flags: number): boolean {
  return (flags & (RoadFlag.tolled | RoadFlag.ramp)) === RoadFlag.tolled;
}
