import { screen } from '@testing-library/react-native';

import { createConnectionError, createProblem, type Stubs } from '@test/FakeApi';
import { createDeletionRequest } from '@test/fixtures/privacy';
import { createPage, createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { DeletionRequestListScreen } from './DeletionRequestListScreen';

const LIST_ROUTE = 'GET /deletion-requests';
const PROCESS_ROUTE = 'POST /deletion-requests/request-1/process';

function renderQueue(stubs: Stubs = {}) {
  return renderScreen(DeletionRequestListScreen, {
    user: createUser('property_manager'),
    stubs: { [LIST_ROUTE]: createPage([createDeletionRequest()]), [PROCESS_ROUTE]: null, ...stubs },
  });
}

it('shows a request with its due date', async () => {
  await renderQueue();

  expect(screen.getByText('Peter Lindqvist')).toBeVisible();
  expect(screen.getByText('Due 30 Jan')).toBeVisible();
});

it('explains an empty queue', async () => {
  await renderQueue({ [LIST_ROUTE]: createPage([]) });

  expect(screen.getByText('No open requests')).toBeVisible();
});

it.each([
  [/^No connection/, createConnectionError()],
  [/role doesn’t allow/, createProblem(403, 'forbidden')],
])('shows the error %s of the list', async (expectedMessage, response) => {
  await renderQueue({ [LIST_ROUTE]: response });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('removes a processed request from the list', async () => {
  const { api } = await renderQueue();
  api.addStubs({ [LIST_ROUTE]: createPage([]) });

  await pressControl('Erase now');
  await pressControl('Erase');

  expect(api.listRequests(PROCESS_ROUTE)).toHaveLength(1);
  expect(screen.queryByText('Peter Lindqvist')).toBeNull();
});

it('erases nothing when the confirmation is cancelled', async () => {
  const { api } = await renderQueue();

  await pressControl('Erase now');
  await pressControl('Cancel');

  expect(api.listRequests(PROCESS_ROUTE)).toEqual([]);
});

it('reports a failed erasure', async () => {
  await renderQueue({ [PROCESS_ROUTE]: createProblem(500, 'internal') });

  await pressControl('Erase now');
  await pressControl('Erase');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});
