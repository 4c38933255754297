import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  ErrorBanner,
  Field,
  FormTextField,
  ProgressBar,
  RemovableFileRow,
  removeFileExtension,
} from '@/components';
import { showErrorToast } from '@/hooks/toast';
import { usePickDocuments } from '@/hooks/useFormFiles';

import type { UploadForm } from './uploadForm';
import type { FileStates } from './useBatchUpload';

export function UploadFilesCard({
  form: { control, setValue },
  fileStates,
}: {
  form: UploadForm;
  fileStates: FileStates;
}): ReactElement {
  const { t } = useTranslation();
  const pickDocuments = usePickDocuments();
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  const { errors, isSubmitting } = useFormState({ control });

  async function addFiles(): Promise<void> {
    const files = await pickDocuments({ multiple: true });
    if (files.length === 0) {
      return;
    }
    if (fields.length === 0) {
      // Files that are added to an empty list start a new batch, with its own notification.
      setValue('batchId', null);
    }
    append(
      files.map((file) => ({ file, title: removeFileExtension(file.fileName) })),
      { shouldFocus: false },
    );
  }

  return (
    <Card>
      <Field
        label={t('documents.upload.files')}
        hint={t('documents.fileHint')}
        error={(errors.entries?.root ?? errors.entries)?.message}
      >
        <Column gap="lg">
          {fields.map(({ id, file }, index) => {
            const { progress, refusal } = fileStates[file.id] ?? {};
            return (
              <Column key={id} gap="sm">
                <RemovableFileRow
                  file={file}
                  disabled={isSubmitting}
                  onRemove={() => remove(index)}
                />
                {progress !== undefined && (
                  <ProgressBar label={t('documents.uploading')} fraction={progress} />
                )}
                <ErrorBanner error={refusal} />
                <FormTextField
                  control={control}
                  name={`entries.${index}.title`}
                  label={t('documents.documentTitle')}
                  readOnly={isSubmitting}
                />
              </Column>
            );
          })}
          <Button
            variant="outline"
            icon="add"
            label={t(
              fields.length === 0 ? 'documents.upload.chooseFiles' : 'documents.upload.addFiles',
            )}
            disabled={isSubmitting}
            onPress={() => addFiles().catch(showErrorToast)}
          />
        </Column>
      </Field>
    </Card>
  );
}
