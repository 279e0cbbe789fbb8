import type { EmailRequest } from '../../src/rules/email/email';
import type { DraftLog, StoredLog } from '../../src/rules/log/dailyLog';
import type { Database } from '../db/tables';
import { Refusal } from '../errors';
import { readLog, storedLogOf } from '../services/storedLogs';

/** Refuses with `deleted`. */
function newestIfAny(db: Database, accountId: string, logId: string): Promise<StoredLog | undefined> {
  return readLog(db, accountId, logId).catch((error: unknown) => {
    if (error instanceof Refusal && error.details.code === 'not_found') return undefined;
    throw error;
  });
}

async function earlierRevision(
  db: Database,
  accountId: string,
  logId: string,
  revision: number,
): Promise<StoredLog | undefined> {
  const row = await db
    .selectFrom('revisions')
    .select('content')
    .where((where) => where.and({ account_id: accountId, log_id: logId, revision }))
    .executeTakeFirst();
  return row && storedLogOf(accountId, row.content);
}

/** The log that the request carries, else the revision that it names, else the newest. Never one that was deleted. */
export async function logToSend(db: Database, accountId: string, request: EmailRequest): Promise<DraftLog> {
  const { logId, draft, revision, submittedAt } = request;
  if (!draft && revision === undefined) return readLog(db, accountId, logId);

  const newest = await newestIfAny(db, accountId, logId);
  if (draft) return draft;
  const isEarlier = newest && revision !== undefined && revision < newest.revision;
  const log = isEarlier ? await earlierRevision(db, accountId, logId, revision) : newest;
  // After a restore from backup, another phone may have used the same number for other content.
  if (log && log.revision === revision && log.submittedAt === (submittedAt ?? log.submittedAt)) return log;
  throw new Refusal('revision_missing', 'The server does not hold the version that this email is for.', {
    revision: newest?.revision ?? 0,
  });
}
