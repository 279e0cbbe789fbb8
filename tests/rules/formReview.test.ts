import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formFigures } from '../../src/rules/form/formFigures';
import { draftLogOf, reviewForm } from '../../src/rules/form/formReview';
import { formFromLog } from '../../src/rules/form/logForm';
import { EMPTY_LOG_MESSAGE, logSchema, OVERLAP_MESSAGE } from '../../src/rules/log/dailyLog';
import { crewRow, employee, form, issueRow, mineralRow, newId, SEEDED } from './support';

const ana = employee('Ana Ruiz');
const photo = () => ({ id: newId(), kind: 'photo', sizeBytes: 10 });
const places = (typed) => reviewForm(typed).problems.map(({ section, field }) => `${section}.${field}`);

test('what is typed becomes a clean log', () => {
  const { content, problems } = reviewForm(
    form({
      site: ' North  Decline ',
      crew: [crewRow(ana, '10pm', '630', '')],
      minerals: [mineralRow('Gold ', '1.250,5')],
    }),
  );
  expect(problems).toEqual([]);
  expect(content).toMatchObject({
    site: 'North Decline',
    crew: [{ start: '22:00', end: '06:30', breakMinutes: 0 }],
    minerals: [{ mineral: 'Gold', quantity: 1250.5 }],
  });
});

test('each problem names its section and field', () => {
  const typed = form({
    site: ' ',
    crew: [crewRow(ana, '25', '', 'x'), crewRow(employee('Kofi'), '06:00', '23:00')],
    minerals: [mineralRow('Gold', '0'), mineralRow('', '5')],
    issues: [issueRow('', { attachments: [photo()] })],
  });
  expect(places(typed)).toEqual([
    'details.site',
    'crew.start',
    'crew.end',
    'crew.breakMinutes',
    'crew.hours',
    'minerals.quantity',
    'minerals.mineral',
    'issues.title',
  ]);
});

test('blank rows and carried-over prompts are not entries', () => {
  const typed = form({
    minerals: [mineralRow('', ''), mineralRow('Gold', '', { carried: true })],
    issues: [issueRow(' ', { type: 'safety_violation' })],
  });
  expect(reviewForm(typed).problems.map((problem) => problem.message)).toEqual([EMPTY_LOG_MESSAGE]);
  expect(formFigures(typed)).toEqual({ people: 0, hours: 0, minerals: 0, issues: 0, violations: 0, highIssues: 0 });
});

test('a mineral that was named by hand needs its quantity', () => {
  expect(places(form({ minerals: [mineralRow('Gold', '')] }))).toEqual(['minerals.quantity']);
});

test('a split shift is one person, and may not overlap', () => {
  const crew = [crewRow(ana, '06:00', '10:00', ''), crewRow(ana, '14:00', '18:00', '')];
  expect(formFigures(form({ crew }))).toMatchObject({ people: 1, hours: 8 });

  const overlapping = crewRow(ana, '09:00', '11:00', '');
  expect(reviewForm(form({ crew: [...crew, overlapping] })).problems).toEqual([
    { section: 'crew', rowId: overlapping.id, field: 'hours', message: OVERLAP_MESSAGE },
  ]);
});

test('a quantity of 0 is in no total, and only safety violations count as violations', () => {
  const typed = form({
    minerals: [mineralRow('Gold', '0'), mineralRow('Coal', '3')],
    issues: [issueRow('Guard', { type: 'safety_violation' }), issueRow('Pump', { type: 'equipment' })],
  });
  expect(formFigures(typed)).toMatchObject({ minerals: 1, issues: 2, violations: 1 });
});

test('a log takes 200 minerals and no more', () => {
  const withMinerals = (count) => form({ minerals: Array.from({ length: count }, () => mineralRow('Coal', '1')) });
  expect(reviewForm(withMinerals(200)).problems).toEqual([]);
  expect(reviewForm(withMinerals(201)).problems[0].message).toMatch(/at most 200/);
});

test('a draft keeps untitled evidence and counts the rows that it leaves out', () => {
  const typed = form({ crew: [crewRow(ana, '', '')], issues: [issueRow('', { attachments: [photo()] })] });
  expect(draftLogOf(typed, { id: newId(), revision: 1 })).toMatchObject({
    crew: [],
    issues: [{ title: 'Untitled issue' }],
    unfinishedRows: 1,
  });
});

test('what the editor accepts, the server accepts, and it opens again as the same log', () => {
  const rows = (...parts) => fc.array(fc.tuple(...parts), { maxLength: 2 });
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 12 }),
    fc.constantFrom('Gold', '=1+1', 'x'.repeat(61)),
  );
  const time = fc.constantFrom('6', '630', '14.30', '10pm', '24:00', '2', '');
  const quantity = fc.constantFrom('1,5', '1.250', '0.001', '1 250,5', '0', '');
  let accepted = 0;
  fc.assert(
    fc.property(text, rows(time, time), rows(text, quantity), rows(text), (site, crew, minerals, issues) => {
      const { content, problems } = reviewForm(
        form({
          site,
          crew: crew.map(([start, end]) => crewRow(ana, start, end)),
          minerals: minerals.map(([name, amount]) => mineralRow(name, amount)),
          issues: issues.map(([title]) => issueRow(title)),
        }),
      );
      if (problems.length > 0) return;
      accepted++;
      const log = logSchema.parse({ ...content, id: newId(), revision: 1, submittedAt: '2027-01-06T18:00:00Z' });
      expect(reviewForm(formFromLog(log, ','))).toEqual({ content, problems: [] });
    }),
    SEEDED,
  );
  expect(accepted).toBeGreaterThan(30);
});
