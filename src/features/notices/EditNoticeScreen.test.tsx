import { screen } from '@testing-library/react-native';

import type { Notice } from '@/api/types';
import { createAppointment, createMediaFile, createNotice } from '@test/fixtures/notices';
import { createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { EditNoticeScreen } from './EditNoticeScreen';

const UPDATE_ROUTE = 'PUT /notices/notice-1';

function renderEditor(notice: Notice) {
  return renderScreen(EditNoticeScreen, {
    user: createUser('building_manager'),
    params: { id: notice.id },
    stubs: { 'GET /notices/notice-1': notice, [UPDATE_ROUTE]: notice },
  });
}

it('saves a changed title and keeps the other fields', async () => {
  const notice = createAppointment({
    audience: 'owners',
    pinned: true,
    attachments: [createMediaFile()],
  });
  const { api } = await renderEditor(notice);

  await fillField('Title', 'No water');
  await pressControl('Save changes');

  expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({
    type: 'appointment',
    title: 'No water',
    body: notice.body,
    audience: 'owners',
    pinned: true,
    startsAt: notice.startsAt,
    endsAt: notice.endsAt,
    publishedAt: null,
    attachmentIds: ['file-1'],
  });
  expect(screen).toHavePathname('/');
});

it('offers no schedule for a published notice', async () => {
  await renderEditor(createNotice());

  expect(screen.getByText('Save changes')).toBeVisible();
  expect(screen.queryByText('Publish later')).toBeNull();
});

it('publishes a scheduled notice when its schedule is turned off', async () => {
  const { api } = await renderEditor(
    createNotice({ scheduled: true, publishedAt: '2027-01-11T07:00:00Z' }),
  );

  await pressControl(/Publish later/, 'switch');
  await pressControl('Publish');

  expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ publishedAt: null });
});

it('explains a notice that no longer exists', async () => {
  await renderEditor(createNotice({ id: 'deleted' }));

  expect(screen.getByText(/This notice was taken down/)).toBeVisible();
});
