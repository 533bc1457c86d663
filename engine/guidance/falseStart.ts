import type { Atlas } from '../format/regionMap';
import { graphOf } from '../graph/roadGraph';
import { mapOf } from '../matching/position';
import { isOnCourse } from '../matching/roadAhead';
import type { GuidanceState } from './state';

/** A first fix can be this far out, so only beyond it has the car really followed the route. */
const FIRST_FIX_ERROR_M = 30;
/** A smaller lead comes and goes from fix to fix. */
const STEADY_LEAD = 2;

/**
 * Whether a route just begun was planned from the wrong road or the wrong way round: the car is on
 * another, and has not got there by driving along the route and turning off.
 */
export function isFalseStart(guidance: GuidanceState, atlas: Atlas): boolean {
  const { car, position } = guidance.driving;
  const { chosen, candidates } = position.match;
  const map = mapOf(position, atlas);
  if (guidance.state !== 'guiding' || !map || !chosen || car?.headingDeg === undefined)
    return false;

  const { route, progress, deviation } = guidance.trip;
  const { arcs } = route.path;
  const onRoute = candidates.find((candidate) => isOnCourse(arcs, candidate));
  if (onRoute && onRoute.cost - chosen.cost < STEADY_LEAD) return false;
  if (progress.travelledM < FIRST_FIX_ERROR_M) return true;
  const { arcHead } = graphOf(map);
  return !deviation.away && !arcs.some((arc) => arcHead[arc] === arcHead[chosen.arc ^ 1]);
}
