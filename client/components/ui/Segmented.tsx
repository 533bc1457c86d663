import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Label } from './Label';
import { Touch } from './Touch';

interface SegmentedProps<T> {
  label: string;
  values: readonly T[];
  value: T;
  labelOf(value: T): string;
  onChange(value: T): void;
  /** Stands over the map. */
  floating?: boolean;
}

export function Segmented<T extends string | number>({
  label,
  values,
  value,
  labelOf,
  onChange,
  floating,
}: SegmentedProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, floating && styles.floating]}>
      {values.map((option) => (
        <Touch
          key={option}
          role="radio"
          aria-label={labelOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}>
          <View style={[styles.segment, option === value && styles.selected]}>
            <Label type="label" tone={option === value ? 'onAccent' : 'accentText'}>
              {labelOf(option)}
            </Label>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      paddingHorizontal: SPACE.xs,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    floating: { alignSelf: 'flex-start', borderColor: colors.surface, boxShadow: SHADOW },
    target: { minHeight: SIZE.touch, minWidth: SIZE.touch, paddingVertical: SPACE.xs },
    segment: {
      flexGrow: 1,
      paddingHorizontal: SPACE.m,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { backgroundColor: colors.accent },
  })
);
