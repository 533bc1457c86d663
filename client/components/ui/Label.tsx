import { Text, type TextProps } from 'react-native';
import { TYPE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface LabelProps extends TextProps {
  type?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

/** Text follows the system's size setting up to this much. Type that is already large grows less. */
export const maxTextScale = (fontSize: number) => (fontSize > TYPE.strong.fontSize ? 1.2 : 1.5);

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
