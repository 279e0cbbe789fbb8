import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sheetsOf } from '../../src/rules/report/sheets';
import { printable } from '../../src/rules/report/text';
import { workbookOf } from '../../src/rules/report/workbook';
import { SEEDED } from '../rules/support';
import { sheetRows } from '../support/readReports';
import {
  file,
  HOSTILE_TEXTS,
  issue,
  NAMES_IN_MANY_SCRIPTS,
  person,
  shiftLog,
  sourceOf,
} from '../support/reportSamples';

const ORIGIN = [new Date('2027-01-05'), 'West Portal', 'Night', 1, 'Final'];
const sheetsOfLog = (log, more) => sheetRows(workbookOf(sheetsOf(sourceOf(log, more))));
const clock = (time) => new Date(`1899-12-30T${time}Z`);

async function namesReadBack(names) {
  const employeeId = 'the same person';
  const { Crew } = await sheetsOfLog(shiftLog({ crew: names.map((name) => person(name, { employeeId })) }));
  return Crew.slice(1).map(([name]) => name);
}

test('each sheet has one header row and one row per entry, with numbers, dates and times as such', async () => {
  const attachments = [file(), file(), file('audio'), file('video', { omitted: true })];
  const sheets = await sheetsOfLog(shiftLog({ issues: [issue('Guard', { attachments, time: '03:00', open: true })] }));
  expect(Object.keys(sheets)).toEqual(['Crew', 'Minerals', 'Issues', 'Summary']);
  expect(sheets.Crew).toEqual([
    ['Name', 'Role', 'Start', 'End', 'Break (min)', 'Hours', 'Date', 'Site', 'Shift', 'Revision', 'Status'],
    ['Ana Ruiz', 'Driller', clock('22:00'), clock('06:30'), 30, 8, ...ORIGIN],
    ['Kofi Mensah', 'Driller', clock('22:00'), clock('05:15'), 30, 6.75, ...ORIGIN],
  ]);
  expect(sheets.Minerals.slice(1)).toEqual([
    ['Gold ore', 0.1, 't', ...ORIGIN],
    ['gold ore', 0.2, 't', ...ORIGIN],
    ['Waste', 96, 'm³', ...ORIGIN],
  ]);
  expect(sheets.Issues.slice(1)).toEqual([
    ['Guard', 'Safety violation', 'High', null, clock('03:00'), null, 'Still open', 2, 0, 1, 1, ...ORIGIN],
  ]);
});

test('a section with no entries has its header alone, and a draft says so in each row', async () => {
  const sheets = await sheetsOfLog(shiftLog({ minerals: [] }), { isDraft: true });
  expect(sheets.Minerals).toHaveLength(1);
  expect(sheets.Crew.map((row) => row.at(-1))).toEqual(['Status', 'DRAFT', 'DRAFT']);
});

test("a draft's rows that were left out are owned up to in every row, and in the summary", async () => {
  const { Crew, Summary } = await sheetsOfLog(shiftLog({ unfinishedRows: 2 }), { isDraft: true });
  expect(Crew[1].at(-1)).toBe('DRAFT. Left out: 2 unfinished rows.');
  expect(Summary).toContainEqual(['Notice', 'Left out: 2 unfinished rows.']);
});

test('the longest texts fit their cells whole, however they would grow when normalised or escaped', async () => {
  for (const text of ['\ufb2c'.repeat(9000) + '_x0041'.repeat(166), '\u{1d160}'.repeat(5000), '_x0041'.repeat(1666)]) {
    const { Issues } = await sheetsOfLog(shiftLog({ issues: [issue('Guard', { description: text })] }));
    expect(Issues[1][3]).toBe(text);
  }
});

test('text too long for any cell is cut, and the file is still made', async () => {
  const { Long } = await sheetRows(
    workbookOf([{ name: 'Long', rows: [['_x0041'.repeat(9000)], ['𠀀'.repeat(20_000)]] }]),
  );
  for (const [text] of Long) expect(text).toMatch(/…$/);
});

test('what looks like markup, a formula, a number or an escape reads back as typed', async () => {
  const lookalikes = ['007', '+1', '@SUM(A1)', '1/2', 'TRUE', '_x000A_', '_x005F_x0041_', '&amp;', ' a\n\tb '];
  const texts = [...HOSTILE_TEXTS, ...lookalikes, 'constructor', '__proto__'];
  expect(await namesReadBack(texts)).toEqual(texts);
});

test('what is no character cannot corrupt the file', async () => {
  expect(await namesReadBack(['a\uffffb\ud83dc\u0000\u001bd\r\ne'])).toEqual(['a\ufffdb\ufffdcd\ne']);

  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom('_', 'x', '_x0041', '<', ']]>', '\ud83d', '\udd25', '\0'));
  const texts = fc.sample(fc.string({ unit }), SEEDED).map((text) => `<${text}>`);
  expect(await namesReadBack(texts)).toEqual(texts.map(printable));
});

test('names in every script read back as typed', async () => {
  expect(await namesReadBack(NAMES_IN_MANY_SCRIPTS)).toEqual(NAMES_IN_MANY_SCRIPTS);
});
