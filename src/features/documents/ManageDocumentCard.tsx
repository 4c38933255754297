import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document, DocumentFolder } from '@/api/types';
import { Card, goBack, ListRow, SelectSheet, useConfirmedAction } from '@/components';
import { useDeleteDocument, useUpdateDocument } from '@/hooks/queries/documents';
import { showErrorToast, showToast } from '@/hooks/toast';

import { listFolderOptions } from './folders';
import { RenameDialog } from './RenameDialog';
import { ReplaceFileRow } from './ReplaceFileRow';

export function ManageDocumentCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);
  const updateDocument = useUpdateDocument();
  const deleteDocument = useDeleteDocument();
  const [openPrompt, setOpenPrompt] = useState<'rename' | 'move' | null>(null);

  async function moveDocument(folder: DocumentFolder): Promise<void> {
    await updateDocument(document.id, { folder });
    showToast(t('documents.manage.moved', { folder: t(`documents.folders.${folder}`) }));
  }

  function confirmDeletion(): Promise<void> {
    return confirmAndRun({
      icon: 'trash',
      title: t('documents.manage.deleteTitle'),
      message: t('documents.manage.deleteMessage', { title: document.title }),
      confirmLabel: t('common.delete'),
      successMessage: t('documents.manage.deleted'),
      run: () => deleteDocument(document.id).then(goBack),
    });
  }

  return (
    <Card>
      <ListRow
        icon="pencil"
        title={t('documents.manage.rename')}
        onPress={() => setOpenPrompt('rename')}
      />
      <ListRow
        icon="folder-open"
        title={t('documents.manage.move')}
        onPress={() => setOpenPrompt('move')}
      />
      <ReplaceFileRow document={document} />
      <ListRow icon="trash" tone="danger" title={t('common.delete')} onPress={confirmDeletion} />
      {openPrompt === 'rename' && (
        <RenameDialog document={document} onClose={() => setOpenPrompt(null)} />
      )}
      <SelectSheet
        visible={openPrompt === 'move'}
        title={t('documents.manage.move')}
        options={listFolderOptions(t)}
        value={document.folder}
        onChange={(folder) => moveDocument(folder).catch(showErrorToast)}
        onClose={() => setOpenPrompt(null)}
      />
    </Card>
  );
}
