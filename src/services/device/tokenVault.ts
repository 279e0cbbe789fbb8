import * as SecureStore from 'expo-secure-store';

const TOKEN_ENTRY = 'session-token';

// Readable by the background task while the phone is locked, and never part of a backup.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Rejects when the keychain cannot be read just now, which is not a sign-out. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(TOKEN_ENTRY, KEYCHAIN);
}

export function writeToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(TOKEN_ENTRY, token, KEYCHAIN);
}

export function clearToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_ENTRY, KEYCHAIN);
}
