import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { scheduleVisit } from '@/api/services/reports';
import type { Report } from '@/api/types';
import { FormDialog } from '@/components';
import { TimeRangeFields } from '@/features/calendar/TimeRangeFields';
import { useReportMutation } from '@/hooks/queries/reports';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';

const DEFAULT_DURATION_HOURS = 2;

const visitSchema = z
  .object({ startsAt: z.string(), endsAt: z.string() })
  .refine(({ startsAt, endsAt }) => dayjs(endsAt).isAfter(startsAt), {
    path: ['endsAt'],
    message: 'visit_ends_before_start',
  });

function createDefaults({ visitStartsAt, visitEndsAt }: Report): z.infer<typeof visitSchema> {
  const nextHour = dayjs().add(1, 'hour').startOf('hour');
  return {
    startsAt: visitStartsAt ?? nextHour.toISOString(),
    endsAt: visitEndsAt ?? nextHour.add(DEFAULT_DURATION_HOURS, 'hour').toISOString(),
  };
}

type VisitDialogProps = { report: Report; timeZone: string; onClose(): void };

export function VisitDialog({ report, timeZone, onClose }: VisitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useReportMutation(report.id, scheduleVisit);
  const form = useForm({
    resolver: zodResolver(visitSchema),
    defaultValues: createDefaults(report),
  });
  const submission = useSubmit(form, async (values) => {
    await mutateAsync(values);
    onClose();
    showToast(t('reports.visit.saved'));
  });

  return (
    <FormDialog
      icon="calendar"
      tone="accent"
      title={t('reports.visit.title')}
      message={t('reports.visit.message')}
      confirmLabel={t('common.save')}
      submission={submission}
      onCancel={onClose}
    >
      <TimeRangeFields
        control={form.control}
        timeZone={timeZone}
        startLabel={t('reports.visit.start')}
        endLabel={t('reports.visit.end')}
      />
    </FormDialog>
  );
}
