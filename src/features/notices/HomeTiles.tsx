import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StatTile, StatTileRow } from '@/components';
import { DocumentsTile } from '@/features/documents/DocumentsTile';
import { useBoardSummary } from '@/hooks/queries/notices';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';
import {
  countDaysFromToday,
  formatDate,
  formatDateTime,
  formatInstant,
  formatTime,
} from '@/i18n/formatters';

const DAYS_PER_WEEK = 7;
// Below this screen width the three tiles fit one row only with shorter texts.
const MIN_FULL_TEXT_WIDTH = 375;

export function HomeTiles({
  building: { id, timeZone },
}: {
  building: MemberBuilding;
}): ReactElement {
  const { t } = useTranslation();
  const summary = useBoardSummary(id).data;
  const isNarrow = useWindowDimensions().width < MIN_FULL_TEXT_WIDTH;

  function describeStart(startsAt: string | null | undefined): string {
    if (!startsAt) {
      return t('notices.tiles.noAppointment');
    }
    if (new Date(startsAt) <= new Date()) {
      return t('notices.tiles.now');
    }
    const dayCount = countDaysFromToday(startsAt, timeZone);
    if (dayCount === 0) {
      return formatDateTime(startsAt, timeZone);
    }
    return dayCount < DAYS_PER_WEEK
      ? `${formatInstant(startsAt, { weekday: 'short', timeZone })}, ${formatTime(startsAt, timeZone)}`
      : formatDate(startsAt, timeZone);
  }

  return (
    <StatTileRow>
      <StatTile
        icon="calendar-outline"
        tone="accent"
        label={t(isNarrow ? 'notices.types.appointment' : 'notices.tiles.nextAppointment')}
        value={summary ? describeStart(summary.nextAppointment?.startsAt) : '–'}
        onPress={() => router.push('/appointments')}
      />
      <DocumentsTile buildingId={id} />
      <StatTile
        icon="call-outline"
        tone="danger"
        label={t('notices.tiles.emergency')}
        value={t(isNarrow ? 'notices.tiles.help' : 'notices.tiles.contacts')}
        onPress={() => router.push('/contacts')}
      />
    </StatTileRow>
  );
}
