import { classOf, flagsOf } from '../graph/arcs';
import { NodeFlag, RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { COST_PER_SECOND, type Measure } from './costs';

export const Turn = {
  none: 0,
  slight: 1,
  right: 2,
  left: 3,
  sharp: 4,
  /** Back the other way at a junction. */
  uTurn: 5,
  /** A three-point turn where the road goes no further. */
  deadEnd: 6,
  impossible: 7,
} as const;
export type Turn = (typeof Turn)[keyof typeof Turn];

const costs = (seconds: number[]) => Int32Array.from(seconds, (s) => s * COST_PER_SECOND);

/** By `Turn`, on top of the junction's own delay. A left turn waits for oncoming traffic. */
export const TURN_COSTS: Record<Measure, Int32Array> = {
  time: costs([0, 1, 4, 9, 14, 30, 30]),
  quick: costs([0, 1, 4, 9, 14, 60, 120]),
  easy: costs([0, 2, 10, 18, 30, 90, 180]),
};

/** Angles are in 256ths of a circle, as the graph's headings are. */
const angle = (degrees: number) => Math.round((degrees * 256) / 360);
const SLIGHT = angle(30);
const FULL = angle(55);
/** Where fast roads merge or part, a kerb or barrier stops any turn sharper than this. */
const SHARP = angle(125);
const REVERSE = angle(150);

const NO_ROOM_TO_TURN = RoadFlag.ramp | RoadFlag.tunnel | RoadFlag.viaduct | RoadFlag.roundabout;

/** What it takes to go from one arc into a drivable arc that starts at its end. */
export type TurnAt = (from: number, to: number) => Turn;

export function turnReader(graph: RoadGraph): TurnAt {
  const { firstArc, nodeArcs, nodeFlags, arcHead, arcHeading } = graph;
  const isFast = (arc: number) =>
    classOf(graph, arc) <= RoadClass.trunk || (flagsOf(graph, arc) & RoadFlag.ramp) !== 0;

  function turnRound(from: number, node: number): Turn {
    let waysOn = 0;
    let streets = 0;
    for (let i = firstArc[node]; i < firstArc[node + 1]; i++) {
      const arc = nodeArcs[i];
      if (arc === (from ^ 1)) continue;
      const flags = flagsOf(graph, arc);
      if (flags & (1 << (arc & 1)) && !(flags & RoadFlag.endsOnly)) waysOn++;
      if (!(flags & (RoadFlag.ramp | RoadFlag.premises))) streets++;
    }
    if (waysOn === 0 || nodeFlags[node] & (NodeFlag.blocked | NodeFlag.gate)) return Turn.deadEnd;
    const hasRoom =
      streets >= 2 &&
      classOf(graph, from) !== RoadClass.motorway &&
      !(flagsOf(graph, from) & NO_ROOM_TO_TURN);
    return hasRoom ? Turn.uTurn : Turn.impossible;
  }

  return (from, to) => {
    const node = arcHead[from];
    if (to === (from ^ 1)) return turnRound(from, node);
    if (nodeFlags[node] & NodeFlag.blocked) return Turn.impossible;
    if (firstArc[node + 1] - firstArc[node] === 2) return Turn.none;

    const rightward = ((arcHeading[to] - arcHeading[from ^ 1]) & 255) - 128;
    const size = rightward < 0 ? -rightward : rightward;
    if (size < SLIGHT) return Turn.none;
    if (size < FULL) return Turn.slight;
    if (size < SHARP) return rightward > 0 ? Turn.right : Turn.left;
    if (size < REVERSE) return isFast(from) && isFast(to) ? Turn.impossible : Turn.sharp;
    return isFast(from) || isFast(to) ? Turn.impossible : Turn.uTurn;
  };
}
