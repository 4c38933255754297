import type { SecureStorage } from '@/services/secureStorage';

import type { Session } from './generated/schema';

export type Tokens = {
  userId: string;
  accessToken: string;
  refreshToken: string;
  receivedAtMs: number;
};

const STORAGE_KEY = 'tokens';

/** Keeps the session's tokens in secure storage, with a copy in memory. */
export class TokenStore {
  private tokens: Tokens | null | undefined;

  constructor(private readonly storage: SecureStorage) {}

  /** Rejects while the storage is unavailable, which is not the same as having no tokens. */
  async getTokens(): Promise<Tokens | null> {
    if (this.tokens !== undefined) {
      return this.tokens;
    }
    const stored = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? 'null') as Tokens | null;
    // A save or a clear during the read is newer than the stored value.
    if (this.tokens === undefined) {
      this.tokens = stored;
    }
    return this.tokens;
  }

  getLoadedAccessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  async saveTokens({ user, accessToken, refreshToken }: Session): Promise<void> {
    this.tokens = { userId: user.id, accessToken, refreshToken, receivedAtMs: Date.now() };
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.tokens));
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.storage.deleteItem(STORAGE_KEY);
  }
}
