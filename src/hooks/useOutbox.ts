import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useRuntime } from '@/context/runtime';
import { addOutboxEntry, removeOutboxEntry, updateOutboxEntry } from '@/redux/slices/outbox';
import type { NewOutboxEntry, OutboxEntry, OutboxKind } from '@/redux/slices/outbox';
import { useAppSelector } from '@/redux/store';

import { useCurrentUser } from './useCurrentUser';

type Outbox = {
  /** Resolves once the entry is on disk. Sending continues in the background. */
  enqueueEntry(entry: NewOutboxEntry): Promise<void>;
  retryEntry(clientId: string): void;
  discardEntry(clientId: string): void;
};

export function useOutbox(): Outbox {
  const { store, persistor, outboxWorker } = useRuntime();
  const userId = useCurrentUser().id;

  return useMemo<Outbox>(
    () => ({
      async enqueueEntry(entry) {
        const createdAt = new Date().toISOString();
        store.dispatch(
          addOutboxEntry({
            ...entry,
            userId,
            createdAt,
            photoKeys: [],
            status: 'pending',
            failure: null,
          }),
        );
        await persistor.flush();
        void outboxWorker.flushOutbox();
      },
      retryEntry(clientId) {
        store.dispatch(updateOutboxEntry({ clientId, status: 'pending', failure: null }));
        void outboxWorker.flushOutbox();
      },
      discardEntry: (clientId) => void store.dispatch(removeOutboxEntry(clientId)),
    }),
    [store, persistor, outboxWorker, userId],
  );
}

/** The signed-in user's unsent entries of one kind, oldest first. */
export function useOutboxEntries<Kind extends OutboxKind>(
  kind: Kind,
  orderingKey?: string,
): OutboxEntry<Kind>[] {
  return useAppSelector(
    ({ outbox, session }) =>
      outbox.entries.filter(
        (entry) =>
          entry.userId === session.user?.id &&
          entry.kind === kind &&
          (orderingKey === undefined || entry.orderingKey === orderingKey),
      ),
    shallowEqual,
  ) as OutboxEntry<Kind>[];
}
