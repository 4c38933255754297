import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Text } from 'react-native';

import { useBoardSummary } from '@/hooks/queries/notices';
import { BUILDING_ID, createUser } from '@test/fixtures/users';
import { advanceTime, emitSocketEvent, renderScreen } from '@test/renderScreen';

const RESPONSE_DELAY_MS = 1000;

function UnreadCount() {
  return <Text>{useBoardSummary(BUILDING_ID).data?.unreadCount} unread</Text>;
}

function createSlowStubs(unreadCount: number) {
  return { 'GET /notices/summary': () => delay(RESPONSE_DELAY_MS).then(() => ({ unreadCount })) };
}

it.each([
  ['ready', {}],
  ['changed', { resources: ['notices'] }],
])('repeats a first fetch that was running during a "%s" event', async (type, data) => {
  const { api } = await renderScreen(UnreadCount, { stubs: createSlowStubs(1) });
  api.addStubs(createSlowStubs(2));

  await emitSocketEvent(type, data);
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(screen.getByText('2 unread')).toBeVisible();
});

it('shows the first response while the fetch is repeated', async () => {
  const { api } = await renderScreen(UnreadCount, { stubs: createSlowStubs(1) });
  api.addStubs(createSlowStubs(2));

  await emitSocketEvent('ready', {});
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText('1 unread')).toBeVisible();
});

it('drops a record that started from a list item when a membership is removed', async () => {
  const { api, runtime } = await renderScreen(UnreadCount);
  const queryKey = ['reports', 'detail', 'report-1'];
  await runtime.queryClient.ensureQueryData({ queryKey, initialData: 'list item' });
  api.addStubs({ 'GET /me': createUser('resident', { memberships: [] }) });

  await emitSocketEvent('changed', { resources: ['me'] });

  expect(runtime.queryClient.getQueryData(queryKey)).toBeUndefined();
});
