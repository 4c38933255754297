import { screen } from '@testing-library/react-native';

import type { Role, UpdateDocumentRequest } from '@/api/types';
import { createProblem, type RecordedRequest } from '@test/FakeApi';
import { createDocument } from '@test/fixtures/documents';
import { createMediaFile } from '@test/fixtures/notices';
import { createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { DocumentScreen } from './DocumentScreen';

const UPDATE_ROUTE = 'PATCH /documents/document-1';
const DELETE_ROUTE = 'DELETE /documents/document-1';

function renderDocument(role: Role = 'property_manager') {
  let document = createDocument();
  return renderScreen(DocumentScreen, {
    user: createUser(role),
    params: { id: document.id },
    stubs: {
      'GET /documents/document-1': () => document,
      [UPDATE_ROUTE]: ({ body }: RecordedRequest) =>
        (document = { ...document, ...(body as UpdateDocumentRequest) }),
      [DELETE_ROUTE]: null,
      'POST /media': createMediaFile({ key: 'file-2' }),
    },
  });
}

it('shares and opens through separate actions with one download', async () => {
  const { adapters } = await renderDocument('resident');

  await pressControl('Share');
  expect(adapters.fileViewer.openFile).not.toHaveBeenCalled();
  await pressControl('Open');

  expect(adapters.fileViewer.shareFile).toHaveBeenCalledTimes(1);
  expect(adapters.fileViewer.openFile).toHaveBeenCalledTimes(1);
  expect(adapters.fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

it('removes the New marker when the document is opened', async () => {
  await renderScreen(DocumentScreen, {
    params: { id: 'document-1' },
    stubs: {
      'GET /documents/document-1': createDocument({ isNew: true }),
      'POST /documents/document-1/opened': null,
    },
  });
  expect(screen.getByText('New')).toBeVisible();

  await pressControl('Open');

  expect(screen.queryByText('New')).toBeNull();
});

it('links to the folder', async () => {
  await renderDocument('resident');

  await pressControl(/Contracts/);

  expect(screen).toHavePathname('/documents/folders/contracts');
});

it('shows a building manager no management actions', async () => {
  await renderDocument('building_manager');

  expect(screen.getByText('Tenancy agreement')).toBeVisible();
  expect(screen.queryByText('Delete')).toBeNull();
});

it('renames the document', async () => {
  await renderDocument();

  await pressControl(/Rename/);
  await fillField('Title', 'Lease 2027');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Lease 2027' })).toBeVisible();
});

it('moves the document to another folder', async () => {
  const { api } = await renderDocument();

  await pressControl(/Move to another folder/);
  await pressControl(/Other/, 'radio');

  expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({ folder: 'other' });
});

it('replaces the file after naming it and its audience', async () => {
  const { api } = await renderDocument();

  await pressControl(/Replace the file/);
  expect(screen.getByText('Schedule.pdf')).toBeOnTheScreen();
  expect(screen.getByText(/notified: Whole building/)).toBeOnTheScreen();
  await pressControl('Replace');

  expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({ fileKey: 'file-2' });
});

it('uploads nothing when the replacement is not confirmed', async () => {
  const { api } = await renderDocument();

  await pressControl(/Replace the file/);
  await pressControl('Close');

  expect(api.listRequests('POST /media')).toEqual([]);
});

it('keeps the file when its replacement is refused', async () => {
  const { api } = await renderDocument();
  api.addStubs({ 'POST /media': createProblem(422, 'file_type_unsupported') });

  await pressControl(/Replace the file/);
  await pressControl('Replace');

  expect(screen.getByText(/This type of file isn’t supported/)).toBeVisible();
  expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(0);
});

it('deletes the document after a confirmation', async () => {
  const { api } = await renderDocument();

  await pressControl(/Delete/);
  expect(api.listRequests(DELETE_ROUTE)).toHaveLength(0);
  await pressControl('Delete');

  expect(api.listRequests(DELETE_ROUTE)).toHaveLength(1);
  expect(screen).toHavePathname('/');
});

it('explains a document that is not available', async () => {
  await renderScreen(DocumentScreen, { params: { id: 'deleted' } });

  expect(screen.getByText(/This document was deleted/)).toBeVisible();
});
