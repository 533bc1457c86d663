import { RoadClass, RoadFlag, type RoadGraph, type RoadNetwork } from './types';

// Facts about an arc that come straight from the graph's arrays, without decoding its `Road`.

export function classOf(graph: RoadGraph, arc: number): number {
  return graph.typeClass[graph.edgeType[arc >> 1]];
}

export function flagsOf(graph: RoadGraph, arc: number): number {
  return graph.typeFlags[graph.edgeType[arc >> 1]];
}

/** Whether the arc has any of these `RoadFlag`s. */
export function hasFlag(graph: RoadGraph, arc: number, flags: number): boolean {
  return (graph.typeFlags[graph.edgeType[arc >> 1]] & flags) !== 0;
}

export const isRamp = (graph: RoadGraph, arc: number) => hasFlag(graph, arc, RoadFlag.ramp);
export const isTunnel = (graph: RoadGraph, arc: number) => hasFlag(graph, arc, RoadFlag.tunnel);

export function isOneWay(graph: RoadGraph, arc: number): boolean {
  return graph.isDrivable(arc) !== graph.isDrivable(arc ^ 1);
}

/** Posted or assumed, before any speed camera has had its say. */
export function mappedLimitKmh(graph: RoadGraph, arc: number): number {
  return graph.typeLimitKmh[graph.edgeType[arc >> 1] * 2 + (arc & 1)];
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

/** From the end of one arc to the start of another: -180 (left) up to 180 (right). */
export function turnBetween({ arcHeading }: RoadNetwork, from: number, to: number): number {
  return ((((arcHeading[to] - arcHeading[from ^ 1]) & 255) - 128) * 360) / 256;
}

/** The same, to either side. */
export function bendDeg(graph: RoadNetwork, from: number, to: number): number {
  return Math.abs(turnBetween(graph, from, to));
}

/** A freeway's or an expressway's own carriageway, not a ramp. */
export function isMainLine(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) <= RoadClass.trunk && !(flagsOf(graph, arc) & RoadFlag.ramp);
}
