import { measureLine, pointAlong } from '@shunlu/engine/geo/line';
import { between, distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { classOf, isRamp } from '@shunlu/engine/graph/arcs';
import { RoadClass, type RoadGraph } from '@shunlu/engine/graph/types';
import type { Shield } from '@shunlu/engine/maneuvers/types';
import { shieldOf } from '@shunlu/engine/text/shields';
import type { Drawing } from './drawing';
import { strokesOf } from './strokes';
import { thin, type Candidate } from './thin';

const FIRST_ZOOM: Record<Shield['kind'], number> = {
  freeway: 6,
  expressway: 8,
  provincial: 8,
  county: 10,
};
/** A route's shield repeats about once on a phone's screen, and more often where city names crowd it out. */
const shieldSpacingPoints = (zoom: number) => (zoom < 9 ? 140 : zoom < 13 ? 260 : 440);
const LAST_SHIELD_ZOOM = 15;
const SHIELD_STEP_M = 300;
/** Exits with one name that lie this close belong to the same interchange. */
const INTERCHANGE_LENGTH_M = 4000;
/** A city expressway has an exit every few blocks, so those wait for a closer view. */
const interchangeZoom = (name: string) => (/交流道|系統|端$/.test(name) ? 12 : 15);

/** A branch, such as 2甲, waits two zooms longer than a main route. */
const firstZoom = ({ kind, ref }: Shield) => FIRST_ZOOM[kind] + (/\D/.test(ref) ? 2 : 0);

function shieldsOn(graph: RoadGraph, edge: number): Shield[] | undefined {
  if (classOf(graph, edge * 2) > RoadClass.secondary || isRamp(graph, edge * 2)) return;
  const { roadClass, refs } = graph.road(edge * 2);
  return refs.flatMap((ref) => shieldOf(roadClass, ref) ?? []);
}

/** Shields are points, spaced route by route, so that a divided road doesn't get two side by side. */
export function drawShields(drawing: Drawing, graph: RoadGraph): void {
  const routes = new Map<string, (Candidate & Shield)[]>();
  const strokes = [...strokesOf(graph, (edge) => shieldsOn(graph, edge))]
    .map(({ points, look }) => ({ line: measureLine(points), shields: look }))
    .sort((a, b) => b.line.lengthM - a.line.lengthM);
  for (const { line, shields } of strokes) {
    const count = shields.length > 0 ? Math.round(line.lengthM / SHIELD_STEP_M) : 0;
    for (let step = 0; step < count; step++) {
      // Routes that share a road take turns, and start from its middle, away from junctions.
      const shield = shields[step % shields.length];
      const { lat, lon } = pointAlong(line, (((step + count / 2) % count) / count) * line.lengthM);
      const key = shield.kind + shield.ref;
      if (!routes.has(key)) routes.set(key, []);
      routes.get(key)!.push({ ...shield, lat, lon, zoom: firstZoom(shield) });
    }
  }
  for (const candidates of routes.values()) {
    const spaced = thin(candidates, shieldSpacingPoints, LAST_SHIELD_ZOOM);
    for (const { lat, lon, ...sign } of spaced) {
      drawing.add('shield', [[{ lat, lon }]], sign, sign.zoom);
    }
  }
}

/** One name for each interchange, midway between its exits. */
export function drawInterchanges(drawing: Drawing, graph: RoadGraph): void {
  const found: { name: string; middle: LatLon; exits: number }[] = [];
  for (let node = 0; node < graph.nodeCount; node++) {
    const name = graph.interchangeAt(node)?.name?.zh;
    if (!name) continue;
    const exit = graph.nodePoint(node);
    const same = found.find(
      (other) => other.name === name && distanceM(other.middle, exit) < INTERCHANGE_LENGTH_M
    );
    if (same) same.middle = between(same.middle, exit, 1 / ++same.exits);
    else found.push({ name, middle: exit, exits: 1 });
  }
  for (const { name, middle } of found) {
    const label = { kind: 'interchange', name, zoom: interchangeZoom(name) } as const;
    drawing.add('label', [[middle]], label, label.zoom);
  }
}
