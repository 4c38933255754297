import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';
import { persistReducer, type Storage } from 'redux-persist';

import { draftsSlice } from './slices/drafts';
import { outboxSlice } from './slices/outbox';
import { queryCacheSlice } from './slices/queryCache';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';

export type RootState = {
  session: ReturnType<typeof sessionSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  drafts: ReturnType<typeof draftsSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  queryCache: ReturnType<typeof queryCacheSlice.reducer>;
};

export type AppStore = Store<RootState>;

/** Each slice has its own storage key and version. A new version needs a `migrate` function. */
export function createStore(storage: Storage): AppStore {
  function persistSlice<State>(
    slice: { name: string; reducer: Reducer<State> },
    version: number,
  ): Reducer<State> {
    // With a timeout, a slow read would be treated as empty and then overwritten.
    const config = { key: slice.name, version, storage, timeout: 0 };
    return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
  }

  return configureStore({
    reducer: {
      session: persistSlice(sessionSlice, 1),
      settings: persistSlice(settingsSlice, 1),
      drafts: persistSlice(draftsSlice, 1),
      outbox: persistSlice(outboxSlice, 1),
      queryCache: persistSlice(queryCacheSlice, 1),
    },
    // redux-persist's own actions carry functions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
