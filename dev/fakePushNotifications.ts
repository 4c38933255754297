import { asyncNoop } from 'es-toolkit';

import type { PushNotifications } from '@/services/pushNotifications';

export const fakePushNotifications: PushNotifications = { clearNotifications: asyncNoop };
