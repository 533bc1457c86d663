import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

interface StepperProps {
  label: string;
  value: number;
  /** The value with its unit. */
  text: string;
  range: { min: number; max: number; step: number };
  onChange(value: number): void;
}

export function Stepper({ label, value, text, range, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="minus"
        tone="accentText"
        label={t('common.decrease', { name: label })}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - range.step))}
      />
      <Label type="label" tone="accentText" centred aria-live="polite" style={styles.value}>
        {text}
      </Label>
      <RoundButton
        icon="plus"
        tone="accentText"
        label={t('common.increase', { name: label })}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + range.step))}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    value: { minWidth: 62, fontVariant: ['tabular-nums'] },
  })
);
