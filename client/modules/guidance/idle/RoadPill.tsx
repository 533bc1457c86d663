import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import type { RootState } from '@/providers/store';
import { selectCar, selectLocationGranted } from '../slice';

const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function selectCompassPoint(state: RootState) {
  const headingDeg = selectCar(state)?.headingDeg;
  return headingDeg === undefined ? undefined : POINTS[Math.round(headingDeg / 45) % POINTS.length];
}

/** The road under the car, and the way it is heading. */
export function RoadPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const road = useAppSelector((state) => selectCar(state)?.roadName);
  const point = useAppSelector(selectCompassPoint);
  const granted = useAppSelector(selectLocationGranted);
  const locating = useAppSelector((state) => !selectCar(state));
  const aside = locating ? t('guidance.locating') : point && t(`guidance.compass.${point}`);
  if (!granted || (!road && !aside)) return null;
  return (
    <View accessible style={styles.pill}>
      <Label type="strong" numberOfLines={1} style={styles.road}>
        {road}
      </Label>
      <Label>{road && aside ? `  ·  ${aside}` : aside}</Label>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.xl + SPACE.xs,
      paddingVertical: 10,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
    road: { flexShrink: 1 },
  })
);
