import * as fs from 'node:fs';

import { bytesAt, cacheUri, countRead, documentsUri, pathOf, requireSpace } from './disk';
import { nativeCall, phone } from './phone';

export * from './networkTasks';

export const documentDirectory = documentsUri();
export const cacheDirectory = cacheUri;
export const EncodingType = { UTF8: 'utf8', Base64: 'base64' };

export const getInfoAsync = nativeCall((uri) => {
  const stat = fs.statSync(pathOf(uri), { throwIfNoEntry: false });
  if (!stat) return { exists: false, uri };
  return { exists: true, uri, size: stat.size, isDirectory: stat.isDirectory(), modificationTime: stat.mtimeMs / 1000 };
});

export const readAsStringAsync = nativeCall((uri, { encoding = 'utf8' } = {}) =>
  countRead(bytesAt(uri)).toString(encoding),
);

export const writeAsStringAsync = nativeCall((uri, text, { encoding = 'utf8' } = {}) => {
  requireSpace(text.length);
  fs.writeFileSync(pathOf(uri), text, encoding);
});

export const deleteAsync = nativeCall((uri, { idempotent = false } = {}) =>
  fs.rmSync(pathOf(uri), { recursive: true, force: idempotent }),
);

export const makeDirectoryAsync = nativeCall(
  (uri, { intermediates = false } = {}) => void fs.mkdirSync(pathOf(uri), { recursive: intermediates }),
);

export const moveAsync = nativeCall(({ from, to }) => {
  // iOS checks `from/..`, which passes only inside the cache and the documents.
  if (from.includes('/app/tmp/')) throw new Error(`File '${from}/..' is not writable`);
  // The folder's new entry takes a little room.
  requireSpace(1);
  fs.renameSync(pathOf(from), pathOf(to));
});

export const copyAsync = nativeCall(({ from, to }) => fs.copyFileSync(pathOf(from), pathOf(to)));
export const readDirectoryAsync = nativeCall((uri) => fs.readdirSync(pathOf(uri)));

export const getFreeDiskStorageAsync = nativeCall(() => {
  if (phone.freeBytes === undefined) throw new Error('Unable to determine free disk storage capacity');
  return phone.freeBytes;
});
