import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, SwitchRow } from '@/components';

import type { NoticeFieldsProps } from './noticeForm';

const DEFAULT_PUBLICATION_HOUR = 8;

function getDefaultPublicationTime(): string {
  return dayjs().add(1, 'day').hour(DEFAULT_PUBLICATION_HOUR).startOf('hour').toISOString();
}

export function ScheduleFields({
  form: { control },
  timeZone,
}: NoticeFieldsProps & { timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'publishedAt' });
  return (
    <>
      <SwitchRow
        icon="time"
        title={t('notices.form.publishLater')}
        subtitle={t('notices.form.publishLaterHint')}
        value={value !== null}
        onChange={(isScheduled) => onChange(isScheduled ? getDefaultPublicationTime() : null)}
      />
      {value !== null && (
        <DateTimeField
          label={t('notices.form.publishAt')}
          timeZone={timeZone}
          minimumDate={new Date()}
          value={value}
          onChange={onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
