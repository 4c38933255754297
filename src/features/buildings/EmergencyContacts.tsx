import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, IconTile, Row } from '@/components';
import { useBuilding } from '@/hooks/queries/buildings';
import { createStyles } from '@/theme';

import { ContactRows } from './ContactRows';

/** Shows general advice when the building has no instructions or has not been loaded. */
export function EmergencyContacts({ buildingId }: { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: building } = useBuilding(buildingId);
  return (
    <Card style={useStyles().card}>
      <Row gap="md">
        <IconTile icon="warning" tone="danger" />
        <AppText role="heading" variant="title">
          {t('buildings.contacts.emergency')}
        </AppText>
      </Row>
      <AppText>{building?.emergencyInstructions || t('buildings.contacts.generalAdvice')}</AppText>
      <ContactRows contacts={building?.contacts.filter(({ kind }) => kind === 'emergency') ?? []} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({ card: { borderColor: colors.urgentBorder } }));
