import { expect, test } from 'vitest';

import { crewClashes, oddEntries } from '../../src/rules/form/crewChecks';
import { logsBefore } from '../../src/rules/form/lastShift';
import { crewChanges } from '../../src/rules/form/usualCrew';

const clock = (hour) => `${hour.padStart(2, '0')}:00`;

/** "Ana 6-14" */
function entry(text) {
  const [name, start, end] = text.split(/[ -]/);
  return { id: text, employeeId: name, name, start: clock(start), end: clock(end), breakMinutes: 0 };
}

/** "6 day: Ana 6-14, Kofi 6-14" */
function log(text) {
  const [when, crew] = text.split(': ');
  const [day, shift] = when.split(' ');
  return { date: `2027-01-0${day}`, shift, crew: crew.split(', ').map(entry) };
}

test.each([
  ['Ana 6-14, Kofi 6-14, Mei 6-14', []],
  ['Ana 7-14, Kofi 6-14, Mei 6-14, Olga 6-18', ['Ana', 'Olga']],
  ['Ana 7-14, Kofi 6-14', []],
])('of %s, %j differ from the crew', (crew, names) => {
  expect(oddEntries(crew.split(', ').map(entry)).odd.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['6 day: Ana 6-18, Kofi 6-18', ['6 day: Ana 6-18'], ['Ana twice']],
  ['6 day: Ana 5-13', ['5 night: Ana 22-6'], ['Ana twice']],
  ['6 day: Ana 5-13', ['5 night: Kofi 22-6, Ana 1-6'], ['Ana twice']],
  ['5 night: Ana 22-7', ['6 day: Ana 6-14'], ['Ana twice']],
  ['6 day: Ana 6-14', ['5 night: Ana 22-6'], []],
  ['6 day: Ana 6-18', ['5 night: Ana 22-6'], ['Ana 20']],
  ['6 day: Ana 4-13, Ana 14-23', [], ['Ana 18']],
  ['6 night: Ana 18-6', ['6 day: Ana 6-18'], ['Ana 24']],
  ['6 night: Ana 19-7', ['6 day: Ana 6-18'], ['Ana 23']],
  ['6 day: Ana 7-19', ['5 night: Ana 18-6'], ['Ana 23']],
  ['6 day: Ana 5-17', ['5 day: Ana 6-18'], []],
  ['6 day: Ana 6-18', ['5 day: Ana 6-18', '7 day: Ana 6-18'], []],
  ['6 day: Ana 6-10', ['6 day: Ana 10-14'], []],
  ['7 night: Ana 22-6', ['6 day: Ana 6-18', '6 night: Ana 18-4'], []],
])('%s beside %j warns of %j', (own, others, warnings) => {
  const { doubled, overworked } = crewClashes(log(own), others.map(log));
  expect([
    ...doubled.flatMap(({ people }) => people.map(({ name }) => `${name} twice`)),
    ...overworked.map(({ person, hours }) => `${person.name} ${hours}`),
  ]).toEqual(warnings);
});

test.each([
  ['Ana Kofi Mei', 'Mei Kofi Ana', '', ''],
  ['Ana Kofi Kofi Olga', 'Ana Kofi Mei', 'Olga', 'Mei'],
  ['', 'Ana Kofi', '', 'Ana Kofi'],
  ['Olga Yusuf Ines Ana', 'Ana Kofi Mei', '', ''],
  ['Ana Kofi', '', '', ''],
])('"%s" against the usual "%s" has "%s" extra and "%s" absent', (crew, usual, extra, absent) => {
  const people = (text) => text.split(' ').filter(Boolean);
  expect(crewChanges(people(crew), new Set(people(usual)))).toEqual({
    extra: new Set(people(extra)),
    absent: people(absent),
  });
});

test('a crew is compared only with earlier logs of its own site and shift', () => {
  const filed = [7, 5, 4].map((day) => ({ date: `2027-01-0${day}`, site: 'North Decline', shift: 'day' }));
  const slot = { date: '2027-01-06', site: 'north  decline', shift: 'day' };
  expect(logsBefore(filed, slot)).toEqual(filed.slice(1));
  expect(logsBefore(filed, { ...slot, shift: 'night' })).toEqual([]);
  expect(logsBefore(filed, { ...slot, site: 'East Pit' })).toEqual([]);
});
