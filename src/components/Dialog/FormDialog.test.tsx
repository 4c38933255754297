import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError, createNetworkError } from '@/api/errors';
import { useSubmit } from '@/hooks/useSubmit';
import { describeFailure } from '@/i18n/errorMessages';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { FormTextField } from '../TextField/TextField';
import { FormDialog } from './FormDialog';

function ContactDialog({ send }: { send(): Promise<unknown> }): ReactElement {
  const form = useForm({ defaultValues: { contacts: [{ phone: '030' }] } });
  const submission = useSubmit(form, send);
  return (
    <FormDialog
      icon="call"
      title="Contact"
      confirmLabel="Save"
      submission={submission}
      onCancel={jest.fn()}
    >
      <FormTextField control={form.control} name="contacts.0.phone" label="Phone" />
    </FormDialog>
  );
}

async function submitDialog(send: () => Promise<unknown>): Promise<void> {
  await renderScreen(() => <ContactDialog send={send} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

function createFieldRefusal(field: string): ApiError {
  return new ApiError({
    status: 422,
    reason: 'validation_failed',
    errors: [{ field, reason: 'required' }],
  });
}

it('shows the server error of a nested field at that field only', async () => {
  await submitDialog(() => Promise.reject(createFieldRefusal('contacts.0.phone')));

  expect(screen.getByRole('alert')).toHaveTextContent(describeFailure({ reason: 'required' }));
  expect(screen.queryByText(describeFailure({ reason: 'fields_invalid' }))).toBeNull();
});

it('shows a banner for the server error of a field that the form lacks', async () => {
  await submitDialog(() => Promise.reject(createFieldRefusal('contacts.1.phone')));

  expect(screen.getByText(describeFailure({ reason: 'validation_failed' }))).toBeOnTheScreen();
});

it('shows a banner for a network failure', async () => {
  await submitDialog(() => Promise.reject(createNetworkError()));

  expect(screen.getByText(describeFailure({ reason: 'network' }))).toBeOnTheScreen();
});

it('ignores a second press while the request is pending', async () => {
  const send = jest.fn(() => new Promise(() => {}));
  await submitDialog(send);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();

  expect(send).toHaveBeenCalledTimes(1);
});
