import { setItemAsync } from 'expo-secure-store';

import { secureStorageAdapter } from './secureStorage.ts';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

test('an item stays readable while the phone is locked', async () => {
  await secureStorageAdapter.setItem('key', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
