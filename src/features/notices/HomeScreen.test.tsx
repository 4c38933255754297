import { screen } from '@testing-library/react-native';

import { createProblem } from '@test/FakeApi';
import { createBuilding } from '@test/fixtures/buildings';
import { createDocument, createOverview } from '@test/fixtures/documents';
import { createAppointment, createNotice } from '@test/fixtures/notices';
import { createSharedReport } from '@test/fixtures/reports';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  fillField,
  pressControl,
  renderScreen,
} from '@test/renderScreen';

import { HomeScreen } from './HomeScreen';

const appointment = createAppointment({ id: 'notice-2', pinned: true, read: false });
const stubs = {
  'GET /notices': createPage([appointment, createNotice({ editedAt: '2027-01-07T09:00:00Z' })]),
  'GET /notices/summary': { unreadCount: 1, nextAppointment: appointment },
  'GET /documents/overview': createOverview([createDocument({ isNew: true })]),
};

it('shows each notice with its type, date, times and markers', async () => {
  await renderScreen(HomeScreen, { stubs });

  expect(screen.getByRole('button', { name: /Water shut off/ })).toHaveTextContent(
    /Appointment.*Pinned.*Yesterday.*12 Jan, 10:00–12:00/,
  );
  expect(screen.getByRole('button', { name: /Label your bicycle/ })).toHaveTextContent(/Edited/);
  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  expect(screen.getByText('1 unread')).toBeVisible();
});

it.each([
  [/Water shut off/, '/notices/notice-2'],
  [/Tue, 10:00/, '/appointments'],
  [/1 new/, '/documents'],
  [/Emergency/, '/contacts'],
  [/Report damage/, '/reports/new'],
])('navigates from the control %s to %s', async (name, expectedPath) => {
  await renderScreen(HomeScreen, { stubs });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

it.each([
  ['2027-01-08T08:00:00Z', 'Now'],
  ['2027-01-08T15:00:00Z', 'Today, 16:00'],
  ['2027-01-15T09:00:00Z', '15 Jan'],
])('shows the next appointment at %s as "%s"', async (startsAt, expectedText) => {
  const summary = { unreadCount: 0, nextAppointment: createAppointment({ startsAt }) };

  await renderScreen(HomeScreen, { stubs: { ...stubs, 'GET /notices/summary': summary } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('offers staff a new notice instead of a damage report', async () => {
  await renderScreen(HomeScreen, { stubs, user: createUser('building_manager') });
  expect(screen.queryByText('Report damage')).toBeNull();

  await pressControl('Notice');

  expect(screen).toHavePathname('/notices/new');
});

it('filters by type and returns to all notices from an empty result', async () => {
  const { api } = await renderScreen(HomeScreen, { stubs });
  api.addStubs({ 'GET /notices': createPage([]) });

  await pressControl('Changes', 'radio');
  expect(api.listRequests('GET /notices').at(-1)?.params).toMatchObject({ type: 'change' });
  await pressControl('Show all notices');

  expect(screen.getByText('Water shut off')).toBeVisible();
});

it('searches the board and says when nothing matches', async () => {
  const { api } = await renderScreen(HomeScreen, { stubs });
  api.addStubs({ 'GET /notices': createPage([]) });

  await fillField('Search the notice board', 'roof');
  await advanceTime(300);

  expect(await screen.findByText('Nothing found')).toBeVisible();
  expect(api.listRequests('GET /notices').at(-1)?.params).toMatchObject({ q: 'roof' });
});

it('replaces the empty state with a notice that the socket announces', async () => {
  const { api } = await renderScreen(HomeScreen, { stubs: { 'GET /notices': createPage([]) } });
  expect(screen.getByText('No notices yet')).toBeVisible();

  api.addStubs(stubs);
  await emitSocketEvent('changed', { resources: ['notices'] });

  expect(screen.getByText('Water shut off')).toBeVisible();
});

it('shows no empty state below a shared report', async () => {
  await renderScreen(HomeScreen, {
    stubs: {
      'GET /notices': createPage([]),
      'GET /shared-reports': createPage([createSharedReport()]),
    },
  });

  expect(screen.getByText('Elevator, stairwell A')).toBeVisible();
  expect(screen.queryByText('No notices yet')).toBeNull();
});

it('leads a property manager to the set-up of a building that nobody has joined', async () => {
  const stats = { unitCount: 0, joinedUnitCount: 0, openReportCount: 0, unusedCodeCount: 0 };
  await renderScreen(HomeScreen, {
    user: createUser('property_manager'),
    stubs: {
      'GET /notices': createPage([]),
      [`GET /buildings/${BUILDING_ID}`]: createBuilding({ stats }),
    },
  });

  await pressControl(/Set up the building/);

  expect(screen).toHavePathname(`/manage/buildings/${BUILDING_ID}`);
});

it('offers no set-up once a unit has joined', async () => {
  await renderScreen(HomeScreen, {
    user: createUser('property_manager'),
    stubs: { ...stubs, [`GET /buildings/${BUILDING_ID}`]: createBuilding() },
  });

  expect(screen.queryByText('Set up the building')).toBeNull();
});

it('loads the board on retry after an error', async () => {
  const { api } = await renderScreen(HomeScreen, {
    stubs: { 'GET /notices': createProblem(429, 'too_many_attempts') },
  });
  api.addStubs(stubs);

  await pressControl('Try again');

  expect(screen.getByText('Water shut off')).toBeVisible();
});

it('shows the stored board after a restart without a connection', async () => {
  const { adapters } = await renderScreen(HomeScreen, { stubs });
  await closeApp();

  await renderScreen(HomeScreen, { adapters, user: null, isOffline: true });

  expect(screen.getByText('Water shut off')).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});
