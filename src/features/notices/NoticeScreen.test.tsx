import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import type { Notice, Role } from '@/api/types';
import { createProblem, type Stubs } from '@test/FakeApi';
import {
  createAppointment,
  createMediaFile,
  createNotice,
  createReach,
} from '@test/fixtures/notices';
import { createPage, createUser } from '@test/fixtures/users';
import { advanceTime, closeApp, pressControl, renderScreen } from '@test/renderScreen';

import { HomeScreen } from './HomeScreen';
import { NoticeScreen } from './NoticeScreen';

const READ_ROUTE = 'POST /notices/notice-1/read';

function renderNotice(notice: Notice, role: Role = 'resident', stubs: Stubs = {}) {
  return renderScreen(NoticeScreen, {
    user: createUser(role),
    params: { id: notice.id },
    stubs: {
      'GET /notices/notice-1': notice,
      'GET /notices/notice-1/reach': createReach(),
      ...stubs,
    },
  });
}

it('shows an edited appointment in the time zone of the building', async () => {
  await renderNotice(createAppointment({ editedAt: '2027-01-07T15:30:00Z' }));

  expect(screen.getByText('Please fill a kettle.')).toBeVisible();
  expect(screen.getByText('Jonas Berg')).toBeVisible();
  expect(screen.getByText('Tuesday,')).toBeVisible();
  expect(screen.getByText('10:00–12:00')).toBeVisible();
  expect(screen.getByText('Edited: Yesterday, 16:30')).toBeVisible();
});

it('adds an appointment to the calendar', async () => {
  const { adapters } = await renderNotice(createAppointment());

  await pressControl('Add to calendar');

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Water shut off',
    notes: 'Please fill a kettle.',
    location: 'Lindenstraße 12',
    startDate: new Date('2027-01-12T09:00:00Z'),
    endDate: new Date('2027-01-12T11:00:00Z'),
    timeZone: 'Europe/Berlin',
  });
});

it('shows photos as thumbnails and opens a PDF in the system viewer', async () => {
  const attachments = [createMediaFile({ key: 'photo-1', kind: 'photo' }), createMediaFile()];
  const { adapters } = await renderNotice(createNotice({ attachments }));

  await pressControl(/Work schedule/);

  expect(screen.getByLabelText('Photo 1 of 1')).toBeVisible();
  expect(adapters.fileViewer.openFile).toHaveBeenCalledWith(
    'downloads/files/file-1/Work schedule.pdf',
    'application/pdf',
  );
});

it('shows an owner neither the reach nor the menu', async () => {
  await renderNotice(createNotice(), 'owner');

  expect(screen.getByText('Label your bicycle')).toBeVisible();
  expect(screen.queryByText('Who has seen it')).toBeNull();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});

describe('opened from the board', () => {
  function BoardOrNotice() {
    return useLocalSearchParams().id ? <NoticeScreen /> : <HomeScreen />;
  }

  function renderBoard(stubs: Stubs) {
    const notice = createNotice({ read: false });
    return renderScreen(BoardOrNotice, {
      stubs: {
        'GET /notices': createPage([notice]),
        'GET /notices/summary': { unreadCount: 1 },
        'GET /notices/notice-1': notice,
        ...stubs,
      },
    });
  }

  async function setOpenNoticeId(id: string) {
    act(() => router.setParams({ id }));
    await advanceTime();
  }

  it('clears the read marker before the server answers', async () => {
    await renderBoard({ [READ_ROUTE]: () => new Promise(() => {}) });

    await setOpenNoticeId('notice-1');
    await setOpenNoticeId('');

    expect(screen.queryByLabelText('Unread')).toBeNull();
    expect(screen.queryByText('1 unread')).toBeNull();
  });

  it('restores the read marker when the server refuses', async () => {
    await renderBoard({ [READ_ROUTE]: createProblem(403, 'forbidden') });

    await setOpenNoticeId('notice-1');
    await setOpenNoticeId('');

    expect(screen.getByLabelText('Unread')).toBeVisible();
    expect(screen.getByText('1 unread')).toBeVisible();
  });

  it('shows the notice offline and sends the read marker after reconnecting', async () => {
    const { api } = await renderBoard({ [READ_ROUTE]: null });
    api.isOffline = true;

    await setOpenNoticeId('notice-1');
    await advanceTime(2000);
    expect(screen.getByText('Jonas Berg')).toBeVisible();
    api.isOffline = false;
    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(api.listRequests(READ_ROUTE)).toHaveLength(1);
  });

  it('sends the read marker of an offline visit after a restart', async () => {
    const { api, adapters } = await renderBoard({});
    api.isOffline = true;
    await setOpenNoticeId('notice-1');
    await closeApp();

    const restarted = await renderScreen(HomeScreen, {
      adapters,
      user: null,
      stubs: { [READ_ROUTE]: null },
    });

    expect(restarted.api.listRequests(READ_ROUTE)).toHaveLength(1);
  });

  it('keeps no refused read marker in the outbox', async () => {
    const { runtime } = await renderBoard({ [READ_ROUTE]: createProblem(404, 'not_found') });

    await setOpenNoticeId('notice-1');

    expect(runtime.store.getState().outbox.entries).toEqual([]);
  });

  it('replaces the cached copy of a deleted notice with an explanation', async () => {
    await renderBoard({ 'GET /notices/notice-1': createProblem(404, 'not_found') });

    await setOpenNoticeId('notice-1');
    await advanceTime();

    expect(screen.getByText(/This notice was taken down/)).toBeVisible();
    expect(screen.queryByText('Label your bicycle')).toBeNull();
  });
});

