import { useMutation } from '@tanstack/react-query';

import { useExplainPermission } from '@/components';
import { useAdapters } from '@/context/runtime';
import { showErrorToast } from '@/hooks/toast';
import type { CalendarEvent } from '@/services/calendar';

/** Returns a function that opens the system's event form, or explains a refused permission. */
export function useAddToCalendar(): (event: CalendarEvent) => void {
  const { calendar } = useAdapters();
  const explainPermission = useExplainPermission();
  return useMutation({
    mutationFn: (event: CalendarEvent) => calendar.addEvent(event),
    onSuccess: (result) => result === 'denied' && explainPermission('calendar'),
    onError: showErrorToast,
  }).mutate;
}
