import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Given for one of a set of choices, and left out for a plain action. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, selected, disabled }: ChipProps) {
  const styles = useStyles();
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={selected ? 'onAccent' : 'accentText'} />}
        <Label tone={selected ? 'onAccent' : 'text'}>{label}</Label>
      </View>
    </Touch>
  );
}

/** A line of chips that scrolls sideways, from one edge of the page to the other. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    target: { minHeight: SIZE.touch, paddingVertical: SPACE.xs, justifyContent: 'center' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: SPACE.s,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.accent },
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { gap: SPACE.s, paddingHorizontal: SPACE.xl },
  })
);
