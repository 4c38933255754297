import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import type { Notice } from '@/api/types';
import { markCachedNoticeRead } from '@/hooks/queries/notices';
import { useOutbox } from '@/hooks/useOutbox';

/** Marks the displayed notice read at once. The outbox keeps the marker through a restart. */
export function useMarkNoticeRead(notice: Notice): void {
  const queryClient = useQueryClient();
  const { enqueueEntry } = useOutbox();

  const markRead = useEffectEvent(() => {
    markCachedNoticeRead(queryClient, notice);
    void enqueueEntry({
      kind: 'markNoticeRead',
      clientId: randomUUID(),
      orderingKey: 'noticeReadMarkers',
      payload: { noticeId: notice.id },
      photos: [],
    });
  });

  useEffect(() => {
    if (!notice.read) {
      markRead();
    }
  }, [notice.id, notice.read]);
}
