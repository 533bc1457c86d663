import { useWindowDimensions } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

export interface PhoneLayout {
  /** False where the app fills the window. */
  framed: boolean;
  width: number;
  height: number;
  insets: EdgeInsets;
}

const PHONE = { short: 390, long: 844 };
/** What the panel and the margins take of the window's width and height. */
const SPARE = { width: 440, height: 44 };
const LEAST_WINDOW = { width: 900, height: 620 };

const INSETS = {
  none: { top: 0, right: 0, bottom: 0, left: 0 },
  portrait: { top: 50, right: 0, bottom: 30, left: 0 },
  landscape: { top: 0, right: 47, bottom: 20, left: 47 },
};

/** `?bare` in the address leaves the app alone in the window. */
export const BARE = new URLSearchParams(location.search).has('bare');

export function usePhoneLayout(landscape: boolean): PhoneLayout {
  const { width, height } = useWindowDimensions();
  if (BARE || width < LEAST_WINDOW.width || height < LEAST_WINDOW.height) {
    return { framed: false, width, height, insets: INSETS.none };
  }
  return landscape
    ? {
        framed: true,
        width: Math.min(PHONE.long, width - SPARE.width),
        height: PHONE.short,
        insets: INSETS.landscape,
      }
    : {
        framed: true,
        width: PHONE.short,
        height: Math.min(PHONE.long, height - SPARE.height),
        insets: INSETS.portrait,
      };
}
