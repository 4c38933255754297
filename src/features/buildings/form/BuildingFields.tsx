import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, PhotoField, SectionHeader } from '@/components';

import { TimeZoneField } from '../TimeZoneField';
import { buildingLimits, type BuildingFormValues } from './buildingForm';
import { ContactsField } from './ContactsField';

export function BuildingFields({
  form,
}: {
  form: UseFormReturn<BuildingFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('buildings.form.name')}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('street')}
        />
        <FormTextField
          control={control}
          name="street"
          label={t('buildings.form.street')}
          hint={t('buildings.form.streetHint')}
          autoCapitalize="words"
          autoComplete="street-address"
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <TimeZoneField
              value={field.value}
              onChange={field.onChange}
              hint={t('buildings.timeZone.hint')}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotoField
              label={t('buildings.form.photo')}
              hint={t('buildings.form.photoHint')}
              maxCount={1}
              photos={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <SectionHeader title={t('navigation.contacts')} />
      <ContactsField form={form} />
      <Card>
        <FormTextField
          control={control}
          name="emergencyInstructions"
          label={t('buildings.form.instructions')}
          hint={t('buildings.form.instructionsHint')}
          counterLimit={buildingLimits.emergencyInstructions.maxLength}
          multiline
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="houseRules"
          label={t('buildings.form.houseRules')}
          hint={t('buildings.form.houseRulesHint')}
          counterLimit={buildingLimits.houseRules.maxLength}
          multiline
        />
      </Card>
    </>
  );
}
