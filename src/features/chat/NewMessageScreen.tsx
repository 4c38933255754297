import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Recipient } from '@/api/types';
import {
  AppText,
  Avatar,
  Card,
  Chevron,
  Column,
  DetailListScreen,
  Row,
  SearchField,
} from '@/components';
import { useRecipients, useStartConversation } from '@/hooks/queries/conversations';
import { isStaffRole, useMemberBuilding } from '@/hooks/useMemberBuildings';
import { joinCaption } from '@/i18n/formatters';

import { StaffBadge } from './StaffBadge';

type RecipientCardProps = { recipient: Recipient; isOpening: boolean; onPress(): void };

function RecipientCard({ recipient, isOpening, onPress }: RecipientCardProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, role, buildingId } = recipient;
  const building = useMemberBuilding(buildingId);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={displayName} />
        <Column fill>
          <Row wrap gap="xs">
            <AppText variant="title">{displayName}</AppText>
            <StaffBadge role={role} />
          </Row>
          <AppText variant="caption" color="secondary">
            {joinCaption(!isStaffRole(role) && t(`common.roles.${role}`), building?.name)}
          </AppText>
        </Column>
        {isOpening ? <ActivityIndicator aria-label={t('common.loading')} /> : <Chevron />}
      </Row>
    </Card>
  );
}

export function NewMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useRecipients(searchText);
  const { mutate: startConversation, isPending, variables } = useStartConversation();

  function openChat(recipientId: string): void {
    startConversation(
      { recipientId },
      { onSuccess: ({ id }) => router.replace(`/conversations/${id}`) },
    );
  }

  return (
    <DetailListScreen
      header={{ title: t('chat.newMessage'), subtitle: t('chat.recipients.subtitle') }}
      query={query}
      searchText={searchText}
      renderItem={(recipient) => (
        <RecipientCard
          recipient={recipient}
          isOpening={isPending && variables.recipientId === recipient.id}
          onPress={() => openChat(recipient.id)}
        />
      )}
      emptyState={{
        icon: 'people',
        title: t('chat.recipients.emptyTitle'),
        message: t('chat.recipients.emptyMessage'),
      }}
    >
      <SearchField placeholder={t('chat.searchByName')} onSearch={setSearchText} />
    </DetailListScreen>
  );
}
