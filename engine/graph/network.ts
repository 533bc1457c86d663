import { LRUCache } from 'lru-cache';
import type { ByteSource } from '../format/bytes';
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
import { openShapes } from './shapes';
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
  const { units, readNode, readEdge } = openShapes(shapes, arcHead);
  const edgesAround = openBoxTree(shapes.boxTree.read(), edgeCount);
  const lines = new LRUCache<number, Line>({ max: CACHED_LINES });

  const pointAt = (i: number): LatLon => ({
    lat: units[i] / UNITS_PER_DEGREE,
    lon: units[i + 1] / UNITS_PER_DEGREE,
  });

  function nodePoint(node: number): LatLon {
    readNode(node, 0);
    return pointAt(0);
  }

  function appendShape(arc: number, out: number[]): void {
    const count = readEdge(arc >> 1);
    if (arc & 1) for (let i = count - 4; i >= 0; i -= 2) out.push(units[i], units[i + 1]);
    else for (let i = 2; i < count; i += 2) out.push(units[i], units[i + 1]);
  }

  function line(arc: number): Line {
    const cached = lines.get(arc);
    if (cached) return cached;
    const count = readEdge(arc >> 1);
    const points: LatLon[] = [];
    for (let i = 0; i < count; i += 2) points.push(pointAt(i));
    const measured = measureLine(arc & 1 ? points.reverse() : points);
    lines.set(arc, measured);
    return measured;
  }

  /** Works on the stored numbers, so that no line is made for the many edges that are too far. */
  function passesWithin(edge: number, lat: number, lon: number, lonScale: number, reach: number) {
    const count = readEdge(edge);
    let y = units[0] - lat;
    let x = (units[1] - lon) * lonScale;
    for (let i = 2; i < count; i += 2) {
      const dy = units[i] - units[i - 2];
      const dx = (units[i + 1] - units[i - 1]) * lonScale;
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
    const candidates = edgesAround(lat, lon, lonScale, reach);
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
