import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { containsAllWords } from '@/utils/search';

import { AppText } from '../AppText/AppText';
import type { Option } from '../Chip/Chip';
import { Field, FieldButton, type FieldProps } from '../Field/Field';
import { Column } from '../Layout/Layout';
import { ChoiceRow } from '../ListRow/ListRow';
import { Sheet, type SheetProps } from '../Sheet/Sheet';

type Selection<Value> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** The placeholder of the search field that a long list of options gets. */
  searchPlaceholder?: string;
};

type SelectSheetProps<Value> = Omit<SheetProps, 'search'> & Selection<Value>;

const MIN_SEARCHABLE_OPTION_COUNT = 9;

function OpenSelectSheet<Value>({
  options,
  value,
  onChange,
  searchPlaceholder,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search =
    searchPlaceholder !== undefined && options.length >= MIN_SEARCHABLE_OPTION_COUNT
      ? { placeholder: searchPlaceholder, onSearch: setSearchText }
      : undefined;
  const matches = options.filter(({ label, description = '' }) =>
    containsAllWords(`${label} ${description}`, searchText),
  );

  return (
    <Sheet {...sheetProps} search={search}>
      {searchText !== '' && matches.length === 0 && (
        <AppText color="secondary">{t('common.noResultsMessage', { searchText })}</AppText>
      )}
      <Column role="radiogroup" aria-label={sheetProps.title} gap="sm">
        {matches.map((option) => (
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

/** A single choice in a sheet. Closing it clears its search. */
export function SelectSheet<Value>(props: SelectSheetProps<Value>): ReactElement | null {
  return props.visible ? <OpenSelectSheet {...props} /> : null;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  searchPlaceholder,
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
        searchPlaceholder={searchPlaceholder}
      />
    </Field>
  );
}
