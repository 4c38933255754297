import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirmedAction } from '@/components';
import { useCloseFlag, type FlagResolution } from '@/hooks/queries/flags';
import { showErrorToast } from '@/hooks/toast';

const APPEARANCES = {
  dismiss: { icon: 'checkmark-circle', tone: 'primary', variant: 'outline' },
  removeMessage: { icon: 'ban', tone: 'danger', variant: 'dangerOutline' },
} as const;

type CloseFlagButtonProps = { flagId: string; resolution: FlagResolution };

export function CloseFlagButton({ flagId, resolution }: CloseFlagButtonProps): ReactElement {
  const { t } = useTranslation();
  const closeFlag = useCloseFlag();
  const { confirmAndRun, isPending } = useConfirmedAction(showErrorToast);
  const { icon, tone, variant } = APPEARANCES[resolution];

  const confirmResolution = (): Promise<void> =>
    confirmAndRun({
      icon,
      tone,
      title: t(`moderation.${resolution}.title`),
      message: t(`moderation.${resolution}.message`),
      confirmLabel: t(`moderation.${resolution}.confirm`),
      successMessage: t(`moderation.${resolution}.done`),
      run: () => closeFlag(flagId, resolution),
    });

  return (
    <Button
      compact
      grow
      variant={variant}
      label={t(`moderation.${resolution}.action`)}
      loading={isPending}
      onPress={confirmResolution}
    />
  );
}
