import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export type CalendarEvent = {
  title: string;
  notes: string;
  location: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
};

export type Calendar = {
  /** Opens the system's event form, filled in. */
  addEvent(event: CalendarEvent): Promise<'opened' | 'denied'>;
};

// The system form needs no permission on Android or from this iOS version.
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const nativeCalendar: Calendar = {
  async addEvent(event) {
    const needsPermission =
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    await createEventInCalendarAsync(event);
    return 'opened';
  },
};
