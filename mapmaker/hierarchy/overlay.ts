import { METRICS, UNREACHABLE } from '@shunlu/engine/routing/costs';

// An edge is its far node, then its costs by metric outwards, then its costs by metric inwards.
export const OUT = 1;
export const IN = OUT + METRICS.length;
export const EDGE_SIZE = IN + METRICS.length;

/** The graph of the nodes not yet contracted, with their shortcuts. Each edge is kept at both ends. */
export class Overlay {
  /** Node n's edges are `cells[first[n]]` up to `end[n]`. The array is replaced as it grows. */
  cells: Int32Array;
  readonly first: Int32Array;
  readonly end: Int32Array;
  private readonly roomEnd: Int32Array;
  private used: number;

  /** `firstArc` tells how much room each node needs to begin with. */
  constructor(firstArc: Uint32Array) {
    const starts = Int32Array.from(firstArc, (index) => index * EDGE_SIZE);
    this.first = starts.slice(0, -1);
    this.end = starts.slice(0, -1);
    this.roomEnd = starts.slice(1);
    this.used = starts[starts.length - 1];
    this.cells = new Int32Array(this.used * 2);
  }

  degree(node: number): number {
    return (this.end[node] - this.first[node]) / EDGE_SIZE;
  }

  /** Joins two nodes, or lowers the costs between them. Both lists are by metric. */
  connect(a: number, b: number, forward: ArrayLike<number>, backward: ArrayLike<number>): void {
    this.lower(a, b, forward, backward);
    this.lower(b, a, backward, forward);
  }

  /** Takes a node out of its neighbours' lists. Its own list stays, as its edges up the hierarchy. */
  detach(node: number): void {
    const { cells, first, end } = this;
    for (let edge = first[node]; edge < end[node]; edge += EDGE_SIZE) {
      const other = cells[edge];
      const back = this.find(other, node);
      end[other] -= EDGE_SIZE;
      for (let i = 0; i < EDGE_SIZE; i++) cells[back + i] = cells[end[other] + i];
    }
  }

  private find(node: number, other: number): number {
    let edge = this.first[node];
    while (edge < this.end[node] && this.cells[edge] !== other) edge += EDGE_SIZE;
    return edge;
  }

  private lower(node: number, other: number, out: ArrayLike<number>, back: ArrayLike<number>) {
    let edge = this.find(node, other);
    if (edge === this.end[node]) {
      if (edge === this.roomEnd[node]) this.makeRoom(node);
      edge = this.end[node];
      this.end[node] += EDGE_SIZE;
      this.cells.fill(UNREACHABLE, edge, edge + EDGE_SIZE)[edge] = other;
    }
    const { cells } = this;
    for (let metric = 0; metric < METRICS.length; metric++) {
      cells[edge + OUT + metric] = Math.min(cells[edge + OUT + metric], out[metric]);
      cells[edge + IN + metric] = Math.min(cells[edge + IN + metric], back[metric]);
    }
  }

  private makeRoom(node: number) {
    const size = this.end[node] - this.first[node];
    const room = size * 2 + EDGE_SIZE;
    if (this.used + room > this.cells.length) {
      const grown = new Int32Array((this.used + room) * 2);
      grown.set(this.cells);
      this.cells = grown;
    }
    this.cells.copyWithin(this.used, this.first[node], this.end[node]);
    this.first[node] = this.used;
    this.end[node] = this.used + size;
    this.roomEnd[node] = this.used += room;
  }
}
