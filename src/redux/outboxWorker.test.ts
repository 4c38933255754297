import { groupBy, range } from 'es-toolkit';
import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { createNetworkError, createRefusal } from '@/api/errors';
import { createUser, USER_ID } from '@test/fixtures/users';

import { GuardedStorage } from './guardedStorage';
import { OutboxWorker } from './outboxWorker';
import { addOutboxEntry } from './slices/outbox';
import { startSession } from './slices/session';
import { createStore } from './store';

function createEntry(clientId, { photoCount = 0, ...overrides } = {}) {
  const photos = range(photoCount).map((index) => ({
    id: `${clientId}-photo-${index}`,
    path: `${clientId}/${index}`,
  }));
  return {
    kind: 'sendMessage',
    clientId,
    userId: USER_ID,
    orderingKey: 'a',
    payload: {},
    photos,
    photoKeys: [],
    status: 'pending',
    ...overrides,
  };
}

function createWorker(
  entries,
  { sendMessage = jest.fn(), uploadPhoto = async ({ id }) => id } = {},
) {
  const store = createStore(new GuardedStorage());
  store.dispatch(startSession(createUser()));
  entries.forEach((entry) => store.dispatch(addOutboxEntry(entry)));
  const deleteFile = jest.fn();
  const worker = new OutboxWorker({ store, senders: { sendMessage }, uploadPhoto, deleteFile });
  return { worker, sendMessage, deleteFile, listEntries: () => store.getState().outbox.entries };
}

it('keeps a refused entry with its reason and does not send it again', async () => {
  const sendMessage = jest.fn().mockRejectedValue(createRefusal('too_long'));
  const { worker, listEntries } = createWorker([createEntry('1')], { sendMessage });

  await worker.flushOutbox();
  await worker.flushOutbox();

  expect(sendMessage).toHaveBeenCalledTimes(1);
  expect(listEntries()).toMatchObject([{ status: 'refused', failure: { reason: 'too_long' } }]);
});

it('sends the entries behind a refused one', async () => {
  const sendMessage = jest.fn().mockRejectedValueOnce(createRefusal('too_long'));
  const { worker, listEntries } = createWorker([createEntry('1'), createEntry('2')], {
    sendMessage,
  });

  await worker.flushOutbox();

  expect(listEntries()).toMatchObject([{ clientId: '1' }]);
});

it('does not send the entry of another account', async () => {
  const { worker, sendMessage } = createWorker([createEntry('1', { userId: 'user-2' })]);

  await worker.flushOutbox();

  expect(sendMessage).not.toHaveBeenCalled();
});

it('sends an entry once for concurrent flushes', async () => {
  const { worker, sendMessage } = createWorker([createEntry('1')]);

  await Promise.all([worker.flushOutbox(), worker.flushOutbox()]);

  expect(sendMessage).toHaveBeenCalledTimes(1);
});

it('uploads a photo again when its key has expired', async () => {
  const sendMessage = jest.fn().mockRejectedValueOnce(createRefusal('media_not_found'));
  const { worker } = createWorker([createEntry('1', { photoCount: 1, photoKeys: ['expired'] })], {
    sendMessage,
  });

  await worker.flushOutbox();

  expect(sendMessage).toHaveBeenLastCalledWith({ clientId: '1', photoKeys: ['1-photo-0'] });
});

it('deletes a photo only after the acknowledgement', async () => {
  const sendMessage = jest.fn().mockRejectedValueOnce(createNetworkError());
  const { worker, deleteFile } = createWorker([createEntry('1', { photoCount: 1 })], {
    sendMessage,
  });

  await worker.flushOutbox();
  expect(deleteFile).not.toHaveBeenCalled();

  await worker.flushOutbox();
  expect(deleteFile).toHaveBeenCalledWith('1/0');
});

/** Drains the outbox while each call meets the next fault. Returns what an idempotent server holds. */
async function drainWithFaults(entries, faults) {
  const storedRequests = new Map();
  let remainingEntries = entries;
  while (remainingEntries.length > 0) {
    let killProcess;
    const killed = new Promise((resolve) => (killProcess = resolve));

    async function callServer(applyWrite) {
      const fault = faults.pop();
      const result = fault === 'requestLost' ? undefined : applyWrite();
      if (fault === 'processKilled') {
        return new Promise(() => killProcess());
      }
      return fault ? Promise.reject(createNetworkError()) : result;
    }

    const { worker, listEntries } = createWorker(remainingEntries, {
      uploadPhoto: ({ id }) => callServer(() => id),
      sendMessage: (request) =>
        callServer(() =>
          storedRequests.set(request.clientId, storedRequests.get(request.clientId) ?? request),
        ),
    });
    await Promise.race([worker.flushOutbox(), killed]);
    remainingEntries = listEntries();
  }
  return [...storedRequests.values()];
}

it('delivers every entry once, in order and with all photos, under any sequence of faults', async () => {
  const shapes = array(record({ orderingKey: constantFrom('a', 'b', 'c'), photoCount: nat(3) }));
  const faultSequences = array(constantFrom(null, 'requestLost', 'responseLost', 'processKilled'), {
    size: 'medium',
  });
  const groupByKey = (requests) => groupBy(requests, ({ orderingKey }) => orderingKey);

  const property = asyncProperty(shapes, faultSequences, async (entryShapes, faults) => {
    const entries = entryShapes.map((shape, index) =>
      createEntry(String(index), { ...shape, payload: { orderingKey: shape.orderingKey } }),
    );
    const expected = entries.map(({ clientId, orderingKey, photos }) => ({
      clientId,
      orderingKey,
      photoKeys: photos.map(({ id }) => id),
    }));

    expect(groupByKey(await drainWithFaults(entries, [...faults]))).toEqual(groupByKey(expected));
  });
  await assert(property, { seed: 20270108 });
});
