import { millisecondsInDay } from 'date-fns/constants';
import { existsSync, statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerContext } from '../context';
import { accountFolder, PART_SUFFIX } from './mediaFiles';

/** A half-written file may be an upload in progress, here or on another server, until it has lain this long. */
const PART_FILE_MS = millisecondsInDay;
/** Time for the operator to notice that the database is older than the media beside it. */
const STRAY_FILE_DAYS = 30;

async function removeAbandonedParts({ now }: ServerContext, paths: string[]): Promise<void> {
  for (const path of paths) {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats && stats.mtimeMs < now() - PART_FILE_MS) await rm(path, { force: true });
  }
}

/** Removes the files that the database does not know, counting their time from when they were first found so. */
export async function sweepStrayFiles(context: ServerContext, accountId: string): Promise<void> {
  const { db, settings, now, warn } = context;
  const folder = accountFolder(settings.dataDir, accountId);
  if (!existsSync(folder)) return;
  const entries = await readdir(folder, { withFileTypes: true });
  const names = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  const parts = names.filter((name) => name.endsWith(PART_SUFFIX));
  await removeAbandonedParts(
    context,
    parts.map((name) => join(folder, name)),
  );

  const recorded = await db.selectFrom('media').select('file_name').where('account_id', '=', accountId).execute();
  const accountedFor = new Set([...recorded.map((row) => row.file_name), ...parts]);
  const strays = new Set(names.filter((name) => !accountedFor.has(name)));

  const noted = await db.selectFrom('stray_files').selectAll().where('account_id', '=', accountId).execute();
  const removed = [];
  for (const { file_name, found_at } of noted) {
    if (strays.delete(file_name)) {
      if (found_at > now() - STRAY_FILE_DAYS * millisecondsInDay) continue;
      await rm(join(folder, file_name), { force: true });
      removed.push(file_name);
    }
    await db
      .deleteFrom('stray_files')
      .where((row) => row.and({ account_id: accountId, file_name }))
      .execute();
  }
  for (const file_name of strays) {
    await db
      .insertInto('stray_files')
      .values({ account_id: accountId, file_name, found_at: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  if (removed.length > 0) warn('Removed files that the database does not know', { folder, files: removed });
  if (strays.size === 0) return;
  warn(`Found files that the database does not know. They are kept for ${STRAY_FILE_DAYS} days`, {
    folder,
    files: [...strays],
  });
}
