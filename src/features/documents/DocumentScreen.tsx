import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { Document } from '@/api/types';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  describeFile,
  DetailScreen,
  getFileAppearance,
  IconTile,
  ListRow,
  OfflineBanner,
  ProgressBar,
  QueryContent,
  Row,
} from '@/components';
import { useDocument } from '@/hooks/queries/documents';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDate } from '@/i18n/formatters';
import { updateSettings } from '@/redux/slices/settings';

import { FOLDER_APPEARANCES } from './folders';
import { ManageDocumentCard } from './ManageDocumentCard';
import { useAudienceLabel } from './useAudienceLabel';
import { useDocumentFile } from './useDocumentFile';

function FileCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, progress, openFile, shareFile } = useDocumentFile(document);
  return (
    <Card>
      <Row gap="md">
        <IconTile {...getFileAppearance(document)} size={56} />
        <Column fill>
          <AppText role="heading" variant="titleMedium">
            {document.title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('documents.uploadedOn', { date: formatDate(document.uploadedAt) })}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <Badge label={describeFile(document)} />
        {document.isNew && <Badge tone="primary" label={t('documents.new')} />}
        {isSaved && <Badge icon="checkmark" tone="success" label={t('common.saved')} />}
      </Row>
      {progress !== null && <ProgressBar label={t('common.downloading')} fraction={progress} />}
      <Row wrap>
        <Button
          grow
          icon="open-outline"
          label={t('documents.open')}
          disabled={progress !== null}
          onPress={openFile}
        />
        <Button
          grow
          variant="outline"
          icon="share-outline"
          label={t('common.share')}
          disabled={progress !== null}
          onPress={shareFile}
        />
      </Row>
    </Card>
  );
}

function MetadataCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function openFolder(): void {
    // A notification can open a document of another building than the active one.
    dispatch(updateSettings({ activeBuildingId: document.buildingId }));
    router.dismissTo(`/documents/folders/${document.folder}`);
  }

  return (
    <Card>
      <ListRow
        {...FOLDER_APPEARANCES[document.folder]}
        title={t(`documents.folders.${document.folder}`)}
        subtitle={t('documents.folder')}
        onPress={openFolder}
      />
      <ListRow
        icon="eye"
        tone="neutral"
        title={useAudienceLabel(document)}
        subtitle={t('documents.visibility')}
      />
    </Card>
  );
}

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDocument(id);
  const building = useMemberBuilding(query.data?.buildingId);
  useMarkTargetRead(id);

  return (
    <DetailScreen
      title={t('documents.document')}
      subtitle={building?.name}
      onRefresh={query.refetch}
    >
      <OfflineBanner message={t('documents.offline')} />
      <QueryContent query={query} unavailableMessage={t('documents.unavailable')}>
        {(document) => (
          <>
            <FileCard document={document} />
            <MetadataCard document={document} />
            {building?.isPropertyManager && <ManageDocumentCard document={document} />}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
