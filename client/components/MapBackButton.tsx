import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { RoundButton } from './ui/RoundButton';

interface MapBackButtonProps {
  onPress(): void;
}

/** Back, floating in the top corner of a screen that a map fills. */
export function MapBackButton({ onPress }: MapBackButtonProps) {
  const { t } = useTranslation();
  const { top, left } = useSafeAreaInsets();
  return (
    <RoundButton
      icon="chevron-left"
      look="floating"
      label={t('common.back')}
      onPress={() => onPress()}
      style={{ position: 'absolute', top: top + SPACE.s, left: left + SPACE.l }}
    />
  );
}
