import { takeWhile } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { noticeTypeValues } from '@/api/generated/schema';
import type { NoticeType } from '@/api/types';
import { ChipGroup, TabListScreen, type EmptyStateProps } from '@/components';
import { PushExplanationCard } from '@/features/notifications/PushExplanationCard';
import { SharedReportCards } from '@/features/reports/shared/SharedReportCards';
import { useNotices } from '@/hooks/queries/notices';
import { useSharedReports } from '@/hooks/queries/sharedReports';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { NOTICE_TYPE_APPEARANCES } from './appearance';
import { BoardHeading } from './BoardHeading';
import { HomeShortcuts } from './HomeShortcuts';
import { NoticeCard } from './NoticeCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const building = useActiveBuilding();
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<NoticeType>();
  const query = useNotices({ buildingId: building.id, type, q: searchText || undefined });

  const isFiltered = searchText !== '' || type !== undefined;
  const pinnedCount = takeWhile(query.data ?? [], (notice) => notice.pinned).length;
  // The cards are part of a recycled row, where a query would refetch on each mount.
  const reports = useSharedReports(building.id).data;
  const sharedReports = !isFiltered && <SharedReportCards reports={reports} />;
  const typeOptions = [
    { value: undefined, label: t('common.all') },
    ...noticeTypeValues.map((value) => ({ value, label: t(`notices.filters.${value}`) })),
  ];
  const emptyState: EmptyStateProps = type
    ? {
        icon: NOTICE_TYPE_APPEARANCES[type].icon,
        title: t('notices.emptyFilter.title'),
        message: t('notices.emptyFilter.message'),
        action: { label: t('notices.emptyFilter.showAll'), onPress: () => setType(undefined) },
      }
    : {
        icon: 'newspaper',
        title: t('notices.empty.title'),
        message: t(building.isStaff ? 'notices.empty.staffMessage' : 'notices.empty.message'),
      };

  return (
    <TabListScreen
      header={{
        photoKey: building.photoKey,
        search: { placeholder: t('notices.search'), onSearch: setSearchText },
      }}
      query={query}
      searchText={searchText}
      emptyState={!isFiltered && reports?.length ? null : emptyState}
      floatingAction={
        building.isStaff
          ? { label: t('notices.notice'), onPress: () => router.push('/notices/new') }
          : {
              icon: 'camera',
              label: t('notices.reportDamage'),
              onPress: () => router.push('/reports/new'),
            }
      }
      renderItem={(notice, index) => (
        <>
          <NoticeCard notice={notice} timeZone={building.timeZone} />
          {index === pinnedCount - 1 && sharedReports}
        </>
      )}
    >
      {searchText === '' && (
        <>
          <HomeShortcuts building={building} />
          <PushExplanationCard />
          <BoardHeading buildingId={building.id} />
        </>
      )}
      {(isFiltered || query.data?.length !== 0) && (
        <ChipGroup
          label={t('notices.type')}
          options={typeOptions}
          value={type}
          onChange={setType}
        />
      )}
      {pinnedCount === 0 && sharedReports}
    </TabListScreen>
  );
}
