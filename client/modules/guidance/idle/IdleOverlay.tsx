import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Segmented } from '@/components/ui/Segmented';
import { Touch } from '@/components/ui/Touch';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { useAtlas } from '@/modules/packages/atlas';
import { MAP_VIEWS, settingsChanged } from '@/modules/settings/slice';
import { AccessNotice } from '../AccessNotice';
import { Dashboard, type OverlayProps } from '../gauges/Dashboard';
import { SignalHint } from '../guiding/Hints';
import { Overview } from '../Overview';
import { MissingMapNotice } from './MissingMapNotice';
import { selectRemembered } from '../slice';
import { ResumeOffer } from './ResumeOffer';
import { RoadPill } from './RoadPill';

/** In portrait, the share of the screen's height that the overview has below the controls. */
const OVERVIEW_SHARE = 0.2;

function Controls() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showTab } = useScreens();
  const landscape = useLandscape();
  const mapView = useAppSelector((state) => state.settings.mapView);
  const label = useAtlas().find(({ header }) => header.label)?.header.label;
  return (
    <>
      <Touch
        onPress={() => showTab('Search')}
        style={[styles.search, landscape && styles.shortSearch]}>
        <Icon name="magnify" tone="muted" />
        <Label tone="muted" numberOfLines={1} style={styles.fill}>
          {t('guidance.searchHint')}
        </Label>
      </Touch>
      <Segmented
        floating
        label={t('guidance.view.label')}
        values={MAP_VIEWS}
        value={mapView}
        labelOf={(view) => t(`guidance.view.${view}`)}
        onChange={(view) => dispatch(settingsChanged({ mapView: view }))}
      />
      {label && (
        <View style={styles.rest}>
          <View style={styles.mapLabel}>
            <Label type="tiny" tone="onToast" numberOfLines={1}>
              {label}
            </Label>
          </View>
        </View>
      )}
    </>
  );
}

export function IdleOverlay(props: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const landscape = useLandscape();
  const split = useAppSelector((state) => state.settings.mapView === 'split');
  const offering = useAppSelector((state) => !!selectRemembered(state).unfinished);

  const paddingTop = insets.top + SPACE.s;
  const overview = split && (
    <View style={[styles.overview, landscape && styles.rightHalf]}>
      <Overview
        padding={{
          top: paddingTop + SIZE.control * (landscape ? 1 : 2),
          right: insets.right,
          bottom: 0,
          left: 0,
        }}
      />
    </View>
  );
  const insetRight = split && landscape ? width / 2 : insets.right;
  const hints = (
    <View style={styles.notices}>
      <AccessNotice floating />
      <MissingMapNotice />
      <ResumeOffer />
      <SignalHint />
    </View>
  );
  return (
    <View style={styles.overlay}>
      {landscape && overview}
      <View
        style={[
          styles.controls,
          {
            paddingTop,
            paddingLeft: Math.max(insets.left, SPACE.m),
            paddingRight: Math.max(insets.right, SPACE.m),
          },
          split && !landscape && { paddingBottom: height * OVERVIEW_SHARE },
        ]}>
        {!landscape && overview}
        <Controls />
      </View>
      <Dashboard {...props} hints={hints} insetRight={insetRight} />
      <View style={[styles.foot, { marginLeft: insets.left, marginRight: insetRight }]}>
        {/* On its side, a phone has no room for both the offer and this. */}
        {!(landscape && offering) && <RoadPill />}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    overview: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
    rightHalf: { left: '50%' },
    controls: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACE.m,
      pointerEvents: 'box-none',
    },
    search: {
      width: '100%',
      height: SIZE.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      paddingHorizontal: SPACE.l,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
    shortSearch: { width: '50%' },
    fill: { flex: 1 },
    rest: { flex: 1, alignItems: 'flex-end', pointerEvents: 'none' },
    mapLabel: {
      maxWidth: '100%',
      paddingHorizontal: SPACE.m,
      paddingVertical: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.toast,
    },
    notices: { maxWidth: SIZE.sidePanel + SIZE.touch, gap: SPACE.s, pointerEvents: 'box-none' },
    foot: {
      paddingHorizontal: SPACE.m,
      marginTop: -SPACE.s,
      paddingBottom: SPACE.xl,
      alignItems: 'center',
      pointerEvents: 'none',
    },
  })
);
