import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCar, selectSessionId } from '@/modules/guidance/slice';
import type { RootState } from '@/providers/store';
import { packagesActions } from './slice';

/** Metres a second: faster than a walk. */
const DRIVING_SPEED_MS = 3;

export const selectDriving = (state: RootState) =>
  selectSessionId(state) !== undefined || (selectCar(state)?.speedMs ?? 0) > DRIVING_SPEED_MS;

export const selectBytesInQuestion = ({ packages }: RootState) =>
  Object.values(packages.tasks).reduce(
    (sum, { state, progress }) =>
      state === 'asking' && progress ? sum + progress.totalBytes - progress.doneBytes : sum,
    0
  );

export function MobileDataPrompt({ bytes }: { bytes: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const answer = (allowed: boolean) => () => dispatch(packagesActions.mobileDataAnswered(allowed));
  return (
    <Dialog
      icon="signal-cellular-3"
      title={t('packages.mobileData.title')}
      message={t('packages.mobileData.message', { size: format.size(bytes) })}
      actions={[
        { label: t('packages.mobileData.confirm'), onPress: answer(true) },
        { label: t('packages.mobileData.wait'), look: 'plain', onPress: answer(false) },
      ]}
      onDismiss={answer(false)}
    />
  );
}

/**
 * For the screens that start a download. The app holds its questions back in a moving car, but a
 * passenger who has just tapped Download is waiting for this one.
 */
export function PassengerPrompt() {
  const bytes = useAppSelector((state) =>
    selectDriving(state) ? selectBytesInQuestion(state) : 0
  );
  return bytes > 0 ? <MobileDataPrompt bytes={bytes} /> : null;
}
