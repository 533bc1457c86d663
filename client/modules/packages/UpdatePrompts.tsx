import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import type { NewRoad } from '@shunlu/engine/graph/types';
import type { UpdateFailure } from '@shunlu/engine/updates/failure';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/providers/store';
import { installMaps } from './actions';
import { MobileDataPrompt, selectBytesInQuestion, selectDriving } from './MobileDataPrompt';
import { ROAD_ICONS, roadKey } from './newRoads';
import { packagesActions as actions } from './slice';
import { FAILURE_ICONS, useFailureText } from './useFailureText';

const ROADS_NAMED = 3;

const selectDamaged = ({ packages: { damaged, tasks } }: RootState) =>
  REGIONS.find((region) => damaged[region] === 'found' && tasks[region]?.state !== 'downloading');

function useOpenMapData() {
  const { open } = useScreens();
  const firstRunDone = useAppSelector((state) => state.settings.firstRunDone);
  return () => firstRunDone && open('MapData');
}

function DamagePrompt({ region }: { region: Region }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openMapData = useOpenMapData();
  const dismiss = () => dispatch(actions.damageSeen());

  function repair() {
    dispatch(installMaps(region));
    openMapData();
  }

  return (
    <Dialog
      icon="map-marker-alert-outline"
      title={t('packages.damage.title', { region: t(`common.regions.${region}`) })}
      message={t('packages.damage.message')}
      actions={[
        { label: t('packages.damage.confirm'), icon: 'download', onPress: repair },
        { label: t('packages.later'), look: 'plain', onPress: dismiss },
      ]}
      onDismiss={dismiss}
    />
  );
}

function FailurePrompt({ failure }: { failure: UpdateFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failureText = useFailureText();
  const dismiss = () => dispatch(actions.failureSeen());
  return (
    <Dialog
      icon={FAILURE_ICONS[failure.reason]}
      title={t('packages.notUpdated.title')}
      actions={[{ label: t('common.ok'), onPress: dismiss }]}
      onDismiss={dismiss}>
      <Label>{failureText(failure)}</Label>
      <Label tone="muted">{t('packages.notUpdated.kept')}</Label>
    </Dialog>
  );
}

function OpenedRoadsPrompt({ roads }: { roads: NewRoad[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const openMapData = useOpenMapData();
  const dismiss = () => dispatch(actions.openedRoadsSeen());

  function see() {
    dismiss();
    openMapData();
  }

  return (
    <Dialog
      icon="map-check"
      title={t('packages.roads.announceTitle')}
      message={t(`packages.roads.${roads.length === 1 ? 'announceOne' : 'announceMany'}`, {
        number: format.count(roads.length),
      })}
      actions={[
        { label: t('packages.roads.see'), onPress: see },
        { label: t('common.close'), look: 'plain', onPress: dismiss },
      ]}
      onDismiss={dismiss}>
      {roads.slice(0, ROADS_NAMED).map((road) => (
        <View key={roadKey(road)} style={styles.road}>
          <Icon name={ROAD_ICONS[road.kind]} size={22} tone="accentText" />
          <Label type="label" numberOfLines={2} style={styles.name}>
            {road.name}
          </Label>
          <Label type="caption" tone="muted">
            {format.distance(road.lengthM)}
          </Label>
        </View>
      ))}
    </Dialog>
  );
}

/** The one question or piece of news about map data that is due. They all wait for the car to stop. */
export function UpdatePrompts() {
  const driving = useAppSelector(selectDriving);
  const damaged = useAppSelector(selectDamaged);
  const bytesInQuestion = useAppSelector(selectBytesInQuestion);
  const failure = useAppSelector((state) => state.packages.unseenFailure);
  const roads = useAppSelector((state) => state.packages.openedRoads);

  if (driving) return null;
  if (damaged) return <DamagePrompt region={damaged} />;
  if (bytesInQuestion > 0) return <MobileDataPrompt bytes={bytesInQuestion} />;
  if (failure) return <FailurePrompt failure={failure} />;
  return roads.length > 0 ? <OpenedRoadsPrompt roads={roads} /> : null;
}

const styles = StyleSheet.create({
  road: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  name: { flex: 1 },
});
