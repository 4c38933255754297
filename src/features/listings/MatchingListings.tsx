import { pick } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { AppText, Button, QueryContent, SectionHeader } from '@/components';
import { useListings } from '@/hooks/queries/listings';

import { ListingCard } from './ListingCard';
import { getMatchingTopic } from './listingRules';
import { SubscriptionCard } from './SubscriptionCard';

const PAGE_SIZE = 5;

type MatchingListingsProps = { listing: Listing; isAuthor: boolean };

/**
 * Other open listings of the same category and building: of the opposite kind for the author, and
 * of the same kind for a neighbor.
 */
export function MatchingListings({ listing, isAuthor }: MatchingListingsProps): ReactElement {
  const { t } = useTranslation();
  const topic = isAuthor ? getMatchingTopic(listing) : pick(listing, ['kind', 'category']);
  const query = useListings({ ...topic, buildingId: listing.buildingId, limit: PAGE_SIZE });
  const textKey = `listings.${isAuthor ? 'matches' : 'similar'}.${topic.kind}` as const;

  function renderListings(listings: Listing[]): ReactNode {
    const others = listings.filter(({ id }) => id !== listing.id);
    return others.length > 0 ? (
      others.map((other) => <ListingCard key={other.id} listing={other} />)
    ) : (
      <AppText color="secondary">{t(`${textKey}.empty`)}</AppText>
    );
  }

  return (
    <>
      <SectionHeader title={t(`${textKey}.title`)} />
      <QueryContent query={query}>{renderListings}</QueryContent>
      {query.hasNextPage && (
        <Button
          compact
          variant="text"
          label={t('listings.matches.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <SubscriptionCard topic={topic} />
    </>
  );
}
