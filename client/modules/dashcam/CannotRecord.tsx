import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';

/** Explains an unfit device, or a refused camera or microphone. */
export function CannotRecord() {
  const { t } = useTranslation();
  const { openSettings } = useServices().recorder;
  const capable = useAppSelector(({ dashcam }) => dashcam.capable);
  return capable ? (
    <EmptyState
      icon="camera-lock"
      title={t('dashcam.deniedTitle')}
      message={t('dashcam.deniedHint')}
      action={{ label: t('common.openSettings'), onPress: () => openSettings() }}
    />
  ) : (
    <EmptyState
      icon="video-off"
      title={t('dashcam.unavailableTitle')}
      message={t('dashcam.unavailableHint')}
    />
  );
}
