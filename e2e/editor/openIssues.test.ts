import { expect } from 'vitest';

import { issue } from '../../tests/support/reportSamples';
import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import {
  addIssue,
  addMineral,
  button,
  choice,
  field,
  goBack,
  group,
  logRow,
  newLog,
  openLog,
  openSubmitSheet,
  standing,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { filedLog, seedPhone } from '../support/seed';
import { deliveredLogs } from './steps';

const SITE = 'North Decline';
const TITLE = 'Guard missing on the tail pulley of conveyor 3, by the transfer chute';

test('an issue left open on one phone is shown on another, and fixed there offline', async ({ newPhone, account }) => {
  const { page: night } = await newPhone({ time: '2027-01-06T02:20:00Z' });
  await newLog(night, { site: SITE, date: '2027-01-05', shift: 'Night' });
  const card = await addIssue(night, TITLE);
  await choice(card, 'High').click();
  await field(card, 'Description').fill('Level 1240, east drive');
  await field(card, 'Action taken').fill('Belt locked out and taped off');
  expect(await field(card, 'Time found').inputValue()).toMatch(/^02:2\d$/);
  expect(await choice(card, 'Still open').isChecked()).toBe(true);
  expect(await accessibilityFaults(night, 'Open issue')).toEqual([]);
  await submitLog(night);
  await textOf(logRow(night, 'Night shift')).toMatch(/Submitted[^]*1 High issue[^]*1 still open/);

  const second = await newPhone({ time: '2027-01-06T09:30:00Z' });
  const { page } = second;
  await logRow(page, 'Night shift').waitFor();
  await second.goOffline();
  await newLog(page, { site: 'north decline' });
  await words(page, '1 issue left open by earlier shifts').waitFor();
  expect(await accessibilityFaults(page, 'Details with an open issue')).toEqual([]);
  await addMineral(page, 'Copper ore', '412.5');
  await button(await openSubmitSheet(page), 'Review open issues').click();

  const earlier = group(page, `Earlier issue: ${TITLE}`);
  await textOf(earlier).toMatch(/Still open[^]*Tue 5 Jan 2027 · Night shift · 02:2\d[^]*Belt locked out/);
  expect(await accessibilityFaults(page, 'Earlier issue')).toEqual([]);
  await button(earlier, 'Mark fixed').click();
  await field(earlier, 'What was done').fill('New guard fitted');
  await field(earlier, 'Time fixed').fill('2590');
  await button(await openSubmitSheet(page), /Not a time/).click();
  await field(earlier, 'Time fixed').fill('915');
  await button(earlier, 'Not fixed yet').click();
  await button(page, 'Undo').click();
  expect(await accessibilityFaults(page, 'Earlier issue fixed')).toEqual([]);
  await submitLog(page);
  await textOf(logRow(page, 'Night shift')).not.toContain('still open');

  await openLog(page, 'Night shift');
  await tab(page, 'Issues').click();
  await words(page, 'Recorded as fixed in the log of Wed 6 Jan 2027 · Day shift.').waitFor();
  await second.goOnline();
  expect(await deliveredLogs(account, 2)).toMatchObject([
    { revision: 1, issues: [{ open: true }] },
    { earlierIssues: [{ title: TITLE, fix: { time: '09:15', actionTaken: 'New guard fitted' } }] },
  ]);
});

test('many open issues leave the shift’s own within reach, and each leads to its log and back', async ({
  phone,
  account,
}) => {
  const issues = ['Fan', 'Pump', 'Brakes', 'Berm', 'Cable'].map((title) =>
    issue(title, { severity: title === 'Cable' ? 'high' : 'low', open: true }),
  );
  const page = await seedPhone(phone, account.user.id, { logs: [filedLog('2026-01-05', [], { issues })] });
  await writeLog(page, { site: SITE });
  await tab(page, 'Issues').click();
  const cards = group(page, /^Earlier issue/);
  await eventually(() => cards.count()).toBe(3);
  await button(page, '2 more still open').click();
  await eventually(() => cards.count()).toBe(5);

  await textOf(cards.first()).toContain('Cable');
  await button(cards.first(), 'See its log').click();
  await textOf(standing(page)).toContain('Submitted');
  await goBack(page);
  await textOf(standing(page)).toContain('Draft');
});

test('loads are tallied by tapping, however fast', async ({ phone: { page }, account }) => {
  await newLog(page, { site: SITE });
  const card = await addMineral(page, 'Waste rock', '');
  expect(await button(card, /^\+1/).count()).toBe(0);
  await choice(card, 'loads').click();
  await button(card, '+1 load, Waste rock').click({ clickCount: 4 });
  await button(card, '−1 load, Waste rock').click();
  expect(await accessibilityFaults(page, 'Loads')).toEqual([]);
  await submitLog(page);
  expect(await deliveredLogs(account)).toMatchObject([{ minerals: [{ quantity: 3, unit: 'loads' }] }]);
});
