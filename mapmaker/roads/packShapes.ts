import { packColumns } from '@shunlu/engine/format/columns';
import { UNITS_PER_DEGREE, type Bounds } from '@shunlu/engine/geo/point';
import { packBoxTree } from '@shunlu/engine/graph/boxTree';
import { EDGES_PER_BLOCK, SHAPES_LAYOUT } from '@shunlu/engine/graph/layout';
import { PbfWriter } from 'pbf';
import type { CutRoads } from './edges';
import type { RoadWays } from './ways';

function packNodes(roads: RoadWays, nodeVertices: readonly number[]) {
  const nodeLow = new Uint16Array(nodeVertices.length * 2);
  const runHigh: number[] = [];
  const runFirstNode: number[] = [];
  nodeVertices.forEach((vertex, node) => {
    const [lat, lon] = [roads.lats.values[vertex], roads.lons.values[vertex]];
    nodeLow[node * 2] = lat & 0xffff;
    nodeLow[node * 2 + 1] = lon & 0xffff;
    if (lat >> 16 === runHigh.at(-2) && lon >> 16 === runHigh.at(-1)) return;
    runHigh.push(lat >> 16, lon >> 16);
    runFirstNode.push(node);
  });
  return { nodeLow, runHigh, runFirstNode };
}

/** South, west, north and east of a run of vertices. */
function boxOf({ lats, lons }: RoadWays, first: number, last: number): number[] {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let vertex = first; vertex <= last; vertex++) {
    box[0] = Math.min(box[0], lats.values[vertex]);
    box[1] = Math.min(box[1], lons.values[vertex]);
    box[2] = Math.max(box[2], lats.values[vertex]);
    box[3] = Math.max(box[3], lons.values[vertex]);
  }
  return box;
}

export function boundsOfRoads(roads: RoadWays): Bounds {
  const box = boxOf(roads, 0, roads.ids.length - 1);
  const [south, west, north, east] = box.map((units) => units / UNITS_PER_DEGREE);
  return [west, south, east, north];
}

export function packShapes(roads: RoadWays, { edges, nodeVertices }: CutRoads): Uint8Array {
  const [lats, lons] = [roads.lats.values, roads.lons.values];
  const boxes = new Int32Array(edges.length * 4);
  const steps = new PbfWriter();
  const blockStart: number[] = [];
  const edgeStart: number[] = [];
  const markStart = () => {
    if (edgeStart.length % EDGES_PER_BLOCK === 0) blockStart.push(steps.pos);
    edgeStart.push(steps.pos - blockStart[blockStart.length - 1]);
  };
  edges.forEach(({ first, last }, edge) => {
    markStart();
    for (let vertex = first + 1; vertex < last; vertex++) {
      steps.writeSVarint(lats[vertex] - lats[vertex - 1]);
      steps.writeSVarint(lons[vertex] - lons[vertex - 1]);
    }
    boxes.set(boxOf(roads, first, last), edge * 4);
  });
  markStart();
  return packColumns(SHAPES_LAYOUT, {
    ...packNodes(roads, nodeVertices),
    blockStart,
    edgeStart,
    steps: steps.finish(),
    boxTree: packBoxTree(boxes),
  });
}
