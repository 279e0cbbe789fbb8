import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';

import { phone } from './phone';

// The phone's files are real ones in a temporary folder: file:///app/NAME is NAME in there.

const APP = 'file:///app/';

export const cacheUri = `${APP}cache/`;
export const documentsUri = () => `${APP}${phone.documents}/`;

export function pathOf(uri) {
  if (!uri.startsWith(APP)) throw new Error(`Location '${uri}' isn't accessible.`);
  return join(phone.root, decodeURIComponent(uri.slice(APP.length)));
}

export function requireSpace(bytes) {
  if (bytes > phone.freeBytes) throw new Error('No space left on device');
}

export function countRead(bytes) {
  phone.largestRead = Math.max(phone.largestRead, bytes.length);
  return bytes;
}

export const bytesAt = (uri) => fs.readFileSync(pathOf(uri));

/** Leaves a file in the cache, as the camera, the recorder and the printer do. */
export function cacheFile(folder, extension, content) {
  const uri = new URL(`${folder}/${randomUUID()}${extension}`, cacheUri).href;
  fs.mkdirSync(dirname(pathOf(uri)), { recursive: true });
  fs.writeFileSync(pathOf(uri), content);
  return uri;
}

export function filesUnder(uri) {
  const names = fs.readdirSync(pathOf(uri), { recursive: true });
  return names.filter((name) => fs.statSync(join(pathOf(uri), name)).isFile());
}

export function purgeCache() {
  fs.rmSync(pathOf(cacheUri), { recursive: true });
  fs.mkdirSync(pathOf(cacheUri));
}

/** What an app update does on iOS. */
export function moveDocuments() {
  const before = pathOf(documentsUri());
  phone.documents = `documents-${randomUUID()}`;
  fs.renameSync(before, pathOf(documentsUri()));
}
