import { useFileCacheEviction } from '@/hooks/queries/cachedFiles';
import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Removes deleted, replaced and no longer permitted documents and attachments from the phone. */
export function useFileCacheSync(): void {
  const { refetch } = useFileCacheEviction();
  useSocketEvent('changed', ({ resources }) => resources.includes('notices') && void refetch());
}
