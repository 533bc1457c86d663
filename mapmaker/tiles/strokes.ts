import { UNITS_PER_DEGREE, type LatLon } from '@shunlu/engine/geo/point';
import { bendDeg } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';

/** A stroke goes on through a junction only if it turns less than this. */
const MOST_TURN_DEG = 60;
const NOT_DRAWN = -1;

export interface Stroke<Look> {
  points: LatLon[];
  look: Look;
}

function pointsOf(graph: RoadGraph, arcs: number[]): LatLon[] {
  const units: number[] = [];
  for (const arc of arcs) graph.appendShape(arc, units);
  const points = [graph.nodePoint(graph.arcHead[arcs[0] ^ 1])];
  for (let i = 0; i < units.length; i += 2) {
    points.push({ lat: units[i] / UNITS_PER_DEGREE, lon: units[i + 1] / UNITS_PER_DEGREE });
  }
  return points;
}

/**
 * Joins edges that look the same into long lines, as a pen would draw them. Those simplify well,
 * and have room for a name. A one-way stroke runs in its direction of travel.
 */
export function* strokesOf<Look>(
  graph: RoadGraph,
  lookOf: (edge: number) => Look | undefined
): Generator<Stroke<Look>> {
  const looks: Look[] = [];
  const lookByText = new Map<string, number>();
  const waiting = Int32Array.from({ length: graph.edgeCount }, (_, edge) => {
    const look = lookOf(edge);
    if (!look) return NOT_DRAWN;
    const text = JSON.stringify(look);
    if (!lookByText.has(text)) lookByText.set(text, looks.push(look) - 1);
    return lookByText.get(text)!;
  });

  function straightOn(arc: number, look: number): number | undefined {
    let best: number | undefined;
    let leastTurn = MOST_TURN_DEG;
    for (const next of graph.arcsFrom(graph.arcHead[arc])) {
      if (waiting[next >> 1] !== look || graph.isDrivable(next) !== graph.isDrivable(arc)) continue;
      const turn = bendDeg(graph, arc, next);
      if (turn < leastTurn) [best, leastTurn] = [next, turn];
    }
    return best;
  }

  function follow(from: number, look: number): number[] {
    const arcs: number[] = [];
    for (let arc = straightOn(from, look); arc !== undefined; arc = straightOn(arc, look)) {
      waiting[arc >> 1] = NOT_DRAWN;
      arcs.push(arc);
    }
    return arcs;
  }

  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const look = waiting[edge];
    if (look === NOT_DRAWN) continue;
    waiting[edge] = NOT_DRAWN;
    const arc = graph.isDrivable(edge * 2) ? edge * 2 : edge * 2 + 1;
    const before = follow(arc ^ 1, look).map((back) => back ^ 1);
    const arcs = [...before.reverse(), arc, ...follow(arc, look)];
    yield { points: pointsOf(graph, arcs), look: looks[look] };
  }
}
