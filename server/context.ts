import { mkdir } from 'node:fs/promises';

import { openDatabase } from './db/openDatabase';
import type { Database } from './db/tables';
import { OperatorError, reasonOf } from './errors';
import type { Settings } from './settings';

/** What every service works with. */
export type ServerContext = {
  db: Database;
  settings: Settings;
  now: () => number;
  /** Tells the operator of something that no reply does. */
  warn: (message: string, details: object) => void;
};

/** Makes the data folder and opens the migrated database. Close it with `db.destroy()`. */
export async function openContext(settings: Settings, now: () => number = Date.now): Promise<ServerContext> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new OperatorError(`DATA_DIR cannot be used as a folder: ${reasonOf(error)}`);
  });
  return { db: await openDatabase(settings), settings, now, warn: console.warn };
}
