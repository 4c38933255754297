import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../Chip/Chip';
import { Field, FieldButton, type FieldProps } from '../Field/Field';
import { Column } from '../Layout/Layout';
import { ChoiceRow } from '../ListRow/ListRow';
import { Sheet, type SheetProps } from '../Sheet/Sheet';

type Selection<Value> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
};

export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & Selection<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title} gap="sm">
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            value={option.value === value}
            onChange={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & Selection<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        icon="chevron-down"
        invalid={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
