import { expect } from 'vitest';

import { pdfText } from '../../tests/support/readReports';
import { attachmentNamed, linksIn } from '../../tests/support/smtpInbox';
import { accessibilityFaults } from '../support/accessibility';
import type { FaultProxy } from '../support/faultProxy';
import { eventually, textOf } from '../support/fixtures';
import { button, fillDetails, goBack, submitLog, words } from '../support/screens';
import { emailOffice, fileLog, isLogWrite, logsOnServer, outboxEmptied, outboxItem, statusOf, test } from './steps';

const FAILED_STRIP = '1 submission failed — tap to fix';

/** Blanks the site on its way, so that the refusal is the real server's. */
function spoilLogsOf(proxy: FaultProxy, site: string) {
  proxy.sabotage((call) =>
    isLogWrite(call) ? { kind: 'rewrite', body: `${call.body}`.replace(site, '') } : undefined,
  );
}

test('a refused log shows why, also after a restart, while the others go', async ({ phone, proxy, account }) => {
  await phone.goOffline();
  for (const site of ['North Pit', 'South Pit']) await fileLog(phone.page, site);
  spoilLogsOf(proxy, 'North Pit');
  await phone.goOnline();
  await statusOf(phone.page, 'South Pit').toContain('Submitted');

  proxy.mend();
  const page = await phone.reopen();
  await statusOf(page, 'North Pit').toContain('Failed');
  await button(page, FAILED_STRIP).click();
  await textOf(outboxItem(page, 'Log', 'North Pit')).toMatch(/The server did not accept it[^]*Site is required/);
  expect(await accessibilityFaults(page, 'Outbox refused')).toEqual([]);
  expect(await logsOnServer(account)).toMatchObject([{ site: 'South Pit' }]);

  await button(page, 'Retry').click();
  await outboxEmptied(page);
  expect(await logsOnServer(account)).toHaveLength(2);
});

test('a refused log is put right with Edit, and keeps its revision', async ({ phone: { page }, proxy, account }) => {
  spoilLogsOf(proxy, 'North Pit');
  await fileLog(page, 'North Pit');
  await button(page, FAILED_STRIP).click();
  await button(page, 'Edit').click();
  await fillDetails(page, { site: 'North Decline' });
  await submitLog(page);
  await eventually(() => logsOnServer(account)).toMatchObject([{ site: 'North Decline', revision: 1 }]);
});

test('a refused log that is cancelled becomes a draft', async ({ phone: { page }, proxy, account }) => {
  spoilLogsOf(proxy, 'North Pit');
  await fileLog(page, 'North Pit');
  await button(page, FAILED_STRIP).click();
  await button(page, 'Cancel').click();
  await button(page, 'Do not send').click();
  await outboxEmptied(page);
  await goBack(page);
  await statusOf(page, 'North Pit').toContain('Draft');
  expect(await logsOnServer(account)).toEqual([]);
});

test('a log whose photo is gone is sent without it, and the report says so', async ({ phone, account, inbox }) => {
  const { page } = phone;
  await phone.goOffline();
  await fileLog(page, 'North Pit', { photos: 2 });
  await emailOffice(page, 'North Pit');
  await page.evaluate(async (folder) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await done(indexedDB.open(folder))).transaction('entries', 'readwrite').objectStore('entries');
    await done(files.delete((await done(files.getAllKeys()))[0]));
  }, `mining-daily-log/media/${account.user.id}`);
  await phone.goOnline();

  await button(page, FAILED_STRIP).click();
  const reason = await words(outboxItem(page, 'Log', 'North Pit'), /is no longer on this phone/).innerText();
  const [photoName] = /Photo [12]/.exec(reason)!;
  expect(await accessibilityFaults(page, 'Outbox file gone')).toEqual([]);
  expect(inbox.messages).toEqual([]);
  expect(await button(page, 'Send now').count()).toBe(0);

  await button(page, 'Send without it').click();
  await outboxEmptied(page);
  const [message] = inbox.messages;
  expect(await pdfText(attachmentNamed(message, '.pdf').content)).toContain(
    `Sent without 1 file that could not be uploaded: ${photoName}.`,
  );
  expect(linksIn(message)).toHaveLength(1);
});
