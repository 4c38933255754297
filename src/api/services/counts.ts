import { sendRequest } from '../client';
import type { UnreadCounts } from '../types';

export function getUnreadCounts(): Promise<UnreadCounts> {
  return sendRequest({ url: '/me/counts' });
}
