import { setImmediate as promisesSettled } from 'node:timers/promises';

import type { Clock } from '../src/types/clock';

const START = Date.parse('2027-01-06T06:00:00Z');

type Timer = { at: number; run: () => unknown };

/** Time that passes only when told to. It stands still while a timer's promise is pending, so real I/O takes none. */
export class VirtualClock implements Clock {
  private time = 0;
  private timers: Timer[] = [];

  now(): number {
    return START + Math.round(this.time);
  }

  elapsed(): number {
    return this.time;
  }

  after(delayMs: number, run: () => unknown): () => void {
    const timer = { at: this.time + delayMs, run };
    this.timers.splice(this.timers.findLastIndex((other) => other.at <= timer.at) + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.after(delayMs, resolve));
  }

  async advance(durationMs: number): Promise<void> {
    await this.advanceUntil(() => false, durationMs);
  }

  /** Resolves false if the time ran out first. */
  async advanceUntil(isDone: () => boolean, limitMs: number): Promise<boolean> {
    const end = this.time + limitMs;
    for (await promisesSettled(); !isDone(); await promisesSettled()) {
      const timer = this.timers[0];
      if (!timer || timer.at > end) {
        this.time = end;
        return false;
      }
      this.timers.shift();
      this.time = timer.at;
      await timer.run();
    }
    return true;
  }

  /** Lets time pass until the promise settles. */
  async waitFor<Result>(promise: Promise<Result>, limitMs = 24 * 3_600_000): Promise<Result> {
    let settled = false;
    void Promise.allSettled([promise]).then(() => (settled = true));
    if (!(await this.advanceUntil(() => settled, limitMs))) throw new Error('It never finished.');
    return promise;
  }
}
