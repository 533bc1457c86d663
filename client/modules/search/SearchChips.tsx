import { GUIDE_CATEGORIES } from '@shunlu/engine/search/types';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useOnline } from '@/hooks/useOnline';
import { useScreens } from '@/hooks/useScreens';
import { CATEGORY_ICONS } from './categoryIcons';

const ROADSIDE_NEEDS = ['fuel', 'parking', 'convenience', 'charging'] as const;

export function GuideChips() {
  const { t } = useTranslation();
  const { open } = useScreens();
  return (
    <ChipRow>
      <Chip
        icon="book-open-page-variant"
        label={t('search.guide')}
        onPress={() => open('Attractions', {})}
      />
      {GUIDE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`search.categories.${category}`)}
          onPress={() => open('Attractions', { category })}
        />
      ))}
    </ChipRow>
  );
}

interface RoadsideChipsProps {
  onSearch(text: string): void;
}

export function RoadsideChips({ onSearch }: RoadsideChipsProps) {
  const { t } = useTranslation();
  const { open } = useScreens();
  const online = useOnline();
  return (
    <ChipRow>
      <Chip
        icon={online ? 'cctv' : 'cloud-off-outline'}
        label={t('search.freeway')}
        disabled={!online}
        onPress={() => open('FreewayStatus')}
      />
      {ROADSIDE_NEEDS.map((category) => {
        const label = t(`search.categories.${category}`);
        return (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={label}
            onPress={() => onSearch(label)}
          />
        );
      })}
    </ChipRow>
  );
}
