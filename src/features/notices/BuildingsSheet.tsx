import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ChoiceRow, Sheet } from '@/components';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';
import { containsAllWords } from '@/utils/search';

const MIN_SEARCHABLE_BUILDING_COUNT = 9;

type BuildingsSheetProps = {
  buildings: MemberBuilding[];
  /** This building is always checked, and never among `selectedIds`. */
  requiredId: string;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  onClose(): void;
};

export function BuildingsSheet({
  buildings,
  requiredId,
  selectedIds,
  onChange,
  onClose,
}: BuildingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const selectableIds = buildings.map(({ id }) => id).filter((id) => id !== requiredId);
  const matches = buildings.filter(({ name, street }) =>
    containsAllWords(`${name} ${street}`, searchText),
  );
  const search =
    buildings.length >= MIN_SEARCHABLE_BUILDING_COUNT
      ? { placeholder: t('common.searchBuildings'), onSearch: setSearchText }
      : undefined;

  return (
    <Sheet visible title={t('notices.form.buildings')} search={search} onClose={onClose}>
      {searchText === '' && (
        <ChoiceRow
          role="checkbox"
          title={t('common.allBuildings')}
          value={selectedIds.length === selectableIds.length}
          onChange={(isChecked) => onChange(isChecked ? selectableIds : [])}
        />
      )}
      {matches.length === 0 && (
        <AppText color="secondary">{t('common.noResultsMessage', { searchText })}</AppText>
      )}
      {matches.map(({ id, name, street }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          title={name}
          subtitle={street}
          disabled={id === requiredId}
          value={id === requiredId || selectedIds.includes(id)}
          onChange={() => onChange(xor(selectedIds, [id]))}
        />
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
