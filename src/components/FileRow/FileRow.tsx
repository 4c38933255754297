import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedFile, RemoteFile } from '@/hooks/queries/cachedFiles';
import { formatFileSize, joinCaption } from '@/i18n/formatters';
import type { Tone } from '@/theme';

import { Badge } from '../Badge/Badge';
import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { ProgressBar } from '../ProgressBar/ProgressBar';

type FileInfo = Pick<RemoteFile, 'fileName' | 'mimeType' | 'sizeBytes'>;

export function getFileAppearance({ mimeType }: FileInfo): { icon: IconName; tone: Tone } {
  if (mimeType.startsWith('image/')) {
    return { icon: 'image', tone: 'accent' };
  }
  if (/spreadsheet|excel|csv/.test(mimeType)) {
    return { icon: 'grid', tone: 'success' };
  }
  return { icon: 'document-text', tone: mimeType === 'application/pdf' ? 'danger' : 'primary' };
}

/** "PDF · 184 kB" */
export function describeFile({ fileName, sizeBytes }: FileInfo): string {
  return joinCaption(/\.(\w{1,5})$/.exec(fileName)?.[1]?.toUpperCase(), formatFileSize(sizeBytes));
}

type FileRowProps = {
  file: FileInfo;
  /** The result of useCachedFile. */
  cachedFile: CachedFile;
  title?: string;
  detail?: string;
  /** A button beside the row, such as a menu. */
  action?: ReactNode;
};

/** A card that opens a file in the system viewer, and shows its download and its saved state. */
export function FileRow({
  file,
  cachedFile,
  title = file.fileName,
  detail,
  action,
}: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const { isSaved, progress, openFile } = cachedFile;
  return (
    <Card>
      <Row gap="xs">
        <Column fill>
          <ListRow
            {...getFileAppearance(file)}
            title={title}
            subtitle={joinCaption(describeFile(file), detail)}
            trailing={
              isSaved ? (
                <Badge icon="checkmark" tone="success" label={t('common.saved')} />
              ) : undefined
            }
            onPress={progress === null ? openFile : undefined}
          />
        </Column>
        {action}
      </Row>
      {progress !== null && <ProgressBar label={t('common.downloading')} fraction={progress} />}
    </Card>
  );
}
