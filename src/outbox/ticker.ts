import type { Clock } from '../types/clock';

const TICK_MS = 1_000;

/** Calls `onTick` after `firstMs`, and then every second. */
export class Ticker {
  private dueAt = 0;
  private cancel?: () => void;

  constructor(
    private readonly clock: Clock,
    firstMs: number,
    private readonly onTick: () => void,
  ) {
    this.schedule(firstMs);
  }

  /** Android runs no timers in the background, so other events must be able to move it on. */
  tickIfDue(): void {
    if (this.clock.elapsed() >= this.dueAt) this.tick();
  }

  stop(): void {
    this.cancel?.();
    this.dueAt = Infinity;
  }

  private tick(): void {
    this.schedule(TICK_MS);
    this.onTick();
  }

  private schedule(inMs: number): void {
    this.cancel?.();
    this.dueAt = this.clock.elapsed() + inMs;
    this.cancel = this.clock.after(inMs, () => this.tick());
  }
}
