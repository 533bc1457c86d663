import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardRow } from '@/components/ui/CardRow';
import { SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSetting } from './useSetting';

export function VolumeRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange } = useSetting('volume');
  const percent = Math.round(value * 100);
  return (
    <CardRow label={t('settings.volume')}>
      <Slider
        aria-label={t('settings.volume')}
        aria-valuenow={percent}
        value={percent}
        maximumValue={100}
        step={5}
        onValueChange={(chosen) => onChange(chosen / 100)}
        minimumTrackTintColor={colors.accentMark}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accentMark}
        style={styles.slider}
      />
    </CardRow>
  );
}

const styles = StyleSheet.create({ slider: { flexBasis: 120, flexGrow: 3, height: SIZE.touch } });
