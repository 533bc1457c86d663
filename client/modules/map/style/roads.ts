import { RoadClass } from '@shunlu/engine/graph/types';
import { DECKS } from '@shunlu/engine/tiles/schema';
import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { ink } from './inks';
import {
  ROUND,
  byScale,
  byZoom,
  from,
  is,
  pointsPerMetre,
  type Expression,
  type Stops,
} from './parts';

/** Roads of one colour, lesser first, which is the order they are drawn in. */
const RANKS = [
  { rank: 'street', classes: [RoadClass.tertiary, RoadClass.track] },
  { rank: 'main', classes: [RoadClass.primary, RoadClass.secondary] },
  { rank: 'expressway', classes: [RoadClass.trunk, RoadClass.trunk] },
  { rank: 'freeway', classes: [RoadClass.motorway, RoadClass.motorway] },
] as const;

// Widths by class, from motorway to track, and last a ramp's.
// prettier-ignore
const POINTS_AT_ZOOM: [zoom: number, widths: number[]][] = [
  [5,  [0.9, 0.5, 0.3, 0,   0,   0,   0,   0,   0,   0,   0]],
  [7,  [1.7, 1.2, 0.7, 0.3, 0,   0,   0,   0,   0,   0,   0]],
  [9,  [2.3, 1.8, 1.3, 0.8, 0.3, 0,   0,   0,   0,   0,   0.4]],
  [11, [3,   2.5, 2,   1.5, 1,   0.3, 0.2, 0,   0,   0,   0.8]],
  [13, [4.5, 4,   3.6, 3,   2.4, 1.2, 1,   0.5, 0.3, 0.3, 1.7]],
  [15, [8.5, 7.5, 7.5, 6.5, 5.5, 3.8, 3.4, 2.2, 1.6, 1.3, 4]],
];
const ONE_WAY_M = [11.5, 9, 10.5, 9, 7.5, 6, 5.5, 4.2, 3.4, 2.6, 5.5];
const TWO_WAY_M = [14, 14, 14, 12, 10, 7, 6.5, 4.4, 3.6, 2.6, 7];
const LANE_M = 3.3;
/** From this zoom on, a road is as wide as it really is. */
const TRUE_WIDTH_ZOOMS = [17, 20];

const ofClass = (widths: number[]): Expression => [
  'at',
  ['case', ['has', 'ramp'], widths.length - 1, ['get', 'class']],
  ['literal', widths],
];

const widthM: Expression = [
  'case',
  ['>', ['to-number', ['get', 'lanes']], 1],
  ['+', ['*', ['get', 'lanes'], LANE_M], 0.8],
  ['has', 'oneway'],
  ofClass(ONE_WAY_M),
  ofClass(TWO_WAY_M),
];

const WIDTHS: Stops = [
  ...POINTS_AT_ZOOM.map(([zoom, widths]): Stops[number] => [zoom, ofClass(widths)]),
  ...TRUE_WIDTH_ZOOMS.map((zoom): Stops[number] => [zoom, ['*', widthM, pointsPerMetre(zoom)]]),
];

/** The road's width with an edge, which thins to nothing as the map zooms out. */
function widthWith(edges: number): Expression {
  const edgeAt = (zoom: number) => edges * Math.min(Math.max((zoom - 4) / 11, 0), 1.5);
  return byScale(
    ...WIDTHS.map(([zoom, width]): Stops[number] => [zoom, ['+', width, edgeAt(zoom)]])
  );
}

type LineParts = Pick<LineLayerSpecification, 'layout' | 'paint' | 'minzoom'>;

function line(id: string, deck: number, filter: Expression, parts: LineParts): LayerSpecification {
  return {
    id: `${id} ${deck}`,
    type: 'line',
    ...from('road'),
    filter: ['all', is('deck', deck), filter],
    ...parts,
  };
}

