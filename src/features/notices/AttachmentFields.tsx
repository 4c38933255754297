import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Field, PhotoField, RemovableFileRow } from '@/components';
import { showErrorToast } from '@/hooks/toast';
import { usePickDocuments } from '@/hooks/useFormFiles';

import { MAX_ATTACHMENT_COUNT, type NoticeFieldsProps } from './noticeForm';

export function AttachmentFields({ form: { control } }: NoticeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const pickDocuments = usePickDocuments();
  const { value: photos, onChange: setPhotos } = useController({ control, name: 'photos' }).field;
  const {
    field: { value: files, onChange: setFiles },
    fieldState,
  } = useController({ control, name: 'files' });

  async function addFiles(): Promise<void> {
    setFiles([...files, ...(await pickDocuments({ multiple: true }))]);
  }

  return (
    <Card gap="lg">
      <PhotoField
        photos={photos}
        onChange={setPhotos}
        maxCount={MAX_ATTACHMENT_COUNT - files.length}
      />
      <Field
        label={t('notices.form.files')}
        hint={t('documents.fileHint')}
        error={fieldState.error?.message}
      >
        {files.map((file) => (
          <RemovableFileRow
            key={'key' in file ? file.key : file.id}
            file={file}
            onRemove={() => setFiles(files.filter((other) => other !== file))}
          />
        ))}
        <Button
          compact
          variant="outline"
          icon="attach"
          label={t('notices.form.addFile')}
          disabled={photos.length + files.length >= MAX_ATTACHMENT_COUNT}
          onPress={() => addFiles().catch(showErrorToast)}
        />
      </Field>
    </Card>
  );
}
