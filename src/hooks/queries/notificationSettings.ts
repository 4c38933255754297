import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  getNotificationSettings,
  sendTestNotification,
  updateNotificationSettings,
} from '@/api/services/notifications';
import type { NotificationSettings } from '@/api/types';

const SETTINGS_KEY = ['notifications', 'settings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: getNotificationSettings,
    meta: { offlinePriority: 'low' },
  });
}

export function useUpdateNotificationSettings(): UseMutationResult<
  NotificationSettings,
  Error,
  NotificationSettings
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateNotificationSettings,
    // Each request replaces all settings, so the requests must arrive in order.
    scope: { id: 'notificationSettings' },
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      queryClient.setQueryData(SETTINGS_KEY, settings);
    },
  });
}

export function useSendTestNotification(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: sendTestNotification });
}
