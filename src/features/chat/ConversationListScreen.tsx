import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabListScreen } from '@/components';
import { useConversations } from '@/hooks/queries/conversations';

import { ConversationCard } from './ConversationCard';

export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useConversations(searchText);
  return (
    <TabListScreen
      header={{
        title: t('navigation.tabs.messages'),
        search: { placeholder: t('chat.searchByName'), onSearch: setSearchText },
      }}
      query={query}
      searchText={searchText}
      renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      emptyState={{
        icon: 'chatbubbles',
        title: t('chat.emptyList.title'),
        message: t('chat.emptyList.message'),
      }}
      floatingAction={{
        label: t('chat.newMessage'),
        icon: 'create-outline',
        onPress: () => router.push('/conversations/new'),
      }}
    />
  );
}
