import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useStartConversation } from '@/hooks/queries/conversations';

import { Button } from '../Button/Button';

type MessageButtonProps = {
  label: string;
  recipientId: string;
  /** The listing that the chat shows as its context. */
  listingId?: string;
  variant?: 'primary' | 'outline';
};

/** Opens the chat with a member. */
export function MessageButton({
  label,
  recipientId,
  listingId,
  variant,
}: MessageButtonProps): ReactElement {
  const { mutate: startConversation, isPending } = useStartConversation();
  return (
    <Button
      label={label}
      icon="chatbubble"
      variant={variant}
      loading={isPending}
      onPress={() =>
        startConversation(
          { recipientId, listingId },
          { onSuccess: ({ id }) => router.push(`/conversations/${id}`) },
        )
      }
    />
  );
}
