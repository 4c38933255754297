import { createNetworkError, ApiError } from '@/api/errors';
import { createQueryClient } from '@/api/queryClient';

import { createQuerySnapshot, MAX_SNAPSHOT_BYTES, restoreQuerySnapshot } from './querySnapshot';

function loadQuery(queryClient, key, offlinePriority, result) {
  const queryFn = () => (result instanceof Error ? Promise.reject(result) : result);
  return queryClient.prefetchQuery({
    queryKey: [key],
    queryFn,
    meta: { offlinePriority },
    staleTime: 0,
  });
}

function restartClient(queryClient) {
  const restarted = createQueryClient(jest.fn());
  restoreQuerySnapshot(restarted, createQuerySnapshot(queryClient));
  return restarted;
}

async function createClientWithBoard(data = 'board') {
  const queryClient = createQueryClient(jest.fn());
  await loadQuery(queryClient, 'notices', 'board', data);
  return queryClient;
}

it('keeps data through a failed refetch and two restarts', async () => {
  const queryClient = await createClientWithBoard();
  await loadQuery(queryClient, 'notices', 'board', createNetworkError());

  expect(restartClient(restartClient(queryClient)).getQueryData(['notices'])).toBe('board');
});

it('drops data whose refetch was refused with a 404', async () => {
  const queryClient = await createClientWithBoard();
  await loadQuery(
    queryClient,
    'notices',
    'board',
    new ApiError({ status: 404, reason: 'not_found' }),
  );

  expect(createQuerySnapshot(queryClient)).toBe('[]');
});

it('does not store a query without an offline priority', async () => {
  const queryClient = await createClientWithBoard();
  await loadQuery(queryClient, 'invitations', undefined, 'K7MQ4TWX');

  expect(createQuerySnapshot(queryClient)).not.toContain('K7MQ4TWX');
});

it('drops newer queries before the board when the size limit is reached', async () => {
  const largeText = 'ü'.repeat(MAX_SNAPSHOT_BYTES * 0.3);
  const queryClient = await createClientWithBoard(largeText);
  await loadQuery(queryClient, 'articles', 'high', largeText);

  expect(
    restartClient(queryClient)
      .getQueriesData({})
      .map(([key]) => key),
  ).toEqual([['notices']]);
});