describe('for staff', () => {
  it('shows the reach and lists the units without the app', async () => {
    await renderNotice(createNotice(), 'building_manager');
    expect(await screen.findByText('17 units read')).toBeVisible();
    expect(screen.getByText('4 unread')).toBeVisible();

    await pressControl(/Units without the app/);

    expect(await screen.findByText(/Attic.*Flat 9/s)).toBeOnTheScreen();
  });

  it('sends the reminder once', async () => {
    await renderNotice(createNotice(), 'building_manager', {
      'POST /notices/notice-1/reminder': createReach({ remindedAt: '2027-01-08T09:00:00Z' }),
    });

    await pressControl('Remind unread');
    await pressControl('Remind');

    expect(screen.getByText(/^Reminded:/)).toBeVisible();
    expect(screen.queryByText('Remind unread')).toBeNull();
  });

  it('shares the PDF for printing', async () => {
    const { adapters } = await renderNotice(createNotice(), 'building_manager');

    await pressControl('Print');

    expect(adapters.fileStorage.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://foyer.test/notices/notice-1/pdf' }),
    );
    expect(adapters.fileViewer.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/Label your bicycle\.pdf$/),
      'application/pdf',
    );
  });

  it('pins a scheduled notice without publishing it or dropping its attachments', async () => {
    const notice = createNotice({
      scheduled: true,
      publishedAt: '2027-01-11T07:00:00Z',
      attachments: [createMediaFile()],
    });
    const { api } = await renderNotice(notice, 'building_manager', {
      'PUT /notices/notice-1': { ...notice, pinned: true },
    });

    await pressControl('More actions');
    await pressControl(/Pin to the top/);

    expect(api.listRequests('PUT /notices/notice-1')[0]?.body).toMatchObject({
      pinned: true,
      publishedAt: notice.publishedAt,
      attachmentIds: ['file-1'],
    });
  });

  it('shows the pin before the server answers', async () => {
    await renderNotice(createNotice(), 'building_manager', {
      'PUT /notices/notice-1': () => new Promise(() => {}),
    });

    await pressControl('More actions');
    await pressControl(/Pin to the top/);

    expect(screen.getByText('Pinned')).toBeOnTheScreen();
  });

  it('rolls back a refused pin', async () => {
    await renderNotice(createNotice(), 'building_manager', {
      'PUT /notices/notice-1': createProblem(403, 'forbidden'),
    });

    await pressControl('More actions');
    await pressControl(/Pin to the top/);

    expect(screen.getByText(/role doesn’t allow/)).toBeOnTheScreen();
    expect(screen.queryByText('Pinned')).toBeNull();
  });

  it.each([
    ['Delete', createNotice()],
    ['Cancel appointment', createAppointment()],
  ])('deletes through "%s" after a confirmation', async (label, notice) => {
    const { api } = await renderNotice(notice, 'property_manager', {
      'DELETE /notices/notice-1': null,
    });

    await pressControl('More actions');
    await pressControl(new RegExp(label));
    expect(api.listRequests('DELETE /notices/notice-1')).toHaveLength(0);
    await pressControl(label);

    expect(api.listRequests('DELETE /notices/notice-1')).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });
});
