import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touch } from './Touch';

export interface CardRowProps {
  label: string;
  hint?: string;
  /** The control, which drops below the label where both don't fit. */
  children?: ReactNode;
}

export function CardRow({ label, hint, children }: CardRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Label>{label}</Label>
        {!!hint && (
          <Label type="caption" tone="muted">
            {hint}
          </Label>
        )}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends Omit<CardRowProps, 'children'> {
  onPress(): void;
}

/** A row that opens another screen. */
export function LinkRow({ onPress, ...row }: LinkRowProps) {
  return (
    <Touch onPress={() => onPress()}>
      <CardRow {...row}>
        <Icon name="chevron-right" tone="muted" />
      </CardRow>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch + SPACE.xs,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.m,
    rowGap: SPACE.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: SPACE.xs },
});
