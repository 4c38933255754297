import { screen } from '@testing-library/react-native';

import { createFieldProblem } from '@test/FakeApi';
import { createImportResult } from '@test/fixtures/buildings';
import { createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { ImportScreen } from './ImportScreen';

const ROUTE = 'POST /buildings/import';

async function renderPreview(response: unknown = createImportResult()) {
  const rendered = await renderScreen(ImportScreen, {
    user: createUser('property_manager'),
    stubs: { [ROUTE]: response },
  });
  await pressControl('Choose a file');
  return rendered;
}

it('previews a file without saving it', async () => {
  const { api } = await renderPreview();

  expect(screen.getByText('01 · 1.10')).toBeVisible();
  expect(api.listRequests(ROUTE)).toMatchObject([{ params: { preview: true } }]);
});

it('imports in the chosen time zone', async () => {
  const { api } = await renderPreview();
  api.addStubs({ [ROUTE]: createImportResult({ saved: true }) });
  await pressControl(/^Time zone:/);
  await pressControl(/Europe.Vienna/, 'radio');

  await pressControl('Import 2 units');

  expect(api.listRequests(ROUTE)[1]?.params).toEqual({ timeZone: 'Europe/Vienna' });
  expect(screen).toHavePathname('/');
});

it('names the row and column of each error and offers no import', async () => {
  await renderPreview(
    createImportResult({ errors: [{ row: 7, column: 'Einheit', reason: 'too_long', limit: 60 }] }),
  );

  expect(screen.getByText('Row 7, column “Einheit”')).toBeVisible();
  expect(screen.getByText('Use at most 60 characters.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

it('shows an error that arose after the preview', async () => {
  const { api } = await renderPreview();
  api.addStubs({
    [ROUTE]: createImportResult({
      errors: [{ row: 2, column: 'Haus', reason: 'building_not_managed' }],
    }),
  });

  await pressControl('Import 2 units');

  expect(screen.getByText(/you don’t manage it/)).toBeVisible();
});

it('says when the file contains nothing new', async () => {
  await renderPreview(createImportResult({ newBuildingCount: 0, newUnitCount: 0 }));

  expect(screen.getByText('Everything in this file is already in Foyer.')).toBeVisible();
});

it('explains an unreadable file', async () => {
  await renderPreview(createFieldProblem('file', 'import_unreadable'));

  expect(screen.getByText(/This file couldn’t be read/)).toBeVisible();
});

it('renders a long preview in pages of 20 buildings', async () => {
  await renderPreview(
    createImportResult({ buildings: Array(25).fill(createImportResult().buildings[0]) }),
  );
  expect(screen.getAllByText('Grüner Hof')).toHaveLength(20);

  await pressControl('Show more buildings');

  expect(screen.getAllByText('Grüner Hof')).toHaveLength(25);
});

it('deletes its copy of the file on leaving', async () => {
  const { adapters } = await renderPreview();
  expect(await adapters.fileStorage.listFiles('uploads')).toHaveLength(1);

  await pressControl('Back');

  expect(await adapters.fileStorage.listFiles('uploads')).toEqual([]);
});
