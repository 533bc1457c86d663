import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { SIGN_INKS, ink } from './inks';
import { ROUND, byZoom, when, type Expression, type Overlay, type Stops } from './parts';

/** With terrain, these layers take a pass of their own, which a map without lines is spared. */
const WITH_LINES = { visibility: when('lines', 'visible', 'none') };

const ROUTE_POINTS = [
  [6, 4],
  [12, 6],
  [14, 9],
  [17, 13],
  [20, 22],
];
const EDGE_POINTS = 3;
/** The width of route that the arrowhead's picture is drawn for. */
const ARROWHEAD_ROUTE_POINTS = 13;

/** A tilt foreshortens a line that runs across the view, so there it is drawn wider. */
const scaled = (share: number, extra = 0) =>
  byZoom(
    ...ROUTE_POINTS.map(([zoom, width]): Stops[number] => [
      zoom,
      ['*', width * share + extra, when('threeD', 1.4, 1)],
    ])
  );

function edged(
  source: Overlay,
  share: number,
  colour: Expression | string,
  edge: Expression | string
): LineLayerSpecification[] {
  const line = { type: 'line', source, layout: { ...ROUND, ...WITH_LINES } } as const;
  return [
    {
      id: `${source} edge`,
      ...line,
      paint: { 'line-color': edge, 'line-width': scaled(share, EDGE_POINTS) },
    },
    { id: source, ...line, paint: { 'line-color': colour, 'line-width': scaled(share) } },
  ];
}

const isPassed: Expression = [
  'any',
  ['has', 'passed'],
  ['to-boolean', ['feature-state', 'passed']],
];

const byGoing = (part: '' | 'Edge'): Expression => [
  'case',
  isPassed,
  ink(`passed${part}`),
  [
    'match',
    ['get', 'level'],
    'jam',
    ink(`jam${part}`),
    'slow',
    ink(`slow${part}`),
    ink(`route${part}`),
  ],
];

/** The turn arrow is made once for each zoom, so that it keeps about one length on the screen. */
const forThisZoom = (geometry: string): Expression => [
  'all',
  ['==', ['get', 'zoom'], ['zoom']],
  ['==', ['geometry-type'], geometry],
];

export const routeLayers: LayerSpecification[] = [
  ...edged('highlights', 0.8, ink('highlight'), ink('highlightEdge')),
  ...edged('otherRoutes', 0.85, ink('otherRoute'), ink('otherRouteEdge')),
  {
    id: 'walk',
    type: 'line',
    source: 'walk',
    layout: { ...ROUND, ...WITH_LINES },
    paint: { 'line-color': ink('route'), 'line-width': 5, 'line-dasharray': [0, 2] },
  },
  ...edged('route', 1, byGoing(''), byGoing('Edge')),
  ...edged('turn', 0.62, SIGN_INKS.white, SIGN_INKS.arrowEdge).map((layer) => ({
    ...layer,
    filter: forThisZoom('LineString'),
  })),
];

export const arrowheadLayer: LayerSpecification = {
  id: 'arrowhead',
  type: 'symbol',
  source: 'turn',
  filter: forThisZoom('Point'),
  layout: {
    'icon-image': 'arrowhead',
    'icon-size': scaled(1 / ARROWHEAD_ROUTE_POINTS),
    'icon-rotate': ['get', 'headingDeg'],
    'icon-rotation-alignment': 'map',
    'icon-allow-overlap': true,
  },
};
