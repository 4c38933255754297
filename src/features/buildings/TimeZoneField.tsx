import { attempt, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { SelectField, TextField } from '@/components';
import { getDeviceTimeZone } from '@/i18n/formatters';
import { createTextSchema } from '@/utils/validation';

// Hermes has no Intl.supportedValuesOf, so any other zone is typed.
const COMMON_TIME_ZONES = [
  'Europe/Berlin',
  'Europe/Vienna',
  'Europe/Zurich',
  'Europe/London',
  'Europe/Athens',
  'America/New_York',
];

function isTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error === null;
}

export const timeZoneSchema = createTextSchema(limits.CreateBuildingRequest.timeZone).refine(
  isTimeZone,
  'time_zone_invalid',
);

type TimeZoneFieldProps = {
  value: string;
  onChange(timeZone: string): void;
  hint: string;
  error?: string;
};

export function TimeZoneField({ value, onChange, hint, error }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const listedTimeZones = uniq([deviceTimeZone, ...COMMON_TIME_ZONES]);
  const isOther = hasChosenOther || !listedTimeZones.includes(value);

  const options = listedTimeZones.map((timeZone) => ({
    value: timeZone,
    label: timeZone.replace(/_/g, ' '),
    description: timeZone === deviceTimeZone ? t('buildings.timeZone.device') : undefined,
  }));

  function changeTimeZone(timeZone: string, isTyped: boolean): void {
    setHasChosenOther(isTyped);
    onChange(timeZone);
  }

  return (
    <>
      <SelectField<string | null>
        label={t('buildings.timeZone.label')}
        hint={hint}
        error={isOther ? undefined : error}
        options={[...options, { value: null, label: t('buildings.timeZone.other') }]}
        value={isOther ? null : value}
        onChange={(timeZone) => changeTimeZone(timeZone ?? '', timeZone === null)}
      />
      {isOther && (
        <TextField
          label={t('buildings.timeZone.name')}
          placeholder="Europe/Lisbon"
          autoCapitalize="none"
          autoCorrect={false}
          value={value}
          onChangeText={(text) => changeTimeZone(text, true)}
          error={error}
        />
      )}
    </>
  );
}
