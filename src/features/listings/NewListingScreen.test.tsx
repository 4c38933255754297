import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import { createConnectionError, createFieldProblem, type Stubs } from '@test/FakeApi';
import { createOwnListing, SUBSCRIPTION_STUBS } from '@test/fixtures/listings';
import { BUILDING_ID } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { NewListingScreen } from './NewListingScreen';

async function renderFilledForm(stubs: Stubs = {}) {
  const rendered = await renderScreen(NewListingScreen, {
    stubs: {
      ...SUBSCRIPTION_STUBS,
      'POST /listings': createOwnListing({ kind: 'wanted' }),
      ...stubs,
    },
  });
  await pressControl('I’m looking for', 'radio');
  await pressControl('Parking', 'radio');
  await fillField('Title', 'Garage space');
  return rendered;
}

async function reopenForm(): Promise<void> {
  act(() => router.push('/screen' as Href));
  await advanceTime();
}

it('posts the fields and the uploaded photo, and opens the listing', async () => {
  const { api } = await renderFilledForm({ 'POST /media': { key: 'photo-1' } });
  await fillField('Description (optional)', 'For a small car.');
  await fillField('Price (optional)', ' Up to €70 ');
  await pressControl(/Add photo/);
  await pressControl(/Take a photo/);

  await pressControl('Post listing');

  expect(api.listRequests('POST /listings')[0]?.body).toEqual({
    clientId: expect.any(String),
    buildingId: BUILDING_ID,
    kind: 'wanted',
    category: 'parking',
    title: 'Garage space',
    body: 'For a small car.',
    price: 'Up to €70',
    photoKeys: ['photo-1'],
  });
  expect(screen).toHavePathname('/listings/listing-1');
});

it('preselects the kind and category of the route', async () => {
  await renderScreen(NewListingScreen, { params: { kind: 'wanted', category: 'items' } });

  expect(screen.getByRole('radio', { name: 'I’m looking for' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Items' })).toBeChecked();
});

it('requires a category and a title', async () => {
  const { api } = await renderScreen(NewListingScreen);

  await pressControl('Post listing');

  expect(screen.getByText('Please choose one.')).toBeVisible();
  expect(screen.getByText('Please fill this in.')).toBeVisible();
  expect(api.listRequests('POST /listings')).toEqual([]);
});

it('rejects a title longer than 80 characters and keeps it', async () => {
  await renderFilledForm();
  await fillField('Title', 'a'.repeat(81));

  await pressControl('Post listing');

  expect(screen.getByText('Use at most 80 characters.')).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(81));
});

it('shows a field error from the server', async () => {
  await renderFilledForm({ 'POST /listings': createFieldProblem('title', 'invalid') });

  await pressControl('Post listing');

  expect(screen.getByText('Please check this entry.')).toBeVisible();
});

it('repeats the same request after a connection error', async () => {
  const { api } = await renderFilledForm({ 'POST /listings': createConnectionError() });

  await pressControl('Post listing');
  await pressControl('Post listing');

  const [first, second] = api.listRequests('POST /listings');
  expect(screen.getByText(/No connection/)).toBeVisible();
  expect(second).toEqual(first);
});

it('restores the draft after leaving the screen', async () => {
  await renderFilledForm();
  await pressControl('Back');

  await reopenForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garage space');
  expect(screen.getByRole('radio', { name: 'Parking' })).toBeChecked();
});

it('clears every field when a restored draft is discarded', async () => {
  await renderFilledForm();
  await pressControl('Back');
  await reopenForm();

  await pressControl('Discard draft');
  await pressControl('Discard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Parking' })).not.toBeChecked();
});

it('deletes the draft after posting', async () => {
  await renderFilledForm();
  await pressControl('Post listing');
  await pressControl('Not now');

  await reopenForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('offers a subscription to the opposite kind', async () => {
  const { api } = await renderFilledForm();
  await pressControl('Post listing');

  await pressControl('Follow');

  expect(api.listRequests('PUT /listing-subscriptions')[0]?.body).toEqual({
    kind: 'offered',
    category: 'parking',
    subscribed: true,
  });
});

it('does not offer a subscription that exists', async () => {
  await renderFilledForm({
    'GET /listing-subscriptions': { items: [{ kind: 'offered', category: 'parking' }] },
  });

  await pressControl('Post listing');

  expect(screen.getByText('Your listing is posted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});
