import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useModalRetry } from '@/hooks/useModalRetry';
import { themed } from '@/hooks/useTheme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { PillButton, type PillButtonProps } from './PillButton';

export interface DialogProps {
  title: string;
  icon?: IconName;
  message?: string;
  children?: ReactNode;
  /** The main one first. */
  actions: PillButtonProps[];
  /** A tap outside, or the system's back. */
  onDismiss(): void;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, icon, message, children, actions, onDismiss }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const landscape = useLandscape();
  const { attempt, onShow } = useModalRetry();
  return (
    <Modal
      key={attempt}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}>
      <View style={[styles.scrim, { paddingTop: top + SPACE.m, paddingBottom: bottom + SPACE.m }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View style={[styles.box, landscape && styles.wideBox]}>
          <View style={styles.header}>
            {icon && <IconDisc icon={icon} />}
            <Label type="heading" role="heading" style={styles.fill}>
              {title}
            </Label>
          </View>
          {!!(message || children) && (
            <ScrollView contentContainerStyle={styles.body}>
              {!!message && <Label tone="muted">{message}</Label>}
              {children}
            </ScrollView>
          )}
          <View style={[styles.actions, landscape && styles.wideActions]}>
            {actions.map((action) => (
              <PillButton key={action.label} style={landscape && styles.wideAction} {...action} />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      paddingHorizontal: SPACE.xl,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.scrim,
    },
    box: {
      width: '100%',
      maxWidth: SIZE.sidePanel,
      maxHeight: '100%',
      padding: SPACE.xl,
      gap: SPACE.l,
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    wideBox: { maxWidth: 560 },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
    fill: { flex: 1 },
    body: { gap: SPACE.m },
    actions: { gap: SPACE.s },
    wideActions: { flexDirection: 'row-reverse' },
    wideAction: { flexGrow: 1, flexShrink: 1 },
  })
);
