import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { themed } from '@/hooks/useTheme';

/**
 * A panel over a map: along the bottom in portrait, at the right in landscape. Put what may
 * overflow in a ScrollView, and the main button after it.
 */
export function Sheet({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const landscape = useLandscape();
  const bottom = Math.max(insets.bottom, SPACE.m);
  const place = landscape
    ? [
        styles.side,
        {
          right: insets.right + SPACE.m,
          bottom,
          maxHeight: height - insets.top - bottom - SPACE.m,
        },
      ]
    : [styles.foot, { paddingBottom: Math.max(insets.bottom, SPACE.xl) }];
  return <View style={[styles.sheet, place, style]} {...props} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    sheet: {
      position: 'absolute',
      gap: SPACE.m,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
    foot: {
      bottom: 0,
      alignSelf: 'center',
      width: '100%',
      maxWidth: SIZE.page,
      maxHeight: '68%',
      padding: SPACE.xl,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    side: { width: SIZE.sidePanel, maxWidth: '55%', padding: SPACE.l, borderRadius: RADIUS.sheet },
  })
);
