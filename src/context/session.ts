import { noop } from 'es-toolkit';

import { addPendingSignOut, sendPendingSignOuts } from '@/api/pendingSignOuts';
import type { Session } from '@/api/types';
import { expireSession, removeAccount, startSession } from '@/redux/slices/session';
import { DOWNLOAD_DIRECTORY, getUploadDirectory } from '@/services/localFiles';

import type { Runtime } from './runtime';

export async function signIn(
  { tokenStore, queryClient, store }: Runtime,
  session: Session,
): Promise<void> {
  await tokenStore.saveTokens(session);
  // Removes responses to the previous account that arrived after its sign-out.
  queryClient.removeQueries({ type: 'inactive' });
  store.dispatch(startSession(session.user));
}

/** Removes everything of the account from the phone. It works offline. */
export async function signOut(runtime: Runtime, userId: string): Promise<void> {
  const { secureStorage, fileStorage } = runtime.adapters;
  const tokens = await runtime.tokenStore.getTokens();
  if (tokens) {
    await addPendingSignOut(secureStorage, tokens.accessToken);
  }
  runtime.store.dispatch(removeAccount(userId));
  await Promise.all([
    clearSessionData(runtime),
    fileStorage.deleteDirectory(getUploadDirectory(userId)),
  ]);
  sendPendingSignOuts(secureStorage).catch(noop);
}

/** Returns to Sign in, and keeps the account's drafts and outbox. */
export async function handleExpiredSession(runtime: Runtime): Promise<void> {
  runtime.store.dispatch(expireSession());
  await clearSessionData(runtime);
}

async function clearSessionData({
  adapters,
  persistor,
  queryClient,
  tokenStore,
}: Runtime): Promise<void> {
  queryClient.clear();
  // One failure must not keep the other data on the phone.
  await Promise.allSettled([
    tokenStore.clearTokens(),
    persistor.flush(),
    adapters.fileStorage.deleteDirectory(DOWNLOAD_DIRECTORY),
    adapters.system.clearImageCache(),
    adapters.pushNotifications.clearNotifications(),
  ]);
}
