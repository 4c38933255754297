import { onlineManager } from '@tanstack/react-query';
import { persistStore, type Persistor } from 'redux-persist';

import { configureApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { uploadMedia } from '@/api/services/media';
import { SocketClient } from '@/api/socket';
import { TokenStore } from '@/api/tokenStore';
import type { Runtime } from '@/context/runtime';
import { handleExpiredSession } from '@/context/session';
import { createChatSenders } from '@/features/chat/outboxSenders';
import { createReportSenders } from '@/features/reports/outboxSenders';
import { createReadMarkerSenders } from '@/hooks/readMarkers';
import { GuardedStorage } from '@/redux/guardedStorage';
import { OutboxWorker } from '@/redux/outboxWorker';
import { restoreQuerySnapshot } from '@/redux/querySnapshot';
import { createStore, type AppStore } from '@/redux/store';
import type { Adapters } from '@/services/adapters';
import { getUploadDirectory } from '@/services/localFiles';

/** Wires the app and restores its stored state. It waits for no network request. */
export async function createRuntime(adapters: Adapters, apiUrl: string): Promise<Runtime> {
  const { crashReporter, fileStorage, secureStorage } = adapters;
  const storage = new GuardedStorage();
  const store = createStore(storage);
  const queryClient = createQueryClient(crashReporter.recordError);
  const tokenStore = new TokenStore(secureStorage);
  const socket = new SocketClient();
  const outboxWorker = new OutboxWorker({
    store,
    senders: {
      ...createReadMarkerSenders(queryClient),
      ...createReportSenders(queryClient),
      ...createChatSenders(queryClient, socket),
    },
    uploadPhoto: async (photo): Promise<string> =>
      (await uploadMedia(fileStorage, photo, 'photo')).key,
    deleteFile: fileStorage.deleteFile,
  });
  const persistor = await rehydrateStore(store);
  const runtime = { adapters, store, persistor, queryClient, tokenStore, socket, outboxWorker };

  configureApiClient({
    baseUrl: apiUrl,
    tokenStore,
    onSessionExpired: () => void handleExpiredSession(runtime),
    onReachabilityChange: (isReachable) => onlineManager.setOnline(isReachable),
  });
  if (store.getState().session.user) {
    restoreQuerySnapshot(queryClient, store.getState().queryCache.snapshot);
  }
  // Unreadable secure storage signs nobody out: the next request reads it again.
  await reconcileTokens(runtime).catch(crashReporter.recordError);
  if (!storage.hasReadFailure()) {
    await deleteUnreferencedUploads(runtime).catch(crashReporter.recordError);
  }
  return runtime;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** The iOS keychain outlives an uninstall, and an Android backup restores state without tokens. */
async function reconcileTokens(runtime: Runtime): Promise<void> {
  const tokens = await runtime.tokenStore.getTokens();
  if (tokens?.userId !== runtime.store.getState().session.user?.id) {
    await handleExpiredSession(runtime);
  }
}

async function deleteUnreferencedUploads({
  adapters: { fileStorage },
  store,
}: Runtime): Promise<void> {
  const { session, drafts, outbox } = store.getState();
  if (!session.user) {
    return;
  }
  const references = JSON.stringify([drafts, outbox]);
  const files = await fileStorage.listFiles(getUploadDirectory(session.user.id));
  const unreferencedFiles = files.filter(({ path }) => !references.includes(path));
  await Promise.all(unreferencedFiles.map(({ path }) => fileStorage.deleteFile(path)));
}
