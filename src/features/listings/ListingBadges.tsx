import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { Badge, Row } from '@/components';

import { KIND_TONES } from './appearance';
import { getCurrentStatus } from './listingRules';

export function ListingBadges({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const status = getCurrentStatus(listing);
  return (
    <Row wrap gap="xs">
      <Badge label={t(`listings.kinds.${listing.kind}`)} tone={KIND_TONES[listing.kind]} />
      {status === 'open' && listing.reserved && (
        <Badge label={t('listings.reserved')} tone="warning" />
      )}
      {status === 'closed' && <Badge label={t('listings.closed')} />}
      {status === 'removed' && <Badge label={t('listings.removed')} tone="danger" />}
    </Row>
  );
}
