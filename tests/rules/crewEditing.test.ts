import { expect, test } from 'vitest';

import { addCrew, setTimesForAll, stepTime, tidyTime, usualTimes } from '../../src/rules/form/crewEditing';
import { changeRow, withoutRow, withRow } from '../../src/rules/form/rowEditing';
import { crewRow, employee, form, newId } from './support';

const [ana, kofi, mei] = ['Ana', 'Kofi', 'Mei'].map((name) => employee(name));
const noPlan = [];
const lines = (crew) => crew.map((row) => `${row.name} ${row.start}-${row.end}/${row.breakMinutes}`);

test('new rows take their times from the schedule, else from most of the crew', () => {
  const planned = [{ employeeId: mei.id, start: '08:00', end: '16:00' }];
  expect(lines(addCrew(form({ crew: [crewRow(ana)] }), [mei, kofi], planned, newId))).toEqual([
    'Ana 06:00-14:30/30',
    'Mei 08:00-16:00/30',
    'Kofi 06:00-14:30/30',
  ]);
});

test("someone added below a late row gets the crew's times", () => {
  const crew = [crewRow(ana), crewRow(kofi), crewRow(employee('Late'), '09:15')];
  expect(lines(addCrew(form({ crew }), [mei], noPlan, newId)).at(-1)).toBe('Mei 06:00-14:30/30');
});

test.each([
  ['day', '22:00', '06:00', undefined, '06:00-14:30'],
  ['night', '07:00', '15:00', undefined, '06:00-14:30'],
  ['day', '07:00', '15:00', 'South Pit', '06:00-14:30'],
  ['day', '07:00', '15:00', 'north decline', '07:00-15:00'],
  ['night', '18:00', '06:00', undefined, '18:00-06:00'],
  ['day', '14:00', '22:00', undefined, '14:00-22:00'],
  ['other', '22:00', '06:00', undefined, '22:00-06:00'],
])('on a %s log, someone planned for %s to %s at %s gets %s', (shift, start, end, site, times) => {
  const planned = [{ employeeId: mei.id, start, end, site }];
  expect(lines(addCrew(form({ shift, crew: [crewRow(ana)] }), [mei], planned, newId))[1]).toBe(`Mei ${times}/30`);
});

test('with neither, no times are made up', () => {
  expect(lines(addCrew(form(), [ana], noPlan, newId))).toEqual(['Ana -/']);
});

test("a second row goes empty beneath the person's first, and is not copied by the next person", () => {
  expect(
    lines(addCrew(form({ crew: [crewRow(kofi), crewRow(ana, '07:00')] }), [kofi, ana, mei], noPlan, newId)),
  ).toEqual(['Kofi 06:00-14:30/30', 'Kofi -/', 'Ana 07:00-14:30/30', 'Ana -/', 'Mei 06:00-14:30/30']);
});

test('setting times for all leaves split shifts alone', () => {
  const crew = [crewRow(ana, '06:00', '09:00'), crewRow(ana, '15:00', '18:00'), crewRow(kofi, '', '')];
  expect(lines(setTimesForAll(crew, { start: '10pm', end: '630', breakMinutes: '1h' }))).toEqual([
    'Ana 06:00-09:00/30',
    'Ana 15:00-18:00/30',
    'Kofi 22:00-06:30/60',
  ]);
});

test('the usual times are those of most rows', () => {
  const crew = [crewRow(ana, '07:00'), crewRow(kofi, '6'), crewRow(mei, '0600')];
  expect(usualTimes(crew)).toEqual({ start: '06:00', end: '14:30', breakMinutes: '30' });
});

test.each([
  ['start', '630', 1, '06:45'],
  ['start', '00:00', -1, '23:45'],
  ['end', '23:50', 1, '00:05'],
  ['end', '', 1, undefined],
  ['end', 'late', 1, undefined],
  ['breakMinutes', '', 1, '15'],
  ['breakMinutes', '10', -1, '0'],
  ['breakMinutes', '0', -1, undefined],
])('%s %j stepped by %i is %j', (field, typed, direction, stepped) => {
  expect(stepTime(field, typed, direction)).toBe(stepped);
});

test('tidying keeps what cannot be read', () => expect(tidyTime('start', '6:7')).toBe('6:7'));

test('a removed row returns to its place, once', () => {
  const before = form({ crew: [ana, kofi, mei].map((person) => crewRow(person)) });
  const row = before.crew[1];
  const restored = withRow(withoutRow(before, 'crew', row.id), 'crew', row, 1);
  expect(withRow(restored, 'crew', row, 1)).toEqual(before);
});

test('changing a row leaves the others the same objects', () => {
  const before = form({ crew: [crewRow(ana), crewRow(kofi)] });
  const after = changeRow(before, 'crew', before.crew[0].id, { start: '7' });
  expect(after.crew[0].start).toBe('7');
  expect(after.crew[1]).toBe(before.crew[1]);
});
