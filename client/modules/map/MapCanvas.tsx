import type { DOMProps } from 'expo/dom';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAppStore } from '@/hooks/useStore';
import { reportMapError } from '@/modules/packages/actions';
import { selectAtlas } from '@/modules/packages/atlas';
import type { CarFix, ViewCommands } from './bridge';
import { readArchive } from './scene';
import { inkAt } from './style/inks';
import type { CarFrame, MapCanvasProps } from './types';
import { useScene } from './useScene';
import MapSurface from './view/MapSurface';
import { ViewLink } from './viewLink';

/** The map runs under the status bar, and moves itself: the web view must not inset or scroll it. */
const WEB_VIEW: DOMProps = {
  style: { flex: 1 },
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
};

function fixOf({ car, travelledM, stepIndex }: CarFrame): CarFix | null {
  if (!car) return null;
  const { lat, lon, headingDeg, speedMs } = car;
  return { lat, lon, headingDeg, speedMs, travelledM, stepIndex };
}

/** The map, drawn from the installed packages. */
export function MapCanvas(props: MapCanvasProps) {
  const { carFeed, style } = props;
  const store = useAppStore();
  const scene = useScene(props);
  const [link] = useState(() => new ViewLink(scene));
  const [touches] = useState(() => Gesture.Native());
  const view = useRef<ViewCommands>(null);
  const owner = useRef(props);

  useEffect(() => {
    owner.current = props;
    link.show(scene);
  });

  useEffect(() => {
    if (carFeed) return carFeed((frame) => link.moveCar(fixOf(frame)));
    link.moveCar(null);
  }, [carFeed, link]);

  // Made once, since each render of a DOM component sends its props across the bridge again.
  const surface = useMemo(
    () => (
      <MapSurface
        ref={view}
        dom={WEB_VIEW}
        readArchive={async (...range) => {
          try {
            return readArchive(selectAtlas(store.getState()), ...range);
          } catch (error) {
            store.dispatch(reportMapError(error));
            throw error;
          }
        }}
        onStarted={() => link.connect(view.current!)}
        onLeftAt={(pose) => link.leftAt(pose)}
        onMovedByUser={() => void owner.current.onMovedByUser?.()}
        onLongPress={(point) => void owner.current.onLongPress?.(point)}
        onRoutePress={(routeId) => void owner.current.onRoutePress?.(routeId)}
      />
    ),
    [link, store]
  );

  const backgroundColor = inkAt('land', scene.night);
  return (
    <GestureDetector gesture={touches}>
      <View collapsable={false} style={[styles.frame, { backgroundColor }, style]}>
        {surface}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
