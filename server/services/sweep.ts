import { millisecondsInDay } from 'date-fns/constants';
import { existsSync, statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import { isInUse } from './media';
import { accountFolder, removeMediaFiles } from './mediaFiles';

/** A file with no record may be an upload in progress, here or on another server, until it has lain this long. */
const STRAY_FILE_MS = millisecondsInDay;

async function removeUnclaimedMedia({ db, settings, now }: ServerContext, accountId: string): Promise<void> {
  const unclaimed = await withAccountLock(db, accountId, (transaction) =>
    transaction
      .deleteFrom('media')
      .where('account_id', '=', accountId)
      .where('keep_until', '<', now())
      .where((media) => media.not(isInUse(media)))
      .returningAll()
      .execute(),
  );
  await removeMediaFiles(settings.dataDir, unclaimed);
}

async function removeStrayFiles({ db, settings, now }: ServerContext, accountId: string): Promise<void> {
  const folder = accountFolder(settings.dataDir, accountId);
  if (!existsSync(folder)) return;
  const names = await readdir(folder);
  const rows = await db.selectFrom('media').select('file_name').where('account_id', '=', accountId).execute();
  const recorded = new Set(rows.map((row) => row.file_name));
  for (const name of names.filter((candidate) => !recorded.has(candidate))) {
    const path = join(folder, name);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats?.isFile() && stats.mtimeMs < now() - STRAY_FILE_MS) await rm(path, { force: true });
  }
}

/** Clears what has expired, and what a crash left behind. */
export async function sweep(context: ServerContext): Promise<void> {
  const { db, now } = context;
  // Only the folders of known accounts, so that a server pointed at the wrong database harms no media.
  for (const { id } of await db.selectFrom('accounts').select('id').execute()) {
    await removeUnclaimedMedia(context, id);
    await removeStrayFiles(context, id);
  }
  await db.deleteFrom('sessions').where('expires_at', '<', now()).execute();
  await db.deleteFrom('links').where('expires_at', '<', now()).execute();
  await db.deleteFrom('rate_limits').where('resets_at', '<', now()).execute();
}
