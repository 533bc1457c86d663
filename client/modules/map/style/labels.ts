import { RoadClass } from '@shunlu/engine/graph/types';
import type { PlaceCategory } from '@shunlu/engine/search/types';
import type { LabelKind } from '@shunlu/engine/tiles/schema';
import { byHour, type Ink } from './inks';
import {
  UNDER_ICON,
  asSigned,
  hasRoom,
  translated,
  typeface,
  written,
  type Layer,
} from './lettering';
import {
  SPACER_POINTS,
  byScale,
  byZoom,
  from,
  is,
  nearerThan,
  pointsPerMetre,
  when,
  type Expression,
  type Stops,
} from './parts';

function named(kind: LabelKind, colour: Ink, maxzoom: number, layout: Layer['layout']): Layer {
  return {
    id: `${kind} name`,
    type: 'symbol',
    ...from('label'),
    maxzoom,
    filter: [
      'all',
      is('kind', kind),
      hasRoom,
      nearerThan(kind === 'city' || kind === 'peak' ? 5 : 2.8),
    ],
    layout: {
      'text-field': translated,
      'symbol-sort-key': ['get', 'zoom'],
      'text-padding': 5,
      ...layout,
    },
    paint: written(colour),
  };
}

function roadNames(id: string, minzoom: number, filter: Expression, font: Layer['layout']): Layer {
  const isMain = id === 'road name';
  return {
    id,
    type: 'symbol',
    ...from('road'),
    minzoom,
    filter: ['all', ['has', 'name'], filter, nearerThan(isMain ? 2.2 : 1.5)],
    layout: {
      ...font,
      'text-field': asSigned,
      'symbol-placement': 'line',
      'symbol-spacing': 300,
      'text-max-angle': 30,
      'text-letter-spacing': 0.06,
      'text-padding': 6,
      'text-pitch-alignment': 'viewport',
    },
    paint: written(isMain ? 'roadText' : 'mutedText'),
  };
}

const roadClass: Expression = ['get', 'class'];
const isLandmark = is('category', 'landmark');

const ROADSIDE: PlaceCategory[] = ['fuel', 'charging', 'parking', 'restArea', 'convenience'];
/** Beside a route, shops and restaurants make way for what a driver stops at or steers by. */
const isOfUse: Expression = [
  'any',
  ['<=', ['get', 'zoom'], when('lines', 14, 24)],
  ['in', ['get', 'category'], ['literal', ROADSIDE]],
];

/** Labels show through buildings. Empty icons stacked up a tower keep them off it. */
const towerSpacers = [0.125, 0.375, 0.625, 0.875].map((share, _, stack): Layer => {
  const size = (zoom: number): Stops[number] => [
    zoom,
    ['*', ['get', 'height'], pointsPerMetre(zoom) / stack.length / SPACER_POINTS],
  ];
  return {
    id: `tower spacer ${share}`,
    type: 'symbol',
    ...from('place'),
    minzoom: 13,
    filter: [
      'all',
      isLandmark,
      ['>=', ['get', 'height'], 200],
      nearerThan(2),
      ['!', nearerThan(0.6)],
    ],
    layout: {
      visibility: when('threeD', 'visible', 'none'),
      'icon-image': 'spacer',
      'icon-size': byScale(size(13), size(18)),
      'icon-allow-overlap': true,
      'symbol-height-offset': ['*', ['get', 'height'], share],
    },
  };
});

/**
 * Empty icons along the route ahead keep names off it. The short pieces that it fades by have no room
 * for an icon along them, so every fourth takes one at its start.
 */
const routeSpacers = (['line', 'point'] as const).map((placement): Layer => ({
  id: `route spacer ${placement}`,
  type: 'symbol',
  source: 'route',
  minzoom: 13,
  filter:
    placement === 'line' ? ['!', ['has', 'passed']] : ['==', ['%', ['to-number', ['id'], 0], 4], 0],
  layout: {
    'symbol-placement': placement,
    'symbol-spacing': 24,
    'icon-image': 'spacer',
    'icon-size': 0.3,
    'icon-allow-overlap': true,
  },
}));

