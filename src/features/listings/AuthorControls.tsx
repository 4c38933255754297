import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeListing, reopenListing } from '@/api/services/listings';
import type { Listing } from '@/api/types';
import { Button, Card, ListRow, Row, SwitchRow, useConfirmedAction } from '@/components';
import { useCacheListing, useReserveListing } from '@/hooks/queries/listings';
import { showErrorToast } from '@/hooks/toast';
import { formatDate } from '@/i18n/formatters';

const STATUS_CHANGES = {
  close: { icon: 'lock-closed', changeStatus: closeListing },
  reopen: { icon: 'refresh', changeStatus: reopenListing },
} as const;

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
  const cacheListing = useCacheListing();
  const change = listing.status === 'open' ? 'close' : 'reopen';
  const { icon, changeStatus } = STATUS_CHANGES[change];

  function confirmChange(): Promise<void> {
    return confirmAndRun({
      icon,
      tone: 'primary',
      title: t(`listings.${change}.title`),
      message: t(`listings.${change}.message`),
      confirmLabel: t(`listings.${change}.action`),
      successMessage: t(`listings.${change}.done`),
      run: () => changeStatus(listing.id).then(cacheListing),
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
      {(change === 'close' || listing.canReopen) && (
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
