import { Text, type TextProps } from 'react-native';
import { TYPE, maxTextScale, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface LabelProps extends TextProps {
  type?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function Label({ type = 'body', tone = 'text', centred, style, ...props }: LabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxTextScale(TYPE[type].fontSize)}
      style={[TYPE[type], { color: colors[tone] }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
