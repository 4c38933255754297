import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components';
import { useDocumentOverview } from '@/hooks/queries/documents';

export function DocumentsTile({ buildingId }: { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const folders = useDocumentOverview(buildingId).data?.folders;
  const newCount = sumBy(folders ?? [], (folder) => folder.newCount);
  const documentCount = sumBy(folders ?? [], (folder) => folder.documentCount);
  const summary =
    newCount > 0
      ? t('documents.newCount', { count: newCount })
      : t('documents.tileCount', { count: documentCount });
  return (
    <StatTile
      icon="folder-open-outline"
      tone="primary"
      label={t('documents.title')}
      value={folders ? summary : '–'}
      onPress={() => router.push('/documents')}
    />
  );
}
