import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Label } from './Label';
import { TextButton, type TextButtonProps } from './TextButton';

interface SnackbarProps {
  text: string;
  action?: TextButtonProps;
}

/** A passing message. Its owner places it and takes it away. */
export function Snackbar({ text, action }: SnackbarProps) {
  const styles = useStyles();
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="status" style={[styles.bar, !action && styles.untouchable]}>
      <Label tone="onToast" style={styles.text}>
        {text}
      </Label>
      {action && <TextButton tone="toastAction" {...action} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      width: '100%',
      maxWidth: SIZE.sidePanel + SIZE.touch,
      alignSelf: 'center',
      paddingHorizontal: SPACE.l,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.m,
      borderRadius: RADIUS.card,
      backgroundColor: colors.toast,
      boxShadow: SHADOW,
    },
    untouchable: { pointerEvents: 'none' },
    text: { flex: 1, paddingVertical: 14 },
  })
);
