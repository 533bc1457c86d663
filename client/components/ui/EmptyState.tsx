import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { PillButton, type PillButtonProps } from './PillButton';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: PillButtonProps;
}

/** Fills the place of content that is missing, refused or failed. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const landscape = useLandscape();
  return (
    <ScrollView
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag">
      <IconDisc icon={icon} size={landscape ? 56 : 88} />
      <Label type="heading" role="heading" centred>
        {title}
      </Label>
      <Label tone="muted" centred style={styles.message}>
        {message}
      </Label>
      {action && <PillButton {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.l,
    gap: SPACE.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: SIZE.sidePanel, marginBottom: SPACE.xs },
});
