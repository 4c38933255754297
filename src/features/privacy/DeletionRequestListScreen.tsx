import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionRequest } from '@/api/types';
import {
  AppText,
  Avatar,
  Badge,
  Button,
  Card,
  DetailListScreen,
  ListRow,
  Row,
  useConfirmedAction,
} from '@/components';
import { useDeletionRequests, useProcessDeletionRequest } from '@/hooks/queries/deletionRequests';
import { showErrorToast } from '@/hooks/toast';
import { countDaysFromToday, formatDate, joinCaption } from '@/i18n/formatters';

import { TopicRow } from './TopicRow';

const DUE_WARNING_DAY_COUNT = 7;

type RequestCardProps = { request: DeletionRequest; isProcessing: boolean; onProcess(): void };

function RequestCard({ request, isProcessing, onProcess }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, buildingNames, requestedAt, dueAt } = request;
  return (
    <Card>
      <ListRow leading={<Avatar name={displayName} />} title={displayName} subtitle={email} />
      <AppText color="secondary" numberOfLines={3}>
        {joinCaption(...buildingNames)}
      </AppText>
      <Row wrap>
        <Badge label={t('privacy.queue.requestedOn', { date: formatDate(requestedAt) })} />
        <Badge
          icon="time-outline"
          tone={countDaysFromToday(dueAt) <= DUE_WARNING_DAY_COUNT ? 'warning' : 'primary'}
          label={t('privacy.queue.dueOn', { date: formatDate(dueAt) })}
        />
      </Row>
      <Button
        compact
        variant="dangerOutline"
        icon="trash-outline"
        label={t('privacy.queue.action')}
        loading={isProcessing}
        onPress={onProcess}
      />
    </Card>
  );
}

export function DeletionRequestListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionRequests();
  const erasure = useProcessDeletionRequest();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);

  function confirmErasure({ id, displayName }: DeletionRequest): Promise<void> {
    return confirmAndRun({
      icon: 'trash',
      title: t('privacy.queue.question', { name: displayName }),
      message: t('privacy.queue.consequences'),
      confirmLabel: t('privacy.queue.confirm'),
      successMessage: t('privacy.queue.done'),
      run: () => erasure.mutateAsync(id),
    });
  }

  return (
    <DetailListScreen
      header={{ title: t('navigation.deletionRequests') }}
      query={query}
      renderItem={(request) => (
        <RequestCard
          request={request}
          isProcessing={erasure.isPending && erasure.variables === request.id}
          onProcess={() => confirmErasure(request)}
        />
      )}
      emptyState={{
        icon: 'shield-checkmark',
        title: t('privacy.queue.emptyTitle'),
        message: t('privacy.queue.emptyMessage'),
      }}
    >
      <Card>
        <TopicRow
          icon="timer"
          title={t('privacy.queue.heading')}
          text={t('privacy.queue.message')}
        />
      </Card>
    </DetailListScreen>
  );
}
