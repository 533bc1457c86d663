import type { Language } from '@shunlu/engine/text/language';
import type { TileLayer } from '@shunlu/engine/tiles/schema';
import type { ExpressionSpecification } from 'maplibre-gl';

export type Expression = ExpressionSpecification;
export type Stops = [zoom: number, value: number | Expression][];

/** The switches that the style reads. Setting one restyles the map in place. */
export interface StyleState {
  night: boolean;
  threeD: boolean;
  /** There is a route or a highlight to draw. */
  lines: boolean;
  /** The camera is behind the car, where buildings would stand in the way. */
  following: boolean;
  language: Language;
  textScale: number;
}

export const OVERLAYS = [
  'route',
  'otherRoutes',
  'turn',
  'walk',
  'highlights',
  'cameras',
  'saved',
] as const;
export type Overlay = (typeof OVERLAYS)[number];

export const state = (name: keyof StyleState): Expression => ['global-state', name];

export function when<T extends string | number>(name: keyof StyleState, on: T, off: T): Expression {
  return ['case', ['to-boolean', state(name)], on, off];
}

export const from = (layer: TileLayer | 'sea') => ({ source: 'tiles', 'source-layer': layer });

export const is = (key: string, value: string | number): Expression => ['==', ['get', key], value];

/**
 * Keeps a tilted view's distance calm: true for a symbol less than so many times as far off as the
 * view's centre. Seen from above, that is every symbol.
 */
export const nearerThan = (times: number | Expression): Expression => [
  '<',
  ['distance-from-camera'],
  times,
];

export const byZoom = (...stops: Stops) =>
  ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as Expression;

/** For widths, which double with each zoom as the ground does. */
export const byScale = (...stops: Stops) =>
  ['interpolate', ['exponential', 2], ['zoom'], ...stops.flat()] as Expression;

/** Points for each metre of ground, at Taiwan's latitude. */
export const pointsPerMetre = (zoom: number) => 2 ** zoom / 71_500;

/** The height of the empty icon that keeps labels off a tower. */
export const SPACER_POINTS = 32;

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
