import { screen } from '@testing-library/react-native';

import type { CreateReportRequest, User } from '@/api/types';
import type { Runtime } from '@/context/runtime';
import { useBuildingSync } from '@/features/buildings/useBuildingSync';
import { createConnectionError, createFieldProblem, type RecordedRequest } from '@test/FakeApi';
import { createBuilding } from '@test/fixtures/buildings';
import { createReport, createSharedReport, REPORT_ID } from '@test/fixtures/reports';
import { BUILDING_ID, createMembership, createPage, createUser } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { NewReportScreen } from './NewReportScreen';
import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportListScreen } from './ReportListScreen';

const { description } = createReport();

const stubs = {
  'GET /shared-reports': createPage([createSharedReport()]),
  'PUT /shared-reports/shared-1/subscription': createSharedReport({ subscribed: true }),
  'POST /media': ({ params }: RecordedRequest) => ({ key: `key-${params.clientId}` }),
  'POST /reports': ({ body }: RecordedRequest) => createReport(body as CreateReportRequest),
  [`GET /reports/${REPORT_ID}`]: createReport(),
};

async function renderFilledForm(options: { user?: User; isOffline?: boolean } = {}) {
  const rendered = await renderScreen(NewReportScreen, { stubs, ...options });
  await pressControl('Water', 'radio');
  await fillField('What happened?', description);
  return rendered;
}

function getUnsentClientId({ store }: Runtime): string {
  return store.getState().outbox.entries[0]!.clientId;
}

it('sends every field, with the uploaded photos', async () => {
  const { api } = await renderFilledForm();
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await pressControl(/This is urgent/, 'switch');

  await pressControl('Send report');

  expect(api.listRequests('POST /reports')[0]?.body).toEqual({
    clientId: expect.any(String),
    buildingId: BUILDING_ID,
    category: 'water',
    unitId: 'unit-1',
    location: '3rd floor left',
    description,
    photoKeys: [expect.stringMatching(/^key-/), expect.stringMatching(/^key-/)],
    urgent: true,
  });
});

it('rejects a description shorter than 10 characters', async () => {
  const { api } = await renderFilledForm();
  await fillField('What happened?', 'Leaks');

  await pressControl('Send report');

  expect(screen.getByText('Use at least 10 characters.')).toBeVisible();
  expect(api.listRequests('POST /reports')).toEqual([]);
});

it('requires a category', async () => {
  await renderScreen(NewReportScreen);

  await pressControl('Send report');

  expect(screen.getByText('Please choose one.')).toBeVisible();
});

it('sends a suggested common area as the location', async () => {
  const { api } = await renderFilledForm();
  await pressControl('A common area', 'radio');
  await pressControl('Cellar', 'radio');

  await pressControl('Send report');

  expect(api.listRequests('POST /reports')[0]?.body).toMatchObject({
    unitId: null,
    location: 'Cellar',
  });
});

it('preselects a common area for the elevator', async () => {
  const { api } = await renderFilledForm();
  await pressControl('Elevator', 'radio');

  await pressControl('Send report');

  expect(api.listRequests('POST /reports')[0]?.body).toMatchObject({
    unitId: null,
    location: 'Common area',
  });
});

it('reports the unit of the chosen building', async () => {
  const elmHouse = createMembership('owner', {
    buildingId: 'building-2',
    buildingName: 'Elm House',
    unitId: 'unit-2',
  });
  const { api } = await renderFilledForm({
    user: createUser('resident', { memberships: [createMembership('resident'), elmHouse] }),
  });
  await pressControl(/^Building:/);
  await pressControl(/Elm House/, 'radio');

  await pressControl('Send report');

  expect(api.listRequests('POST /reports')[0]?.body).toMatchObject({
    buildingId: 'building-2',
    unitId: 'unit-2',
  });
});

it('shows only the shared reports of the chosen category', async () => {
  await renderFilledForm();
  expect(screen.queryByText('Elevator, stairwell A')).toBeNull();

  await pressControl('Elevator', 'radio');

  expect(screen.getByText('Elevator, stairwell A')).toBeVisible();
});

it.each([
  ['', '/shared-reports/shared-1'],
  [description, '/screen'],
])('after subscribing with the description "%s", shows %s', async (text, expectedPathname) => {
  await renderFilledForm();
  await fillField('What happened?', text);
  await pressControl('Elevator', 'radio');

  await pressControl('Affects me too');

  expect(screen).toHavePathname(expectedPathname);
});

