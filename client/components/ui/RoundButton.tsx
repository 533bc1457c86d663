import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SIZE, type Tone } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

const INKS = { floating: 'text', accent: 'onAccent', tinted: 'accentText', bare: 'muted' } as const;

interface RoundButtonProps extends TouchProps {
  icon: IconName;
  label: string;
  /** `floating` and `accent` stand over the map; `tinted` and `bare` lie on a surface. */
  look?: keyof typeof INKS;
  tone?: Tone;
}

export function RoundButton({
  icon,
  label,
  look = 'bare',
  tone,
  style,
  ...props
}: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touch aria-label={label} style={[styles.round, styles[look], style]} {...props}>
      <Icon name={icon} size={26} tone={tone ?? INKS[look]} />
    </Touch>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    round: {
      width: SIZE.control,
      height: SIZE.control,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    floating: { backgroundColor: colors.surface, boxShadow: SHADOW },
    accent: { backgroundColor: colors.accent, boxShadow: SHADOW },
    tinted: { backgroundColor: colors.accentTint },
    bare: { width: SIZE.touch, height: SIZE.touch },
  })
);
