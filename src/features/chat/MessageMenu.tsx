import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, useConfirm } from '@/components';
import { useAdapters } from '@/context/runtime';
import { FlagDialog } from '@/features/moderation/FlagDialog';
import { showToast } from '@/hooks/toast';
import { useOutbox } from '@/hooks/useOutbox';
import { formatDateTime } from '@/i18n/formatters';

import { isUnsent, type ChatMessage } from './chatMessages';
import { useRetryMessage } from './useRetryMessage';

type MessageMenuProps = { message: ChatMessage; visible: boolean; onClose(): void };

export function hasMenuActions(message: ChatMessage): boolean {
  return message.text !== '' || isUnsent(message) || !message.isOwn;
}

export function MessageMenu({ message, ...sheetProps }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { discardEntry } = useOutbox();
  const retryMessage = useRetryMessage();
  const requestConfirmation = useConfirm();
  const [flaggedMessageId, setFlaggedMessageId] = useState<string | null>(null);

  async function copyText(): Promise<void> {
    await system.copyText(message.text);
    showToast(t('common.copied'));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      tone: 'danger',
      title: t('chat.discard.title'),
      message: t('chat.discard.message'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      discardEntry(message.clientId);
    }
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={formatDateTime(message.createdAt)}
        actions={[
          isUnsent(message) && {
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => retryMessage(message.clientId),
          },
          message.text !== '' && { label: t('chat.copyText'), icon: 'copy', onPress: copyText },
          isUnsent(message) && {
            label: t('chat.discard.action'),
            icon: 'trash',
            destructive: true,
            onPress: confirmDiscard,
          },
          !message.isOwn && {
            label: t('chat.flag.message'),
            description: t('chat.flag.messageDescription'),
            icon: 'flag',
            onPress: () => setFlaggedMessageId(message.id),
          },
        ]}
      />
      {flaggedMessageId !== null && (
        <FlagDialog
          targetType="message"
          targetId={flaggedMessageId}
          onClose={() => setFlaggedMessageId(null)}
        />
      )}
    </>
  );
}
