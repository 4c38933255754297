import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 7, setItemAsync: jest.fn() }));

it('writes items that stay readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('tokens', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});
