import fc from 'fast-check';
import { expect, test } from 'vitest';

import { UNIT_NAMES, UNITS } from '../../src/rules/log/vocabulary';
import { periodReport } from '../../src/rules/report/period/content';
import { daysOfPeriod, USUAL_PERIODS } from '../../src/rules/report/period/days';
import { periodOf } from '../../src/rules/report/period/period';
import { periodSheets } from '../../src/rules/report/period/sheets';
import { sheetsOf } from '../../src/rules/report/sheets';
import { workbookOf } from '../../src/rules/report/workbook';
import { daysAfter } from '../../src/rules/values/calendar';
import { timeAtMinute } from '../../src/rules/values/clockTime';
import { reportPage } from '../../src/services/export/printPages';
import { SEEDED } from '../rules/support';
import { sheetRows } from '../support/readReports';
import { HOSTILE_TEXTS, issue, mineral, person, shiftLog, sourceOf } from '../support/reportSamples';

const DECEMBER = { firstDay: '2026-12-01', lastDay: '2026-12-31' };
const filed = (date, more = {}) => shiftLog({ date, status: 'submitted', issues: [], ...more });
const december = (logs, more = {}) =>
  periodOf({
    ...DECEMBER,
    companyName: '',
    madeOn: '2027-01-06',
    logs,
    leftOut: [],
    otherLogs: [],
    mayLackLogs: false,
    ...more,
  });
const readBack = (period) => sheetRows(workbookOf(periodSheets(period)));

test.each([
  [
    '2027-01-03',
    ['2026-12-28', '2027-01-03'],
    ['2026-12-21', '2026-12-27'],
    ['2027-01-01', '2027-01-31'],
    ['2026-12-01', '2026-12-31'],
  ],
  [
    '2028-03-31',
    ['2028-03-27', '2028-04-02'],
    ['2028-03-20', '2028-03-26'],
    ['2028-03-01', '2028-03-31'],
    ['2028-02-01', '2028-02-29'],
  ],
])('this and last week and month, seen from %s', (today, ...periods) => {
  expect(USUAL_PERIODS.map((period) => Object.values(daysOfPeriod(period, today)))).toEqual(periods);
});

const anyEntry = fc
  .record({ who: fc.nat(5), start: fc.nat(1439), minutes: fc.integer({ min: 90, max: 960 }), breakMinutes: fc.nat(60) })
  .map(({ who, start, minutes, breakMinutes }) =>
    person(`Miner ${who}`, {
      employeeId: `id ${who}`,
      start: timeAtMinute(start),
      end: timeAtMinute(start + minutes),
      breakMinutes,
    }),
  );
const anyMineral = fc
  .tuple(
    fc.constantFrom('Gold ore', 'GOLD ORE', 'Waste'),
    fc.integer({ min: 1, max: 999_999_999_000 }),
    fc.constantFrom(...UNITS),
  )
  .map(([name, thousandths, unit]) => mineral(name, thousandths / 1000, unit));
const anyLog = fc
  .record({
    day: fc.nat(30),
    site: fc.constantFrom('North', 'north', 'South'),
    crew: fc.array(anyEntry, { maxLength: 6 }),
    minerals: fc.array(anyMineral, { maxLength: 4 }),
    issues: fc.array(fc.constant('Guard').map(issue), { maxLength: 2 }),
  })
  .map(({ day, ...content }) => filed(daysAfter(DECEMBER.firstDay, day), content));

/** Amounts by key, in whole thousandths. */
function summed(amounts: [key: string, amount: number][]) {
  const sums = {};
  for (const [key, amount] of amounts)
    sums[key.toLowerCase()] = (sums[key.toLowerCase()] ?? 0) + Math.round(amount * 1000);
  return sums;
}

