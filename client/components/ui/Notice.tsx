import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE, type Tone } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: TextButtonProps;
  /** Stands over the map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A banner that stays for as long as its cause does. */
export function Notice({ icon, text, tone = 'accentText', action, floating, style }: NoticeProps) {
  const styles = useStyles();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.notice, floating && styles.floating, style]}>
      <Icon name={icon} size={22} tone={tone} />
      <Label type="caption" style={styles.text}>
        {text}
      </Label>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    notice: {
      minHeight: SIZE.touch,
      paddingHorizontal: SPACE.l,
      flexDirection: 'row',
      alignItems: 'center',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignContent: 'center',
      columnGap: SPACE.m,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    floating: { backgroundColor: colors.surface, boxShadow: SHADOW },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: SPACE.m },
  })
);
