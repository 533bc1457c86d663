import { bendDeg, classOf, hasFlag, isRamp, lengthOfM, turnBetween } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';

/** A street, and not a driveway, a car park's aisle or a track. */
export function isPublic(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) < RoadClass.service && !hasFlag(graph, arc, RoadFlag.premises);
}

/** All the turning from the end of `arcs[first - 1]` to the start of `arcs[last]`. */
export function turnOver(graph: RoadGraph, arcs: readonly number[], first: number, last: number) {
  let turn = turnBetween(graph, arcs[first - 1], arcs[first]);
  for (let i = first; i < last; i++) {
    turn += turnBetween(graph, arcs[i], arcs[i + 1]) - turnBetween(graph, arcs[i], arcs[i]);
  }
  return turn;
}

const SECTION = /[一二三四五六七八九十]+段$/;

/** The same name but for its section, or the same number. Two nameless roads count if alike. */
export function isSameRoad(graph: RoadGraph, arc: number, other: number): boolean {
  const a = graph.road(arc);
  const b = graph.road(other);
  if (a.refs.some((ref) => b.refs.includes(ref))) return true;
  if (!a.name || !b.name) {
    return !a.name && !b.name && a.refs.length + b.refs.length === 0 && a.roadClass === b.roadClass;
  }
  return isSameName(a.name.zh, b.name.zh);
}

export function isSameName(a: string, b: string): boolean {
  return a === b || (a[0] === b[0] && a.replace(SECTION, '') === b.replace(SECTION, ''));
}

/** Nodes this close together are within one junction. */
export const JUNCTION_M = 25;

/** The index of the arc that leaves the junction where `arcs[index]` starts, but at most `limit`. */
export function pastJunction(
  graph: RoadGraph,
  arcs: readonly number[],
  index: number,
  limit = arcs.length - 1
) {
  for (let goneM = lengthOfM(graph, arcs[index]); index < limit && goneM <= JUNCTION_M;) {
    goneM += lengthOfM(graph, arcs[++index]);
  }
  return index;
}

/** The arcs of a car that sets off on `arc` and goes as straight as it can for `reachM`. */
export function straightOn(graph: RoadGraph, arc: number, reachM: number): number[] {
  const arcs = [arc];
  for (let goneM = lengthOfM(graph, arc); goneM < reachM; goneM += lengthOfM(graph, arc)) {
    let next = -1;
    let least = 60;
    for (const option of graph.arcsAfter(arc)) {
      const turn = bendDeg(graph, arc, option);
      if (turn < least) [next, least] = [option, turn];
    }
    if (next < 0 || arcs.includes(next)) break;
    arcs.push((arc = next));
  }
  return arcs;
}

/** A ramp, or a stretch of one that is tagged as a freeway but has no number. */
export function isConnector(graph: RoadGraph, arc: number): boolean {
  if (classOf(graph, arc) !== RoadClass.motorway || isRamp(graph, arc)) return isRamp(graph, arc);
  const { name, refs } = graph.road(arc);
  return refs.length === 0 && (!name || /(交流|匝|轉接)道/.test(name.zh));
}
