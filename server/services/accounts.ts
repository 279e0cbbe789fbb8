import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import type { User } from '../../src/rules/account/user';
import { addressSchema } from '../../src/rules/email/email';
import { tidyName } from '../../src/rules/values/names';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import type { AccountRow } from '../db/tables';
import { OperatorError } from '../errors';
import { withRoomToDelete } from './diskSpace';
import { accountFolder } from './mediaFiles';
import { digestOf } from './secrets';
import { userOf } from './users';

/** An email as it is stored and compared. */
export function tidyEmail(email: string): string {
  return tidyName(email.normalize('NFKC')).toLowerCase();
}

export async function findAccount({ db }: ServerContext, email: string): Promise<AccountRow | undefined> {
  const { data: address } = addressSchema.safeParse(tidyEmail(email));
  if (!address) return undefined;
  return db.selectFrom('accounts').selectAll().where('email', '=', address).executeTakeFirst();
}

export async function createAccount({ db }: ServerContext, email: string, passwordHash: string): Promise<User> {
  const { data: address, error } = addressSchema.safeParse(tidyEmail(email));
  if (error) throw new OperatorError(error.issues[0]?.message);
  const account = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email: address, password_hash: passwordHash, profile: '{}' })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) throw new OperatorError(`${address} already has an account. "account reset" changes its password.`);
  return userOf(account);
}

/** Ends all of the account's sessions too, but for that of `keptToken`. */
export async function setPassword(
  { db }: ServerContext,
  accountId: string,
  passwordHash: string,
  keptToken = '',
): Promise<void> {
  await withAccountLock(db, accountId, async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', accountId)
      .execute();
    await transaction
      .deleteFrom('sessions')
      .where('account_id', '=', accountId)
      .where('token_hash', '!=', digestOf(keptToken))
      .execute();
  });
}

export type AccountSummary = { id: string; email: string; logs: number; mediaBytes: number };

/** By email. Deleted logs are not counted. */
export async function listAccounts({ db }: ServerContext): Promise<AccountSummary[]> {
  const rows = await db
    .selectFrom('accounts')
    .select(({ selectFrom }) => [
      'id',
      'email',
      selectFrom('logs')
        .select(({ fn }) => fn.countAll().as('logs'))
        .whereRef('account_id', '=', 'accounts.id')
        .where('slot', 'is not', null)
        .as('logs'),
      selectFrom('media')
        .select(({ fn }) => fn.sum('size_bytes').as('bytes'))
        .whereRef('account_id', '=', 'accounts.id')
        .as('bytes'),
    ])
    .orderBy('email')
    .execute();
  return rows.map(({ id, email, logs, bytes }) => ({ id, email, logs: Number(logs), mediaBytes: Number(bytes) }));
}

/** Every table that holds an account's data cascades from its row. */
export async function removeAccount({ db, settings }: ServerContext, accountId: string): Promise<void> {
  await withRoomToDelete(settings.dataDir, () => db.deleteFrom('accounts').where('id', '=', accountId).execute());
  await rm(accountFolder(settings.dataDir, accountId), { recursive: true, force: true, maxRetries: 3 });
}
