import type { LatLon } from '@shunlu/engine/geo/point';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ArrivalSheet } from '@/modules/guidance/guiding/ArrivalSheet';
import { GuidanceOverlay } from '@/modules/guidance/guiding/GuidanceOverlay';
import { IdleOverlay } from '@/modules/guidance/idle/IdleOverlay';
import { PointSheet, lookUpPoint, type PressedPoint } from '@/modules/guidance/idle/PointSheet';
import { PreviewOverlay } from '@/modules/guidance/preview/PreviewOverlay';
import {
  selectChosenRoute,
  selectDestination,
  selectRoute,
  selectRoutesOnMap,
  selectStage,
} from '@/modules/guidance/slice';
import { kindChosen } from '@/modules/guidance/state/journey';
import { useCarFeed } from '@/modules/guidance/useCarFeed';
import { useMapAim } from '@/modules/guidance/useMapAim';
import { useMapMargins } from '@/modules/guidance/useMapMargins';
import { MapCanvas } from '@/modules/map/MapCanvas';

/** One map, under the controls of whichever stage the drive is in. */
export function MapScreen() {
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const destination = useAppSelector(selectDestination);
  const routes = useAppSelector(selectRoutesOnMap);
  const selectedRouteId = useAppSelector(
    (state) => (selectRoute(state) ?? selectChosenRoute(state))?.id
  );
  const tilted = useAppSelector((state) => state.settings.mapView !== '2d');
  const carFeed = useCarFeed();
  const { aim, onMoved, recentre } = useMapAim();

  const [pressed, setPressed] = useState<PressedPoint>();
  if (pressed && stage !== 'idle') setPressed(undefined);

  const shown = pressed ? 'point' : stage;
  const { margins, onScreenLayout, onClearLayout, onSheetLayout } = useMapMargins(shown);

  function pressPoint(point: LatLon) {
    if (stage !== 'idle') return;
    void selectionAsync();
    // The pin would slide away with the map if that went on following the car.
    onMoved();
    setPressed(dispatch(lookUpPoint(point)));
  }

  function pressRoute(routeId: string) {
    const route = routes.find(({ id }) => id === routeId);
    if (route && stage === 'preview') dispatch(kindChosen(route.kind));
  }

  return (
    <View style={styles.fill} onLayout={onScreenLayout}>
      <MapCanvas
        aim={aim}
        threeD={tilted && stage !== 'preview'}
        {...margins}
        carFeed={carFeed}
        routes={routes}
        selectedRouteId={selectedRouteId}
        pin={destination ?? pressed?.point}
        onMovedByUser={onMoved}
        onLongPress={pressPoint}
        onRoutePress={pressRoute}
        style={styles.fill}
      />
      {shown === 'idle' && <IdleOverlay onClearLayout={onClearLayout} onRecentre={recentre} />}
      {pressed && (
        <PointSheet
          found={pressed.found}
          onLayout={onSheetLayout}
          onClose={() => setPressed(undefined)}
        />
      )}
      {stage === 'preview' && <PreviewOverlay onSheetLayout={onSheetLayout} />}
      {stage === 'guidance' && (
        <GuidanceOverlay onClearLayout={onClearLayout} onRecentre={recentre} />
      )}
      {stage === 'arrival' && <ArrivalSheet onLayout={onSheetLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
