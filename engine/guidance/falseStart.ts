import type { Atlas } from '../format/regionMap';
import { graphOf } from '../graph/roadGraph';
import { mapOf } from '../matching/position';
import { OFF_ROUTE_M, nearestOnRoute } from './onRoute';
import type { GuidanceState } from './state';

/**
 * Whether a route just begun was planned from the wrong road: the car is still beside it, on a road
 * that no turn off it leads to.
 */
export function isFalseStart(guidance: GuidanceState, atlas: Atlas): boolean {
  const { car, position } = guidance.driving;
  const map = mapOf(position, atlas);
  if (guidance.state !== 'guiding' || !map || !position.motion) return false;
  if (!car?.onRoad || car.headingDeg === undefined) return false;

  const graph = graphOf(map);
  const { route, progress } = guidance.trip;
  const { arc } = car.onRoad;
  const leadsThere = (planned: number) =>
    planned === arc || graph.arcHead[planned] === graph.arcHead[arc ^ 1];
  return (
    !route.path.arcs.some(leadsThere) &&
    nearestOnRoute(graph, route, position.motion.fix, progress.travelledM).distanceM <= OFF_ROUTE_M
  );
}
