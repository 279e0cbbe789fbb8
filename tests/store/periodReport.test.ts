import { expect, test } from 'vitest';

import { withFix } from '../../src/rules/form/earlierIssues';
import { blankIssue } from '../../src/rules/form/logForm';
import { cellText } from '../../src/rules/report/cells';
import { periodReport } from '../../src/rules/report/period/content';
import { periodOf } from '../../src/rules/report/period/period';
import { periodSheets } from '../../src/rules/report/period/sheets';
import { readPeriod } from '../../src/services/export/readPeriod';
import { MINUTE, startRig } from '../outbox/rig';

const DECEMBER = { firstDay: '2026-12-01', lastDay: '2026-12-31' };

async function december(phone) {
  const period = periodOf(await phone.run(readPeriod(phone.account, DECEMBER, Date.UTC(2027, 0, 6, 12))));
  const sheets = periodSheets(period).map(({ name, rows }) => [name, rows.slice(1).map((row) => row.map(cellText))]);
  return { period, ...Object.fromEntries(sheets) };
}

const ore = (quantity: string) => ({
  minerals: [{ id: crypto.randomUUID(), mineral: 'Ore', quantity, unit: 't' as const }],
});

test('offline, a period counts Queued and Submitted revisions and names the drafts that it leaves out', async () => {
  const { phone, clock } = await startRig();
  await phone.file([], { date: '2026-11-30', ...ore('1000') });
  const corrected = await phone.file([], { date: '2026-12-01', ...ore('1') });
  await clock.advance(MINUTE);
  phone.setOnline(false);
  await phone.edit(corrected, ore('500'));
  await phone.file([], { date: '2026-12-31', ...ore('20') });
  await phone.draft([], { date: '2026-12-15', ...ore('300') });

  const { period, Minerals, Logs } = await december(phone);
  expect(Minerals[0].slice(0, 3)).toEqual(['Ore', 't', '21']);
  expect(Logs.map(([date, , , revision, status, counted]) => [date, revision, status, counted])).toEqual([
    ['2026-12-01', '1', 'Submitted', 'Counted'],
    ['2026-12-31', '1', 'Queued', 'Counted'],
    ['2026-12-01', '2', 'Draft', 'Left out: Draft. Revision 1 is counted instead'],
    ['2026-12-15', '1', 'Draft', 'Left out: Draft'],
  ]);
  expect(period.warnings).toEqual(['Left out: 1 draft, unsent changes to 1 log.']);
});

test('a period says what became of each issue, also of those raised before it or fixed after it', async () => {
  const { phone } = await startRig();
  const issue = (title: string, open?: boolean) => ({
    ...blankIssue(crypto.randomUUID(), 0),
    title,
    time: '02:20',
    open,
  });
  await phone.file([], { date: '2026-11-30', issues: [issue('Berm', true)] });
  await phone.file([], { date: '2026-12-10', issues: [issue('Guard', true), issue('Spill', false), issue('Dust')] });
  await phone.file([], { date: '2026-12-11', issues: [] });
  const fixing = await phone.draft([], { date: '2027-01-02', issues: [] });
  const form = await phone.form(fixing);
  const guard = phone.account.logList
    .openIssues()
    .before(fixing, form)
    .find(({ title }) => title === 'Guard')!;
  await phone.edit(fixing, withFix(form, guard, { time: '0930', actionTaken: 'Refitted' }));
  expect(periodReport((await december(phone)).period).banners[0].text).toBe('2 issues still open');
  await phone.submit(fixing);

  const { period, Issues } = await december(phone);
  expect(Issues.map((row) => [row[0], row[1], row[4], ...row.slice(9)].filter(Boolean).join(', '))).toEqual([
    '2026-12-10, 02:20, Guard, Fixed, 2027-01-02, Day, 09:30, Refitted, In this period',
    '2026-12-10, 02:20, Spill, Fixed, In this period',
    '2026-12-10, 02:20, Dust, In this period',
    '2026-11-30, 02:20, Berm, Still open, Before this period',
  ]);
  expect(periodReport(period).banners).toEqual([{ text: '1 issue still open', tone: 'warning' }]);
});

test('an issue from before the period is as the logs now have it, though the period’s own listed it as open', async () => {
  const { phone } = await startRig();
  const [closed, withdrawn, fixed] = ['Closed', 'Withdrawn', 'Fixed'].map((title) => ({
    ...blankIssue(crypto.randomUUID(), 0),
    title,
    open: true,
  }));
  const raising = await phone.file([], { date: '2026-11-20', issues: [closed, withdrawn, fixed] });
  await phone.file([], { date: '2026-12-10', issues: [] });
  await phone.sync();
  expect(periodReport((await december(phone)).period).banners[0].text).toBe('3 issues still open');

  await phone.edit(raising, { issues: [{ ...closed, open: false }, fixed] });
  await phone.submit(raising);
  const filedLate = await phone.draft([], { date: '2026-11-25', issues: [] });
  const form = await phone.form(filedLate);
  const [open] = phone.account.logList.openIssues().before(filedLate, form);
  await phone.edit(filedLate, withFix(form, open, { time: '0930', actionTaken: 'Refitted' }));
  await phone.submit(filedLate);

  const { period, Issues } = await december(phone);
  expect(Issues.map((row) => [row[4], row[9], row[10]].filter(Boolean).join(', ')).sort()).toEqual([
    'Closed, Fixed',
    'Fixed, Fixed, 2026-11-25',
  ]);
  expect(periodReport(period).banners).toEqual([]);
});
