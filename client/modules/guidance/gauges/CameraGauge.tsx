import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { selectView } from '../slice';
import { gaugeFace } from './face';

/** The countdown to a camera ahead, or else the running average in a zone that measures it. */
export function CameraGauge() {
  const { t } = useTranslation();
  const format = useFormat();
  const camera = useAppSelector((state) => selectView(state).camera, shallowEqual);
  const zone = useAppSelector((state) => selectView(state).averageZone, shallowEqual);

  if (camera) {
    const limit = camera.limitKmh ? ` ${camera.limitKmh}` : '';
    return (
      <Gauge
        icon="cctv"
        label={`${t(`guidance.camera.${camera.type}`)}${limit}, ${format.distance(camera.distanceM)}`}
        {...format.distanceParts(camera.distanceM)}
        caption={t(`guidance.camera.${camera.type}Short`) + limit}
      />
    );
  }
  if (!zone) return null;
  const figures = { kmh: Math.round(zone.averageKmh), distance: format.distance(zone.remainingM) };
  return (
    <Gauge
      icon="camera-timer"
      label={t('guidance.camera.zone', figures)}
      value={String(figures.kmh)}
      unit={t('guidance.camera.zoneAverage')}
      caption={t('guidance.camera.zoneLeft', figures)}
      alarming={zone.overLimit}
    />
  );
}

interface GaugeProps {
  icon: IconName;
  label: string;
  value: string;
  unit: string;
  caption: string;
  alarming?: boolean;
}

function Gauge({ icon, label, value, unit, caption, alarming }: GaugeProps) {
  const styles = useStyles();
  const landscape = useLandscape();
  const ink = alarming ? 'onAccent' : undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.gauge, landscape && styles.leading, alarming && styles.alarming]}>
      <Icon name={icon} size={28} tone={ink ?? 'danger'} />
      <View>
        <View style={styles.measure}>
          <Label type="road" tone={ink} allowFontScaling={false} style={styles.figures}>
            {value}
          </Label>
          <Label type="caption" tone={ink} allowFontScaling={false}>{` ${unit}`}</Label>
        </View>
        <Label type="caption" tone={ink ?? 'muted'} allowFontScaling={false}>
          {caption}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    gauge: {
      ...gaugeFace(colors),
      gap: SPACE.xs,
      paddingLeft: SPACE.s,
      paddingRight: 10,
      borderRadius: RADIUS.sheet,
      borderWidth: 3,
      borderColor: colors.danger,
    },
    leading: { alignSelf: 'flex-start' },
    alarming: { backgroundColor: colors.danger },
    measure: { flexDirection: 'row', alignItems: 'baseline' },
    figures: { lineHeight: 30, fontVariant: ['tabular-nums'] },
  })
);
