import { randomBytes } from 'node:crypto';

import { createAccount } from '../services/accounts';
import { hashPassword } from '../services/passwords';
import type { Settings } from '../settings';
import { serve } from './serve';

const FIRST_EMAIL = 'supervisor@example.com';

/** Serves, and makes a first account if there is none. */
export async function tryIt(settings: Settings): Promise<void> {
  const { context } = await serve(settings);
  const existing = await context.db.selectFrom('accounts').select('email').orderBy('email').executeTakeFirst();
  if (existing) {
    const command = process.env.npm_lifecycle_event === 'start' ? 'npm run -s cli --' : 'npx mining-daily-log';
    console.log(`Sign in as ${existing.email}. For a new password: ${command} account reset ${existing.email}`);
    return;
  }
  // Easy to type on a phone: four groups of four.
  const password = randomBytes(8)
    .toString('hex')
    .replace(/.{4}(?!$)/g, '$&-');
  await createAccount(context, FIRST_EMAIL, await hashPassword(password));
  console.log(
    `Sign in with this account. Its password is shown only now.\n  Email:    ${FIRST_EMAIL}\n  Password: ${password}`,
  );
}
