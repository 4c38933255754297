import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/types';
import { Button } from '@/components';
import { useAddToCalendar } from '@/features/calendar/useAddToCalendar';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';

type AddToCalendarButtonProps = { notice: Notice; building: MemberBuilding };

/** Renders nothing unless the notice is an appointment that has not ended. */
export function AddToCalendarButton({
  notice: { title, body, startsAt, endsAt },
  building,
}: AddToCalendarButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar();
  if (startsAt === null || endsAt === null || new Date(endsAt) <= new Date()) {
    return null;
  }
  const event = {
    title,
    notes: body,
    location: building.street,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    timeZone: building.timeZone,
  };
  return (
    <Button
      variant="outline"
      icon="calendar-outline"
      label={t('notices.addToCalendar')}
      onPress={() => addToCalendar(event)}
    />
  );
}