/** Least important first: a later layer takes room from an earlier one. */
export const labelLayers: Layer[] = [
  roadNames(
    'lane name',
    16.3,
    ['>', roadClass, RoadClass.residential],
    typeface('Regular', [16, 11], [19, 14])
  ),
  {
    id: 'river name',
    type: 'symbol',
    ...from('river'),
    minzoom: 11,
    layout: {
      ...typeface('Medium', [11, 11], [16, 14]),
      'text-field': asSigned,
      'symbol-placement': 'line',
      'symbol-spacing': 500,
      'text-letter-spacing': 0.3,
    },
    paint: written('waterText'),
  },
  named('water', 'waterText', 24, typeface('Medium', [11, 11], [16, 14])),
  named('peak', 'peakText', 24, {
    ...typeface('Regular', [8, 11], [15, 12]),
    ...UNDER_ICON,
    'text-offset': [0, 0.55],
    'icon-image': 'peak',
  }),
  named('village', 'mutedText', 16.5, typeface('Medium', [12, 11], [16, 14])),
  {
    id: 'place',
    type: 'symbol',
    ...from('place'),
    filter: ['all', ['!', isLandmark], hasRoom, isOfUse, nearerThan(1.7)],
    layout: {
      ...typeface('Medium', [13, 11], [18, 12]),
      ...UNDER_ICON,
      'text-field': asSigned,
      'text-padding': 4,
      'icon-image': ['concat', 'place/', ['get', 'category']],
      'symbol-sort-key': ['get', 'zoom'],
    },
    paint: { ...written('mutedText'), 'icon-opacity': byHour(1, 0.85) },
  },
  roadNames(
    'street name',
    15,
    ['in', roadClass, ['literal', [RoadClass.unclassified, RoadClass.residential]]],
    typeface('Medium', [15, 11], [19, 15])
  ),
  roadNames(
    'road name',
    12.5,
    ['<=', roadClass, ['step', ['zoom'], RoadClass.secondary, 14, RoadClass.tertiary]],
    typeface('Medium', [13, 11], [16, 13.5], [19, 17])
  ),
  ...towerSpacers,
  {
    id: 'landmark name',
    type: 'symbol',
    ...from('place'),
    filter: [
      'all',
      isLandmark,
      hasRoom,
      nearerThan(['step', ['get', 'height'], 3, 240, 12]),
      ['!', nearerThan(0.5)],
    ],
    layout: {
      ...typeface('Bold', [13, 11.5], [17, 13]),
      'text-field': translated,
      'text-max-width': 8,
      'text-anchor': 'bottom',
      'text-offset': [0, -0.55],
      'icon-image': 'landmark',
      'symbol-sort-key': ['get', 'zoom'],
      // In 3D the name stands on the roof.
      'symbol-height-offset': ['*', ['get', 'height'], when('threeD', 1, 0)],
    },
    paint: written('accentText'),
  },
  ...routeSpacers,
  {
    id: 'shield',
    type: 'symbol',
    ...from('shield'),
    filter: ['all', hasRoom, nearerThan(2.4)],
    layout: {
      'icon-image': ['concat', 'shield/', ['get', 'kind'], '/', ['get', 'ref']],
      'icon-size': byZoom([6, 0.66], [11, 0.82], [15, 0.95]),
      'icon-padding': ['step', ['zoom'], 16, 13, 6],
      'symbol-sort-key': [
        'match',
        ['get', 'kind'],
        'freeway',
        0,
        'expressway',
        1,
        'provincial',
        2,
        3,
      ],
    },
    paint: { 'icon-opacity': byHour(1, 0.88) },
  },
  named('interchange', 'exitText', 24, typeface('Bold', [12, 11], [16, 13])),
  named('town', 'roadText', 15, {
    ...typeface('Medium', [9, 11.5], [14, 16]),
    'text-letter-spacing': 0.05,
  }),
  named('city', 'strongText', 12, { ...typeface('Bold', [5, 12], [11, 18]), 'text-padding': 1 }),
  {
    id: 'saved',
    type: 'symbol',
    source: 'saved',
    minzoom: 9,
    layout: {
      ...typeface('Bold', [12, 11.5], [17, 13]),
      ...UNDER_ICON,
      'text-offset': [0, 1.2],
      'text-field': ['step', ['zoom'], '', 12, asSigned],
      'text-optional': true,
      'icon-image': ['concat', 'saved/', ['get', 'category']],
    },
    paint: written('accentText'),
  },
  {
    id: 'cameras',
    type: 'symbol',
    source: 'cameras',
    filter: nearerThan(2.6),
    // Just beyond the widest auto-zoom on the smallest phone. A city has too many to show sooner.
    minzoom: 13.4,
    layout: {
      'icon-image': ['step', ['zoom'], 'camera', 15, ['concat', 'camera/', ['get', 'limitKmh']]],
      'icon-size': byZoom([13, 0.7], [16, 1]),
      'icon-anchor': 'bottom',
      'icon-padding': 0,
    },
  },
];