const among = ([first, last]: readonly [RoadClass, RoadClass]): Expression => [
  'all',
  ['>=', ['get', 'class'], first],
  ['<=', ['get', 'class'], last],
];

function tunnel(deck: number): LayerSpecification[] {
  return RANKS.flatMap(({ rank, classes }) => [
    line(`${rank} edge`, deck, among(classes), {
      minzoom: 12,
      paint: {
        'line-color': ink('rail'),
        'line-gap-width': widthWith(0),
        'line-width': byZoom([12, 0.5], [17, 1.4]),
        'line-dasharray': [3, 2.5],
      },
    }),
    line(rank, deck, among(classes), {
      paint: { 'line-color': ink(rank), 'line-width': widthWith(0), 'line-opacity': 0.5 },
    }),
  ]);
}

function shadow(deck: number): LayerSpecification {
  const drop = (points: number): Expression => ['literal', [points * 0.5, points]];
  const lift = 1 + (deck - 1) / 3;
  return line('shadow', deck, among([RoadClass.motorway, RoadClass.residential]), {
    minzoom: 13,
    paint: {
      'line-color': ink('deckShadow'),
      'line-width': widthWith(8),
      'line-blur': byZoom([13, 3], [18, 9]),
      'line-translate': byScale([13, drop(lift)], [16, drop(5 * lift)], [20, drop(30 * lift)]),
    },
  });
}

/** The nth marking in from each side is one line with a gap down its middle. */
function laneMarks(deck: number): LayerSpecification[] {
  return [1, 2, 3].map((nth) => {
    const gap = (zoom: number): Stops[number] => [
      zoom,
      ['*', ['-', ['get', 'lanes'], 2 * nth], LANE_M * pointsPerMetre(zoom)],
    ];
    return line(`lane ${nth}`, deck, ['>=', ['to-number', ['get', 'lanes']], 2 * nth], {
      minzoom: TRUE_WIDTH_ZOOMS[0],
      paint: {
        'line-color': ink('laneMark'),
        'line-gap-width': byScale(...TRUE_WIDTH_ZOOMS.map(gap)),
        'line-width': byScale([17, 0.7], [20, 2.6]),
        'line-opacity': byZoom([17, 0], [17.5, 1]),
        'line-dasharray': [10, 14],
      },
    });
  });
}

/** A pattern and not symbols, so that a street's arrows stay under the viaduct that covers it. */
function oneWayArrows(deck: number): LayerSpecification {
  const least: Expression = ['step', ['zoom'], RoadClass.alley, 17, RoadClass.service];
  return line('one way', deck, ['all', ['has', 'oneway'], ['<=', ['get', 'class'], least]], {
    minzoom: 16,
    paint: { 'line-pattern': 'oneWay', 'line-width': byZoom([16, 7], [20, 18]) },
  });
}

function surface(deck: number): LayerSpecification[] {
  const raised = deck > 0;
  return [
    ...(raised ? [shadow(deck)] : []),
    // A raised edge ends square, so that it doesn't draw a line across the road that leads up to it.
    ...RANKS.map(({ rank, classes }) =>
      line(`${rank} edge`, deck, among(classes), {
        layout: raised ? { 'line-join': 'round' } : ROUND,
        paint: {
          'line-color': ink(`${rank}Edge`),
          'line-width': widthWith(raised ? 3 : 1.5),
          'line-opacity': rank === 'street' ? byZoom([11, 0.6], [14, 1]) : 1,
        },
      })
    ),
    ...RANKS.map(({ rank, classes }) =>
      line(rank, deck, among(classes), {
        layout: ROUND,
        paint: { 'line-color': ink(rank), 'line-width': widthWith(0) },
      })
    ),
    ...laneMarks(deck),
    oneWayArrows(deck),
  ];
}

export const tunnelLayers = DECKS.filter((deck) => deck < 0).flatMap(tunnel);
export const streetLayers = surface(0);
export const viaductLayers = DECKS.filter((deck) => deck > 0).flatMap(surface);
