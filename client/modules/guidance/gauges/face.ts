import type { ViewStyle } from 'react-native';
import { SHADOW, type Palette } from '@/constants/theme';

export const GAUGE_HEIGHT = 64;

export const gaugeFace = (colors: Palette): ViewStyle => ({
  height: GAUGE_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  backgroundColor: colors.surface,
  boxShadow: SHADOW,
});
