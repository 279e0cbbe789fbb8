import { millisecondsInMinute } from 'date-fns/constants';

import type { PasswordChange } from '../../src/rules/account/password';
import type { SignInReply } from '../../src/rules/api/wire';
import { oneAtATime, type TaskLine } from '../../src/utils/oneAtATime';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import { Refusal } from '../errors';
import { findAccount, setPassword, tidyEmail } from './accounts';
import { hashPassword, passwordMatches } from './passwords';
import { resetAllowance, spendAllowance, type RateLimit } from './rateLimit';
import { digestOf } from './secrets';
import { openSession } from './sessions';
import { readUser, userOf } from './users';

export const SIGN_IN_LIMIT: RateLimit = {
  name: 'sign-in',
  most: 10,
  windowMs: 15 * millisecondsInMinute,
  message: 'Too many wrong passwords.',
};

const wrongSignIn = (): Refusal => new Refusal('unauthorized', 'The email or password is wrong.');

async function attempt(context: ServerContext, email: string, password: string): Promise<SignInReply> {
  await spendAllowance(context, SIGN_IN_LIMIT, email);
  const account = await findAccount(context, email);
  if (!(await passwordMatches(password, account?.password_hash)) || !account) throw wrongSignIn();

  return withAccountLock(context.db, account.id, async (db) => {
    const locked = { ...context, db };
    // The password may have been reset while it was being checked.
    if ((await findAccount(locked, email))?.password_hash !== account.password_hash) throw wrongSignIn();
    await resetAllowance(locked, SIGN_IN_LIMIT, email);
    return { token: await openSession(locked, account.id), user: userOf(account) };
  });
}

// Attempts wait in two lines, so that hashing never takes all the threads that uploads need. One email keeps to one
// line: each attempt counts as wrong until it proves right, and many right ones at once must not be a lock-out.
const [evenLine, oddLine] = [oneAtATime(), oneAtATime()];

const lineFor = (email: string): TaskLine => (digestOf(email).charCodeAt(0) % 2 === 0 ? evenLine : oddLine);

export function signIn(context: ServerContext, typedEmail: string, password: string): Promise<SignInReply> {
  const email = tidyEmail(typedEmail);
  return lineFor(email)(() => attempt(context, email, password));
}

/** Ends every session but this one. Wrong passwords count as they do at sign-in. */
export async function replacePassword(
  context: ServerContext,
  { accountId, token }: { accountId: string; token: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { email } = await readUser(context.db, accountId);
  return lineFor(email)(async () => {
    await spendAllowance(context, SIGN_IN_LIMIT, email);
    const hash = (await findAccount(context, email))?.password_hash;
    // The new one already holds when this is a repeat.
    if (!(await passwordMatches(currentPassword, hash)) && !(await passwordMatches(newPassword, hash))) {
      throw new Refusal('invalid', 'The current password is wrong.');
    }
    await setPassword(context, accountId, await hashPassword(newPassword), token);
    await resetAllowance(context, SIGN_IN_LIMIT, email);
  });
}
