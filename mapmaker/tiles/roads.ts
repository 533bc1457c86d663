import { classOf, isOneWay, isRamp, isTunnel, levelOf } from '@shunlu/engine/graph/arcs';
import { RoadClass, type RoadGraph } from '@shunlu/engine/graph/types';
import { DECKS, TILES, type TileLayers } from '@shunlu/engine/tiles/schema';
import type { Drawing } from './drawing';
import { strokesOf } from './strokes';

type Look = TileLayers['road'];

const FIRST_ZOOM: Record<RoadClass, number> = {
  [RoadClass.motorway]: 4,
  [RoadClass.trunk]: 5,
  [RoadClass.primary]: 6,
  [RoadClass.secondary]: 8,
  [RoadClass.tertiary]: 10,
  [RoadClass.unclassified]: 12,
  [RoadClass.residential]: 12,
  [RoadClass.alley]: 13,
  [RoadClass.service]: 14,
  [RoadClass.track]: 14,
};
const RAMPS_FIRST_ZOOM = 10;
const TOP_DECK = Math.max(...DECKS);

/** All that the graph's type arrays tell, which is much quicker to read than names and lanes. */
function plainLook(graph: RoadGraph, edge: number): Look {
  const arc = edge * 2;
  return {
    class: classOf(graph, arc) as RoadClass,
    deck: isTunnel(graph, arc) ? -1 : Math.min(Math.max(levelOf(graph, arc), 0), TOP_DECK),
    ramp: isRamp(graph, arc) || undefined,
  };
}

function lanesOf(graph: RoadGraph, edge: number): number | undefined {
  const counts = [edge * 2, edge * 2 + 1]
    .filter(graph.isDrivable)
    .map((arc) => graph.road(arc).laneCount);
  return counts.includes(0) ? undefined : counts.reduce((sum, count) => sum + count, 0);
}

const NAMES_FIRST_ZOOM = 12;
/** Each band of zooms drops what it can't show, so that its strokes run longer. */
const BANDS = [
  [TILES.minZoom, NAMES_FIRST_ZOOM - 1],
  [NAMES_FIRST_ZOOM, TILES.maxZoom - 1],
  [TILES.maxZoom, TILES.maxZoom],
];

const firstZoom = (look: Look) =>
  Math.max(FIRST_ZOOM[look.class], look.ramp ? RAMPS_FIRST_ZOOM : 0);

function lookAt(zoom: number, graph: RoadGraph, edge: number): Look | undefined {
  const look = plainLook(graph, edge);
  if (firstZoom(look) > zoom) return undefined;
  const isClose = zoom === TILES.maxZoom;
  if (isClose) {
    look.oneway = isOneWay(graph, edge * 2) || undefined;
    look.lanes = lanesOf(graph, edge);
  }
  if (isClose || (zoom >= NAMES_FIRST_ZOOM && look.class <= RoadClass.tertiary)) {
    look.name = look.ramp ? undefined : graph.road(edge * 2).name?.zh;
  } else {
    look.deck = Math.min(look.deck, 0);
  }
  return look;
}

/** Roads come from the routing graph, so a road that is drawn can be routed. */
export function drawRoads(drawing: Drawing, graph: RoadGraph): void {
  for (const [from, to] of BANDS) {
    for (const { points, look } of strokesOf(graph, (edge) => lookAt(to, graph, edge))) {
      drawing.add('road', [points], look, Math.max(from, firstZoom(look)), to);
    }
  }
}
