import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useAppSelector } from '@/redux/store';

/** Opens an invitation link on the form that fits the session, with the code filled in. */
export function JoinLinkScreen(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  useFocusEffect(
    useCallback(() => {
      // In a running app, a Redirect would mount the layout and its subscriptions a second time.
      router.dismissTo(
        { pathname: isSignedIn ? '/account/add-home' : '/welcome', params: { code } },
        { withAnchor: isSignedIn },
      );
    }, [code, isSignedIn]),
  );
  return null;
}
