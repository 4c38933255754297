import { useEffect, useEffectEvent } from 'react';

import type { Notice } from '@/api/types';
import { useMarkNoticeRead } from '@/hooks/queries/notices';

/** Marks the displayed notice read. */
export function useReadMarker(notice: Notice): void {
  const markRead = useMarkNoticeRead();
  const markIfUnread = useEffectEvent(() => !notice.read && markRead(notice));
  useEffect(() => void markIfUnread(), [notice.id, notice.read]);
}
