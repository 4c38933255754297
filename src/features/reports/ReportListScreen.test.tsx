import { screen, within } from '@testing-library/react-native';

import type { Report, User } from '@/api/types';
import { createProblem } from '@test/FakeApi';
import { createNotification } from '@test/fixtures/notifications';
import { createReport, REPORT_ID } from '@test/fixtures/reports';
import { createMembership, createPage, createUnreadCounts, createUser } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  fillField,
  pressControl,
  renderScreen,
} from '@test/renderScreen';

import { ReportListScreen } from './ReportListScreen';

const STATUS_ROUTE = `POST /reports/${REPORT_ID}/status`;
const manager = createUser('building_manager');

function renderList(reports: Report[], user: User = createUser()) {
  return renderScreen(ReportListScreen, {
    user,
    stubs: {
      'GET /reports': createPage(reports),
      'GET /reports/counts': { urgentCount: 1, newCount: 4, assignedCount: 3 },
      [STATUS_ROUTE]: () => new Promise(() => undefined),
    },
  });
}

it('shows the number, location, age and status of a report', async () => {
  await renderList([createReport({ urgent: true })]);

  expect(screen.getByRole('button', { name: /dripping/ })).toHaveTextContent(
    /No. 214 · 3rd floor left · 4 min ago.*Submitted.*Urgent/,
  );
});

it('opens a report', async () => {
  await renderList([createReport()]);

  await pressControl(/dripping/);

  expect(screen).toHavePathname(`/reports/${REPORT_ID}`);
});

it('opens the form', async () => {
  await renderList([]);

  await pressControl('Report damage');

  expect(screen).toHavePathname('/reports/new');
});

it('explains an empty list', async () => {
  await renderList([]);

  expect(screen.getByText('Nothing reported yet')).toBeVisible();
});

it('retries after an error', async () => {
  const { api } = await renderScreen(ReportListScreen, {
    isOffline: true,
    stubs: { 'GET /reports': createPage([createReport()]) },
  });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText(/dripping/)).toBeVisible();
});

