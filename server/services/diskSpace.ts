import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { isDiskFull } from '../errors';

/** Enough for the database to record a deletion. */
const RESERVE_BYTES = 4 * 2 ** 20;
/** With less than this, the next log's photos may not fit. */
const LEAST_FREE_BYTES = 4 * RESERVE_BYTES;

const reservePath = (dataDir: string): string => join(dataDir, 'reserve');

export async function hasRoom(dataDir: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(dataDir);
  return bavail * bsize >= LEAST_FREE_BYTES;
}

/** Sets space aside, in bytes that no file system can compress. */
export async function keepReserve(dataDir: string): Promise<void> {
  const path = reservePath(dataDir);
  if (!existsSync(path) && (await hasRoom(dataDir))) await writeFile(path, randomBytes(RESERVE_BYTES));
}

/** Deleting is a write too, so on a full disk it is given the reserve. */
export async function withRoomToDelete<Result>(dataDir: string, remove: () => Promise<Result>): Promise<Result> {
  try {
    return await remove();
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    await rm(reservePath(dataDir), { force: true });
    return remove();
  }
}
