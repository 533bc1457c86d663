import { regionAt } from '@shunlu/engine/geo/coverage';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useScreens } from '@/hooks/useScreens';
import { useAppSelector } from '@/hooks/useStore';
import { selectAtlas } from '@/modules/packages/atlas';
import type { RootState } from '@/providers/store';
import { selectCar } from '../slice';

function selectMissing(state: RootState) {
  const [atlas, car] = [selectAtlas(state), selectCar(state)];
  if (atlas.length === 0) return 'all';
  if (!car || car.region) return undefined;
  const region = regionAt(car);
  if (!region) return 'coverage';
  return atlas.some(({ header }) => header.region === region) ? undefined : region;
}

/** Says why there is no map under the car. */
export function MissingMapNotice() {
  const { t } = useTranslation();
  const { open } = useScreens();
  const missing = useAppSelector(selectMissing);
  if (!missing) return null;
  if (missing === 'coverage')
    return <Notice floating icon="map-marker-off" text={t('common.outsideCoverage')} />;
  return (
    <Notice
      floating
      icon="map-plus"
      text={
        missing === 'all'
          ? t('guidance.noMap')
          : t('guidance.noRegion', { region: t(`common.regions.${missing}`) })
      }
      action={{ label: t('guidance.download'), onPress: () => open('MapData') }}
    />
  );
}
