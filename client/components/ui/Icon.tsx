import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
