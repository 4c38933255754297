import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailListScreen, Icon, SearchField } from '@/components';
import { useManagedBuildings } from '@/hooks/queries/buildings';

import { BuildingRow } from './BuildingRow';
import type { BuildingSection } from './BuildingSelector';

/** Returns to the list `section` with the chosen building. */
export function BuildingPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { section, selectedId } = useLocalSearchParams<{
    section: BuildingSection;
    selectedId: string;
  }>();
  const [searchText, setSearchText] = useState('');
  const pathname = section === 'members' ? '/manage/members' : '/manage/invitations';

  return (
    <DetailListScreen
      header={{ title: t('buildings.picker.title') }}
      query={useManagedBuildings(searchText)}
      searchText={searchText}
      renderItem={(building) => (
        <Card onPress={() => router.dismissTo({ pathname, params: { buildingId: building.id } })}>
          <BuildingRow
            building={building}
            trailing={
              building.id === selectedId && (
                <View role="img" aria-label={t('buildings.picker.selected')}>
                  <Icon name="checkmark-circle" size={24} color="link" />
                </View>
              )
            }
          />
        </Card>
      )}
      emptyState={{
        icon: 'lock-closed',
        title: t('common.unavailableTitle'),
        message: t('buildings.managersOnly'),
      }}
    >
      <SearchField placeholder={t('buildings.list.search')} onSearch={setSearchText} />
    </DetailListScreen>
  );
}
