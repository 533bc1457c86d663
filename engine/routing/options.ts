import { lengthOfM } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import type { Job } from '../work/job';
import { assembleRoute, takesTolledRoad } from './assemble';
import type { Conditions } from './conditions';
import { planWay } from './plan';
import { measurePath } from './timing';
import {
  ROUTE_KINDS,
  type Route,
  type RouteFailure,
  type RouteKind,
  type RouteRequest,
  type Stretch,
} from './types';

/** Two routes this much alike look the same on the map and on their cards. */
const UNSEEN_SHARE = 0.1;
const UNSEEN_SAVING_S = 60;

function metresApart(graph: RoadGraph, stretch: Stretch, route: Route): number {
  const shared = new Set(route.path.arcs);
  return stretch.arcs.reduce(
    (sum, arc) => (shared.has(arc) ? sum : sum + lengthOfM(graph, arc)),
    0
  );
}

/** Whether a route already offered is as good an answer for `kind` as the stretch found for it. */
function serves({ network, timer }: Conditions, route: Route, kind: RouteKind, found: Stretch) {
  const apartM = metresApart(network.graph, found, route);
  if (kind !== 'fastest') return apartM === 0;
  const savedS = route.durationS - Math.round(measurePath(network, timer, found).arcEndS.at(-1)!);
  return savedS <= (apartM <= route.distanceM * UNSEEN_SHARE ? UNSEEN_SAVING_S : 0);
}

/** The search for Fastest shuns alleys and is not quite exact, so Avoid tolls may come out quicker. */
export function withTrueFastest(routes: Route[]): Route[] {
  const free = routes.find(({ kind }) => kind === 'avoidTolls');
  const others = routes.filter((route) => route !== free);
  if (!free || others.some(({ durationS }) => durationS <= free.durationS)) return routes;
  return [
    { ...routes[0], alsoKinds: [] },
    { ...free, alsoKinds: ['fastest'] },
  ];
}

export function* planOptions(
  conditions: Conditions,
  request: RouteRequest
): Job<Route[] | RouteFailure> {
  const { graph } = conditions.network;
  const routes: Route[] = [];
  for (const kind of ROUTE_KINDS) {
    // Avoid tolls has Recommended's costs on every other road, so a free Recommended is its answer.
    const isKnown = kind === 'avoidTolls' && !takesTolledRoad(graph, routes[0].path);
    const found = isKnown ? routes[0].path : yield* planWay(conditions, request, kind);
    if ('error' in found) return routes.length > 0 ? routes : found;
    const same = routes.find((route) => serves(conditions, route, kind, found));
    if (same) {
      same.alsoKinds.push(kind);
      if (kind === 'avoidTolls') same.tollsUnavoidable = takesTolledRoad(graph, found);
    } else {
      routes.push(yield* assembleRoute(conditions, found, request, kind));
    }
    yield;
  }
  return withTrueFastest(routes);
}
