import AsyncStorage from '@react-native-async-storage/async-storage';

import { GuardedStorage } from './guardedStorage';

it('does not overwrite a value that could not be read', async () => {
  await AsyncStorage.setItem('persist:drafts', 'stored');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  const storage = new GuardedStorage();

  await expect(storage.getItem('persist:drafts')).rejects.toThrow();
  await storage.setItem('persist:drafts', 'initial');

  expect(await AsyncStorage.getItem('persist:drafts')).toBe('stored');
});
