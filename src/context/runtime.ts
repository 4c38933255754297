import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Persistor } from 'redux-persist';

import type { SocketClient } from '@/api/socket';
import type { TokenStore } from '@/api/tokenStore';
import type { OutboxWorker } from '@/redux/outboxWorker';
import type { AppStore } from '@/redux/store';
import type { Adapters } from '@/services/adapters';

/** The long-lived objects of one run of the app. */
export type Runtime = {
  adapters: Adapters;
  store: AppStore;
  persistor: Persistor;
  queryClient: QueryClient;
  tokenStore: TokenStore;
  socket: SocketClient;
  outboxWorker: OutboxWorker;
};

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}
