import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { Banner } from '@/components';

import { getCurrentStatus } from './listingRules';

type ListingStatusBannerProps = { listing: Listing; isAuthor: boolean };

/** Explains a closed or removed listing, and renders nothing for an open one. */
export function ListingStatusBanner({
  listing,
  isAuthor,
}: ListingStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  switch (getCurrentStatus(listing)) {
    case 'open':
      return null;
    case 'closed':
      return (
        <Banner
          icon="lock-closed"
          tone="neutral"
          message={t('listings.closedNotice')}
          // `canReopen` is outdated for a listing that has expired in the cache.
          detail={
            isAuthor && listing.status === 'closed'
              ? t(listing.canReopen ? 'listings.reopen.available' : 'listings.reopen.used')
              : undefined
          }
        />
      );
    case 'removed':
      return (
        <Banner
          icon="ban"
          tone="danger"
          message={t('listings.errors.listing_removed')}
          detail={t('listings.removalReason', { reason: listing.removalReason })}
        />
      );
  }
}
