import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { Badge, Card, Chevron, ListRow, Row } from '@/components';

export function UnitCard({ unit, onPress }: { unit: Unit; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const names = unit.occupancies.flatMap(({ members }) =>
    members.map((member) => member.displayName),
  );
  const hasJoined = names.length > 0;
  const isInvited =
    !hasJoined && sumBy(unit.occupancies, (occupancy) => occupancy.unusedCodeCount) > 0;

  return (
    <Card onPress={onPress}>
      <ListRow
        icon={hasJoined ? 'home' : 'home-outline'}
        tone={hasJoined ? 'success' : 'neutral'}
        title={unit.label}
        subtitle={hasJoined ? names.join(', ') : t('buildings.units.nobody')}
        trailing={
          <Row gap="xs">
            {isInvited && <Badge tone="accent" label={t('buildings.units.invited')} />}
            <Chevron />
          </Row>
        }
      />
    </Card>
  );
}
