import { screen } from '@testing-library/react-native';

import type { Resource } from '@/api/types';
import { createAdaptersWithCachedFiles } from '@test/fixtures/documents';
import { createUser } from '@test/fixtures/users';
import { emitSocketEvent, pressControl, renderScreen } from '@test/renderScreen';

import { StorageScreen } from './StorageScreen';
import { useFileCacheSync } from './useFileCacheSync';

function SynchronizedStorageScreen() {
  useFileCacheSync();
  return <StorageScreen />;
}

async function renderStorage({ readableKeys = ['lease', 'rules'], isOffline = false } = {}) {
  return renderScreen(SynchronizedStorageScreen, {
    adapters: await createAdaptersWithCachedFiles(['lease', 'rules']),
    stubs: { 'POST /media/readable': { keys: readableKeys } },
    isOffline,
  });
}

it('shows the space used and clears it after a confirmation', async () => {
  const { adapters } = await renderStorage();
  expect(screen.getByText('4.1 kB')).toBeVisible();

  await pressControl('Remove saved files');
  await pressControl('Remove');

  expect(screen.getByText('No saved files')).toBeVisible();
  expect(await adapters.fileStorage.listFiles('downloads')).toEqual([]);
});

it('renders for a user without a membership', async () => {
  await renderScreen(SynchronizedStorageScreen, {
    user: createUser('resident', { memberships: [] }),
  });

  expect(screen.getByText('No saved files')).toBeVisible();
});

describe('useFileCacheSync', () => {
  it('evicts a file that is no longer readable at start', async () => {
    await renderStorage({ readableKeys: ['rules'] });

    expect(screen.getByText('rules.pdf')).toBeVisible();
    expect(screen.queryByText('lease.pdf')).toBeNull();
  });

  it.each<Resource>(['documents', 'notices'])('evicts files when %s change', async (resource) => {
    const { api } = await renderStorage();
    api.addStubs({ 'POST /media/readable': { keys: [] } });

    await emitSocketEvent('changed', { resources: [resource] });

    expect(screen.getByText('No saved files')).toBeVisible();
  });

  it('keeps every file while the server is unreachable', async () => {
    await renderStorage({ isOffline: true });

    expect(screen.getByText('2 files saved on this phone')).toBeVisible();
  });
});
