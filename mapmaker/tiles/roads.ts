import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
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
  const type = graph.edgeType[edge];
  const flags = graph.typeFlags[type];
  return {
    class: graph.typeClass[type] as RoadClass,
    deck: flags & RoadFlag.tunnel ? -1 : Math.min(Math.max(graph.typeLevel[type], 0), TOP_DECK),
    ramp: flags & RoadFlag.ramp ? true : undefined,
  };
}

function lanesOf(graph: RoadGraph, edge: number): Pick<Look, 'oneway' | 'lanes'> {
  const counts = [edge * 2, edge * 2 + 1]
    .filter(graph.isDrivable)
    .map((arc) => graph.road(arc).laneCount);
  return {
    oneway: counts.length === 1 || undefined,
    lanes: counts.includes(0) ? undefined : counts.reduce((sum, count) => sum + count, 0),
  };
}

/** Each band of zooms drops what it can't show, so that its strokes run longer. */
const BANDS = [
  {
    from: TILES.minZoom,
    to: 11,
    dress: (look: Look): Look => ({ ...look, deck: Math.min(look.deck, 0) }),
  },
  {
    from: 12,
    to: 13,
    dress: (look: Look, graph: RoadGraph, edge: number): Look =>
      look.class > RoadClass.tertiary
        ? { ...look, deck: Math.min(look.deck, 0) }
        : { ...look, name: look.ramp ? undefined : graph.road(edge * 2).name?.zh },
  },
  {
    from: TILES.maxZoom,
    to: TILES.maxZoom,
    dress: (look: Look, graph: RoadGraph, edge: number): Look => ({
      ...look,
      ...lanesOf(graph, edge),
      name: look.ramp ? undefined : graph.road(edge * 2).name?.zh,
    }),
  },
];

/** Roads come from the routing graph, so a road that is drawn can be routed. */
export function drawRoads(drawing: Drawing, graph: RoadGraph): void {
  const firstZoom = (look: Look) =>
    Math.max(FIRST_ZOOM[look.class], look.ramp ? RAMPS_FIRST_ZOOM : 0);
  for (const { from, to, dress } of BANDS) {
    const strokes = strokesOf(graph, (edge) => {
      const look = plainLook(graph, edge);
      return firstZoom(look) <= to ? dress(look, graph, edge) : undefined;
    });
    for (const { points, look } of strokes) {
      drawing.add('road', [points], look, Math.max(from, firstZoom(look)), to);
    }
  }
}
