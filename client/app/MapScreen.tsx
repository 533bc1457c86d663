import type { LatLon } from '@shunlu/engine/geo/point';
import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { useSheetPadding } from '@/hooks/useSheetPadding';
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
import { MapCanvas } from '@/modules/map/MapCanvas';

const UNMEASURED: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };

/** The margins of the screen around the part that an overlay leaves clear. */
function useClearPadding() {
  const [screen, setScreen] = useState(UNMEASURED);
  const [clear, setClear] = useState(UNMEASURED);
  const padding = useMemo(() => {
    if (clear === UNMEASURED) return undefined;
    const right = Math.max(0, screen.width - clear.x - clear.width);
    const bottom = Math.max(0, screen.height - clear.y - clear.height);
    return { top: clear.y, left: clear.x, right, bottom };
  }, [screen, clear]);
  return {
    padding,
    onScreenLayout: (event: LayoutChangeEvent) => setScreen(event.nativeEvent.layout),
    onClearLayout: (event: LayoutChangeEvent) => setClear(event.nativeEvent.layout),
  };
}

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
  const { padding, onScreenLayout, onClearLayout } = useClearPadding();
  const sheet = useSheetPadding();

  const [pressed, setPressed] = useState<PressedPoint>();
  if (pressed && stage !== 'idle') setPressed(undefined);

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

  const driving = stage === 'idle' || stage === 'guidance';
  return (
    <View style={styles.fill} onLayout={onScreenLayout}>
      <MapCanvas
        aim={aim}
        threeD={tilted && stage !== 'preview'}
        padding={driving ? padding : sheet.padding}
        carFeed={carFeed}
        routes={routes}
        selectedRouteId={selectedRouteId}
        pin={destination ?? pressed?.point}
        onMovedByUser={onMoved}
        onLongPress={pressPoint}
        onRoutePress={pressRoute}
        style={styles.fill}
      />
      {stage === 'idle' && <IdleOverlay onClearLayout={onClearLayout} onRecentre={recentre} />}
      {pressed && <PointSheet found={pressed.found} onClose={() => setPressed(undefined)} />}
      {stage === 'preview' && <PreviewOverlay onSheetLayout={sheet.onLayout} />}
      {stage === 'guidance' && (
        <GuidanceOverlay onClearLayout={onClearLayout} onRecentre={recentre} />
      )}
      {stage === 'arrival' && <ArrivalSheet onLayout={sheet.onLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
