import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Conversation } from '@/api/types';
import { AppText, Icon, type IconName } from '@/components';
import { useOutboxEntries } from '@/hooks/useOutbox';

import { isUnsent, listChatMessages, type ChatMessage } from './chatMessages';
import { useMessageDraft } from './drafts';

const STATUS_ICONS: Record<NonNullable<ChatMessage['status']>, IconName> = {
  pending: 'time-outline',
  failed: 'alert-circle',
  refused: 'alert-circle',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
};

/** One line for a Row: an unsent message, or else the draft, or else the last message. */
export function ConversationPreview({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { t } = useTranslation();
  const { id, lastMessage, unreadCount } = conversation;
  const draft = useMessageDraft(id);
  const entries = useOutboxEntries('sendMessage', id);
  const message = listChatMessages(conversation, lastMessage ? [lastMessage] : [], entries).at(-1);
  if (!message) {
    return null;
  }

  const summarizeContent = ({ text, photos }: Pick<ChatMessage, 'text' | 'photos'>): string =>
    text.trim().replace(/\s+/g, ' ') || t('chat.photoCount', { count: photos.length });

  if (draft && unreadCount === 0 && !isUnsent(message)) {
    return (
      <AppText color="secondary" numberOfLines={1}>
        <AppText variant="label" color="warning">
          {t('chat.draft')}
        </AppText>{' '}
        {summarizeContent(draft)}
      </AppText>
    );
  }

  const { status } = message;
  const color = isUnsent(message) ? 'danger' : 'secondary';
  return (
    <>
      {status && (
        <View role="img" aria-label={t(`chat.status.${status}`)}>
          <Icon name={STATUS_ICONS[status]} size={17} color={status === 'read' ? 'link' : color} />
        </View>
      )}
      <AppText
        variant={unreadCount > 0 ? 'label' : 'body'}
        color={unreadCount > 0 ? 'text' : color}
        numberOfLines={1}
      >
        {message.isRemoved ? t('chat.removed') : summarizeContent(message)}
      </AppText>
    </>
  );
}
