import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';

import { DateTimeField } from '@/components';

const DEFAULT_DURATION_MINUTES = 60;

type TimeRange = { startsAt: string | null; endsAt: string | null };

type TimeRangeFieldsProps<Values extends TimeRange> = {
  control: Control<Values>;
  timeZone: string;
  startLabel: string;
  endLabel: string;
  hint?: string;
};

/** Edits a form's `startsAt` and `endsAt`. The end moves with the start, keeping the duration. */
export function TimeRangeFields<Values extends TimeRange>({
  control,
  timeZone,
  startLabel,
  endLabel,
  hint,
}: TimeRangeFieldsProps<Values>): ReactElement {
  const start = useController({ control, name: 'startsAt' as FieldPath<Values> });
  const end = useController({ control, name: 'endsAt' as FieldPath<Values> });
  const startsAt = start.field.value as TimeRange['startsAt'];
  const endsAt = end.field.value as TimeRange['endsAt'];

  function moveStart(instant: string): void {
    const durationMinutes = dayjs(endsAt).diff(startsAt, 'minute');
    start.field.onChange(instant);
    end.field.onChange(
      dayjs(instant)
        .add(durationMinutes > 0 ? durationMinutes : DEFAULT_DURATION_MINUTES, 'minute')
        .toISOString(),
    );
  }

  return (
    <>
      <DateTimeField
        label={startLabel}
        timeZone={timeZone}
        minimumDate={new Date()}
        value={startsAt}
        error={start.fieldState.error?.message}
        onChange={moveStart}
      />
      <DateTimeField
        label={endLabel}
        hint={hint}
        timeZone={timeZone}
        minimumDate={startsAt === null ? undefined : new Date(startsAt)}
        value={endsAt}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </>
  );
}
