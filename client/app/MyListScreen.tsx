import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { BackupMenu } from '@/modules/places/BackupMenu';
import { SavedRow } from '@/modules/places/SavedRow';
import { SORT_ORDERS, orderChosen, selectSortedPlaces } from '@/modules/places/slice';

export function MyListScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showTab } = useScreens();
  const near = useWhereabouts();
  const places = useAppSelector(selectSortedPlaces);
  const chosen = useAppSelector((state) => state.places.order);
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <Page
      title={t('common.tabs.MyList')}
      action={
        <RoundButton
          icon="dots-horizontal-circle"
          tone="accentText"
          label={t('places.menu')}
          onPress={() => setMenuOpen(true)}
        />
      }>
      {places.length === 0 ? (
        <EmptyState
          icon="bookmark-plus"
          title={t('places.emptyTitle')}
          message={t('places.emptyHint')}
          action={{
            label: t('places.goToSearch'),
            icon: 'magnify',
            onPress: () => showTab('Search'),
          }}
        />
      ) : (
        <>
          <ChipRow>
            {SORT_ORDERS.map((order) => (
              <Chip
                key={order}
                label={t(`places.orders.${order}`)}
                selected={order === chosen}
                onPress={() => dispatch(orderChosen(order))}
              />
            ))}
          </ChipRow>
          <FlashList
            key={chosen}
            data={places}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <SavedRow place={item} near={near} />}
          />
        </>
      )}
      {menuOpen && <BackupMenu onClose={() => setMenuOpen(false)} />}
    </Page>
  );
}
