import type { ServerContext } from '../context';
import type { AccountRow } from '../db/tables';
import { OperatorError } from '../errors';
import { createAccount, findAccount, removeAccount, setPassword } from '../services/accounts';
import { hashPassword } from '../services/passwords';
import { resetAllowance } from '../services/rateLimit';
import { SIGN_IN_LIMIT } from '../services/signIn';
import { readPassword } from './readPassword';

async function existingAccount(context: ServerContext, email: string): Promise<AccountRow> {
  const account = await findAccount(context, email);
  if (!account) throw new OperatorError(`There is no account for ${email}.`);
  return account;
}

export async function accountAdd(context: ServerContext, email: string): Promise<string> {
  const user = await createAccount(context, email, await hashPassword(await readPassword()));
  return `Added ${user.email}.`;
}

export async function accountReset(context: ServerContext, email: string): Promise<string> {
  const account = await existingAccount(context, email);
  await setPassword(context, account.id, await hashPassword(await readPassword()));
  await resetAllowance(context, SIGN_IN_LIMIT, account.email);
  return `${account.email} has a new password, and must sign in again on every phone.`;
}

export async function accountRemove(context: ServerContext, email: string): Promise<string> {
  const account = await existingAccount(context, email);
  await removeAccount(context, account.id);
  return `Removed ${account.email}, with its logs and media.`;
}
