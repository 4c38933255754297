import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BuildingStats } from '@/api/types';
import { StatTile, StatTileRow } from '@/components';

export function BuildingStatTiles({ stats }: { stats: BuildingStats }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTileRow>
      <StatTile
        icon="home-outline"
        tone="success"
        label={t('buildings.stats.joined')}
        value={t('common.countOfTotal', { number: stats.joinedUnitCount, total: stats.unitCount })}
      />
      <StatTile
        icon="construct-outline"
        tone="warning"
        label={t('buildings.stats.reports')}
        value={stats.openReportCount}
      />
      <StatTile
        icon="ticket-outline"
        tone="accent"
        label={t('buildings.stats.codes')}
        value={stats.unusedCodeCount}
      />
    </StatTileRow>
  );
}
