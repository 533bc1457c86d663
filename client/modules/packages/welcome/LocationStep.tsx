import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { requestLocation } from '@/modules/guidance/actions';
import { selectAccess } from '@/modules/guidance/slice';
import { isGranted } from '@/modules/guidance/state/phone';
import { LocationArt } from './LocationArt';
import { Point, StepFrame, type StepProps } from './StepFrame';

export function LocationStep({ onDone }: StepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const [asked, setAsked] = useState(false);
  // The answer can change in the system's settings while this step is showing.
  const granted = useAppSelector((state) => isGranted(selectAccess(state)));
  const refused = asked && !granted;

  async function ask() {
    if (await dispatch(requestLocation()).catch(() => false)) onDone();
    else setAsked(true);
  }

  return (
    <StepFrame
      step={2}
      art={<LocationArt />}
      title={t('packages.welcome.locationTitle')}
      text={t('packages.welcome.locationText')}
      action={
        refused
          ? { label: t('common.openSettings'), onPress: () => location.openSettings() }
          : { label: t('packages.welcome.continue'), onPress: ask }
      }
      wayOn={
        refused ? { label: t('packages.welcome.withoutLocation'), onPress: onDone } : undefined
      }>
      {refused ? (
        <Notice
          icon="map-marker-off"
          tone="warningText"
          text={t('packages.welcome.locationRefused')}
        />
      ) : (
        <>
          <Point icon="shield-lock" text={t('packages.welcome.private')} />
          <Point icon="account-off" text={t('packages.welcome.noAccount')} />
        </>
      )}
    </StepFrame>
  );
}
