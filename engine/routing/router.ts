import type { Atlas, RegionMap } from '../format/regionMap';
import { regionAt } from '../geo/coverage';
import { placeFeed, type PlacedFeed } from '../traffic/placeFeed';
import { slowdownsAt, type TrafficSpell } from '../traffic/slowdowns';
import type { Job } from '../work/job';
import { assembleRoute } from './assemble';
import { conditionsOf, type Conditions } from './conditions';
import { openNetwork } from './network';
import { planOptions } from './options';
import { planWay } from './plan';
import { reviewRoute } from './review';
import { ROUTE_KINDS, type RouteFailure, type RouteRequest, type Router } from './types';

/** A placed feed, and what it has been found to mean for each region. */
interface Traffic {
  feed: PlacedFeed;
  latest: Map<RegionMap, TrafficSpell & { conditions: Conditions }>;
}

function* conditionsAt({ feed, latest }: Traffic, map: RegionMap, atMs: number): Job<Conditions> {
  const known = latest.get(map);
  if (known && atMs >= known.fromMs && atMs <= known.toMs) return known.conditions;
  const network = yield* openNetwork(map);
  const spell = yield* slowdownsAt(feed.get(map) ?? [], atMs);
  const conditions = conditionsOf(network, spell.slowdowns, spell.reported);
  latest.set(map, { ...spell, conditions });
  return conditions;
}

function mapFor(atlas: Atlas, { from, to }: RouteRequest): RegionMap | RouteFailure {
  const [origin, region] = [regionAt(from), regionAt(to)];
  if (!origin || !region) return { error: 'outside-coverage' };
  const installed = (wanted: string) => atlas.find((map) => map.header.region === wanted);
  const missing = [region, origin].find((wanted) => !installed(wanted));
  if (missing) return { error: 'region-not-installed', region: missing };
  return origin === region ? installed(region)! : { error: 'no-route', acrossWater: true };
}

/** Plans on the installed maps. Its jobs may be interleaved, or dropped half done. */
export function createRouter(atlas: Atlas): Router {
  let traffic: Traffic = { feed: new Map(), latest: new Map() };
  let newestFeed: unknown;

  function* conditionsFor(request: RouteRequest): Job<Conditions | RouteFailure> {
    const map = mapFor(atlas, request);
    return 'error' in map ? map : yield* conditionsAt(traffic, map, request.atMs);
  }

  return {
    *setTraffic(feed) {
      newestFeed = feed;
      const next: Traffic = {
        feed: yield* placeFeed(atlas, feed, traffic.feed),
        latest: new Map(),
      };
      // Costs are worked out here, so that no route waits for them.
      for (const [map, records] of next.feed) {
        const newestMs = records.reduce((most, { updatedMs }) => Math.max(most, updatedMs), 0);
        const conditions = yield* conditionsAt(next, map, newestMs);
        for (const kind of ROUTE_KINDS) {
          conditions.weights(kind);
          yield;
        }
      }
      if (newestFeed === feed) traffic = next;
    },

    *route(request, kind) {
      const conditions = yield* conditionsFor(request);
      if ('error' in conditions) return conditions;
      const way = yield* planWay(conditions, request, kind);
      return 'error' in way ? way : yield* assembleRoute(conditions, way, request, kind);
    },

    *options(request) {
      const conditions = yield* conditionsFor(request);
      return 'error' in conditions ? conditions : yield* planOptions(conditions, request);
    },

    *review(route, travelledM, request, abandoned) {
      const conditions = yield* conditionsFor(request);
      if ('error' in conditions) return { route, savedS: 0 };
      return yield* reviewRoute(conditions, route, travelledM, request, abandoned);
    },
  };
}
