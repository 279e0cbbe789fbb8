import type { Clock } from '../types/clock';
import type { ItemProgress, OutboxItem } from './items';

const MINUTE = 60_000;
const FIRST_BACKOFFS = [MINUTE / 2, 2 * MINUTE, 10 * MINUTE];
const LONGEST_BACKOFF = 30 * MINUTE;

/** The wait that follows that many failed tries. */
export function backoffMs(attempts: number): number {
  return FIRST_BACKOFFS[attempts - 1] ?? LONGEST_BACKOFF;
}

/** On the clock's forward-only counter. `firmUntil` is the server's Retry-After, which nothing cuts short. */
type Wait = { until: number; firmUntil: number; isCutShort?: boolean };

type Schedule = Pick<ItemProgress, 'attempts' | 'nextAttemptAt' | 'retryAfter'>;

/** When each item may be tried again. */
export class Waits {
  private readonly byItem = new Map<string, Wait>();

  constructor(
    private readonly clock: Clock,
    storedItems: readonly OutboxItem[],
  ) {
    for (const { id, attempts, nextAttemptAt, retryAfter } of storedItems) {
      if (!nextAttemptAt) continue;
      const firmMs = retryAfter ? this.leftUntil(retryAfter.until, retryAfter.waitMs) : 0;
      this.set(id, this.leftUntil(nextAttemptAt, backoffMs(attempts)), firmMs);
    }
  }

  /** Starts the wait after a failed try, and gives what to store of it. An early try leaves the running wait as it is. */
  begin(itemId: string, earlierAttempts: number, retryAfterMs = 0): Schedule {
    const leftMs = earlierAttempts > 0 ? (this.byItem.get(itemId)?.until ?? 0) - this.clock.elapsed() : 0;
    const attempts = leftMs > 0 ? earlierAttempts : earlierAttempts + 1;
    this.set(itemId, leftMs > 0 ? leftMs : backoffMs(attempts), retryAfterMs);
    return {
      attempts,
      nextAttemptAt: this.instantIn(this.remainingMs(itemId)),
      retryAfter: retryAfterMs > 0 ? { until: this.instantIn(retryAfterMs), waitMs: retryAfterMs } : undefined,
    };
  }

  set(itemId: string, waitMs: number, firmMs = 0): void {
    const start = this.clock.elapsed();
    this.byItem.set(itemId, { until: start + Math.max(waitMs, firmMs), firmUntil: start + firmMs });
  }

  remainingMs(itemId: string): number {
    const wait = this.byItem.get(itemId);
    return wait ? Math.max(0, (wait.isCutShort ? wait.firmUntil : wait.until) - this.clock.elapsed()) : 0;
  }

  cutShort(): void {
    for (const [itemId, wait] of this.byItem) {
      if (wait.until > this.clock.elapsed()) wait.isCutShort = true;
      else this.byItem.delete(itemId);
    }
  }

  /** More left than the whole wait means that the calendar was put back, so the rest is not known. */
  private leftUntil(instant: string, wholeMs: number): number {
    const leftMs = Date.parse(instant) - this.clock.now();
    return leftMs > wholeMs ? Math.min(wholeMs, LONGEST_BACKOFF) : leftMs;
  }

  private instantIn(ms: number): string {
    return new Date(this.clock.now() + ms).toISOString();
  }
}
