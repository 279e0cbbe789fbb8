import { backUp, suffer } from './losses';
import { loseCorrection } from './lostCorrection';
import type { World } from './world';

const SHARE_OF_RUNS = 0.5;

async function strike(world: World): Promise<void> {
  const { random, phones } = world;
  const blow = random.weighted({ restore: 5, loseCorrection: 4, wipe: 2, loseMedia: 3 });
  if (blow === 'loseCorrection') return loseCorrection(world);
  await suffer(world, blow);

  // The worst moment to free space is before the phone has heard.
  for (const phone of phones) {
    const account = phone.isRunning() && random.chance(0.3) && phone.keeper.account();
    if (account) await world.attempt(phone, account.files.freeDelivered());
  }
}

/** For some runs, a backup and up to three later losses. Gives what to do before each step, by its number. */
export function planLosses({ random }: World, steps: number): Map<number, (world: World) => Promise<void>> {
  if (!random.chance(SHARE_OF_RUNS)) return new Map();
  const backupStep = random.between(0, Math.floor(steps / 2));
  const lossSteps = Array.from({ length: random.pick([1, 1, 2, 3]) }, () => random.between(backupStep + 3, steps - 1));
  return new Map([[backupStep, backUp], ...lossSteps.map((step) => [step, strike] as const)]);
}
