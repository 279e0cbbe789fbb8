import { millisecondsInDay } from 'date-fns/constants';

import type { ServerContext } from '../context';
import { digestOf, randomToken } from './secrets';

/** A session ends after this long unused. */
const SESSION_MS = 180 * millisecondsInDay;

/** Gives the bearer token, of which only a digest is kept. */
export async function openSession({ db, now }: ServerContext, accountId: string): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: digestOf(token), account_id: accountId, expires_at: now() + SESSION_MS })
    .execute();
  return token;
}

/** The id of the token's account, if its session is live. Use extends a session, with at most one write a day. */
export async function resumeSession(
  { db, now }: ServerContext,
  token: string,
  warn: (problem: unknown) => void,
): Promise<string | undefined> {
  const tokenHash = digestOf(token);
  const session = await db.selectFrom('sessions').selectAll().where('token_hash', '=', tokenHash).executeTakeFirst();
  if (!session || session.expires_at <= now()) return undefined;

  const renewed = now() + SESSION_MS;
  if (renewed - session.expires_at > millisecondsInDay) {
    const renewal = db.updateTable('sessions').set({ expires_at: renewed }).where('token_hash', '=', tokenHash);
    // A database that cannot be written can still be read, and the next request tries again.
    await renewal.execute().catch(warn);
  }
  return session.account_id;
}

export async function closeSession({ db }: ServerContext, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', digestOf(token)).execute();
}
