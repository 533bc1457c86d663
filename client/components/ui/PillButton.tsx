import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touch } from './Touch';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  tinted: { fill: 'accentTint', ink: 'accentText' },
  plain: { fill: 'card', ink: 'text' },
  danger: { fill: 'danger', ink: 'onAccent' },
} as const;

export interface PillButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
  style,
}: PillButtonProps) {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[look];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={22} tone={ink} />
      )}
      <Label type="strong" tone={ink} centred style={styles.label}>
        {label}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  label: { flexShrink: 1 },
});
