import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { goBack, MenuSheet, useConfirm, type SheetProps } from '@/components';
import { FlagDialog } from '@/features/moderation/FlagDialog';
import { RemoveListingDialog } from '@/features/moderation/RemoveListingDialog';
import { useDeleteListing } from '@/hooks/queries/listings';
import { showToast } from '@/hooks/toast';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

type ListingMenuProps = Omit<SheetProps, 'title'> & { listing: Listing; isAuthor: boolean };

export function ListingMenu({ listing, isAuthor, ...sheetProps }: ListingMenuProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const isPropertyManager = useMemberBuilding(listing.buildingId)?.isPropertyManager ?? false;
  const [openDialog, setOpenDialog] = useState<'flag' | 'remove' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const deletion = useDeleteListing(listing.id, () => {
    goBack();
    showToast(t('listings.delete.done'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      tone: 'danger',
      title: t('listings.delete.title'),
      message: t('listings.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={listing.title}
        actions={[
          isAuthor && {
            icon: 'trash',
            label: t('listings.delete.action'),
            destructive: true,
            onPress: confirmDeletion,
          },
          !isAuthor && {
            icon: 'flag',
            label: t('listings.flag'),
            onPress: () => setOpenDialog('flag'),
          },
          !isAuthor &&
            isPropertyManager && {
              icon: 'ban',
              label: t('moderation.removeListing.action'),
              destructive: true,
              onPress: () => setOpenDialog('remove'),
            },
        ]}
      />
      {openDialog === 'flag' && (
        <FlagDialog targetType="listing" targetId={listing.id} onClose={closeDialog} />
      )}
      {openDialog === 'remove' && (
        <RemoveListingDialog listingId={listing.id} onClose={closeDialog} />
      )}
    </>
  );
}
