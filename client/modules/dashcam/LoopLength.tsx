import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import { LOOP_MINUTES } from '@/modules/settings/slice';
import { useSetting } from '@/modules/settings/useSetting';

export function LoopLength() {
  const { t } = useTranslation();
  const loop = useSetting('loopMinutes');
  return (
    <Segmented
      label={t('dashcam.loop')}
      values={LOOP_MINUTES}
      labelOf={(minutes) => t('common.minutes', { minutes })}
      {...loop}
    />
  );
}
