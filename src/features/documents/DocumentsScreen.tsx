import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentOverview } from '@/api/types';
import {
  Banner,
  Button,
  DetailScreen,
  EmptyState,
  OfflineBanner,
  QueryContent,
  SectionHeader,
} from '@/components';
import { useDocumentOverview } from '@/hooks/queries/documents';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { DocumentRow } from './DocumentRow';
import { FolderGrid } from './FolderGrid';

function Overview({ folders, recentlyOpened }: DocumentOverview): ReactElement {
  const { t } = useTranslation();
  const { isPropertyManager } = useActiveBuilding();
  if (folders.every(({ documentCount }) => documentCount === 0)) {
    return (
      <EmptyState
        icon="folder-open"
        title={t('documents.empty.title')}
        message={t(
          isPropertyManager ? 'documents.empty.managerMessage' : 'documents.empty.message',
        )}
      />
    );
  }
  return (
    <>
      <FolderGrid folders={folders} />
      <SectionHeader title={t('documents.recentlyOpened')} />
      {recentlyOpened.length === 0 && (
        <Banner icon="cloud-download-outline" message={t('documents.savingHint')} />
      )}
      {recentlyOpened.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </>
  );
}

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const building = useActiveBuilding();
  const query = useDocumentOverview(building.id);
  return (
    <DetailScreen
      title={t('documents.title')}
      subtitle={building.name}
      action={{
        icon: 'search-outline',
        label: t('documents.search'),
        onPress: () => router.push('/documents/search'),
      }}
      onRefresh={query.refetch}
      footer={
        building.isPropertyManager && (
          <Button
            icon="cloud-upload-outline"
            label={t('documents.upload.open')}
            onPress={() => router.push('/documents/upload')}
          />
        )
      }
    >
      <OfflineBanner message={t('documents.offline')} />
      <QueryContent query={query}>{(overview) => <Overview {...overview} />}</QueryContent>
    </DetailScreen>
  );
}
