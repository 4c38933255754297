import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BuildingSummary, Member } from '@/api/types';
import {
  Badge,
  Card,
  DetailListScreen,
  ErrorBanner,
  Icon,
  Row,
  SearchField,
  useConfirmedAction,
} from '@/components';
import { useManagedBuildings } from '@/hooks/queries/buildings';
import { useAssignStaff, useMember } from '@/hooks/queries/members';
import { showErrorToast } from '@/hooks/toast';
import { joinCaption } from '@/i18n/formatters';

import { BuildingRow } from '../BuildingRow';

export function StaffAssignmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: member, error } = useMember(useLocalSearchParams<{ id: string }>().id);
  const [searchText, setSearchText] = useState('');
  const assignStaff = useAssignStaff();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);

  const confirmAssignment = (
    { userId, role, displayName }: Member,
    building: BuildingSummary,
  ): Promise<void> =>
    confirmAndRun({
      icon: 'business',
      tone: 'primary',
      title: t('buildings.assignment.confirmTitle', { building: building.name }),
      message: t('buildings.assignment.confirmMessage', {
        name: displayName,
        role: t(`common.roles.${role}`),
      }),
      confirmLabel: t('buildings.assignment.confirm'),
      successMessage: t('buildings.assignment.done', { building: building.name }),
      run: () => assignStaff(building.id, { userId, role }),
    });

  function renderBuilding(building: BuildingSummary): ReactElement {
    const isAssigned = member?.assignedBuildingIds?.includes(building.id);
    return member && isAssigned === false ? (
      <Card onPress={() => confirmAssignment(member, building)}>
        <BuildingRow
          building={building}
          trailing={<Icon name="add-circle" size={28} color="link" />}
        />
      </Card>
    ) : (
      <Card gap="sm">
        <BuildingRow building={building} />
        {isAssigned && (
          <Row>
            <Badge tone="success" icon="checkmark" label={t('buildings.assignment.assigned')} />
          </Row>
        )}
      </Card>
    );
  }

  return (
    <DetailListScreen
      header={{
        title: t('buildings.assignment.title'),
        subtitle: member && joinCaption(member.displayName, t(`common.roles.${member.role}`)),
      }}
      query={useManagedBuildings(searchText)}
      searchText={searchText}
      renderItem={renderBuilding}
      emptyState={{
        icon: 'lock-closed',
        title: t('common.unavailableTitle'),
        message: t('buildings.managersOnly'),
      }}
    >
      <SearchField placeholder={t('buildings.list.search')} onSearch={setSearchText} />
      <ErrorBanner error={error} />
    </DetailListScreen>
  );
}
