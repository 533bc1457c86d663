import { distanceM } from '@shunlu/engine/geo/point';
import { MAX_EDGE_POINTS } from '@shunlu/engine/graph/layout';
import { NodeFlag, RoadClass } from '@shunlu/engine/graph/types';
import type { OsmNode } from '../osm/feature';
import { IdIndex } from '../osm/idIndex';
import { hilbertOrder } from './hilbert';
import { barrierFlag, isTimedBarrier } from './tags/access';
import { assumedLimitKmh } from './tags/limits';
import type { RoadWay, RoadWays } from './ways';

/** Its length is stored in 16 bits of decimetres. */
const MAX_EDGE_M = 6500;
/** A signal that is mapped at its stop line belongs to a junction this close. */
const SIGNAL_REACH_M = 30;

/** The part of a way between two of its vertices, which are the nodes `tail` and `head`. */
export interface Edge {
  way: RoadWay;
  first: number;
  last: number;
  tail: number;
  head: number;
}

export interface CutRoads {
  /** In an order that keeps neighbours together, as are the nodes. */
  edges: Edge[];
  /** A vertex at each node, and the node's id in OpenStreetMap. */
  nodeVertices: number[];
  nodeIds: number[];
  nodeFlags: number[];
}

function findShared(ids: Float64Array): IdIndex {
  const sorted = ids.toSorted();
  const shared = new IdIndex();
  for (let i = 1; i < sorted.length; i++) {
    if (sorted[i] === sorted[i - 1] && sorted[i] !== sorted[i + 1]) shared.add(sorted[i]);
  }
  shared.seal();
  return shared;
}

function nearestCut(roads: RoadWays, isCut: Uint8Array, vertex: number): number {
  const awayM = (other: number) => distanceM(roads.point(vertex), roads.point(other));
  const [before, after] = [isCut.lastIndexOf(1, vertex), isCut.indexOf(1, vertex)];
  const nearest = awayM(before) < awayM(after) ? before : after;
  return awayM(nearest) <= SIGNAL_REACH_M ? nearest : vertex;
}

/** Finds the vertices that become nodes, and the flags that each brings to its node. */
function findCuts(roads: RoadWays, sharedAt: Int32Array, tagged: Map<number, OsmNode>) {
  const isCut = Uint8Array.from(sharedAt, (index) => (index < 0 ? 0 : 1));
  const flags = new Uint8Array(isCut.length);
  for (const way of roads.ways) {
    const { first, last, profile } = way;
    const limitAt = (vertex: number) => assumedLimitKmh(profile, roads.point(vertex));
    isCut[first] = isCut[last] = 1;
    for (let vertex = first; vertex <= last; vertex++) {
      const isFreeway = profile.roadClass === RoadClass.motorway;
      if (isFreeway && vertex < last && limitAt(vertex) !== limitAt(vertex + 1)) isCut[vertex] = 1;
      const tags = tagged.get(roads.ids.values[vertex])?.tags;
      if (!tags) continue;
      flags[vertex] |= barrierFlag(tags, profile.roadClass <= RoadClass.tertiary);
      if (tags.highway === 'traffic_signals') {
        flags[nearestCut(roads, isCut, vertex)] |= NodeFlag.signal;
      }
      if (flags[vertex] || isTimedBarrier(tags)) isCut[vertex] = 1;
    }
  }
  return { isCut, flags };
}

function cutWay(roads: RoadWays, way: RoadWay, isCut: Uint8Array, edges: Edge[]): void {
  const add = (first: number, last: number) => edges.push({ way, first, last, tail: 0, head: 0 });
  const ids = roads.ids.values;
  let first = way.first;
  let lengthM = 0;
  for (let vertex = first + 1; vertex <= way.last; vertex++) {
    const stepM = distanceM(roads.point(vertex - 1), roads.point(vertex));
    if (lengthM + stepM > MAX_EDGE_M || vertex - first >= MAX_EDGE_POINTS) {
      add(first, vertex - 1);
      [first, lengthM] = [vertex - 1, 0];
    }
    lengthM += stepM;
    if (!isCut[vertex]) continue;
    if (ids[first] === ids[vertex]) add(first, (first = (first + vertex) >> 1));
    add(first, vertex);
    [first, lengthM] = [vertex, 0];
  }
}

/** Cuts ways into edges wherever they meet, and at barriers, signals and changes of limit. */
export function cutRoads(roads: RoadWays, tagged: Map<number, OsmNode>): CutRoads {
  const ids = roads.ids.view();
  const shared = findShared(ids);
  const sharedAt = Int32Array.from(ids, (id) => shared.indexOf(id));
  const { isCut, flags } = findCuts(roads, sharedAt, tagged);
  const unordered: Edge[] = [];
  for (const way of roads.ways) cutWay(roads, way, isCut, unordered);

  const edges = hilbertOrder(unordered, ({ first, last }) => roads.point((first + last) >> 1));
  const nodeVertices: number[] = [];
  const nodeFlags: number[] = [];
  const [nodeOfShared, nodeOfVertex] = [0, 1].map(() => new Int32Array(ids.length).fill(-1));
  const nodeAt = (vertex: number) => {
    const isShared = sharedAt[vertex] >= 0;
    const [nodes, index] = isShared ? [nodeOfShared, sharedAt[vertex]] : [nodeOfVertex, vertex];
    if (nodes[index] < 0) {
      nodes[index] = nodeVertices.push(vertex) - 1;
      nodeFlags.push(0);
    }
    const node = nodes[index];
    nodeFlags[node] |= flags[vertex];
    return node;
  };
  for (const edge of edges) {
    edge.tail = nodeAt(edge.first);
    edge.head = nodeAt(edge.last);
  }
  return { edges, nodeVertices, nodeIds: nodeVertices.map((vertex) => ids[vertex]), nodeFlags };
}
