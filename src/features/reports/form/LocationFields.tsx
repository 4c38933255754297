import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, FormTextField, SegmentedControl } from '@/components';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';

import { listOwnUnits, type ReportValues } from './reportForm';

const COMMON_AREAS = [
  'stairwell',
  'entrance',
  'cellar',
  'courtyard',
  'garage',
  'laundry',
  'roof',
] as const;

type LocationFieldsProps = { control: Control<ReportValues>; building: MemberBuilding };

export function LocationFields({ control, building }: LocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: unitId } = useController({ control, name: 'unitId' });
  const { field: location } = useController({ control, name: 'location' });
  const units = listOwnUnits(building);
  const selectedUnit = units.find(({ id }) => id === unitId.value);

  return (
    <>
      {units.length > 0 && (
        <SegmentedControl
          label={t('reports.form.where')}
          options={[
            ...units.map(({ id, label }) => ({
              value: id,
              label: units.length === 1 ? t('reports.form.ownUnit') : label,
            })),
            { value: null, label: t('reports.form.commonArea') },
          ]}
          value={selectedUnit?.id ?? null}
          onChange={unitId.onChange}
        />
      )}
      {!selectedUnit && (
        <>
          <FormTextField
            control={control}
            name="location"
            label={t('reports.form.location')}
            placeholder={t('reports.form.locationPlaceholder')}
            enterKeyHint="done"
          />
          <ChipGroup
            label={t('reports.form.suggestedAreas')}
            options={COMMON_AREAS.map((area) => t(`reports.form.areas.${area}`)).map((label) => ({
              value: label,
              label,
            }))}
            value={location.value}
            onChange={location.onChange}
          />
        </>
      )}
    </>
  );
}
