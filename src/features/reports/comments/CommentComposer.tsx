import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import type { Report } from '@/api/types';
import { ChipGroup, Composer, type ComposedMessage } from '@/components';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { useOutbox } from '@/hooks/useOutbox';

const audienceSchema = z.object({ internal: z.boolean() });

type CommentComposerProps = { report: Report; onEnqueue(): void };

export function CommentComposer({ report, onEnqueue }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const { enqueueEntry } = useOutbox();
  const isStaff = useMemberBuilding(report.buildingId)?.isStaff ?? false;
  // Stored like the text, so that a restored internal draft is not sent to the reporter.
  const { form, clearDraft } = useDraftForm({
    key: `reportCommentAudience:${report.id}`,
    schema: audienceSchema,
    createDefaults: () => ({ internal: false }),
  });
  const { field } = useController({ control: form.control, name: 'internal' });
  const internal = isStaff && field.value;

  async function enqueueComment({ clientId, text, photos }: ComposedMessage): Promise<void> {
    await enqueueEntry({
      kind: 'createReportComment',
      clientId,
      orderingKey: report.id,
      payload: { reportId: report.id, text, internal },
      photos,
    });
    onEnqueue();
  }

  return (
    <>
      {isStaff && (
        <ChipGroup
          label={t('reports.comments.audience')}
          options={[
            { value: false, label: t('reports.comments.toReporter'), icon: 'chatbubble-outline' },
            { value: true, label: t('reports.comments.internal'), icon: 'lock-closed' },
          ]}
          value={internal}
          onChange={(isInternal) => (isInternal ? field.onChange(true) : clearDraft())}
        />
      )}
      <Composer
        draftKey={`reportComment:${report.id}`}
        placeholder={t(
          internal ? 'reports.comments.internalPlaceholder' : 'reports.comments.placeholder',
        )}
        limits={limits.CreateReportCommentRequest}
        onSend={enqueueComment}
      />
    </>
  );
}
