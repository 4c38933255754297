import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { FormDialog, FormTextField } from '@/components';
import { useRemoveListing } from '@/hooks/queries/listings';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

const removalSchema = z.object({ reason: createTextSchema(limits.RemoveListingRequest.reason) });

type RemoveListingDialogProps = { listingId: string; onClose(): void };

/** Asks a property manager for the reason that the author is told. Visible while it is mounted. */
export function RemoveListingDialog({
  listingId,
  onClose,
}: RemoveListingDialogProps): ReactElement {
  const { t } = useTranslation();
  const removeListing = useRemoveListing();
  const form = useForm({ resolver: zodResolver(removalSchema), defaultValues: { reason: '' } });
  const submission = useSubmit(form, async (values) => {
    await removeListing(listingId, values);
    onClose();
    showToast(t('moderation.removeListing.done'));
  });

  return (
    <FormDialog
      icon="ban"
      tone="danger"
      title={t('moderation.removeListing.title')}
      message={t('moderation.removeListing.message')}
      confirmLabel={t('moderation.removeListing.confirm')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.removeListing.reason')}
        hint={t('moderation.removeListing.reasonHint')}
        multiline
      />
    </FormDialog>
  );
}
