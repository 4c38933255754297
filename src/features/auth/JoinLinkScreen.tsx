import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/redux/store';

/** Opens an invitation link on the form that fits the session, with the code filled in. */
export function JoinLinkScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  return (
    <Redirect
      withAnchor={isSignedIn}
      href={{ pathname: isSignedIn ? '/account/add-home' : '/welcome', params: { code } }}
    />
  );
}
