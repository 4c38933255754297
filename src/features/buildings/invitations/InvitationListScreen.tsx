import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { invitationStatusValues } from '@/api/generated/schema';
import type { Invitation, InvitationStatus } from '@/api/types';
import { Banner, ChipGroup, DetailListScreen, SearchField } from '@/components';
import { useBuilding } from '@/hooks/queries/buildings';
import { useInvitations } from '@/hooks/queries/invitations';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';

import { BuildingSelector } from '../BuildingSelector';
import { ManagementGuard } from '../ManagementGuard';
import { InvitationCard } from './InvitationCard';
import { InvitationMenu } from './InvitationMenu';
import { LetterSheet } from './LetterSheet';

function InvitationList({ building }: { building: MemberBuilding }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ searchText?: string }>();
  const [searchText, setSearchText] = useState(params.searchText ?? '');
  const [status, setStatus] = useState<InvitationStatus>();
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation>();
  const [sheet, setSheet] = useState<'menu' | 'letters' | null>(null);
  const query = useInvitations(building.id, { status, q: searchText || undefined });
  const unusedCodeCount = useBuilding(building.id).data?.stats?.unusedCodeCount ?? 0;
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...invitationStatusValues.map((value) => ({
      value,
      label: t(`buildings.invitations.statuses.${value}`),
    })),
  ];

  function openMenu(invitation: Invitation): void {
    setSelectedInvitation(invitation);
    setSheet('menu');
  }

  return (
    <>
      <DetailListScreen
        header={{ title: t('navigation.invitations'), subtitle: building.name }}
        query={query}
        searchText={searchText}
        renderItem={(invitation) => (
          <InvitationCard
            invitation={invitation}
            onPress={invitation.status === 'used' ? undefined : (): void => openMenu(invitation)}
          />
        )}
        emptyState={{
          icon: 'ticket',
          title: t(
            status ? 'buildings.invitations.emptyFilterTitle' : 'buildings.invitations.emptyTitle',
          ),
          message: t('buildings.invitations.emptyMessage'),
        }}
        floatingAction={{
          label: t('buildings.invitations.add'),
          onPress: () =>
            router.push({
              pathname: '/manage/invitations/new',
              params: { buildingId: building.id },
            }),
        }}
      >
        <SearchField
          placeholder={t('buildings.invitations.search')}
          initialText={params.searchText}
          onSearch={setSearchText}
        />
        <BuildingSelector building={building} section="invitations" />
        <ChipGroup
          label={t('buildings.invitations.status')}
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
        {unusedCodeCount > 0 && searchText === '' && (
          <Banner
            icon="print-outline"
            message={t('buildings.letters.printAll', { count: unusedCodeCount })}
            onPress={() => setSheet('letters')}
          />
        )}
      </DetailListScreen>
      <LetterSheet
        visible={sheet === 'letters'}
        buildingId={building.id}
        onClose={() => setSheet(null)}
      />
      {selectedInvitation && (
        <InvitationMenu
          key={selectedInvitation.id}
          invitation={selectedInvitation}
          visible={sheet === 'menu'}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

export function InvitationListScreen(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  return (
    <ManagementGuard buildingId={buildingId}>
      {(building) => <InvitationList building={building} />}
    </ManagementGuard>
  );
}
