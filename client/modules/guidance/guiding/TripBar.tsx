import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Label } from '@/components/ui/Label';
import { PillButton } from '@/components/ui/PillButton';
import { SHADOW, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { RecordDot } from '@/modules/dashcam/RecordDot';
import { selectDestination, selectProgress } from '../slice';
import { tripEnded } from '../state/journey';
import { useArrivalTime } from '../useArrivalTime';
import { useSystemBack } from '../useSystemBack';

interface TripBarProps {
  style?: StyleProp<ViewStyle>;
}

/** A question that a stray touch raised must not hide the next turn for long. */
const QUESTION_MS = 8000;

export function TripBar({ style }: TripBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const destination = useAppSelector(selectDestination);
  const [asking, setAsking] = useState(false);
  const carryOn = () => setAsking(false);
  useSystemBack(() => setAsking(true));

  useEffect(() => {
    if (!asking) return;
    const timer = setTimeout(() => setAsking(false), QUESTION_MS);
    return () => clearTimeout(timer);
  }, [asking]);

  return (
    <View style={[styles.bar, style]}>
      <Remaining />
      <RecordDot />
      <PillButton
        label={t('guidance.end.button')}
        onPress={() => setAsking(true)}
        style={styles.end}
      />
      {asking && (
        <Dialog
          icon="flag-checkered"
          title={t('guidance.end.title')}
          message={t('guidance.preview.title', { name: destination?.name })}
          onDismiss={carryOn}
          actions={[
            { label: t('guidance.end.confirm'), onPress: () => dispatch(tripEnded()) },
            { label: t('guidance.end.cancel'), look: 'plain', onPress: carryOn },
          ]}
        />
      )}
    </View>
  );
}

function Remaining() {
  const styles = useStyles();
  const format = useFormat();
  const arrival = useArrivalTime((state) => selectProgress(state)?.remainingS ?? 0);
  const time = useAppSelector((state) => format.duration(selectProgress(state)?.remainingS ?? 0));
  const distance = useAppSelector((state) =>
    format.distance(selectProgress(state)?.remainingM ?? 0)
  );
  return (
    <View accessible style={styles.words}>
      <Label type="heading">{arrival}</Label>
      <View style={styles.rest}>
        <Label type="caption" tone="muted">{`${time} ·`}</Label>
        <Label type="caption" tone="muted">
          {distance}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
    words: { flex: 1 },
    rest: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
    end: { minWidth: '27%' },
  })
);
