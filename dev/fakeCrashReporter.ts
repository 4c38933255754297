import { noop } from 'es-toolkit';

import type { CrashReporter } from '@/services/crashReporter';

export const fakeCrashReporter: CrashReporter = {
  setUserId: noop,
  recordError: (error) => console.error('crash report:', error),
};
