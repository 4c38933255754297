import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/api/types';
import type { MenuAction } from '@/components';
import { useAdapters } from '@/context/runtime';
import { showErrorToast, showToast } from '@/hooks/toast';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDate } from '@/i18n/formatters';

import { formatCode } from './InvitationCard';
import { LetterSheet } from './LetterSheet';
import { MailDialog } from './MailDialog';

/** The ways to pass on an unused code. Render `overlays` beside the controls for `actions`. */
export function useDeliveryActions({ id, code, url, buildingId, expiresAt }: Invitation): {
  actions: MenuAction[];
  overlays: ReactElement;
} {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const buildingName = useMemberBuilding(buildingId)?.name;
  const [overlay, setOverlay] = useState<'mail' | 'letter' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const shareText = t('buildings.invitations.shareText', {
    buildingName,
    code: formatCode(code),
    date: formatDate(expiresAt),
    url,
  });

  return {
    actions: [
      {
        icon: 'copy',
        label: t('buildings.invitations.copy'),
        onPress: () =>
          system.copyText(code).then(() => showToast(t('common.copied')), showErrorToast),
      },
      {
        icon: 'share-social',
        label: t('common.share'),
        onPress: () => system.shareText(shareText).catch(showErrorToast),
      },
      { icon: 'mail', label: t('buildings.mail.title'), onPress: () => setOverlay('mail') },
      {
        icon: 'print',
        label: t('buildings.letters.printOne'),
        onPress: () => setOverlay('letter'),
      },
    ],
    overlays: (
      <>
        {overlay === 'mail' && <MailDialog invitationId={id} onClose={closeOverlay} />}
        <LetterSheet
          visible={overlay === 'letter'}
          buildingId={buildingId}
          invitationId={id}
          onClose={closeOverlay}
        />
      </>
    ),
  };
}
