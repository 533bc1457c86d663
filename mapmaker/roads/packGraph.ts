import { packColumns } from '@shunlu/engine/format/columns';
import { measureLine, pointAlong, type Line } from '@shunlu/engine/geo/line';
import { bearingDeg, turnDeg } from '@shunlu/engine/geo/point';
import { GRAPH_LAYOUT } from '@shunlu/engine/graph/layout';
import type { CutRoads } from './edges';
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

export function packGraph(roads: RoadWays, { edges, nodeVertices }: CutRoads): Uint8Array {
  const nodeCount = nodeVertices.length;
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
