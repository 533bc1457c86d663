import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '@/constants/theme';

export const NightContext = createContext(false);

export function useTheme(): { night: boolean; colors: Palette } {
  const night = useContext(NightContext);
  return { night, colors: night ? PALETTES.night : PALETTES.day };
}

/** Makes a hook that gives a component's styles in the present palette. */
export function themed<T>(stylesFor: (colors: Palette) => T): () => T {
  const day = stylesFor(PALETTES.day);
  const night = stylesFor(PALETTES.night);
  return function useStyles() {
    return useContext(NightContext) ? night : day;
  };
}
