import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit, UnitRole } from '@/api/types';
import { Avatar, Badge, Button, Card, ListRow, Row, SectionHeader } from '@/components';
import { formatDate } from '@/i18n/formatters';

import { MoveOutButton } from './MoveOutButton';

/** The unit's open occupancy of `role`, if it has one. */
export function HouseholdCard({ unit, role }: { unit: Unit; role: UnitRole }): ReactElement {
  const { t } = useTranslation();
  const occupancy = unit.occupancies.find((candidate) => candidate.role === role);
  const invitationParams = { buildingId: unit.buildingId, unitId: unit.id, role };

  return (
    <Card>
      <SectionHeader title={t(`buildings.households.${role}.title`)}>
        {occupancy && (
          <Badge
            label={t('buildings.households.since', { date: formatDate(occupancy.startedAt) })}
          />
        )}
      </SectionHeader>
      {occupancy?.members.map(({ id, displayName }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={t(`common.roles.${role}`)}
        />
      ))}
      {occupancy && occupancy.unusedCodeCount > 0 && (
        <ListRow
          icon="ticket"
          tone="accent"
          title={t('buildings.stats.codeCount', { count: occupancy.unusedCodeCount })}
          subtitle={t('buildings.units.invited')}
          onPress={() =>
            router.push({
              pathname: '/manage/invitations',
              params: { buildingId: unit.buildingId, searchText: unit.label },
            })
          }
        />
      )}
      {!occupancy?.members.length && !occupancy?.unusedCodeCount && (
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={t('buildings.units.nobody')}
          subtitle={t('buildings.households.emptyHint')}
        />
      )}
      <Row wrap>
        <Button
          compact
          grow
          variant="outline"
          icon="person-add-outline"
          label={t(`buildings.households.${role}.invite`)}
          onPress={() =>
            router.push({ pathname: '/manage/invitations/new', params: invitationParams })
          }
        />
        {occupancy && (
          <MoveOutButton occupancyId={occupancy.id} role={role} unitLabel={unit.label} />
        )}
      </Row>
    </Card>
  );
}
