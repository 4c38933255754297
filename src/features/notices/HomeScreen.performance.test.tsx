import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';

import { createOverview } from '@test/fixtures/documents';
import { createNotice } from '@test/fixtures/notices';
import { createSharedReport } from '@test/fixtures/reports';
import { createPage } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, renderScreen } from '@test/renderScreen';

import { HomeScreen } from './HomeScreen';
import { NoticeCard } from './NoticeCard';

// The real card, wrapped so that its renders can be counted.
jest.mock('./NoticeCard', () => ({
  NoticeCard: jest.fn(jest.requireActual('./NoticeCard').NoticeCard),
}));

function renderBoard(rowCount: number) {
  const notices = range(rowCount).map((index) =>
    createNotice({ id: `notice-${index}`, title: `Row ${index}`, pinned: index === 0 }),
  );
  return renderScreen(HomeScreen, {
    stubs: {
      'GET /notices': createPage(notices),
      'GET /notices/summary': { unreadCount: 0 },
      'GET /documents/overview': createOverview([]),
      'GET /shared-reports': createPage([createSharedReport()]),
    },
  });
}

function listMountedRows() {
  return screen.getAllByText(/^Row \d+$/);
}

async function scrollBoard(offset: number) {
  fireEvent.scroll(listMountedRows()[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 200_000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTime(500);
}

it('shows the stored board before any request is answered', async () => {
  const { adapters, api } = await renderBoard(3);
  await closeApp();
  const stubs = Object.fromEntries(
    api.listRequests().map(({ route }) => [route, () => new Promise(noop)]),
  );

  await renderScreen(HomeScreen, { adapters, user: null, stubs });

  expect(listMountedRows()).toHaveLength(3);
});

it('mounts as many rows for 2,000 notices as for 50', async () => {
  await renderBoard(50);
  const expectedRowCount = listMountedRows().length;
  cleanup();

  await renderBoard(2000);

  expect(listMountedRows()).toHaveLength(expectedRowCount);
});

it('renders no row while the user types a search text', async () => {
  await renderBoard(50);
  expect(NoticeCard).toHaveBeenCalled();
  jest.mocked(NoticeCard).mockClear();

  for (const text of ['r', 'ro', 'roo', 'roof']) {
    await fillField('Search the notice board', text);
  }

  expect(NoticeCard).not.toHaveBeenCalled();
});

it('makes no request for the rows that scrolling mounts', async () => {
  const { api } = await renderBoard(2000);
  const initialRequestCount = api.listRequests().length;
  // A query that mounts with a row would be stale by now.
  await advanceTime(60_000);

  await scrollBoard(100_000);
  expect(screen.queryByText('Row 0')).toBeNull();
  await scrollBoard(0);

  expect(screen.getByText('Row 0')).toBeVisible();
  expect(api.listRequests().slice(initialRequestCount)).toEqual([]);
});
