import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadMedia } from '@/api/services/media';
import type { Document } from '@/api/types';
import { ErrorBanner, ListRow, ProgressBar, useConfirm } from '@/components';
import { useAdapters } from '@/context/runtime';
import { useUpdateDocument } from '@/hooks/queries/documents';
import { showToast } from '@/hooks/toast';
import { usePickDocuments } from '@/hooks/useFormFiles';

import { useAudienceLabel } from './useAudienceLabel';

export function ReplaceFileRow({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const pickDocuments = usePickDocuments();
  const requestConfirmation = useConfirm();
  const updateDocument = useUpdateDocument(document.id).mutateAsync;
  const audience = useAudienceLabel(document);
  const [progress, setProgress] = useState<number | null>(null);

  async function replaceFile(): Promise<void> {
    const [file] = await pickDocuments({ multiple: false });
    if (!file) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      icon: 'swap-horizontal',
      tone: 'warning',
      title: t('documents.manage.replaceTitle'),
      message: t('documents.manage.replaceMessage', { fileName: file.fileName, audience }),
      confirmLabel: t('documents.manage.replaceConfirm'),
    });
    if (isConfirmed) {
      setProgress(0);
      const { key } = await uploadMedia(fileStorage, file, 'document', setProgress);
      await updateDocument({ fileKey: key });
      showToast(t('documents.manage.replaced'));
    }
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: replaceFile,
    onSettled: () => setProgress(null),
  });
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t('documents.manage.replace')}
        onPress={() => !isPending && mutate()}
      />
      {progress !== null && <ProgressBar label={t('documents.uploading')} fraction={progress} />}
      <ErrorBanner error={error} />
    </>
  );
}
