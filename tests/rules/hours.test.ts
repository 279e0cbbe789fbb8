import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hoursProblem, overlappingRows, totalHours, workedHours } from '../../src/rules/log/hours';
import { timeAtMinute } from '../../src/rules/values/clockTime';
import { SEEDED } from './support';

const minute = fc.integer({ min: 0, max: 1439 });
const length = fc.integer({ min: 1, max: 1439 });
const span = (from, minutes) => ({ start: timeAtMinute(from), end: timeAtMinute(from + minutes) });

test.each([
  ['22:00', '06:30', 30, 8],
  ['06:00', '18:00', 60, 11],
  ['06:00', '14:07', 0, 8],
  ['06:00', '14:08', 0, 8.25],
  ['23:45', '00:00', 0, 0.25],
  ['06:00', '22:07', 0, 16],
  ['06:00', '23:00', 60, 16],
])('%s to %s less %i minutes is %f hours', (start, end, breakMinutes, hours) => {
  expect(workedHours({ start, end, breakMinutes })).toBe(hours);
  expect(hoursProblem({ start, end, breakMinutes })).toBeUndefined();
});

test.each([
  ['06:00', '22:08', 0, /16.25 hours/],
  ['06:00', '06:00', 0, /same time/],
  ['06:00', '06:07', 0, /above 0/],
  ['06:00', '07:00', 60, /above 0/],
  ['06:00', '07:00', 90, /above 0/],
])('%s to %s less %i minutes is refused', (start, end, breakMinutes, message) => {
  expect(hoursProblem({ start, end, breakMinutes })).toMatch(message);
});

test('a total adds the rounded rows', () => {
  expect(totalHours(Array(3).fill({ start: '06:00', end: '14:07', breakMinutes: 0 }))).toBe(24);
});

test('hours are the nearest quarter to the minutes worked, wherever midnight falls', () => {
  fc.assert(
    fc.property(minute, length, fc.nat(120), (from, minutes, breakMinutes) => {
      const hours = workedHours({ ...span(from, minutes), breakMinutes });
      expect(Number.isInteger(hours * 4)).toBe(true);
      expect(Math.abs(hours * 60 - (minutes - breakMinutes))).toBeLessThan(7.5);
    }),
    SEEDED,
  );
});

test("a person's rows overlap exactly when they share a minute", () => {
  const minutesOf = (from, minutes) => Array.from({ length: minutes }, (_, step) => (from + step) % 1440);
  const short = fc.integer({ min: 1, max: 700 });
  fc.assert(
    fc.property(minute, short, minute, short, (a, aLength, b, bLength) => {
      const first = new Set(minutesOf(a, aLength));
      const shared = minutesOf(b, bLength).some((each) => first.has(each));
      const rows = [span(a, aLength), span(b, bLength)].map((times) => ({ ...times, employeeId: 'ana' }));
      expect(overlappingRows(rows)).toEqual(shared ? [1] : []);
    }),
    SEEDED,
  );
});

test('rows that only touch, and rows of different people, do not overlap', () => {
  expect(
    overlappingRows([
      { employeeId: 'ana', start: '22:00', end: '02:00' },
      { employeeId: 'ana', start: '02:00', end: '06:00' },
      { employeeId: 'kofi', start: '22:00', end: '06:00' },
    ]),
  ).toEqual([]);
});
