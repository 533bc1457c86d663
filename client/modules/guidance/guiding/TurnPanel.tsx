import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed, useTheme } from '@/hooks/useTheme';
import { JunctionPicture } from '@/modules/junctions/JunctionPicture';
import { reportMapError } from '@/modules/packages/actions';
import { useAtlas } from '@/modules/packages/atlas';
import { Overview } from '../Overview';
import { selectJunction, selectRoute } from '../slice';
import { TurnBanner } from './TurnBanner';

/** In portrait, a picture's height as a share of the screen's width, and at most of its height. */
const PICTURE = { ofWidth: 0.6, ofHeight: 0.26 };

/** The banner floats over the map, and docks to the screen's edge when it has a picture under it. */
export function TurnPanel() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const landscape = useLandscape();
  const split = useAppSelector((state) => state.settings.mapView === 'split');
  const pictured = useAppSelector((state) => selectJunction(state) !== undefined);

  if (!split && !pictured) {
    return (
      <View
        style={[
          styles.floating,
          { marginTop: insets.top + SPACE.s, marginRight: Math.max(insets.right, SPACE.m) },
        ]}>
        <TurnBanner />
      </View>
    );
  }
  const pictureHeight = Math.min(width * PICTURE.ofWidth, height * PICTURE.ofHeight);
  return (
    <View style={[styles.docked, { paddingTop: insets.top }, landscape && styles.fill]}>
      {!landscape && <StatusBar style="light" />}
      <TurnBanner style={{ paddingRight: Math.max(insets.right, SPACE.l) }} />
      <View style={landscape ? styles.fill : { height: pictureHeight, flexShrink: 1 }}>
        {split && <Overview padding={landscape ? { ...insets, top: 0, left: 0 } : undefined} />}
        <NextJunction />
      </View>
    </View>
  );
}

function NextJunction() {
  const dispatch = useAppDispatch();
  const { night } = useTheme();
  const junction = useAppSelector(selectJunction, (a, b) => a?.id === b?.id);
  const region = useAppSelector((state) => selectRoute(state)?.region);
  const map = useAtlas().find(({ header }) => header.region === region);
  if (!junction || !map) return null;
  return (
    <ErrorBoundary
      fallback={null}
      resetKeys={[junction]}
      onError={(error) => dispatch(reportMapError(error))}>
      <JunctionPicture
        map={map}
        junction={junction}
        night={night}
        style={StyleSheet.absoluteFill}
      />
    </ErrorBoundary>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    floating: {
      marginLeft: SPACE.m,
      borderRadius: RADIUS.card,
      overflow: 'hidden',
      boxShadow: SHADOW,
    },
    // On a small screen the picture gives way, and the car stays in view.
    docked: { flexShrink: 1, backgroundColor: colors.accent, boxShadow: SHADOW },
    fill: { flex: 1 },
  })
);
