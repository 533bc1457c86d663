import { LANDMARK_TONES } from '@shunlu/engine/tiles/schema';
import type { FillExtrusionLayerSpecification, LayerSpecification } from 'maplibre-gl';
import { ink } from './inks';
import { byZoom, from, is, when } from './parts';

const FLAT = { visibility: when('threeD', 'none', 'visible') };
const RAISED = { visibility: when('threeD', 'visible', 'none') };

const EXTRUSION: FillExtrusionLayerSpecification['paint'] = {
  'fill-extrusion-height': ['get', 'height'],
  'fill-extrusion-base': ['to-number', ['get', 'base']],
  'fill-extrusion-vertical-gradient': false,
  'fill-extrusion-ambient-occlusion-wall-intensity': 0.25,
};

export const flatBuildingLayers: LayerSpecification[] = [
  {
    id: 'building plan',
    type: 'fill',
    ...from('building'),
    minzoom: 14,
    layout: FLAT,
    paint: {
      'fill-color': ink('building'),
      'fill-outline-color': ink('buildingEdge'),
      'fill-opacity': byZoom([14, 0], [15, 1]),
    },
  },
  {
    id: 'landmark plan',
    type: 'fill',
    ...from('landmark'),
    minzoom: 14,
    filter: ['!', is('tone', 'lesser')],
    layout: FLAT,
    paint: { 'fill-color': ink('landmarkPlan') },
  },
  {
    id: 'lesser landmark plan',
    type: 'fill',
    ...from('landmark'),
    minzoom: 15,
    filter: is('tone', 'lesser'),
    layout: FLAT,
    paint: { 'fill-color': ink('lesserPlan') },
  },
];

export const raisedBuildingLayers: LayerSpecification[] = [
  ...LANDMARK_TONES.map((tone): LayerSpecification => ({
    id: `landmark ${tone}`,
    type: 'fill-extrusion',
    ...from('landmark'),
    minzoom: tone === 'lesser' ? 14 : 12,
    filter: is('tone', tone),
    layout: RAISED,
    paint: { ...EXTRUSION, 'fill-extrusion-color': ink(tone) },
  })),
  {
    id: 'building',
    type: 'fill-extrusion',
    ...from('building'),
    minzoom: 14,
    layout: RAISED,
    paint: {
      ...EXTRUSION,
      'fill-extrusion-color': ink('block'),
      'fill-extrusion-opacity': byZoom([14, 0], [14.8, when('following', 0.72, 1)]),
    },
  },
];
