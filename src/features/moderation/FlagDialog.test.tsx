import { screen } from '@testing-library/react-native';

import { createConnectionError, createProblem } from '@test/FakeApi';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { FlagDialog } from './FlagDialog';

async function renderDialog(response: unknown = null) {
  const onClose = jest.fn();
  const { api } = await renderScreen(
    () => <FlagDialog targetType="message" targetId="message-1" onClose={onClose} />,
    { stubs: { 'POST /flags': response } },
  );
  return { api, onClose };
}

async function submitFlag(): Promise<void> {
  await pressControl('Harassment', 'radio');
  await fillField('Note (optional)', 'Third time this week');
  await pressControl('Send flag');
}

it('sends the target, reason and note, and closes', async () => {
  const { api, onClose } = await renderDialog();

  await submitFlag();

  expect(api.listRequests('POST /flags')[0]?.body).toEqual({
    clientId: expect.any(String),
    targetType: 'message',
    targetId: 'message-1',
    reason: 'harassment',
    note: 'Third time this week',
  });
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('requires a reason', async () => {
  const { api } = await renderDialog();

  await pressControl('Send flag');

  expect(screen.getByText('Please choose one.')).toBeVisible();
  expect(api.listRequests('POST /flags')).toEqual([]);
});

it('explains a duplicate flag and stays open', async () => {
  const { onClose } = await renderDialog(createProblem(409, 'already_flagged'));

  await submitFlag();

  expect(screen.getByText(/You’ve already flagged this/)).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

it('repeats the same request after a connection error', async () => {
  const { api } = await renderDialog(createConnectionError());
  await submitFlag();

  await pressControl('Send flag');

  const [first, second] = api.listRequests('POST /flags');
  expect(second).toBeDefined();
  expect(second).toEqual(first);
});
