import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import { addIssue, button, choice, goBack, logRow, submitLog, tab, words, writeLog } from '../support/screens';
import { filedLog, manyEmployees, manyLogs, seedPhone, writeStorage } from '../support/seed';
import { NOW } from './steps';

const rowNames = (page) => () =>
  page.getByRole('button', { name: / shift, / }).evaluateAll((rows) => rows.map((row) => row.ariaLabel));

test('check 1: a fresh install shows the empty message, and New log opens dated today', async ({ newPhone }) => {
  // Still the 5th in UTC.
  const { page } = await newPhone({ time: '2027-01-05T20:00:00Z', timezoneId: 'Pacific/Auckland' });
  await words(page, "No logs yet — start today's log").waitFor();
  expect(await accessibilityFaults(page, 'Logs empty')).toEqual([]);

  await button(page, 'New log').click();
  expect(await page.getByLabel('Date', { exact: true }).inputValue()).toBe('2027-01-06');
  await goBack(page);
  await words(page, "No logs yet — start today's log").waitFor();
});

test('logs are listed newest first, and filtered by status', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  const site = 'Kalgoorlie Consolidated North Decline, level 1240 east';
  const logs = [filedLog('2027-01-04', manyEmployees(2), { site, revision: 2 })];
  const page = await seedPhone(phone, account.user.id, { logs });
  await phone.goOffline();
  await writeLog(page, { site: 'North Pit' });
  await goBack(page);
  await writeLog(page, { site: 'South Pit', date: '2027-01-05', shift: 'Night' });
  await addIssue(page, 'No guard on the conveyor');
  await addIssue(page, 'Rockfall', 'Obstacle');
  await submitLog(page);

  const rows = [
    'Wed 6 Jan 2027, North Pit, Day shift, Draft, 0 violations',
    'Tue 5 Jan 2027, South Pit, Night shift, Queued, 1 violation, 1 still open',
    `Mon 4 Jan 2027, ${site}, Day shift, Submitted, 0 violations`,
  ];
  await eventually(rowNames(page)).toEqual(rows);
  await button(page, 'Offline — 1 submission waiting').waitFor();
  expect(await accessibilityFaults(page, 'Logs')).toEqual([]);

  for (const [position, status] of ['Draft', 'Queued', 'Submitted'].entries()) {
    await choice(page, `${status}, 1`).click();
    await eventually(rowNames(page)).toEqual([rows[position]]);
  }
  await choice(page, 'Failed, 0').click();
  await words(page, 'No failed logs').waitFor();
  await choice(page, 'All, 3').click();
  await eventually(rowNames(page)).toEqual(rows);

  await tab(page, 'More').click();
  await button(page, 'Outbox, 1 submission has not gone yet').waitFor();
  expect(await accessibilityFaults(page, 'More')).toEqual([]);
});

test('a long list draws only the rows near the screen, and scrolls to its oldest', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { logs: manyLogs(200, '2027-01-06', manyEmployees(1)) });
  await choice(page, 'All, 200').waitFor();
  await page.mouse.move(200, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 5000);
    return (await rowNames(page)()).at(-1);
  }).toMatch(/^Tue 29 Sep 2026, North Decline, Day/);
  await eventually(async () => (await rowNames(page)()).length).toBeLessThan(100);
});

test('a damaged record is reported on the list, and the rest opens', async ({ phone, account }) => {
  await writeLog(phone.page, { site: 'North Pit' });
  await submitLog(phone.page);
  await writeStorage(phone, [[`account/${account.user.id}/employee/torn`, '{"id":']]);

  const page = await phone.reopen();
  await textOf(page.getByRole('alert')).toContain('1 saved record could not be read');
  await textOf(logRow(page, 'North Pit')).toContain('Submitted');
});
