import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Label } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import type { RootState } from '@/providers/store';
import { selectLocationGranted, selectView } from '../slice';
import { GAUGE_HEIGHT, gaugeFace } from './face';

const SIGN_SIZE = GAUGE_HEIGHT - 2 * SPACE.xs;

function selectSpeed(state: RootState) {
  const { car, signalLost } = selectView(state);
  if (!car || !selectLocationGranted(state)) return undefined;
  const { limitKmh, limitPosted, overLimit } = car;
  return {
    kmh: signalLost ? '–' : Math.round(car.speedMs * 3.6),
    limitKmh,
    limitPosted,
    overLimit,
  };
}

/** The limit and the speed. A limit that is only assumed has a grey ring, unlike any road sign. */
export function SpeedGauge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const speed = useAppSelector(selectSpeed, shallowEqual);
  if (!speed) return null;
  const { kmh, limitKmh, limitPosted, overLimit } = speed;
  const tone = overLimit ? 'onAccent' : 'text';
  return (
    <View testID="speed-gauge" style={[styles.gauge, overLimit && styles.over]}>
      {!!limitKmh && (
        <View
          accessible
          role="img"
          aria-label={t(limitPosted ? 'guidance.speed.limit' : 'guidance.speed.assumed', {
            kmh: limitKmh,
          })}
          style={[styles.sign, !limitPosted && styles.assumed]}>
          <Label type="heading" tone="signBlack" allowFontScaling={false} style={styles.limit}>
            {limitKmh}
          </Label>
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={t(overLimit ? 'guidance.speed.over' : 'guidance.speed.now', { kmh })}
        style={[styles.speed, !!limitKmh && styles.besideSign]}>
        <Label type="title" tone={tone} allowFontScaling={false} style={styles.figures}>
          {kmh}
        </Label>
        <Label type="tiny" tone={tone} allowFontScaling={false}>
          {t('guidance.speed.unit')}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    gauge: {
      ...gaugeFace(colors),
      padding: SPACE.xs,
      borderRadius: RADIUS.pill,
    },
    over: { backgroundColor: colors.danger },
    sign: {
      width: SIGN_SIZE,
      height: SIGN_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 6,
      borderColor: colors.danger,
      outlineWidth: 1.5,
      outlineStyle: 'solid',
      outlineOffset: -0.5,
      outlineColor: colors.signWhite,
      backgroundColor: colors.signWhite,
    },
    assumed: { borderColor: colors.signGrey },
    limit: { letterSpacing: -0.5 },
    speed: { width: SIGN_SIZE, alignItems: 'center' },
    besideSign: { marginHorizontal: SPACE.xs },
    figures: { lineHeight: 32, fontVariant: ['tabular-nums'] },
  })
);
