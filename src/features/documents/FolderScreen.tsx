import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailListScreen } from '@/components';
import { useDocuments } from '@/hooks/queries/documents';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { DocumentRow } from './DocumentRow';
import { FOLDER_APPEARANCES, parseFolder } from './folders';

export function FolderScreen(): ReactElement {
  const { t } = useTranslation();
  const folder = parseFolder(useLocalSearchParams<{ folder: string }>().folder) ?? 'other';
  const building = useActiveBuilding();
  return (
    <DetailListScreen
      header={{ title: t(`documents.folders.${folder}`), subtitle: building.name }}
      query={useDocuments({ buildingId: building.id, folder })}
      renderItem={(document) => <DocumentRow key={document.id} document={document} />}
      offlineMessage={t('documents.offline')}
      emptyState={{
        icon: FOLDER_APPEARANCES[folder].icon,
        title: t('documents.empty.title'),
        message: t(
          building.isPropertyManager
            ? 'documents.empty.managerMessage'
            : 'documents.empty.folderMessage',
        ),
      }}
      floatingAction={
        building.isPropertyManager && {
          icon: 'cloud-upload-outline',
          label: t('documents.upload.title'),
          onPress: () => router.push({ pathname: '/documents/upload', params: { folder } }),
        }
      }
    />
  );
}