it('shows the cached list after an offline restart', async () => {
  const { adapters } = await renderList([createReport()]);
  await closeApp();

  await renderScreen(ReportListScreen, { adapters, user: null, isOffline: true });

  expect(screen.getByText(/dripping/)).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

it('refetches when the socket announces a change', async () => {
  const { api } = await renderList([]);
  api.addStubs({ 'GET /reports': createPage([createReport()]) });

  await emitSocketEvent('changed', { resources: ['reports'] });

  expect(screen.getByText(/dripping/)).toBeVisible();
});

it('offers no filter to a member without reports', async () => {
  await renderList([]);

  expect(screen.queryByRole('radio', { name: 'Resolved' })).toBeNull();
});

it('filters by status', async () => {
  const { api } = await renderList([createReport()]);
  api.addStubs({ 'GET /reports': createPage([]) });

  await pressControl('Resolved', 'radio');

  expect(api.listRequests('GET /reports').at(-1)?.params).toEqual({ status: 'resolved' });
  expect(screen.getByText('No matching reports')).toBeVisible();
});

it('hides the staff controls from a resident', async () => {
  await renderList([createReport()]);

  expect(screen.queryByText('New')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

describe('news', () => {
  function renderListWithNews(url = `/reports/${REPORT_ID}`) {
    return renderScreen(ReportListScreen, {
      stubs: {
        'GET /reports': createPage([
          createReport(),
          createReport({ id: 'other', description: 'The door is stuck.' }),
        ]),
        'GET /me/counts': createUnreadCounts({ notifications: 1, reports: 1 }),
        'GET /notifications': createPage([createNotification({ url })]),
      },
    });
  }

  it('marks only the report that an unread notification is about', async () => {
    await renderListWithNews();

    expect(await screen.findAllByLabelText('Unread')).toHaveLength(1);
    const row = screen.getByRole('button', { name: /dripping/ });
    expect(within(row).getByLabelText('Unread')).toBeVisible();
  });

  it('removes the marker once the notification is read', async () => {
    const { api } = await renderListWithNews();
    await screen.findByLabelText('Unread');
    api.addStubs({ 'GET /me/counts': createUnreadCounts() });

    await emitSocketEvent('changed', { resources: ['counts'] });

    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  it('leads to a subscribed shared report that has news', async () => {
    await renderListWithNews('/shared-reports/shared-1');
    await screen.findByText('News on a repair that affects you');

    await pressControl('News on a repair that affects you');

    expect(screen).toHavePathname('/shared-reports/shared-1');
  });

  it('requests no notifications while no report has news', async () => {
    const { api } = await renderList([createReport()]);

    expect(api.listRequests('GET /notifications')).toEqual([]);
  });
});

describe('for staff', () => {
  it('shows the counts on the tiles', async () => {
    await renderList([], manager);

    expect(screen.getByRole('button', { name: 'Urgent' })).toHaveTextContent(/1/);
    expect(screen.getByRole('button', { name: 'New' })).toHaveTextContent(/4/);
    expect(screen.getByRole('button', { name: 'Assigned to me' })).toHaveTextContent(/3/);
  });

  it.each([
    ['Urgent', { open: true, urgent: true }],
    ['New', { status: 'submitted' }],
    ['Assigned to me', { open: true, assignedToMe: true }],
  ])('filters by the tile %s', async (name, expected) => {
    const { api } = await renderList([], manager);

    await pressControl(name);

    expect(api.listRequests('GET /reports').at(-1)?.params).toEqual(expected);
  });

  it('includes closed reports in a search', async () => {
    const { api } = await renderList([], manager);

    await fillField('Search by number, unit or text', '214');
    await advanceTime(300);

    expect(api.listRequests('GET /reports').at(-1)?.params).toEqual({ q: '214' });
  });

  it('lists all buildings until one is chosen', async () => {
    const elmHouse = createMembership('building_manager', {
      id: 'elm',
      buildingId: 'building-2',
      buildingName: 'Elm House',
    });
    const { api } = await renderList([], {
      ...manager,
      memberships: [...manager.memberships, elmHouse],
    });

    await pressControl(/All buildings/);
    await pressControl(/Elm House/, 'radio');

    expect(api.listRequests('GET /reports').map(({ params }) => params)).toEqual([
      { open: true },
      { open: true, buildingId: 'building-2' },
    ]);
  });

  it('shows the next status before the server replies', async () => {
    const { api } = await renderList([createReport()], manager);

    await pressControl('Acknowledge');

    expect(api.listRequests(STATUS_ROUTE)[0]?.body).toMatchObject({
      status: 'acknowledged',
      expectedStatus: 'submitted',
    });
    expect(screen.getByRole('button', { name: /dripping/ })).toHaveTextContent(
      /Acknowledged.*Pending/,
    );
  });

  it('advances one status for a double tap', async () => {
    const { runtime } = await renderList([createReport()], manager);

    await pressControl('Acknowledge');
    await pressControl('Start work');

    expect(runtime.store.getState().outbox.entries).toHaveLength(1);
  });

  it.each([
    [null, 1],
    ['unit-1', 0],
  ])(
    'after acknowledging a report with unitId %s, offers sharing %d times',
    async (unitId, expectedCount) => {
      await renderList([createReport({ unitId })], manager);

      await pressControl('Acknowledge');

      expect(screen.queryAllByText('Share on the board?')).toHaveLength(expectedCount);
    },
  );

  it('leads to a report whose status change was refused', async () => {
    const { api } = await renderList([createReport()], manager);
    api.addStubs({ [STATUS_ROUTE]: createProblem(409, 'report_status_conflict') });
    await pressControl('Acknowledge');

    await pressControl('One of your changes wasn’t accepted');

    expect(screen).toHavePathname(`/reports/${REPORT_ID}`);
  });
});
