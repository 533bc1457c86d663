import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
    fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accentMark },
  })
);
