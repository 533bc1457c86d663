import { PackageError } from '@shunlu/engine/format/bytes';
import type { DOMProps } from 'expo/dom';
import { memo, useEffect, useReducer, useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAppStore } from '@/hooks/useStore';
import { reportMapError } from '@/modules/packages/actions';
import { selectAtlas } from '@/modules/packages/atlas';
import type { ViewCommands } from './bridge';
import { fixOf, readArchive } from './scene';
import { inkAt } from './style/inks';
import type { MapCanvasProps } from './types';
import { useScene } from './useScene';
import MapSurface from './view/MapSurface';
import { ViewLink } from './viewLink';

/** The map runs under the status bar and moves itself, so the web view mustn't inset or bounce it. */
const WEB_VIEW: DOMProps = {
  style: { flex: 1 },
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
};

interface LinkedViewProps {
  link: ViewLink;
  owner: RefObject<MapCanvasProps>;
  onGone(): void;
}

/** Renders only once, since each render of a DOM component sends its props across again. */
const LinkedView = memo(function LinkedView({ link, owner, onGone }: LinkedViewProps) {
  const store = useAppStore();
  const view = useRef<ViewCommands>(null);

  return (
    <MapSurface
      ref={view}
      dom={{ ...WEB_VIEW, onRenderProcessGone: onGone }}
      readArchive={async (...range) => readArchive(selectAtlas(store.getState()), ...range)}
      onUnreadable={() =>
        void store.dispatch(reportMapError(new PackageError('damaged', 'a map tile is damaged')))
      }
      onStarted={() => link.connect(view.current!)}
      onLeftAt={(pose) => link.leftAt(pose)}
      onMovedByUser={() => void owner.current.onMovedByUser?.()}
      onLongPress={(point) => void owner.current.onLongPress?.(point)}
      onRoutePress={(routeId) => void owner.current.onRoutePress?.(routeId)}
    />
  );
});

/** The map, drawn from the installed packages. */
export function MapCanvas(props: MapCanvasProps) {
  const { carFeed, style } = props;
  const scene = useScene(props);
  const owner = useRef(props);
  const [link] = useState(() => new ViewLink(scene));
  const [touches] = useState(() => Gesture.Native());
  // iOS reloads a web view whose process it has ended, but Android's can't be used again.
  const [generation, replaceView] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    owner.current = props;
    link.show(scene);
  });

  useEffect(() => {
    if (carFeed) return carFeed((frame) => link.moveCar(fixOf(frame)));
    link.moveCar(null);
  }, [carFeed, link]);

  const backgroundColor = inkAt('land', scene.night);
  return (
    <GestureDetector gesture={touches}>
      <View collapsable={false} style={[styles.frame, { backgroundColor }, style]}>
        <LinkedView key={generation} link={link} owner={owner} onGone={replaceView} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
