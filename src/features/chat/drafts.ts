import type { ComposedMessage } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { selectDraft } from '@/redux/slices/drafts';
import { useAppSelector } from '@/redux/store';

export function getDraftKey(conversationId: string): string {
  return `message:${conversationId}`;
}

/** The content of a conversation's send box, or null if it is empty. */
export function useMessageDraft(conversationId: string): ComposedMessage | null {
  const userId = useCurrentUser().id;
  const json = useAppSelector((state) =>
    selectDraft(state, { userId, key: getDraftKey(conversationId) }),
  );
  const draft = JSON.parse(json ?? 'null') as ComposedMessage | null;
  return draft && (draft.text.trim() !== '' || draft.photos.length > 0) ? draft : null;
}
