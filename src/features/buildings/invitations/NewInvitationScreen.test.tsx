import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFieldProblem, createProblem } from '@test/FakeApi';
import { createInvitation, createUnit } from '@test/fixtures/buildings';
import { BUILDING_ID, createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { NewInvitationScreen } from './NewInvitationScreen';

const CREATE_ROUTE = 'POST /buildings/building-1/invitations';
const BATCH_ROUTE = 'POST /buildings/building-1/invitation-batches';
const clientId = expect.any(String);

const renderForm = (params: Record<string, string> = {}) =>
  renderScreen(NewInvitationScreen, {
    user: createUser('property_manager'),
    params: { buildingId: BUILDING_ID, ...params },
    stubs: {
      'GET /units/unit-1': createUnit(),
      'GET /units/unit-2': createUnit({ id: 'unit-2', label: 'Basement' }),
      [CREATE_ROUTE]: createInvitation(),
      [BATCH_ROUTE]: { id: 'batch-1', createdCount: 10, skippedCount: 2 },
    },
  });

it('creates a code that expires after 30 days and shows it', async () => {
  const { api } = await renderForm({ unitId: 'unit-1', role: 'owner' });

  await pressControl('Create code');

  expect(api.listRequests(CREATE_ROUTE)[0]?.body).toEqual({
    clientId,
    role: 'owner',
    unitId: 'unit-1',
    expiresInDays: 30,
  });
  expect(screen.getByText('ABCD-2345')).toBeVisible();
});

it('requires a unit', async () => {
  const { api } = await renderForm();

  await pressControl('Create code');

  expect(screen.getByText('Please choose one.')).toBeVisible();
  expect(api.listRequests(CREATE_ROUTE)).toEqual([]);
});

it('preselects no household and shows that the choice is required', async () => {
  const { api } = await renderForm({ unitId: 'unit-1' });
  api.addStubs({ [CREATE_ROUTE]: createFieldProblem('newOccupancy', 'occupancy_choice_required') });

  await pressControl('Create code');

  expect(api.listRequests(CREATE_ROUTE)[0]?.body).not.toHaveProperty('newOccupancy');
  expect(screen.getByText('Choose the same or a new household.')).toBeVisible();
});

it('sends the chosen household', async () => {
  const { api } = await renderForm({ unitId: 'unit-1' });
  await pressControl(/Same household/, 'radio');

  await pressControl('Create code');

  expect(api.listRequests(CREATE_ROUTE)[0]?.body).toMatchObject({ newOccupancy: false });
});

it('clears the chosen household when the unit changes', async () => {
  await renderForm({ unitId: 'unit-1' });
  await pressControl(/Same household/, 'radio');

  act(() => router.setParams({ unitId: 'unit-2' }));

  expect(await screen.findByText('Basement')).toBeVisible();
  expect(screen.getByRole('radio', { name: /Same household/ })).not.toBeChecked();
});

it('offers the move-out when a new household would replace members', async () => {
  await renderForm({ unitId: 'unit-1' });

  await pressControl(/New household/, 'radio');

  expect(screen.getByRole('button', { name: 'Record move-out' })).toBeVisible();
});

it('sends no unit for staff', async () => {
  const { api } = await renderForm({ unitId: 'unit-1' });
  await pressControl('Staff', 'radio');
  await pressControl('7 days', 'radio');

  await pressControl('Create code');

  expect(api.listRequests(CREATE_ROUTE)[0]?.body).toEqual({
    clientId,
    role: 'building_manager',
    expiresInDays: 7,
  });
});

it('reuses the clientId only while the values are unchanged', async () => {
  const { api } = await renderForm({ role: 'building_manager' });
  api.addStubs({ [CREATE_ROUTE]: createProblem(500, 'internal') });

  await pressControl('Create code');
  await pressControl('Create code');
  await pressControl('Property manager', 'radio');
  await pressControl('Create code');

  const [first, retried, changed] = api
    .listRequests(CREATE_ROUTE)
    .map(({ body }) => (body as { clientId: string }).clientId);
  expect(retried).toBe(first);
  expect(changed).not.toBe(first);
});

it('creates codes for all units and downloads their letters', async () => {
  const { adapters } = await renderForm({ scope: 'building' });
  await pressControl('Create codes');

  await pressControl('PDF in German');

  expect(screen.getByText('10 codes created')).toBeVisible();
  expect(adapters.fileStorage.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('batchId=batch-1&locale=de') }),
  );
});

it('says that a building without units gets no codes', async () => {
  const { api } = await renderForm({ scope: 'building' });
  api.addStubs({ [BATCH_ROUTE]: { id: 'batch-1', createdCount: 0, skippedCount: 0 } });

  await pressControl('Create codes');

  expect(screen.getByText(/This building has no units yet/)).toBeVisible();
});
