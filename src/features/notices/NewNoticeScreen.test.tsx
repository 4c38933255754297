import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createProblem, type RecordedRequest } from '@test/FakeApi';
import { createMediaFile, createNotice } from '@test/fixtures/notices';
import { BUILDING_ID, createMembership, createUser } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { NewNoticeScreen } from './NewNoticeScreen';

const user = createUser('property_manager', {
  memberships: [
    createMembership('property_manager'),
    createMembership('building_manager', { buildingId: 'building-2', buildingName: 'Elm House' }),
    createMembership('resident', { buildingId: 'building-3', buildingName: 'Oak Yard' }),
  ],
});
const stubs = {
  'POST /notices': createNotice(),
  'POST /media': ({ params }: RecordedRequest) => createMediaFile({ key: `${params.kind}-key` }),
};

async function renderFormWithTitle() {
  const rendered = await renderScreen(NewNoticeScreen, { user, stubs });
  await fillField('Title', 'Roof works');
  return { ...rendered, getSentNotice: () => rendered.api.listRequests('POST /notices')[0]?.body };
}

async function pickInstant(fieldLabel: string, instant: string) {
  await pressControl(new RegExp(`^${fieldLabel}, Date`));
  await fillField('Picked instant', instant);
}

it('publishes a pinned notice for owners', async () => {
  const { getSentNotice } = await renderFormWithTitle();
  await pressControl('Change', 'radio');
  await fillField('Text', 'From March.');
  await pressControl('Owners only', 'radio');
  await pressControl(/Pin to the top/, 'switch');

  await pressControl('Publish');

  expect(getSentNotice()).toMatchObject({
    buildingId: BUILDING_ID,
    type: 'change',
    title: 'Roof works',
    body: 'From March.',
    audience: 'owners',
    pinned: true,
    publishedAt: null,
  });
  expect(screen).toHavePathname('/');
});

it('requires a title and the start of an appointment', async () => {
  const { api } = await renderScreen(NewNoticeScreen, { user, params: { type: 'appointment' } });

  await pressControl('Publish');

  expect(screen.getAllByText('Please fill this in.')).toHaveLength(2);
  expect(api.listRequests('POST /notices')).toHaveLength(0);
});

it('keeps the duration of an appointment when its start moves', async () => {
  const { getSentNotice } = await renderFormWithTitle();
  await pressControl('Appointment', 'radio');
  await pickInstant('Start', '2027-01-12T08:00:00Z');
  await pickInstant('End', '2027-01-12T11:00:00Z');

  await pickInstant('Start', '2027-01-13T09:00:00Z');
  await pressControl('Publish');

  expect(getSentNotice()).toMatchObject({
    startsAt: '2027-01-13T09:00:00.000Z',
    endsAt: '2027-01-13T12:00:00.000Z',
  });
});

it.each([
  ['2027-03-28T00:30:00Z', /^End, Time: 0?3:30/],
  ['2027-10-31T00:30:00Z', /^End, Time: 0?2:30/],
])(
  'shows the resolved end of an hour that starts at %s, on a clock change',
  async (start, expectedLabel) => {
    await renderScreen(NewNoticeScreen, { user, params: { type: 'appointment' } });

    await pickInstant('Start', start);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  },
);

it('rejects an end before the start', async () => {
  await renderFormWithTitle();
  await pressControl('Appointment', 'radio');
  await pickInstant('Start', '2027-01-12T08:00:00Z');
  await pickInstant('End', '2027-01-12T07:00:00Z');

  await pressControl('Publish');

  expect(screen.getByText('The end must be after the start.')).toBeVisible();
});

it('schedules a notice only for a future time', async () => {
  const { getSentNotice } = await renderFormWithTitle();
  await pressControl(/Publish later/, 'switch');
  await pickInstant('Publish on', '2027-01-08T07:00:00Z');
  await pressControl('Schedule');
  expect(screen.getByText('Choose a time in the future.')).toBeVisible();

  await pickInstant('Publish on', '2027-01-11T07:00:00Z');
  await pressControl('Schedule');

  expect(getSentNotice()).toMatchObject({ publishedAt: '2027-01-11T07:00:00.000Z' });
});

it('publishes to all buildings in which the user is staff', async () => {
  const { getSentNotice } = await renderFormWithTitle();
  await pressControl('Buildings: Linden Court 12');
  await pressControl(/All buildings/, 'checkbox');
  await pressControl('Done');

  await pressControl('Publish');

  expect(getSentNotice()).toMatchObject({ additionalBuildingIds: ['building-2'] });
});

it('searches a long list of buildings', async () => {
  const memberships = range(12).map((index) =>
    createMembership('property_manager', {
      buildingId: `building-${index}`,
      buildingName: index === 7 ? 'Elm House' : `Tower ${index}`,
    }),
  );
  await renderScreen(NewNoticeScreen, { user: createUser('property_manager', { memberships }) });
  await pressControl(/^Buildings:/);

  await fillField('Search by name or street', 'elm');
  await advanceTime(300);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Elm House/);
});

it('uploads photos and files as attachments', async () => {
  const { getSentNotice } = await renderFormWithTitle();
  await pressControl('Attach a file');
  await pressControl(/Add photo/);
  await pressControl(/Take a photo/);

  await pressControl('Publish');

  expect(getSentNotice()).toMatchObject({ attachmentIds: ['photo-key', 'document-key'] });
});

it('names the cause of a refused file and publishes once it is removed', async () => {
  const { api, getSentNotice } = await renderFormWithTitle();
  api.addStubs({ 'POST /media': createProblem(422, 'file_empty') });
  await pressControl('Attach a file');
  await pressControl('Publish');
  expect(screen.getByText('This file is empty.')).toBeVisible();

  await pressControl('Remove Schedule.pdf');
  await pressControl('Publish');

  expect(getSentNotice()).toMatchObject({ title: 'Roof works', attachmentIds: [] });
});

it('keeps the draft through a failed request and a restart', async () => {
  const { api, adapters } = await renderFormWithTitle();
  api.isOffline = true;
  await pressControl('Publish');
  expect(screen.getByText(/^No connection/)).toBeVisible();
  await closeApp();

  await renderScreen(NewNoticeScreen, { user, adapters });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Roof works');
});

it('sends a resident back to the board', async () => {
  await renderScreen(NewNoticeScreen);

  expect(screen).toHavePathname('/');
});
