import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { limits } from '@/api/generated/limits';
import type { ReportCategory } from '@/api/types';
import {
  DraftScreen,
  FormTextField,
  goBack,
  OfflineBanner,
  PhotoField,
  SelectField,
  SubmitButton,
} from '@/components';
import { CategoryAdviceLinks } from '@/features/articles/CategoryAdviceLinks';
import { useDraftForm } from '@/hooks/useDraftForm';
import {
  useActiveBuilding,
  useMemberBuildings,
  type MemberBuilding,
} from '@/hooks/useMemberBuildings';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import { useSubmit } from '@/hooks/useSubmit';

import { CategoryPicker } from './form/CategoryPicker';
import { KnownReports } from './form/KnownReports';
import { LocationFields } from './form/LocationFields';
import {
  createEmptyValues,
  getDefaultUnitId,
  getReportDraftKey,
  reportSchema,
  toReportEntry,
  toReportValues,
} from './form/reportForm';
import { UrgencyField } from './form/UrgencyField';

const COMMON_AREA_CATEGORIES: (ReportCategory | null)[] = ['elevator', 'common_area'];

/** With the parameter `clientId`, the form edits that refused report of the outbox. */
export function NewReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const { enqueueEntry } = useOutbox();
  const editedEntry = useOutboxEntries('createReport').find((entry) => entry.clientId === clientId);
  const activeBuilding = useActiveBuilding();
  const buildings = useMemberBuildings();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const draft = useDraftForm({
    key: getReportDraftKey(clientId),
    schema: reportSchema,
    createDefaults: () =>
      editedEntry ? toReportValues(editedEntry) : createEmptyValues(activeBuilding),
  });
  const { control, getValues, setValue } = draft.form;
  const { field: buildingId } = useController({ control, name: 'buildingId' });
  const { field: category, fieldState: categoryState } = useController({
    control,
    name: 'category',
  });
  const getBuilding = (id: string): MemberBuilding =>
    buildings.find((candidate) => candidate.id === id) ?? activeBuilding;
  const building = getBuilding(buildingId.value);

  const submission = useSubmit(draft.form, async (values) => {
    await enqueueEntry(toReportEntry(values, building));
    if (editedEntry) {
      goBack();
    } else {
      router.replace(`/reports/${values.clientId}`);
    }
    draft.clearDraft();
  });

  function selectCategory(selected: ReportCategory): void {
    const isCommonArea = COMMON_AREA_CATEGORIES.includes(selected);
    if (
      isCommonArea !== COMMON_AREA_CATEGORIES.includes(category.value) &&
      getValues('location') === ''
    ) {
      setValue('unitId', isCommonArea ? null : getDefaultUnitId(building));
    }
    category.onChange(selected);
  }

  function selectBuilding(id: string): void {
    buildingId.onChange(id);
    setValue('unitId', getValues('unitId') && getDefaultUnitId(getBuilding(id)));
  }

  function openSubscribedReport(reportId: string): void {
    if (getValues('description') === '' && getValues('photos').length === 0) {
      router.replace(`/shared-reports/${reportId}`);
      draft.clearDraft();
    }
  }

  return (
    <DraftScreen
      title={t('reports.form.title')}
      subtitle={building.name}
      draft={draft}
      scrollRef={scrollRef}
      footer={<SubmitButton label={t('reports.form.submit')} submission={submission} />}
    >
      <CategoryPicker
        value={category.value}
        error={categoryState.error?.message}
        onChange={selectCategory}
      />
      <OfflineBanner message={t('reports.form.offline')} />
      <KnownReports
        buildingId={building.id}
        category={category.value}
        onSubscribe={openSubscribedReport}
      />
      {category.value && <CategoryAdviceLinks category={category.value} />}
      {buildings.length > 1 && (
        <SelectField
          searchPlaceholder={t('common.searchBuildings')}
          label={t('reports.form.building')}
          options={buildings.map(({ id, name, street }) => ({
            value: id,
            label: name,
            description: street,
          }))}
          value={building.id}
          onChange={selectBuilding}
        />
      )}
      <LocationFields control={control} building={building} />
      <FormTextField
        control={control}
        name="description"
        label={t('reports.form.description')}
        placeholder={t('reports.form.descriptionPlaceholder')}
        counterLimit={limits.CreateReportRequest.description.maxLength}
        multiline
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            photos={field.value}
            maxCount={limits.CreateReportRequest.photoKeys.maxItems}
            onChange={field.onChange}
          />
        )}
      />
      <UrgencyField
        control={control}
        buildingId={building.id}
        onShowContacts={() => scrollRef.current?.scrollToEnd()}
      />
    </DraftScreen>
  );
}
