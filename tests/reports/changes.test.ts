import fc from 'fast-check';
import { expect, test } from 'vitest';

import { changesSince } from '../../src/rules/report/changes';
import { SEEDED } from '../rules/support';
import { earlierIssue, file, issue, mineral, person, shiftLog } from '../support/reportSamples';

const linesOf = (earlier, changes) =>
  changesSince(earlier, { ...earlier, ...changes }).map(({ what, was, now }) => [what, was, now]);

test('rows that were added, changed and removed are each named', () => {
  const log = shiftLog({ minerals: [mineral('Gold', 5), mineral('Waste', 96, 'm3')] });
  expect(linesOf(log, { minerals: [{ ...log.minerals[0], quantity: 50 }, mineral('Copper', 2, 'loads')] })).toEqual([
    ['Gold: amount', '5 t', '50 t'],
    ['Copper', 'Not listed', '2 loads'],
    ['Waste', '96 m³', 'Removed'],
  ]);
});

test("an issue's changes are listed field by field, a photo in another's place too", () => {
  const log = shiftLog({ issues: [issue('Guard', { open: true, severity: 'low', attachments: [file()] })] });
  const fixed = { ...log.issues[0], open: false, severity: 'high', actionTaken: 'Bolted on', attachments: [file()] };
  expect(linesOf(log, { issues: [fixed] })).toEqual([
    ['Guard: severity', 'Low', 'High'],
    ['Guard: state', 'Still open', 'Fixed'],
    ['Guard: action taken', 'None', 'Bolted on'],
    ['Guard: files', 'Photo 1 (removed)', 'Photo 1 (new)'],
  ]);
});

test('a fix is a change, and what the site has open meanwhile is not', () => {
  const open = earlierIssue('No guard');
  expect(linesOf(shiftLog(), { earlierIssues: [open] })).toEqual([]);
  const fixed = { ...open, fix: { time: '23:05', actionTaken: 'Bolted on' } };
  expect(linesOf(shiftLog({ earlierIssues: [open] }), { earlierIssues: [fixed] })).toEqual([
    ['No guard', 'Not listed as fixed', 'Fixed · 23:05'],
  ]);
});

test('hours moved from one namesake to another are a change', () => {
  const [driller, fitter] = [person('John Banda'), person('John Banda', { role: 'Fitter', end: '04:30' })];
  const swapped = [
    { ...driller, end: fitter.end },
    { ...fitter, end: driller.end },
  ];
  expect(linesOf(shiftLog({ crew: [driller, fitter] }), { crew: swapped }).map(([what]) => what)).toEqual([
    'John Banda (Driller): hours',
    'John Banda (Fitter): hours',
  ]);
});

test('a change says which namesake it is about, when the other has been removed', () => {
  const [driller, fitter] = [person('John Banda'), person('John Banda', { role: 'Fitter' })];
  const lines = linesOf(shiftLog({ crew: [driller, fitter] }), { crew: [{ ...driller, end: '04:30' }] });
  expect(lines.map(([what]) => what)).toEqual(['John Banda (Driller): hours', 'John Banda (Fitter)', 'Total hours']);
});

test('one word changed in a long text is shown with the words around it', () => {
  const notes = (word) => `${'before '.repeat(500)}${word}${' after'.repeat(500)}`;
  const [[, was, now]] = linesOf(shiftLog({ notes: notes('left') }), { notes: notes('RIGHT') });
  expect(was).toMatch(/^….{60}left.{60}…$/);
  expect(now).toMatch(/^….{60}RIGHT.{60}…$/);
});

test('two lists of minerals show no change exactly when they hold the same rows, whatever their ids and order', () => {
  const rows = fc.array(fc.tuple(fc.constantFrom('Gold', 'Waste'), fc.constantFrom(1, 2)), { maxLength: 3 });
  const logOf = (some) => shiftLog({ minerals: some.map(([name, quantity]) => mineral(name, quantity)) });
  fc.assert(
    fc.property(rows, rows, (before, after) => {
      const areAlike = String([...before].sort()) === String([...after].sort());
      expect(changesSince(logOf(before), logOf(after)).length === 0).toBe(areAlike);
    }),
    SEEDED,
  );
});
