import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ icon, size = 42, tone = 'accentText' }: IconDiscProps) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    disc: {
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentTint,
    },
  })
);
