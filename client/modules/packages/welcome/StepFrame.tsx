import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Label } from '@/components/ui/Label';
import { PillButton, type PillButtonProps } from '@/components/ui/PillButton';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { themed } from '@/hooks/useTheme';

const STEPS = [1, 2, 3] as const;
const COLUMN_WIDTH = 480;

export interface StepProps {
  onDone(): void;
}

interface StepFrameProps {
  step: (typeof STEPS)[number];
  art: ReactNode;
  title: string;
  text: string;
  children?: ReactNode;
  action: PillButtonProps;
  /** The way on without doing what the step asks. */
  wayOn?: TextButtonProps;
}

/** A step of the first run: a drawing, with its words and buttons below it or beside it. */
export function StepFrame({ step, art, title, text, children, action, wayOn }: StepFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  const landscape = useLandscape();
  const safe = {
    paddingTop: landscape ? top + SPACE.l : SPACE.xl,
    paddingRight: right + SPACE.xl,
    paddingBottom: Math.max(bottom, wayOn ? SPACE.xs : SPACE.xl),
  };
  return (
    <View style={[styles.screen, landscape && styles.across]}>
      <View aria-hidden style={styles.art}>
        <View style={StyleSheet.absoluteFill}>{art}</View>
      </View>
      <View style={[styles.panel, landscape ? styles.beside : styles.below, safe]}>
        <View style={styles.column}>
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.content}>
            <View
              accessible
              role="img"
              aria-label={t('packages.welcome.step', { step, steps: STEPS.length })}
              style={styles.dots}>
              {STEPS.map((each) => (
                <View key={each} style={[styles.dot, each === step && styles.presentDot]} />
              ))}
            </View>
            <View style={styles.heading}>
              <Label type="title" role="heading">
                {title}
              </Label>
              <Label tone="muted">{text}</Label>
            </View>
            {children}
          </ScrollView>
          <PillButton {...action} />
          {wayOn && <TextButton {...wayOn} />}
        </View>
      </View>
    </View>
  );
}

interface PointProps {
  icon: IconName;
  text: string;
}

export function Point({ icon, text }: PointProps) {
  const styles = useStyles();
  return (
    <View style={styles.point}>
      <IconDisc icon={icon} size={36} />
      <Label style={styles.pointText}>{text}</Label>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    screen: { flex: 1 },
    across: { flexDirection: 'row' },
    art: { flex: 1, overflow: 'hidden' },
    panel: {
      paddingLeft: SPACE.xl,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopLeftRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    below: { maxHeight: '82%', marginTop: -RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
    beside: { width: '56%', marginLeft: -RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet },
    column: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH },
    words: { flexGrow: 0, marginBottom: SPACE.m },
    content: { gap: SPACE.m, paddingBottom: SPACE.s },
    heading: { gap: SPACE.xs, marginBottom: SPACE.xs },
    dots: { flexDirection: 'row', gap: SPACE.xs, paddingTop: SPACE.xs },
    dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
    presentDot: { width: 22, backgroundColor: colors.accentMark },
    point: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
    pointText: { flex: 1 },
  })
);
