import type { Clock } from '../types/clock';
import type { OutboxItem } from './items';

const MINUTE = 60_000;
const FIRST_BACKOFFS = [MINUTE / 2, 2 * MINUTE, 10 * MINUTE];
const LONGEST_BACKOFF = 30 * MINUTE;

/** Measured on the clock's forward-only counter. `firmUntil` is the server's Retry-After, which nothing cuts short. */
type Wait = { until: number; firmUntil: number };

/** When each item may be tried again. */
export class Waits {
  private readonly byItem = new Map<string, Wait>();

  /** Opening the app tries at once, so only a Retry-After outlives a restart. */
  constructor(
    private readonly clock: Clock,
    storedItems: readonly OutboxItem[],
  ) {
    for (const { id, delay, nextAttemptAt } of storedItems) {
      if (delay !== 'rate_limited' || !nextAttemptAt) continue;
      const until = clock.elapsed() + Math.min(Date.parse(nextAttemptAt) - clock.now(), LONGEST_BACKOFF);
      this.byItem.set(id, { until, firmUntil: until });
    }
  }

  /** Starts the wait that follows that many failed tries, and gives its length. */
  begin(itemId: string, attempts: number, retryAfterMs = 0): number {
    const waitMs = Math.max(FIRST_BACKOFFS[attempts - 1] ?? LONGEST_BACKOFF, retryAfterMs);
    const start = this.clock.elapsed();
    this.byItem.set(itemId, { until: start + waitMs, firmUntil: start + retryAfterMs });
    return waitMs;
  }

  remainingMs(itemId: string): number {
    const wait = this.byItem.get(itemId);
    return wait ? Math.max(0, wait.until - this.clock.elapsed()) : 0;
  }

  cutShort(): void {
    for (const [itemId, wait] of this.byItem) {
      if (wait.firmUntil > this.clock.elapsed()) wait.until = wait.firmUntil;
      else this.byItem.delete(itemId);
    }
  }
}
