import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, PhotoImage, SectionHeader } from '@/components';
import { useBuilding } from '@/hooks/queries/buildings';
import { radius } from '@/theme';

import { BuildingStatTiles } from './BuildingStatTiles';

/** The photo, counts and links above a building's units. */
export function BuildingOverview({ buildingId }: { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: building } = useBuilding(buildingId);
  const hasUnits = Boolean(building?.stats?.unitCount);
  const lacksEmergencyContact = building?.contacts.every(({ kind }) => kind !== 'emergency');

  return (
    <>
      {building?.photoKey && <PhotoImage fullSize photo={building.photoKey} style={styles.photo} />}
      {building?.stats && hasUnits && <BuildingStatTiles stats={building.stats} />}
      <Card>
        <ListRow
          icon="create"
          tone={lacksEmergencyContact ? 'warning' : 'primary'}
          title={t('buildings.detail.edit')}
          subtitle={t(
            lacksEmergencyContact
              ? 'buildings.detail.noEmergencyContact'
              : 'buildings.detail.editHint',
          )}
          onPress={() => router.push(`/manage/buildings/${buildingId}/edit`)}
        />
        <ListRow
          icon="people"
          tone="success"
          title={t('navigation.members')}
          subtitle={t('buildings.detail.membersHint')}
          onPress={() => router.push({ pathname: '/manage/members', params: { buildingId } })}
        />
        <ListRow
          icon="ticket"
          tone="accent"
          title={t('navigation.invitations')}
          subtitle={t('buildings.detail.invitationsHint')}
          onPress={() => router.push({ pathname: '/manage/invitations', params: { buildingId } })}
        />
      </Card>
      <SectionHeader title={t('buildings.units.title')}>
        {hasUnits && (
          <Button
            compact
            variant="text"
            icon="mail-outline"
            label={t('buildings.detail.inviteAll')}
            onPress={() =>
              router.push({
                pathname: '/manage/invitations/new',
                params: { buildingId, scope: 'building' },
              })
            }
          />
        )}
      </SectionHeader>
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 150, borderRadius: radius.lg } });