it('offers to call an emergency contact for an urgent report after an offline restart', async () => {
  function SyncHost() {
    useBuildingSync();
    return null;
  }
  const { adapters } = await renderScreen(SyncHost, {
    stubs: { [`GET /buildings/${BUILDING_ID}`]: createBuilding() },
  });
  await closeApp();
  await renderScreen(NewReportScreen, { adapters, user: null, isOffline: true });

  await pressControl(/This is urgent/, 'switch');
  await pressControl('+49 (0)30 23125-110');

  expect(adapters.system.openUrl).toHaveBeenCalledWith('tel:+493023125110');
});

it('restores the draft after a restart', async () => {
  const { adapters } = await renderFilledForm();
  await closeApp();

  await renderScreen(NewReportScreen, { adapters, user: null });

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(description);
  expect(screen.getByRole('radio', { name: 'Water' })).toBeChecked();
});

it('deletes the draft of a submitted report', async () => {
  const { adapters } = await renderFilledForm();
  await pressControl('Send report');
  await closeApp();

  await renderScreen(NewReportScreen, { adapters, user: null });

  expect(screen.queryByText('Draft saved')).toBeNull();
});

it('repeats the same clientId after a lost reply', async () => {
  const { api } = await renderFilledForm();
  api.addStubs({ 'POST /reports': createConnectionError() });
  await pressControl('Send report');

  api.addStubs(stubs);
  await advanceTime(60_000);

  const [first, ...repeats] = api.listRequests('POST /reports');
  expect(repeats).toEqual([first]);
});

describe('a report that was submitted offline', () => {
  async function submitOffline() {
    const { adapters, runtime } = await renderFilledForm({ isOffline: true });
    await pressControl(/This is urgent/, 'switch');
    await pressControl('Send report');
    return {
      adapters,
      stubs,
      user: null,
      isOffline: true,
      params: { id: getUnsentClientId(runtime) },
    };
  }

  it('opens its detail screen', async () => {
    const { params } = await submitOffline();

    expect(screen).toHavePathname(`/reports/${params.id}`);
  });

  it('is pending in the list after a restart', async () => {
    const restartOptions = await submitOffline();
    await closeApp();

    await renderScreen(ReportListScreen, restartOptions);

    expect(screen.getByRole('button', { name: /dripping/ })).toHaveTextContent(/Pending/);
  });

  it('says that nobody has received it when it is urgent', async () => {
    const restartOptions = await submitOffline();
    await closeApp();

    await renderScreen(ReportDetailScreen, restartOptions);

    expect(screen.getByText('Nobody has received this report yet')).toBeVisible();
  });

  it('becomes the sent report within a minute of reconnecting', async () => {
    const restartOptions = await submitOffline();
    await closeApp();
    const { api } = await renderScreen(ReportDetailScreen, restartOptions);

    api.isOffline = false;
    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Report 214' })).toBeVisible();
    expect(screen).toHaveSearchParams({ id: REPORT_ID });
  });
});

describe('a refused report', () => {
  async function submitRefusedReport() {
    const { api, adapters, runtime } = await renderFilledForm();
    api.addStubs({ 'POST /reports': createFieldProblem('unitId', 'report_unit_invalid') });
    await pressControl('Send report');
    const clientId = getUnsentClientId(runtime);
    await closeApp();
    return { adapters, stubs, user: null, params: { id: clientId, clientId } };
  }

  it('shows the reason', async () => {
    await renderScreen(ReportDetailScreen, await submitRefusedReport());

    expect(screen.getByText(/only for your own flat/)).toBeVisible();
  });

  it('opens the form for editing', async () => {
    const options = await submitRefusedReport();
    await renderScreen(ReportDetailScreen, options);

    await pressControl('Edit');

    expect(screen).toHavePathnameWithParams(`/reports/new?clientId=${options.params.clientId}`);
  });

  it('is sent under the same clientId after an edit', async () => {
    const options = await submitRefusedReport();
    const { api } = await renderScreen(NewReportScreen, options);
    await pressControl('A common area', 'radio');

    await pressControl('Send report');

    expect(api.listRequests('POST /reports')).toMatchObject([
      { body: { clientId: options.params.clientId, description, unitId: null } },
    ]);
  });

  it('is discarded after a confirmation', async () => {
    const { runtime } = await renderScreen(ReportDetailScreen, await submitRefusedReport());

    await pressControl('Discard');
    await pressControl('Discard');

    expect(runtime.store.getState().outbox.entries).toEqual([]);
    expect(screen).toHavePathname('/');
  });
});
