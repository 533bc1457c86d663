import type { LatLon } from '@shunlu/engine/geo/point';
import { placeAt } from '@shunlu/engine/search/placeAt';
import type { Place } from '@shunlu/engine/search/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch } from '@/hooks/useStore';
import { reportMapError } from '@/modules/packages/actions';
import { selectAtlas } from '@/modules/packages/atlas';
import type { AppThunk } from '@/providers/store';
import { previewRoute } from '../actions';
import { Failure } from '../preview/Failure';
import { ButtonPair, SheetHeading } from '../SheetParts';
import type { PlanFailure } from '../state/journey';
import { useSystemBack } from '../useSystemBack';

export interface PressedPoint {
  point: LatLon;
  found: Place | PlanFailure;
}

export const lookUpPoint =
  (point: LatLon): AppThunk<PressedPoint> =>
  (dispatch, getState) => {
    try {
      return { point, found: placeAt(selectAtlas(getState()), point) };
    } catch (error) {
      dispatch(reportMapError(error));
      return { point, found: { error: 'engine-failed' } };
    }
  };

interface PointSheetProps extends Pick<PressedPoint, 'found'> {
  onClose(): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** What a long press on the map opens. */
export function PointSheet({ found, onClose, onLayout }: PointSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { open } = useScreens();
  useSystemBack(onClose);

  const close = (
    <RoundButton
      icon="close"
      label={t('common.close')}
      onPress={() => onClose()}
      style={styles.close}
    />
  );
  return (
    <Sheet onLayout={onLayout} style={styles.aboveTabs}>
      {'error' in found ? (
        <Failure failure={found}>{close}</Failure>
      ) : (
        <>
          <SheetHeading icon="map-marker" title={found.name} detail={found.address}>
            {close}
          </SheetHeading>
          <ButtonPair
            main={{
              icon: 'navigation',
              label: t('guidance.navigateHere'),
              onPress: () => dispatch(previewRoute(found)),
            }}
            other={{
              icon: 'bookmark-outline',
              label: t('common.save'),
              onPress: () => open('EditPlace', { place: found }),
            }}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  aboveTabs: { gap: SPACE.l, paddingBottom: SPACE.l },
  close: { alignSelf: 'flex-start', marginRight: -SPACE.m },
});
