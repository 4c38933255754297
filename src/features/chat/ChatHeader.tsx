import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/types';
import { DetailHeader, MenuSheet, useConfirm } from '@/components';
import { FlagDialog } from '@/features/moderation/FlagDialog';
import { useSetBlocked } from '@/hooks/queries/blocks';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { joinCaption } from '@/i18n/formatters';

import { useIsPeerTyping } from './typing';

/** Names the peer, shows that they are typing, and offers to flag or block them. */
export function ChatHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { peer, state, buildingId } = conversation;
  const building = useMemberBuilding(buildingId);
  const isPeerTyping = useIsPeerTyping(conversation);
  const requestConfirmation = useConfirm();
  const { mutate: setBlocked } = useSetBlocked();
  const [overlay, setOverlay] = useState<'menu' | 'flag' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'ban',
      tone: 'danger',
      title: t('chat.block.confirmTitle', { name: peer.displayName }),
      message: t('chat.block.confirmMessage'),
      confirmLabel: t('chat.block.action'),
    });
    if (isConfirmed) {
      setBlocked({ person: peer, isBlocked: true });
    }
  }

  return (
    <>
      <DetailHeader
        title={peer.displayName}
        subtitle={
          isPeerTyping
            ? t('chat.typing')
            : joinCaption(peer.role && t(`common.roles.${peer.role}`), building?.name)
        }
        action={
          state !== 'no_shared_building' && {
            icon: 'ellipsis-horizontal',
            label: t('common.moreActions'),
            onPress: () => setOverlay('menu'),
          }
        }
      />
      <MenuSheet
        visible={overlay === 'menu'}
        title={peer.displayName}
        onClose={closeOverlay}
        actions={[
          {
            label: t('chat.flag.member'),
            description: t('chat.flag.memberDescription'),
            icon: 'flag',
            onPress: () => setOverlay('flag'),
          },
          state === 'blocked_by_me'
            ? {
                label: t('chat.block.undo'),
                icon: 'lock-open',
                onPress: () => setBlocked({ person: peer, isBlocked: false }),
              }
            : {
                label: t('chat.block.action'),
                description: t('chat.block.description'),
                icon: 'ban',
                destructive: true,
                onPress: confirmBlock,
              },
        ]}
      />
      {overlay === 'flag' && (
        <FlagDialog targetType="member" targetId={peer.id} onClose={closeOverlay} />
      )}
    </>
  );
}
