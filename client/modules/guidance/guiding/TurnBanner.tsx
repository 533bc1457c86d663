import type { RouteStep } from '@shunlu/engine/maneuvers/types';
import { bannerText } from '@shunlu/engine/text/written';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { appLanguage } from '@/locales';
import { RouteShield } from '@/modules/junctions/RouteShield';
import { selectDestination, selectNextStep, selectProgress } from '../slice';
import { ManeuverArrow } from './Arrows';
import { LaneStrip } from './LaneStrip';

interface TurnBannerProps {
  /** For the row of the arrow and the words. */
  style?: StyleProp<ViewStyle>;
}

const ARROW_SIZE = 68;
/** The characters of a road's name that fit on one line in the largest type. */
const SHORT_TITLE = 10;

export function TurnBanner({ style }: TurnBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = useAppSelector(selectNextStep);
  const lanes = useAppSelector((state) => selectProgress(state)?.lanes);

  if (!step) {
    return (
      <View style={[styles.turn, style]}>
        <Icon name="routes" size={ARROW_SIZE} tone="onAccent" />
        <Label type="road" tone="onAccent" style={styles.words}>
          {t('guidance.findingRoute')}
        </Label>
      </View>
    );
  }
  return (
    <>
      <View accessible testID="next-turn" style={[styles.turn, style]}>
        <View role="img" aria-label={step.instruction}>
          <ManeuverArrow step={step} size={ARROW_SIZE} />
        </View>
        <Words step={step} />
      </View>
      {lanes && <LaneStrip lanes={lanes} moreLanes={step.moreLanes} />}
    </>
  );
}

function Words({ step }: { step: RouteStep }) {
  const styles = useStyles();
  const destination = useAppSelector(selectDestination);
  const words = bannerText(step, appLanguage());
  const { title, detail } =
    step.form === 'arrive' && destination
      ? { title: destination.name, detail: words.title }
      : words;
  return (
    <View style={styles.words}>
      <View style={styles.firstLine}>
        <Distance />
        {step.shield && <RouteShield shield={step.shield} size={40} />}
      </View>
      <Label
        type={title.length > SHORT_TITLE ? 'heading' : 'road'}
        tone="onAccent"
        numberOfLines={2}>
        {title}
      </Label>
      {!!detail && (
        <Label tone="onAccent" numberOfLines={1}>
          {detail}
        </Label>
      )}
    </View>
  );
}

function Distance() {
  const styles = useStyles();
  const { distanceParts } = useFormat();
  const { value, unit } = useAppSelector(
    (state) => distanceParts(selectProgress(state)?.toStepM ?? 0),
    shallowEqual
  );
  return (
    <View style={styles.measure}>
      <Label type="distance" tone="onAccent" style={styles.figures}>
        {value}
      </Label>
      <Label type="heading" tone="onAccent" style={styles.unit}>{` ${unit}`}</Label>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    turn: {
      minHeight: 104,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.l,
      paddingHorizontal: SPACE.l,
      paddingTop: SPACE.s,
      paddingBottom: SPACE.m,
      backgroundColor: colors.accent,
    },
    words: { flex: 1 },
    firstLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    figures: { fontVariant: ['tabular-nums'] },
    // Side by side and not nested: Android gives a line the height of the last text in it.
    measure: { flexDirection: 'row', alignItems: 'baseline' },
    unit: { fontWeight: '400' },
  })
);
