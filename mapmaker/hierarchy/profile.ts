import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import {
  BARRIER_COST,
  COST_PER_SECOND,
  END_KINDS,
  type CostTable,
  type Measure,
  type Metric,
} from '@shunlu/engine/routing/costs';
import { End } from './ends';

// How a car gets on in Taiwan, as tables. Speeds are for a straight road between junctions: bends
// and junctions are added for each edge, which is what makes a town or a mountain slow.

interface ClassProfile {
  /** Where no limit is posted, and the most that a posted limit raises it to. */
  usualKmh: number;
  topKmh: number;
  /** In a built-up area. A limit above the usual one raises it in proportion. */
  townKmh: number;
  rampKmh: number;
  /** Seconds lost for each degree that the road turns. */
  bendS: number;
  /** What a second on this road counts as, in each metric. */
  quick: number;
  easy: number;
}

// prettier-ignore
const CLASSES: Record<RoadClass, ClassProfile> = {
  [RoadClass.motorway]:     { usualKmh: 110, topKmh: 110, townKmh: 110, rampKmh: 55, bendS: 0.01,  quick: 1, easy: 1 },
  [RoadClass.trunk]:        { usualKmh: 80,  topKmh: 95,  townKmh: 95,  rampKmh: 50, bendS: 0.02,  quick: 1, easy: 1 },
  [RoadClass.primary]:      { usualKmh: 68,  topKmh: 72,  townKmh: 48,  rampKmh: 40, bendS: 0.07,  quick: 1, easy: 1.1 },
  [RoadClass.secondary]:    { usualKmh: 58,  topKmh: 64,  townKmh: 45,  rampKmh: 35, bendS: 0.08,  quick: 1, easy: 1.15 },
  [RoadClass.tertiary]:     { usualKmh: 45,  topKmh: 50,  townKmh: 38,  rampKmh: 30, bendS: 0.1,   quick: 1, easy: 1.25 },
  [RoadClass.unclassified]: { usualKmh: 33,  topKmh: 38,  townKmh: 29,  rampKmh: 25, bendS: 0.11,  quick: 1, easy: 1.5 },
  [RoadClass.residential]:  { usualKmh: 28,  topKmh: 30,  townKmh: 26,  rampKmh: 25, bendS: 0.09,  quick: 1, easy: 1.5 },
  [RoadClass.alley]:        { usualKmh: 15,  topKmh: 15,  townKmh: 15,  rampKmh: 15, bendS: 0.05,  quick: 3, easy: 6 },
  [RoadClass.service]:      { usualKmh: 18,  topKmh: 20,  townKmh: 15,  rampKmh: 18, bendS: 0.05,  quick: 3, easy: 6 },
  [RoadClass.track]:        { usualKmh: 12,  topKmh: 12,  townKmh: 12,  rampKmh: 12, bendS: 0.05,  quick: 3, easy: 7 },
};

const TOWN_LIMIT_KMH = 50;
/** Traffic as a whole moves a little below the limit. */
const SHARE_OF_LIMIT = 0.92;

/** Roads that are slower, and less to be wished for, than their class says. */
// prettier-ignore
const HANDICAPS = [
  { flag: RoadFlag.premises,   topKmh: 20, quick: 4,   easy: 8 },
  { flag: RoadFlag.narrow,     topKmh: 15, quick: 4,   easy: 8 },
  { flag: RoadFlag.unpaved,    topKmh: 20, quick: 1.5, easy: 3 },
  { flag: RoadFlag.roundabout, topKmh: 30, quick: 1,   easy: 1 },
];

/** A winding road tires the driver as well as taking time. */
const BEND_DISLIKE: Record<Measure, number> = { time: 1, quick: 1, easy: 1.5 };

/**
 * Seconds at one end of an edge: those really lost, out of town and in it, and those that each
 * metric adds to keep a route away.
 */
// prettier-ignore
const END_SECONDS: Record<End, { open: number; town: number } & Record<Metric, number>> = {
  [End.nothing]:      { open: 0,   town: 0,   quick: 0,  easy: 0 },
  [End.sideAlley]:    { open: 0.1, town: 0.2, quick: 0,  easy: 0 },
  [End.sideStreet]:   { open: 0.5, town: 1,   quick: 0,  easy: 0.1 },
  [End.equals]:       { open: 1,   town: 1.5, quick: 0,  easy: 0.6 },
  [End.biggerStreet]: { open: 3,   town: 6,   quick: 0,  easy: 3 },
  [End.mainRoad]:     { open: 7,   town: 11,  quick: 0,  easy: 4 },
  [End.lights]:       { open: 7,   town: 10,  quick: 0,  easy: 1 },
  [End.briefLights]:  { open: 3.5, town: 5,   quick: 0,  easy: 0.5 },
  [End.mainLine]:     { open: 5,   town: 5,   quick: 0,  easy: 10 },
  [End.mouth]:        { open: 4,   town: 4,   quick: 25, easy: 55 },
  [End.barrier]:      { open: 10,  town: 10,  quick: Infinity, easy: Infinity },
};

export function costTable(graph: RoadGraph, measure: Measure): CostTable {
  const pace = new Float32Array(graph.typeClass.length * 4);
  const bendPace = new Float32Array(graph.typeClass.length);
  graph.typeClass.forEach((roadClass, type) => {
    const flags = graph.typeFlags[type];
    const profile = CLASSES[roadClass as RoadClass];
    const conditions = [profile, ...HANDICAPS.filter(({ flag }) => flags & flag)];
    const factor = measure === 'time' ? 1 : Math.max(...conditions.map((row) => row[measure]));
    const topKmh = Math.min(...conditions.map((row) => row.topKmh));
    // Only a main line's assumed limit says anything: all other roads are given the same one.
    const limitIsKnown =
      flags & RoadFlag.limitPosted || (roadClass <= RoadClass.trunk && !(flags & RoadFlag.ramp));
    const usualKmh = flags & RoadFlag.ramp ? profile.rampKmh : profile.usualKmh;
    for (const way of [0, 1]) {
      const limitKmh = limitIsKnown ? graph.typeLimitKmh[type * 2 + way] : 0;
      const openKmh = Math.min(topKmh, limitKmh * SHARE_OF_LIMIT || usualKmh);
      const townKmh = Math.min(openKmh, profile.townKmh * Math.max(1, limitKmh / TOWN_LIMIT_KMH));
      pace[type * 4 + way] = (factor * 3.6) / openKmh;
      pace[type * 4 + way + 2] = (factor * 3.6) / townKmh;
    }
    bendPace[type] = (factor * BEND_DISLIKE[measure] * profile.bendS) / 100;
  });

  const endCost = new Int32Array(END_KINDS * 2);
  for (const end of Object.values(End)) {
    const row = END_SECONDS[end];
    const cost = (seconds: number) =>
      Math.min(
        BARRIER_COST,
        Math.round((seconds + (measure === 'time' ? 0 : row[measure])) * COST_PER_SECOND)
      );
    endCost[end] = cost(row.open);
    endCost[end + END_KINDS] = cost(row.town);
  }
  return { pace, bendPace, endCost };
}
