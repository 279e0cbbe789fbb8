import { isIos, nativeCall, phone } from './phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock';

export const setItemAsync = nativeCall((key, value, options) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  // An update keeps the accessibility of the first write.
  const accessible = phone.keychain.get(key)?.accessible ?? options?.keychainAccessible ?? 'when unlocked';
  phone.keychain.set(key, { value, accessible });
});

export const getItemAsync = nativeCall((key) => {
  const entry = phone.keychain.get(key);
  const screenLocked = isIos && phone.appState === 'background' && entry?.accessible === 'when unlocked';
  if (phone.keychainLocked || screenLocked) throw new Error('User interaction is not allowed.');
  return entry?.value ?? null;
});

export const deleteItemAsync = nativeCall((key) => void phone.keychain.delete(key));
