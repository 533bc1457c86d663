import type { UpdateFailure } from '@shunlu/engine/updates/failure';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { BYTES_PER_MB, useFormat } from '@/hooks/useFormat';

export const FAILURE_ICONS: Record<UpdateFailure['reason'], IconName> = {
  'no-server': 'server-off',
  unreachable: 'cloud-off-outline',
  'bad-answer': 'wifi-alert',
  'not-published': 'map-clock-outline',
  'newer-format': 'cellphone-arrow-down',
  storage: 'alert-circle-outline',
  'no-space': 'harddisk',
};

/** Says what went wrong with a check or a download, and what to do about it. */
export function useFailureText(): (failure: UpdateFailure) => string {
  const { t } = useTranslation();
  const { count } = useFormat();
  return (failure) =>
    failure.reason === 'no-space'
      ? t('packages.failures.no-space', {
          needed: count(Math.ceil(failure.neededBytes / BYTES_PER_MB)),
          free: count(Math.floor(failure.freeBytes / BYTES_PER_MB)),
        })
      : t(`packages.failures.${failure.reason}`);
}
