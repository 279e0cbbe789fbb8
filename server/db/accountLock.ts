import { Refusal } from '../errors';
import type { Database } from './tables';

/**
 * Runs `work` in a transaction that holds the account's row, so that one account's writes happen one after another
 * on any number of servers. Inside it, query only through `transaction`: SQLite has a single connection.
 */
export function withAccountLock<Result>(
  db: Database,
  accountId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('accounts')
      .set((row) => ({ profile: row.ref('profile') }))
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new Refusal('unauthorized', 'This account has been removed.');
    return work(transaction);
  });
}
