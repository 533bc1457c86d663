import type { RoadGraph } from '@shunlu/engine/graph/types';

/** Cells of about 500 m. A node is judged by the nine around it, which cover 2.5 km². */
const CELLS_PER_DEGREE = 200;
const ROW = 360 * CELLS_PER_DEGREE;
const AROUND = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);
/** Between the farmland of the western plain and the middle of a small town. */
const TOWN_JUNCTIONS = 200;

/** Gives the test of whether a node is in a built-up area, by how thickly junctions lie about it. */
export function townFinder(graph: RoadGraph): (node: number) => boolean {
  const cells = new Int32Array(graph.nodeCount);
  const junctions = new Map<number, number>();
  for (let node = 0; node < graph.nodeCount; node++) {
    const { lat, lon } = graph.nodePoint(node);
    const cell = Math.floor(lat * CELLS_PER_DEGREE) * ROW + Math.floor(lon * CELLS_PER_DEGREE);
    cells[node] = cell;
    if (graph.arcsFrom(node).length > 2) junctions.set(cell, (junctions.get(cell) ?? 0) + 1);
  }
  return (node) =>
    AROUND.reduce((sum, step) => sum + (junctions.get(cells[node] + step) ?? 0), 0) >=
    TOWN_JUNCTIONS;
}
