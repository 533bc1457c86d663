import type { RegionMap } from '../format/regionMap';
import { pointAlong } from '../geo/line';
import type { LatLon } from '../geo/point';
import type { Gantry, RoadGraph } from '../graph/types';
import { endHeadingDeg } from '../maneuvers/arcs';
import type { RoutePath } from '../routing/types';
import { junctionsOf } from './section';
import type { Approach } from './types';

/** The nodes of one intersection lie within this distance of the first that a car reaches. */
export const INTERSECTION_M = 45;

/** Where a picture is seen from: the junction's position and the heading of a car that reaches it. */
export interface Viewpoint extends LatLon {
  headingDeg: number;
}

export function approachViewpoint(graph: RoadGraph, arc: number): Viewpoint {
  return { ...graph.nodePoint(graph.arcHead[arc]), headingDeg: endHeadingDeg(graph, arc) };
}

export function gantryViewpoint(graph: RoadGraph, { arc, offsetM }: Gantry): Viewpoint {
  return pointAlong(graph.line(arc), offsetM);
}

/** Such as `25.06123_121.57123_175`. It holds nothing that is numbered anew by each build. */
export function viewpointId({ lat, lon, headingDeg }: Viewpoint): string {
  return `${lat.toFixed(5)}_${lon.toFixed(5)}_${Math.round(headingDeg) % 360}`;
}

export function junctionId(graph: RoadGraph, arc: number): string {
  return viewpointId(approachViewpoint(graph, arc));
}

/** The pictured junction in which `arcs[index]` begins, if the path enters it from `arcs[since]` on. */
export function approachBefore(
  map: RegionMap,
  { arcs, arcEndM }: RoutePath,
  index: number,
  since: number
): Approach | undefined {
  const junctions = junctionsOf(map);
  for (let i = index - 1; i >= since && arcEndM[index - 1] - arcEndM[i] <= INTERSECTION_M; i--) {
    const approach = junctions.approachOf(arcs[i]);
    if (approach && (approach.kind === 'intersection' || i === index - 1)) return approach;
  }
  return undefined;
}
