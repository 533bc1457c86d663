import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { CardRow, type CardRowProps } from './CardRow';
import { Touch } from './Touch';

const TRAVEL = 20;
const SLIDE = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface SwitchRowProps extends Omit<CardRowProps, 'children'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it can be hit in a moving car. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-checked={value}
      aria-label={row.label}
      accessibilityHint={row.hint}
      onPress={() => onChange(!value)}>
      <CardRow {...row}>
        <View style={[styles.track, value && styles.on]}>
          <Animated.View
            style={[styles.thumb, SLIDE, { transform: [{ translateX: value ? TRAVEL : 0 }] }]}
          />
        </View>
      </CardRow>
    </Touch>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    track: {
      width: 30 + TRAVEL,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.track,
    },
    on: { backgroundColor: colors.accentMark },
    thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
  })
);
