import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportStatusValues } from '@/api/generated/schema';
import type { ReportStatus } from '@/api/types';
import { ChipGroup, StatTile, StatTileRow } from '@/components';
import { useReportCounts, type ReportFilters } from '@/hooks/queries/reports';

/** The selected chip or tile. */
export type ListFilter = 'all' | 'open' | 'urgent' | 'assigned' | ReportStatus;

export function toReportFilters(filter: ListFilter): ReportFilters {
  switch (filter) {
    case 'all':
      return {};
    case 'open':
      return { open: true };
    case 'urgent':
      return { open: true, urgent: true };
    case 'assigned':
      return { open: true, assignedToMe: true };
    default:
      return { status: filter };
  }
}

type FilterProps = { filter: ListFilter; onChange(filter: ListFilter): void };

export function StatusChips({
  isStaff,
  filter,
  onChange,
}: FilterProps & { isStaff: boolean }): ReactElement {
  const { t } = useTranslation();
  const allOption = { value: 'all', label: t('common.all') } as const;
  const openOption = { value: 'open', label: t('reports.list.open') } as const;
  const statusOptions = reportStatusValues.map((status) => ({
    value: status,
    label: t(`reports.statuses.${status}`),
  }));
  return (
    <ChipGroup<ListFilter>
      label={t('reports.list.filter')}
      options={isStaff ? [openOption, ...statusOptions, allOption] : [allOption, ...statusOptions]}
      value={filter}
      onChange={onChange}
    />
  );
}

const TILES = [
  { value: 'urgent', countKey: 'urgentCount', icon: 'warning-outline', tone: 'danger' },
  { value: 'submitted', countKey: 'newCount', icon: 'mail-unread-outline', tone: 'primary' },
  { value: 'assigned', countKey: 'assignedCount', icon: 'person-outline', tone: 'success' },
] as const;

type StaffTilesProps = FilterProps & {
  /** Undefined counts all managed buildings. */
  buildingId: string | undefined;
  /** Reports are assigned to building managers only. */
  isAssignable: boolean;
};

export function StaffTiles({
  buildingId,
  isAssignable,
  filter,
  onChange,
}: StaffTilesProps): ReactElement {
  const { t } = useTranslation();
  const counts = useReportCounts(buildingId).data;
  return (
    <StatTileRow>
      {TILES.filter(({ value }) => isAssignable || value !== 'assigned').map(
        ({ value, countKey, icon, tone }) => (
          <StatTile
            key={value}
            icon={icon}
            tone={tone}
            label={t(`reports.list.tiles.${value}`)}
            value={counts?.[countKey] ?? '–'}
            selected={filter === value}
            onPress={() => onChange(filter === value ? 'open' : value)}
          />
        ),
      )}
    </StatTileRow>
  );
}
