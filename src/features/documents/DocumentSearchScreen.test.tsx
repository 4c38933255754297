import { screen } from '@testing-library/react-native';

import type { RecordedRequest } from '@test/FakeApi';
import { createDocument } from '@test/fixtures/documents';
import { createPage } from '@test/fixtures/users';
import { fillField, renderScreen } from '@test/renderScreen';

import { DocumentSearchScreen } from './DocumentSearchScreen';

const stubs = {
  'GET /documents': ({ params }: RecordedRequest) =>
    createPage(params.q === 'tenancy' ? [createDocument()] : []),
};

it.each([
  ['tenancy', 'Tenancy agreement'],
  ['roof', 'Nothing found'],
])('answers a search for "%s" with "%s"', async (searchText, expectedText) => {
  await renderScreen(DocumentSearchScreen, { stubs });

  await fillField('Search by title', searchText);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('explains that a search needs a connection', async () => {
  const { api } = await renderScreen(DocumentSearchScreen, { stubs });
  api.isOffline = true;

  await fillField('Search by title', 'tenancy');

  expect(await screen.findByText(/^No connection/)).toBeVisible();
});
