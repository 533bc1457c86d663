/** The drawings' own colours: flat and poster-like, so that none is taken for a photo. */
export const INK = {
  white: '#FFFFFF',
  cream: '#FBF1DE',
  sand: '#EBD3A4',
  gold: '#F2B84B',
  tile: '#D9773B',
  brick: '#B5503C',
  wine: '#852C3A',
  timber: '#5E3B32',
  stone: '#B9B5AC',
  slate: '#74797F',
  haze: '#A9C1B4',
  leaf: '#7FAE82',
  hill: '#5E8F70',
  pine: '#3C6B57',
  shallows: '#A5DDE0',
  water: '#5BB2C9',
};

/** Top and horizon: morning, noon and dusk. */
export const SKIES = [
  ['#F8D6B3', '#FBEFDF'],
  ['#A9D5F0', '#E8F4F4'],
  ['#D9BBD8', '#FADFC8'],
];
