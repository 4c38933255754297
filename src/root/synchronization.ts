import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { isSubset, noop, throttle } from 'es-toolkit';

import { invalidateChangedQueries } from '@/api/invalidation';
import { getCurrentUser } from '@/api/services/auth';
import type { Resource, User } from '@/api/types';
import type { Runtime } from '@/context/runtime';
import { unreadCountsQuery } from '@/hooks/queries/counts';
import { createQuerySnapshot } from '@/redux/querySnapshot';
import { saveQuerySnapshot } from '@/redux/slices/queryCache';
import { updateUser } from '@/redux/slices/session';
import { combineCleanups, type Cleanup } from '@/utils/cleanup';

import { scheduleRetries } from './connectivity';

const SNAPSHOT_INTERVAL_MS = 1000;

/** Keeps the phone's data and the server's consistent while a user is signed in. */
export function startSynchronization(runtime: Runtime): Cleanup {
  return combineCleanups(
    connectSocket(runtime),
    refetchOnSocketEvents(runtime),
    observeCurrentUser(runtime),
    persistQueries(runtime),
    scheduleRetries(() => void runtime.outboxWorker.flushOutbox()),
  );
}

function connectSocket({ socket }: Runtime): Cleanup {
  socket.start();
  return combineCleanups(
    focusManager.subscribe((isFocused) => (isFocused ? socket.start() : socket.stop())),
    onlineManager.subscribe((isOnline) => isOnline && focusManager.isFocused() && socket.start()),
    () => socket.stop(),
  );
}

/** The first element of every query key is the Resource that a "changed" event names. */
function refetchOnSocketEvents({ socket, queryClient }: Runtime): Cleanup {
  const invalidateResource = (resource: Resource): Promise<void> =>
    invalidateChangedQueries(queryClient, [resource]);

  // Counts that changed without an event show that events were lost.
  async function detectLostEvents(): Promise<void> {
    const previousCounts = queryClient.getQueryData(unreadCountsQuery.queryKey);
    await invalidateResource('counts');
    if (queryClient.getQueryData(unreadCountsQuery.queryKey) !== previousCounts) {
      await invalidateChangedQueries(queryClient);
    }
  }

  return combineCleanups(
    socket.subscribe('ready', () => void invalidateChangedQueries(queryClient)),
    socket.subscribe('changed', ({ resources }) => resources.forEach(invalidateResource)),
    socket.subscribe('heartbeat', () => void detectLostEvents()),
    // A close or a refused handshake can mean that the session or a membership has ended.
    socket.subscribe('close', ({ code }) => code !== undefined && invalidateResource('me')),
  );
}

function listMembershipIds(user: User | null): string[] {
  return user?.memberships.map((membership) => membership.id) ?? [];
}

function observeCurrentUser({ adapters, queryClient, store }: Runtime): Cleanup {
  async function synchronizeUser(): Promise<User> {
    const knownMembershipIds = listMembershipIds(store.getState().session.user);
    const user = await getCurrentUser();
    store.dispatch(updateUser(user));
    // Data of a building that the user has left must not stay readable.
    if (!isSubset(listMembershipIds(user), knownMembershipIds)) {
      // A reset restores a query's initialData, and refetches only the active queries.
      queryClient.removeQueries({ type: 'inactive' });
      void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
      void adapters.system.clearImageCache();
    }
    return user;
  }

  return new QueryObserver(queryClient, { queryKey: ['me'], queryFn: synchronizeUser }).subscribe(
    noop,
  );
}

function persistQueries({ queryClient, store }: Runtime): Cleanup {
  const saveSnapshot = throttle(
    () => store.dispatch(saveQuerySnapshot(createQuerySnapshot(queryClient))),
    SNAPSHOT_INTERVAL_MS,
    { edges: ['trailing'] },
  );
  return combineCleanups(
    queryClient
      .getQueryCache()
      .subscribe(({ type }) => (type === 'updated' || type === 'removed') && saveSnapshot()),
    focusManager.subscribe(saveSnapshot.flush),
    saveSnapshot.cancel,
  );
}
