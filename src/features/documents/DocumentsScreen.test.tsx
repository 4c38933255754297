import { screen } from '@testing-library/react-native';

import { createDocument, createOverview } from '@test/fixtures/documents';
import { createUser } from '@test/fixtures/users';
import { closeApp, NOW, pressControl, renderScreen } from '@test/renderScreen';

import { DocumentsScreen } from './DocumentsScreen';

const stubs = {
  'GET /documents/overview': createOverview([
    createDocument({ openedAt: NOW }),
    createDocument({ id: 'document-2', isNew: true }),
  ]),
  'POST /documents/document-1/opened': null,
};

it('shows the five folders with their counts and New markers', async () => {
  await renderScreen(DocumentsScreen, { stubs });

  const contracts = screen.getByRole('button', { name: /Contracts/ });
  expect(contracts).toHaveTextContent(/2 files/);
  expect(contracts).toHaveTextContent(/1 new/);
  expect(screen.getAllByText('No files yet')).toHaveLength(4);
});

it.each([
  [/Contracts/, '/documents/folders/contracts'],
  [/Search documents/, '/documents/search'],
  [/Details and sharing/, '/documents/document-1'],
  [/Upload documents/, '/documents/upload'],
])('navigates from the control %s to %s', async (name, expectedPath) => {
  await renderScreen(DocumentsScreen, { stubs, user: createUser('property_manager') });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

it('tells a building manager that nothing is uploaded, without offering an upload', async () => {
  await renderScreen(DocumentsScreen, {
    user: createUser('building_manager'),
    stubs: { 'GET /documents/overview': createOverview([]) },
  });

  expect(screen.getByText(/The management has uploaded nothing yet/)).toBeVisible();
  expect(screen.queryByText('Upload documents')).toBeNull();
});

it('offers a retry when nothing could be loaded', async () => {
  const { api } = await renderScreen(DocumentsScreen, { stubs, isOffline: true });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Tenancy agreement')).toBeVisible();
});

it('opens a saved document after a restart without a connection', async () => {
  const { adapters } = await renderScreen(DocumentsScreen, { stubs });
  await pressControl(/PDF/);
  await closeApp();
  await renderScreen(DocumentsScreen, { adapters, user: null, isOffline: true });

  await pressControl(/Saved$/);

  expect(screen.getByText('You’re offline. Saved files still open.')).toBeVisible();
  expect(adapters.fileViewer.openFile).toHaveBeenCalledTimes(2);
  expect(adapters.fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});
