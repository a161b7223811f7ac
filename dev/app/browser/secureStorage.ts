import type { SecureStorageAdapter } from '@bunchline/mobile/lib/native/secureStorage.ts';

export const browserSecureStorage: SecureStorageAdapter = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};
