import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components';

import type { NoticeFieldsProps } from './noticeForm';

const DEFAULT_DURATION_MINUTES = 60;

/** Renders nothing unless the type is "appointment". */
export function AppointmentFields({
  form: { control },
  timeZone,
}: NoticeFieldsProps & { timeZone: string }): ReactElement | null {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  if (useWatch({ control, name: 'type' }) !== 'appointment') {
    return null;
  }

  /** Moves the end with the start, so that the duration is kept. */
  function changeStart(startsAt: string): void {
    const durationMinutes = dayjs(end.field.value).diff(start.field.value, 'minute');
    const endsAt = dayjs(startsAt).add(
      durationMinutes > 0 ? durationMinutes : DEFAULT_DURATION_MINUTES,
      'minute',
    );
    start.field.onChange(startsAt);
    end.field.onChange(endsAt.toISOString());
  }

  return (
    <>
      <DateTimeField
        label={t('notices.form.start')}
        timeZone={timeZone}
        minimumDate={new Date()}
        value={start.field.value}
        onChange={changeStart}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        label={t('notices.form.end')}
        hint={t('notices.form.timeHint')}
        timeZone={timeZone}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
