import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/context/runtime';
import { formatDay, formatTime } from '@/i18n/formatters';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { Dialog } from '../Dialog/Dialog';
import { Field, FieldButton, type FieldProps } from '../Field/Field';
import { Row } from '../Layout/Layout';

type Mode = DateTimePickerProps['mode'];

type DateTimeFieldProps = FieldProps & {
  /** An ISO 8601 instant. It is shown in `timeZone`, which reveals how a DST gap was resolved. */
  value: string | null;
  onChange(value: string): void;
  timeZone: string;
  modes?: Mode[];
  minimumDate?: Date;
};

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

function PickerDialog({ onChange, ...props }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isInline, Picker } = useAdapters().dateTimePicker;
  const [value, setValue] = useState(props.value);
  if (!isInline) {
    return <Picker {...props} onChange={onChange} />;
  }
  return (
    <Dialog
      icon={MODE_ICONS[props.mode]}
      title={props.label}
      confirmLabel={t('common.done')}
      onConfirm={() => onChange(value)}
      onCancel={props.onDismiss}
    >
      <Picker {...props} value={value} onChange={setValue} />
    </Dialog>
  );
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  modes = ['date', 'time'],
  minimumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  // The props are fixed while the picker is open, because Android reopens its dialog on a change.
  const [pickerProps, setPickerProps] = useState<DateTimePickerProps | null>(null);

  function openPicker(mode: Mode): void {
    setPickerProps({
      mode,
      label: fieldProps.label,
      value: value ? new Date(value) : dayjs().add(1, 'hour').startOf('hour').toDate(),
      timeZone,
      locale: i18n.language,
      minimumDate: mode === 'date' ? minimumDate : undefined,
      onDismiss: () => setPickerProps(null),
      onChange(date) {
        setPickerProps(null);
        onChange(dayjs(date).startOf('minute').toISOString());
      },
    });
  }

  return (
    <Field {...fieldProps}>
      <Row wrap>
        {modes.map((mode) => (
          <FieldButton
            key={mode}
            label={`${fieldProps.label}, ${t(`common.${mode}`)}`}
            text={value ? (mode === 'date' ? formatDay : formatTime)(value, timeZone) : undefined}
            placeholder={t(`common.${mode}`)}
            icon={MODE_ICONS[mode]}
            invalid={Boolean(fieldProps.error)}
            style={styles[mode]}
            onPress={() => openPicker(mode)}
          />
        ))}
      </Row>
      {pickerProps && <PickerDialog {...pickerProps} />}
    </Field>
  );
}

// The date takes the free space of a shared row, so that the times of stacked fields line up.
const styles = StyleSheet.create({ date: { flexGrow: 100 }, time: { minWidth: 112 } });
