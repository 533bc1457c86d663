import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import {
  BARRIER_COST,
  COST_PER_SECOND,
  END_KINDS,
  type CostTable,
  type Measure,
} from '@shunlu/engine/routing/costs';
import { End } from './ends';

// How a car gets on in Taiwan, as tables. Speeds are for a straight road between junctions: bends
// and junctions are added for each edge, which is what makes a town or a mountain slow.

interface ClassProfile {
  /** Where no limit is posted, and the most that a posted limit raises it to. */
  usualKmh: number;
  topKmh: number;
  rampKmh: number;
  /** Seconds lost for each degree that the road turns. */
  bendS: number;
  /** What a second on this road counts as, in each metric. */
  quick: number;
  easy: number;
}

// prettier-ignore
const CLASSES: Record<RoadClass, ClassProfile> = {
  [RoadClass.motorway]:     { usualKmh: 110, topKmh: 110, rampKmh: 55, bendS: 0.01, quick: 1,   easy: 1 },
  [RoadClass.trunk]:        { usualKmh: 80,  topKmh: 95,  rampKmh: 50, bendS: 0.02, quick: 1,   easy: 1 },
  [RoadClass.primary]:      { usualKmh: 60,  topKmh: 70,  rampKmh: 40, bendS: 0.06, quick: 1,   easy: 1.1 },
  [RoadClass.secondary]:    { usualKmh: 52,  topKmh: 62,  rampKmh: 35, bendS: 0.06, quick: 1,   easy: 1.15 },
  [RoadClass.tertiary]:     { usualKmh: 43,  topKmh: 50,  rampKmh: 30, bendS: 0.06, quick: 1,   easy: 1.25 },
  [RoadClass.unclassified]: { usualKmh: 32,  topKmh: 40,  rampKmh: 25, bendS: 0.07, quick: 1,   easy: 1.5 },
  [RoadClass.residential]:  { usualKmh: 27,  topKmh: 30,  rampKmh: 25, bendS: 0.06, quick: 1,   easy: 1.5 },
  [RoadClass.alley]:        { usualKmh: 15,  topKmh: 15,  rampKmh: 15, bendS: 0.05, quick: 3,   easy: 4 },
  [RoadClass.service]:      { usualKmh: 18,  topKmh: 20,  rampKmh: 18, bendS: 0.05, quick: 3,   easy: 4 },
  [RoadClass.track]:        { usualKmh: 12,  topKmh: 12,  rampKmh: 12, bendS: 0.05, quick: 4,   easy: 6 },
};

/** Traffic as a whole moves a little below the limit. */
const SHARE_OF_LIMIT = 0.95;

/** Roads that are slower, and less to be wished for, than their class says. */
// prettier-ignore
const HANDICAPS = [
  { flag: RoadFlag.premises,   topKmh: 20, quick: 5,   easy: 7 },
  { flag: RoadFlag.narrow,     topKmh: 15, quick: 5,   easy: 7 },
  { flag: RoadFlag.unpaved,    topKmh: 20, quick: 1.5, easy: 3 },
  { flag: RoadFlag.roundabout, topKmh: 30, quick: 1,   easy: 1 },
];

/** A winding road tires the driver as well as taking time. */
const BEND_DISLIKE: Record<Measure, number> = { time: 1, quick: 1, easy: 1.5 };

const BARRIER_S = BARRIER_COST / COST_PER_SECOND;

/** Seconds at one end of an edge. A car that passes a junction pays for two ends. */
// prettier-ignore
const END_SECONDS: Record<End, Record<Measure, number>> = {
  [End.nothing]:      { time: 0,   quick: 0,   easy: 0 },
  [End.sideAlley]:    { time: 0.2, quick: 0.2, easy: 0.2 },
  [End.sideStreet]:   { time: 0.7, quick: 0.7, easy: 0.8 },
  [End.equals]:       { time: 1.2, quick: 1.2, easy: 1.8 },
  [End.biggerStreet]: { time: 4,   quick: 4,   easy: 7 },
  [End.mainRoad]:     { time: 8,   quick: 8,   easy: 12 },
  [End.lights]:       { time: 8,   quick: 8,   easy: 9 },
  [End.partOfLights]: { time: 4,   quick: 4,   easy: 4.5 },
  [End.mainLine]:     { time: 5,   quick: 5,   easy: 15 },
  [End.mouth]:        { time: 4,   quick: 30,  easy: 45 },
  [End.barrier]:      { time: 10,  quick: BARRIER_S, easy: BARRIER_S },
};

export function costTable(graph: RoadGraph, measure: Measure): CostTable {
  const pace = new Float32Array(graph.typeClass.length * 2);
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
    for (const index of [type * 2, type * 2 + 1]) {
      const limitKmh = limitIsKnown ? graph.typeLimitKmh[index] : 0;
      pace[index] = (factor * 3.6) / Math.min(topKmh, limitKmh * SHARE_OF_LIMIT || usualKmh);
    }
    bendPace[type] = (factor * BEND_DISLIKE[measure] * profile.bendS) / 100;
  });

  const endCost = new Int32Array(END_KINDS);
  for (const end of Object.values(End))
    endCost[end] = Math.round(END_SECONDS[end][measure] * COST_PER_SECOND);
  return { pace, bendPace, endCost };
}
