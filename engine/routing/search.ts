import FlatQueue from 'flatqueue';
import type { RoadPosition } from '../graph/types';
import type { Job } from '../work/job';
import { estimateByApproach } from './approach';
import { TOLL_COST, UNREACHABLE, type Metric } from './costs';
import { STEPS_PER_SLICE, type Estimate } from './estimate';
import type { Network } from './network';
import { FORBIDDEN } from './rules';
import type { Timer } from './timing';
import { Turn } from './turns';
import type { Stretch } from './types';
import { withoutArcs, type Weights } from './weights';

/**
 * The estimate knows nothing of turns, so it is a little low, and the search would try every road
 * that is nearly as good. Raising it by 2^-7 ends that, for a route at most 0.8% dearer. Fastest
 * promises the least time, so it gets half of that.
 */
const ESTIMATE_RAISE_SHIFT: Record<Metric, number> = { quick: 8, easy: 7 };

/** After this many steps that bring it no nearer, the search makes a new estimate. */
const STALLED_STEPS = 1024;
/** The work given to a new estimate, against those steps. */
const APPROACH_SHARE = 0.5;

export interface Trip {
  starts: readonly RoadPosition[];
  targets: readonly RoadPosition[];
  /** When the car sets off, and how long it takes over each arc: for timed rules. */
  atMs: number;
  timer: Timer;
}

export interface Way extends Stretch {
  cost: number;
}

/** The way that never leaves its first arc, if the destination lies ahead on it. */
export function directWay({ starts, targets }: Trip, weights: Weights): Way | undefined {
  for (const { arc, offsetM } of starts) {
    const end = targets.find((target) => target.arc === arc && target.offsetM >= offsetM);
    if (!end) continue;
    const cost = weights.along(arc, end.offsetM - offsetM);
    return { arcs: [arc], startOffsetM: offsetM, endOffsetM: end.offsetM, cost };
  }
  return undefined;
}

/** A* over arcs, so that turn costs and restrictions are exact. It shares no state between calls. */
export function* findWay(
  network: Network,
  weights: Weights,
  estimate: Estimate,
  trip: Trip,
  stalledSteps = STALLED_STEPS
): Job<Way | undefined> {
  const { graph, rules, turnAt } = network;
  const { firstArc, nodeArcs, arcHead, edgeType, typeFlags } = graph;
  const { turn: turnCost, whole } = weights;
  const raiseShift = ESTIMATE_RAISE_SHIFT[weights.metric];
  const { starts, targets, timer } = trip;
  const targetsByArc = new Map(targets.map((target) => [target.arc, target]));

  // A label is one way of reaching the end of an arc. A cheaper way makes a new label.
  const labelArc: number[] = [];
  const labelState: number[] = [];
  const labelCost: number[] = [];
  const labelParent: number[] = [];
  const bestLabel = new Map<number, number>();
  let queue = new FlatQueue<number>();
  const raised = (left: number) => left + ((left & (TOLL_COST - 1)) >> raiseShift);
  let leastLeft = UNREACHABLE;
  let idleSteps = 0;

  function reach(arc: number, state: number, cost: number, parent: number) {
    const rival = bestLabel.get(state);
    if (rival !== undefined && labelCost[rival] <= cost) return;
    const left = estimate(arc);
    if (left >= UNREACHABLE) return;
    if (left < leastLeft) {
      leastLeft = left;
      idleSteps = 0;
    }
    if (rival !== undefined) labelState[rival] = FORBIDDEN;
    const label = labelArc.push(arc) - 1;
    labelState.push(state);
    labelCost.push(cost);
    labelParent.push(parent);
    bestLabel.set(state, label);
    queue.push(label, cost + raised(left));
  }

  const spent = new Set<number>();
  const foundClosed = new Set<number>();
  function* estimateAnew(arcCount: number): Job<void> {
    const closed = [...foundClosed].filter((arc) => !bestLabel.has(arc));
    const open = withoutArcs(network, weights, closed);
    estimate = yield* estimateByApproach(network, open, targets, spent, arcCount);
    const waiting = queue;
    queue = new FlatQueue<number>();
    for (let count = 0; waiting.length > 0; count++) {
      if (count % STEPS_PER_SLICE === 0) yield;
      const label = waiting.pop()!;
      const left = labelState[label] === FORBIDDEN ? UNREACHABLE : estimate(labelArc[label]);
      if (left < UNREACHABLE) queue.push(label, labelCost[label] + raised(left));
    }
  }

  const startOffsetM = (arc: number) => starts.find((start) => start.arc === arc)!.offsetM;

  // Timed rules are rare, so the time at a label is worked out only when one asks.
  let current = -1;
  const labelS = new Map<number, number>([[-1, 0]]);
  function clockMs(): number {
    const untimed: number[] = [];
    for (let label = current; !labelS.has(label); label = labelParent[label]) untimed.push(label);
    for (const label of untimed.reverse()) {
      const [arc, parent] = [labelArc[label], labelParent[label]];
      const takenS =
        parent < 0 ? timer.onFrom(arc, startOffsetM(arc)) : timer.through(labelArc[parent], arc);
      labelS.set(label, labelS.get(parent)! + takenS);
    }
    return trip.atMs + labelS.get(current)! * 1000;
  }

  for (const start of starts) reach(start.arc, start.arc, weights.onFrom(start), -1);

  let closedBefore = 0;
  let leastCost = UNREACHABLE;
  let arrival: { label: number; target: RoadPosition } | undefined;
  for (let count = 1; queue.length > 0 && queue.peekValue()! < leastCost; count++) {
    if (count % STEPS_PER_SLICE === 0) yield;
    const label = (current = queue.pop()!);
    const state = labelState[label];
    if (state === FORBIDDEN) continue;
    spent.add(state);
    const from = labelArc[label];
    const node = arcHead[from];
    for (let i = firstArc[node], end = firstArc[node + 1]; i < end; i++) {
      const arc = nodeArcs[i];
      if (!(typeFlags[edgeType[arc >> 1]] & (1 << (arc & 1)))) continue;
      const turn = turnAt(from, arc);
      if (turn === Turn.impossible) continue;
      const next = rules.follow(state, arc, clockMs);
      if (next === FORBIDDEN) {
        if (rules.isClosed(arc, clockMs)) foundClosed.add(arc);
        continue;
      }
      const turned = labelCost[label] + turnCost[turn];
      const target = targetsByArc.get(arc);
      if (target && turned + weights.upTo(target) < leastCost) {
        leastCost = turned + weights.upTo(target);
        arrival = { label, target };
      }
      reach(arc, next, turned + whole(arc), label);
    }
    if (++idleSteps >= stalledSteps) {
      yield* estimateAnew(stalledSteps * APPROACH_SHARE);
      // A newly found closure explains a stall. Any other calls for more work.
      if (foundClosed.size === closedBefore) stalledSteps *= 2;
      closedBefore = foundClosed.size;
      leastLeft = UNREACHABLE;
      idleSteps = 0;
    }
  }
  if (!arrival) return undefined;

  const arcs = [arrival.target.arc];
  for (let label = arrival.label; label >= 0; label = labelParent[label])
    arcs.push(labelArc[label]);
  arcs.reverse();
  return {
    arcs,
    startOffsetM: startOffsetM(arcs[0]),
    endOffsetM: arrival.target.offsetM,
    cost: leastCost,
  };
}
