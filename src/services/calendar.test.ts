import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
}));

const EVENT = { title: 'Water shut off', timeZone: 'Europe/Berlin' };

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it('opens the event form without a permission request on a current system', async () => {
  setSystemVersion('17.0');

  await nativeCalendar.addEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('needs the permission only on iOS 16', async () => {
  setSystemVersion('16.4');

  expect(await nativeCalendar.addEvent(EVENT)).toBe(
    Platform.select({ ios: 'denied', android: 'opened' }),
  );
});
