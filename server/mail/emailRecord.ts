import { millisecondsInHour } from 'date-fns/constants';

import type { EmailReply } from '../../src/rules/api/wire';
import type { ServerContext } from '../context';
import type { Database } from '../db/tables';
import { spendAllowance, type RateLimit } from '../services/rateLimit';
import { randomToken } from '../services/secrets';

/** A claim that has not been renewed for this long was left by a server that died. */
export const CLAIM_MS = 30_000;

const EMAIL_LIMIT: RateLimit = {
  name: 'email',
  // A month offline, at three shifts a day and two emails a shift, goes out in one go.
  most: 200,
  windowMs: millisecondsInHour,
  message: 'This account has sent a great many emails in the last hour.',
};

/** How far a message has come. It is done when nobody is `deferred`. */
export type Progress = Omit<EmailReply, 'id'> & {
  deferred: string[];
  firstSentAt: number;
  /** How often the mail server took the whole message and did not answer. */
  lostReplies?: number;
  /** What the first recipients were sent, and so what the others get. */
  revision?: number;
  digest?: string;
};

export type EmailKey = { accountId: string; id: string };
export type Claim = EmailKey & { token: string };
export type EmailState = { isNew: boolean; isClaimed: boolean; progress?: Progress };

export async function readEmail({ db, now }: ServerContext, { accountId, id }: EmailKey): Promise<EmailState> {
  const row = await db
    .selectFrom('emails')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  return {
    isNew: !row,
    isClaimed: row?.claim ? Math.abs(now() - row.claimed_at) < CLAIM_MS : false,
    progress: row?.progress ? (JSON.parse(row.progress) as Progress) : undefined,
  };
}

/** Takes the sole right to send this email. Only its first try counts towards the limit. Needs the account's lock. */
export async function claimEmail(context: ServerContext, key: EmailKey, { isNew }: EmailState): Promise<Claim> {
  if (isNew) await spendAllowance(context, EMAIL_LIMIT, key.accountId);
  const held = { claim: randomToken(9), claimed_at: context.now() };
  await context.db
    .insertInto('emails')
    .values({ account_id: key.accountId, id: key.id, ...held })
    .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet(held))
    .execute();
  return { ...key, token: held.claim };
}

async function changeClaim(
  db: Database,
  { accountId, id, token }: Claim,
  change: { claimed_at: number } | { claim: null },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('emails')
    .set(change)
    .where((row) => row.and({ account_id: accountId, id, claim: token }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** False if another server has taken it over. */
export function renewClaim({ db, now }: ServerContext, claim: Claim): Promise<boolean> {
  return changeClaim(db, claim, { claimed_at: now() });
}

export async function releaseClaim({ db }: ServerContext, claim: Claim): Promise<void> {
  await changeClaim(db, claim, { claim: null });
}

/** After a refusal. Should the user try again, that is a new email. */
export async function forgetEmail({ db }: ServerContext, { accountId, id, token }: Claim): Promise<void> {
  await db
    .deleteFrom('emails')
    .where((row) => row.and({ account_id: accountId, id, claim: token }))
    .execute();
}

export async function recordProgress({ db }: ServerContext, key: EmailKey, progress: Progress): Promise<void> {
  await db
    .updateTable('emails')
    .set({ claim: null, progress: JSON.stringify(progress) })
    .where((row) => row.and({ account_id: key.accountId, id: key.id }))
    .execute();
}
