import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { noTotals, type Totals } from './findings';
import { runOnce } from './run';

const RUNS_PER_PROCESS = 100;

async function runHere(firstSeed: number, runs: number, trace: boolean): Promise<Totals> {
  const totals = noTotals();
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    const { faults, serverLost, filesToFollow, findings } = await runOnce(seed, trace ? console.log : undefined);
    totals.runs += 1;
    totals.faults += faults;
    totals.serverLosses += Number(serverLost);
    totals.filesToFollow += filesToFollow;
    for (const { kind, what } of findings) {
      totals[kind] += 1;
      console.log(`seed ${seed}: ${kind}: ${what}`);
    }
    if (findings.length > 0) console.log(`Replay: npm run -s torture -- --seed ${seed} --runs 1 --trace`);
  }
  return totals;
}

async function runInProcesses(firstSeed: number, runs: number, jobs: number): Promise<Totals> {
  const totals = noTotals();
  let handedOut = 0;
  async function work(): Promise<void> {
    while (handedOut < runs) {
      const share = Math.min(RUNS_PER_PROCESS, runs - handedOut);
      const child = fork(__filename, ['--seed', String(firstSeed + handedOut), '--runs', String(share)]);
      handedOut += share;
      let part: Totals | undefined;
      child.on('message', (message: Totals) => (part = message));
      await once(child, 'close');
      if (!part) throw new Error('A process of the simulation crashed');
      for (const key of Object.keys(totals) as (keyof Totals)[]) totals[key] += part[key];
    }
  }
  await Promise.all(Array.from({ length: jobs }, work));
  return totals;
}

function wholeNumber(name: string, text: string, least: number): number {
  if (!/^\d+$/.test(text) || Number(text) < least) throw new Error(`--${name} takes a whole number from ${least} up`);
  return Number(text);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      runs: { type: 'string', default: '100' },
      jobs: { type: 'string', default: String(availableParallelism()) },
      trace: { type: 'boolean', default: false },
    },
  });
  const seed = wholeNumber('seed', values.seed, 0);
  const runs = wholeNumber('runs', values.runs, 1);
  const jobs = wholeNumber('jobs', values.jobs, 1);

  const inOneProcess = runs <= RUNS_PER_PROCESS || values.trace;
  const totals = inOneProcess ? await runHere(seed, runs, values.trace) : await runInProcesses(seed, runs, jobs);
  if (process.send) return void process.send(totals);
  console.log(JSON.stringify(totals));
  process.exitCode = totals.lost + totals.duplicated + totals.stuck + totals.leaked + totals.untrue > 0 ? 1 : 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(2);
});
