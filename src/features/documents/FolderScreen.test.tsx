import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { Role } from '@/api/types';
import { FAKE_FILE_BYTES } from '@test/createFakeAdapters';
import { createDocument } from '@test/fixtures/documents';
import { createPage, createUser } from '@test/fixtures/users';
import { advanceTime, pressControl, renderScreen } from '@test/renderScreen';

import { FolderScreen } from './FolderScreen';

const OPENED_ROUTE = 'POST /documents/document-1/opened';
const unitDocument = createDocument({
  isNew: true,
  audience: 'unit',
  unitId: 'unit-1',
  unitLabel: 'Attic',
  unitRoles: ['resident'],
});

function renderFolder(role: Role = 'resident', documents = [unitDocument]) {
  return renderScreen(FolderScreen, {
    user: createUser(role),
    params: { folder: 'contracts' },
    stubs: { 'GET /documents': createPage(documents), [OPENED_ROUTE]: null },
  });
}

it.each<[Role, RegExp]>([
  ['resident', /Only your unit/],
  ['property_manager', /Attic \(Tenants\)/],
])('describes the audience of a unit document to a %s', async (role, expectedText) => {
  const { api } = await renderFolder(role);

  expect(api.listRequests('GET /documents')[0]?.params).toMatchObject({ folder: 'contracts' });
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('downloads a document and opens it under its file name', async () => {
  const { adapters } = await renderFolder();

  await pressControl(/PDF/);

  expect(adapters.fileStorage.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'https://foyer.test/documents/document-1/file' }),
  );
  expect(adapters.fileViewer.openFile).toHaveBeenCalledWith(
    'downloads/files/file-1/Mietvertrag Müller.pdf',
    'application/pdf',
  );
});

it('marks an opened document as saved and no longer new', async () => {
  const { api } = await renderFolder();

  await pressControl(/New$/);

  expect(screen.getByText('Saved')).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();
  expect(api.listRequests(OPENED_ROUTE)).toHaveLength(1);
});

it('shows the progress of a download until it times out', async () => {
  const { adapters } = await renderFolder();
  jest.mocked(adapters.fileStorage.downloadFile).mockImplementation(({ signal, onProgress }) => {
    onProgress(FAKE_FILE_BYTES / 2);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });

  await pressControl(/PDF/);
  expect(screen.getByLabelText('Downloading')).toHaveAccessibilityValue({ now: 50 });
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.queryByLabelText('Downloading')).toBeNull();
  expect(screen.getByText(/couldn’t be downloaded/)).toBeOnTheScreen();
});

it('neither saves nor opens a truncated download', async () => {
  const { adapters } = await renderFolder();
  jest
    .mocked(adapters.fileStorage.downloadFile)
    .mockResolvedValue({ uri: 'file:///cache/partial', sizeBytes: FAKE_FILE_BYTES - 1 });

  await pressControl(/PDF/);

  expect(await adapters.fileStorage.listFiles('downloads')).toEqual([]);
  expect(adapters.fileViewer.openFile).not.toHaveBeenCalled();
});

it('explains a missing viewer', async () => {
  const { adapters } = await renderFolder();
  jest.mocked(adapters.fileViewer.openFile).mockRejectedValue(new Error('no activity found'));

  await pressControl(/PDF/);

  expect(screen.getByText(/No app on this phone can open this file/)).toBeOnTheScreen();
});

it('lets a property manager upload into an empty folder', async () => {
  await renderFolder('property_manager', []);
  expect(screen.getByText('No documents yet')).toBeVisible();

  await pressControl('Upload');

  expect(screen).toHavePathnameWithParams('/documents/upload?folder=contracts');
});
