import { regionAt } from '@shunlu/engine/geo/coverage';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { MapBackButton } from '@/components/MapBackButton';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { AccessNotice } from '../AccessNotice';
import { selectLiveFeed } from '../liveFeed';
import {
  selectCanGuide,
  selectCar,
  selectChosenRoute,
  selectDestination,
  selectJourney,
  selectVoiceNoticeDue,
} from '../slice';
import { kindChosen, tripEnded, type Plan } from '../state/journey';
import { remembered } from '../state/remembered';
import { useSystemBack } from '../useSystemBack';
import { Failure } from './Failure';
import { RouteOption } from './RouteOption';
import { StartButton } from './StartButton';

interface PreviewOverlayProps {
  onSheetLayout(event: LayoutChangeEvent): void;
}

export function PreviewOverlay({ onSheetLayout }: PreviewOverlayProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const destination = useAppSelector(selectDestination);
  const plan = useAppSelector((state) => selectJourney(state).plan);
  const failure = useAppSelector((state) => selectJourney(state).failure);
  const landscape = useLandscape();
  const close = () => dispatch(tripEnded());
  useSystemBack(close);
  if (!destination) return null;

  return (
    <>
      <MapBackButton onPress={close} />
      <Sheet onLayout={onSheetLayout} style={landscape && styles.tight}>
        {failure ? (
          <Failure failure={failure} carOutside={regionAt(destination) !== undefined} />
        ) : (
          <>
            <View style={landscape && styles.oneLine}>
              <Label type="heading" role="heading" numberOfLines={2}>
                {t('guidance.preview.title', { name: destination.name })}
              </Label>
              {plan && <TrafficNote {...plan} />}
            </View>
            <ScrollView contentContainerStyle={styles.list}>
              <AccessNotice />
              {plan ? <Options {...plan} /> : <Waiting />}
            </ScrollView>
            {plan && <StartButton />}
          </>
        )}
      </Sheet>
    </>
  );
}

function Options({ routes }: Plan) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectChosenRoute);
  const voiceNoticeDue = useAppSelector(selectVoiceNoticeDue);
  return (
    <>
      {voiceNoticeDue && (
        <Notice
          icon="account-voice-off"
          tone="warningText"
          text={t(Platform.OS === 'ios' ? 'guidance.noVoice.ios' : 'guidance.noVoice.other')}
          action={{
            label: t('common.ok'),
            onPress: () => dispatch(remembered({ voiceExplained: true })),
          }}
        />
      )}
      <View role="radiogroup" aria-label={t('guidance.preview.options')} style={styles.list}>
        {routes.map((route) => (
          <RouteOption
            key={route.kind}
            route={route}
            chosen={route === chosen}
            onPress={() => dispatch(kindChosen(route.kind))}
          />
        ))}
      </View>
    </>
  );
}

function TrafficNote({ routes, live }: Plan) {
  const { t } = useTranslation();
  const unavailable = useAppSelector((state) => selectLiveFeed(state).status === 'unavailable');
  const tone = unavailable ? 'warningText' : 'muted';
  const reach = routes.some((route) => route.hasLiveTraffic) ? 'liveTraffic' : 'beyondTraffic';
  const progress = t(`guidance.preview.${live ? reach : 'checkingTraffic'}`);
  return (
    <View role="status" aria-live="polite" style={styles.note}>
      <Icon name={unavailable ? 'cloud-off-outline' : 'access-point'} size={16} tone={tone} />
      <Label type="caption" tone={tone}>
        {unavailable ? t('common.liveTrafficUnavailable') : progress}
      </Label>
    </View>
  );
}

function Waiting() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const located = useAppSelector((state) => selectCar(state) !== undefined);
  const canGuide = useAppSelector(selectCanGuide);
  if (!located && !canGuide) return null;
  return (
    <View role="status" style={styles.waiting}>
      <ActivityIndicator color={colors.accentText} aria-hidden />
      <Label tone="muted">{t(located ? 'guidance.preview.planning' : 'guidance.locating')}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  tight: { gap: SPACE.s },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  list: { gap: SPACE.s },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  waiting: { minHeight: 154, alignItems: 'center', justifyContent: 'center', gap: SPACE.m },
});
