import { FlashList, type FlashListRef } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type NativeScrollEvent } from 'react-native';

import type { Conversation, Message } from '@/api/types';
import { Button, Column, EmptyState, IconButton } from '@/components';
import { useLoadOlderMessages } from '@/hooks/queries/messages';
import { showErrorToast } from '@/hooks/toast';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { createStyles, shadows, sizes, spacing } from '@/theme';

import { listChatMessages, type ChatMessage } from './chatMessages';
import { hasMenuActions, MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { useReadReceipts } from './receipts';

// As fractions of the list's height.
const AUTOSCROLL_THRESHOLD = 0.3;
const LOAD_OLDER_THRESHOLD = 0.5;

type MessageListProps = { conversation: Conversation; messages: Message[] };

function isScrolledAwayFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd > layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
}

export function MessageList({ conversation, messages }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const [menu, setMenu] = useState({ messageKey: '', visible: false });
  const entries = useOutboxEntries('sendMessage', conversation.id);
  const rows = useMemo(
    () => listChatMessages(conversation, messages, entries),
    [conversation, messages, entries],
  );
  const olderPage = useLoadOlderMessages(conversation.id);
  useReadReceipts(conversation.id, messages);

  const lastEntryId = entries.at(-1)?.clientId;
  useEffect(() => {
    if (lastEntryId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastEntryId]);

  const firstSequence = messages[0]?.sequence ?? 1;
  const menuMessage = rows.find(({ key }) => key === menu.messageKey);

  function loadOlderMessages(onError?: (error: unknown) => void): void {
    if (firstSequence > 1 && !olderPage.isPending) {
      olderPage.mutate(firstSequence, { onError });
    }
  }

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="chatbubbles"
          title={t('chat.emptyChat.title')}
          message={t('chat.emptyChat.message', { name: conversation.peer.displayName })}
        />
      </ScrollView>
    );
  }

  return (
    <Column fill>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ photos }) => photos.length}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            peerName={conversation.peer.displayName}
            isFirstOfDay={
              index === 0 || !dayjs(item.createdAt).isSame(rows[index - 1]?.createdAt, 'day')
            }
            onOpenMenu={
              hasMenuActions(item)
                ? () => setMenu({ messageKey: item.key, visible: true })
                : undefined
            }
          />
        )}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
          // An animation would lag behind the keyboard, which resizes the list on every frame.
          animateAutoScrollToBottom: false,
        }}
        keyboardShouldPersistTaps="handled"
        onStartReached={() => loadOlderMessages()}
        onStartReachedThreshold={LOAD_OLDER_THRESHOLD}
        onScroll={({ nativeEvent }) => setIsAwayFromEnd(isScrolledAwayFromEnd(nativeEvent))}
        ListHeaderComponent={
          firstSequence > 1 ? (
            <Button
              compact
              variant="text"
              label={t('chat.loadOlder')}
              loading={olderPage.isPending}
              onPress={() => loadOlderMessages(showErrorToast)}
            />
          ) : null
        }
      />
      {isAwayFromEnd && (
        <IconButton
          icon="chevron-down"
          label={t('chat.scrollToLatest')}
          color="link"
          onPress={() => listRef.current?.scrollToEnd()}
          style={styles.scrollButton}
        />
      )}
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          visible={menu.visible}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  emptyContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: sizes.gutter },
  scrollButton: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
