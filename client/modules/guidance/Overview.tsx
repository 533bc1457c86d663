import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useStore';
import { MapCanvas } from '@/modules/map/MapCanvas';
import type { CameraAim } from '@/modules/map/types';
import type { RootState } from '@/providers/store';
import { selectCar, selectRoute } from './slice';
import { useCarFeed } from './useCarFeed';

const SPAN_M = 4000;
/** The view moves in steps of about 500 m, and is still in between. */
const STEPS_PER_DEGREE = 200;

function selectNeighbourhood(state: RootState) {
  const stepped = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const car = selectRoute(state) ? undefined : selectCar(state);
  return car && { lat: stepped(car.lat), lon: stepped(car.lon) };
}

interface OverviewProps {
  padding?: EdgeInsets;
}

/** The split view's flat, north-up half: the whole route, or else the district around the car. */
export function Overview({ padding }: OverviewProps) {
  const { t } = useTranslation();
  const carFeed = useCarFeed();
  const route = useAppSelector(selectRoute);
  const point = useAppSelector(selectNeighbourhood, shallowEqual);
  const routes = useMemo(() => route && [route], [route]);
  const aim = useMemo((): CameraAim => {
    if (route) return { mode: 'fit', bounds: route.bounds };
    return point ? { mode: 'point', point, spanM: SPAN_M } : { mode: 'free' };
  }, [route, point]);

  return (
    <View accessible role="group" aria-label={t('guidance.overview')} style={styles.pane}>
      <MapCanvas
        aim={aim}
        padding={padding}
        carFeed={carFeed}
        routes={routes}
        selectedRouteId={route?.id}
        pin={route?.destination}
        style={styles.pane}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, pointerEvents: 'box-only' } });
