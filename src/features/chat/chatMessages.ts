import { unionBy } from 'es-toolkit';

import type { Failure } from '@/api/errors';
import type { Conversation, Message } from '@/api/types';
import type { Photo } from '@/hooks/useFormFiles';
import type { OutboxEntry } from '@/redux/slices/outbox';

type DeliveryStatus = 'sent' | 'delivered' | 'read';

/** A stored message, or an outbox entry that is not stored yet. */
export type ChatMessage = {
  /** Stays the same when the server stores an outbox entry. */
  key: string;
  /** Null for an outbox entry. */
  id: string | null;
  clientId: string;
  text: string;
  photos: Photo[];
  createdAt: string;
  isOwn: boolean;
  isRemoved: boolean;
  /** Null for a message of the peer. */
  status: DeliveryStatus | OutboxEntry['status'] | null;
  failure: Failure | null;
};

function getDeliveryStatus(
  conversation: Conversation,
  { senderId, sequence }: Message,
): DeliveryStatus | null {
  if (senderId === conversation.peer.id) {
    return null;
  }
  if (sequence <= conversation.peerReadSequence) {
    return 'read';
  }
  return sequence <= conversation.peerDeliveredSequence ? 'delivered' : 'sent';
}

export function isUnsent({ status }: Pick<ChatMessage, 'status'>): boolean {
  return status === 'failed' || status === 'refused';
}

function convertMessage(conversation: Conversation, message: Message): ChatMessage {
  return {
    key: `${message.senderId}:${message.clientId}`,
    id: message.id,
    clientId: message.clientId,
    text: message.text,
    photos: message.photoKeys,
    createdAt: message.createdAt,
    isOwn: message.senderId !== conversation.peer.id,
    isRemoved: message.removed,
    status: getDeliveryStatus(conversation, message),
    failure: null,
  };
}

function convertOutboxEntry(
  entry: OutboxEntry<'sendMessage'>,
  hasFailedEntry: boolean,
): ChatMessage {
  return {
    key: `${entry.userId}:${entry.clientId}`,
    id: null,
    clientId: entry.clientId,
    text: entry.payload.text,
    photos: entry.photos,
    createdAt: entry.createdAt,
    isOwn: true,
    isRemoved: false,
    // Entries are sent in order, so a pending one is not attempted while another has failed.
    status: entry.status === 'pending' && hasFailedEntry ? 'failed' : entry.status,
    failure: entry.failure,
  };
}

/** Returns the stored messages followed by the outbox entries that are not among them. */
export function listChatMessages(
  conversation: Conversation,
  messages: Message[],
  entries: OutboxEntry<'sendMessage'>[],
): ChatMessage[] {
  const hasFailedEntry = entries.some(({ status }) => status === 'failed');
  return unionBy(
    messages.map((message) => convertMessage(conversation, message)),
    entries.map((entry) => convertOutboxEntry(entry, hasFailedEntry)),
    ({ key }) => key,
  );
}
