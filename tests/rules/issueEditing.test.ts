import { expect, test } from 'vitest';

import { regraded } from '../../src/rules/form/earlierIssues';
import { readIssueRow } from '../../src/rules/form/formRows';
import { blankIssue } from '../../src/rules/form/logForm';

const added = blankIssue(crypto.randomUUID(), new Date(2027, 0, 6, 2, 20).getTime());

test('a new issue has the time on the phone’s clock, and is passed over until something is written', () => {
  expect([added.time, added.open, readIssueRow(added)]).toEqual(['02:20', undefined, { errors: {} }]);
  expect(readIssueRow({ ...added, actionTaken: 'Taped off' }).errors.title).toBe('Title is required');
});

test('an issue’s time is read as it is typed, and may be left empty', () => {
  const read = (time: string) => readIssueRow({ ...added, title: 'Guard', time });
  expect([read('10pm').entry?.time, read(' ').entry?.time, read(' ').errors]).toEqual(['22:00', undefined, {}]);
  expect(read('2560')).toEqual({ errors: { time: 'Not a time. Write it like 06:30 or 2200' } });
});

test('a violation or a High issue is open until the user says otherwise', () => {
  const high = { ...added, ...regraded(added, { severity: 'high' }) };
  expect([high.open, regraded(added, { type: 'safety_violation' }).open]).toEqual([true, true]);
  expect([regraded(high, { type: 'equipment' }).open, regraded(high, { severity: 'low' }).open]).toEqual([
    true,
    undefined,
  ]);
  expect(regraded({ ...high, openByGrading: undefined }, { severity: 'low' })).toEqual({ severity: 'low' });
});
