import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Label } from '@/components/ui/Label';
import { TextEntry } from '@/components/ui/TextEntry';
import { RADIUS, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { lengthOf } from './savedPlace';

interface CountedFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Counted and not enforced, since cutting text off would break a syllable being composed. */
  limit: number;
  error?: string;
}

export function CountedField({ label, limit, error, ...entry }: CountedFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Label type="label">{label}</Label>
        <Label type="caption" tone={error ? 'dangerText' : 'muted'}>
          {lengthOf(entry.value)} / {limit}
        </Label>
      </View>
      <TextEntry
        aria-label={label}
        style={[styles.entry, entry.multiline && styles.tall, !!error && styles.wrong]}
        {...entry}
      />
      {!!error && (
        <Label type="caption" tone="dangerText" role="alert">
          {error}
        </Label>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: { gap: SPACE.xs },
    heading: { flexDirection: 'row', justifyContent: 'space-between' },
    entry: {
      padding: SPACE.m,
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tall: { minHeight: 88, textAlignVertical: 'top' },
    wrong: { borderColor: colors.dangerText },
  })
);
