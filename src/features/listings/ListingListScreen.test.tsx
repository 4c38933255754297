import { screen } from '@testing-library/react-native';

import { createProblem, type FakeApi, type Stubs } from '@test/FakeApi';
import { createListing, createOwnListing, SUBSCRIPTION_STUBS } from '@test/fixtures/listings';
import { BUILDING_ID, createPage } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  fillField,
  pressControl,
  renderScreen,
} from '@test/renderScreen';

import { ListingListScreen } from './ListingListScreen';

function renderList(stubs: Stubs = {}) {
  return renderScreen(ListingListScreen, {
    stubs: { ...SUBSCRIPTION_STUBS, 'GET /listings': createPage([createListing()]), ...stubs },
  });
}

function getLastFilters(api: FakeApi) {
  return api.listRequests('GET /listings').at(-1)?.params;
}

it('shows the kind, title, price, category, poster and age', async () => {
  await renderList();

  expect(screen.getByRole('button', { name: /Garage space/ })).toHaveTextContent(
    /OfferedGarage space€65 a monthParking · Lena Hoffmann · 2 h ago/,
  );
});

it.each([
  ['Reserved', { reserved: true }],
  ['Closed', { status: 'closed' }],
  ['Closed', { expiresAt: '2027-01-08T08:00:00Z' }],
  ['Removed', { status: 'removed' }],
] as const)('shows the badge %s for %j', async (badge, overrides) => {
  await renderList({ 'GET /listings': createPage([createOwnListing(overrides)]) });

  expect(screen.getByText(badge)).toBeVisible();
});

it('opens a listing', async () => {
  await renderList();

  await pressControl(/Garage space/);

  expect(screen).toHavePathname('/listings/listing-1');
});

it.each([
  ['Offered', { kind: 'offered' }],
  ['Wanted', { kind: 'wanted' }],
  ['Mine', { mine: true }],
  ['Items', { category: 'items' }],
])('requests the filter %s', async (label, filters) => {
  const { api } = await renderList();

  await pressControl(label, 'radio');

  expect(getLastFilters(api)).toEqual({ buildingId: BUILDING_ID, ...filters });
});

it('clears the category on a second press', async () => {
  await renderList();

  await pressControl('Items', 'radio');
  await pressControl('Items', 'radio');

  expect(screen.getByRole('radio', { name: 'Items' })).not.toBeChecked();
});

it('searches and reports when nothing matches', async () => {
  const { api } = await renderList();
  api.addStubs({ 'GET /listings': createPage([]) });

  await fillField('Search listings', 'sofa');
  await advanceTime(300);

  expect(await screen.findByText('Nothing found')).toBeVisible();
  expect(getLastFilters(api)).toEqual({ buildingId: BUILDING_ID, q: 'sofa' });
});

it('hides the category filter in a building without listings', async () => {
  await renderList({ 'GET /listings': createPage([]) });

  expect(await screen.findByText('No listings yet')).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Items' })).not.toBeOnTheScreen();
});

it('passes the filters to the form', async () => {
  await renderList();
  await pressControl('Wanted', 'radio');
  await pressControl('Items', 'radio');

  await pressControl('Listing');

  expect(screen).toHavePathnameWithParams('/listings/new?kind=wanted&category=items');
});

it('subscribes to the selected kind and category', async () => {
  const { api } = await renderList();
  await pressControl('Offered', 'radio');
  await pressControl('Parking', 'radio');

  await pressControl(/Follow “Offered parking”/, 'switch');

  expect(screen.getByRole('switch')).toBeChecked();
  expect(api.listRequests('PUT /listing-subscriptions')[0]?.body).toEqual({
    kind: 'offered',
    category: 'parking',
    subscribed: true,
  });
});

it('rolls a subscription back when its request fails', async () => {
  await renderList({ 'PUT /listing-subscriptions': createProblem(500, 'internal') });
  await pressControl('Offered', 'radio');
  await pressControl('Parking', 'radio');

  await pressControl(/Follow “Offered parking”/, 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('unsubscribes in the sheet under Mine', async () => {
  const topic = { kind: 'wanted', category: 'items' };
  const { api } = await renderList({ 'GET /listing-subscriptions': { items: [topic] } });
  await pressControl('Mine', 'radio');
  await pressControl(/Follow categories/);

  await pressControl(/Wanted items/, 'switch');

  expect(api.listRequests('PUT /listing-subscriptions')[0]?.body).toEqual({
    ...topic,
    subscribed: false,
  });
});

it('refetches after a socket event', async () => {
  const { api } = await renderList();
  api.addStubs({ 'GET /listings': createPage([createListing({ title: 'Ladder' })]) });

  await emitSocketEvent('changed', { resources: ['listings'] });

  expect(await screen.findByText('Ladder')).toBeVisible();
});

it('retries after an error', async () => {
  const { api } = await renderList({ 'GET /listings': createProblem(429, 'too_many_attempts') });
  api.addStubs({ 'GET /listings': createPage([createListing()]) });

  await pressControl('Try again');

  expect(screen.getByText('Garage space')).toBeVisible();
});

it('shows the cached listings after an offline restart', async () => {
  const { adapters } = await renderList();
  await closeApp();

  await renderScreen(ListingListScreen, { adapters, user: null, isOffline: true });

  expect(screen.getByText('Garage space')).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});
