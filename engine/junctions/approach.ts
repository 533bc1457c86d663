import type { RegionMap } from '../format/regionMap';
import { pointAlong } from '../geo/line';
import type { LatLon } from '../geo/point';
import { endHeadingDeg } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import type { Gantry, RoadGraph } from '../graph/types';
import { sideOfTurn } from '../maneuvers/choice';
import type { Route } from '../routing/types';
import { branchesOf } from './fork';
import { INTERSECTION_M, armsOf } from './intersection';
import { junctionsOf } from './section';
import type { RouteJunction } from './types';

/** A sign's arrow is straight for anything less. */
const LEAST_TURN_DEG = 22.5;

/** Where a picture is seen from: the junction's position and the heading of a car that reaches it. */
export interface Viewpoint extends LatLon {
  headingDeg: number;
}

export function approachViewpoint(graph: RoadGraph, arc: number): Viewpoint {
  const { lat, lon } = graph.nodePoint(graph.arcHead[arc]);
  return { lat, lon, headingDeg: endHeadingDeg(graph, arc) };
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

/**
 * How a step passes through a pictured junction, if it does. In a tangle of nodes the picture's side
 * can differ from the step's, and no picture is better than one that contradicts the voice.
 */
export function passageOf(
  map: RegionMap,
  { path: { arcs, arcEndM }, steps }: Pick<Route, 'path' | 'steps'>,
  stepIndex: number
): Pick<RouteJunction, 'kind' | 'inArc' | 'outArc'> | undefined {
  const { arcIndex, atM, maneuver, form, side, sharpness } = steps[stepIndex];
  if (form !== 'turn' && form !== 'fork' && form !== 'enter' && form !== 'exit') return undefined;
  const graph = graphOf(map);
  const [before, after] = [steps[stepIndex - 1], steps[stepIndex + 1]];
  for (let i = arcIndex - 1; i >= before.arcIndex && atM - arcEndM[i] <= INTERSECTION_M; i--) {
    const inArc = arcs[i];
    const kind = junctionsOf(map).approachOf(inArc)?.kind;
    if (!kind || (kind === 'ramp' && i < arcIndex - 1)) continue;
    const branches = kind === 'ramp' ? branchesOf(graph, inArc) : [];
    if (branches.includes(arcs[arcIndex])) {
      const at = branches.indexOf(arcs[arcIndex]);
      const agrees =
        side === (at === 0 ? 'left' : at === branches.length - 1 ? 'right' : undefined);
      return agrees ? { kind, inArc, outArc: arcs[arcIndex] } : undefined;
    }
    // The picture of an intersection draws a road's carriageways as one, so it cannot show a fork.
    if (form !== 'turn' && sharpness === 'slight') return undefined;
    const arms = armsOf(graph, inArc);
    let out = i + 1;
    while (out < arcs.length && !arms.some((arm) => arm.arcs.includes(arcs[out]))) out++;
    const arm = arms.find((one) => one.arcs.includes(arcs[out]));
    if (!arm || out < arcIndex) continue;
    const agrees =
      (out < after.arcIndex || after.form === 'arrive') &&
      (maneuver === 'uturn') === (arm.angleDeg === -180) &&
      side === (Math.abs(arm.angleDeg) < LEAST_TURN_DEG ? undefined : sideOfTurn(arm.angleDeg));
    return agrees ? { kind: 'intersection', inArc, outArc: arcs[out] } : undefined;
  }
  return undefined;
}
