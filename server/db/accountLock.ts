import { Refusal } from '../errors';
import { SharedCommitDatabase } from './sharedCommits';
import type { Database } from './tables';

/**
 * Runs `work` in a transaction that holds the account's row, so that one account's writes happen one after another
 * on any number of servers. `work` may be undone and run again, so it does nothing but query, and only through
 * `transaction`: SQLite has a single connection.
 */
export function withAccountLock<Result>(
  db: Database,
  accountId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  async function lockedWork(transaction: Database): Promise<Result> {
    const { numUpdatedRows } = await transaction
      .updateTable('accounts')
      .set((row) => ({ profile: row.ref('profile') }))
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new Refusal('unauthorized', 'This account has been removed.');
    return work(transaction);
  }
  return db instanceof SharedCommitDatabase ? db.write(lockedWork) : db.transaction().execute(lockedWork);
}
