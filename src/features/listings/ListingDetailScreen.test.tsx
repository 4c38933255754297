import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import type { Listing, Role } from '@/api/types';
import { createProblem, type Stubs } from '@test/FakeApi';
import {
  createListing,
  createOwnListing,
  LISTING_ID,
  SUBSCRIPTION_STUBS,
} from '@test/fixtures/listings';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import { closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ListingDetailScreen } from './ListingDetailScreen';
import { ListingListScreen } from './ListingListScreen';

const params = { id: LISTING_ID };

function renderDetail(listing: Listing, stubs: Stubs = {}, role: Role = 'resident') {
  return renderScreen(ListingDetailScreen, {
    params,
    user: createUser(role),
    stubs: {
      ...SUBSCRIPTION_STUBS,
      'GET /listings/listing-1': listing,
      'GET /listings': createPage([]),
      ...stubs,
    },
  });
}

/** Returns the adapters of a closed app whose cache holds a list with the listing. */
async function cacheList() {
  const stubs = { 'GET /listings': createPage([createListing()]) };
  const { adapters } = await renderScreen(ListingListScreen, { stubs });
  await closeApp();
  return adapters;
}

describe('for a neighbor', () => {
  it('shows the text, the poster and the remaining days', async () => {
    await renderDetail(createListing());

    for (const text of ['Next to the stairs.', '€65 a month', 'Lena Hoffmann', '60 days left']) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('opens a photo in the viewer', async () => {
    await renderDetail(createListing({ photoKeys: ['photo-1', 'photo-2'] }));

    await pressControl('Photo 2 of 2');

    expect(screen.getByText('Photo 2 of 2')).toBeVisible();
  });

  it('lists the other offers of the category', async () => {
    const { api } = await renderDetail(createListing(), {
      'GET /listings': createPage([
        createListing(),
        createListing({ id: 'listing-2', title: 'Carport' }),
      ]),
    });

    expect(await screen.findByText('Carport')).toBeVisible();
    expect(screen.getAllByText('Garage space')).toHaveLength(1);
    expect(api.listRequests('GET /listings')[0]?.params).toMatchObject({ kind: 'offered' });
  });

  it('loads the next page of matches', async () => {
    const { api } = await renderDetail(createListing(), {
      'GET /listings': createPage([createListing({ id: 'listing-2' })], 'cursor-1'),
    });
    await screen.findByText('Show more');
    api.addStubs({
      'GET /listings': createPage([createListing({ id: 'listing-3', title: 'Carport' })]),
    });

    await pressControl('Show more');

    expect(screen.getByText('Carport')).toBeVisible();
  });

  it('flags the listing', async () => {
    const { api } = await renderDetail(createListing(), { 'POST /flags': null });
    await pressControl('More actions');
    await pressControl(/Flag listing/);
    await pressControl('Suspected fraud', 'radio');

    await pressControl('Send flag');

    expect(api.listRequests('POST /flags')[0]?.body).toMatchObject({
      targetType: 'listing',
      targetId: LISTING_ID,
    });
  });

  it('shows the cached list item while offline', async () => {
    await renderScreen(ListingDetailScreen, {
      params,
      user: null,
      adapters: await cacheList(),
      isOffline: true,
    });

    expect(screen.getByText('Next to the stairs.')).toBeVisible();
    expect(screen.getByText(/You’re offline/)).toBeVisible();
  });

  it('explains a deleted listing that a cached list still holds', async () => {
    await renderScreen(ListingDetailScreen, { params, user: null, adapters: await cacheList() });

    expect(screen.getByText(/deleted by its poster or removed by the management/)).toBeVisible();
    expect(screen.queryByText('Garage space')).toBeNull();
  });
});

describe('for the author', () => {
  it('lists the offers that match a wanted listing', async () => {
    const { api } = await renderDetail(createOwnListing({ kind: 'wanted' }), {
      'GET /listings': createPage([createListing({ id: 'listing-2', title: 'Carport' })]),
    });

    expect(await screen.findByText('Carport')).toBeVisible();
    expect(api.listRequests('GET /listings')[0]?.params).toMatchObject({
      buildingId: BUILDING_ID,
      kind: 'offered',
      category: 'parking',
    });
  });

  it('shows a reservation before the response arrives', async () => {
    const route = 'PUT /listings/listing-1/reservation';
    const { api } = await renderDetail(createOwnListing(), { [route]: () => new Promise(noop) });

    await pressControl(/Mark as reserved/, 'switch');

    expect(screen.getByText('Reserved')).toBeVisible();
    expect(api.listRequests(route)[0]?.body).toEqual({ reserved: true });
  });

  it('rolls a refused reservation back', async () => {
    await renderDetail(createOwnListing(), {
      'PUT /listings/listing-1/reservation': createProblem(409, 'listing_closed'),
    });

    await pressControl(/Mark as reserved/, 'switch');

    expect(screen.queryByText('Reserved')).toBeNull();
    expect(screen.getByText('This listing has closed in the meantime.')).toBeOnTheScreen();
  });

  it('closes the listing and says that it can be reopened once', async () => {
    await renderDetail(createOwnListing(), {
      'POST /listings/listing-1/close': createOwnListing({ status: 'closed', canReopen: true }),
    });

    await pressControl('Close listing');
    await pressControl('Close listing');

    expect(screen.getByText('You can reopen it once, for another 60 days.')).toBeVisible();
  });

  it('reopens a closed listing', async () => {
    await renderDetail(createOwnListing({ status: 'closed', canReopen: true }), {
      'POST /listings/listing-1/reopen': createOwnListing(),
    });

    await pressControl('Reopen');
    await pressControl('Reopen');

    expect(screen.getByText('60 days left')).toBeVisible();
  });

  it('explains that there is no second reopening', async () => {
    await renderDetail(createOwnListing({ status: 'closed' }));

    expect(screen.getByText(/already been reopened once/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  it('shows a listing that has expired since it was loaded as closed', async () => {
    await renderDetail(createOwnListing({ expiresAt: '2027-01-08T08:00:00Z' }));

    expect(screen.getByText('This listing is closed.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Close listing' })).toBeNull();
  });

  it('opens the edit form', async () => {
    await renderDetail(createOwnListing());

    await pressControl('Edit');

    expect(screen).toHavePathname('/listings/listing-1/edit');
  });

  it('deletes the listing after a confirmation, and goes back', async () => {
    const { api } = await renderDetail(createOwnListing(), { 'DELETE /listings/listing-1': null });
    await pressControl('More actions');
    await pressControl(/Delete listing/);

    await pressControl('Delete');

    expect(api.listRequests('DELETE /listings/listing-1')).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  it('shows the reason for a removal, and no way to edit or reopen', async () => {
    await renderDetail(createOwnListing({ status: 'removed', removalReason: 'No advertising.' }));

    expect(screen.getByText('Reason: No advertising.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Edit|Reopen/ })).toBeNull();
  });
});

describe('for staff', () => {
  it('lets a property manager remove the listing', async () => {
    const removed = createListing({ status: 'removed', removalReason: 'No advertising.' });
    await renderDetail(
      createListing(),
      { 'POST /listings/listing-1/remove': removed },
      'property_manager',
    );
    await pressControl('More actions');
    await pressControl(/Remove listing/);
    await fillField('Reason for the poster', 'No advertising.');

    await pressControl('Remove');

    expect(screen.getByText('Removed')).toBeVisible();
  });

  it('offers no removal to a building manager', async () => {
    await renderDetail(createListing(), {}, 'building_manager');

    await pressControl('More actions');

    expect(await screen.findByText('Flag listing')).toBeOnTheScreen();
    expect(screen.queryByText('Remove listing')).toBeNull();
  });
});
