import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, DetailListScreen, ListRow } from '@/components';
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
          <ListRow
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            trailing={
              <Button
                compact
                variant="outline"
                label={t('chat.block.undo')}
                loading={isPending && variables.person.id === person.id}
                onPress={() => setBlocked({ person, isBlocked: false })}
              />
            }
          />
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
