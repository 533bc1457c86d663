import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, useWindowDimensions } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { appLanguage } from '@/locales';
import { useAtlas } from '@/modules/packages/atlas';
import { selectSavedPlaces } from '@/modules/places/slice';
import type { Scene } from './bridge';
import { atlasScene, shapeOf } from './scene';
import type { MapCanvasProps } from './types';

/** Labels follow the system's text size up to here. Any larger, few would find room. */
const MOST_TEXT_SCALE = 1.3;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function watchAppState(changed: () => void) {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

const isInBackground = () => AppState.currentState === 'background';

/** All that a map should show, but for the car. */
export function useScene(props: MapCanvasProps): Scene {
  const { aim, routes, pin, padding = NO_PADDING, threeD = false } = props;
  const { t } = useTranslation();
  const atlas = useAtlas();
  const places = useAppSelector(selectSavedPlaces);
  const focused = useIsFocused();
  const inBackground = useSyncExternalStore(watchAppState, isInBackground);
  return {
    ...useMemo(() => atlasScene(atlas), [atlas]),
    saved: useMemo(
      () => places.map(({ lat, lon, name, category }) => ({ lat, lon, name, category })),
      [places]
    ),
    routes: useMemo(() => routes?.map(shapeOf) ?? [], [routes]),
    selectedRouteId: props.selectedRouteId ?? routes?.[0]?.id ?? null,
    highlights: props.highlights ?? [],
    pin: pin ? { lat: pin.lat, lon: pin.lon } : null,
    aim,
    padding,
    creditBottom: props.creditBottom ?? padding.bottom,
    threeD,
    night: useTheme().night,
    hot: useAppSelector((state) => state.dashcam.hot),
    visible: focused && !inBackground,
    language: appLanguage(),
    textScale: Math.min(Math.max(useWindowDimensions().fontScale, 1), MOST_TEXT_SCALE),
    words: useMemo(() => t('map', { returnObjects: true }), [t]),
  };
}
