import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import {
  addIssue,
  attachPhoto,
  button,
  emailLog,
  goBack,
  group,
  logRow,
  openLog,
  submitLog,
  words,
  writeLog,
} from '../support/screens';
import { filedLog, manyEmployees } from '../support/seed';
import { NOW } from './steps';

test('the outbox shows what waits and why, sends on request, and keeps receipts', async ({ phone }) => {
  const { page } = phone;
  await phone.loseServer();
  await writeLog(page, { site: 'North Pit' });
  const issue = await addIssue(page, 'No guard on the conveyor');
  await attachPhoto(page, issue);
  await attachPhoto(page, issue);
  await submitLog(page);
  await openLog(page, 'North Pit');
  await emailLog(page, 'office@mine.example');
  await goBack(page);

  await button(page, 'Offline — 1 submission waiting').click();
  await button(page, 'Send now').click();
  const log = group(page, /^Log, North Pit/);
  await textOf(log).toMatch(/The server did not answer[^]*Next try in \d+ (s|min)[^]*0 of 2 files uploaded/i);
  await eventually(() => words(log, /^Pending/).count()).toBe(2);
  await textOf(group(page, /^Email, North Pit/)).toContain('To office@mine.example');
  expect(await accessibilityFaults(page, 'Outbox waiting')).toEqual([]);

  await phone.goOnline();
  let answerTheLog;
  const answered = new Promise((resolve) => (answerTheLog = resolve));
  await page.route('**/logs/*', (route) => answered.then(() => route.continue()));
  await button(page, 'Send now').click();
  await textOf(log).toMatch(/Sending[^]*2 of 2 files uploaded/i);
  expect(await accessibilityFaults(page, 'Outbox sending')).toEqual([]);
  answerTheLog();

  await words(page, 'Nothing is waiting').waitFor();
  await eventually(() => page.getByRole('listitem').allInnerTexts()).toEqual([
    expect.stringMatching(/mail folder[^]*nothing went to office@mine\.example/),
    expect.stringMatching(/Log received[^]*North Pit[^]*\d\d:\d\d by the server’s clock/),
  ]);
  expect(await accessibilityFaults(page, 'Outbox receipts')).toEqual([]);
});

test('a waiting submission is cancelled only after a question, and becomes a draft', async ({ phone }) => {
  const { page } = phone;
  await phone.goOffline();
  await writeLog(page, { site: 'North Pit' });
  await submitLog(page);
  await button(page, /^Offline/).click();
  await button(page, 'Cancel').click();
  await button(page, 'Leave it').click();
  await button(page, 'Cancel').click();
  await button(page, 'Do not send').click();
  await words(page, 'Nothing is waiting').waitFor();
  await goBack(page);
  await textOf(logRow(page, 'North Pit')).toContain('Draft');
});

test('a conflict shows what each version holds before the choice', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  const { page } = phone;
  await phone.goOffline();
  await writeLog(page, { site: 'North Pit', notes: 'Pump 2 is down' });
  await submitLog(page);
  const other = filedLog('2027-01-06', manyEmployees(5), { site: 'North Pit' });
  expect((await account.put(other)).statusCode).toBe(200);
  await phone.goOnline();

  await button(page, /failed — tap to fix/).click();
  await textOf(group(page, /^Mine/)).toMatch(/Copper ore 412\.5 t[^]*Pump 2 is down/);
  await textOf(group(page, /^The other/)).toMatch(
    /Ana Ruiz \(Driller\) 06:00–14:30[^]*and 2 more[^]*Copper ore 412\.375 t/,
  );
  expect(await accessibilityFaults(page, 'Outbox conflict')).toEqual([]);
  await button(page, 'Show every difference').click();
  await textOf(group(page, /^The other/)).toContain('Priya Nair');

  await button(page, 'Use the other').click();
  await button(page, 'Discard mine').click();
  await words(page, 'Nothing is waiting').waitFor();
  await goBack(page);
  await eventually(() => logRow(page, 'North Pit').allInnerTexts()).toEqual([expect.stringContaining('Submitted')]);
});
