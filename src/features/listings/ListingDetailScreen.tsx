import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, MessageButton, OfflineBanner, QueryContent } from '@/components';
import { useListing } from '@/hooks/queries/listings';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { joinCaption } from '@/i18n/formatters';

import { AuthorButtons, AuthorCard } from './AuthorControls';
import { ListingMenu } from './ListingMenu';
import { getCurrentStatus } from './listingRules';
import { ListingStatusBanner } from './ListingStatusBanner';
import { ListingSummary } from './ListingSummary';
import { MatchingListings } from './MatchingListings';

export function ListingDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const building = useMemberBuilding(query.data?.buildingId);
  const isAuthor = useCurrentUser().id === query.data?.authorId;
  const status = query.data && getCurrentStatus(query.data);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useMarkTargetRead(id);

  function renderFooter(): ReactNode {
    if (!query.data || status === 'removed') {
      return null;
    }
    if (isAuthor) {
      return <AuthorButtons listing={query.data} />;
    }
    return (
      status === 'open' && (
        <MessageButton
          label={t('listings.messagePoster')}
          recipientId={query.data.authorId}
          listingId={id}
        />
      )
    );
  }

  return (
    <DetailScreen
      title={t('listings.listing')}
      subtitle={joinCaption(
        query.data && t(`listings.categories.${query.data.category}`),
        building?.name,
      )}
      action={
        (isAuthor || status === 'open' || status === 'closed') && {
          icon: 'ellipsis-horizontal',
          label: t('common.moreActions'),
          onPress: () => setIsMenuOpen(true),
        }
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} unavailableMessage={t('listings.unavailable')}>
        {(listing) => (
          <>
            <OfflineBanner />
            <ListingStatusBanner listing={listing} isAuthor={isAuthor} />
            <ListingSummary listing={listing} />
            {status === 'open' && isAuthor && <AuthorCard listing={listing} />}
            {status === 'open' && <MatchingListings listing={listing} isAuthor={isAuthor} />}
            <ListingMenu
              listing={listing}
              isAuthor={isAuthor}
              visible={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
            />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
