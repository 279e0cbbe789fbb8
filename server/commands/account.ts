import { formatBytes } from '../../src/utils/formatBytes';
import { plural } from '../../src/utils/plural';
import type { ServerContext } from '../context';
import type { AccountRow } from '../db/tables';
import { OperatorError } from '../errors';
import {
  createAccount,
  findAccount,
  listAccounts,
  removeAccount,
  setPassword,
  type AccountSummary,
} from '../services/accounts';
import { hashPassword } from '../services/passwords';
import { resetAllowance } from '../services/rateLimit';
import { SIGN_IN_LIMIT } from '../services/signIn';
import { confirm } from './confirm';
import { readPassword } from './readPassword';

async function existingAccount(context: ServerContext, email: string): Promise<AccountRow> {
  const account = await findAccount(context, email);
  if (!account) throw new OperatorError(`There is no account for ${email}.`);
  return account;
}

function holdingsOf({ logs = 0, mediaBytes = 0 }: Partial<AccountSummary> = {}): string {
  return `${plural(logs, 'log')} and ${formatBytes(mediaBytes)} of media`;
}

export async function accountList(context: ServerContext): Promise<string> {
  const accounts = await listAccounts(context);
  return accounts.map((account) => `${account.email}\t${holdingsOf(account)}`).join('\n') || 'There are no accounts.';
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
  const holdings = holdingsOf((await listAccounts(context)).find(({ id }) => id === account.id));
  await confirm(
    `This erases ${account.email} for good, with its ${holdings}. "account reset" shuts someone out and keeps them.`,
  );
  await removeAccount(context, account.id);
  return `Removed ${account.email}, with its ${holdings}.`;
}
