import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { FormDialog, FormTextField } from '@/components';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

import { STATUS_APPEARANCES } from '../appearance';
import type { TargetStatus } from './statusRules';

type StatusNoteDialogProps = {
  status: TargetStatus;
  initialNote?: string;
  onSubmit(status: TargetStatus, note: string): Promise<void>;
  onClose(): void;
};

export function StatusNoteDialog({
  status,
  initialNote = '',
  onSubmit,
  onClose,
}: StatusNoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const isRejection = status === 'rejected';
  const noteSchema = createTextSchema({
    ...limits.ChangeReportStatusRequest.note,
    minLength: isRejection ? 1 : 0,
  });
  const form = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: initialNote },
  });
  const submission = useSubmit(form, ({ note }) => {
    onClose();
    return onSubmit(status, note);
  });

  return (
    <FormDialog
      {...STATUS_APPEARANCES[status]}
      {...(isRejection && { tone: 'danger' })}
      title={t(isRejection ? 'reports.note.rejectTitle' : 'reports.note.title')}
      message={t('reports.note.message')}
      confirmLabel={t(`reports.statusActions.${status}`)}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t(isRejection ? 'reports.note.reason' : 'reports.note.label')}
        multiline
      />
    </FormDialog>
  );
}
