import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useAdapters } from '@/context/runtime';
import { updateSettings } from '@/redux/slices/settings';
import type { PushPermission } from '@/services/pushNotifications';

const PERMISSION_KEY = ['pushPermission'];

/** The permission is read again on each return to the app, for example from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushNotifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushNotifications.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Returns a function that shows the system's prompt. Offer it only beside an explanation. */
export function useRequestPushPermission(): () => void {
  const { pushNotifications } = useAdapters();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: () => pushNotifications.requestPermission(),
    onSuccess(permission) {
      queryClient.setQueryData(PERMISSION_KEY, permission);
      dispatch(updateSettings({ hasSeenPushExplanation: true }));
    },
  }).mutate;
}
