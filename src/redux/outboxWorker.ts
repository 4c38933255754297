import { getFailure, isRefusal } from '@/api/errors';
import type { LocalFile } from '@/services/localFiles';

import { removeOutboxEntry, updateOutboxEntry } from './slices/outbox';
import type { NewOutboxEntry, OutboxEntry, OutboxKind, OutboxPayloads } from './slices/outbox';
import type { AppStore } from './store';

/**
 * A sender resolves once the server has acknowledged the write and the query cache shows it. It
 * rejects with an ApiError.
 */
export type OutboxSenders = {
  [Kind in OutboxKind]: (
    request: OutboxPayloads[Kind] & { clientId: string; photoKeys: string[] },
  ) => Promise<void>;
};

type Dependencies = {
  store: AppStore;
  senders: OutboxSenders;
  /** Resolves to the photo's media key. */
  uploadPhoto(photo: LocalFile): Promise<string>;
  deleteFile(path: string): Promise<void>;
};

/** Sends the signed-in user's entries: in order within an orderingKey, and in parallel across keys. */
export class OutboxWorker {
  private readonly runningFlushes = new Map<string, Promise<void>>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves when every entry was sent, was refused, or waits behind a failed one. */
  async flushOutbox(): Promise<void> {
    for (const { orderingKey } of this.listSendableEntries()) {
      if (!this.runningFlushes.has(orderingKey)) {
        this.runningFlushes.set(orderingKey, this.flushInOrder(orderingKey));
      }
    }
    await Promise.all(this.runningFlushes.values());
  }

  private listSendableEntries(): OutboxEntry[] {
    const { outbox, session } = this.dependencies.store.getState();
    return outbox.entries.filter(
      (entry) => entry.userId === session.user?.id && entry.status !== 'refused',
    );
  }

  private async flushInOrder(orderingKey: string): Promise<void> {
    const findNextEntry = (): OutboxEntry | undefined =>
      this.listSendableEntries().find((entry) => entry.orderingKey === orderingKey);

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      if ((await this.processEntry(entry)) === 'failed') {
        break;
      }
    }
    this.runningFlushes.delete(orderingKey);
  }

  private async processEntry(entry: OutboxEntry): Promise<'sent' | 'failed' | 'refused'> {
    const { store, deleteFile } = this.dependencies;
    try {
      await this.uploadAndSend(entry).catch((error: unknown) => {
        if (getFailure(error).reason !== 'media_not_found') {
          throw error;
        }
        // The server has deleted uploads that stayed unattached for too long.
        return this.uploadAndSend({ ...entry, photoKeys: [] });
      });
    } catch (error) {
      const status = isRefusal(error) ? 'refused' : 'failed';
      store.dispatch(
        updateOutboxEntry({ clientId: entry.clientId, status, failure: getFailure(error) }),
      );
      return status;
    }
    store.dispatch(removeOutboxEntry(entry.clientId));
    await Promise.allSettled(entry.photos.map((photo) => deleteFile(photo.path)));
    return 'sent';
  }

  private async uploadAndSend(entry: OutboxEntry): Promise<void> {
    const { store, uploadPhoto } = this.dependencies;
    let { photoKeys } = entry;
    for (const photo of entry.photos.slice(photoKeys.length)) {
      this.requireSendable(entry);
      photoKeys = [...photoKeys, await uploadPhoto(photo)];
      store.dispatch(updateOutboxEntry({ clientId: entry.clientId, photoKeys }));
    }
    this.requireSendable(entry);
    await this.callSender(entry, photoKeys);
  }

  private requireSendable({ clientId }: OutboxEntry): void {
    if (!this.listSendableEntries().some((entry) => entry.clientId === clientId)) {
      throw new Error(`outbox entry ${clientId} was discarded, or its user is no longer signed in`);
    }
  }

  private callSender<Kind extends OutboxKind>(
    entry: NewOutboxEntry<Kind>,
    photoKeys: string[],
  ): Promise<void> {
    return this.dependencies.senders[entry.kind]({
      ...entry.payload,
      clientId: entry.clientId,
      photoKeys,
    });
  }
}
