import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FolderSummary } from '@/api/types';
import { AppText, Badge, Card, Column, IconTile, Row } from '@/components';

import { FOLDER_APPEARANCES } from './folders';

// Above this text scale a folder's name does not fit half of the screen.
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

function FolderCard({
  summary: { folder, documentCount, newCount },
  isWide,
}: {
  summary: FolderSummary;
  isWide: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const labels = (
    <Column fill={isWide}>
      <AppText variant="bodyStrong">{t(`documents.folders.${folder}`)}</AppText>
      <AppText variant="caption" color="secondary">
        {t('documents.fileCount', { count: documentCount })}
      </AppText>
    </Column>
  );
  return (
    <Card
      gap="sm"
      style={isWide ? styles.wideCard : styles.card}
      onPress={() => router.push(`/documents/folders/${folder}`)}
    >
      <Row gap={isWide ? 'md' : 'xs'} justify="space-between">
        <IconTile {...FOLDER_APPEARANCES[folder]} />
        {isWide && labels}
        {newCount > 0 && (
          <Badge tone="primary" label={t('documents.newCount', { count: newCount })} />
        )}
      </Row>
      {!isWide && labels}
    </Card>
  );
}

export function FolderGrid({ folders }: { folders: FolderSummary[] }): ReactElement {
  const hasOneColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Row wrap gap="md" align="stretch">
      {folders.map((summary) => (
        <FolderCard
          key={summary.folder}
          summary={summary}
          isWide={hasOneColumn || summary.folder === 'other'}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  wideCard: { width: '100%' },
});
