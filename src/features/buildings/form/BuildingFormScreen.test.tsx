import { screen } from '@testing-library/react-native';

import type { UpdateBuildingRequest } from '@/api/types';
import { createProblem, type FakeApi } from '@test/FakeApi';
import { createBuilding, createSecondBuilding } from '@test/fixtures/buildings';
import { BUILDING_ID, createUser } from '@test/fixtures/users';
import { closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { BuildingFormScreen } from './BuildingFormScreen';

const user = createUser('property_manager');

async function renderFilledForm() {
  const rendered = await renderScreen(BuildingFormScreen, {
    user,
    stubs: { 'POST /buildings': createSecondBuilding(), 'POST /media': { key: 'photo-1' } },
  });
  await fillField('Name of the building', 'Elm House');
  await fillField('Street', 'Ulmenweg 4');
  return rendered;
}

const renderEditForm = (building = createBuilding()) =>
  renderScreen(BuildingFormScreen, {
    user,
    params: { id: BUILDING_ID },
    stubs: {
      'GET /buildings/building-1': building,
      'PUT /buildings/building-1': building,
    },
  });

async function typeTimeZone(timeZone: string) {
  await pressControl(/^Time zone:/);
  await pressControl(/Another time zone/, 'radio');
  await fillField('Name of the time zone', timeZone);
}

it('opens the building that it has created', async () => {
  await renderFilledForm();

  await pressControl('Create building');

  expect(screen).toHavePathname('/manage/buildings/building-2');
});

it('uploads the photo', async () => {
  const { api } = await renderFilledForm();
  await pressControl(/Add photo/);
  await pressControl(/Take a photo/);

  await pressControl('Create building');

  expect(api.listRequests('POST /buildings')[0]?.body).toMatchObject({ photoKey: 'photo-1' });
});

it('accepts a typed IANA time zone', async () => {
  const { api } = await renderFilledForm();
  await typeTimeZone('Asia/Tokyo');

  await pressControl('Create building');

  expect(api.listRequests('POST /buildings')[0]?.body).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

it('rejects an unknown time zone', async () => {
  const { api } = await renderFilledForm();
  await typeTimeZone('Atlantis');

  await pressControl('Create building');

  expect(screen.getByText(/Enter a time zone exactly/)).toBeVisible();
  expect(api.listRequests('POST /buildings')).toEqual([]);
});

it('reuses the clientId after a server error', async () => {
  const { api } = await renderFilledForm();
  api.addStubs({ 'POST /buildings': createProblem(500, 'internal') });

  await pressControl('Create building');
  await pressControl('Create building');

  const [first, second] = api.listRequests('POST /buildings');
  expect(second?.body).toEqual({ clientId: expect.any(String), ...(first?.body as object) });
});

describe('contacts', () => {
  const plumber = { name: 'Plumber' };
  const office = { name: 'Front office' };

  async function saveContacts(api: FakeApi) {
    await pressControl('Save');
    const [request] = api.listRequests('PUT /buildings/building-1');
    return (request?.body as UpdateBuildingRequest | undefined)?.contacts;
  }

  async function addContact(name: string, phone: string) {
    await pressControl('Add contact');
    await fillField('Name', name);
    await fillField('Phone number', phone);
  }

  async function removePlumber() {
    await pressControl('Plumber');
    await pressControl('Remove Plumber');
  }

  it('saves an added contact', async () => {
    const { api } = await renderEditForm();

    await addContact('Locksmith', '030 23125 330');

    expect(await saveContacts(api)).toMatchObject([
      plumber,
      office,
      { name: 'Locksmith', phone: '030 23125 330' },
    ]);
  });

  it('saves an edited contact', async () => {
    const { api } = await renderEditForm();

    await pressControl('Plumber');
    await fillField('Name', 'Night plumber');

    expect(await saveContacts(api)).toMatchObject([{ name: 'Night plumber' }, office]);
  });

  it('keeps the input of a contact when an earlier one is removed', async () => {
    const { api } = await renderEditForm();
    await addContact('Locksmith', '030 23125 330');

    await removePlumber();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Locksmith');
    expect(await saveContacts(api)).toMatchObject([office, { name: 'Locksmith' }]);
  });

  it('sends identical contacts once', async () => {
    const contacts = createBuilding().contacts;
    const { api } = await renderEditForm(createBuilding({ contacts: [...contacts, ...contacts] }));

    expect(await saveContacts(api)).toEqual(contacts);
  });

  it('rejects a contact without a phone number or an e-mail address', async () => {
    const { api } = await renderEditForm();

    await addContact('Locksmith', '');

    expect(await saveContacts(api)).toBeUndefined();
    expect(screen.getByText('Enter a phone number or an e-mail address.')).toBeVisible();
  });

  it('restores an incomplete contact with its fields after a restart', async () => {
    const { adapters } = await renderEditForm();
    await addContact('Locksmith', '');
    await closeApp();

    await renderScreen(BuildingFormScreen, {
      user: null,
      adapters,
      params: { id: BUILDING_ID },
      isOffline: true,
    });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Locksmith');
  });

  it('restores the stored contacts when the draft is discarded', async () => {
    const { api } = await renderEditForm();
    await removePlumber();
    await addContact('Locksmith', '030 23125 330');

    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
    expect(await saveContacts(api)).toMatchObject([plumber, office]);
  });
});

it('offers a retry when the building cannot be loaded', async () => {
  await renderScreen(BuildingFormScreen, { user, params: { id: BUILDING_ID }, isOffline: true });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
