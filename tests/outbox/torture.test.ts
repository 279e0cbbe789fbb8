import { expect, test } from 'vitest';

import { runOnce } from '../../sim/torture/run';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)('seed %i of the simulation loses, doubles, strands and leaks nothing', async (seed) => {
  expect((await runOnce(seed)).findings).toEqual([]);
});

test('a seed replays step for step', async () => {
  const traces: string[][] = [[], []];
  for (const trace of traces) await runOnce(7, (line) => trace.push(line));
  expect(traces[0]!.length).toBeGreaterThan(50);
  expect(traces[1]).toEqual(traces[0]);
});
