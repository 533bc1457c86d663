import { packColumns } from '@shunlu/engine/format/columns';
import { measureLine, pointAlong, type Line } from '@shunlu/engine/geo/line';
import {
  UNITS_PER_DEGREE,
  bearingDeg,
  boundsOf,
  turnDeg,
  type Bounds,
} from '@shunlu/engine/geo/point';
import { packBoxTree } from '@shunlu/engine/graph/boxTree';
import { GRAPH_LAYOUT, SHAPES_LAYOUT } from '@shunlu/engine/graph/layout';
import type { CutRoads, Edge } from './edges';
import type { RoadWays } from './ways';

/** A heading is taken over this much road, so that a kink at the junction doesn't decide it. */
const HEADING_BASE_M = 10;

/** The headings in which a line is entered at its start and at its end, in 256ths of a circle. */
function headingsOf(line: Line): number[] {
  const { points, lengthM } = line;
  return [
    bearingDeg(points[0], pointAlong(line, HEADING_BASE_M)),
    bearingDeg(points[points.length - 1], pointAlong(line, lengthM - HEADING_BASE_M)),
  ].map((degrees) => Math.round((degrees / 360) * 256) % 256);
}

function bendOf({ points, offsetsM, lengthM }: Line): number {
  let turned = 0;
  let heading: number | undefined;
  for (let i = 1; i < points.length; i++) {
    if (offsetsM[i] === offsetsM[i - 1]) continue;
    const next = bearingDeg(points[i - 1], points[i]);
    turned += Math.abs(turnDeg(heading ?? next, next));
    heading = next;
  }
  return turned === 0 ? 0 : Math.min(255, Math.round((turned / lengthM) * 100));
}

function packGraph(roads: RoadWays, edges: readonly Edge[], nodeCount: number): Uint8Array {
  const arcHead = new Uint32Array(edges.length * 2);
  const arcHeading = new Uint8Array(edges.length * 2);
  const edgeLengthDm: number[] = [];
  const edgeBend: number[] = [];
  edges.forEach(({ way, first, last, tail, head }, edge) => {
    const line = measureLine(roads.points(first, last));
    // Two nodes on one spot take their heading from the way on either side.
    const wider = () => roads.points(Math.max(way.first, first - 1), Math.min(way.last, last + 1));
    arcHeading.set(headingsOf(line.lengthM > 0 ? line : measureLine(wider())), edge * 2);
    arcHead[edge * 2] = head;
    arcHead[edge * 2 + 1] = tail;
    edgeLengthDm.push(Math.max(1, Math.round(line.lengthM * 10)));
    edgeBend.push(bendOf(line));
  });

  const firstArc = new Uint32Array(nodeCount + 1);
  for (const node of arcHead) firstArc[node + 1]++;
  for (let node = 0; node < nodeCount; node++) firstArc[node + 1] += firstArc[node];
  const free = firstArc.slice();
  const nodeArcs = new Uint32Array(arcHead.length);
  for (let arc = 0; arc < arcHead.length; arc++) nodeArcs[free[arcHead[arc ^ 1]]++] = arc;

  const columns = { firstArc, nodeArcs, arcHead, arcHeading, edgeLengthDm, edgeBend };
  return packColumns(GRAPH_LAYOUT, columns);
}

function packShapes(roads: RoadWays, edges: readonly Edge[], nodeCount: number) {
  const [lats, lons] = [roads.lats.values, roads.lons.values];
  const nodePoints = new Int32Array(nodeCount * 2);
  const boxes = new Int32Array(edges.length * 4);
  const firstStep = [0];
  const steps: number[] = [];
  edges.forEach(({ first, last, tail, head }, edge) => {
    nodePoints.set([lats[first], lons[first]], tail * 2);
    nodePoints.set([lats[last], lons[last]], head * 2);
    for (let v = first + 1; v < last; v++) steps.push(lats[v] - lats[v - 1], lons[v] - lons[v - 1]);
    firstStep.push(steps.length);
    const [west, south, east, north] = boundsOf(roads.points(first, last));
    const box = [south, west, north, east].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
    boxes.set(box, edge * 4);
  });
  const boxTree = packBoxTree(boxes);
  const [south, west, north, east] = boxTree.slice(-4).map((units) => units / UNITS_PER_DEGREE);
  const bounds: Bounds = [west, south, east, north];
  return {
    roadShapes: packColumns(SHAPES_LAYOUT, { nodePoints, firstStep, steps, boxTree }),
    bounds,
  };
}

export function packNetwork(roads: RoadWays, { edges, nodeIds }: CutRoads) {
  return {
    roadGraph: packGraph(roads, edges, nodeIds.length),
    ...packShapes(roads, edges, nodeIds.length),
  };
}
