import { hasFlag } from '@shunlu/engine/graph/arcs';
import { NodeFlag, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';

/** A network of public roads this large stands on its own, even if only a gate leads to it. */
const TOWN_EDGES = 500;

/** The sets of edges that are joined without a `skipped` edge or a node with any of the `stops`. */
function networksOf(graph: RoadGraph, skipped: Uint8Array, stops: number): number[][] {
  const { firstArc, nodeArcs, nodeFlags, arcHead } = graph;
  const seen = skipped.slice();
  const networks: number[][] = [];
  for (let start = 0; start < graph.edgeCount; start++) {
    if (seen[start]) continue;
    seen[start] = 1;
    const edges = [start];
    for (let end = 0; end < edges.length * 2; end++) {
      const node = arcHead[edges[end >> 1] * 2 + (end & 1)];
      if (nodeFlags[node] & stops) continue;
      for (let i = firstArc[node]; i < firstArc[node + 1]; i++) {
        const edge = nodeArcs[i] >> 1;
        if (!seen[edge]) edges.push(edge);
        seen[edge] = 1;
      }
    }
    networks.push(edges);
  }
  return networks;
}

/**
 * Marks the edges that are not for through traffic: private, permit and destination-only roads, and
 * the untagged roads that lie behind them or behind gates, such as the car parks of a campus.
 * A car pays once to enter such an enclave, and then moves freely inside it.
 */
export function findEnclaves(graph: RoadGraph): Uint8Array {
  const none = new Uint8Array(graph.edgeCount);
  const islandOf = new Uint32Array(graph.edgeCount);
  networksOf(graph, none, NodeFlag.blocked).forEach((edges, island) => {
    for (const edge of edges) islandOf[edge] = island;
  });

  const inEnclave = none.map((_, edge) => (hasFlag(graph, edge * 2, RoadFlag.endsOnly) ? 1 : 0));
  const networks = networksOf(graph, inEnclave, NodeFlag.gate | NodeFlag.blocked);
  // However small an island is, its largest network lies behind nothing.
  const served = new Set<number>();
  for (const edges of networks.sort((a, b) => b.length - a.length)) {
    const island = islandOf[edges[0]];
    if (served.has(island) && edges.length < TOWN_EDGES) {
      for (const edge of edges) inEnclave[edge] = 1;
    }
    served.add(island);
  }
  return inEnclave;
}
