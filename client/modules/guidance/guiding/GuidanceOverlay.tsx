import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/ui/RoundButton';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { MAP_VIEWS, settingsChanged } from '@/modules/settings/slice';
import { AccessNotice } from '../AccessNotice';
import { Dashboard, type OverlayProps } from '../gauges/Dashboard';
import { SignalHint, ThenHint } from './Hints';
import { TripBar } from './TripBar';
import { TurnPanel } from './TurnPanel';

const VIEW_ICONS = { '2d': 'video-2d', '3d': 'video-3d', split: 'view-agenda-outline' } as const;

function ViewButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mapView = useAppSelector((state) => state.settings.mapView);
  const nextView = MAP_VIEWS[(MAP_VIEWS.indexOf(mapView) + 1) % MAP_VIEWS.length];
  return (
    <RoundButton
      look="floating"
      tone="accentText"
      icon={VIEW_ICONS[mapView]}
      label={t('guidance.view.change', { view: t(`guidance.view.${mapView}`) })}
      onPress={() => dispatch(settingsChanged({ mapView: nextView }))}
    />
  );
}

function MuteButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const voiceOn = useAppSelector((state) => state.settings.voiceOn);
  return (
    <RoundButton
      look={voiceOn ? 'accent' : 'floating'}
      icon={voiceOn ? 'volume-high' : 'volume-off'}
      label={t(voiceOn ? 'guidance.mute' : 'guidance.unmute')}
      onPress={() => dispatch(settingsChanged({ voiceOn: !voiceOn }))}
    />
  );
}

export function GuidanceOverlay(props: OverlayProps) {
  const { top, bottom, left } = useSafeAreaInsets();
  const landscape = useLandscape();
  const hints = (
    <>
      <ThenHint />
      <SignalHint />
      <AccessNotice floating />
    </>
  );
  const dashboard = (
    <Dashboard {...props} hints={hints} button={<MuteButton />} spareButton={<ViewButton />} />
  );

  if (!landscape) {
    return (
      <View style={styles.overlay}>
        <TurnPanel />
        {dashboard}
        <TripBar style={[styles.footBar, { paddingBottom: Math.max(bottom, SPACE.l) }]} />
      </View>
    );
  }
  const margins = { marginLeft: Math.max(left, SPACE.m), marginBottom: Math.max(bottom, SPACE.m) };
  return (
    <View style={[styles.overlay, styles.halves]}>
      <View style={[styles.half, { paddingTop: top }]}>
        {dashboard}
        <TripBar style={[styles.floatingBar, margins]} />
      </View>
      <View style={[styles.half, styles.panel]}>
        <TurnPanel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  halves: { flexDirection: 'row' },
  half: { flex: 1, pointerEvents: 'box-none' },
  panel: { maxWidth: 520 },
  footBar: {
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.l,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  floatingBar: {
    marginRight: SPACE.m,
    padding: SPACE.s,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.sheet,
  },
});
