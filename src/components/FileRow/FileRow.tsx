import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedFile, RemoteFile } from '@/hooks/queries/cachedFiles';
import { formatFileSize, joinCaption } from '@/i18n/formatters';
import type { Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Badge } from '../Badge/Badge';
import { Card } from '../Card/Card';
import { Chevron, type IconName } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { IconTile } from '../IconTile/IconTile';
import { Column, Row } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { Touchable } from '../Touchable/Touchable';

type FileInfo = Pick<RemoteFile, 'fileName' | 'mimeType' | 'sizeBytes'>;

const EXTENSION_PATTERN = /\.([a-z]\w{0,4})$/i;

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
  return joinCaption(
    EXTENSION_PATTERN.exec(fileName)?.[1]?.toUpperCase(),
    formatFileSize(sizeBytes),
  );
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '') || fileName;
}

type FileRowProps = {
  file: FileInfo;
  /** The result of useCachedFile. */
  cachedFile: CachedFile;
  title?: string;
  detail?: string;
  badge?: ReactNode;
  /** A button beside the row, such as a menu. */
  action?: ReactNode;
};

/** A card that opens a file in the system viewer, and shows its download and its saved state. */
export function FileRow({
  file,
  cachedFile,
  title = removeFileExtension(file.fileName),
  detail,
  badge,
  action,
}: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const { isSaved, progress, openFile } = cachedFile;
  return (
    <Card>
      <Row gap="xs">
        <Column fill>
          <Touchable aria-busy={progress !== null} onPress={openFile}>
            <Row gap="md">
              <IconTile {...getFileAppearance(file)} />
              <Column fill gap="xs">
                <Column>
                  <AppText variant="bodyStrong">{title}</AppText>
                  <AppText variant="caption" color="secondary">
                    {joinCaption(describeFile(file), detail)}
                  </AppText>
                </Column>
                {(isSaved || Boolean(badge)) && (
                  <Row wrap gap="xs">
                    {badge}
                    {isSaved && <Badge icon="checkmark" tone="success" label={t('common.saved')} />}
                  </Row>
                )}
              </Column>
              {!action && <Chevron />}
            </Row>
          </Touchable>
        </Column>
        {action}
      </Row>
      {progress !== null && <ProgressBar label={t('common.downloading')} fraction={progress} />}
    </Card>
  );
}

type RemovableFileRowProps = { file: FileInfo; disabled?: boolean; onRemove(): void };

/** A file that was chosen in a form. */
export function RemovableFileRow({
  file,
  disabled,
  onRemove,
}: RemovableFileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...getFileAppearance(file)}
      title={file.fileName}
      subtitle={describeFile(file)}
      trailing={
        <IconButton
          icon="close"
          label={t('common.removeFile', { fileName: file.fileName })}
          disabled={disabled}
          onPress={onRemove}
        />
      }
    />
  );
}
