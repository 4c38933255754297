import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation, InvitationBatch } from '@/api/types';
import {
  AppText,
  Button,
  Card,
  Column,
  DetailScreen,
  goBack,
  IconTile,
  ListRow,
  SectionHeader,
} from '@/components';
import { formatDate, joinCaption } from '@/i18n/formatters';

import { ManagementGuard } from '../ManagementGuard';
import { formatCode } from './InvitationCard';
import { InvitationForm } from './InvitationForm';
import { LetterButtons } from './LetterSheet';
import { useDeliveryActions } from './useDeliveryActions';

function ResultCard({ headline, detail }: { headline: string; detail: string }): ReactElement {
  return (
    <Card>
      <Column gap="sm" align="center">
        <IconTile icon="ticket" tone="accent" size={60} round />
        <AppText selectable role="heading" variant="headline" align="center">
          {headline}
        </AppText>
        <AppText color="secondary" align="center">
          {detail}
        </AppText>
      </Column>
    </Card>
  );
}

function IssuedInvitation({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { actions, overlays } = useDeliveryActions(invitation);
  const validity = t('buildings.invitations.statusDetails.unused', {
    date: formatDate(invitation.expiresAt),
  });
  return (
    <>
      <ResultCard
        headline={formatCode(invitation.code)}
        detail={joinCaption(invitation.unitLabel, t(`common.roles.${invitation.role}`), validity)}
      />
      <Card>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow key={label} icon={icon} title={label} onPress={onPress} />
        ))}
      </Card>
      {overlays}
    </>
  );
}

function IssuedBatch({
  batch,
  buildingId,
}: {
  batch: InvitationBatch;
  buildingId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ResultCard
        headline={t('buildings.invitations.createdCount', { count: batch.createdCount })}
        detail={
          batch.createdCount + batch.skippedCount === 0
            ? t('buildings.invitations.noUnits')
            : t('buildings.invitations.skippedCount', { count: batch.skippedCount })
        }
      />
      {batch.createdCount > 0 && (
        <Card>
          <SectionHeader title={t('buildings.letters.title')} />
          <LetterButtons buildingId={buildingId} batchId={batch.id} />
        </Card>
      )}
    </>
  );
}

export function NewInvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  const [result, setResult] = useState<Invitation | InvitationBatch>();

  return (
    <ManagementGuard buildingId={buildingId}>
      {(building) =>
        result ? (
          <DetailScreen
            title={t('buildings.invitations.newTitle')}
            subtitle={building.name}
            footer={<Button label={t('common.done')} onPress={goBack} />}
          >
            {'code' in result ? (
              <IssuedInvitation invitation={result} />
            ) : (
              <IssuedBatch batch={result} buildingId={building.id} />
            )}
          </DetailScreen>
        ) : (
          <InvitationForm building={building} onIssued={setResult} />
        )
      }
    </ManagementGuard>
  );
}
