import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { roleValues } from '@/api/generated/schema';
import type { Member, Role } from '@/api/types';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  Chevron,
  ChipGroup,
  Column,
  DetailListScreen,
  Row,
  SearchField,
} from '@/components';
import { useMembers } from '@/hooks/queries/members';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';

import { BuildingSelector } from '../BuildingSelector';
import { ManagementGuard } from '../ManagementGuard';
import { RoleBadge } from './RoleBadge';

function MemberCard({ member }: { member: Member }): ReactElement {
  return (
    <Card onPress={() => router.push(`/manage/members/${member.id}`)}>
      <Row gap="md">
        <Avatar name={member.displayName} />
        <Column fill gap="xs">
          <AppText variant="bodyStrong">{member.displayName}</AppText>
          <Row wrap gap="xs">
            <RoleBadge role={member.role} />
            {member.unitLabel !== undefined && <Badge label={member.unitLabel} />}
          </Row>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

function MemberList({ building }: { building: MemberBuilding }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<Role>();
  const roleOptions = [
    { value: undefined, label: t('common.all') },
    ...roleValues.map((value) => ({ value, label: t(`common.roles.${value}`) })),
  ];

  return (
    <DetailListScreen
      header={{ title: t('navigation.members'), subtitle: building.name }}
      query={useMembers(building.id, { role, q: searchText || undefined })}
      searchText={searchText}
      renderItem={(member) => <MemberCard member={member} />}
      emptyState={{
        icon: 'people',
        title: t('buildings.members.emptyTitle'),
        message: t('buildings.members.emptyMessage'),
      }}
      floatingAction={{
        icon: 'person-add',
        label: t('buildings.members.invite'),
        onPress: () =>
          router.push({
            pathname: '/manage/invitations/new',
            params: { buildingId: building.id, ...(role && { role }) },
          }),
      }}
    >
      <SearchField placeholder={t('buildings.members.search')} onSearch={setSearchText} />
      <BuildingSelector building={building} section="members" />
      <ChipGroup
        label={t('buildings.invitations.role')}
        options={roleOptions}
        value={role}
        onChange={setRole}
      />
    </DetailListScreen>
  );
}

export function MemberListScreen(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  return (
    <ManagementGuard buildingId={buildingId}>
      {(building) => <MemberList building={building} />}
    </ManagementGuard>
  );
}
