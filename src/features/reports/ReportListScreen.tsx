import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '@/api/types';
import { Banner, TabListScreen, type EmptyStateProps } from '@/components';
import { useReportNewsUrls } from '@/hooks/queries/notifications';
import { useReports } from '@/hooks/queries/reports';
import { useActiveBuilding, useMemberBuildings } from '@/hooks/useMemberBuildings';
import { useOutboxEntries } from '@/hooks/useOutbox';

import { StaffTiles, StatusChips, toReportFilters, type ListFilter } from './list/ReportFilters';
import { ReportRow, UnsentReportRow } from './list/ReportRows';
import { ShareDialog } from './shared/ShareDialog';

/** Leads to a report whose comment or status change was refused after the user had left it. */
function RefusedChangeBanner(): ReactElement | undefined {
  const { t } = useTranslation();
  const entries = [
    ...useOutboxEntries('changeReportStatus'),
    ...useOutboxEntries('createReportComment'),
  ];
  const refusedEntry = entries.find((entry) => entry.status === 'refused');
  return (
    refusedEntry && (
      <Banner
        icon="alert-circle"
        tone="danger"
        message={t('reports.list.refusedChange')}
        onPress={() => router.push(`/reports/${refusedEntry.payload.reportId}`)}
      />
    )
  );
}

/** The tab's count includes news of a subscribed shared report, which has no row in the list. */
function SharedNewsBanner({ newsUrls }: { newsUrls: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const url = newsUrls.find((candidate) => candidate.startsWith('/shared-reports/'));
  return url === undefined ? null : (
    <Banner
      icon="people"
      message={t('reports.list.sharedNews')}
      onPress={() => router.push(url as Href)}
    />
  );
}

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const activeBuilding = useActiveBuilding();
  const allBuildings = useMemberBuildings();
  const [showsAllBuildings, setShowsAllBuildings] = useState(true);
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setChosenFilter] = useState<ListFilter | null>(null);
  const [reportToShare, setReportToShare] = useState<ReportSummary | null>(null);

  const buildings = showsAllBuildings ? allBuildings : [activeBuilding];
  const buildingId = showsAllBuildings ? undefined : activeBuilding.id;
  const isStaff = buildings.some((building) => building.isStaff);
  const isAssignable = buildings.some(({ memberships }) =>
    memberships.some(({ role }) => role === 'building_manager'),
  );
  const filter = chosenFilter ?? (isStaff && !searchText ? 'open' : 'all');
  const query = useReports({ ...toReportFilters(filter), buildingId, q: searchText || undefined });
  const newsUrls = useReportNewsUrls();
  // After a lost reply, the list can have a report that is still in the outbox.
  const unsentEntries = useOutboxEntries('createReport').filter(
    (entry) => !query.data?.some(({ clientId }) => clientId === entry.clientId),
  );
  const hasNoReports = !isStaff && filter === 'all' && query.data?.length === 0;

  function getEmptyState(): EmptyStateProps {
    const unfilteredVariant = isStaff ? 'staff' : 'member';
    const variant =
      filter === 'all' || (isStaff && filter === 'open') ? unfilteredVariant : 'filtered';
    return {
      icon: 'construct',
      title: t(`reports.list.empty.${variant}.title`),
      message: t(`reports.list.empty.${variant}.message`),
      compact: isStaff,
    };
  }

  return (
    <>
      <TabListScreen
        header={{
          title: t('reports.list.title'),
          search: {
            placeholder: t(isStaff ? 'reports.list.staffSearch' : 'reports.list.search'),
            onSearch: setSearchText,
          },
          allBuildings: { selected: showsAllBuildings, onChange: setShowsAllBuildings },
        }}
        query={query}
        searchText={searchText}
        emptyState={unsentEntries.length > 0 ? null : getEmptyState()}
        floatingAction={{
          label: t(isStaff ? 'reports.list.create' : 'reports.form.title'),
          onPress: () => router.push('/reports/new'),
        }}
        renderItem={(report) => (
          <ReportRow
            report={report}
            isUnread={newsUrls.includes(`/reports/${report.id}`)}
            showsBuilding={buildings.length > 1}
            onOfferSharing={() => setReportToShare(report)}
          />
        )}
      >
        {isStaff && (
          <StaffTiles
            buildingId={buildingId}
            isAssignable={isAssignable}
            filter={filter}
            onChange={setChosenFilter}
          />
        )}
        {!hasNoReports && (
          <StatusChips isStaff={isStaff} filter={filter} onChange={setChosenFilter} />
        )}
        <RefusedChangeBanner />
        <SharedNewsBanner newsUrls={newsUrls} />
        {unsentEntries.map((entry) => (
          <UnsentReportRow key={entry.clientId} entry={entry} />
        ))}
      </TabListScreen>
      {reportToShare && (
        <ShareDialog report={reportToShare} onClose={() => setReportToShare(null)} />
      )}
    </>
  );
}
