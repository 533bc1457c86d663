import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { selectCar, selectLocationGranted, selectThenStep, selectView } from '../slice';
import { ManeuverArrow } from './Arrows';

function Hint({ style, ...props }: PropsWithChildren<ViewProps>) {
  const styles = useStyles();
  return <View accessible style={[styles.hint, style]} {...props} />;
}

/** The turn after the next, when it follows closely. */
export function ThenHint() {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = useAppSelector(selectThenStep);
  if (!step) return null;
  return (
    <Hint role="img" aria-label={`${t('guidance.then')} ${step.instruction}`} style={styles.then}>
      <Label type="strong" tone="onAccent">
        {t('guidance.then')}
      </Label>
      <ManeuverArrow step={step} size={26} />
    </Hint>
  );
}

const SIGNAL_ICONS = { tunnel: 'tunnel', signalLost: 'satellite-variant' } as const;

/** Says when the position shown does not come from the satellites. */
export function SignalHint() {
  const { t } = useTranslation();
  const styles = useStyles();
  const reason = useAppSelector((state) => {
    if (selectCar(state)?.simulated) return 'tunnel';
    const lost = selectCar(state) && selectView(state).signalLost && selectLocationGranted(state);
    return lost ? 'signalLost' : undefined;
  });
  if (!reason) return null;
  return (
    <Hint role="status" aria-live="polite">
      <Icon name={SIGNAL_ICONS[reason]} size={20} tone="onToast" />
      <Label type="label" tone="onToast" style={styles.words}>
        {t(`guidance.${reason}`)}
      </Label>
    </Hint>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    hint: {
      minHeight: 38,
      maxWidth: '80%',
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.field,
      backgroundColor: colors.toast,
      boxShadow: SHADOW,
    },
    then: { backgroundColor: colors.accentDeep },
    words: { flexShrink: 1 },
  })
);
