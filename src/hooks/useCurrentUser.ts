import type { User } from '@/api/types';
import { useAppSelector } from '@/redux/store';

export function useCurrentUser(): User {
  const user = useAppSelector((state) => state.session.user);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
