import { orderBy, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  DetailScreen,
  EmptyState,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  SectionHeader,
  useConfirmedAction,
} from '@/components';
import { useCachedFiles, useClearFileCache } from '@/hooks/queries/cachedFiles';
import { showErrorToast } from '@/hooks/toast';
import { formatFileSize } from '@/i18n/formatters';
import type { StoredFile } from '@/services/fileStorage';

const LARGEST_FILE_COUNT = 10;

function StorageUsage({ files }: { files: StoredFile[] }): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun, isPending } = useConfirmedAction(showErrorToast);
  const clearFileCache = useClearFileCache();

  function confirmClearing(): Promise<void> {
    return confirmAndRun({
      icon: 'trash',
      title: t('documents.storage.clearTitle'),
      message: t('documents.storage.clearMessage'),
      confirmLabel: t('documents.storage.clearConfirm'),
      successMessage: t('documents.storage.cleared'),
      run: clearFileCache,
    });
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="phone-portrait" size={56} />
          <Column fill>
            <AppText variant="headline">
              {formatFileSize(sumBy(files, (file) => file.sizeBytes))}
            </AppText>
            <AppText color="secondary">
              {t('documents.storage.fileCount', { count: files.length })}
            </AppText>
          </Column>
        </Row>
        <AppText color="secondary">{t('documents.savingHint')}</AppText>
        <Button
          variant="dangerOutline"
          label={t('documents.storage.clear')}
          loading={isPending}
          onPress={confirmClearing}
        />
      </Card>
      <SectionHeader title={t('documents.storage.largestFiles')} />
      <Card>
        {orderBy(files, ['sizeBytes'], ['desc'])
          .slice(0, LARGEST_FILE_COUNT)
          .map(({ path, sizeBytes }) => (
            <ListRow
              key={path}
              icon="document-text"
              title={path.slice(path.lastIndexOf('/') + 1)}
              subtitle={formatFileSize(sizeBytes)}
            />
          ))}
      </Card>
    </>
  );
}

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('documents.storage.title')}>
      <QueryContent query={useCachedFiles()}>
        {(files) =>
          files.length > 0 ? (
            <StorageUsage files={files} />
          ) : (
            <EmptyState
              icon="cloud-download"
              title={t('documents.storage.emptyTitle')}
              message={t('documents.savingHint')}
            />
          )
        }
      </QueryContent>
    </DetailScreen>
  );
}
