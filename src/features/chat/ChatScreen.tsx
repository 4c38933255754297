import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, DetailScreen, HeaderOverlap, OfflineBanner, QueryContent } from '@/components';
import { useConversation } from '@/hooks/queries/conversations';
import { useMessages } from '@/hooks/queries/messages';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, sizes, spacing } from '@/theme';

import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ListingContextCard } from './ListingContextCard';
import { MessageList } from './MessageList';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversationQuery = useConversation(id);
  const messagesQuery = useMessages(id);
  useMarkTargetRead(id);

  const conversation = conversationQuery.data;
  if (!conversation) {
    return (
      <DetailScreen title={t('navigation.tabs.messages')}>
        <QueryContent query={conversationQuery} unavailableMessage={t('chat.unavailable')} />
      </DetailScreen>
    );
  }

  return (
    // The keyboard covers the bottom inset, which the footer already includes.
    <KeyboardAvoidingView
      key={id}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ChatHeader conversation={conversation} />
      {(conversation.listing || !isOnline) && (
        <View style={styles.context}>
          <HeaderOverlap />
          {conversation.listing && <ListingContextCard listing={conversation.listing} />}
          <OfflineBanner message={t('chat.offline')} />
        </View>
      )}
      <Column fill style={messagesQuery.data ? styles.messages : styles.placeholder}>
        <QueryContent query={messagesQuery}>
          {(messages) => <MessageList conversation={conversation} messages={messages} />}
        </QueryContent>
      </Column>
      <ChatFooter conversation={conversation} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  context: {
    overflow: 'hidden',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
  },
  // Separates a partly scrolled own message from the header, which has the same colour.
  messages: { paddingTop: spacing.xs },
  placeholder: { overflow: 'hidden', padding: sizes.gutter },
}));
