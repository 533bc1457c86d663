import { FlashList } from '@shopify/flash-list';
import { distanceM } from '@shunlu/engine/geo/point';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { refreshLiveFeed, selectLiveFeed } from '@/modules/guidance/liveFeed';
import { StatusRow } from '@/modules/search/StatusRow';

/** As often as the feed itself changes. */
const REFRESH_MS = 60_000;

export function FreewayStatusScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { back } = useScreens();
  const { colors } = useTheme();
  const near = useWhereabouts();
  const { status, loading, records } = useAppSelector(selectLiveFeed);

  useEffect(() => {
    void dispatch(refreshLiveFeed());
    const timer = setInterval(() => dispatch(refreshLiveFeed()), REFRESH_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  const rows = useMemo(
    () =>
      records
        .map((record) => ({ record, awayM: near && distanceM(near, record) }))
        .sort((a, b) => (a.awayM ?? 0) - (b.awayM ?? 0)),
    [records, near]
  );

  return (
    <Page title={t('search.freeway')} onBack={back}>
      {status === 'unknown' && (
        <ActivityIndicator
          size="large"
          aria-label={t('search.loading')}
          color={colors.accentText}
          style={styles.fill}
        />
      )}
      {status === 'unavailable' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.liveTrafficUnavailable')}
          message={t('search.freewayHint')}
          action={{
            label: t('common.retry'),
            busy: loading,
            onPress: () => dispatch(refreshLiveFeed()),
          }}
        />
      )}
      {status === 'live' && (
        <FlashList tabIndex={0} data={rows} renderItem={({ item }) => <StatusRow {...item} />} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
