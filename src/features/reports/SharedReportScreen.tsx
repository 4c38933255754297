import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Card,
  Column,
  DetailScreen,
  IconTile,
  ListRow,
  OfflineBanner,
  QueryContent,
  Row,
} from '@/components';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { useSharedReport } from '@/hooks/queries/sharedReports';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDateTime, joinCaption } from '@/i18n/formatters';

import { CATEGORY_ICONS, STATUS_APPEARANCES } from './appearance';
import { listRepairDateEntries } from './shared/repairDate';
import { SubscriptionControl } from './shared/SubscriptionControl';
import { isOpenStatus } from './status/statusRules';
import { StatusTimeline } from './status/StatusTimeline';

export function SharedReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSharedReport(id);
  const building = useMemberBuilding(query.data?.buildingId);
  useMarkTargetRead(id);

  return (
    <DetailScreen
      title={t('reports.shared.title')}
      subtitle={building?.name}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} unavailableMessage={t('reports.shared.unavailable')}>
        {(report) => (
          <>
            <Card>
              <Row gap="md">
                <IconTile
                  icon={CATEGORY_ICONS[report.category]}
                  tone={STATUS_APPEARANCES[report.status].tone}
                  size={56}
                />
                <Column fill>
                  <AppText role="heading" variant="titleLarge">
                    {report.title}
                  </AppText>
                  <AppText variant="caption" color="muted">
                    {joinCaption(
                      t(`reports.categories.${report.category}`),
                      formatDateTime(report.sharedAt),
                    )}
                  </AppText>
                </Column>
              </Row>
              {isOpenStatus(report.status) && <SubscriptionControl report={report} />}
            </Card>
            <OfflineBanner />
            <Card>
              <StatusTimeline status={report.status} entries={listRepairDateEntries(report)} />
            </Card>
            {report.own || building?.isStaff ? (
              <Card>
                <ListRow
                  icon="document-text"
                  title={t('reports.shared.openReport')}
                  subtitle={t('reports.shared.openReportHint')}
                  onPress={() => router.push(`/reports/${id}`)}
                />
              </Card>
            ) : (
              isOpenStatus(report.status) && (
                <Banner
                  icon="notifications-outline"
                  message={t('reports.shared.known')}
                  detail={t(
                    report.subscribed
                      ? 'reports.shared.subscribedHint'
                      : 'reports.shared.subscribeHint',
                  )}
                />
              )
            )}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
