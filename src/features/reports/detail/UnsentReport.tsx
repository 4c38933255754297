import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Banner, Button, DetailScreen, goBack } from '@/components';
import { EmergencyContacts } from '@/features/buildings/EmergencyContacts';
import { useOutbox } from '@/hooks/useOutbox';
import { joinCaption } from '@/i18n/formatters';
import { deleteDraft } from '@/redux/slices/drafts';
import type { OutboxEntry } from '@/redux/slices/outbox';

import { getReportDraftKey } from '../form/reportForm';
import { DescriptionCard } from './DescriptionCard';
import { RefusalCard } from './RefusalCard';

export function UnsentReport({ entry }: { entry: OutboxEntry<'createReport'> }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { retryEntry } = useOutbox();
  const { clientId, userId, payload, photos, photoKeys, status } = entry;

  function closeScreen(): void {
    goBack();
    dispatch(deleteDraft({ userId, key: getReportDraftKey(clientId) }));
  }

  return (
    <DetailScreen
      title={t('reports.unsentTitle')}
      subtitle={joinCaption(t(`reports.categories.${payload.category}`), payload.location)}
    >
      <DescriptionCard
        status={status === 'refused' ? 'refused' : 'pending'}
        urgent={payload.urgent}
        description={payload.description}
        photos={photos}
        createdAt={entry.createdAt}
      />
      {payload.urgent && (
        <Banner
          icon="warning"
          tone="danger"
          message={t('reports.outbox.notReceived')}
          detail={t('reports.outbox.notReceivedHint')}
        />
      )}
      {status === 'refused' && (
        <RefusalCard
          entry={entry}
          title={t('reports.outbox.reportRefused')}
          onEdit={() => router.push({ pathname: '/reports/new', params: { clientId } })}
          onDiscard={closeScreen}
        />
      )}
      {payload.urgent && <EmergencyContacts buildingId={payload.buildingId} />}
      {status === 'pending' && (
        <Banner
          icon="cloud-upload-outline"
          message={t('reports.outbox.sendingReport')}
          detail={
            photoKeys.length < photos.length
              ? t('common.photoPosition', { number: photoKeys.length + 1, total: photos.length })
              : undefined
          }
        />
      )}
      {status === 'failed' && (
        <>
          <Banner
            icon="cloud-offline-outline"
            tone="warning"
            message={t('reports.outbox.savedOnPhone')}
            detail={t('reports.outbox.savedOnPhoneHint')}
          />
          <Button
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retryEntry(clientId)}
          />
        </>
      )}
    </DetailScreen>
  );
}
