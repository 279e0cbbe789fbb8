import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../types/clock';
import type { HeldBy } from './items';
import { isOffline, type RunnerStatus } from './runnerStatus';

/** One break may be a blip in a steady link. */
const BREAKS_TO_JUDGE_BY = 2;
const BREAKS_REMEMBERED = 3;
/** Windows vary, and so does a speed that is measured in a few seconds. */
const MARGIN = 1.5;

export function withBreak(breaksMs: readonly number[], lastedMs: number): number[] {
  return [...breaksMs, Math.round(lastedMs)].slice(-BREAKS_REMEMBERED);
}

/** Judges whether a slow file has a chance on this connection, by how long its last tries lasted. */
export class SignalWindows {
  private openSince: number;
  private insisting = 0;

  constructor(
    private readonly clock: Clock,
    status: StoreApi<RunnerStatus>,
  ) {
    this.openSince = clock.elapsed();
    status.subscribe((_now, before) => {
      if (isOffline(before)) this.openSince = clock.elapsed();
    });
  }

  /** Every file has a chance until `sending` ends. */
  async insistDuring(sending: Promise<void>): Promise<void> {
    this.insisting += 1;
    await sending;
    this.insisting -= 1;
  }

  /** How much longer this connection must last before the file is worth a full try. 0 if it is now. */
  hopelessForMs({ needsMs = 0, breaksMs }: HeldBy): number {
    const reachMs = MARGIN * Math.max(...breaksMs);
    if (this.insisting > 0 || breaksMs.length < BREAKS_TO_JUDGE_BY || needsMs <= reachMs) return 0;
    return Math.max(0, this.openSince + reachMs - this.clock.elapsed());
  }
}
