import { rmSync } from 'node:fs';
import { expect } from 'vitest';

import { removeAccount } from '../../server/services/accounts';
import { sweep } from '../../server/services/sweep';
import { takeBackup } from '../../sim/serverBackup';
import { accessibilityFaults } from '../support/accessibility';
import { eventually, textOf } from '../support/fixtures';
import { button, goBack, group, openLog, signIn, tab, words } from '../support/screens';
import { fileLog, filesOnServer, logsOnServer, outboxEmptied, statusOf, test } from './steps';

const SITE = 'North Pit';

test('after a restore the Outbox says what was lost, and sends it again', async ({ phone, server, account }) => {
  const backup = await takeBackup(server.context);
  await fileLog(phone.page, SITE, { photos: 1 });
  await statusOf(phone.page, SITE).toContain('Submitted');
  await backup.restore();

  await phone.context.route(/\/media$/, (route) => route.abort());
  const page = await phone.reopen();
  await statusOf(page, SITE).toContain('Queued');
  await button(page, /waiting/).click();
  await textOf(group(page, /^Repair, North Pit/)).toContain('The server no longer has the version that was submitted.');
  expect(await accessibilityFaults(page, 'Outbox, a repair')).toEqual([]);

  await phone.context.unroute(/\/media$/);
  await button(page, 'Send now').click();
  await outboxEmptied(page);
  expect([await logsOnServer(account), filesOnServer(server)]).toMatchObject([[{ site: SITE }], [expect.any(String)]]);
});

test('a deleted log that a restore brings back can be kept', async ({ phone, server, account }) => {
  await fileLog(phone.page, SITE);
  await statusOf(phone.page, SITE).toContain('Submitted');
  const backup = await takeBackup(server.context);
  await openLog(phone.page, SITE);
  await tab(phone.page, 'Details').click();
  await button(phone.page, /^Delete/).click();
  await button(phone.page.getByRole('dialog'), /^Delete/).click();
  await eventually(() => logsOnServer(account)).toEqual([]);
  await words(phone.page, /waiting|Sending/).waitFor({ state: 'hidden' });
  await backup.restore();

  const page = await phone.reopen();
  await button(page, /tap to/).click();
  await words(page, 'You deleted this log, but the server has it again.').waitFor();
  await button(page, 'Delete it again').waitFor();
  expect(await accessibilityFaults(page, 'Outbox, a deleted log is back')).toEqual([]);
  await button(page, 'Keep it').click();
  await outboxEmptied(page);
  await statusOf(await phone.reopen(), SITE).toContain('Submitted');
});

test('a file that the server lost and this phone lacks is shown as lost', async ({ phone, newPhone, server }) => {
  await fileLog(phone.page, SITE, { photos: 1 });
  await statusOf(phone.page, SITE).toContain('Submitted');
  await phone.goOffline();
  for (const path of filesOnServer(server)) rmSync(path);
  await sweep(server.context);

  const { page } = await newPhone();
  await statusOf(page, SITE).toContain('1 file lost');
  await openLog(page, SITE);
  await tab(page, 'Details').click();
  await words(page, 'The server has lost 1 file of this log').waitFor();
  expect(await accessibilityFaults(page, 'A lost file')).toEqual([]);
  await tab(page, 'Issues').click();
  await words(page, 'Lost by the server').waitFor();
  await goBack(page);
  await tab(page, 'More').click();
  await button(page, /^Outbox/).click();
  await words(page, 'The server has lost 1 file that this phone cannot send again').waitFor();
  expect(await accessibilityFaults(page, 'Outbox, a lost file')).toEqual([]);
});

test('the logs of a removed account are offered to the new one, with their photo', async ({
  phone,
  server,
  account,
}) => {
  await fileLog(phone.page, SITE, { photos: 1 });
  await statusOf(phone.page, SITE).toContain('Submitted');
  await removeAccount(server.context, account.user.id);
  const remade = await server.addAccount(account.email);

  const page = await phone.reopen();
  await button(page, /^Sign in/).click();
  await signIn(page, remade);
  await words(page, 'This phone holds 1 log of an earlier account with this email').waitFor();
  expect(await accessibilityFaults(page, 'An earlier account')).toEqual([]);

  await button(page, 'Send them').click();
  await eventually(() => logsOnServer(remade)).toMatchObject([{ site: SITE }]);
  await statusOf(page, SITE).toContain('Submitted');
  expect(filesOnServer(server).length).toBe(1);
});
