import { describe, expect, test } from 'vitest';

import { findPrecedent, startFrom, undoStart, likelyStartDay } from '../../src/rules/form/lastShift';
import { crewRow, employee, form, issueRow, mineralRow, newId } from './support';

describe('which shift is the last', () => {
  const slot = (text) => {
    const [day, shift, site = ''] = text.split(' ');
    return { date: `2027-01-${day}`, shift, site };
  };

  test.each([
    ['a day supervisor', '04 day North, 05 day North', '06 day', '05 day North', 'day'],
    ['a night supervisor, next morning', '03 night North, 04 night North', '06 day', '04 night North', 'night'],
    ['one who has just moved to nights', '03 day North, 04 night North', '06 day', '04 night North', 'night'],
    ['the second shift of one day', '05 night North, 06 day North', '06 day', '05 night North', 'night'],
    ['the first night ever', '06 day North', '06 day', '06 day North', 'night'],
    ['every shift, after a night', '05 day North, 05 night North', '06 day', '05 day North', 'day'],
    ['every shift, a night next morning', '04 night North, 05 day North', '06 day', '04 night North', 'night'],
    ['a site that was typed', '04 day South, 05 day North', '06 day south', '04 day South', 'day'],
    ['a new site on the same day', '06 day North', '06 day East', '06 day North', 'day'],
    ['a missed day filed late', '03 day North, 05 day North', '04 day', '03 day North', 'day'],
  ])('%s', (_, logs, fresh, source, shift) => {
    expect(findPrecedent(logs.split(', ').map(slot), slot(fresh), false)).toEqual({ source: slot(source), shift });
  });

  test('a shift that was chosen is followed', () => {
    const logs = ['01 night North', '04 day North', '05 day North'].map(slot);
    expect(findPrecedent(logs, slot('06 night'), true)).toEqual({ source: logs[0], shift: 'night' });
  });

  test('a first log has none', () => expect(findPrecedent([], slot('06 day'), false)).toBeUndefined());
});

describe('starting from it', () => {
  const [ana, kofi, gone] = [employee('Ana'), employee('Kofi'), employee('Gone', { active: false })];
  const last = form({
    date: '2027-01-05',
    conditions: 'Wet',
    notes: 'Pump down',
    crew: [ana, kofi, gone].map((person) => crewRow(person)),
    minerals: [mineralRow('Gold', '5'), mineralRow('gold', '2'), mineralRow('Waste', '9', { unit: 'm3' })],
    issues: [issueRow('Guard missing')],
  });
  const around = { shift: 'day', roster: [{ ...ana, name: 'Ana Ruiz' }, kofi, gone], planned: [], newId };

  test('takes the site, active crew and mineral names, and nothing else', () => {
    const started = startFrom(form({ site: '' }), last, around);
    expect(started).toMatchObject({
      date: '2027-01-06',
      site: 'North Decline',
      conditions: '',
      notes: '',
      crew: [
        { name: 'Ana Ruiz', start: '06:00', end: '14:30', breakMinutes: '30' },
        { name: 'Kofi', start: '06:00' },
      ],
      minerals: [
        { mineral: 'Gold', quantity: '', unit: 't', carried: true },
        { mineral: 'Waste', quantity: '', unit: 'm3', carried: true },
      ],
      issues: [],
    });
    expect(started.crew[0].id).not.toBe(last.crew[0].id);
  });

  test('keeps all that was typed', () => {
    const typed = form({ site: 'East', notes: 'n', crew: [crewRow(kofi, '9')], minerals: [mineralRow('GOLD', '1')] });
    expect(startFrom(typed, last, around)).toMatchObject({
      site: 'East',
      notes: 'n',
      crew: [typed.crew[0], { name: 'Ana Ruiz' }],
      minerals: [typed.minerals[0], { mineral: 'Waste' }],
    });
  });

  test('can be undone, but for what was typed since', () => {
    const before = form({ site: '' });
    const started = startFrom(before, last, around);
    const minerals = [{ ...started.minerals[0], quantity: '4' }, started.minerals[1]];
    expect(undoStart({ ...started, minerals }, before, started)).toEqual({ ...before, minerals: [minerals[0]] });
  });

  test("never puts a day's times on a night", () => {
    const planned = [{ employeeId: kofi.id, start: '22:00', end: '06:00' }];
    expect(startFrom(form(), last, { ...around, shift: 'night', planned }).crew).toMatchObject([
      { start: '', end: '' },
      { start: '22:00', end: '06:00' },
    ]);
  });
});

test.each([
  ['night', '2027-01-01', 6, '2026-12-31'],
  ['night', '2027-01-01', 11, '2026-12-31'],
  ['night', '2027-01-01', 12, undefined],
  ['night', '2026-12-31', 6, undefined],
  ['day', '2027-01-01', 6, undefined],
])('a %s shift dated %s, at %i on New Year’s Day, may have started on %s', (shift, date, hour, day) => {
  expect(likelyStartDay({ shift, date }, new Date(2027, 0, 1, hour, 59).getTime())).toBe(day);
});
