import type { LatLon } from '@shunlu/engine/geo/point';
import { search } from '@shunlu/engine/search/search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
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

  const failure = 'error' in answer ? answer : undefined;
  if (failure?.error === 'outside-coverage') {
    return (
      <EmptyState
        icon="map-marker-off"
        title={t('common.outsideCoverage')}
        message={t('search.outsideHint')}
      />
    );
  }
  if ('error' in answer || atlas.length === 0) {
    const region = failure?.region && t(`common.regions.${failure.region}`);
    return (
      <EmptyState
        icon="map-plus"
        title={region ? t('search.notInstalled', { region }) : t('search.noMap')}
        message={t('search.notInstalledHint')}
        action={{ label: t('search.download'), icon: 'download', onPress: () => open('MapData') }}
      />
    );
  }
  if (answer.results.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.noneTitle')}
        message={t('search.noneHint')}
      />
    );
  }
  return (
    <PlaceList
      question={query}
      data={answer.results}
      renderItem={({ item, item: { completion } }) => (
        <PlaceRow place={item} near={near} matched={item.matched}>
          {!!completion && (
            <RoundButton
              icon="arrow-top-left"
              label={t('search.continueWith', { name: item.name })}
              onPress={() => onComplete(completion)}
            />
          )}
        </PlaceRow>
      )}
    />
  );
});
