import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { isRefusal } from '@/api/errors';
import { markArticleRead } from '@/api/services/articles';
import { markDocumentOpened } from '@/api/services/documents';
import { markNoticeRead } from '@/api/services/notices';
import type { OutboxSenders } from '@/redux/outboxWorker';
import type { OutboxPayloads } from '@/redux/slices/outbox';

import { useOutbox } from './useOutbox';

const REQUESTS_BY_RESOURCE = {
  articles: markArticleRead,
  documents: markDocumentOpened,
  notices: markNoticeRead,
};

/** Returns a function that stores a read marker in the outbox, where it outlasts a restart. */
export function useEnqueueReadMarker(): (marker: OutboxPayloads['markRead']) => void {
  const { enqueueEntry } = useOutbox();
  return (payload) =>
    void enqueueEntry({
      kind: 'markRead',
      clientId: randomUUID(),
      orderingKey: 'readMarkers',
      payload,
      photos: [],
    });
}

export function createReadMarkerSenders(queryClient: QueryClient): Pick<OutboxSenders, 'markRead'> {
  return {
    async markRead({ resource, id }) {
      try {
        await REQUESTS_BY_RESOURCE[resource](id);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        // The user cannot edit a refused marker, so it is dropped and the refetch undoes it.
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  };
}
