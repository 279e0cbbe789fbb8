import type { DailyLog } from '../../src/rules/log/dailyLog';
import type { Database } from '../db/tables';

/** Kept apart from the revisions, since a deleted log still counts. One that is sent again does not count twice. */
export async function recordSubmission(db: Database, accountId: string, log: DailyLog): Promise<void> {
  await db
    .insertInto('submissions')
    .values({ account_id: accountId, submitted_at: Date.parse(log.submittedAt), log_id: log.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** From one instant up to, but not including, another. */
export async function countSubmissions(db: Database, accountId: string, from: number, to: number): Promise<number> {
  const { count } = await db
    .selectFrom('submissions')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('account_id', '=', accountId)
    .where('submitted_at', '>=', from)
    .where('submitted_at', '<', to)
    .executeTakeFirstOrThrow();
  return Number(count);
}
