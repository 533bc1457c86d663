import { PackageError } from '../format/bytes';
import type { Columns } from '../format/columns';
import { lastAtMost } from '../geo/line';
import { EDGES_PER_BLOCK, MAX_EDGE_POINTS, type SHAPES_LAYOUT } from './layout';

/** Unpacks positions into one array that it reuses, so that a search of many edges allocates nothing. */
export interface ShapeReader {
  /** Latitude and longitude, in millionths of a degree, of each point that was last read. */
  readonly units: Int32Array;
  readNode(node: number, at: number): void;
  /** Reads an edge from its first node to its last, and gives the number of values. */
  readEdge(edge: number): number;
}

export function openShapes(
  columns: Columns<typeof SHAPES_LAYOUT>,
  arcHead: Uint32Array
): ShapeReader {
  const nodeLow = columns.nodeLow.read();
  const runHigh = columns.runHigh.read();
  const runFirstNode = columns.runFirstNode.read();
  const blockStart = columns.blockStart.read();
  const edgeStart = columns.edgeStart.read();
  const steps = columns.steps.read();
  const units = new Int32Array(MAX_EDGE_POINTS * 2);
  let run = 0;

  function readNode(node: number, at: number): void {
    if (node < runFirstNode[run] || !(node < runFirstNode[run + 1])) {
      run = lastAtMost(runFirstNode, node);
    }
    units[at] = (runHigh[run * 2] << 16) | nodeLow[node * 2];
    units[at + 1] = (runHigh[run * 2 + 1] << 16) | nodeLow[node * 2 + 1];
  }

  function readEdge(edge: number): number {
    let at = blockStart[(edge / EDGES_PER_BLOCK) | 0] + edgeStart[edge];
    const end = blockStart[((edge + 1) / EDGES_PER_BLOCK) | 0] + edgeStart[edge + 1];
    if (!(end - at <= MAX_EDGE_POINTS * 6)) {
      throw new PackageError('damaged', 'the map has no such road');
    }
    readNode(arcHead[edge * 2 + 1], 0);
    let count = 2;
    while (at < end) {
      let value = steps[at++];
      if (value >= 0x80) value += (steps[at++] << 7) - 0x80;
      if (value >= 0x4000) value += (steps[at++] << 14) - 0x4000;
      units[count] = units[count - 2] + ((value >> 1) ^ -(value & 1));
      count++;
    }
    readNode(arcHead[edge * 2], count);
    return count + 2;
  }

  return { units, readNode, readEdge };
}
