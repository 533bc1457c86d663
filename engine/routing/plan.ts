import { distanceM } from '../geo/point';
import { lengthOfM } from '../graph/arcs';
import type { RoadPosition } from '../graph/types';
import type { Job } from '../work/job';
import type { Conditions } from './conditions';
import { estimateTo, type Estimate } from './estimate';
import type { Network } from './network';
import { findPocket, type Pocket } from './pockets';
import { directWay, findWay, type Trip, type Way } from './search';
import { snapEnd, snapStart } from './snap';
import type { RouteFailure, RouteKind, RouteRequest } from './types';
import type { Weights } from './weights';

/**
 * How far a point may be from its first road, and how much further from the next if that one is cut
 * off. The second is less than the water between a region's islands: Taiwan's are 12 km or more
 * out, but those of Penghu, Kinmen and Matsu lie close together.
 */
const MAIN_ISLAND = { reachM: 20_000, furtherM: 11_000 };
const SMALL_ISLANDS = { reachM: 1200, furtherM: 600 };

/** An end may always be moved this far to leave a cut-off road, and up to half the trip's length. */
const SHORT_WALK_M = 100;
const MAX_POCKETS = 64;

/** A reroute has the same destination, so it keeps all that the last search learned about it. */
const lastEstimates = new WeakMap<Weights, { key: string; estimate: Estimate }>();

function estimateFor(network: Network, weights: Weights, targets: readonly RoadPosition[]) {
  const key = JSON.stringify(targets);
  if (lastEstimates.get(weights)?.key !== key) {
    lastEstimates.set(weights, { key, estimate: estimateTo(network, weights, targets) });
  }
  return lastEstimates.get(weights)!.estimate;
}

function* connect(network: Network, weights: Weights, trip: Trip): Job<Way | Pocket | undefined> {
  const estimate = estimateFor(network, weights, trip.targets);
  return (yield* findWay(network, weights, estimate, trip)) ?? (yield* findPocket(network, trip));
}

/** A trip from or to the very point of a junction has no need of the road on its far side. */
function trimmed({ graph }: Network, way: Way, keepFirst: boolean): Way {
  let { arcs, startOffsetM, endOffsetM } = way;
  if (arcs.length > 1 && endOffsetM < 0.5) {
    arcs = arcs.slice(0, -1);
    endOffsetM = lengthOfM(graph, arcs[arcs.length - 1]);
  }
  if (arcs.length > 1 && !keepFirst && lengthOfM(graph, arcs[0]) - startOffsetM < 0.5) {
    arcs = arcs.slice(1);
    startOffsetM = 0;
  }
  return { arcs, startOffsetM, endOffsetM, cost: way.cost };
}

/** Snaps both ends and joins them. An end that proves to be cut off moves to the next best road. */
export function* planWay(
  conditions: Conditions,
  request: RouteRequest,
  kind: RouteKind
): Job<Way | RouteFailure> {
  const { network, timer } = conditions;
  const weights = conditions.weights(kind);
  const { reachM, furtherM } = network.map.header.region === 'taiwan' ? MAIN_ISLAND : SMALL_ISLANDS;
  const shunned = { start: new Set<number>(), end: new Set<number>() };
  const start = yield* snapStart(network, request, { reachM, shunned: shunned.start });
  const end = yield* snapEnd(network, request, { reachM, shunned: shunned.end });
  if (!start || !end) return { error: 'no-route' };

  const first = { start, end };
  const snaps = { start, end };
  const mostOffRoadM =
    start.distanceM +
    end.distanceM +
    Math.max(SHORT_WALK_M, distanceM(request.from, request.to) / 2);
  for (let pockets = 0; pockets <= MAX_POCKETS; pockets++) {
    const trip = {
      starts: snaps.start.positions,
      targets: snaps.end.positions,
      atMs: request.atMs,
      timer,
    };
    const found = directWay(trip, weights) ?? (yield* connect(network, weights, trip));
    if (!found) break;
    if ('cost' in found) return trimmed(network, found, found.arcs[0] === request.onRoad?.arc);

    const { side, arcs } = found;
    for (const arc of arcs) shunned[side].add(arc);
    yield;
    const limits = { reachM: first[side].distanceM + furtherM, shunned: shunned[side] };
    const next = yield* (side === 'start' ? snapStart : snapEnd)(network, request, limits);
    if (!next) return { error: 'no-route', acrossWater: true };
    snaps[side] = next;
    if (snaps.start.distanceM + snaps.end.distanceM > mostOffRoadM) break;
  }
  return { error: 'no-route' };
}
