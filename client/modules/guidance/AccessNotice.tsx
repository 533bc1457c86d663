import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { requestLocation } from './actions';
import { selectPhone } from './slice';
import { isGranted } from './state/phone';

interface AccessNoticeProps {
  floating?: boolean;
}

/** Why this device can't guide just now, if it can't, and the way to mend that. */
export function AccessNotice({ floating }: AccessNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const { access, missingHardware } = useAppSelector(selectPhone);

  if (missingHardware) {
    return (
      <Notice
        floating={floating}
        icon="cellphone-off"
        text={t(`guidance.hardware.${missingHardware}`)}
      />
    );
  }
  if (!access || isGranted(access)) return null;
  const action =
    access === 'undetermined'
      ? { label: t('guidance.access.allow'), onPress: () => dispatch(requestLocation()) }
      : { label: t('common.openSettings'), onPress: location.openSettings };
  return (
    <Notice
      floating={floating}
      icon="crosshairs-off"
      text={t(`guidance.access.${access}`)}
      action={action}
    />
  );
}
