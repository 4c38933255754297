import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  Column,
  DetailScreen,
  ListRow,
  MessageButton,
  OfflineBanner,
  QueryContent,
  Row,
} from '@/components';
import { useMember } from '@/hooks/queries/members';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { isStaffRole, useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDate } from '@/i18n/formatters';

import { useOpenUrl } from '../useOpenUrl';
import { MemberActions } from './MemberActions';
import { RoleBadge } from './RoleBadge';

function MemberProfile({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useCurrentUser().id === member.userId;
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar name={member.displayName} size={60} />
        <Column fill gap="xs">
          <AppText variant="titleMedium">{member.displayName}</AppText>
          <Row wrap gap="xs">
            <RoleBadge role={member.role} />
            {member.joinedAt !== undefined && (
              <Badge label={t('buildings.members.joined', { date: formatDate(member.joinedAt) })} />
            )}
          </Row>
        </Column>
      </Row>
      {!isSelf && (
        <MessageButton label={t('buildings.members.message')} recipientId={member.userId} />
      )}
    </Card>
  );
}

function MemberLinks({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { id, buildingId, role, unitId, unitLabel, email, assignedBuildingIds } = member;
  return (
    <Card>
      {unitLabel !== undefined && (
        <ListRow
          icon="home"
          tone="success"
          title={unitLabel}
          subtitle={t('buildings.members.unitHint')}
          onPress={() => router.push(`/manage/buildings/${buildingId}/units/${unitId}`)}
        />
      )}
      {email !== undefined && (
        <ListRow
          icon="mail"
          title={email}
          subtitle={t('auth.email')}
          onPress={() => openUrl(`mailto:${email}`)}
        />
      )}
      {isStaffRole(role) && (
        <ListRow
          icon="business"
          tone="accent"
          title={t('buildings.assignment.open')}
          subtitle={
            assignedBuildingIds &&
            t('buildings.assignment.count', { count: assignedBuildingIds.length })
          }
          onPress={() => router.push(`/manage/members/${id}/assign`)}
        />
      )}
    </Card>
  );
}

export function MemberDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMember(useLocalSearchParams<{ id: string }>().id);
  const building = useMemberBuilding(query.data?.buildingId);

  return (
    <DetailScreen
      title={t('buildings.members.title')}
      subtitle={building?.name}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} unavailableMessage={t('buildings.members.unavailable')}>
        {(member) => (
          <>
            <MemberProfile member={member} />
            <OfflineBanner />
            {building?.isPropertyManager && (
              <>
                <MemberLinks member={member} />
                <MemberActions member={member} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
