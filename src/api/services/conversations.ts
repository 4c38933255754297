import { sendRequest } from '../client';
import type {
  Conversation,
  ConversationPage,
  CreateConversationRequest,
  MessagePage,
  QueryParams,
  RecipientPage,
} from '../types';

export function listConversations(
  params: QueryParams<'listConversations'>,
): Promise<ConversationPage> {
  return sendRequest({ url: '/conversations', params });
}

export function getConversation(id: string): Promise<Conversation> {
  return sendRequest({ url: `/conversations/${id}` });
}

export function createConversation(data: CreateConversationRequest): Promise<Conversation> {
  return sendRequest({ method: 'POST', url: '/conversations', data });
}

export function listMessages(
  conversationId: string,
  params: QueryParams<'listMessages'>,
): Promise<MessagePage> {
  return sendRequest({ url: `/conversations/${conversationId}/messages`, params });
}

export function listRecipients(params: QueryParams<'listRecipients'>): Promise<RecipientPage> {
  return sendRequest({ url: '/recipients', params });
}
