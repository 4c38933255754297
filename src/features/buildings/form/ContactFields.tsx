import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contactKindValues } from '@/api/generated/schema';
import { EMAIL_INPUT_PROPS, FormTextField, SegmentedControl } from '@/components';

import type { BuildingFormValues } from './buildingForm';

type ContactFieldsProps = { form: UseFormReturn<BuildingFormValues>; index: number };

export function ContactFields({
  form: { control, setFocus },
  index,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const path = `contacts.${index}` as const;
  const { field: kind } = useController({ control, name: `${path}.kind` });

  return (
    <>
      <SegmentedControl
        label={t('buildings.contacts.kind')}
        options={contactKindValues.map((value) => ({
          value,
          label: t(`buildings.contacts.kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormTextField
        control={control}
        name={`${path}.name`}
        label={t('buildings.contacts.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`${path}.phone`)}
      />
      <FormTextField
        control={control}
        name={`${path}.phone`}
        label={t('buildings.contacts.phone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name={`${path}.email`}
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`${path}.note`)}
      />
      <FormTextField
        control={control}
        name={`${path}.note`}
        label={t('buildings.contacts.note')}
        placeholder={t('buildings.contacts.notePlaceholder')}
        enterKeyHint="done"
      />
    </>
  );
}
