import { withoutShorterSubscription } from '../../src/rules/account/entitlement';
import { withUserChanges, type User, type UserChanges } from '../../src/rules/account/user';
import { withAccountLock } from '../db/accountLock';
import type { AccountRow, Database } from '../db/tables';

const DEFAULTS: Omit<User, 'id' | 'email'> = {
  companyName: '',
  defaultRecipients: [],
  defaultUnit: 't',
  adsRemoved: false,
  subscription: 'none',
  subscriptionExpiresAt: null,
};

export function userOf({ id, email, profile }: AccountRow): User {
  return { id, email, ...DEFAULTS, ...(JSON.parse(profile) as UserChanges) };
}

export async function readUser(db: Database, accountId: string): Promise<User> {
  return userOf(await db.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirstOrThrow());
}

export function changeUser(db: Database, accountId: string, changes: UserChanges): Promise<User> {
  return withAccountLock(db, accountId, async (transaction) => {
    const before = await readUser(transaction, accountId);
    const { id, email, ...profile } = withUserChanges(before, withoutShorterSubscription(before, changes));
    await transaction
      .updateTable('accounts')
      .set({ profile: JSON.stringify(profile) })
      .where('id', '=', id)
      .execute();
    return { id, email, ...profile };
  });
}
