import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BuildingStats, BuildingSummary } from '@/api/types';
import { AppText, Badge, Card, Chevron, Column, ProgressBar, Row } from '@/components';

import { BuildingRow } from './BuildingRow';

function StatBadges({
  unitCount,
  joinedUnitCount,
  openReportCount,
  unusedCodeCount,
}: BuildingStats): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <AppText variant="captionStrong" color="secondary">
          {t('buildings.stats.joinedCount', { joined: joinedUnitCount, count: unitCount })}
        </AppText>
        {unitCount > 0 && (
          <ProgressBar label={t('buildings.stats.joined')} fraction={joinedUnitCount / unitCount} />
        )}
      </Column>
      <Row wrap gap="xs">
        <Badge
          tone={openReportCount > 0 ? 'warning' : 'neutral'}
          label={t('buildings.stats.reportCount', { count: openReportCount })}
        />
        <Badge
          tone={unusedCodeCount > 0 ? 'accent' : 'neutral'}
          label={t('buildings.stats.codeCount', { count: unusedCodeCount })}
        />
      </Row>
    </>
  );
}

export function BuildingCard({ building }: { building: BuildingSummary }): ReactElement {
  return (
    <Card onPress={() => router.push(`/manage/buildings/${building.id}`)}>
      <BuildingRow building={building} trailing={<Chevron />} />
      {building.stats && <StatBadges {...building.stats} />}
    </Card>
  );
}
