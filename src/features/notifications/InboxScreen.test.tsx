import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createProblem, type RecordedRequest, type Stubs } from '@test/FakeApi';
import { createSecondBuildingManager, SECOND_BUILDING_ID } from '@test/fixtures/buildings';
import { createNotification } from '@test/fixtures/notifications';
import { createMembership, createPage, createUnreadCounts, createUser } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  pressControl,
  renderScreen,
} from '@test/renderScreen';

import { InboxScreen } from './InboxScreen';

const announcement = createNotification();
const report = createNotification({ id: 'notification-2', title: 'Report 7: In progress' });
const olderArticle = createNotification({
  id: 'notification-3',
  title: 'New advice',
  read: true,
  createdAt: '2027-01-07T09:00:00Z',
});

function renderInbox(stubs: Stubs = {}, user = createUser()) {
  return renderScreen(InboxScreen, {
    user,
    stubs: {
      'GET /notifications': ({ params }: RecordedRequest) =>
        createPage(params.unread ? [announcement, report] : [announcement, report, olderArticle]),
      'GET /me/counts': createUnreadCounts({ notifications: 2 }),
      // The request stays pending, so the screen shows only the optimistic update.
      'POST /notifications/read': () => new Promise(noop),
      ...stubs,
    },
  });
}

const countUnreadDots = () => screen.queryAllByLabelText('Unread').length;

it('groups entries by day', async () => {
  await renderInbox();

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Notifications', 'Today', 'Yesterday']);
});

it.each([
  [2, '2 unread'],
  [200, '99+ unread'],
])('shows a count of %i as "%s"', async (notifications, expected) => {
  await renderInbox({ 'GET /me/counts': createUnreadCounts({ notifications }) });

  expect(screen.getByText(expected)).toBeVisible();
});

it('hides read entries under Unread', async () => {
  await renderInbox();

  await pressControl('Unread', 'radio');

  expect(screen.getByText('New announcement')).toBeVisible();
  expect(screen.queryByText('New advice')).toBeNull();
});

it('opens the target of an entry and marks the entry read', async () => {
  const { api } = await renderInbox();

  await pressControl(/New announcement/);

  expect(screen).toHavePathname('/notices/notice-1');
  expect(api.listRequests('POST /notifications/read')).toMatchObject([
    { body: { id: announcement.id } },
  ]);
});

it('activates the building of an opened entry', async () => {
  const elmHouse = createMembership('owner', {
    buildingId: 'building-2',
    buildingName: 'Elm House',
  });
  const { runtime } = await renderInbox(
    { 'GET /notifications': createPage([createNotification({ buildingId: 'building-2' })]) },
    createUser('resident', { memberships: [createMembership('resident'), elmHouse] }),
  );

  await pressControl(/Elm House/);

  expect(runtime.store.getState().settings.activeBuildingId).toBe('building-2');
});

it('does not repeat a building name that the body starts with', async () => {
  const entry = createNotification({ buildingId: SECOND_BUILDING_ID, body: 'Elm House, Cellar' });

  await renderInbox(
    { 'GET /notifications': createPage([entry]) },
    createSecondBuildingManager('resident'),
  );

  expect(screen.getAllByText(/Elm House/)).toHaveLength(1);
});

it('marks one entry read before the server answers', async () => {
  await renderInbox();
  await pressControl('Unread', 'radio');

  await pressControl('Mark as read: New announcement');

  expect(countUnreadDots()).toBe(1);
  expect(screen.getByText('1 unread')).toBeVisible();
});

it('marks all entries read before the server answers', async () => {
  const { api } = await renderInbox();

  await pressControl('Mark all as read');

  expect(countUnreadDots()).toBe(0);
  expect(api.listRequests('POST /notifications/read')[0]?.body).toEqual({});
});

it('restores the unread markers when the server refuses', async () => {
  await renderInbox({ 'POST /notifications/read': createProblem(500, 'internal') });

  await pressControl('Mark all as read');

  expect(countUnreadDots()).toBe(2);
  expect(screen.getByText('2 unread')).toBeVisible();
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderInbox({
    'GET /notifications': ({ params }: RecordedRequest) =>
      params.cursor === 'next' ? createPage([olderArticle]) : createPage([announcement], 'next'),
  });

  expect(await screen.findByText('New advice')).toBeVisible();
});

it('shows an entry that arrives while it is open', async () => {
  const { api } = await renderInbox({ 'GET /notifications': createPage([]) });
  api.addStubs({ 'GET /notifications': createPage([report]) });

  await emitSocketEvent('changed', { resources: ['notifications'] });

  expect(screen.getByText(report.title)).toBeOnTheScreen();
});

it('explains an empty inbox', async () => {
  await renderInbox({ 'GET /notifications': createPage([]) });

  expect(screen.getByText('No notifications yet')).toBeVisible();
});

it('loads again after an error', async () => {
  const { api } = await renderInbox({ 'GET /notifications': createProblem(500, 'internal') });
  await advanceTime(2000);
  api.addStubs({ 'GET /notifications': createPage([report]) });

  await pressControl('Try again');

  expect(screen.getByText(report.title)).toBeOnTheScreen();
});

it('stays readable after an offline restart', async () => {
  const { adapters } = await renderInbox();
  await closeApp();

  await renderScreen(InboxScreen, { user: null, adapters, isOffline: true });

  expect(screen.getByText('New announcement')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

it('opens the settings', async () => {
  await renderInbox();

  await pressControl('Notification settings');

  expect(screen).toHavePathname('/account/notifications');
});
