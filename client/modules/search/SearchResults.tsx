import type { LatLon } from '@shunlu/engine/geo/point';
import { search } from '@shunlu/engine/search/search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { SPACE } from '@/constants/theme';
import { useScreens } from '@/hooks/useScreens';
import { useAtlas } from '@/modules/packages/atlas';
import { PlaceList } from './PlaceList';
import { PlaceRow } from './PlaceRow';

interface SearchResultsProps {
  query: string;
  near?: LatLon;
  /** Puts a part of an address in the field, to go on typing. */
  onComplete(text: string): void;
}

// Memoised, so that a keystroke reaches the field at once and the search follows it.
export const SearchResults = memo(function SearchResults({
  query,
  near,
  onComplete,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const { open } = useScreens();
  const atlas = useAtlas();
  const answer = useMemo(() => search(atlas, { query, near }), [atlas, query, near]);

  if ('error' in answer && answer.error === 'outside-coverage') {
    return (
      <EmptyState
        icon="map-marker-off"
        title={t('common.outsideCoverage')}
        message={t('search.outsideHint')}
      />
    );
  }

  const { results, missingRegion } =
    'error' in answer ? { results: [], missingRegion: answer.region } : answer;
  const missing =
    missingRegion && t('search.notInstalled', { region: t(`common.regions.${missingRegion}`) });
  const download = { label: t('search.download'), onPress: () => open('MapData') };

  if (results.length === 0) {
    return missing ? (
      <EmptyState
        icon="map-plus"
        title={missing}
        message={t('search.notInstalledHint')}
        action={{ ...download, icon: 'download' }}
      />
    ) : (
      <EmptyState
        icon="magnify-close"
        title={t('search.noneTitle')}
        message={t('search.noneHint')}
      />
    );
  }
  return (
    <>
      {missing && <Notice icon="map-plus" text={missing} action={download} style={styles.notice} />}
      <PlaceList
        question={query}
        data={results}
        renderItem={({ item, item: { completion } }) => (
          <PlaceRow place={item} near={near} matched={item.matched}>
            {!!completion && (
              <RoundButton
                icon="arrow-top-left"
                label={t('search.continueWith', { name: item.name })}
                onPress={() => onComplete(completion)}
                style={styles.complete}
              />
            )}
          </PlaceRow>
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.xl, marginVertical: SPACE.xs },
  complete: { marginRight: -SPACE.m },
});
