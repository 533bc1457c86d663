import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
  })
);
