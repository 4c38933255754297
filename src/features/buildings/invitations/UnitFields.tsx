import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, ChoiceRow, Column, ErrorBanner, Field, FieldButton } from '@/components';
import { useUnit } from '@/hooks/queries/units';

import { MoveOutButton } from '../units/MoveOutButton';
import type { InvitationFormValues } from './invitationSchema';

type UnitFieldsProps = { buildingId: string; control: Control<InvitationFormValues> };

/** The unit of a code, and the choice of household when it has an open occupancy of the role. */
export function UnitFields({ buildingId, control }: UnitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  const unitId = useController({ control, name: 'unitId' });
  const { field: newOccupancy, fieldState } = useController({ control, name: 'newOccupancy' });
  const { data: unit, error } = useUnit(unitId.field.value);
  const occupancy = unit?.occupancies.find((candidate) => candidate.role === role);
  const names = occupancy?.members.map((member) => member.displayName).join(', ');
  const unitLabel = t('buildings.units.unit');

  return (
    <>
      <Field label={unitLabel} error={unitId.fieldState.error?.message}>
        <FieldButton
          label={unitLabel}
          text={unit?.label}
          placeholder={t('common.choose')}
          icon="chevron-forward"
          invalid={unitId.fieldState.invalid}
          onPress={() =>
            router.push({ pathname: '/manage/invitations/choose-unit', params: { buildingId } })
          }
        />
      </Field>
      <ErrorBanner error={error} />
      {unit && occupancy && (
        <Field label={t('buildings.choice.title')} error={fieldState.error?.message}>
          <Column role="radiogroup" aria-label={t('buildings.choice.title')} gap="sm">
            <ChoiceRow
              role="radio"
              title={t('buildings.choice.same')}
              subtitle={
                names
                  ? t('buildings.choice.sameHint', { names })
                  : t('buildings.choice.sameEmptyHint')
              }
              value={newOccupancy.value === false}
              onChange={() => newOccupancy.onChange(false)}
            />
            <ChoiceRow
              role="radio"
              title={t('buildings.choice.new')}
              subtitle={t('buildings.choice.newHint')}
              value={newOccupancy.value === true}
              onChange={() => newOccupancy.onChange(true)}
            />
          </Column>
        </Field>
      )}
      {unit && occupancy && occupancy.members.length > 0 && newOccupancy.value === true && (
        <Column gap="md">
          <Banner
            icon="information-circle"
            tone="warning"
            message={t('buildings.choice.moveOutFirst', { names })}
          />
          <MoveOutButton occupancyId={occupancy.id} role={occupancy.role} unitLabel={unit.label} />
        </Column>
      )}
    </>
  );
}
