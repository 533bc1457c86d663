import type { ExpressionSpecification } from 'maplibre-gl';
import { PALETTES } from '@/constants/theme';

const { day, night } = PALETTES;

/** Every colour of the map: by day, then by night. */
const INKS = {
  land: ['#F1EDE5', '#1C2127'],
  water: ['#A6D2F0', '#122C4A'],
  works: ['#E8E6E4', '#20242B'],
  campus: ['#F1E7D0', '#23252A'],
  hospital: ['#F6E4E1', '#282329'],
  wood: ['#D3E6C5', '#1A2A24'],
  park: ['#C9E6BA', '#1B3127'],
  sand: ['#F5EBCB', '#2B2B26'],
  slopeShadow: ['#4A7C4B', '#0B0F13'],
  slopeLight: ['#FFFFF4', '#465A5E'],
  border: ['#B5A7B5', '#565467'],
  rail: ['#B4B3B8', '#474D58'],
  runway: ['#D9D9DF', '#333944'],

  freeway: ['#F6AE6B', '#8B94A6'],
  freewayEdge: ['#D4884A', '#14171C'],
  expressway: ['#FACB7D', '#707B8F'],
  expresswayEdge: ['#D9A24F', '#14171C'],
  main: ['#FCE5A6', '#525D70'],
  mainEdge: ['#DDBD74', '#161A1F'],
  street: ['#FFFFFF', '#39424F'],
  streetEdge: ['#D2CBBE', '#171B20'],
  deckShadow: ['rgba(60, 45, 25, 0.3)', 'rgba(0, 0, 0, 0.6)'],
  laneMark: ['rgba(120, 95, 50, 0.4)', 'rgba(255, 255, 255, 0.35)'],

  building: ['#E4DFD5', '#262C35'],
  buildingEdge: ['#D6D0C4', '#2E3540'],
  block: ['#E9E4DA', '#2A313C'],
  wall: ['#A33F50', '#8C3A4A'],
  roof: [day.accent, '#6E2836'],
  trim: ['#F3E2E2', '#B99A9F'],
  lesser: ['#E0C6C5', '#473843'],
  landmarkPlan: ['#D5A9AE', '#5A3742'],
  lesserPlan: ['#E6D3D0', '#372F39'],
  sky: ['#8FC1EE', '#070C18'],
  horizon: ['#EDF3F6', '#25324A'],

  route: [day.route, night.route],
  routeEdge: ['#0054B4', '#8FC4FF'],
  passed: ['#BCC6D2', '#414A58'],
  passedEdge: ['#9DA9B7', '#6A7586'],
  slow: ['#FF9F0A', '#FF9F0A'],
  jam: [day.danger, night.danger],
  slowEdge: ['#B36A00', '#FFD699'],
  jamEdge: ['#8F1A11', '#FFA9A1'],
  otherRoute: ['#A3C8FA', '#2F5E9E'],
  otherRouteEdge: ['#6C9BDB', '#6C9BDB'],
  highlight: [day.accent, night.accentText],
  highlightEdge: [day.surface, night.surface],

  halo: ['rgba(255, 255, 255, 0.92)', 'rgba(18, 21, 25, 0.92)'],
  strongText: ['#23292E', night.text],
  roadText: ['#454B51', '#CDD2D8'],
  mutedText: [day.muted, '#A2A9B1'],
  waterText: ['#2A6598', '#7FB0DE'],
  peakText: ['#47623F', '#9DBB9A'],
  exitText: [day.successText, night.successText],
  accentText: [day.accentText, night.accentText],
} satisfies Record<string, [day: string, night: string]>;

export type Ink = keyof typeof INKS;

/** A wash over the land by its height in metres. The night takes only a trace of it. */
export const ELEVATION_INKS = [
  [80, 'rgba(205, 228, 185, 0)'],
  [220, 'rgba(205, 228, 185, 0.4)'],
  [450, 'rgba(192, 223, 172, 0.95)'],
  [1800, '#B2D6A8'],
  [3000, '#CBDDB8'],
  [3700, '#EEEBDD'],
];

/** Signs and icons, which look the same at any hour. */
export const SIGN_INKS = {
  white: day.signWhite,
  black: day.signBlack,
  grey: day.signGrey,
  accent: day.accent,
  danger: day.danger,
  arrowEdge: '#0B3B7A',
  driving: '#3F76C9',
  food: '#DE7B2C',
  shopping: '#C7931A',
  lodging: '#8A67C2',
  health: '#D8607A',
  outdoors: '#449A54',
  sights: '#1F97A0',
  civic: '#7D8794',
};

export const inkAt = (name: Ink, isNight: boolean) => INKS[name][isNight ? 1 : 0];

/**
 * One value by day and another by night. No colour of the tiles also depends on a feature's
 * properties: night would then have them laid out again, and arrive tile by tile.
 */
export function byHour<T extends string | number>(byDay: T, byNight: T): ExpressionSpecification {
  return ['case', ['to-boolean', ['global-state', 'night']], byNight, byDay];
}

export const ink = (name: Ink) => byHour(...INKS[name]);
