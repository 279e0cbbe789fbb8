import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';

import { copiedWeek, effectOfSetting } from '../../src/rules/people/rota';
import { daysOfWeek, leaversHours, mondayOf, readShiftTimes, weekLookup } from '../../src/rules/people/schedule';

const [ana, ben] = [randomUUID(), randomUUID()];
const week = daysOfWeek('2027-01-04');
const worked = (employeeId, start, end, breakMinutes = 0) => ({ employeeId, start, end, breakMinutes });

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('%s is in the week of Monday %s', (day, monday) => {
  expect(mondayOf(day)).toBe(monday);
});

test.each(['America/Los_Angeles', 'Pacific/Tongatapu', 'Europe/London'])(
  'a week in which clocks change has its seven days in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(daysOfWeek(mondayOf('2027-03-14'))).toEqual(
      ['08', '09', '10', '11', '12', '13', '14'].map((day) => `2027-03-${day}`),
    );
    expect(daysOfWeek(mondayOf('2027-10-31')).at(-1)).toBe('2027-10-31');
  },
);

test('a night shift counts wholly on the day it started, planned with its break and worked without', () => {
  const weekOf = weekLookup(
    week,
    [{ employeeId: ana, date: '2027-01-10', start: '22:00', end: '06:30' }],
    [
      { date: '2027-01-10', crew: [worked(ana, '22:00', '06:30', 30)] },
      { date: '2027-01-03', crew: [worked(ana, '22:00', '06:30', 30)] },
    ],
  );
  expect(weekOf(ana).days.map((day) => day.actualHours)).toEqual([0, 0, 0, 0, 0, 0, 8]);
  expect(weekOf(ana)).toMatchObject({ plannedHours: 8.5, actualHours: 8 });
});

test('split shifts and second sites add up, each person apart', () => {
  const weekOf = weekLookup(
    week,
    [],
    [
      {
        date: '2027-01-05',
        crew: [worked(ana, '06:00', '08:07'), worked(ana, '10:00', '12:07'), worked(ben, '06:00', '07:00')],
      },
      { date: '2027-01-05', crew: [worked(ana, '14:00', '15:15')] },
    ],
  );
  expect([ana, ben, randomUUID()].map((id) => weekOf(id).actualHours)).toEqual([5.25, 1, 0]);
});

const typed = (start, end, site = '') => readShiftTimes({ start, end, site });

test('a shift is read as people type it', () => {
  expect(typed('10pm', '630', '  North   Pit ').entry).toMatchObject({
    start: '22:00',
    end: '06:30',
    site: 'North Pit',
  });
  expect(typed('6', '14', ' ').entry.site).toBeUndefined();
});

test.each([
  ['', '14', '', 'start'],
  ['6', '25:00', '', 'end'],
  ['6', '0600', '', 'hours'],
  ['6', '23', '', 'hours'],
  ['6', '14', 'x'.repeat(81), 'site'],
])('%j to %j is refused, naming the field', (start, end, site, field) => {
  const { entry, errors } = typed(start, end, site);
  expect(entry).toBeUndefined();
  expect(Object.keys(errors).filter((key) => errors[key])).toEqual([field]);
});

test('a five-minute shift is called too short, with no word of a break', () => {
  expect(typed('6', '605').errors.hours).toBe('That is too short for a shift. Check the start and the end');
});

const plan = (employeeId, day, start, end) => ({ employeeId, date: `2027-01-${day}`, start, end });

test('a night that runs into the next day’s shift flags both, also from the week before', () => {
  const weekOf = weekLookup(
    week,
    [
      plan(ana, '03', '22:00', '06:30'),
      plan(ana, '04', '06:00', '14:00'),
      plan(ana, '06', '22:00', '06:00'),
      plan(ana, '07', '06:00', '14:00'),
      plan(ben, '04', '22:00', '08:00'),
      plan(ben, '05', '07:00', '15:00'),
    ],
    [],
  );
  const flagged = (id) => weekOf(id).days.flatMap((day) => (day.overlaps ? day.date.slice(-2) : []));
  expect([flagged(ana), flagged(ben)]).toEqual([['04'], ['04', '05']]);
});

test('setting shifts names those that it changes, and judges overlaps by what will stand', () => {
  const planned = [
    plan(ana, '04', '22:00', '07:00'),
    plan(ana, '05', '06:00', '14:00'),
    plan(ben, '04', '22:00', '07:00'),
  ];
  const shifts = [
    plan(ana, '04', '06:00', '14:00'),
    plan(ana, '05', '06:00', '14:00'),
    plan(ben, '05', '06:00', '14:00'),
  ];
  expect(effectOfSetting(shifts, planned)).toEqual({ replaced: [planned[0]], overlapping: [shifts[2]] });
});

const roster = [
  { id: ana, name: 'Ana', active: true },
  { id: ben, name: 'Ben', active: false },
];

test('copying last week fills only the empty days of active people', () => {
  const lastWeek = [
    plan(ana, '04', '06:00', '14:00'),
    plan(ana, '05', '06:00', '14:00'),
    plan(ben, '04', '06:00', '14:00'),
  ];
  expect(copiedWeek(lastWeek, [plan(ana, '12', '22:00', '06:00')], roster)).toEqual({
    copies: [plan(ana, '11', '06:00', '14:00')],
    kept: 1,
  });
});

test('someone who has left keeps their worked hours and their past plans in the week', () => {
  const logs = [{ date: '2027-01-04', crew: [ana, ben, randomUUID()].map((id) => worked(id, '06:00', '14:30')) }];
  const weekOf = weekLookup(week, [plan(ben, '04', '06:00', '14:00'), plan(ben, '08', '06:00', '14:00')], logs);
  expect(leaversHours(weekOf, roster, logs, '2027-01-06')).toEqual({ plannedHours: 8, actualHours: 17 });
});
