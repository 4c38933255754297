import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { FormDialog, FormTextField, RemovablePhotos, Row } from '@/components';
import { localFileSchema } from '@/hooks/useFormFiles';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import { useSubmit } from '@/hooks/useSubmit';
import type { OutboxEntry } from '@/redux/slices/outbox';
import { createTextSchema } from '@/utils/validation';

import { RefusalCard } from '../detail/RefusalCard';

type CommentEntry = OutboxEntry<'createReportComment'>;

const commentSchema = z
  .object({
    text: createTextSchema(limits.CreateReportCommentRequest.text),
    photos: z.array(localFileSchema),
  })
  .refine(({ text, photos }) => text !== '' || photos.length > 0, {
    path: ['text'],
    message: 'required',
  });

function EditCommentDialog({
  entry,
  onClose,
}: {
  entry: CommentEntry;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { enqueueEntry } = useOutbox();
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: { text: entry.payload.text, photos: entry.photos },
  });
  const { field: photosField } = useController({ control: form.control, name: 'photos' });
  const submission = useSubmit(form, ({ text, photos }) => {
    onClose();
    return enqueueEntry({ ...entry, payload: { ...entry.payload, text }, photos });
  });

  return (
    <FormDialog
      icon="chatbubble"
      title={t('reports.comments.editTitle')}
      confirmLabel={t('reports.comments.sendAgain')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('reports.comments.label')}
        multiline
      />
      {photosField.value.length > 0 && (
        <Row wrap>
          <RemovablePhotos photos={photosField.value} onChange={photosField.onChange} />
        </Row>
      )}
    </FormDialog>
  );
}

export function RefusedComments({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const [editedEntry, setEditedEntry] = useState<CommentEntry | null>(null);
  const entries = useOutboxEntries('createReportComment', reportId).filter(
    (entry) => entry.status === 'refused',
  );
  return (
    <>
      {entries.map((entry) => (
        <RefusalCard
          key={entry.clientId}
          entry={entry}
          title={t('reports.outbox.commentRefused')}
          text={entry.payload.text}
          onEdit={() => setEditedEntry(entry)}
        />
      ))}
      {editedEntry && (
        <EditCommentDialog entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
