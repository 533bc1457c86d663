import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

interface PageProps {
  title?: string;
  /** Given on a screen above the tabs, which also has to keep clear of the home bar. */
  onBack?(): void;
  /** A button at the end of the title's line. */
  action?: ReactNode;
  /** Lays the children out as a scrolling column with margins. Leave it off around a list. */
  scrolls?: boolean;
  children: ReactNode;
}

/** The frame of every screen that is not a map. */
export function Page({ title, onBack, action, scrolls, children }: PageProps) {
  const { t } = useTranslation();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const safe = {
    paddingTop: top + SPACE.s,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: onBack ? bottom : 0,
  };
  return (
    <View style={[styles.screen, safe]}>
      <View style={styles.column}>
        {!!title && (
          <View style={[styles.header, onBack && styles.headerWithBack]}>
            {onBack && (
              <RoundButton
                icon="chevron-left"
                tone="text"
                label={t('common.back')}
                onPress={() => onBack()}
              />
            )}
            <Label type="title" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Label>
            {action}
          </View>
        )}
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: SIZE.page },
  header: {
    minHeight: SIZE.touch + SPACE.s,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
  },
  headerWithBack: { paddingLeft: SPACE.xs },
  title: { flex: 1 },
  content: { padding: SPACE.xl, paddingTop: SPACE.xs, gap: SPACE.m },
});
