import { lastAtMost } from '../geo/line';
import { flagsOf, lengthOfM } from '../graph/arcs';
import { RoadFlag, type RoadPosition } from '../graph/types';
import type { Slowdown, Slowdowns } from '../traffic/slowdowns';
import { COST_PER_SECOND, TOLL_COST, UNREACHABLE, isTolled, type Metric } from './costs';
import { corePlace } from './hierarchy';
import type { Network } from './network';
import { TURN_COSTS } from './turns';
import type { RouteKind } from './types';

const CONGESTION_FACTOR = { slow: 1.5, jam: 3 };

/** A main line no longer than this between an exit and an entrance lies within one interchange. */
const INTERCHANGE_M = 2500;

/** What each move costs for one kind of route, under one state of the traffic. */
export interface Weights {
  metric: Metric;
  /** By `Turn`. */
  turn: Int32Array;
  /** By arc of the hierarchy's core. */
  core: Int32Array;
  whole(arc: number): number;
  /** From a position to the end of its arc. */
  onFrom(start: RoadPosition): number;
  /** From the start of an arc to a position on it. */
  upTo(end: RoadPosition): number;
  along(arc: number, metres: number): number;
}

/** The time that a slowdown adds to an arc. */
export function liveDelay({ graph, hierarchy }: Network, arc: number, { speedKmh }: Slowdown) {
  const live = Math.round((lengthOfM(graph, arc) / (speedKmh / 3.6)) * COST_PER_SECOND);
  return Math.max(0, live - hierarchy.costs.time.drive(arc));
}

/** The arcs of the main line from one core node to the next that hold `arc`, in order. */
function linkThrough({ graph, hierarchy }: Network, arc: number): number[] {
  const onward = (from: number) => {
    const arcs: number[] = [];
    for (let at = from; corePlace(hierarchy, graph.arcHead[at]) < 0; arcs.push(at)) {
      const pair = graph.arcsFrom(graph.arcHead[at]);
      at = pair[0] === (at ^ 1) ? pair[1] : pair[0];
      if (pair.length !== 2 || at === from) break;
    }
    return arcs;
  };
  const before = onward(arc ^ 1).map((back) => back ^ 1);
  return [...before.reverse(), arc, ...onward(arc)];
}

/**
 * Adds each link's delays to its arc of the core. A ramp that joins at the end of a slow stretch
 * within an interchange gets the same delay, for it queues too: without that, the best route
 * through a jam would leave at every exit and come straight back on.
 */
function addDelays(network: Network, core: Int32Array, delays: Map<number, number>) {
  const { graph, hierarchy } = network;
  const { linkLastArc, linkCoreArc, coreFirstIn } = hierarchy;
  const waiting = new Set(delays.keys());
  for (const arc of waiting) {
    const arcs = linkThrough(network, arc);
    let delay = 0;
    let lengthM = 0;
    for (const part of arcs) {
      waiting.delete(part);
      delay += delays.get(part) ?? 0;
      lengthM += lengthOfM(graph, part);
    }
    const last = arcs[arcs.length - 1];
    const link = lastAtMost(linkLastArc, last);
    if (linkLastArc[link] !== last) continue;

    const joining = Array.from(graph.arcsFrom(graph.arcHead[last]), (out) => out ^ 1).filter(
      (other) => other !== last && graph.isDrivable(other)
    );
    if (lengthM <= INTERCHANGE_M && joining.every((ramp) => flagsOf(graph, ramp) & RoadFlag.ramp)) {
      for (const ramp of joining) delays.set(ramp, delay);
      const place = corePlace(hierarchy, graph.arcHead[last]);
      for (let i = coreFirstIn[place]; i < coreFirstIn[place + 1]; i++) core[i] += delay;
    } else {
      core[linkCoreArc[link]] += delay;
    }
  }
}

/** The same weights, with the core cut at each of some closed arcs that it holds. */
export function withoutArcs(network: Network, weights: Weights, closed: number[]): Weights {
  const { linkLastArc, linkCoreArc } = network.hierarchy;
  const core = weights.core.slice();
  for (const arc of closed) {
    const link = linkLastArc.indexOf(linkThrough(network, arc).at(-1)!);
    if (link >= 0) core[linkCoreArc[link]] = UNREACHABLE;
  }
  return { ...weights, core };
}

export function weightsFor(network: Network, kind: RouteKind, slowdowns: Slowdowns): Weights {
  const { graph, hierarchy } = network;
  const { edgeType } = graph;
  const metric = kind === 'fastest' ? 'quick' : 'easy';
  const { drive, entry, whole } = hierarchy.costs[metric];
  const toll = kind === 'avoidTolls' ? TOLL_COST : 0;
  const typeToll = Int32Array.from(graph.typeFlags, (flags) => (isTolled(flags) ? toll : 0));

  const delays = new Map<number, number>();
  for (const [arc, slowdown] of slowdowns) {
    const discomfort = Math.round(drive(arc) * (CONGESTION_FACTOR[slowdown.level] - 1));
    delays.set(arc, kind === 'fastest' ? liveDelay(network, arc, slowdown) : discomfort);
  }
  const core = hierarchy.coreCost[metric].slice();
  hierarchy.linkCoreArc.forEach((arc, link) => {
    core[arc] = Math.min(UNREACHABLE, core[arc] + hierarchy.linkTolls[link] * toll);
  });
  addDelays(network, core, delays);

  const along = (arc: number, metres: number) => {
    const share = Math.min(1, Math.max(0, metres / (lengthOfM(graph, arc) || 1)));
    return Math.round((drive(arc) + (delays.get(arc) ?? 0)) * share) + typeToll[edgeType[arc >> 1]];
  };
  return {
    metric,
    turn: TURN_COSTS[metric],
    core,
    whole: (arc) => whole(arc) + typeToll[edgeType[arc >> 1]] + (delays.get(arc) ?? 0),
    onFrom: ({ arc, offsetM }) => along(arc, lengthOfM(graph, arc) - offsetM) + entry(arc ^ 1),
    upTo: ({ arc, offsetM }) => entry(arc) + along(arc, offsetM),
    along,
  };
}
