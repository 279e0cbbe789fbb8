import { describe, expect, test } from 'vitest';

import { submittedContent } from '../../src/rules/form/formReview';
import { findPrecedent, startFrom, undoStart } from '../../src/rules/form/lastShift';
import { crewRow, employee, form, issueRow, mineralRow, newId } from './support';

describe('which shift is the last', () => {
  const slot = (text) => {
    const [day, shift, site = ''] = text.split(' ');
    return { date: `2027-01-${day}`, shift, site };
  };

  test.each([
    ['a day supervisor', '04 day North, 05 day North', '06 day', '05 day North', 'day'],
    ['a night supervisor, next morning', '03 night North, 04 night North', '06 day', '04 night North', 'night'],
    ['one who covered a night', '03 day North, 04 night North', '06 day', '03 day North', 'day'],
    [
      'one who covered a night between days',
      '04 day North, 04 night North, 05 day North',
      '06 day',
      '05 day North',
      'day',
    ],
    [
      'one who has moved to nights',
      '02 day North, 03 night North, 04 night North',
      '06 day',
      '04 night North',
      'night',
    ],
    ['the second shift of one day', '05 night North, 06 day North', '06 day', '05 night North', 'night'],
    ['the first night ever', '06 day North', '06 day', '06 day North', 'night'],
    ['every shift, after a night', '05 day North, 05 night North', '06 day', '05 day North', 'day'],
    [
      'every shift, a night next morning',
      '03 night North, 04 day North, 04 night North, 05 day North',
      '06 day',
      '04 night North',
      'night',
    ],
    ['a site that was typed', '04 day South, 05 day North', '06 day south', '04 day South', 'day'],
    ['a new site on the same day', '06 day North', '06 day East', '06 day North', 'day'],
    ['a missed day filed late', '03 day North, 05 day North', '04 day', '03 day North', 'day'],
  ])('%s', (_, logs, fresh, source, shift) => {
    expect(findPrecedent(logs.split(', ').map(slot).reverse(), slot(fresh), false)).toMatchObject({
      source: slot(source),
      shift,
    });
  });

  test('a shift that was chosen is followed', () => {
    const logs = ['05 day North', '04 day North', '01 night North'].map(slot);
    expect(findPrecedent(logs, slot('06 night'), true)).toEqual({ source: logs[2], recent: [logs[2]], shift: 'night' });
  });

  test("the crew is drawn from that site and shift's last five", () => {
    const logs = ['09', '08', '07', '06', '05', '04'].flatMap((day) =>
      ['day North', 'day South'].map((rest) => slot(`${day} ${rest}`)),
    );
    expect(findPrecedent(logs, slot('10 day'), false).recent).toEqual(
      logs.filter(({ site }) => site === 'North').slice(0, 5),
    );
  });

  test('a first log has none', () => expect(findPrecedent([], slot('06 day'), false)).toBeUndefined());
});

describe('starting from it', () => {
  const [ana, kofi, gone] = [employee('Ana'), employee('Kofi'), employee('Gone', { active: false })];
  const last = [
    submittedContent(
      form({
        date: '2027-01-05',
        conditions: 'Wet',
        notes: 'Pump down',
        crew: [ana, kofi, gone].map((person) => crewRow(person)),
        minerals: [mineralRow('Gold', '5'), mineralRow('gold', '2'), mineralRow('Waste', '9', { unit: 'm3' })],
        issues: [issueRow('Guard missing')],
      }),
    ),
  ];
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
    expect(started.crew[0].id).not.toBe(last[0].crew[0].id);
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

describe('the usual crew', () => {
  const people = Object.fromEntries([...'ABCDXYZ'].map((name) => [name, employee(name)]));
  /** "A B7 C6-9": A from 06:00, B from 07:00, and C from 06:00 to 09:00. */
  const filed = (text) => {
    const rows = text.split(' ').map((word) => crewRow(people[word[0]], ...word.slice(1).split('-').filter(Boolean)));
    return submittedContent(form({ crew: rows }));
  };
  const written = ({ name, start, end }) =>
    name +
    (start === '06:00' && end === '14:30' ? '' : `${parseInt(start)}${end === '14:30' ? '' : `-${parseInt(end)}`}`);

  test.each([
    [
      'drops lateness, overtime, absence and an extra hand',
      'A B C D, A B C D, A B C D, A B C D, A7 B6-18 D X',
      'A B C D',
    ],
    ['does so after a single plain day', 'A B C D, A7 B6-18 D X', 'A B C D'],
    ["prefers the crew's times to a first day's lateness", 'A7 B C, A B C', 'A B C'],
    ["keeps someone's own habit", 'A7 B C, A7 B C, A B C', 'A7 B C'],
    ['keeps a habitual split shift', 'A6-9 A15-18 B, A6-9 A15-18 B, A B', 'A6-9 A15-18 B'],
    ['leaves out someone on two logs of five', 'A B, A B, A B, A B X, A B X', 'A B'],
    ['takes in someone on three of five', 'A B, A B, A B X, A B X, A B X', 'A B X'],
    ['is the full crew after a skeleton day', 'A B C D, A B C D, A', 'A B C D'],
    ['follows a rotation at once', 'A B C, A B C, A B C, A B C, X Y Z', 'X Y Z'],
  ])('%s', (_, days, usual) => {
    const recent = days.split(', ').map(filed).reverse();
    const { crew } = startFrom(form(), recent, { shift: 'day', roster: Object.values(people), planned: [], newId });
    expect(crew.map(written).sort()).toEqual(usual.split(' ').sort());
  });
});
