import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Label } from '@/components/ui/Label';
import { PillButton, type PillButtonProps } from '@/components/ui/PillButton';
import { SPACE } from '@/constants/theme';

export interface SheetHeadingProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function SheetHeading({ icon, title, detail, children }: SheetHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconDisc icon={icon} size={48} />
      <View style={styles.words}>
        <Label type="heading" role="heading" numberOfLines={3}>
          {title}
        </Label>
        {!!detail && <Label tone="muted">{detail}</Label>}
      </View>
      {children}
    </View>
  );
}

interface ButtonPairProps {
  main: PillButtonProps;
  other: PillButtonProps;
}

export function ButtonPair({ main, other }: ButtonPairProps) {
  return (
    <View style={styles.pair}>
      <PillButton {...main} style={styles.main} />
      <PillButton look="tinted" {...other} style={styles.other} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  main: { flexGrow: 3 },
  other: { flexGrow: 1 },
});
