import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { documentAudienceValues } from '@/api/generated/schema';
import type { AudiencePreviewRequest } from '@/api/types';
import { Banner, Card, ChipField, ChoiceRow, Column, ErrorBanner, Field } from '@/components';
import { useAudiencePreview } from '@/hooks/queries/documents';

import { UnitField } from './UnitField';
import { HOUSEHOLD_CHOICES, toAudienceRequest, type UploadForm } from './uploadForm';

function AudiencePreviewBanner({ request }: { request: AudiencePreviewRequest }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useAudiencePreview(request);
  if (!data) {
    return error ? (
      <ErrorBanner error={error} />
    ) : (
      <ActivityIndicator aria-label={t('common.loading')} />
    );
  }
  const { memberCount, names, pendingRoles } = data;
  const lines = [
    memberCount > 0 &&
      t('documents.preview.names', { names: names.join(', '), count: memberCount - names.length }),
    ...pendingRoles.map((role) => t(`documents.preview.pending.${role}`)),
    request.audience !== 'all' && t('documents.preview.managers'),
  ];
  return (
    <Banner
      icon="eye-outline"
      message={t('documents.preview.memberCount', { count: memberCount })}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}

export function AudienceCard({
  form,
  buildingId,
}: {
  form: UploadForm;
  buildingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const audience = useController({ control, name: 'audience' });
  const household = useController({ control, name: 'household' });
  const unitId = useWatch({ control, name: 'unitId' });
  const request = toAudienceRequest(buildingId, {
    audience: audience.field.value,
    household: household.field.value,
    unitId,
  });

  return (
    <Card gap="lg">
      <Field label={t('documents.upload.audience')} error={audience.fieldState.error?.message}>
        <Column role="radiogroup" aria-label={t('documents.upload.audience')} gap="sm">
          {documentAudienceValues.map((value) => (
            <ChoiceRow
              key={value}
              role="radio"
              title={t(`documents.audiences.${value}`)}
              subtitle={t(`documents.audienceHints.${value}`)}
              value={audience.field.value === value}
              onChange={() => audience.field.onChange(value)}
            />
          ))}
        </Column>
      </Field>
      {audience.field.value === 'unit' && (
        <>
          <UnitField form={form} buildingId={buildingId} />
          <ChipField
            label={t('documents.upload.household')}
            error={household.fieldState.error?.message}
            options={HOUSEHOLD_CHOICES.map((value) => ({
              value,
              label: t(`documents.households.${value}`),
            }))}
            value={household.field.value}
            onChange={household.field.onChange}
          />
        </>
      )}
      {request && <AudiencePreviewBanner request={request} />}
    </Card>
  );
}
