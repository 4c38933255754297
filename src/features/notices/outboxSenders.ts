import type { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import { markNoticeRead } from '@/api/services/notices';
import { refetchNotices } from '@/hooks/queries/notices';
import type { OutboxSenders } from '@/redux/outboxWorker';

export function createNoticeSenders(
  queryClient: QueryClient,
): Pick<OutboxSenders, 'markNoticeRead'> {
  return {
    async markNoticeRead({ noticeId }) {
      try {
        await markNoticeRead(noticeId);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        // The user cannot edit a refused marker, so it is dropped and the refetch undoes it.
        void refetchNotices(queryClient);
      }
    },
  };
}
