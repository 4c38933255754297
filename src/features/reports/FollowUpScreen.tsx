import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { submitReportFeedback } from '@/api/services/reports';
import {
  Card,
  DraftScreen,
  FormTextField,
  ListRow,
  OfflineBanner,
  PhotoField,
  SubmitButton,
} from '@/components';
import { useReport, useReportMutation } from '@/hooks/queries/reports';
import { showToast } from '@/hooks/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { localFileSchema, useUploadPhotos } from '@/hooks/useFormFiles';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

const { description: descriptionLimits, photoKeys: photoLimits } = limits.ReportFeedbackRequest;

const followUpSchema = z.object({
  clientId: z.string(),
  description: createTextSchema(descriptionLimits),
  photos: z.array(localFileSchema),
});

/** Says that a resolved report is not fixed, which creates a linked report. */
export function FollowUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useReport(id).data;
  const uploadPhotos = useUploadPhotos();
  const { mutateAsync: sendFeedback } = useReportMutation(id, submitReportFeedback);
  const draft = useDraftForm({
    key: `reportFollowUp:${id}`,
    schema: followUpSchema,
    createDefaults: () => ({ clientId: randomUUID(), description: '', photos: [] }),
  });
  const { field: photos } = useController({ control: draft.form.control, name: 'photos' });

  const submission = useSubmit(draft.form, async ({ clientId, description }) => {
    const photoKeys = await uploadPhotos(photos.value);
    const { followUp } = await sendFeedback({ clientId, fixed: false, description, photoKeys });
    router.replace(`/reports/${followUp?.id ?? id}`);
    draft.clearDraft();
    showToast(t('reports.sent'));
  });

  return (
    <DraftScreen
      title={t('reports.feedback.notFixed')}
      subtitle={report && t('reports.numberedTitle', { number: report.number })}
      draft={draft}
      footer={<SubmitButton label={t('reports.followUp.submit')} submission={submission} />}
    >
      <Card>
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('reports.followUp.introTitle')}
          subtitle={t('reports.followUp.introMessage')}
        />
      </Card>
      <OfflineBanner message={t('reports.followUp.offline')} />
      <FormTextField
        control={draft.form.control}
        name="description"
        label={t('reports.followUp.description')}
        counterLimit={descriptionLimits.maxLength}
        multiline
      />
      <PhotoField
        photos={photos.value}
        maxCount={photoLimits.maxItems}
        onChange={photos.onChange}
      />
    </DraftScreen>
  );
}
