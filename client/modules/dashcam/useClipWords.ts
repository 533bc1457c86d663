import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { runningTime, type DashcamClip } from './clip';

export function useClipWords({ startedAt, durationS, sizeBytes, damaged, locked }: DashcamClip) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const at = Date.parse(startedAt);
  const day = (['dashcam.today', 'dashcam.yesterday'] as const)[
    differenceInCalendarDays(clock.now(), at)
  ];
  return {
    title: day ? t(day, { time: format.clockTime(at) }) : lightFormat(at, 'yyyy/MM/dd HH:mm'),
    facts: `${damaged ? t('dashcam.damaged') : runningTime(durationS)} · ${format.size(sizeBytes)}`,
    lockAction: t(locked ? 'dashcam.unlock' : 'dashcam.lock'),
  };
}
