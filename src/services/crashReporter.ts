import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { attemptAsync } from 'es-toolkit';

/** Reports errors with the user id only. No method throws. */
export type CrashReporter = {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
};

export const nativeCrashReporter: CrashReporter = {
  setUserId: (userId) => void attemptAsync(async () => setUserId(getCrashlytics(), userId ?? '')),
  recordError: (error) => void attemptAsync(async () => recordError(getCrashlytics(), error)),
};
