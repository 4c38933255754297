import dayjs, { extend } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const INPUT_STYLE = { padding: 14, fontSize: 18, borderRadius: 16, border: '1px solid gray' };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps): ReactElement {
  // Installed here, so that a development build on a phone runs without these plugins.
  extend(utc);
  extend(timezone);
  const zoned = dayjs(value).tz(timeZone);
  const parts = { date: zoned.format('YYYY-MM-DD'), time: zoned.format('HH:mm') };

  function changePart(text: string): void {
    const changedParts = { ...parts, [mode]: text };
    if (text !== '') {
      onChange(dayjs.tz(`${changedParts.date} ${changedParts.time}`, timeZone).toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      onChange={({ target }) => changePart(target.value)}
      style={INPUT_STYLE}
    />
  );
}
