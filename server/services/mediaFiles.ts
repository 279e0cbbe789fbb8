import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaRow } from '../db/tables';

// Each upload gets a name of its own and never changes, so that no delete, repeat or backup can race with it.

export type StoredFile = Pick<MediaRow, 'account_id' | 'file_name' | 'size_bytes'>;

/** Ends the name of a file that is still being written. */
export const PART_SUFFIX = '.part';

export function accountFolder(dataDir: string, accountId: string): string {
  return join(dataDir, 'media', accountId);
}

export function mediaPath(dataDir: string, file: Omit<StoredFile, 'size_bytes'>): string {
  return join(accountFolder(dataDir, file.account_id), file.file_name);
}

/** Synchronous, as it is asked while the account's lock is held, and must not queue behind other disk work. */
export function isWhole(dataDir: string, file: StoredFile): boolean {
  return statSync(mediaPath(dataDir, file), { throwIfNoEntry: false })?.size === file.size_bytes;
}

/** Makes a file's bytes, or a folder's list of names, outlast a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  // Windows flushes only what is open for writing, and journals its folders itself.
  const onWindows = process.platform === 'win32';
  if (onWindows && statSync(path).isDirectory()) return;
  const handle = await open(path, onWindows ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

/** Resolves once all the bytes are durable. If they stop coming or cannot be written, nothing is left. */
export async function writeMediaFile(
  dataDir: string,
  accountId: string,
  bytes: AsyncIterable<Buffer>,
): Promise<StoredFile> {
  const file = { account_id: accountId, file_name: randomUUID() };
  const path = mediaPath(dataDir, file);
  const partPath = path + PART_SUFFIX;
  const folder = dirname(path);
  if (await mkdir(folder, { recursive: true })) await Promise.all([dirname(folder), dataDir].map(flushToDisk));
  try {
    await writeFile(partPath, bytes);
    await flushToDisk(partPath);
    await rename(partPath, path);
    await flushToDisk(folder);
    return { ...file, size_bytes: statSync(path).size };
  } catch (error) {
    await Promise.all([partPath, path].map((leftover) => rm(leftover, { force: true })));
    throw error;
  }
}

export async function removeMediaFiles(dataDir: string, files: StoredFile[]): Promise<void> {
  for (const file of files) await rm(mediaPath(dataDir, file), { force: true });
}
