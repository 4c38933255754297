import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DraftScreen, goBack, SelectField, SubmitButton } from '@/components';
import { showToast } from '@/hooks/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useActiveBuilding, type MemberBuilding } from '@/hooks/useMemberBuildings';
import { useSubmit } from '@/hooks/useSubmit';

import { AudienceCard } from './AudienceCard';
import { listFolderOptions, parseFolder } from './folders';
import { UploadFilesCard } from './UploadFilesCard';
import { uploadSchema } from './uploadForm';
import { useBatchUpload } from './useBatchUpload';

function UploadEditor({ building }: { building: MemberBuilding }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folder = parseFolder(useLocalSearchParams<{ folder?: string }>().folder);
  const draft = useDraftForm({
    key: `documentUpload:${building.id}`,
    schema: uploadSchema,
    createDefaults: () => ({
      batchId: null,
      entries: [],
      folder,
      audience: null,
      unitId: null,
      unitLabel: '',
      household: null,
    }),
  });
  const { form } = draft;
  const { fileStates, publishDocuments } = useBatchUpload(form, building.id);
  const submission = useSubmit(form, async (values) => {
    await publishDocuments(values);
    draft.clearDraft();
    showToast(t('documents.upload.published', { count: values.entries.length }));
    // The user may have left during a long upload.
    if (navigation.isFocused()) {
      goBack();
    }
  });

  return (
    <DraftScreen
      draft={draft}
      title={t('documents.upload.title')}
      subtitle={building.name}
      footer={<SubmitButton label={t('documents.upload.publish')} submission={submission} />}
    >
      <UploadFilesCard form={form} fileStates={fileStates} />
      <Card>
        <Controller
          control={form.control}
          name="folder"
          render={({ field: { value, onChange }, fieldState }) => (
            <SelectField
              label={t('documents.folder')}
              hint={t('documents.upload.buildingHint', { name: building.name })}
              options={listFolderOptions(t)}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <AudienceCard form={form} buildingId={building.id} />
    </DraftScreen>
  );
}

export function UploadDocumentsScreen(): ReactElement {
  const building = useActiveBuilding();
  return building.isPropertyManager ? (
    <UploadEditor key={building.id} building={building} />
  ) : (
    <Redirect href="/documents" />
  );
}
