import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import { EXPIRED_LINK_MS } from '../mail/links';
import { checkFilesOf, checkLogsNaming } from './lostFiles';
import { isInUse } from './media';
import { isWhole, removeMediaFiles } from './mediaFiles';
import { sweepStrayFiles } from './strayFiles';

const FILES_PER_TURN = 100;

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

/** Also finds those that the operator has put back. */
async function findLostFiles(context: ServerContext, accountId: string): Promise<void> {
  const { db, settings } = context;
  const media = await db.selectFrom('media').selectAll().where('account_id', '=', accountId).execute();
  for (const [position, file] of media.entries()) {
    if (position % FILES_PER_TURN === 0) await letRequestsIn();
    if (!isWhole(settings.dataDir, file)) await checkLogsNaming(context, accountId, file.attachment_id);
  }
  const lacking = db
    .selectFrom('logs')
    .select('id')
    .where('account_id', '=', accountId)
    .where('lost_files', '!=', '[]');
  for (const { id } of await lacking.execute()) await checkFilesOf(context, accountId, id);
}

/** Clears what has expired, and what a crash left behind, and looks for files that have been lost. */
export async function sweep(context: ServerContext): Promise<void> {
  const { db, now } = context;
  // Only the folders of known accounts, so that a server pointed at the wrong database harms no media.
  for (const { id } of await db.selectFrom('accounts').select('id').execute()) {
    await removeUnclaimedMedia(context, id);
    await sweepStrayFiles(context, id);
    await findLostFiles(context, id);
  }
  await db.deleteFrom('sessions').where('expires_at', '<', now()).execute();
  await db
    .deleteFrom('links')
    .where('expires_at', '<', now() - EXPIRED_LINK_MS)
    .execute();
  await db.deleteFrom('rate_limits').where('resets_at', '<', now()).execute();
}
