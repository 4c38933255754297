import { screen } from '@testing-library/react-native';

import type { Report } from '@/api/types';
import { createFieldProblem, createProblem } from '@test/FakeApi';
import {
  BUILDING_MANAGER,
  createReport,
  createReportComment,
  createSharedReport,
  REPORT_ID,
} from '@test/fixtures/reports';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportListScreen } from './ReportListScreen';

const PATH = `/reports/${REPORT_ID}`;
const params = { id: REPORT_ID };
const user = createUser('property_manager');

async function renderReport(overrides: Partial<Report> = {}) {
  const report = createReport({ reporterId: null, reporter: undefined, ...overrides });
  const rendered = await renderScreen(ReportDetailScreen, {
    user,
    params,
    stubs: {
      [`GET ${PATH}`]: report,
      [`GET ${PATH}/comments`]: createPage([createReportComment({ internal: true })]),
      'GET /shared-reports': createPage([createSharedReport()]),
      [`GET /buildings/${BUILDING_ID}/members`]: createPage([
        { ...BUILDING_MANAGER, id: 'membership-2', userId: BUILDING_MANAGER.id },
      ]),
      [`POST ${PATH}/status`]: report,
      [`POST ${PATH}/duplicate`]: report,
      [`PUT ${PATH}/assignee`]: report,
      [`PUT ${PATH}/visit`]: report,
      [`PUT ${PATH}/share`]: report,
      [`DELETE ${PATH}/share`]: report,
    },
  });
  return {
    ...rendered,
    listBodies: (route: string) => rendered.api.listRequests(route).map(({ body }) => body),
  };
}

