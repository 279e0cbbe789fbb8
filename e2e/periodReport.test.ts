import { expect } from 'vitest';

import { pdfText } from '../tests/support/readReports';
import { issue } from '../tests/support/reportSamples';
import { accessibilityFaults } from './support/accessibility';
import { downloadSheets, printed } from './support/exports';
import { test, textOf } from './support/fixtures';
import { button, choice, dialog, goBack, writeLog } from './support/screens';
import { filedLog, manyEmployees, manyLogs, seedPhone } from './support/seed';

test('offline, last month’s hours, minerals and issues go into one spreadsheet and one PDF', async ({
  newPhone,
  account,
}) => {
  const phone = await newPhone({ time: '2027-01-06T15:00:00Z' });
  const employees = manyEmployees(3);
  const guard = issue('Guard missing', { time: '02:20', actionTaken: 'Taped off', open: true });
  const logs = [
    ...manyLogs(20, '2027-01-01', employees),
    filedLog('2026-12-03', employees, { site: 'South Pit', issues: [guard] }),
  ];
  const page = await seedPhone(phone, account.user.id, { logs });
  await phone.goOffline();
  await writeLog(page, { site: 'South Pit', date: '2026-12-04' });
  await goBack(page);

  await button(page, 'Report').click();
  const sheet = dialog(page, 'Period report');
  await choice(sheet, 'Last month').click();
  await textOf(sheet).toMatch(/19 logs · 456.00 hours · 1 issue[^]*Left out: 1 draft\./);
  expect(await accessibilityFaults(page, 'Period report')).toEqual([]);
  const { name, sheets } = await downloadSheets(sheet);
  expect(name).toBe('All-sites_2026-12-01_to_2026-12-31.xlsx');
  expect([sheets.Hours[1].slice(0, 3), sheets.Minerals[1].slice(0, 3)]).toEqual([
    ['Ana Ruiz', 'Driller', 152],
    ['Copper ore', 't', 7835.125],
  ]);

  await choice(sheet, 'PDF').click();
  expect(await pdfText((await printed(sheet, 'Print or save as PDF')).pdf)).toMatch(
    /1 issue still open.*Ana Ruiz Driller 152.00.*Guard missing.*02:20.*Taped off.*Hours by day.*Logs covered.*Left out/,
  );

  await choice(sheet, 'South Pit').click();
  await choice(sheet, 'Choose dates').click();
  await textOf(sheet).toContain('1 log · 24.00 hours');
  await sheet.getByLabel('From', { exact: true }).fill('2027-01-02');
  await textOf(sheet).toMatch(/Sat 2 Jan 2027 to Sat 2 Jan 2027[^]*No Queued or Submitted log falls in this period/);
  expect(await accessibilityFaults(page, 'Period report of two dates')).toEqual([]);
});
