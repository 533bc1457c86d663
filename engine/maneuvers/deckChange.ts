import { classOf, hasFlag, isMainLine, isOneWay, isRamp } from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { ELEVATED_NAME } from '../text/roadNames';
import { isSameRoad, pastJunction, straightOn } from './arcs';
import { runsAlongside, structureAfter, structureOn } from './decks';
import { pastRamps, type Move } from './moves';
import type { RouteStep } from './types';

// The words for ways that lie over, under or beside each other, which an arrow cannot tell apart.

/** The links between 國道1號 and its elevated decks are up to this long. */
const DECK_LINK_M = 1500;

function isElevated(graph: RoadGraph, arc: number): boolean {
  if (classOf(graph, arc) !== RoadClass.motorway) return hasFlag(graph, arc, RoadFlag.viaduct);
  // Much of a freeway is on piers, but only a deck above another is called 高架.
  return ELEVATED_NAME.test(graph.road(arc).name?.zh ?? '');
}

/** The deck that a move takes. The next move begins at `arcs[end]`. */
export function deckOf(
  graph: RoadGraph,
  arcs: readonly number[],
  move: Move,
  end: number
): RouteStep['deck'] {
  const { form, first, rival } = move;
  const from = arcs[first - 1];
  if (form === 'merge' || form === 'turn' || isRamp(graph, from)) return undefined;
  const reached = arcs[pastRamps(graph, arcs, move.last)];
  const wasElevated = isElevated(graph, from);

  if (form === 'exit' && !isMainLine(graph, reached)) {
    // A city's expressways have ramps, not interchanges.
    const isCityExpressway =
      classOf(graph, from) === RoadClass.trunk && graph.road(from).refs.length === 0;
    return isCityExpressway || (wasElevated && !isElevated(graph, reached)) ? 'down' : undefined;
  }
  if (wasElevated) return undefined;
  if (classOf(graph, reached) === RoadClass.motorway) {
    if (isElevated(graph, reached)) return 'up';
    const passesDeck =
      form === 'fork' &&
      rival !== undefined &&
      straightOn(graph, rival, DECK_LINK_M).some((arc) => isElevated(graph, arc));
    return passesDeck ? 'ground' : undefined;
  }
  if (form === 'exit') return undefined;
  const ours = structureOn(graph, arcs, first, end);
  if (form === 'enter') return ours === 'up' || isElevated(graph, reached) ? 'up' : undefined;

  if (rival === undefined || hasFlag(graph, from, RoadFlag.bridge | RoadFlag.tunnel))
    return undefined;
  if (!isOneWay(graph, rival) && !isOneWay(graph, arcs[first])) return undefined;
  const theirs = structureAfter(graph, rival);
  if (ours === theirs) return undefined;
  // Beside a viaduct, a low bridge is the way on the ground.
  if (ours && (ours !== 'bridge' || theirs !== 'up')) return ours;
  return runsAlongside(graph, arcs[first], rival) ? 'ground' : undefined;
}

/** Inner or outer, where a street parts into two carriageways that run side by side. */
export function carriagewayOf(
  graph: RoadGraph,
  arcs: readonly number[],
  move: Move
): RouteStep['carriageway'] {
  const { side, rival, first, last } = move;
  if (!side || rival === undefined) return undefined;
  const isStreet = (arc: number) => isOneWay(graph, arc) && classOf(graph, arc) > RoadClass.trunk;
  const parts =
    isStreet(arcs[first]) &&
    isStreet(rival) &&
    isSameRoad(
      graph,
      arcs[first - 1],
      arcs[pastJunction(graph, arcs, pastRamps(graph, arcs, last))]
    ) &&
    runsAlongside(graph, arcs[first], rival);
  if (!parts) return undefined;
  return side === 'left' ? 'inner' : 'outer';
}
