import * as SecureStore from 'expo-secure-store';

import type { Keychain } from './Keychain';

// The default, WHEN_UNLOCKED, would make the database unreadable in a background task.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const phoneKeychain: Keychain = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
};