test('a period’s totals equal the sum of its daily reports, by person, mineral, unit and day', () => {
  const amount = (cell) => cell.hours ?? cell;
  fc.assert(
    fc.property(fc.array(anyLog, { maxLength: 12 }), fc.constantFrom(undefined, 'NORTH'), (logs, site) => {
      const dailies = logs.filter((log) => !site || log.site !== 'South').map((log) => sheetsOf(sourceOf(log)));
      const daily = (name) => dailies.flatMap((sheets) => sheets.find((sheet) => sheet.name === name).rows.slice(1));
      const entries = [
        ...daily('Crew').map(([name, , , , , hours, { date }]) => [name, 'Driller', '', date, hours.hours]),
        ...daily('Minerals').map(([name, quantity, unit, { date }]) => [name, unit, unit, date, quantity]),
      ];
      const expected = summed(
        entries.flatMap(([name, kind, totalKind, date, value]) =>
          [`${name} ${kind}`, `Total ${totalKind}`].flatMap((row) => [
            [`${row} ${date}`, value],
            [`${row} Total`, value],
          ]),
        ),
      );

      const period = december(logs, { site });
      const [hours, minerals, issues, covered] = periodSheets(period);
      const cells = [hours, minerals].flatMap(({ rows: [heads, ...rows] }) =>
        rows.flatMap(([name, kind, ...values]) =>
          values.flatMap((cell, at) =>
            cell && amount(cell) ? [[`${name} ${kind} ${heads[at + 2].date ?? 'Total'}`, amount(cell)]] : [],
          ),
        ),
      );
      expect(summed(cells)).toEqual(expected);
      expect([issues.rows.length - 1, covered.rows.length - 1]).toEqual([daily('Issues').length, dailies.length]);

      // The PDF has each total twice: for the whole period, and shared out over its weeks.
      const printed = periodReport(period).sections.filter(
        ({ heading, table }) => table && /^(Hours|Minerals)/.test(heading),
      );
      const totalsIn = (sections) =>
        summed(
          sections.flatMap(({ table }) =>
            [...table.rows, ...table.totals].map((row) => [`${row[0]} ${row[1]} Total`, Number(row.at(-1))]),
          ),
        );
      // It leaves out a unit's total where that would repeat the only row.
      const keys = Object.keys(expected).filter((key) => key.endsWith(' total'));
      const repeatsRow = (key) =>
        UNITS.some((unit) => key === `total ${UNIT_NAMES[unit]} total`) &&
        keys.filter((other) => other.endsWith(key.slice('total'.length))).length === 2;
      const totals = Object.fromEntries(keys.filter((key) => !repeatsRow(key)).map((key) => [key, expected[key]]));
      expect(totalsIn(printed.filter(({ heading }) => heading.includes('by day')))).toEqual(totals);
      expect(totalsIn(printed.filter(({ heading }) => !heading.includes('by day')))).toEqual(totals);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('namesakes stay two people, and someone renamed stays one', async () => {
  const [john, other, ana] = [person('John Banda'), person('John Banda', { role: 'Fitter' }), person('Ana Ruis')];
  const logs = [
    filed('2026-12-02', { crew: [{ ...ana, name: 'Ana Ruiz' }, other] }),
    filed('2026-12-01', { crew: [john, ana] }),
  ];
  const { Hours, Minerals } = await readBack(december(logs));
  expect(Hours.map((row) => row.slice(0, 6))).toEqual([
    ['Name', 'Role', 'Total', new Date('2026-12-01'), new Date('2026-12-02'), new Date('2026-12-03')],
    ['Ana Ruiz', 'Driller', 16, 8, 8, null],
    ['John Banda (Driller)', 'Driller', 8, 8, null, null],
    ['John Banda (Fitter)', 'Fitter', 8, null, 8, null],
    ['Total', null, 32, 16, 16, null],
  ]);
  expect(Minerals.slice(1).map((row) => row.slice(1, 4))).toEqual([
    ['t', 0.6, 0.3],
    ['m³', 192, 96],
    ['t', 0.6, 0.3],
    ['m³', 192, 96],
  ]);
});

test('a period of years has a column only for each day with a log', () => {
  const [hours] = periodSheets(december([filed('2026-12-02')], { firstDay: '2000-01-01', lastDay: '2999-12-31' }));
  expect(hours.rows[0]).toEqual(['Name', 'Role', 'Total', { date: '2026-12-02' }]);
});

test.each(HOSTILE_TEXTS)('%s stays text in a period’s file name, sheets and page', async (text) => {
  const logs = [
    filed('2026-12-01', { site: text, crew: [person(text)], minerals: [mineral(text, 1)], issues: [issue(text)] }),
  ];
  const period = december(logs, { site: text });
  const { Hours, Minerals, Issues } = await readBack(period);
  expect([Hours[1][0], Minerals[1][0], Issues[1][4]]).toEqual([text, text, text]);
  expect(period.name).toMatch(/^[\w-]+_2026-12-01_to_2026-12-31$/);
  expect(reportPage(periodReport(period), new Map())).not.toContain('<b>bold');
});
