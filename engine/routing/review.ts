import { lastAtMost } from '../geo/line';
import type { Job } from '../work/job';
import { assembleRoute, liveParts } from './assemble';
import type { Conditions } from './conditions';
import { planWay } from './plan';
import { measurePath } from './timing';
import type { Route, RoutePath, RouteRequest } from './types';

const WORTH_CHANGING_S = 5 * 60;
/** A driver needs this long to hear of a change and move over for its exit. */
const NOTICE_S = 15;

/** Where a car is after `travelledM` of a path, and how long the rest takes. */
function progressOn({ arcs, arcEndM, arcEndS, startOffsetM }: RoutePath, travelledM: number) {
  const index = Math.min(lastAtMost(arcEndM, travelledM) + 1, arcs.length - 1);
  const [fromM, fromS] = index > 0 ? [arcEndM[index - 1], arcEndS[index - 1]] : [0, 0];
  const intoM = Math.min(travelledM, arcEndM[index]) - fromM;
  const elapsedS = fromS + ((arcEndS[index] - fromS) * intoM) / (arcEndM[index] - fromM || 1);
  return {
    index,
    onRoad: { arc: arcs[index], offsetM: intoM + (index > 0 ? 0 : startOffsetM) },
    remainingS: arcEndS[arcs.length - 1] - elapsedS,
  };
}

/** See `Router.review`. */
export function* reviewRoute(
  conditions: Conditions,
  route: Route,
  travelledM: number,
  request: RouteRequest,
  abandoned: readonly Route[]
): Job<{ route: Route; savedS: number }> {
  const kept = { route: { ...route, ...liveParts(conditions, route.path) }, savedS: 0 };
  if (route.kind !== 'recommended') return kept;
  yield;

  const { index, onRoad, remainingS } = progressOn(kept.route.path, travelledM);
  const way = yield* planWay(conditions, { ...request, onRoad }, route.kind);
  if ('error' in way) return kept;
  const { arcEndS } = measurePath(conditions.network, conditions.timer, way);
  const savedS = Math.round(remainingS - arcEndS.at(-1)!);
  if (savedS < WORTH_CHANGING_S) return kept;

  const ahead = new Set(route.path.arcs.slice(index));
  const parting = way.arcs.findIndex((arc) => !ahead.has(arc));
  if (arcEndS[parting - 1] < NOTICE_S) return kept;
  const givenUp = new Set(abandoned.flatMap(({ path }) => path.arcs));
  if (way.arcs.some((arc) => !ahead.has(arc) && givenUp.has(arc))) return kept;
  return { route: yield* assembleRoute(conditions, way, request, route.kind), savedS };
}
