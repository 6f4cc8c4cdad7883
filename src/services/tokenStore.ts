import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// Readable by background work while the phone is locked, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function loadToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function saveToken(token: string | null): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
