import type { WriteTerms } from '../../src/rules/api/wire';
import { deletionMark, joinLineages, lineageFrom } from '../../src/rules/log/lineage';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import type { Database, Tables } from '../db/tables';
import { isInUse } from './media';
import { removeMediaFiles, type StoredFile } from './mediaFiles';
import { logsReplacedBy } from './replacedLogs';
import { conflictRefusal, isKnownTo, lineageIn, recordChange } from './storedLogs';

type DeleteTerms = Pick<WriteTerms, 'base' | 'known'> & { request?: string };

/** The tables whose rows go with their log. */
const PARTS_OF_A_LOG = ['revisions', 'media_uses', 'links', 'mailed_versions'] as const;

/** Gives the files that no other log needs. */
async function eraseLog(
  db: Database,
  accountId: string,
  logId: string,
  terms: DeleteTerms = {},
): Promise<StoredFile[]> {
  const stored = await db
    .selectFrom('logs')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('id', '=', logId)
    .executeTakeFirst();
  if (stored?.slot && !isKnownTo(terms, stored)) throw await conflictRefusal(db, accountId, logId);
  const versions = joinLineages(lineageIn(stored), lineageFrom(terms.known));
  const marks = terms.request && versions.length > 0 ? [deletionMark(terms.request)] : [];
  const lineage = JSON.stringify(joinLineages(versions, marks));
  if (stored?.slot !== null || lineage !== stored.lineage) {
    const revision = stored?.revision ?? 0;
    await recordChange(db, { account_id: accountId, id: logId, revision, slot: null, lineage, lost_files: '[]' });
  }

  // Media that it names but that was uploaded for another log becomes its own, to be judged with the rest.
  const named = db
    .selectFrom('media_uses')
    .select('attachment_id')
    .where('account_id', '=', accountId)
    .where('log_id', '=', logId);
  await db
    .updateTable('media')
    .set({ log_id: logId })
    .where('account_id', '=', accountId)
    .where('attachment_id', 'in', named)
    .execute();

  for (const table of PARTS_OF_A_LOG) {
    await db.deleteFrom(table).where('account_id', '=', accountId).where('log_id', '=', logId).execute();
  }
  return db
    .deleteFrom('media')
    .where('account_id', '=', accountId)
    .where('log_id', '=', logId)
    .where((media) => media.not(isInUse(media)))
    .returningAll()
    .execute();
}

async function isFirstAsking(db: Database, request: Tables['delete_requests']): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('delete_requests')
    .values(request)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Leaves a tombstone even for an id never seen, since its write may still be on the way. */
export async function deleteLog(
  { db, settings }: ServerContext,
  accountId: string,
  logId: string,
  terms: DeleteTerms = {},
): Promise<void> {
  const requestId = terms.request;
  const files = await withAccountLock(db, accountId, async (transaction) => {
    const isRepeat =
      requestId && !(await isFirstAsking(transaction, { account_id: accountId, log_id: logId, id: requestId }));
    if (isRepeat) return [];
    const replacedIds = await logsReplacedBy(transaction, accountId, logId);
    const freed = await eraseLog(transaction, accountId, logId, terms);
    for (const replacedId of replacedIds) freed.push(...(await eraseLog(transaction, accountId, replacedId)));
    return freed;
  });
  await removeMediaFiles(settings.dataDir, files);
}
