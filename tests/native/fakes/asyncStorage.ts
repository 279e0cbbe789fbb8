import { isIos, nativeCall, phone } from './phone';

const CURSOR_WINDOW_BYTES = 2 * 2 ** 20;
const usedBytes = new WeakMap();
const bytesOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value));

function read(key) {
  const value = phone.storageReadCache.get(key) ?? phone.storage.get(key) ?? null;
  if (!isIos && value && Buffer.byteLength(value) > CURSOR_WINDOW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function change(pairs) {
  const used = usedBytes.get(phone.storage) ?? [...phone.storage].reduce((sum, pair) => sum + bytesOf(...pair), 0);
  const growth = pairs.reduce(
    (sum, [key, value]) => sum + bytesOf(key, value) - bytesOf(key, phone.storage.get(key)),
    0,
  );
  if (growth > 0 && (used + growth > phone.storageCapBytes || growth > phone.freeBytes)) {
    if (isIos) pairs.forEach(([key, value]) => phone.storageReadCache.set(key, value));
    throw new Error(isIos ? 'Failed to write value.' : 'database or disk is full (code 13 SQLITE_FULL)');
  }
  usedBytes.set(phone.storage, used + growth);
  for (const [key, value] of pairs) {
    phone.storageReadCache.delete(key);
    if (value === undefined) phone.storage.delete(key);
    else phone.storage.set(key, value);
  }
}

export default {
  getAllKeys: nativeCall(() => [...phone.storage.keys()]),
  getItem: nativeCall(read),
  multiGet: nativeCall((keys) => keys.map((key) => [key, read(key)])),
  setItem: nativeCall((key, value) => change([[key, value]])),
  // One transaction on Android; key by key on iOS.
  multiSet: nativeCall((pairs) => (isIos ? pairs.forEach((pair) => change([pair])) : change(pairs))),
  removeItem: nativeCall((key) => change([[key, undefined]])),
};
