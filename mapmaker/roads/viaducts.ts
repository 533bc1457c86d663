import { pointAlong } from '@shunlu/engine/geo/line';
import { lengthOfM } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag } from '@shunlu/engine/graph/types';
import { isParallel, type Draft } from './draft';

const SAMPLE_M = 25;
/** A surface road runs under a viaduct's edge or just beside its piers. */
const BENEATH_M = 20;
/** A bridge is a viaduct if it follows a road below for this far, and this much of its length. */
const ALONG = { metres: 120, share: 0.4 };

function metresOverRoads(draft: Draft, edge: number): number {
  const line = draft.line(edge * 2);
  const isSurfaceRoad = (other: number) => {
    const { level, roadClass } = draft.profile(other * 2);
    return (
      level === 0 && roadClass <= RoadClass.residential && !draft.has(other * 2, RoadFlag.ramp)
    );
  };
  const samples = Math.max(1, Math.round(line.lengthM / SAMPLE_M));
  let over = 0;
  for (let i = 0; i < samples; i++) {
    const point = pointAlong(line, ((i + 0.5) / samples) * line.lengthM);
    const below = draft.edgesNear(point, BENEATH_M, isSurfaceRoad);
    if (below.some((hit) => isParallel(hit.headingDeg, point.headingDeg))) over++;
  }
  return (over / samples) * line.lengthM;
}

/** Many viaducts are tagged as plain bridges. Tells them by the roads that run beneath. */
export function flagViaducts(draft: Draft): void {
  const isPlainBridge = (arc: number) =>
    draft.has(arc, RoadFlag.bridge) && !draft.has(arc, RoadFlag.viaduct);
  for (const edges of draft.waysWhere(isPlainBridge)) {
    const lengthM = edges.reduce((sum, edge) => sum + lengthOfM(draft, edge * 2), 0);
    if (lengthM < ALONG.metres) continue;
    const overM = edges.reduce((sum, edge) => sum + metresOverRoads(draft, edge), 0);
    if (overM < Math.max(ALONG.metres, lengthM * ALONG.share)) continue;
    for (const edge of edges) draft.flags[edge] |= RoadFlag.viaduct;
  }

  // A viaduct's deck and ramps stay a viaduct until they touch the ground.
  const queue = draft.edgesWhere((arc) => draft.has(arc, RoadFlag.viaduct));
  for (const edge of queue) {
    const { tail, head, way } = draft.edges[edge];
    for (const arc of [...draft.arcsFrom(tail), ...draft.arcsFrom(head)]) {
      const { roadClass, name } = draft.profile(arc);
      const isSameRoad = roadClass <= RoadClass.trunk || name?.zh === way.profile.name?.zh;
      if (!isPlainBridge(arc) || !(isSameRoad || draft.has(arc, RoadFlag.ramp))) continue;
      draft.flags[arc >> 1] |= RoadFlag.viaduct;
      queue.push(arc >> 1);
    }
  }
}
