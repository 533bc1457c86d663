import { LRUCache } from 'lru-cache';
import { PackageError, type ByteSource } from '../format/bytes';
import { openColumns } from '../format/columns';
import { measureLine, nearestOnLine, type Line } from '../geo/line';
import {
  METRES_PER_DEGREE_LAT,
  UNITS_PER_DEGREE,
  metresPerDegreeLon,
  type LatLon,
} from '../geo/point';
import { openBoxTree } from './boxTree';
import { GRAPH_LAYOUT, SHAPES_LAYOUT } from './layout';
import type { EdgeHit, RoadNetwork } from './types';

/** Enough for a route the length of the island and the roads beside it. */
const CACHED_LINES = 4096;

/** Opens the `roadGraph` and `roadShapes` sections. */
export function openNetwork(graphSection: ByteSource, shapesSection: ByteSource): RoadNetwork {
  const graph = openColumns(GRAPH_LAYOUT, graphSection);
  const shapes = openColumns(SHAPES_LAYOUT, shapesSection);
  const edgeCount = graph.edgeLengthDm.length;
  const firstArc = graph.firstArc.read();
  const nodeArcs = graph.nodeArcs.read();
  const arcHead = graph.arcHead.read();
  const nodePoints = shapes.nodePoints.read();
  const firstStep = shapes.firstStep.read();
  const steps = shapes.steps.read();
  const edgesInBox = openBoxTree(shapes.boxTree.read(), edgeCount);
  const lines = new LRUCache<number, Line>({ max: CACHED_LINES });

  function stepsEnd(edge: number): number {
    const end = firstStep[edge + 1];
    if (end <= steps.length && end >= firstStep[edge]) return end;
    throw new PackageError('damaged', 'the map has no such road');
  }

  function appendShape(arc: number, out: number[]): void {
    const start = firstStep[arc >> 1];
    const end = stepsEnd(arc >> 1);
    const origin = arcHead[arc | 1] * 2;
    let lat = nodePoints[origin];
    let lon = nodePoints[origin + 1];
    if (arc & 1) {
      for (let i = start; i < end; i += 2) {
        lat += steps[i];
        lon += steps[i + 1];
      }
      for (let i = end - 2; i >= start; i -= 2) {
        out.push(lat, lon);
        lat -= steps[i];
        lon -= steps[i + 1];
      }
    } else {
      for (let i = start; i < end; i += 2) out.push((lat += steps[i]), (lon += steps[i + 1]));
    }
    const head = arcHead[arc] * 2;
    out.push(nodePoints[head], nodePoints[head + 1]);
  }

  function nodePoint(node: number): LatLon {
    return {
      lat: nodePoints[node * 2] / UNITS_PER_DEGREE,
      lon: nodePoints[node * 2 + 1] / UNITS_PER_DEGREE,
    };
  }

  function line(arc: number): Line {
    const cached = lines.get(arc);
    if (cached) return cached;
    const units: number[] = [];
    appendShape(arc, units);
    const points = [nodePoint(arcHead[arc ^ 1])];
    for (let i = 0; i < units.length; i += 2) {
      points.push({ lat: units[i] / UNITS_PER_DEGREE, lon: units[i + 1] / UNITS_PER_DEGREE });
    }
    const measured = measureLine(points);
    lines.set(arc, measured);
    return measured;
  }

  /** Works on the stored numbers, so that no line is made for the many edges that are too far. */
  function passesWithin(edge: number, lat: number, lon: number, lonScale: number, reach: number) {
    const end = stepsEnd(edge);
    const tail = arcHead[edge * 2 + 1] * 2;
    const head = arcHead[edge * 2] * 2;
    let y = nodePoints[tail] - lat;
    let x = (nodePoints[tail + 1] - lon) * lonScale;
    for (let i = firstStep[edge]; i <= end; i += 2) {
      const dy = i < end ? steps[i] : nodePoints[head] - lat - y;
      const dx = i < end ? steps[i + 1] * lonScale : (nodePoints[head + 1] - lon) * lonScale - x;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      const share = along < 0 ? 0 : along > 1 ? 1 : along;
      const east = x + dx * share;
      const north = y + dy * share;
      if (east * east + north * north <= reach * reach) return true;
      x += dx;
      y += dy;
    }
    return false;
  }

  function edgesNear(point: LatLon, radiusM: number, wanted?: (edge: number) => boolean) {
    const lat = point.lat * UNITS_PER_DEGREE;
    const lon = point.lon * UNITS_PER_DEGREE;
    const lonScale = metresPerDegreeLon(point.lat) / METRES_PER_DEGREE_LAT;
    const reach = (radiusM / METRES_PER_DEGREE_LAT) * UNITS_PER_DEGREE;
    const across = reach / lonScale;
    const candidates = edgesInBox(lat - reach, lon - across, lat + reach, lon + across);
    const hits: EdgeHit[] = [];
    for (let i = 0; i < candidates.length; i++) {
      const edge = candidates[i];
      if ((wanted && !wanted(edge)) || !passesWithin(edge, lat, lon, lonScale, reach)) continue;
      hits.push(Object.assign(nearestOnLine(line(edge * 2), point), { edge }));
    }
    return hits.sort((a, b) => a.distanceM - b.distanceM || a.edge - b.edge);
  }

  return {
    nodeCount: firstArc.length - 1,
    edgeCount,
    firstArc,
    nodeArcs,
    arcHead,
    arcHeading: graph.arcHeading.read(),
    edgeLengthDm: graph.edgeLengthDm.read(),
    edgeBend: graph.edgeBend.read(),
    arcsFrom: (node) => nodeArcs.subarray(firstArc[node], firstArc[node + 1]),
    nodePoint,
    line,
    appendShape,
    edgesNear,
  };
}
