import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationPreview } from '@/api/types';
import { Badge, Card, ListRow, Row } from '@/components';

/** The building, role and unit that a code grants. */
export function InvitationCard({ invitation }: { invitation: InvitationPreview }): ReactElement {
  const { t } = useTranslation();
  const { buildingName, street, role, unitLabel } = invitation;
  return (
    <Card>
      <ListRow icon="business" title={buildingName} subtitle={street} />
      <Row wrap>
        <Badge tone="primary" icon="person" label={t(`common.roles.${role}`)} />
        {unitLabel !== null && <Badge icon="home" label={unitLabel} />}
      </Row>
    </Card>
  );
}
