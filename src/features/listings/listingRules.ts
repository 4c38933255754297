import dayjs from 'dayjs';

import type { Listing, ListingStatus, ListingSubscription } from '@/api/types';

/** A cached listing can expire while the phone is offline. */
export function getCurrentStatus({ status, expiresAt }: Listing): ListingStatus {
  return status === 'open' && !dayjs().isBefore(expiresAt) ? 'closed' : status;
}

/** Returns the opposite kind in the same category. */
export function getMatchingTopic({ kind, category }: Listing): ListingSubscription {
  return { kind: kind === 'wanted' ? 'offered' : 'wanted', category };
}
