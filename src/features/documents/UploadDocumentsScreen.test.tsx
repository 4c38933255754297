import { screen } from '@testing-library/react-native';

import type { AudiencePreview, CreateDocumentRequest, Unit } from '@/api/types';
import { createConnectionError, createProblem, type RecordedRequest } from '@test/FakeApi';
import { createDocument } from '@test/fixtures/documents';
import { createMediaFile } from '@test/fixtures/notices';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { UploadDocumentsScreen } from './UploadDocumentsScreen';

const unit: Unit = { id: 'unit-7', buildingId: BUILDING_ID, label: 'Attic', occupancies: [] };
const preview: AudiencePreview = {
  memberCount: 3,
  names: ['Lena', 'Omar'],
  pendingRoles: ['owner'],
};
const stubs = {
  [`GET /buildings/${BUILDING_ID}/units`]: createPage([unit]),
  'POST /documents/audience-preview': preview,
  'POST /documents': createDocument(),
  'POST /media': ({ params }: RecordedRequest) =>
    params.fileName === 'Empty.pdf'
      ? createProblem(422, 'file_empty')
      : createMediaFile({ key: `key of ${params.fileName}` }),
};

async function renderFormWithFiles(...fileNames: string[]) {
  const { api, adapters } = await renderScreen(UploadDocumentsScreen, {
    stubs,
    user: createUser('property_manager'),
    params: { folder: 'contracts' },
  });
  const pickedFiles = fileNames.map((fileName) => ({
    fileName,
    uri: `file:///cache/${fileName}`,
    mimeType: 'application/pdf',
  }));
  jest.mocked(adapters.documentPicker.pickDocuments).mockResolvedValue(pickedFiles);
  await pressControl('Choose files');
  const listSentDocuments = () =>
    api.listRequests('POST /documents').map(({ body }) => body as CreateDocumentRequest);
  return { api, listSentDocuments };
}

it('requires a file and an audience, which has no default', async () => {
  await renderFormWithFiles();

  await pressControl('Publish');

  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
  expect(screen.getByText('Please choose at least one file.')).toBeVisible();
  expect(screen.getByText('Please choose one.')).toBeVisible();
});

it('requires the unit and the household of a unit document', async () => {
  const { listSentDocuments } = await renderFormWithFiles('Lease.pdf');
  await pressControl(/One unit/, 'radio');

  await pressControl('Publish');

  expect(screen.getAllByText('Please choose one.')).toHaveLength(2);
  expect(listSentDocuments()).toEqual([]);
});

it('names who will see a unit document and then publishes it', async () => {
  const { listSentDocuments } = await renderFormWithFiles('Scan 1.pdf');
  await fillField('Title', 'Lease');
  await pressControl(/One unit/, 'radio');
  await pressControl('Attic', 'radio');
  await pressControl('Tenants and owners', 'radio');
  expect(await screen.findByText(/Lena, Omar and 1 more\sThe owners will find it/)).toBeVisible();

  await pressControl('Publish');

  expect(listSentDocuments()).toEqual([
    {
      clientId: expect.any(String),
      buildingId: BUILDING_ID,
      folder: 'contracts',
      title: 'Lease',
      fileKey: 'key of Scan 1.pdf',
      audience: 'unit',
      unitId: 'unit-7',
      unitRoles: ['resident', 'owner'],
    },
  ]);
  expect(screen).toHavePathname('/');
});

it('publishes the other files and keeps a refused one with its reason', async () => {
  const { listSentDocuments } = await renderFormWithFiles('First.pdf', 'Empty.pdf', 'Last.pdf');
  await pressControl(/Whole building/, 'radio');

  await pressControl('Publish');

  expect(listSentDocuments().map(({ title }) => title)).toEqual(['First', 'Last']);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Empty');
  expect(screen.getByText('This file is empty.')).toBeVisible();
});

it('repeats a batch with the same ids after a lost reply', async () => {
  const { api, listSentDocuments } = await renderFormWithFiles('First.pdf', 'Last.pdf');
  await pressControl(/Owners only/, 'radio');
  api.addStubs({ 'POST /documents': createConnectionError() });
  await pressControl('Publish');

  api.addStubs(stubs);
  await pressControl('Publish');

  const [lost, repeated, last] = listSentDocuments();
  expect(lost?.batchId).toEqual(expect.any(String));
  expect(repeated).toEqual(lost);
  expect(last).toMatchObject({ title: 'Last', batchId: lost?.batchId });
});

it('shows the progress of a running upload', async () => {
  const { api } = await renderFormWithFiles('Lease.pdf');
  api.addStubs({ 'POST /media': () => new Promise(() => {}) });
  await pressControl(/Whole building/, 'radio');

  await pressControl('Publish');

  expect(screen.getByLabelText('Uploading')).toBeVisible();
});

it('sends a building manager to the documents', async () => {
  await renderScreen(UploadDocumentsScreen, { user: createUser('building_manager') });

  expect(screen).toHavePathname('/documents');
});
