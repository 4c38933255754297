import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { goBack, MenuSheet, useConfirmedAction, type SheetProps } from '@/components';
import { FlagDialog } from '@/features/moderation/FlagDialog';
import { RemoveListingDialog } from '@/features/moderation/RemoveListingDialog';
import { useDeleteListing } from '@/hooks/queries/listings';
import { showErrorToast } from '@/hooks/toast';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

type ListingMenuProps = Omit<SheetProps, 'title'> & { listing: Listing; isAuthor: boolean };

export function ListingMenu({ listing, isAuthor, ...sheetProps }: ListingMenuProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);
  const isPropertyManager = useMemberBuilding(listing.buildingId)?.isPropertyManager ?? false;
  const [openDialog, setOpenDialog] = useState<'flag' | 'remove' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const deleteListing = useDeleteListing();

  function confirmDeletion(): Promise<void> {
    return confirmAndRun({
      icon: 'trash',
      title: t('listings.delete.title'),
      message: t('listings.delete.message'),
      confirmLabel: t('common.delete'),
      successMessage: t('listings.delete.done'),
      run: () => deleteListing(listing.id).then(goBack),
    });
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
