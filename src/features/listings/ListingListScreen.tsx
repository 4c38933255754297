import { pickBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listingCategoryValues } from '@/api/generated/schema';
import type { ListingCategory, ListingKind } from '@/api/types';
import { ChipGroup, SegmentedControl, TabListScreen, type Option } from '@/components';
import { useListings } from '@/hooks/queries/listings';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { KINDS_IN_DISPLAY_ORDER } from './appearance';
import { ListingCard } from './ListingCard';
import { SubscriptionCard } from './SubscriptionCard';
import { SubscriptionSettings } from './SubscriptionSettings';

type Segment = 'all' | ListingKind | 'mine';

export function ListingListScreen(): ReactElement {
  const { t } = useTranslation();
  const buildingId = useActiveBuilding().id;
  const [segment, setSegment] = useState<Segment>('all');
  const [category, setCategory] = useState<ListingCategory>();
  const [searchText, setSearchText] = useState('');
  const kind = segment === 'all' || segment === 'mine' ? undefined : segment;
  const query = useListings({
    buildingId,
    kind,
    category,
    mine: segment === 'mine' || undefined,
    q: searchText || undefined,
  });

  const segments: Option<Segment>[] = [
    { value: 'all', label: t('common.all') },
    ...KINDS_IN_DISPLAY_ORDER.map((value) => ({ value, label: t(`listings.kinds.${value}`) })),
    { value: 'mine', label: t('listings.mine') },
  ];
  const emptyStateKey = category ? 'category' : segment;
  const isBuildingEmpty = emptyStateKey === 'all' && !searchText && query.data?.length === 0;

  return (
    <TabListScreen
      header={{
        title: t('navigation.tabs.listings'),
        search: { placeholder: t('listings.search'), onSearch: setSearchText },
      }}
      query={query}
      searchText={searchText}
      renderItem={(listing) => <ListingCard listing={listing} />}
      emptyState={{
        compact: true,
        icon: 'pricetags',
        title: t(`listings.empty.${emptyStateKey}.title`),
        message: t(`listings.empty.${emptyStateKey}.message`),
      }}
      floatingAction={{
        label: t('listings.listing'),
        onPress: () =>
          router.push({ pathname: '/listings/new', params: pickBy({ kind, category }, Boolean) }),
      }}
    >
      <SegmentedControl
        label={t('listings.show')}
        options={segments}
        value={segment}
        onChange={setSegment}
      />
      {!isBuildingEmpty && (
        <ChipGroup
          label={t('listings.form.category')}
          options={listingCategoryValues.map((value) => ({
            value,
            label: t(`listings.categories.${value}`),
          }))}
          value={category}
          onChange={(value) => setCategory(value === category ? undefined : value)}
        />
      )}
      {kind && category && <SubscriptionCard topic={{ kind, category }} />}
      {(segment === 'mine' || (segment === 'all' && category)) && <SubscriptionSettings />}
    </TabListScreen>
  );
}
