import dayjs from 'dayjs';
import { clamp } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { Invitation } from '@/api/types';
import { MenuSheet, useConfirmedAction } from '@/components';
import { useReissueInvitation, useRevokeInvitation } from '@/hooks/queries/invitations';
import { showErrorToast } from '@/hooks/toast';
import { joinCaption } from '@/i18n/formatters';

import { formatCode } from './InvitationCard';
import { useDeliveryActions } from './useDeliveryActions';

type InvitationMenuProps = { invitation: Invitation; visible: boolean; onClose(): void };

function getLifetimeInDays({ createdAt, expiresAt }: Invitation): number {
  const { minimum, maximum } = limits.ReissueInvitationRequest.expiresInDays;
  return clamp(Math.round(dayjs(expiresAt).diff(createdAt, 'day', true)), minimum, maximum);
}

/** Give it the invitation's id as its key: it holds the clientId of that invitation's replacement. */
export function InvitationMenu({ invitation, ...sheetProps }: InvitationMenuProps): ReactElement {
  const { t } = useTranslation();
  const { actions, overlays } = useDeliveryActions(invitation);
  const revokeInvitation = useRevokeInvitation();
  const reissueInvitation = useReissueInvitation();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);
  const [clientId, setClientId] = useState(() => randomUUID());
  const code = formatCode(invitation.code);
  const expiresInDays = getLifetimeInDays(invitation);
  const isUnused = invitation.status === 'unused';

  const confirmReissue = (): Promise<void> =>
    confirmAndRun({
      icon: 'refresh',
      tone: 'primary',
      title: t('buildings.invitations.reissueTitle', { code }),
      message: t('buildings.invitations.reissueMessage', {
        duration: t('buildings.invitations.dayCount', { count: expiresInDays }),
      }),
      confirmLabel: t('buildings.invitations.reissue'),
      successMessage: t('buildings.invitations.reissued'),
      run: () =>
        reissueInvitation(invitation.id, { clientId, expiresInDays }).then(() =>
          setClientId(randomUUID()),
        ),
    });

  const confirmRevocation = (): Promise<void> =>
    confirmAndRun({
      icon: 'ban',
      title: t('buildings.invitations.revokeTitle', { code }),
      message: t('buildings.invitations.revokeMessage'),
      confirmLabel: t('buildings.invitations.revoke'),
      successMessage: t('buildings.invitations.revoked'),
      run: () => revokeInvitation(invitation.id),
    });

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={joinCaption(code, invitation.unitLabel)}
        actions={[
          ...(isUnused ? actions : []),
          { icon: 'refresh', label: t('buildings.invitations.reissue'), onPress: confirmReissue },
          isUnused && {
            icon: 'ban',
            label: t('buildings.invitations.revoke'),
            destructive: true,
            onPress: confirmRevocation,
          },
        ]}
      />
      {overlays}
    </>
  );
}
