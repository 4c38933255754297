import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Avatar, Button, Card, DetailListScreen, Row } from '@/components';
import { useBlockedUsers, useSetBlocked } from '@/hooks/queries/blocks';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const { mutate: setBlocked, isPending, variables } = useSetBlocked();
  return (
    <DetailListScreen
      header={{ title: t('chat.block.listTitle'), subtitle: t('chat.block.listSubtitle') }}
      query={query}
      renderItem={(person) => (
        <Card>
          <Row wrap justify="space-between">
            <Row gap="md" style={styles.person}>
              <Avatar name={person.displayName} />
              <AppText variant="bodyStrong">{person.displayName}</AppText>
            </Row>
            <Button
              compact
              variant="outline"
              label={t('chat.block.undo')}
              loading={isPending && variables.person.id === person.id}
              onPress={() => setBlocked({ person, isBlocked: false })}
            />
          </Row>
        </Card>
      )}
      emptyState={{
        icon: 'ban',
        title: t('chat.block.emptyTitle'),
        message: t('chat.block.emptyMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({ person: { maxWidth: '100%' } });
