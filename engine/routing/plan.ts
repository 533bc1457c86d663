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
 * How far from a point its road may be. That must be less than the water between a region's
 * islands: Taiwan's are 10 km or more out, but those of Penghu, Kinmen and Matsu lie close together.
 */
const MAIN_ISLAND_REACH_M = 8000;
const SMALL_ISLAND_REACH_M = 600;

/** An end may always be moved this far to leave a cut-off road, and up to half the trip's length. */
const SHORT_WALK_M = 100;
const MAX_POCKETS = 64;
/** A search this long has probably met a rule that shuts the destination off. */
const SUSPICIOUS_SLICES = 80;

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
  const search = findWay(network, weights, estimateFor(network, weights, trip.targets), trip);
  for (let slice = 1; ; slice++) {
    const step = search.next();
    if (step.done) return step.value ?? (yield* findPocket(network, trip, false));
    const pocket = slice === SUSPICIOUS_SLICES && (yield* findPocket(network, trip, true));
    if (pocket) return pocket;
    yield;
  }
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

function reachOn({ map }: Network): number {
  return map.header.region === 'taiwan' ? MAIN_ISLAND_REACH_M : SMALL_ISLAND_REACH_M;
}

/** Snaps both ends and joins them. An end that proves to be cut off moves to the next best road. */
export function* planWay(
  conditions: Conditions,
  request: RouteRequest,
  kind: RouteKind
): Job<Way | RouteFailure> {
  const { network, timer } = conditions;
  const weights = conditions.weights(kind);
  const reachM = reachOn(network);
  const shunned = { start: new Set<number>(), destination: new Set<number>() };
  let mostOffRoadM = Infinity;

  for (let pockets = 0; pockets <= MAX_POCKETS; pockets++) {
    const start = snapStart(network, request, { reachM, shunned: shunned.start });
    const end = snapEnd(network, request, { reachM, shunned: shunned.destination });
    if (!start || !end)
      return pockets > 0 ? { error: 'no-route', acrossWater: true } : { error: 'no-route' };
    const offRoadM = start.distanceM + end.distanceM;
    if (pockets === 0)
      mostOffRoadM = offRoadM + Math.max(SHORT_WALK_M, distanceM(request.from, request.to) / 2);
    if (offRoadM > mostOffRoadM) break;

    const trip = { starts: start.positions, targets: end.positions, atMs: request.atMs, timer };
    const found = directWay(trip, weights) ?? (yield* connect(network, weights, trip));
    if (!found) break;
    if ('cost' in found) return trimmed(network, found, found.arcs[0] === request.onRoad?.arc);
    for (const arc of found.arcs) shunned[found.end].add(arc);
    yield;
  }
  return { error: 'no-route' };
}
