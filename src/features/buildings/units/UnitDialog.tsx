import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import type { Unit } from '@/api/types';
import { FormDialog, FormTextField } from '@/components';
import { useCreateUnit, useUpdateUnit } from '@/hooks/queries/units';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

const unitSchema = z.object({ label: createTextSchema(limits.CreateUnitRequest.label) });

type UnitDialogProps = { buildingId: string; unit?: Unit; onClose(): void };

/** Renames `unit`, or adds a unit without it. */
export function UnitDialog({ buildingId, unit, onClose }: UnitDialogProps): ReactElement {
  const { t } = useTranslation();
  const createUnit = useCreateUnit();
  const updateUnit = useUpdateUnit();
  const [clientId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(unitSchema),
    defaultValues: { label: unit?.label ?? '' },
  });
  const submission = useSubmit(form, async ({ label }) => {
    await (unit ? updateUnit(unit.id, { label }) : createUnit(buildingId, { clientId, label }));
    showToast(t('buildings.units.saved'));
    onClose();
  });

  return (
    <FormDialog
      icon="home"
      title={t(unit ? 'buildings.units.rename' : 'buildings.units.newTitle')}
      confirmLabel={t('common.save')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('buildings.units.label')}
        placeholder={t('buildings.import.example.unit')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormDialog>
  );
}
