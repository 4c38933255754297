import { useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Column, SwitchRow } from '@/components';
import { EmergencyContacts } from '@/features/buildings/EmergencyContacts';

import type { ReportValues } from './reportForm';

type UrgencyFieldProps = {
  control: Control<ReportValues>;
  buildingId: string;
  /** Called when switching on has added the contacts, so that the screen can scroll to them. */
  onShowContacts(): void;
};

export function UrgencyField({
  control,
  buildingId,
  onShowContacts,
}: UrgencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field: urgent } = useController({ control, name: 'urgent' });
  // A restored urgent draft opens at the top.
  const hasSwitchedRef = useRef(false);

  function changeUrgency(isUrgent: boolean): void {
    hasSwitchedRef.current = true;
    urgent.onChange(isUrgent);
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="warning"
          tone="danger"
          title={t('reports.form.urgent')}
          subtitle={t('reports.form.urgentHint')}
          value={urgent.value}
          onChange={changeUrgency}
        />
      </Card>
      {urgent.value && (
        <Column gap="md" onLayout={() => hasSwitchedRef.current && onShowContacts()}>
          <EmergencyContacts buildingId={buildingId} />
        </Column>
      )}
    </>
  );
}
