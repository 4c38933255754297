import { useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { redeemInvitation } from '@/api/services/auth';
import type { User } from '@/api/types';
import { updateUser } from '@/redux/slices/session';
import { updateSettings } from '@/redux/slices/settings';

/** Returns a function that stores the user from the response to an account change. */
export function useStoreUser(): (user: User) => void {
  const dispatch = useDispatch();
  return (user) => void dispatch(updateUser(user));
}

/** Returns a function that redeems a code and makes its building the active one. */
export function useRedeemInvitation(): (code: string, buildingId: string) => Promise<void> {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return async (code, buildingId) => {
    dispatch(updateUser(await redeemInvitation(code)));
    dispatch(updateSettings({ activeBuildingId: buildingId }));
    void queryClient.invalidateQueries();
  };
}
