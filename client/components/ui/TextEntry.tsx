import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SIZE, TYPE, maxTextScale } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TextEntryProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextEntry({ style, ...props }: TextEntryProps) {
  const { night, colors } = useTheme();
  return (
    <TextInput
      disableFullscreenUI
      keyboardAppearance={night ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxTextScale(TYPE.body.fontSize)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      style={[styles.entry, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: SIZE.touch,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
