import { RoadFlag, type RoadGraph } from '../graph/types';

// The one formula for what a road costs, used by both the hierarchy's builder and the search. Its
// figures travel in the package, so the two can never disagree. Costs are whole tenths of a second.

export const COST_PER_SECOND = 10;

// What a route must keep off counts in the high bits, where it outweighs any amount of time.
/** For each tolled arc, when tolls are avoided: 29 hours. */
export const TOLL_COST = 1 << 20;
/** For going into or out of roads that are not for through traffic. Never paid to save a toll. */
export const BARRIER_COST = 1 << 26;
export const UNREACHABLE = 1 << 30;

/** `quick` is time, plus enough to keep out of short cuts. `easy` adds a liking for good roads. */
export const METRICS = ['quick', 'easy'] as const;
export type Metric = (typeof METRICS)[number];

/** `time` is what a trip really takes. */
export const MEASURES = [...METRICS, 'time'] as const;
export type Measure = (typeof MEASURES)[number];

/** Each end of an edge is one of this many kinds, so the two fit in a byte. */
export const END_KINDS = 16;

export interface CostTable {
  /** Seconds for a straight metre, at `type * 2 + (arc & 1)`. */
  pace: Float32Array;
  /** What each unit of `edgeBend` adds to the pace, by type. */
  bendPace: Float32Array;
  /** By kind of end. A junction's delay is split between the edge before it and the edge after. */
  endCost: Int32Array;
}

export interface RoadCosts {
  /** From one end of an arc to the other, without the ends. */
  drive(arc: number): number;
  /** The end at which an arc starts. Its other end is `entry(arc ^ 1)`. */
  entry(arc: number): number;
  /** The drive and both ends. */
  whole(arc: number): number;
}

/** `edgeEnds` has the kind of each edge's first end in its low four bits, and its last in the high. */
export function roadCosts(graph: RoadGraph, edgeEnds: Uint8Array, table: CostTable): RoadCosts {
  const { edgeType, edgeLengthDm, edgeBend } = graph;
  const { pace, bendPace, endCost } = table;
  const bothEnds = new Int32Array(END_KINDS ** 2).map((_, i) => endCost[i & 15] + endCost[i >> 4]);

  const drive = (arc: number) => {
    const edge = arc >> 1;
    const type = edgeType[edge];
    const secondsPerM = pace[type * 2 + (arc & 1)] + edgeBend[edge] * bendPace[type];
    return (edgeLengthDm[edge] * secondsPerM + 0.5) | 0;
  };
  return {
    drive,
    entry: (arc) => endCost[(edgeEnds[arc >> 1] >> ((arc & 1) * 4)) & 15],
    whole: (arc) => drive(arc) + bothEnds[edgeEnds[arc >> 1]],
  };
}

/** Gantries stand over the main line, so a ramp by itself costs nothing whatever its tags say. */
export function isTolled(flags: number): boolean {
  return (flags & (RoadFlag.tolled | RoadFlag.ramp)) === RoadFlag.tolled;
}
