import { expect, test } from 'vitest';

import { isYetToBegin, likelyStartDay } from '../../src/rules/form/shiftStart';
import { crewRow, employee } from './support';

test.each([
  ['night', '2027-01-01', 6, '2026-12-31'],
  ['night', '2027-01-01', 11, '2026-12-31'],
  ['night', '2027-01-01', 12, undefined],
  ['night', '2026-12-31', 6, undefined],
  ['day', '2027-01-01', 6, undefined],
])('a %s shift dated %s, at %i on New Year’s Day, may have started on %s', (shift, date, hour, day) => {
  expect(likelyStartDay({ shift, date }, new Date(2027, 0, 1, hour, 59).getTime())).toBe(day);
});

test.each([
  ['night', '2027-01-06', '22:00', '12:30', true],
  ['night', '2027-01-06', undefined, '12:30', true],
  ['night', '2027-01-06', '06:00', '12:30', true],
  ['night', '2027-01-06', '22:00', '22:00', false],
  ['night', '2027-01-06', '00:00', '08:10', false],
  ['night', '2027-01-05', '22:00', '06:10', false],
  ['day', '2027-01-06', '6', '00:20', true],
  ['day', '2027-01-06', '6', '14:40', false],
  ['day', '2027-01-06', undefined, '00:20', false],
  ['day', '2027-12-06', '6', '14:40', true],
  ['other', '2027-01-07', undefined, '23:59', true],
])(
  'a %s shift dated %s with a start of %s, at %s on 6 January, is yet to begin: %s',
  (shift, date, start, time, is) => {
    const crew = start ? [crewRow(employee('Ana'), start)] : [];
    expect(isYetToBegin({ shift, date, crew }, new Date(`2027-01-06T${time}`).getTime())).toBe(is);
  },
);
