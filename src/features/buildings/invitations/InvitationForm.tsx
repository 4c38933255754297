import { zodResolver } from '@hookform/resolvers/zod';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Invitation, InvitationBatch, Role } from '@/api/types';
import {
  AppText,
  Card,
  ChipField,
  DetailScreen,
  SegmentedControl,
  SubmitButton,
} from '@/components';
import { useCreateInvitation, useCreateInvitationBatch } from '@/hooks/queries/invitations';
import { isStaffRole, type MemberBuilding } from '@/hooks/useMemberBuildings';
import { useSubmit } from '@/hooks/useSubmit';

import {
  DEFAULT_LIFETIME_DAYS,
  INVITATION_SCOPES,
  invitationFormSchema,
  LIFETIME_DAYS,
  listScopeRoles,
  type InvitationScope,
} from './invitationSchema';
import { UnitFields } from './UnitFields';

type InvitationFormProps = {
  building: MemberBuilding;
  onIssued(result: Invitation | InvitationBatch): void;
};

export function InvitationForm({ building, onIssued }: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ scope?: InvitationScope; role?: Role; unitId?: string }>();
  const createInvitation = useCreateInvitation();
  const createBatch = useCreateInvitationBatch();
  // A retry reuses its clientId. Changed values need another, or the first code would be returned.
  const [getClientId] = useState(() => memoize((_valuesJson: string) => randomUUID()));
  const form = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: {
      scope: params.scope ?? (isStaffRole(params.role) ? 'staff' : 'unit'),
      role: params.role ?? 'resident',
      unitId: params.unitId ?? '',
      newOccupancy: null,
      expiresInDays: DEFAULT_LIFETIME_DAYS,
    },
  });
  const { control, setValue } = form;
  const [scope, role, expiresInDays] = useWatch({
    control,
    name: ['scope', 'role', 'expiresInDays'],
  });

  // UnitPickerScreen returns its result as a route parameter.
  useEffect(() => {
    if (params.unitId) {
      setValue('newOccupancy', null);
      setValue('unitId', params.unitId, { shouldValidate: true });
    }
  }, [params.unitId, setValue]);

  function changeRole(newRole: Role): void {
    setValue('role', newRole);
    setValue('newOccupancy', null);
  }

  function changeScope(newScope: InvitationScope): void {
    setValue('scope', newScope);
    form.clearErrors();
    if (!listScopeRoles(newScope).includes(role)) {
      changeRole(newScope === 'staff' ? 'building_manager' : 'resident');
    }
  }

  const submission = useSubmit(form, async (values) => {
    const request = { clientId: getClientId(JSON.stringify(values)), role, expiresInDays };
    const unitFields = scope === 'unit' && {
      unitId: values.unitId,
      newOccupancy: values.newOccupancy ?? undefined,
    };
    onIssued(
      await (scope === 'building'
        ? createBatch(building.id, { ...request, role: role === 'owner' ? role : 'resident' })
        : createInvitation(building.id, { ...request, ...unitFields })),
    );
  });

  return (
    <DetailScreen
      title={t('buildings.invitations.newTitle')}
      subtitle={building.name}
      footer={
        <SubmitButton
          label={t(
            scope === 'building'
              ? 'buildings.invitations.createBatch'
              : 'buildings.invitations.create',
          )}
          submission={submission}
        />
      }
    >
      <SegmentedControl
        raised
        label={t('buildings.invitations.scope')}
        options={INVITATION_SCOPES.map((value) => ({
          value,
          label: t(`buildings.invitations.scopes.${value}`),
        }))}
        value={scope}
        onChange={changeScope}
      />
      <Card gap="lg">
        <AppText color="secondary">{t(`buildings.invitations.scopeHints.${scope}`)}</AppText>
        <ChipField
          label={t('buildings.invitations.role')}
          options={listScopeRoles(scope).map((value) => ({
            value,
            label: t(`common.roles.${value}`),
          }))}
          value={role}
          onChange={changeRole}
        />
        {scope === 'unit' && <UnitFields buildingId={building.id} control={control} />}
      </Card>
      <Card>
        <ChipField
          label={t('buildings.invitations.lifetime')}
          options={LIFETIME_DAYS.map((count) => ({
            value: count,
            label: t('buildings.invitations.dayCount', { count }),
          }))}
          value={expiresInDays}
          onChange={(dayCount) => setValue('expiresInDays', dayCount)}
        />
      </Card>
    </DetailScreen>
  );
}
