import { screen } from '@testing-library/react-native';

import type { Role, SharedReport } from '@/api/types';
import { useSharedReports } from '@/hooks/queries/sharedReports';
import { createProblem } from '@test/FakeApi';
import { createSharedReport } from '@test/fixtures/reports';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import { closeApp, pressControl, renderScreen } from '@test/renderScreen';

import { SharedReportCards } from './shared/SharedReportCards';
import { SharedReportScreen } from './SharedReportScreen';

const PATH = '/shared-reports/shared-1';
const params = { id: 'shared-1' };

function renderSharedReport(overrides: Partial<SharedReport> = {}, role: Role = 'resident') {
  return renderScreen(SharedReportScreen, {
    params,
    user: createUser(role),
    stubs: { [`GET ${PATH}`]: createSharedReport(overrides) },
  });
}

function BoardCards() {
  return <SharedReportCards reports={useSharedReports(BUILDING_ID).data} />;
}

function renderBoardCards() {
  return renderScreen(BoardCards, {
    stubs: { 'GET /shared-reports': createPage([createSharedReport()]) },
  });
}

it('shows the title, the repair date and the count', async () => {
  await renderSharedReport();

  expect(screen.getByRole('heading', { name: 'Elevator, stairwell A' })).toBeVisible();
  expect(screen.getByText('Repair expected: Thu, 14 Jan')).toBeVisible();
  expect(screen.getByText('14 affected')).toBeVisible();
});

it('counts a subscription before the server replies', async () => {
  const { api } = await renderSharedReport();
  api.addStubs({ [`PUT ${PATH}/subscription`]: () => new Promise(() => undefined) });

  await pressControl('Affects me too');

  expect(screen.getByText('15 affected')).toBeVisible();
});

it('rolls back a refused subscription', async () => {
  const { api } = await renderSharedReport();
  api.addStubs({ [`PUT ${PATH}/subscription`]: createProblem(409, 'report_closed') });

  await pressControl('Affects me too');

  expect(screen.getByText('14 affected')).toBeVisible();
  expect(screen.getByText('This report has already been closed.')).toBeOnTheScreen();
});

it('unsubscribes', async () => {
  const { api } = await renderSharedReport({ subscribed: true });
  api.addStubs({ [`DELETE ${PATH}/subscription`]: createSharedReport({ affectedCount: 13 }) });

  await pressControl('Getting updates');

  expect(screen.getByRole('button', { name: 'Affects me too' })).toBeVisible();
});

it.each<[Partial<SharedReport>, Role]>([
  [{ status: 'resolved' }, 'resident'],
  [{ own: true }, 'resident'],
  [{}, 'building_manager'],
])('offers no subscription for %j to a %s', async (overrides, role) => {
  await renderSharedReport(overrides, role);

  expect(screen.queryByRole('button', { name: 'Affects me too' })).toBeNull();
});

it('leads staff to the full report', async () => {
  await renderSharedReport({}, 'building_manager');

  await pressControl(/Open the full report/);

  expect(screen).toHavePathname('/reports/shared-1');
});

it('explains a report that was taken off the board', async () => {
  await renderScreen(SharedReportScreen, { params });

  expect(screen.getByText('This is no longer on the notice board.')).toBeVisible();
});

it('opens from its card on the board', async () => {
  await renderBoardCards();

  await pressControl('Elevator, stairwell A');

  expect(screen).toHavePathname(PATH);
});

it('shows the board’s cached card after an offline restart', async () => {
  const { adapters } = await renderBoardCards();
  await closeApp();

  await renderScreen(SharedReportScreen, { params, adapters, user: null, isOffline: true });

  expect(screen.getByText('14 affected')).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});
