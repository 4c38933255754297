import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { scheduleVisit } from '@/api/services/reports';
import type { Report } from '@/api/types';
import { DateTimeField, Dialog, ErrorBanner } from '@/components';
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
  const { field: start, fieldState: startState } = useController({
    control: form.control,
    name: 'startsAt',
  });
  const { field: end, fieldState: endState } = useController({
    control: form.control,
    name: 'endsAt',
  });
  const submission = useSubmit(form, async (values) => {
    await mutateAsync(values);
    onClose();
    showToast(t('reports.visit.saved'));
  });

  function moveVisit(startsAt: string): void {
    const durationMs = dayjs(end.value).diff(start.value);
    start.onChange(startsAt);
    if (durationMs > 0) {
      end.onChange(dayjs(startsAt).add(durationMs).toISOString());
    }
  }

  return (
    <Dialog
      icon="calendar"
      tone="accent"
      title={t('reports.visit.title')}
      message={t('reports.visit.message')}
      confirmLabel={t('common.save')}
      loading={submission.isSubmitting}
      onConfirm={submission.submit}
      onCancel={onClose}
    >
      <DateTimeField
        label={t('reports.visit.start')}
        timeZone={timeZone}
        minimumDate={new Date()}
        value={start.value}
        error={startState.error?.message}
        onChange={moveVisit}
      />
      <DateTimeField
        label={t('reports.visit.end')}
        timeZone={timeZone}
        minimumDate={new Date(start.value)}
        value={end.value}
        error={endState.error?.message}
        onChange={end.onChange}
      />
      <ErrorBanner error={submission.error} />
    </Dialog>
  );
}
