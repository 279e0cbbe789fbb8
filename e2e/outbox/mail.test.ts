import { writeFileSync } from 'node:fs';
import { expect } from 'vitest';

import { pdfText } from '../../tests/support/readReports';
import { attachmentNamed, linksIn } from '../../tests/support/smtpInbox';
import { accessibilityFaults } from '../support/accessibility';
import { eventually, textOf } from '../support/fixtures';
import {
  addCrew,
  addEmployee,
  addIssue,
  attachPhoto,
  button,
  dialog,
  logRow,
  openLog,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { mediaOnServer } from '../support/serverMedia';
import { emailOffice, fileLog, filesOnServer, logsOnServer, OFFICE, outboxEmptied, outboxItem, test } from './steps';

test('check 11: an email written offline arrives on reconnect, with the PDF and a link that works', async ({
  phone,
  server,
  account,
  inbox,
}) => {
  const { page } = phone;
  await phone.goOffline();
  await addEmployee(page, 'Ana Ruiz', 'Driller');
  await writeLog(page, { site: 'North Pit', date: '2027-01-05', notes: 'Pump 2 is down' });
  await addCrew(page, ['Ana Ruiz'], { start: '0600', end: '1430', breakMinutes: '30' });
  await attachPhoto(page, await addIssue(page, 'Guard missing'));
  await submitLog(page);
  await emailOffice(page, 'North Pit');
  await button(page, 'Offline — 1 submission waiting').click();
  await textOf(outboxItem(page, 'Email', 'North Pit')).toMatch(/Waiting/i);
  expect(await accessibilityFaults(page, 'Outbox offline')).toEqual([]);
  expect(inbox.messages).toEqual([]);

  await phone.goOnline();
  await words(page, `Email sent to ${OFFICE}`).waitFor();
  expect(await accessibilityFaults(page, 'Outbox emailed')).toEqual([]);
  expect(inbox.messages).toMatchObject([{ deliveredTo: [OFFICE], subject: 'Daily log – North Pit – 2027-01-05' }]);
  const [message] = inbox.messages;
  const pdf = attachmentNamed(message, '.pdf').content;
  if (process.env.SCREENSHOT_DIR) writeFileSync(`${process.env.SCREENSHOT_DIR}/emailed.pdf`, pdf);
  const report = await pdfText(pdf);
  for (const fact of ['North Pit', 'Ana Ruiz', '8.00', 'Copper ore', '412.5', 'Guard missing', 'Pump 2 is down']) {
    expect(report).toContain(fact);
  }
  expect(report).not.toContain('DRAFT');

  const [photo] = await mediaOnServer(server, account);
  const linked = await fetch(linksIn(message)[0]);
  expect(photo.equals(Buffer.from(await linked.arrayBuffer()))).toBe(true);
});

test('a log deleted offline goes from the server on reconnect, with its media and links', async ({
  phone,
  server,
  account,
  inbox,
}) => {
  const { page } = phone;
  await fileLog(page, 'North Pit', { photos: 1 });
  await emailOffice(page, 'North Pit');
  await eventually(() => inbox.messages).toHaveLength(1);
  await words(page, /^Sending/).waitFor({ state: 'hidden' });
  const [link] = linksIn(inbox.messages[0]);

  await phone.goOffline();
  await openLog(page, 'North Pit');
  await tab(page, 'Details').click();
  await button(page, 'Delete log').click();
  await button(dialog(page, 'Delete this log?'), 'Delete').click();
  await logRow(page, 'North Pit').waitFor({ state: 'hidden' });
  await button(page, /^Offline/).click();
  await outboxItem(page, 'Deletion', 'North Pit').waitFor();
  expect((await fetch(link)).status).toBe(200);

  await phone.goOnline();
  await outboxEmptied(page);
  await words(page, 'Deleted from the server').waitFor();
  expect(await logsOnServer(account)).toEqual([]);
  expect(filesOnServer(server)).toEqual([]);
  expect((await fetch(link)).status).toBe(410);
});
