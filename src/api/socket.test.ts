import { FakeWebSocket } from '@test/FakeWebSocket';

import { SocketClient } from './socket';

jest.mock('./client', () => ({
  getApiUrl: (path) => `https://foyer.test${path}`,
  getFreshAccessToken: async () => 'access-1',
}));

jest.useFakeTimers();

async function startSocket() {
  const socket = new SocketClient();
  socket.start();
  await jest.advanceTimersByTimeAsync(0);
  return socket;
}

afterEach(() => jest.clearAllTimers());

it('sends the token as a subprotocol and not in the URL', async () => {
  await startSocket();

  expect(FakeWebSocket.getLatest()).toMatchObject({
    url: 'wss://foyer.test/ws',
    protocols: ['bearer', 'access-1'],
  });
});

it('sends no event before the server is ready', async () => {
  const socket = await startSocket();

  expect(socket.sendEvent('heartbeat', {})).toBe(false);
});

it('reconnects after the connection closes', async () => {
  await startSocket();

  FakeWebSocket.getLatest().emitClose();
  await jest.advanceTimersByTimeAsync(500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('waits longer after repeated failures', async () => {
  await startSocket();

  for (const delayMs of [500, 1000, 999]) {
    FakeWebSocket.getLatest().emitClose();
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('closes a connection that does not answer the heartbeat', async () => {
  await startSocket();
  const connection = FakeWebSocket.getLatest();
  connection.emitEvent('ready', {});

  await jest.advanceTimersByTimeAsync(50_000);

  expect(connection).toMatchObject({ sentEvents: [{ type: 'heartbeat' }], isClosed: true });
});

it('does not reconnect after stop', async () => {
  const socket = await startSocket();

  socket.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
