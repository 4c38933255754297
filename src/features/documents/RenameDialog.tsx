import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import type { Document } from '@/api/types';
import { FormDialog, FormTextField } from '@/components';
import { useUpdateDocument } from '@/hooks/queries/documents';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

const renameSchema = z.object({ title: createTextSchema(limits.UpdateDocumentRequest.title) });

export function RenameDialog({
  document,
  onClose,
}: {
  document: Document;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const updateDocument = useUpdateDocument();
  const form = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { title: document.title },
  });
  const submission = useSubmit(form, async (values) => {
    await updateDocument(document.id, values);
    onClose();
    showToast(t('documents.manage.renamed'));
  });
  return (
    <FormDialog
      icon="pencil"
      title={t('documents.manage.rename')}
      confirmLabel={t('common.save')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('documents.documentTitle')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormDialog>
  );
}
