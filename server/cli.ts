#!/usr/bin/env node
import { existsSync } from 'node:fs';

import { accountAdd, accountList, accountRemove, accountReset } from './commands/account';
import { backup } from './commands/backup';
import { serve } from './commands/serve';
import { testEmail } from './commands/testEmail';
import { tryIt } from './commands/tryIt';
import { openContext, type ServerContext } from './context';
import { sqlitePath } from './db/sqlite';
import { codeOf, OperatorError, reasonOf } from './errors';
import { readSettings, type Settings } from './settings';

const USAGE = `Usage: mining-daily-log [COMMAND]

  (no command)          Serve, and make a first account if there is none
  serve                 Serve the API and the web app
  account list          List the accounts, with their logs and media
  account add EMAIL     Make an account; the password is read from standard input
  account reset EMAIL   Set a new password, and end the account's sessions
  account remove EMAIL  Remove an account, with its logs and media; a terminal asks first
  mail test ADDRESS     Send a test email, and print the mail server's answer
  backup DIR            Copy the database and media into a new folder

Settings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL, SMTP_URL,
MAIL_FROM, PUBLIC_URL, LOG_LEVEL and WEB_DIR.`;

/** The commands that do their work and say how it went. `_` stands for an argument. */
const TASKS = new Map<string, (context: ServerContext, argument: string) => Promise<string>>([
  ['account list', accountList],
  ['account add _', accountAdd],
  ['account reset _', accountReset],
  ['account remove _', accountRemove],
  ['backup _', backup],
]);

/** Checked before the database is opened, which would make an empty one and back that up. */
function checkCanBackUp({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl) throw new OperatorError('With DATABASE_URL set, use pg_dump and then copy DATA_DIR/media.');
  if (!existsSync(sqlitePath(dataDir))) throw new OperatorError(`There is no database in DATA_DIR (${dataDir}).`);
}

async function run(words: string[]): Promise<void> {
  if (words[0] === 'help' || words.includes('--help') || words.includes('-h')) return console.log(USAGE);
  const settings = readSettings(process.env);
  if (words.length === 0) return tryIt({ ...settings, logLevel: settings.logLevel ?? 'error' });
  if (words.join(' ') === 'serve') return void (await serve({ ...settings, logLevel: settings.logLevel ?? 'info' }));

  const pattern = [...words.slice(0, -1), '_'].join(' ');
  const argument = words.at(-1);
  if (pattern === 'mail test _' && argument) return console.log(await testEmail(settings, argument));

  const task = TASKS.get(pattern) ?? TASKS.get(words.join(' '));
  if (!task || !argument) throw new OperatorError(USAGE);
  if (task === backup) checkCanBackUp(settings);
  const context = await openContext(settings);
  console.log(await task(context, argument).finally(() => context.db.destroy()));
}

run(process.argv.slice(2)).catch((error: unknown) => {
  // An error with a code comes from the system or the database, and its message says enough too.
  console.error(error instanceof OperatorError || codeOf(error) ? reasonOf(error) : error);
  process.exit(1);
});
