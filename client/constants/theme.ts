const day = {
  accent: '#852C3A',
  accentDeep: '#5E1E29',
  accentTint: '#F8EEF0',
  /** The accent as text or an icon on a surface. */
  accentText: '#852C3A',
  /** The accent as a thin bar or a switch, which must stand out from a card. */
  accentMark: '#852C3A',
  onAccent: '#FFFFFF',
  onAccentDim: 'rgba(255, 255, 255, 0.38)',
  route: '#007AFF',
  danger: '#D92D20',
  dangerText: '#B42318',
  warningText: '#8F5400',
  successText: '#0B6B3A',
  text: '#11181C',
  muted: '#5F666C',
  surface: '#FFFFFF',
  card: '#F0F0F0',
  border: '#E2E3E5',
  track: '#CDD0D3',
  scrim: 'rgba(0, 0, 0, 0.5)',
  toast: '#212325',
  onToast: '#FFFFFF',
  toastAction: '#F7A8B4',
  /** Road signs and video look the same at any hour. */
  signWhite: '#FFFFFF',
  signBlack: '#11181C',
  signGrey: '#8A9096',
};

export type Palette = typeof day;
export type Tone = keyof Palette;

const night: Palette = {
  ...day,
  accentTint: '#362126',
  accentText: '#F0A3AF',
  accentMark: '#C4566A',
  dangerText: '#FF8A80',
  warningText: '#F5B54A',
  successText: '#63D297',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  surface: '#151718',
  card: '#24272A',
  border: '#303437',
  track: '#4A4F54',
  scrim: 'rgba(0, 0, 0, 0.7)',
  toast: '#363A3E',
};

export const PALETTES = { day, night };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 } as const;

export const RADIUS = { field: 12, card: 16, sheet: 20, pill: 999 } as const;

export const SIZE = {
  /** The least that a thumb can hit in a moving car. */
  touch: 48,
  control: 50,
  tabBar: 80,
  tabIcon: 28,
  /** The widest that a column of text or a list gets on a tablet. */
  page: 720,
  /** The width of a sheet that stands beside the map in landscape. */
  sidePanel: 380,
} as const;

/** Its faint rim is what parts a control from the map at night, when no shadow shows. */
export const SHADOW = '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 8px rgba(0, 0, 0, 0.22)';

export const TYPE = {
  distance: { fontSize: 44, lineHeight: 50, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  road: { fontSize: 26, lineHeight: 33, fontWeight: '700' },
  heading: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  tiny: { fontSize: 12, lineHeight: 15, fontWeight: '500' },
} as const;

/** Text follows the system's size setting up to this much. Type that is already large grows less. */
export const maxTextScale = (fontSize: number) => (fontSize > TYPE.strong.fontSize ? 1.2 : 1.5);
