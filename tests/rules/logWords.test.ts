import { expect, test } from 'vitest';

import { Random } from '../../sim/random';
import { sampleForm, sampleIssue } from '../../sim/sampleForms';
import { logWords, wordsMatcher } from '../../src/rules/search/logWords';

const random = new Random(1);
const form = sampleForm(random, 0, 1);
const earlier = {
  ...sampleIssue(random),
  logId: random.uuid(),
  site: form.site,
  date: '2026-12-01',
  shift: 'day',
} as const;
const words = logWords({
  ...form,
  site: 'Level 1240 Øst',
  date: '2027-03-02',
  shift: 'night',
  conditions: 'Fog',
  notes: 'Pump,\nLHD07 tripped 坑道渗水',
  crew: [{ ...form.crew[0], name: 'José O’Neill' }],
  issues: [{ ...sampleIssue(random), title: 'Guard', description: 'Tail pulley', actionTaken: 'Barricaded' }],
  earlierIssues: [
    { ...earlier, title: 'Rockfall' },
    { ...earlier, title: 'Brakes', fix: { actionTaken: 'Relined' } },
  ],
});

test.each([
  ...['jose', 'JOSÉ', "o'neill, jose", 'oneill', 'ost', '1240', 'copper', 'pump trip', 'lhd07', '渗水', 'fog'],
  ...['guard', 'pulley', 'barricade', 'brakes relined', 'night march', '2 march 2027', '02 mar'],
])('a log is found by "%s"', (typed) => {
  expect(wordsMatcher(typed)?.(words)).toBe(true);
});

test.each(['jose gold', '20 march', '12', 'rockfall', '.*', '('])('a log is not found by "%s"', (typed) => {
  expect(wordsMatcher(typed)?.(words)).toBe(false);
});

test('spaces alone are no search', () => {
  expect(wordsMatcher(' , ')).toBeUndefined();
});

test.each(['guard. ', '"guard"', '“Guard missing”', '(guard)', 'guard?'])(
  '%s finds the word without its punctuation',
  (typed) => {
    expect(wordsMatcher(typed)('guard missing')).toBe(true);
    expect(wordsMatcher(typed)('belt torn')).toBe(false);
  },
);
