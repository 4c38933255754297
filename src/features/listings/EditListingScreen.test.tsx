import { screen } from '@testing-library/react-native';

import { createProblem } from '@test/FakeApi';
import { createListing, createOwnListing, LISTING_ID } from '@test/fixtures/listings';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { EditListingScreen } from './EditListingScreen';

function renderForm(listing: unknown, saveResponse: unknown = listing) {
  return renderScreen(EditListingScreen, {
    params: { id: LISTING_ID },
    stubs: { 'GET /listings/listing-1': listing, 'PUT /listings/listing-1': saveResponse },
  });
}

it('saves the changed fields with the remaining photos, and goes back', async () => {
  const { api } = await renderForm(createOwnListing({ photoKeys: ['photo-1', 'photo-2'] }));
  await fillField('Price (optional)', '€60 a month');
  await pressControl('Remove photo 1');

  await pressControl('Save');

  expect(api.listRequests('PUT /listings/listing-1')[0]?.body).toEqual({
    kind: 'offered',
    category: 'parking',
    title: 'Garage space',
    body: 'Next to the stairs.',
    price: '€60 a month',
    photoKeys: ['photo-2'],
  });
  expect(screen).toHavePathname('/');
});

it('keeps the input when the server refuses the change', async () => {
  await renderForm(createOwnListing(), createProblem(409, 'listing_removed'));
  await fillField('Title', 'Dry garage space');

  await pressControl('Save');

  expect(screen.getByText(/The management removed this listing/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dry garage space');
});

it.each([
  ['foreign', createListing(), /Only the person who posted/],
  ['removed', createOwnListing({ status: 'removed' }), /It can’t be edited or reopened/],
  ['deleted', createProblem(404, 'not_found'), /was deleted by its poster/],
])(
  'shows an explanation in place of the form for a %s listing',
  async (_name, response, expected) => {
    await renderForm(response);

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByLabelText('Title')).toBeNull();
  },
);
