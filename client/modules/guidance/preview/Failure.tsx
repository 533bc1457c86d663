import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/ui/PillButton';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch } from '@/hooks/useStore';
import { installMaps } from '@/modules/packages/actions';
import { SheetHeading, type SheetHeadingProps } from '../SheetParts';
import { tripEnded, type PlanFailure } from '../state/journey';

interface FailureProps {
  failure: PlanFailure;
  /** It is the car, not the place, that is outside the coverage. */
  carOutside?: boolean;
  /** A control for the heading, by which the sheet is closed. Without one, it gets an OK. */
  children?: ReactNode;
}

export function Failure({ failure, carOutside, children }: FailureProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { open } = useScreens();

  function explain(): SheetHeadingProps & { action?: string } {
    switch (failure.error) {
      case 'outside-coverage':
        return {
          icon: 'map-marker-off',
          title: t('common.outsideCoverage'),
          detail: t(carOutside ? 'guidance.failure.carOutside' : 'guidance.failure.coverage'),
        };
      case 'region-not-installed':
        return {
          icon: 'map-plus',
          title: t('guidance.failure.noRegion'),
          detail:
            failure.region &&
            t('guidance.noRegion', { region: t(`common.regions.${failure.region}`) }),
          action: t('guidance.download'),
        };
      case 'no-route': {
        const reason = failure.acrossWater ? 'acrossWater' : 'noRoute';
        return {
          icon: failure.acrossWater ? 'ferry' : 'sign-direction-remove',
          title: t(`guidance.failure.${reason}`),
          detail: t(`guidance.failure.${reason}Hint`),
        };
      }
      case 'engine-failed':
        return {
          icon: 'alert-circle-outline',
          title: t('guidance.failure.engine'),
          detail: t('guidance.failure.engineHint'),
          action: t('guidance.failure.mapData'),
        };
    }
  }

  function openMapData() {
    // A new region joins an open preview, but a repaired one waits for it to close.
    if (failure.error === 'region-not-installed' && failure.region)
      dispatch(installMaps(failure.region));
    else dispatch(tripEnded());
    open('MapData');
  }

  const { action, ...heading } = explain();
  return (
    <>
      <SheetHeading {...heading}>{children}</SheetHeading>
      {action && <PillButton icon="download" label={action} onPress={openMapData} />}
      {!action && !children && (
        <PillButton look="tinted" label={t('common.ok')} onPress={() => dispatch(tripEnded())} />
      )}
    </>
  );
}
