import { COVERS } from '@shunlu/engine/tiles/schema';
import type { LayerSpecification } from 'maplibre-gl';
import { ELEVATION_INKS, byHour, ink } from './inks';
import { ROUND, byScale, byZoom, from, is, type Expression } from './parts';

const ifMinor = (minor: number, major: number): Expression => [
  'case',
  ['has', 'minor'],
  minor,
  major,
];

export const groundLayers: LayerSpecification[] = [
  // Each tile brings its own sea, so one that has yet to load shows as land and not as a flood.
  { id: 'unloaded', type: 'background', paint: { 'background-color': ink('land') } },
  {
    id: 'sea',
    type: 'fill',
    ...from('sea'),
    paint: { 'fill-color': ink('water'), 'fill-antialias': false },
  },
  { id: 'land', type: 'fill', ...from('land'), paint: { 'fill-color': ink('land') } },
  ...COVERS.map((kind): LayerSpecification => ({
    id: kind,
    type: 'fill',
    ...from('cover'),
    filter: is('kind', kind),
    paint: { 'fill-color': ink(kind), 'fill-antialias': false },
  })),
  {
    // Taiwan's hills are wooded nearly to their tops, whether or not anyone has mapped the wood.
    id: 'elevation',
    type: 'color-relief',
    source: 'relief',
    paint: {
      'color-relief-color': [
        'interpolate',
        ['linear'],
        ['elevation'],
        ...ELEVATION_INKS.flat(),
      ] as Expression,
      'color-relief-opacity': byHour(0.8, 0.12),
    },
  },
  {
    id: 'slopes',
    type: 'hillshade',
    source: 'relief',
    maxzoom: 17,
    paint: {
      'hillshade-method': 'igor',
      'hillshade-illumination-anchor': 'map',
      'hillshade-illumination-direction': 315,
      'hillshade-shadow-color': ink('slopeShadow'),
      'hillshade-highlight-color': ink('slopeLight'),
      'hillshade-exaggeration': byZoom([6, 0.3], [12, 0.35], [14, 0.22], [16, 0.15], [17, 0]),
    },
  },
  {
    id: 'river',
    type: 'line',
    ...from('river'),
    layout: ROUND,
    paint: {
      'line-color': ink('water'),
      'line-width': byScale([8, 0.5], [11, 1], [14, ifMinor(1, 2.5)], [18, ifMinor(6, 20)]),
    },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': ink('water') } },
  {
    id: 'border',
    type: 'line',
    ...from('border'),
    maxzoom: 13,
    paint: {
      'line-color': ink('border'),
      'line-width': byZoom([7, 0.6], [12, 1.2]),
      'line-dasharray': [4, 2],
    },
  },
  {
    id: 'runway',
    type: 'line',
    ...from('runway'),
    paint: {
      'line-color': ink('runway'),
      'line-width': byScale([10, ifMinor(0.5, 1.5)], [18, ifMinor(80, 190)]),
    },
  },
];

export const railLayers: LayerSpecification[] = [
  {
    id: 'rail',
    type: 'line',
    ...from('rail'),
    paint: { 'line-color': ink('rail'), 'line-width': byZoom([9, 0.6], [14, 1.2], [18, 2.5]) },
  },
  {
    id: 'sleepers',
    type: 'line',
    ...from('rail'),
    minzoom: 14,
    paint: {
      'line-color': ink('rail'),
      'line-width': byZoom([14, 4], [18, 9]),
      'line-dasharray': [0.2, 2.5],
    },
  },
];
