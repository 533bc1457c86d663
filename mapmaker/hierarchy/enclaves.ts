import { flagsOf } from '@shunlu/engine/graph/arcs';
import { NodeFlag, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';

/** A network of public roads this large stands on its own, as a small island's does. */
const TOWN_EDGES = 500;

/**
 * Marks the edges that are not for through traffic: private, permit and destination-only roads, and
 * the untagged roads that lie behind them or behind gates, such as the car parks of a campus.
 * A car pays once to enter such an enclave, and then moves freely inside it.
 */
export function findEnclaves(graph: RoadGraph): Uint8Array {
  const { firstArc, nodeArcs, nodeFlags, arcHead } = graph;
  const inEnclave = new Uint8Array(graph.edgeCount).map((_, edge) =>
    flagsOf(graph, edge * 2) & RoadFlag.endsOnly ? 1 : 0
  );
  const seen = inEnclave.slice();

  /** The public edges joined to one, and whether a gate or a private road leads from them. */
  function flood(start: number) {
    const edges = [start];
    let fenced = false;
    seen[start] = 1;
    for (let end = 0; end < edges.length * 2; end++) {
      const node = arcHead[edges[end >> 1] * 2 + (end & 1)];
      if (nodeFlags[node] & NodeFlag.gate) fenced = true;
      if (nodeFlags[node] & (NodeFlag.gate | NodeFlag.blocked)) continue;
      for (let i = firstArc[node]; i < firstArc[node + 1]; i++) {
        const edge = nodeArcs[i] >> 1;
        if (inEnclave[edge]) fenced = true;
        if (seen[edge]) continue;
        seen[edge] = 1;
        edges.push(edge);
      }
    }
    return { edges, fenced };
  }

  const networks = [];
  for (let edge = 0; edge < graph.edgeCount; edge++) if (!seen[edge]) networks.push(flood(edge));
  networks.sort((a, b) => b.edges.length - a.edges.length);
  for (const { edges, fenced } of networks.slice(1)) {
    if (fenced && edges.length < TOWN_EDGES) for (const edge of edges) inEnclave[edge] = 1;
  }
  return inEnclave;
}
