import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  Card,
  describeFile,
  DetailScreen,
  ErrorBanner,
  goBack,
  ListRow,
  Skeleton,
  SubmitButton,
} from '@/components';
import { useAdapters } from '@/context/runtime';
import { useImportPreview, useImportUnits } from '@/hooks/queries/buildings';
import { showErrorToast, showToast } from '@/hooks/toast';
import { usePickDocuments } from '@/hooks/useFormFiles';
import { useSubmit } from '@/hooks/useSubmit';
import { getDeviceTimeZone } from '@/i18n/formatters';

import { ManagementGuard } from '../ManagementGuard';
import { TimeZoneField, timeZoneSchema } from '../TimeZoneField';
import { ImportInstructions } from './ImportInstructions';
import { ImportedBuildings, ImportErrors, ImportTotals } from './ImportPreview';

const importSchema = z.object({ timeZone: timeZoneSchema });

function ImportForm(): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const pickDocuments = usePickDocuments();
  const importUnits = useImportUnits();
  const {
    variables: file,
    data: result,
    error,
    isPending,
    mutate: previewFile,
  } = useImportPreview();
  const form = useForm({
    resolver: zodResolver(importSchema),
    defaultValues: { timeZone: getDeviceTimeZone() },
  });
  const isValid = result?.errors.length === 0;
  const canImport = isValid && result.newUnitCount > 0;

  useEffect(
    () => file && ((): void => void fileStorage.deleteFile(file.path)),
    [file, fileStorage],
  );

  const chooseFile = (): Promise<void> =>
    pickDocuments({ multiple: false }).then(
      ([picked]) => picked && previewFile(picked),
      showErrorToast,
    );

  const submission = useSubmit(form, async ({ timeZone }) => {
    if (!file) {
      return;
    }
    const { saved, newUnitCount } = await importUnits(fileStorage, file, { timeZone });
    if (saved) {
      showToast(t('buildings.import.imported', { count: newUnitCount }));
      goBack();
    } else {
      // The stored buildings have changed since the preview; a new one shows the errors.
      previewFile(file);
    }
  });

  const footer = canImport ? (
    <SubmitButton
      label={t('buildings.import.submit', { count: result.newUnitCount })}
      submission={submission}
    />
  ) : (
    <Button
      icon="folder-open"
      label={t('buildings.import.chooseFile')}
      loading={isPending}
      onPress={chooseFile}
    />
  );

  return (
    <DetailScreen
      title={t('buildings.import.title')}
      subtitle={t('navigation.buildings')}
      footer={footer}
    >
      {file && (
        <Card>
          <ListRow
            icon="grid"
            tone="success"
            title={file.fileName}
            subtitle={describeFile(file)}
            trailing={
              canImport && (
                <Button
                  compact
                  variant="text"
                  label={t('buildings.picker.change')}
                  disabled={submission.isSubmitting}
                  onPress={chooseFile}
                />
              )
            }
          />
        </Card>
      )}
      <ErrorBanner error={error} />
      {isPending && <Skeleton cardCount={2} />}
      {result && !isValid && <ImportErrors errors={result.errors} />}
      {!isValid && !isPending && (
        <Card>
          <ImportInstructions />
        </Card>
      )}
      {isValid && <ImportTotals result={result} />}
      {isValid && !canImport && (
        <Banner icon="checkmark-circle" tone="success" message={t('buildings.import.nothingNew')} />
      )}
      {canImport && result.newBuildingCount > 0 && (
        <Card gap="lg">
          <Controller
            control={form.control}
            name="timeZone"
            render={({ field, fieldState }) => (
              <TimeZoneField
                value={field.value}
                onChange={field.onChange}
                hint={t('buildings.import.timeZoneHint')}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
      )}
      {isValid && <ImportedBuildings buildings={result.buildings} />}
    </DetailScreen>
  );
}

export function ImportScreen(): ReactElement {
  return <ManagementGuard>{() => <ImportForm />}</ManagementGuard>;
}
