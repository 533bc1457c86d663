import type { Slowdowns } from '../traffic/slowdowns';
import type { Network } from './network';
import { timerFor, type Timer } from './timing';
import type { RouteKind } from './types';
import { weightsFor, type Weights } from './weights';

/** One region's roads under one state of the traffic. */
export interface Conditions {
  network: Network;
  slowdowns: Slowdowns;
  /** The arcs whose traffic is known, slow or not. */
  reported: ReadonlySet<number>;
  timer: Timer;
  weights(kind: RouteKind): Weights;
}

export function conditionsOf(
  network: Network,
  slowdowns: Slowdowns,
  reported: ReadonlySet<number> = new Set(slowdowns.keys())
): Conditions {
  const made: Partial<Record<RouteKind, Weights>> = {};
  return {
    network,
    slowdowns,
    reported,
    timer: timerFor(network, slowdowns),
    weights: (kind) => (made[kind] ??= weightsFor(network, kind, slowdowns)),
  };
}
