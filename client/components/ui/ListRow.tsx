import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { Touch, type TouchProps } from './Touch';

interface ListRowProps extends Omit<TouchProps, 'children' | 'style'> {
  icon: IconName;
  title: ReactNode;
  detail?: string;
  /** Short text at the end, such as a distance. */
  aside?: string;
  /** Buttons of their own at the end, beside the row's tappable part. */
  children?: ReactNode;
}

/** A row from one edge of the page to the other, with the page's margins inside it. */
export function ListRow({ icon, title, detail, aside, children, ...touch }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Label type="strong" numberOfLines={2} style={styles.words}>
            {title}
          </Label>
          {!!aside && (
            <Label type="caption" tone="muted">
              {aside}
            </Label>
          )}
        </View>
        {!!detail && (
          <Label type="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Label>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.ground}>
      <View style={styles.row}>
        {touch.onPress ? (
          <Touch style={styles.main} {...touch}>
            {content}
          </Touch>
        ) : (
          <View accessible style={styles.main}>
            {content}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ground: { paddingHorizontal: SPACE.xl, backgroundColor: colors.surface },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    main: {
      flex: 1,
      minHeight: 72,
      paddingVertical: SPACE.m,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.m,
    },
    words: { flex: 1 },
    firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  })
);
