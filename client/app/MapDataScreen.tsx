import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Label } from '@/components/ui/Label';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { checkForUpdate } from '@/modules/packages/actions';
import { selectPackages } from '@/modules/packages/mapPackage';
import { PassengerPrompt } from '@/modules/packages/MobileDataPrompt';
import { ROAD_ICONS, roadKey, selectNewRoads } from '@/modules/packages/newRoads';
import { RegionList } from '@/modules/packages/RegionList';
import { UpdateCheck } from '@/modules/packages/UpdateCheck';
import { FAILURE_ICONS, useFailureText } from '@/modules/packages/useFailureText';
import { dayText, factsText } from '@/modules/packages/wording';

/** Shown until the server has once said what it offers. */
function NoRegionsYet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failureText = useFailureText();
  const checking = useAppSelector((state) => state.packages.checking);
  const failure = useAppSelector((state) => state.packages.checkFailure);

  useEffect(() => void dispatch(checkForUpdate()), [dispatch]);

  return (
    <EmptyState
      icon={failure ? FAILURE_ICONS[failure.reason] : 'map-search-outline'}
      title={t('packages.noMap')}
      message={failure ? failureText(failure) : t('packages.welcome.looking')}
      action={{
        label: t(failure ? 'common.retry' : 'packages.states.starting'),
        busy: checking,
        onPress: () => dispatch(checkForUpdate()),
      }}
    />
  );
}

function Overview() {
  const { t } = useTranslation();
  const noRoads = useAppSelector((state) => selectNewRoads(state).length === 0);
  return (
    <View style={styles.overview}>
      <RegionList />
      <UpdateCheck />
      <View style={styles.roads}>
        <Label type="heading" role="heading">
          {t('packages.roads.title')}
        </Label>
        {noRoads && <Label tone="muted">{t('packages.roads.none')}</Label>}
      </View>
    </View>
  );
}

export function MapDataScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, back } = useScreens();
  const hasRegions = useAppSelector((state) => selectPackages(state).length > 0);
  const roads = useAppSelector(selectNewRoads);
  return (
    <Page title={t('packages.title')} onBack={back}>
      {hasRegions ? (
        <FlashList
          data={roads}
          keyExtractor={roadKey}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={Overview}
          renderItem={({ item: road }) => (
            <ListRow
              icon={ROAD_ICONS[road.kind]}
              title={road.name}
              detail={factsText(
                t('packages.roads.length', { distance: format.distance(road.lengthM) }),
                dayText(road.openedOn)
              )}
              onPress={() => open('NewRoad', { road })}
            />
          )}
        />
      ) : (
        <NoRegionsYet />
      )}
      <PassengerPrompt />
    </Page>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xs, gap: SPACE.m },
  roads: { marginTop: SPACE.m, gap: SPACE.xs },
  list: { paddingBottom: SPACE.xl },
});
