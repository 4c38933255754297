import { Mutex } from 'es-toolkit';

import type { SecureStorage } from '@/services/secureStorage';

import { isUnauthorized } from './errors';
import { revokeSession } from './services/auth';

const STORAGE_KEY = 'pendingSignOuts';

const storageMutex = new Mutex();

async function readPendingTokens(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

async function updatePendingTokens(
  storage: SecureStorage,
  update: (accessTokens: string[]) => string[],
): Promise<void> {
  await storageMutex.acquire();
  try {
    await storage.setItem(STORAGE_KEY, JSON.stringify(update(await readPendingTokens(storage))));
  } finally {
    storageMutex.release();
  }
}

/** Records a sign-out, so that the session and its pushes end even if the phone is offline now. */
export function addPendingSignOut(storage: SecureStorage, accessToken: string): Promise<void> {
  return updatePendingTokens(storage, (accessTokens) => [...accessTokens, accessToken]);
}

/** Rejects when the server is unreachable; the remaining sign-outs stay recorded. */
export async function sendPendingSignOuts(storage: SecureStorage): Promise<void> {
  for (const accessToken of await readPendingTokens(storage)) {
    await revokeSession(accessToken).catch((error: unknown) => {
      if (!isUnauthorized(error)) {
        throw error;
      }
    });
    await updatePendingTokens(storage, (tokens) => tokens.filter((token) => token !== accessToken));
  }
}
