import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { Card, Chevron, ListRow } from '@/components';

const APPEARANCES = {
  joined: { icon: 'home', tone: 'success' },
  invited: { icon: 'ticket', tone: 'accent' },
  nobody: { icon: 'home-outline', tone: 'neutral' },
} as const;

export function UnitCard({ unit, onPress }: { unit: Unit; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const names = unit.occupancies.flatMap(({ members }) =>
    members.map((member) => member.displayName),
  );
  const hasCodes = unit.occupancies.some(({ unusedCodeCount }) => unusedCodeCount > 0);
  const emptyStatus = hasCodes ? 'invited' : 'nobody';

  return (
    <Card onPress={onPress}>
      <ListRow
        {...APPEARANCES[names.length > 0 ? 'joined' : emptyStatus]}
        title={unit.label}
        subtitle={names.join(', ') || t(`buildings.units.${emptyStatus}`)}
        trailing={<Chevron />}
      />
    </Card>
  );
}
