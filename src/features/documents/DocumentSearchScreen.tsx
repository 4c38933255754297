import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailListScreen, SearchField } from '@/components';
import { useDocuments } from '@/hooks/queries/documents';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { DocumentRow } from './DocumentRow';

export function DocumentSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const building = useActiveBuilding();
  const [searchText, setSearchText] = useState('');
  return (
    <DetailListScreen
      header={{ title: t('documents.allDocuments'), subtitle: building.name }}
      query={useDocuments({ buildingId: building.id, q: searchText || undefined })}
      searchText={searchText}
      renderItem={(document) => <DocumentRow key={document.id} document={document} />}
      offlineMessage={t('documents.offline')}
      emptyState={{
        icon: 'folder-open',
        title: t('documents.empty.title'),
        message: t('documents.empty.message'),
      }}
    >
      <SearchField autoFocus placeholder={t('documents.searchByTitle')} onSearch={setSearchText} />
    </DetailListScreen>
  );
}
