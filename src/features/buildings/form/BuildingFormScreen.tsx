import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Building } from '@/api/types';
import { DetailScreen, DraftScreen, goBack, QueryContent, SubmitButton } from '@/components';
import { useBuilding, useCreateBuilding, useUpdateBuilding } from '@/hooks/queries/buildings';
import { showToast } from '@/hooks/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useUploadPhotos } from '@/hooks/useFormFiles';
import { useSubmit } from '@/hooks/useSubmit';

import { ManagementGuard } from '../ManagementGuard';
import { BuildingFields } from './BuildingFields';
import { buildingFormSchema, createBuildingFormValues } from './buildingForm';

function BuildingForm({ building }: { building?: Building }): ReactElement {
  const { t } = useTranslation();
  const uploadPhotos = useUploadPhotos();
  const createBuilding = useCreateBuilding();
  const updateBuilding = useUpdateBuilding();
  const draft = useDraftForm({
    key: `building:${building?.id ?? 'new'}`,
    schema: buildingFormSchema,
    createDefaults: () => createBuildingFormValues(building),
  });

  const submission = useSubmit(draft.form, async ({ clientId, photos, ...values }) => {
    const [photoKey = null] = await uploadPhotos(photos);
    const details = { ...values, photoKey };
    const saved = await (building
      ? updateBuilding(building.id, details)
      : createBuilding({ ...details, clientId }));
    draft.clearDraft();
    showToast(t('buildings.form.saved'));
    if (building) {
      goBack();
    } else {
      router.replace(`/manage/buildings/${saved.id}`);
    }
  });

  return (
    <DraftScreen
      draft={draft}
      title={t(building ? 'buildings.form.editTitle' : 'buildings.form.newTitle')}
      subtitle={building?.name}
      footer={
        <SubmitButton
          label={t(building ? 'common.save' : 'buildings.form.create')}
          submission={submission}
        />
      }
    >
      <BuildingFields form={draft.form} />
    </DraftScreen>
  );
}

function ExistingBuildingForm({ buildingId }: { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useBuilding(buildingId);
  return query.data ? (
    <BuildingForm building={query.data} />
  ) : (
    <DetailScreen title={t('buildings.form.editTitle')}>
      <QueryContent query={query} />
    </DetailScreen>
  );
}

/** Edits the building of the route parameter `id`, or creates one without it. */
export function BuildingFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <ManagementGuard buildingId={id}>
      {() => (id ? <ExistingBuildingForm buildingId={id} /> : <BuildingForm />)}
    </ManagementGuard>
  );
}
