import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadMedia } from '@/api/services/media';
import type { Document } from '@/api/types';
import {
  AppText,
  Button,
  Column,
  describeFile,
  ErrorBanner,
  getFileAppearance,
  ListRow,
  ProgressBar,
  Sheet,
} from '@/components';
import { useAdapters } from '@/context/runtime';
import { useUpdateDocument } from '@/hooks/queries/documents';
import { showErrorToast, showToast } from '@/hooks/toast';
import { usePickDocuments } from '@/hooks/useFormFiles';
import type { LocalFile } from '@/services/localFiles';

import { useAudienceLabel } from './useAudienceLabel';

type ReplaceFileSheetProps = {
  document: Document;
  file: LocalFile;
  onConfirm(): void;
  onClose(): void;
};

// Not a Dialog: iOS refuses to present a native modal while the document picker is still closing,
// and React Native's Modal does not retry.
function ReplaceFileSheet({
  document,
  file,
  onConfirm,
  onClose,
}: ReplaceFileSheetProps): ReactElement {
  const { t } = useTranslation();
  const audience = useAudienceLabel(document);

  return (
    <Sheet visible title={t('documents.manage.replaceTitle')} onClose={onClose}>
      <Column gap="lg">
        <ListRow {...getFileAppearance(file)} title={file.fileName} subtitle={describeFile(file)} />
        <AppText color="secondary">
          {t('documents.manage.replaceMessage', { title: document.title, audience })}
        </AppText>
        <Button
          label={t('documents.manage.replaceConfirm')}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </Column>
    </Sheet>
  );
}

export function ReplaceFileRow({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const pickDocuments = usePickDocuments();
  const updateDocument = useUpdateDocument();
  const [pickedFile, setPickedFile] = useState<LocalFile>();
  const [progress, setProgress] = useState(0);

  const {
    mutate: replaceFile,
    isPending,
    error,
  } = useMutation({
    async mutationFn(file: LocalFile) {
      const { key } = await uploadMedia(fileStorage, file, 'document', setProgress);
      await updateDocument(document.id, { fileKey: key });
    },
    onSuccess: () => showToast(t('documents.manage.replaced')),
    onSettled: () => setProgress(0),
  });

  const chooseFile = (): Promise<void> =>
    pickDocuments({ multiple: false }).then(([file]) => setPickedFile(file), showErrorToast);

  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t('documents.manage.replace')}
        onPress={isPending ? undefined : chooseFile}
      />
      {isPending && <ProgressBar label={t('documents.uploading')} fraction={progress} />}
      <ErrorBanner error={error} />
      {pickedFile && (
        <ReplaceFileSheet
          document={document}
          file={pickedFile}
          onConfirm={() => replaceFile(pickedFile)}
          onClose={() => setPickedFile(undefined)}
        />
      )}
    </>
  );
}
