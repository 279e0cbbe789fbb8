import { expect, test } from 'vitest';

import { logDifferences } from '../../src/rules/log/logDifferences';

const ana = { name: 'Ana Ruiz', start: '06:00', end: '14:00', breakMinutes: 30 };
const ben = { ...ana, name: 'Ben Osei' };
const load = { mineral: 'Ore', quantity: 5, unit: 't' };
const log = { site: 'North Pit', date: '2027-01-05', shift: 'day', crew: [ana, ben], minerals: [load], issues: [] };

test('the order of rows is no difference', () => {
  expect(logDifferences(log, { ...log, crew: [ben, ana] })).toEqual([]);
});

test('only the lines that differ are shown, a repeated row among them', () => {
  const other = { ...log, crew: [ana, { ...ben, end: '16:00' }], minerals: [load, load], notes: 'Pump serviced' };
  expect(logDifferences(log, other)).toEqual([
    { topic: 'Crew', mine: ['Ben Osei 06:00–14:00, 30 min break'], other: ['Ben Osei 06:00–16:00, 30 min break'] },
    { topic: 'Minerals', mine: [], other: ['Ore 5 t'] },
    { topic: 'Notes', mine: [], other: ['Pump serviced'] },
  ]);
});

test('an Arabic name is set apart from the times beside it', () => {
  const [crew] = logDifferences({ ...log, crew: [{ ...ana, name: 'علي' }] }, log);
  expect(crew.mine).toEqual(['\u2068علي\u2069 06:00–14:00, 30 min break']);
});
