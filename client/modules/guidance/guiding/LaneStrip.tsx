import type { Lane, Side } from '@shunlu/engine/maneuvers/types';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/constants/theme';
import { themed, useTheme } from '@/hooks/useTheme';
import { LaneArrows } from './Arrows';

interface LaneStripProps {
  lanes: Lane[];
  /** The side on which the road may have more lanes than are known. */
  moreLanes?: Side;
}

const HEIGHT = 36;
/** More lanes than this only fit a small phone with smaller arrows. */
const ROOMY_LANES = 6;

function LaneLine() {
  const { colors } = useTheme();
  return (
    <Svg width={2} height={HEIGHT} aria-hidden>
      <Line
        x1={1}
        x2={1}
        y2={HEIGHT}
        stroke={colors.onAccentDim}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

export function LaneStrip({ lanes, moreLanes }: LaneStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = lanes.length > ROOMY_LANES ? HEIGHT * 0.75 : HEIGHT;
  const cells = lanes.map((lane, i) => <LaneArrows key={i} lane={lane} size={size} />);
  const more = <Icon name="dots-horizontal" tone="onAccentDim" />;
  if (moreLanes) cells[moreLanes === 'left' ? 'unshift' : 'push'](more);

  const numbers = lanes.flatMap(({ use }, i) => (use ? i + 1 : []));
  const label = moreLanes
    ? t(`guidance.lanesSide.${moreLanes === 'left' ? 'right' : 'left'}`)
    : t('guidance.lanes', { lanes: numbers.join(', '), total: lanes.length });
  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      {cells.map((cell, i) => (
        <Fragment key={i}>
          {i > 0 && <LaneLine />}
          <View style={styles.lane}>{cell}</View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACE.s,
      paddingVertical: 7,
      backgroundColor: colors.accentDeep,
    },
    lane: { flexBasis: 62, flexShrink: 1, alignItems: 'center' },
  })
);
