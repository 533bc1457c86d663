const day = {
  night: false,
  skyHigh: '#3F8FE0',
  skyMiddle: '#8EC3F0',
  haze: '#DCEAF2',
  cloud: '#FFFFFF',
  ridge: '#4F7F8C',
  hill: '#3F7A4E',
  grass: '#6FA24F',
  fields: ['#8CB857', '#5E9A4C', '#A9C262', '#7AAE63', '#C2C27A'],
  paving: '#BDBBB0',
  pavement: '#D3BFAD',
  leaf: '#2F6E3C',
  leafLit: '#57984A',
  bark: '#5F5244',
  walls: ['#EFE9DE', '#D9DDE1', '#E3CDB8', '#C7A493', '#F3F1EC', '#B7C3CC'],
  window: '#56748C',
  windowLit: '#9DBBD1',
  shopSigns: ['#D9534A', '#F2C14E', '#FFFFFF', '#3E9C83', '#E98A3C'],
  asphalt: '#42464D',
  asphaltFar: '#868D95',
  paint: '#F6F7F4',
  yellow: '#F4C22F',
  concrete: '#B9BCB9',
  concreteLit: '#E4E5E1',
  concreteShade: '#898F92',
  steel: '#7D8790',
  steelLit: '#D3D9DD',
  shadow: '#0B1420',
  lamp: '#FFE9B8',
  /** The blue lamps of a gantry's cameras, by which drivers know one at night. */
  gantryLamp: '#7F8CFF',
  /** Unlit, because a picture must not seem to tell the state of a signal. */
  signalLenses: ['#8C2F2A', '#9A7422', '#24704F'],
};

export type Palette = typeof day;

const night: Palette = {
  ...day,
  night: true,
  skyHigh: '#060B1A',
  skyMiddle: '#101C38',
  haze: '#2A3554',
  cloud: '#C9D5F2',
  ridge: '#0F182C',
  hill: '#0C191C',
  grass: '#1B3327',
  fields: ['#1A2E22', '#12241D', '#1E3024', '#172B26', '#222E26'],
  paving: '#2C3138',
  pavement: '#4A4845',
  leaf: '#11281D',
  leafLit: '#24462F',
  bark: '#1D1B19',
  walls: ['#343947', '#29303F', '#3A3740', '#33303A', '#3C414D', '#252D3C'],
  window: '#161C29',
  windowLit: '#F3CF85',
  shopSigns: ['#D9534A', '#E5B545', '#CFD8E6', '#3FB295', '#E08036'],
  asphalt: '#43454B',
  asphaltFar: '#262A36',
  paint: '#D5D7D6',
  yellow: '#D5AA2E',
  concrete: '#4C5159',
  concreteLit: '#757A80',
  concreteShade: '#30353F',
  steel: '#3D4654',
  steelLit: '#7C8693',
  shadow: '#03060C',
};

export const PALETTES = { day, night };

/** Signs reflect the headlights, so they and the route's arrow look the same at any hour. */
export const SIGN_COLORS = {
  green: '#00703C',
  /** A sign for a way that the route does not take. */
  faded: '#41685A',
  white: '#FFFFFF',
  fadedWhite: '#DFE9E4',
  black: '#11181C',
  red: '#A32431',
  blue: '#17479E',
  route: '#007AFF',
  routeLit: '#2FA4FF',
};

export function mix(from: string, to: string, share: number): string {
  const a = parseInt(from.slice(1), 16);
  const b = parseInt(to.slice(1), 16);
  const channel = (shift: number) =>
    Math.round(((a >> shift) & 255) * (1 - share) + ((b >> shift) & 255) * share) << shift;
  return `#${(channel(16) | channel(8) | channel(0)).toString(16).padStart(6, '0')}`;
}

/** A colour as it looks through `z` metres of air. */
export function hazed(palette: Palette, color: string, z: number): string {
  return mix(color, palette.haze, 1 - Math.exp(-z / 520));
}
