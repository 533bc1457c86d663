import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/providers/store';

/** Rounds to the nearest minute, as the duration beside it does. */
const HALF_MINUTE_S = 30;

/** "ETA 10:26". The store changes every second, so it keeps up with the clock. */
export function useArrivalTime(selectRemainingS: (state: RootState) => number): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { clockTime } = useFormat();
  const time = useAppSelector((state) =>
    clockTime(clock.now() + (selectRemainingS(state) + HALF_MINUTE_S) * 1000)
  );
  return t('guidance.arriveAt', { time });
}
