import { RoadFlag, type RoadGraph } from '../graph/types';

// The one formula for what a road costs, used by both the hierarchy's builder and the search. Its
// figures travel in the package, so the two can never disagree. Costs are whole tenths of a second.

export const COST_PER_SECOND = 10;

// What a route must keep off counts in the high bits, where it outweighs any amount of time.
/** For each tolled arc, when tolls are avoided: 116 hours. The longest track counts as 70. */
export const TOLL_COST = 1 << 22;
/**
 * For going into or out of roads that are not for through traffic. In and out is 32 tolled arcs,
 * as many as the longest run of freeway between interchanges.
 */
export const BARRIER_COST = 1 << 26;
export const UNREACHABLE = 1 << 30;

/** `quick` is time, plus enough to keep out of short cuts. `easy` adds a liking for good roads. */
export const METRICS = ['quick', 'easy'] as const;
export type Metric = (typeof METRICS)[number];

/** `time` is what a trip really takes. */
export const MEASURES = [...METRICS, 'time'] as const;
export type Measure = (typeof MEASURES)[number];

// An edge's setting is the kind of its first end in four bits, that of its last end in the next
// four, and then whether it is in a town.
export const END_KINDS = 16;
export const IN_TOWN = END_KINDS ** 2;

export interface CostTable {
  /** Seconds for a straight metre, at `type * 4 + (arc & 1)`, and two further on in a town. */
  pace: Float32Array;
  /** What each unit of `edgeBend` adds to the pace, by type. */
  bendPace: Float32Array;
  /** By kind of end, then again for towns. A car that passes a junction pays for two ends. */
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

export function roadCosts(graph: RoadGraph, edgeSetting: Uint16Array, table: CostTable): RoadCosts {
  const { edgeType, edgeLengthDm, edgeBend } = graph;
  const { pace, bendPace, endCost } = table;
  const oneEnd = (setting: number, end: number) =>
    endCost[((setting >> (end * 4)) & 15) + (setting & IN_TOWN ? END_KINDS : 0)];
  const bothEnds = new Int32Array(IN_TOWN * 2).map((_, i) => oneEnd(i, 0) + oneEnd(i, 1));

  const drive = (arc: number) => {
    const edge = arc >> 1;
    const type = edgeType[edge];
    const straight = pace[type * 4 + (arc & 1) + (edgeSetting[edge] & IN_TOWN ? 2 : 0)];
    return (edgeLengthDm[edge] * (straight + edgeBend[edge] * bendPace[type]) + 0.5) | 0;
  };
  return {
    drive,
    entry: (arc) => oneEnd(edgeSetting[arc >> 1], arc & 1),
    whole: (arc) => drive(arc) + bothEnds[edgeSetting[arc >> 1] & (IN_TOWN * 2 - 1)],
  };
}

/** A ramp is paid for only with the main line that it serves, whatever its tags say. */
export function isTolled(flags: number): boolean {
  return (flags & (RoadFlag.tolled | RoadFlag.ramp)) === RoadFlag.tolled;
}
