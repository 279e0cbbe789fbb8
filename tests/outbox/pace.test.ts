import { expect, test } from 'vitest';

import { Pace } from '../../src/outbox/pace';

test('what the system buffered at the start does not count as speed', () => {
  const pace = new Pace();
  pace.moved(0.2, 50);
  expect(pace.needsMs()).toBeUndefined();
  pace.moved(0.21, 3_650);
  expect(pace.needsMs()).toBe(360_000);
});

test('a file that is all in the buffer takes at least as long as it has so far', () => {
  const pace = new Pace();
  pace.moved(1, 50);
  expect(pace.needsMs(21_000)).toBe(21_000);
});

test('while a deep buffer hides all progress, earlier uploads give the time', () => {
  const pace = new Pace(360_000);
  pace.moved(0.45, 50);
  expect(pace.needsMs(3_000)).toBe(360_000);
});
