import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissFlag, removeFlaggedMessage } from '@/api/services/flags';
import { Dialog, ErrorBanner } from '@/components';
import { useInvalidateFlags } from '@/hooks/queries/flags';
import { showToast } from '@/hooks/toast';

const RESOLUTIONS = {
  dismiss: { icon: 'checkmark-circle', tone: 'primary', closeFlag: dismissFlag },
  removeMessage: { icon: 'ban', tone: 'danger', closeFlag: removeFlaggedMessage },
} as const;

type CloseFlagDialogProps = {
  flagId: string;
  resolution: keyof typeof RESOLUTIONS;
  onClose(): void;
};

/** Confirms and sends a resolution that needs no further input. Visible while it is mounted. */
export function CloseFlagDialog({
  flagId,
  resolution,
  onClose,
}: CloseFlagDialogProps): ReactElement {
  const { t } = useTranslation();
  const invalidateFlags = useInvalidateFlags();
  const { closeFlag, ...appearance } = RESOLUTIONS[resolution];
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => closeFlag(flagId),
    onSuccess() {
      onClose();
      showToast(t(`moderation.${resolution}.done`));
    },
    // Also after a refusal: another property manager may have closed the flag first.
    onSettled: () => void invalidateFlags(),
  });

  return (
    <Dialog
      {...appearance}
      title={t(`moderation.${resolution}.title`)}
      message={t(`moderation.${resolution}.message`)}
      confirmLabel={t(`moderation.${resolution}.confirm`)}
      loading={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    >
      <ErrorBanner error={error} />
    </Dialog>
  );
}
