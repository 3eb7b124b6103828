import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/platform/device';

// The background location task restores the session while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  readToken: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  writeToken: (key, token) => SecureStore.setItemAsync(key, token, KEYCHAIN_OPTIONS),
  removeToken: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
