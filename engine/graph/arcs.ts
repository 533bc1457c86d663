import { RoadClass, RoadFlag, type RoadGraph, type RoadNetwork } from './types';

// Facts about an arc that come straight from the graph's arrays, without decoding its `Road`.

export function classOf(graph: RoadGraph, arc: number): number {
  return graph.typeClass[graph.edgeType[arc >> 1]];
}

export function flagsOf(graph: RoadGraph, arc: number): number {
  return graph.typeFlags[graph.edgeType[arc >> 1]];
}

export function levelOf(graph: RoadGraph, arc: number): number {
  return graph.typeLevel[graph.edgeType[arc >> 1]];
}

export function lengthOfM(graph: RoadNetwork, arc: number): number {
  return graph.edgeLengthDm[arc >> 1] / 10;
}

export function startHeadingDeg(graph: RoadNetwork, arc: number): number {
  return (graph.arcHeading[arc] * 360) / 256;
}

export function endHeadingDeg(graph: RoadNetwork, arc: number): number {
  return ((graph.arcHeading[arc ^ 1] ^ 128) * 360) / 256;
}

/** A freeway's or an expressway's own carriageway, not a ramp. */
export function isMainLine(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) <= RoadClass.trunk && !(flagsOf(graph, arc) & RoadFlag.ramp);
}
