import { classOf, flagsOf, isMainLine } from '@shunlu/engine/graph/arcs';
import { NodeFlag, RoadClass, type RoadGraph } from '@shunlu/engine/graph/types';
import { isTolled } from '@shunlu/engine/routing/costs';
import { Place } from './contract';

/** Gives the test of whether an arc's cost can differ from one request to the next. */
function changeableFinder(graph: RoadGraph): (arc: number) => boolean {
  // A closed street has a short way round, but a closed highway may cost hours.
  const closing = new Set(
    graph.closures.flatMap(({ arc }) =>
      classOf(graph, arc) <= RoadClass.secondary ? arc >> 1 : []
    )
  );
  return (arc) => {
    const endFlags = graph.nodeFlags[graph.arcHead[arc]] | graph.nodeFlags[graph.arcHead[arc ^ 1]];
    const changes =
      isMainLine(graph, arc) || isTolled(flagsOf(graph, arc)) || closing.has(arc >> 1);
    return changes && !(endFlags & NodeFlag.blocked);
  };
}

/**
 * Finds each run of changeable road from one junction to the next, once, as its arcs in either
 * direction. The junctions go to the core. The many nodes between, where only a bridge or a limit
 * begins, do not.
 */
export function findRuns(graph: RoadGraph, places: Uint8Array): number[][] {
  const isChangeable = changeableFinder(graph);
  /** The arc that carries a run on, if nothing else meets it there. */
  const onward = (arc: number) => {
    const pair = graph.arcsFrom(graph.arcHead[arc]);
    if (pair.length !== 2) return undefined;
    const next = pair[0] === (arc ^ 1) ? pair[1] : pair[0];
    const sameWays =
      graph.isDrivable(next) === graph.isDrivable(arc) &&
      graph.isDrivable(next ^ 1) === graph.isDrivable(arc ^ 1);
    return sameWays && isChangeable(next) ? next : undefined;
  };

  const runs: number[][] = [];
  for (let first = 0; first < graph.edgeCount * 2; first++) {
    if (!isChangeable(first) || onward(first ^ 1) !== undefined) continue;
    places[graph.arcHead[first ^ 1]] = Place.core;
    const run: number[] = [];
    for (let arc: number | undefined = first; arc !== undefined; arc = onward(arc)) run.push(arc);
    if (first < (run[run.length - 1] ^ 1)) runs.push(run);
  }
  return runs;
}
