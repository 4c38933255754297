import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { nativeCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

it('records a non-fatal error', () => {
  const error = new Error('render failed');

  nativeCrashReporter.recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});

it('clears the user id after sign-out', () => {
  nativeCrashReporter.setUserId(null);

  expect(setUserId).toHaveBeenCalledWith('instance', '');
});

it('does not throw when Firebase is not configured', () => {
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error('no default app');
  });

  expect(() => nativeCrashReporter.recordError(new Error())).not.toThrow();
});
