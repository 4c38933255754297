import { screen } from '@testing-library/react-native';

import { createReport, REPORT_ID } from '@test/fixtures/reports';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { FollowUpScreen } from './FollowUpScreen';

const FEEDBACK_ROUTE = `POST /reports/${REPORT_ID}/feedback`;
const DESCRIPTION = 'It started dripping again.';

async function renderFilledForm(description = DESCRIPTION) {
  const rendered = await renderScreen(FollowUpScreen, {
    params: { id: REPORT_ID },
    stubs: {
      'POST /media': { key: 'photo-1' },
      [FEEDBACK_ROUTE]: createReport({ fixed: false, followUp: { id: 'report-2', number: 220 } }),
    },
  });
  await fillField('What is still wrong?', description);
  return rendered;
}

it('sends the description and photos, and opens the follow-up report', async () => {
  const { api } = await renderFilledForm();
  await pressControl('Add photo');
  await pressControl('Take a photo');

  await pressControl('Send follow-up');

  expect(api.listRequests(FEEDBACK_ROUTE)).toMatchObject([
    { body: { fixed: false, description: DESCRIPTION, photoKeys: ['photo-1'] } },
  ]);
  expect(screen).toHavePathname('/reports/report-2');
});

it('rejects a description shorter than 10 characters', async () => {
  await renderFilledForm('Drips');

  await pressControl('Send follow-up');

  expect(screen.getByText('Use at least 10 characters.')).toBeVisible();
});

it('keeps the text when the phone is offline', async () => {
  const { api } = await renderFilledForm();
  api.isOffline = true;

  await pressControl('Send follow-up');

  expect(screen.getByText(/No connection/)).toBeVisible();
  expect(screen.getByLabelText('What is still wrong?')).toHaveDisplayValue(DESCRIPTION);
});
