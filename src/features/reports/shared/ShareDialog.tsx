import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { shareReport } from '@/api/services/reports';
import type { Report, ReportSummary } from '@/api/types';
import { Button, DateTimeField, FormDialog, FormTextField } from '@/components';
import { useReportMutation } from '@/hooks/queries/reports';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { getCalendarDate, getDeviceTimeZone } from '@/i18n/formatters';
import { createTextSchema } from '@/utils/validation';

import { toLocalNoon } from './repairDate';

const shareSchema = z.object({
  title: createTextSchema(limits.ShareReportRequest.title),
  expectedRepairDate: z.string().nullable(),
});

type ShareDialogProps = { report: ReportSummary & Partial<Report>; onClose(): void };

/** Puts a common-area report on the board, or edits its card there. */
export function ShareDialog({ report, onClose }: ShareDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useReportMutation(report.id, shareReport);
  const isShared = report.sharedTitle !== null;
  const form = useForm({
    resolver: zodResolver(shareSchema),
    defaultValues: {
      title: report.sharedTitle ?? '',
      expectedRepairDate: report.expectedRepairDate ?? null,
    },
  });
  const { field: date, fieldState: dateState } = useController({
    control: form.control,
    name: 'expectedRepairDate',
  });
  const submission = useSubmit(form, async (values) => {
    await mutateAsync(values);
    onClose();
    showToast(t(isShared ? 'common.saved' : 'reports.share.done'));
  });

  return (
    <FormDialog
      icon="megaphone"
      title={t(isShared ? 'reports.share.editTitle' : 'reports.share.title')}
      message={t('reports.share.message')}
      confirmLabel={t(isShared ? 'common.save' : 'reports.share.confirm')}
      cancelLabel={t(isShared ? 'common.cancel' : 'common.notNow')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('reports.share.titleLabel')}
        placeholder={t('reports.share.titlePlaceholder')}
        enterKeyHint="done"
      />
      <DateTimeField
        label={t('reports.share.dateLabel')}
        modes={['date']}
        timeZone={getDeviceTimeZone()}
        minimumDate={new Date()}
        value={date.value && toLocalNoon(date.value)}
        error={dateState.error?.message}
        onChange={(instant) => date.onChange(getCalendarDate(instant))}
      />
      {date.value !== null && (
        <Button
          compact
          variant="text"
          label={t('reports.share.clearDate')}
          onPress={() => date.onChange(null)}
        />
      )}
    </FormDialog>
  );
}
