import { expect, test } from 'vitest';

import { fingerprintOf, joinLineages, LONGEST_LINEAGE } from '../../src/rules/log/lineage';
import held from '../fixtures/server-data.json';

const { log } = held.superseded;

test('the fingerprint of a stored log never changes', () => {
  expect(fingerprintOf(log)).toBe('61243222046c');
});

test('it passes over what the server adds and what later versions of the app added, and nothing else', () => {
  const crew = log.crew.map((entry) => ({ ...entry, hours: 8 }));
  expect(fingerprintOf({ ...log, crew, filedBy: 'Ana', ancestors: ['x'] })).toBe(fingerprintOf(log));
  const changes = [{ notes: 'Other' }, { revision: 9 }, { submittedAt: '2020-01-01T00:00:00.000Z' }, { issues: [] }];
  expect(new Set([{}, ...changes].map((change) => fingerprintOf({ ...log, ...change }))).size).toBe(5);
});

test('joined lineages keep the newest of each within the limit', () => {
  const long = (name: string) => Array.from({ length: 100 }, (_, place) => `${name}${place}`);
  const joined = joinLineages(long('a'), long('b'), ['a0']);
  expect([joined.length, joined.slice(0, 4)]).toEqual([LONGEST_LINEAGE, ['a0', 'b0', 'a1', 'b1']]);
});
