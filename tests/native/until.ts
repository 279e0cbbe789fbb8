import { setTimeout as pause } from 'node:timers/promises';

/** Retries `check` until it stops throwing, and gives its result. */
export async function until(check) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await check();
    } catch (error) {
      if (tries === 1000) throw error;
      await pause(15);
    }
  }
}
