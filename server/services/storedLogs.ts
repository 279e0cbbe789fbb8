import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';

import type { WriteTerms } from '../../src/rules/api/wire';
import type { DailyLog, StoredLog } from '../../src/rules/log/dailyLog';
import { workedHours } from '../../src/rules/log/hours';
import { covers, lineageFrom } from '../../src/rules/log/lineage';
import type { Database, LogRow, Tables } from '../db/tables';
import { Refusal } from '../errors';
import { remoteKeyOf } from './media';
import { randomToken } from './secrets';

type LogsQuery = SelectQueryBuilder<
  Omit<Tables, 'revisions'> & { revisions: Nullable<Tables['revisions']> },
  'logs' | 'revisions',
  object
>;

export const deletedRefusal = (revision: number, lineage?: string[]): Refusal =>
  new Refusal('deleted', 'This log was deleted, or replaced from another phone.', { revision, lineage });

/** The log as it was sent, plus each crew entry's hours and each uploaded attachment's remote key. */
export function storedLogOf(accountId: string, content: string): StoredLog {
  const log = JSON.parse(content) as DailyLog;
  return {
    ...log,
    crew: log.crew.map((entry) => ({ ...entry, hours: workedHours(entry) })),
    issues: log.issues.map((issue) => ({
      ...issue,
      attachments: issue.attachments.map((attachment) =>
        attachment.omitted ? attachment : { ...attachment, remoteKey: remoteKeyOf(accountId, attachment.id) },
      ),
    })),
  };
}

export function lineageIn(row: Pick<LogRow, 'lineage'> | undefined): string[] {
  return row ? (JSON.parse(row.lineage) as string[]) : [];
}

/** Whether the version in this row is one that the phone has seen, as far as its terms say. */
export function isKnownTo({ base = Infinity, known }: WriteTerms, row: LogRow): boolean {
  const [fingerprint = ''] = lineageIn(row);
  return row.revision <= base && (!known || covers(lineageFrom(known), row.revision, fingerprint));
}

/** What a phone needs in order to tell whether the server has lost something of this log. */
export function historyOf(row: Pick<LogRow, 'lineage' | 'lost_files'>): Pick<StoredLog, 'ancestors' | 'lostFiles'> {
  const lostFiles = JSON.parse(row.lost_files) as string[];
  return { ancestors: lineageIn(row).slice(1), lostFiles: lostFiles.length > 0 ? lostFiles : undefined };
}

/** An account's logs, each beside its newest revision. Those columns are null for a deleted log. */
export function selectLogs(db: Database, accountId: string): LogsQuery {
  return db
    .selectFrom('logs')
    .leftJoin('revisions', (join) =>
      join
        .onRef('revisions.account_id', '=', 'logs.account_id')
        .onRef('revisions.log_id', '=', 'logs.id')
        .onRef('revisions.revision', '=', 'logs.revision')
        .on('logs.slot', 'is not', null),
    )
    .where('logs.account_id', '=', accountId);
}

/** Refuses with `not_found` or `deleted`. */
export async function readLog(
  db: Database,
  accountId: string,
  logId: string,
  { history = false } = {},
): Promise<StoredLog> {
  const row = await selectLogs(db, accountId)
    .select(['logs.revision', 'content', 'lineage', 'lost_files'])
    .where('id', '=', logId)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found', 'The server has no such log.');
  if (row.content === null) throw deletedRefusal(row.revision, history ? lineageIn(row) : undefined);
  return { ...storedLogOf(accountId, row.content), ...(history && historyOf(row)) };
}

/** Sets a log's newest state and puts it at the end of the account's changes. Needs the account's lock. */
export async function recordChange(transaction: Database, log: Omit<LogRow, 'change_number'>): Promise<void> {
  const next = sql<number>`(select coalesce(max(number), 0) + 1 from changes where account_id = ${log.account_id})`;
  const { number } = await transaction
    .insertInto('changes')
    .values({ account_id: log.account_id, number: next, mark: randomToken(6) })
    .returning('number')
    .executeTakeFirstOrThrow();
  const { account_id, id, ...newest } = log;
  const state = { ...newest, change_number: number };
  await transaction
    .insertInto('logs')
    .values({ account_id, id, ...state })
    .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet(state))
    .execute();
}

export async function conflictRefusal(db: Database, accountId: string, logId: string): Promise<Refusal> {
  const current = await readLog(db, accountId, logId);
  return new Refusal('revision_conflict', 'This log was also changed on another phone.', { current });
}
