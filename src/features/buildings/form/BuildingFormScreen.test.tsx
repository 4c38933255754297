import { screen } from '@testing-library/react-native';

import { createProblem } from '@test/FakeApi';
import { createBuilding, createSecondBuilding } from '@test/fixtures/buildings';
import { BUILDING_ID, createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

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

const renderEditForm = () =>
  renderScreen(BuildingFormScreen, {
    user,
    params: { id: BUILDING_ID },
    stubs: {
      'GET /buildings/building-1': createBuilding(),
      'PUT /buildings/building-1': createBuilding(),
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

it('saves added, edited and removed contacts with the other details', async () => {
  const { api } = await renderEditForm();
  await pressControl('Plumber');
  await fillField('Name', 'Night plumber');
  await pressControl('Done');
  await pressControl('Remove Front office');
  await pressControl('Add contact');
  await fillField('Name', 'Locksmith');
  await fillField('Phone number', '030 23125 330');
  await pressControl('Done');

  await pressControl('Save');

  expect(api.listRequests('PUT /buildings/building-1')[0]?.body).toMatchObject({
    houseRules: 'Quiet hours start at 22:00.',
    contacts: [{ name: 'Night plumber' }, { name: 'Locksmith', phone: '030 23125 330' }],
  });
});

it('rejects a contact without a phone number or an e-mail address', async () => {
  await renderEditForm();
  await pressControl('Add contact');
  await fillField('Name', 'Locksmith');

  await pressControl('Done');

  expect(screen.getByText('Enter a phone number or an e-mail address.')).toBeVisible();
});

it('offers a retry when the building cannot be loaded', async () => {
  await renderScreen(BuildingFormScreen, { user, params: { id: BUILDING_ID }, isOffline: true });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