async function pressMenuAction(name: string | RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

async function rejectReport(reason: string) {
  await pressMenuAction('Reject the report');
  await fillField('Reason', reason);
  await pressControl('Reject');
}

it('names a deleted reporter as a former member', async () => {
  await renderReport();

  expect(screen.getByText('Former member')).toBeVisible();
});

describe('status changes', () => {
  it('sends the next status with a note', async () => {
    const { listBodies } = await renderReport({ status: 'acknowledged' });
    await pressMenuAction('Next status with a note');
    await fillField('Note', 'Plumber is booked.');

    await pressControl('Start work');

    expect(listBodies(`POST ${PATH}/status`)).toMatchObject([
      { status: 'in_progress', note: 'Plumber is booked.' },
    ]);
  });

  it('requires a reason for a rejection', async () => {
    const { listBodies } = await renderReport();

    await rejectReport(' ');

    expect(screen.getByText('Please fill this in.')).toBeVisible();
    expect(listBodies(`POST ${PATH}/status`)).toEqual([]);
  });

  it('explains a conflict and resends the edited change for the new status', async () => {
    const { api, listBodies } = await renderReport();
    api.addStubs({
      [`POST ${PATH}/status`]: createProblem(409, 'report_status_conflict'),
      [`GET ${PATH}`]: createReport({ status: 'acknowledged' }),
    });
    await rejectReport('Not ours.');
    expect(screen.getByText('Someone else changed the status first.')).toBeVisible();

    await pressControl('Edit');
    await pressControl('Reject');

    expect(listBodies(`POST ${PATH}/status`).at(-1)).toMatchObject({
      status: 'rejected',
      expectedStatus: 'acknowledged',
      note: 'Not ours.',
    });
  });

  it('offers none for a closed report', async () => {
    await renderReport({ status: 'resolved' });

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('sends offline changes in order, for a report that is known only from the list', async () => {
    const { adapters } = await renderScreen(ReportListScreen, {
      user,
      stubs: { 'GET /reports': createPage([createReport()]) },
    });
    await closeApp();
    const stubs = { [`POST ${PATH}/status`]: createReport() };
    const { api } = await renderScreen(ReportDetailScreen, {
      adapters,
      params,
      stubs,
      user: null,
      isOffline: true,
    });
    await pressControl('Acknowledge');
    await advanceTime(1000);
    await pressControl('Start work');
    expect(screen.getAllByText('Pending, not sent yet')).toHaveLength(2);

    api.isOffline = false;
    await advanceTime(60_000);

    expect(api.listRequests(`POST ${PATH}/status`)).toMatchObject([
      { body: { expectedStatus: 'submitted', status: 'acknowledged' } },
      { body: { expectedStatus: 'acknowledged', status: 'in_progress' } },
    ]);
  });
});

describe('assignment', () => {
  it('assigns a building manager', async () => {
    const { listBodies } = await renderReport();
    await pressControl(/Assigned to/);

    await pressControl('Jonas Berg', 'radio');

    expect(listBodies(`PUT ${PATH}/assignee`)).toEqual([{ assigneeId: BUILDING_MANAGER.id }]);
  });

  it('shows the assignee before the server replies', async () => {
    const { api } = await renderReport();
    api.addStubs({ [`PUT ${PATH}/assignee`]: () => new Promise(() => undefined) });
    await pressControl(/Assigned to/);

    await pressControl('Jonas Berg', 'radio');

    expect(screen.queryByText('Not assigned')).toBeNull();
  });

  it('explains and rolls back a refusal', async () => {
    const { api } = await renderReport();
    api.addStubs({ [`PUT ${PATH}/assignee`]: createProblem(409, 'report_closed') });
    await pressControl(/Assigned to/);

    await pressControl('Jonas Berg', 'radio');

    expect(screen.getByText('This report has already been closed.')).toBeOnTheScreen();
    expect(screen.getByText('Not assigned')).toBeOnTheScreen();
  });
});

describe('visits', () => {
  it('keeps the duration when the start moves', async () => {
    const { listBodies } = await renderReport();
    await pressControl(/Visit time/);
    await pressControl(/^From, Date/);
    await fillField('Picked instant', '2027-01-12T13:00:00Z');

    await pressControl('Save');

    expect(listBodies(`PUT ${PATH}/visit`)).toEqual([
      { startsAt: '2027-01-12T13:00:00.000Z', endsAt: '2027-01-12T15:00:00.000Z' },
    ]);
  });

  it('shows the server’s field error', async () => {
    const { api } = await renderReport();
    api.addStubs({ [`PUT ${PATH}/visit`]: createFieldProblem('startsAt', 'visit_in_past') });
    await pressControl(/Visit time/);

    await pressControl('Save');

    expect(screen.getByText('This time has already passed.')).toBeVisible();
  });

  it('cancels a visit after a confirmation', async () => {
    const { listBodies } = await renderReport({
      visitStartsAt: '2027-01-12T13:00:00Z',
      visitEndsAt: '2027-01-12T15:00:00Z',
    });
    await pressMenuAction('Cancel the visit');

    await pressControl('Cancel the visit');

    expect(listBodies(`PUT ${PATH}/visit`)).toEqual([{ startsAt: null, endsAt: null }]);
  });
});

describe('sharing', () => {
  it('is not offered for a unit', async () => {
    await renderReport();

    expect(screen.queryByText('Share on the board')).toBeNull();
  });

  it('sends the title and the expected repair date', async () => {
    const { listBodies } = await renderReport({ unitId: null });
    await pressControl(/Share on the board/);
    await fillField('Title on the board', 'Leak in the cellar');
    await pressControl(/Repair expected/);
    await fillField('Picked instant', '2027-01-14T12:00:00');

    await pressControl('Share');

    expect(listBodies(`PUT ${PATH}/share`)).toEqual([
      { title: 'Leak in the cellar', expectedRepairDate: '2027-01-14' },
    ]);
  });

  it('takes a report off the board after a confirmation', async () => {
    const { listBodies } = await renderReport({ unitId: null, sharedTitle: 'Leak in the cellar' });
    await pressMenuAction('Take off the board');

    await pressControl('Take off the board');

    expect(listBodies(`DELETE ${PATH}/share`)).toHaveLength(1);
  });

  it('closes a duplicate of a shared report', async () => {
    const { listBodies } = await renderReport();
    await pressMenuAction('Duplicate of “Elevator, stairwell A”');

    await pressControl('Close as duplicate');

    expect(listBodies(`POST ${PATH}/duplicate`)).toMatchObject([{ sharedReportId: 'shared-1' }]);
  });
});

describe('internal comments', () => {
  it('are marked in the thread', async () => {
    await renderReport();

    expect(screen.getByText('Staff only')).toBeVisible();
  });

  it('stay internal when their draft is restored', async () => {
    const { adapters } = await renderReport();
    await pressControl('Internal', 'radio');
    await fillField('Write to the team', 'Invoice the tenant.');
    await closeApp();
    const { api } = await renderScreen(ReportDetailScreen, {
      adapters,
      params,
      user,
      stubs: { [`GET ${PATH}`]: createReport() },
    });

    await pressControl('Send');

    expect(api.listRequests(`POST ${PATH}/comments`)).toMatchObject([
      { body: { text: 'Invoice the tenant.', internal: true } },
    ]);
  });
});
