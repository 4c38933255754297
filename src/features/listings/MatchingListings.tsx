import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { AppText, Button, QueryContent, SectionHeader } from '@/components';
import { useListings } from '@/hooks/queries/listings';

import { ListingCard } from './ListingCard';
import { getMatchingTopic } from './listingRules';
import { SubscriptionCard } from './SubscriptionCard';

const PAGE_SIZE = 5;

/** The open listings of the opposite kind in the same category and building. */
export function MatchingListings({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const topic = getMatchingTopic(listing);
  const query = useListings({ ...topic, buildingId: listing.buildingId, limit: PAGE_SIZE });

  return (
    <>
      <SectionHeader title={t(`listings.matches.${topic.kind}.title`)} />
      <QueryContent query={query}>
        {(matches) =>
          matches.length > 0 ? (
            matches.map((match) => <ListingCard key={match.id} listing={match} />)
          ) : (
            <AppText color="secondary">{t(`listings.matches.${topic.kind}.empty`)}</AppText>
          )
        }
      </QueryContent>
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
