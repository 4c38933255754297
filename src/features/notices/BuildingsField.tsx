import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FieldButton } from '@/components';
import { useMemberBuildings, type MemberBuilding } from '@/hooks/useMemberBuildings';

import { BuildingsSheet } from './BuildingsSheet';
import type { NoticeFieldsProps } from './noticeForm';

/** Selects the buildings that get a copy besides `building`. Renders nothing for staff of one. */
export function BuildingsField({
  form: { control },
  building,
}: NoticeFieldsProps & { building: MemberBuilding }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'additionalBuildingIds' });
  const managedBuildings = useMemberBuildings().filter(({ isStaff }) => isStaff);
  const selectableIds = managedBuildings.map(({ id }) => id).filter((id) => id !== building.id);
  const selectedIds = selectableIds.filter((id) => value.includes(id));
  if (selectableIds.length === 0) {
    return null;
  }

  const label = t('notices.form.buildings');
  return (
    <Field label={label} hint={t('notices.form.buildingsHint')} error={error?.message}>
      <FieldButton
        label={label}
        text={t('notices.form.selectedBuildings', {
          name: building.name,
          count: selectedIds.length,
        })}
        placeholder={t('common.choose')}
        icon="chevron-down"
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BuildingsSheet
          buildings={managedBuildings}
          requiredId={building.id}
          selectedIds={selectedIds}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
