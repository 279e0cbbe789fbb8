import { deviceStorage } from './storage';

// A browser has no keychain: the token is as private as the logs beside it.
const TOKEN_ENTRY = 'session-token';

export function readToken(): Promise<string | null> {
  return deviceStorage.getItem(TOKEN_ENTRY);
}

export function writeToken(token: string): Promise<void> {
  return deviceStorage.setItem(TOKEN_ENTRY, token);
}

export function clearToken(): Promise<void> {
  return deviceStorage.removeItem(TOKEN_ENTRY);
}
