import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { Conversation } from '@/api/types';
import { Banner, BottomBar, Button, Composer } from '@/components';
import { useSetBlocked } from '@/hooks/queries/blocks';
import { useOutbox } from '@/hooks/useOutbox';

import { getDraftKey } from './drafts';
import { useReportTyping } from './typing';

function MessageComposer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const { enqueueEntry } = useOutbox();
  const reportTyping = useReportTyping(conversationId);
  const isFocused = useIsFocused();
  return (
    <Composer
      // The same chat can be in the stack twice, so the draft is read again on focus.
      key={String(isFocused)}
      draftKey={getDraftKey(conversationId)}
      placeholder={t('chat.placeholder')}
      limits={limits.SendMessageEvent}
      onTyping={reportTyping}
      onSend={({ clientId, text, photos }) =>
        enqueueEntry({
          kind: 'sendMessage',
          clientId,
          orderingKey: conversationId,
          payload: { conversationId, text },
          photos,
        })
      }
    />
  );
}

/** The send box, or the reason why the conversation is read-only. */
export function ChatFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id, peer, state } = conversation;
  const { mutate: setBlocked, isPending } = useSetBlocked();
  return (
    <BottomBar>
      {state === 'open' ? (
        <MessageComposer conversationId={id} />
      ) : (
        <Banner
          icon="lock-closed"
          tone="neutral"
          message={t(`chat.readOnly.${state}`, { name: peer.displayName })}
        />
      )}
      {state === 'blocked_by_me' && (
        <Button
          variant="outline"
          label={t('chat.block.undo')}
          loading={isPending}
          onPress={() => setBlocked({ person: peer, isBlocked: false })}
        />
      )}
    </BottomBar>
  );
}
