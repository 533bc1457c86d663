import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { useLandscape } from './useLandscape';

/** The padding that keeps a map's subject clear of a `Sheet`. Give `onLayout` to the sheet. */
export function useSheetPadding() {
  const insets = useSafeAreaInsets();
  const landscape = useLandscape();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const padding = useMemo(
    () =>
      landscape
        ? { ...insets, right: insets.right + SPACE.m + width }
        : { ...insets, bottom: height },
    [insets, landscape, width, height]
  );
  return { padding, onLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout) };
}
