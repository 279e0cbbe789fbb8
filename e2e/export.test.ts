import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { pdfPages, pdfText } from '../tests/support/readReports';
import { HOSTILE_TEXTS, issue, NAMES_IN_MANY_SCRIPTS } from '../tests/support/reportSamples';
import { accessibilityFaults } from './support/accessibility';
import { downloadSheets, printed } from './support/exports';
import { test, textOf } from './support/fixtures';
import { addIssue, attachPhoto, button, choice, dialog, openLog } from './support/screens';
import { filedLog, manyEmployees, seedPhone } from './support/seed';

const SITE = 'North Decline';

async function openFiled(phone, account, log) {
  const page = await seedPhone(phone, account.user.id, { logs: [log] });
  await phone.goOffline();
  await openLog(page, log.site);
  return page;
}

async function openExport(page: Page) {
  await button(page, 'Export').click();
  return dialog(page, 'Export');
}

async function downloadedSheets(page: Page) {
  const sheet = await openExport(page);
  await choice(sheet, 'Spreadsheet').click();
  return downloadSheets(sheet);
}

test('check 9: offline, the PDF has crew, hours total, minerals and issues, and Print is there', async ({
  phone,
  account,
}) => {
  const page = await openFiled(phone, account, filedLog('2027-01-05', manyEmployees(2)));
  await attachPhoto(page, await addIssue(page, 'Guard missing'));
  await textOf(await openExport(page)).toMatch(/North-Decline_2027-01-05_Day_DRAFT\.pdf[^]*has not been submitted/);
  expect(await accessibilityFaults(page, 'Export')).toEqual([]);

  const { name, pdf, photoWidths } = await printed(dialog(page, 'Export'), 'Print or save as PDF');
  expect(name).toBe('North-Decline_2027-01-05_Day_DRAFT');
  expect(await pdfText(pdf)).toMatch(/DRAFT.*Guard missing.*Ana Ruiz.*Total hours 16.00.*Copper ore 412.375 t/);
  expect(photoWidths).toEqual([640]);
});

test('check 10: offline, the spreadsheet has Crew, Minerals and Issues with matching row counts', async ({
  phone,
  account,
}) => {
  const page = await openFiled(phone, account, filedLog('2027-01-05', manyEmployees(3), { issues: [issue('Dust')] }));
  const { name, sheets } = await downloadedSheets(page);
  expect(name).toBe('North-Decline_2027-01-05_Day.xlsx');
  expect(Object.entries(sheets).map(([title, rows]) => [title, rows.length - 1])).toEqual([
    ['Crew', 3],
    ['Minerals', 2],
    ['Issues', 1],
    ['Summary', expect.any(Number)],
  ]);
  expect(await accessibilityFaults(page, 'Export spreadsheet')).toEqual([]);
  expect(await pdfText((await printed(dialog(page, 'Export'), 'Print')).pdf)).toMatch(
    /Crew.*Ana Ruiz.*Minerals.*412.375.*Issues.*Dust/,
  );
});

test('200 crew print over pages, each with the column names', async ({ phone, account }) => {
  const page = await openFiled(phone, account, filedLog('2027-01-04', manyEmployees(200)));
  await openExport(page);
  const pages = await pdfPages((await printed(dialog(page, 'Export'), 'Print or save as PDF')).pdf);
  const crewPages = pages.filter((text) => text.includes('06:00'));
  expect(crewPages.length).toBeGreaterThan(3);
  for (const text of crewPages) expect(text).toContain('Name Role Start End');
  expect(pages.join(' ').match(/06:00 14:30/g)).toHaveLength(200);
  expect(pages.join(' ').match(/Total hours 1600.00/g)).toHaveLength(1);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Tongatapu']) {
  test(`a phone in ${timezoneId} exports the log's own date`, async ({ newPhone, account }) => {
    const page = await openFiled(await newPhone({ timezoneId }), account, filedLog('2027-03-14', manyEmployees(1)));
    const { name, sheets } = await downloadedSheets(page);
    expect(name).toContain('2027-03-14');
    expect(sheets.Crew[1].slice(5, 8)).toEqual([8, new Date('2027-03-14'), SITE]);

    await choice(page, 'PDF').click();
    expect(await pdfText((await printed(dialog(page, 'Export'), 'Print or save as PDF')).pdf)).toContain(
      'Sun 14 Mar 2027',
    );
  });
}

test('markup, formulas, paths and every script stay as typed in both exports', async ({ phone, account }) => {
  const names = [...HOSTILE_TEXTS, ...NAMES_IN_MANY_SCRIPTS];
  const crew = manyEmployees(names.length).map((employee, place) => ({ ...employee, name: names[place] }));
  const page = await openFiled(phone, account, filedLog('2027-01-05', crew, { site: '../<b>Pit' }));
  const { name, sheets } = await downloadedSheets(page);
  expect(name).toBe('b-Pit_2027-01-05_Day.xlsx');
  expect(sheets.Crew.slice(1).map(([typed]) => typed)).toEqual(names);

  await choice(page, 'PDF').click();
  const text = await pdfText((await printed(dialog(page, 'Export'), 'Print or save as PDF')).pdf);
  for (const typed of ['../<b>Pit', ...HOSTILE_TEXTS.slice(0, 3), 'm³']) expect(text).toContain(typed);
});
