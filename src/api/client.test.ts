import { createFakeAdapters } from '@test/createFakeAdapters';
import { createConnectionError, createProblem, FakeApi } from '@test/FakeApi';
import { createSession, createUser } from '@test/fixtures/users';

import { configureApiClient, sendRequest } from './client';
import { TokenStore } from './tokenStore';

const REFRESH_ROUTE = 'POST /auth/refresh';

async function configureExpiredClient(refreshResponse = createSession(createUser(), '2')) {
  const tokenStore = new TokenStore(createFakeAdapters().secureStorage);
  await tokenStore.saveTokens(createSession());
  const onSessionExpired = jest.fn();
  configureApiClient({
    baseUrl: 'https://foyer.test',
    tokenStore,
    onSessionExpired,
    onReachabilityChange: jest.fn(),
  });
  const api = new FakeApi({
    'GET /me': ({ authorization }) =>
      authorization === 'Bearer access-1' ? createProblem(401, 'invalid_token') : authorization,
    [REFRESH_ROUTE]: refreshResponse,
  });
  return { api, tokenStore, onSessionExpired };
}

const requestUser = () => sendRequest({ url: '/me' });

afterEach(() => jest.useRealTimers());

it('repeats a request with the refreshed token', async () => {
  await configureExpiredClient();

  expect(await requestUser()).toBe('Bearer access-2');
});

it('refreshes an expired token before the request', async () => {
  const { api } = await configureExpiredClient();
  jest.useFakeTimers({ now: Date.now() + 15 * 60_000 });

  await requestUser();

  expect(api.listRequests().map(({ route }) => route)).toEqual([REFRESH_ROUTE, 'GET /me']);
});

it('runs one refresh for parallel 401 responses', async () => {
  const { api } = await configureExpiredClient();

  await Promise.all([requestUser(), requestUser(), requestUser()]);

  expect(api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it.each([
  ['a refusal', 1, createProblem(401, 'session_expired')],
  ['a network error', 0, createConnectionError()],
  ['a server error', 0, createProblem(500, 'internal')],
])(
  'after %s of the refresh, expires the session %i times',
  async (_name, expectedCount, response) => {
    const { onSessionExpired } = await configureExpiredClient(response);

    await expect(requestUser()).rejects.toThrow();

    expect(onSessionExpired).toHaveBeenCalledTimes(expectedCount);
  },
);

it('does not repeat a request as the next user', async () => {
  const { api, tokenStore } = await configureExpiredClient();
  api.addStubs({
    'GET /me': async () => {
      await tokenStore.saveTokens(createSession(createUser('owner', { id: 'user-2' }), 'other'));
      return createProblem(401, 'session_expired');
    },
  });

  await expect(requestUser()).rejects.toThrow();

  expect(api.listRequests()).toHaveLength(1);
});

it('rejects with an error that holds no token', async () => {
  await configureExpiredClient(createConnectionError());

  const error = await requestUser().catch((cause) => cause);

  expect(JSON.stringify(error)).not.toMatch(/access-1|refresh-1/);
});
