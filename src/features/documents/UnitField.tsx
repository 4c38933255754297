import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { AppText, ChipGroup, Field, FieldButton, QueryContent, SearchField } from '@/components';
import { useUnits } from '@/hooks/queries/units';

import type { UploadForm } from './uploadForm';

type UnitSearchProps = {
  buildingId: string;
  selectedId: string | null;
  onSelect(unit: Unit): void;
};

function UnitSearch({ buildingId, selectedId, onSelect }: UnitSearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useUnits(buildingId, searchText);
  return (
    <>
      <SearchField placeholder={t('documents.upload.searchUnits')} onSearch={setSearchText} />
      <QueryContent query={query}>
        {(units) => (
          <ChipGroup
            wrap
            label={t('documents.upload.unit')}
            options={units.map(({ id, label }) => ({ value: id, label }))}
            value={selectedId}
            onChange={(id) => units.filter((unit) => unit.id === id).forEach(onSelect)}
          />
        )}
      </QueryContent>
      {query.data?.length === 0 && (
        <AppText color="secondary">{t('documents.upload.noUnits')}</AppText>
      )}
      {query.hasNextPage && <AppText color="secondary">{t('documents.upload.moreUnits')}</AppText>}
    </>
  );
}

/** Searches inline, because a building can have too many units for a sheet. */
export function UnitField({
  form,
  buildingId,
}: {
  form: UploadForm;
  buildingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'unitId' });
  const [isSearching, setIsSearching] = useState(value === null);
  const label = t('documents.upload.unit');

  function selectUnit(unit: Unit): void {
    form.setValue('unitLabel', unit.label);
    onChange(unit.id);
    setIsSearching(false);
  }

  return (
    <Field label={label} error={error?.message}>
      {isSearching ? (
        <UnitSearch buildingId={buildingId} selectedId={value} onSelect={selectUnit} />
      ) : (
        <FieldButton
          label={label}
          text={form.getValues('unitLabel')}
          placeholder={t('common.choose')}
          icon="chevron-down"
          invalid={Boolean(error)}
          onPress={() => setIsSearching(true)}
        />
      )}
    </Field>
  );
}
