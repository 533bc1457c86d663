import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/ui/RoundButton';
import { SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppSelector } from '@/hooks/useStore';
import { selectView } from '../slice';
import { CameraGauge } from './CameraGauge';
import { GAUGE_HEIGHT } from './face';
import { SpeedGauge } from './SpeedGauge';

export interface OverlayProps {
  /** Reports the part of the screen that is left for the car and the road ahead. */
  onClearLayout(event: LayoutChangeEvent): void;
  /** Given while the map is not following the car. */
  onRecentre?(): void;
}

interface DashboardProps extends OverlayProps {
  hints: ReactNode;
  button?: ReactNode;
  /** Gives its place to a camera's gauge, where both don't fit. */
  spareButton?: ReactNode;
  /** It reaches the screen's right edge, and must keep clear of what is there. */
  insetRight?: number;
}

/** In landscape the car stands beside the speed gauge, which needs this much of the map's width. */
const BESIDE_GAUGE = 80;
/** The map's credit lies under the gauges. In portrait the car stands above both. */
const CREDIT_ROW = SPACE.xl;
export const GAUGE_ROW = GAUGE_HEIGHT + CREDIT_ROW;

/** What stands around the car, with or without a route. It fills the free height of a column. */
export function Dashboard({
  onClearLayout,
  onRecentre,
  hints,
  button,
  spareButton,
  insetRight = 0,
}: DashboardProps) {
  const { t } = useTranslation();
  const { left } = useSafeAreaInsets();
  const landscape = useLandscape();
  const watched = useAppSelector(
    (state) => !!(selectView(state).camera ?? selectView(state).averageZone)
  );
  const clear = landscape
    ? { marginLeft: left + BESIDE_GAUGE, marginBottom: 0 }
    : { marginLeft: 0, marginBottom: GAUGE_ROW };
  const whole = {
    left: Math.max(left, SPACE.m) - clear.marginLeft,
    bottom: CREDIT_ROW - clear.marginBottom,
  };

  return (
    <View onLayout={onClearLayout} style={[styles.clear, clear, { marginRight: insetRight }]}>
      <View style={[styles.whole, whole]}>
        <View style={styles.foot}>
          <SpeedGauge />
          <View style={[styles.buttons, landscape ? styles.column : styles.row]}>
            {watched && !landscape ? <CameraGauge /> : spareButton}
            {onRecentre ? (
              <RoundButton
                look="accent"
                icon="crosshairs-gps"
                label={t('guidance.recentre')}
                onPress={() => onRecentre()}
              />
            ) : (
              button
            )}
          </View>
        </View>
        <View style={styles.hints}>
          {landscape && <CameraGauge />}
          {hints}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { flex: 1, minHeight: 100, pointerEvents: 'box-none' },
  whole: { position: 'absolute', top: SPACE.s, right: SPACE.l, pointerEvents: 'box-none' },
  hints: { gap: SPACE.s, pointerEvents: 'box-none' },
  foot: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  buttons: { flex: 1, gap: SPACE.s, pointerEvents: 'box-none' },
  row: {
    minHeight: GAUGE_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    alignContent: 'center',
  },
  column: { alignItems: 'flex-end' },
});
