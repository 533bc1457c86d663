import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextEntry } from '@/components/ui/TextEntry';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

interface SearchFieldProps {
  text: string;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField({ text, onChange, ref }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="magnify" tone="muted" />
      {/* The text goes back exactly as typed, with no length limit: any change would break a Zhuyin syllable that is still being composed. */}
      <TextEntry
        ref={ref}
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.entry}
      />
      {text !== '' && (
        <RoundButton icon="close-circle" label={t('search.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pill: {
      minHeight: SIZE.control,
      marginHorizontal: SPACE.l,
      marginBottom: SPACE.s,
      paddingLeft: SPACE.l,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
    entry: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.s },
  })
);
