import type { Clock } from '../../../types/clock';

/** At most one timer for each log that has unsaved edits. */
export class AutosaveTimers {
  private readonly cancels = new Map<string, () => void>();

  constructor(
    private readonly clock: Clock,
    private readonly onDue: (logId: string) => void,
  ) {}

  /** Not put off by further edits, or steady typing would never be saved. */
  start(logId: string, delayMs: number): void {
    if (this.cancels.has(logId)) return;
    this.cancels.set(
      logId,
      this.clock.after(delayMs, () => this.onDue(logId)),
    );
  }

  cancel(logId: string): void {
    this.cancels.get(logId)?.();
    this.cancels.delete(logId);
  }

  cancelAll(): void {
    for (const logId of [...this.cancels.keys()]) this.cancel(logId);
  }
}
