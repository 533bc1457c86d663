import { guideCounties, listAttractions } from '@shunlu/engine/search/guide';
import { GUIDE_CATEGORIES, type GuideCategory } from '@shunlu/engine/search/types';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useScreens } from '@/hooks/useScreens';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { appLanguage } from '@/locales';
import { useAtlas } from '@/modules/packages/atlas';
import { AttractionCard } from '@/modules/search/AttractionCard';
import { CATEGORY_ICONS } from '@/modules/search/categoryIcons';
import { PlaceList } from '@/modules/search/PlaceList';
import type { ScreenProps } from '@/types/navigation';

const FIRST_PAGE = 60;

interface Filter {
  county?: string;
  category?: GuideCategory;
  limit: number;
}

export function AttractionsScreen({ route: { params } }: ScreenProps<'Attractions'>) {
  const { t } = useTranslation();
  const { back } = useScreens();
  const atlas = useAtlas();
  const near = useWhereabouts();
  const [filter, setFilter] = useState<Filter>({ category: params.category, limit: FIRST_PAGE });
  const counties = useMemo(() => guideCounties(atlas), [atlas]);
  const places = useMemo(() => listAttractions(atlas, { ...filter, near }), [atlas, filter, near]);

  const choice = <Key extends keyof Filter>(key: Key, value: Filter[Key]) => ({
    selected: filter[key] === value,
    onPress: () => setFilter({ ...filter, [key]: value, limit: FIRST_PAGE }),
  });
  // The category that opened the guide comes first, so that it is in view.
  const categories = new Set([params.category ?? GUIDE_CATEGORIES[0], ...GUIDE_CATEGORIES]);

  return (
    <Page title={t('search.guide')} onBack={back}>
      <ChipRow>
        <Chip icon="near-me" label={t('search.nearMe')} {...choice('county', undefined)} />
        {counties.map(({ name }) => (
          <Chip key={name.zh} label={name[appLanguage()]} {...choice('county', name.zh)} />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip label={t('search.allKinds')} {...choice('category', undefined)} />
        {[...categories].map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`search.categories.${category}`)}
            {...choice('category', category)}
          />
        ))}
      </ChipRow>
      {places.length === 0 ? (
        <EmptyState
          icon="image-filter-hdr"
          title={t('search.guideEmpty')}
          message={t('search.guideEmptyHint')}
        />
      ) : (
        <PlaceList
          question={`${filter.county} ${filter.category}`}
          data={places}
          renderItem={({ item }) => <AttractionCard place={item} />}
          onEndReached={() => {
            if (places.length === filter.limit) setFilter({ ...filter, limit: filter.limit * 2 });
          }}
        />
      )}
    </Page>
  );
}
