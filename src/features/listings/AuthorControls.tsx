import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { Button, Card, ListRow, Row, SwitchRow, useConfirmedAction } from '@/components';
import { useCloseListing, useReopenListing, useReserveListing } from '@/hooks/queries/listings';
import { showErrorToast } from '@/hooks/toast';
import { formatDate } from '@/i18n/formatters';

import { getCurrentStatus } from './listingRules';

/** The author's settings for an open listing. */
export function AuthorCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const reservation = useReserveListing(listing);
  return (
    <Card>
      <SwitchRow
        icon="bookmark"
        tone="warning"
        title={t('listings.markReserved')}
        subtitle={t('listings.markReservedHint')}
        value={listing.reserved}
        onChange={reservation.mutate}
      />
      <ListRow
        icon="calendar"
        title={t('listings.closesOn', { date: formatDate(listing.expiresAt) })}
        subtitle={t('listings.closesOnHint')}
      />
    </Card>
  );
}

/** The author's buttons for an open or closed listing. */
export function AuthorButtons({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun, isPending } = useConfirmedAction(showErrorToast);
  const closeListing = useCloseListing();
  const reopenListing = useReopenListing();
  const isOpen = getCurrentStatus(listing) === 'open';
  const change = isOpen ? 'close' : 'reopen';

  function confirmChange(): Promise<void> {
    return confirmAndRun({
      icon: isOpen ? 'lock-closed' : 'refresh',
      tone: 'primary',
      title: t(`listings.${change}.title`),
      message: t(`listings.${change}.message`),
      confirmLabel: t(`listings.${change}.action`),
      successMessage: t(`listings.${change}.done`),
      run: () => (isOpen ? closeListing : reopenListing)(listing.id),
    });
  }

  return (
    <Row wrap>
      <Button
        grow
        variant="outline"
        label={t('common.edit')}
        onPress={() => router.push(`/listings/${listing.id}/edit`)}
      />
      {(isOpen || listing.canReopen) && (
        <Button
          grow
          label={t(`listings.${change}.action`)}
          loading={isPending}
          onPress={confirmChange}
        />
      )}
    </Row>
  );
}
