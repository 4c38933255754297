import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DATA_EXPORT_PATH } from '@/api/services/privacy';
import { ListRow } from '@/components';
import { useShareGeneratedFile } from '@/hooks/queries/cachedFiles';
import { getCalendarDate } from '@/i18n/formatters';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { shareFile, isPending } = useShareGeneratedFile();

  function shareExport(): void {
    const fileName = t('privacy.export.fileName', { date: getCalendarDate(new Date()) });
    shareFile({ url: DATA_EXPORT_PATH, fileName, mimeType: 'application/zip' });
  }

  return (
    <ListRow
      icon="download"
      tone="success"
      title={t('privacy.export.action')}
      subtitle={t('privacy.export.hint')}
      trailing={isPending ? <ActivityIndicator aria-label={t('common.downloading')} /> : undefined}
      onPress={isPending ? undefined : shareExport}
    />
  );
}
