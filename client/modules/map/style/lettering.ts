import type { SymbolLayerSpecification } from 'maplibre-gl';
import { ink, type Ink } from './inks';
import { byZoom, state, type Expression, type Stops } from './parts';

export type Layer = SymbolLayerSpecification;
type Sizes = [zoom: number, points: number][];

/** The style names no glyphs, so text is in the device's fonts. The first name gives the weight. */
export function typeface(weight: 'Regular' | 'Medium' | 'Bold', ...sizes: Sizes): Layer['layout'] {
  const scaled: Stops = sizes.map(([zoom, points]) => [zoom, ['*', points, state('textScale')]]);
  return { 'text-font': [weight, 'system-ui'], 'text-size': byZoom(...scaled) };
}

export const written = (colour: Ink): Layer['paint'] => ({
  'text-color': ink(colour),
  'text-halo-color': ink('halo'),
  'text-halo-width': 1.4,
});

export const asSigned: Expression = ['get', 'name'];
export const translated: Expression = [
  'case',
  ['==', state('language'), 'en'],
  ['coalesce', ['get', 'en'], asSigned],
  asSigned,
];

/** The builder has given each point the zoom from which there is room for it. */
export const hasRoom: Expression = ['>=', ['zoom'], ['get', 'zoom']];

export const UNDER_ICON: Layer['layout'] = {
  'text-anchor': 'top',
  'text-offset': [0, 1],
  'text-max-width': 7,
  'text-line-height': 1.15,
};
