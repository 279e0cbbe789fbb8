import { expect } from 'vitest';

import { issue } from '../../tests/support/reportSamples';
import { accessibilityFaults } from '../support/accessibility';
import { eventually, test } from '../support/fixtures';
import { button, choice, dialog, field, goBack, logRow, openLog, words } from '../support/screens';
import { filedLog, manyEmployees, manyLogs, seedPhone } from '../support/seed';

test('offline, logs are found by any of their words, and filtered by site and by issues', async ({
  phone,
  account,
}) => {
  const [ana, kofi, , tomas] = manyEmployees(4);
  const brakes = issue('Brakes fading', { type: 'equipment', severity: 'high', open: true });
  const logs = [
    filedLog('2027-01-03', [ana], { shift: 'night', issues: [brakes] }),
    filedLog('2027-01-02', [kofi], { site: 'South Pit', issues: [issue('No hard hat', { severity: 'low' })] }),
    filedLog('2026-12-01', [tomas], { site: 'south  pit', shift: 'other', notes: 'Pump tripped twice' }),
  ];
  const page = await seedPhone(phone, account.user.id, { logs });
  await phone.goOffline();
  const days = () =>
    page
      .getByRole('button', { name: / shift, / })
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel?.split(' ')[1]));
  const months = page.getByRole('heading', { level: 2 });
  await eventually(() => months.allTextContents()).toEqual(['January 2027', 'December 2026']);
  await button(page, /Night shift, Submitted, 0 violations, 1 High issue, 1 still open$/).waitFor();
  expect(await accessibilityFaults(page, 'Logs by month')).toEqual([]);

  const searches = { TOMAS: ['1'], brakes: ['3'], 'copper south': ['2', '1'], 'pump twice': ['1'], gold: [] };
  for (const [typed, found] of Object.entries(searches)) {
    await field(page, 'Search logs').fill(typed);
    await eventually(days).toEqual(found);
  }
  await words(page, 'No logs match').waitFor();
  expect(await accessibilityFaults(page, 'Logs none found')).toEqual([]);
  await button(page, 'Show all logs').click();

  await button(page, 'Filter by site or issues').click();
  const sheet = dialog(page, 'Filter logs');
  await choice(sheet, 'With open issues').click();
  await button(sheet, 'Show 1 log').waitFor();
  await choice(sheet, 'South Pit').click();
  await button(sheet, 'Show 0 logs').waitFor();
  await choice(sheet, 'With violations').click();
  expect(await accessibilityFaults(page, 'Filter logs')).toEqual([]);
  await button(sheet, 'Show 1 log').click();
  await eventually(days).toEqual(['2']);
  expect(await accessibilityFaults(page, 'Logs filtered')).toEqual([]);
  await button(page, 'Remove filter: With violations').click();
  await eventually(days).toEqual(['2', '1']);
});

test('after a log has been opened, the list still scrolls to its oldest', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { logs: manyLogs(40, '2026-12-31', manyEmployees(1)) });
  await openLog(page, '27 Dec');
  await goBack(page);
  await page.mouse.move(200, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 2000);
    return logRow(page, '12 Dec').count();
  }).toBe(2);
});
