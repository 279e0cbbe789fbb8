import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../types/clock';
import type { HeldBy, OutboxItem } from './items';
import type { ItemFile, OutboxStorage } from './ports';
import { isOffline, type RunnerStatus } from './runnerStatus';
import { steppedAside } from './sendingOrder';

/** One break may be a blip in a steady link. */
const BREAKS_TO_JUDGE_BY = 2;
/** Windows of signal vary, and so does a speed that is measured in a few seconds. */
const MARGIN = 1.5;

/** Notes which clips are slow, and judges their chance on this connection by how long their last tries lasted. */
export class SlowClips {
  private connectedSince: number;
  private insisting = 0;

  constructor(
    private readonly clock: Clock,
    private readonly storage: OutboxStorage,
    status: StoreApi<RunnerStatus>,
  ) {
    this.connectedSince = clock.elapsed();
    status.subscribe((_now, before) => {
      if (isOffline(before)) this.connectedSince = clock.elapsed();
    });
  }

  /** Every clip has a chance until `sending` ends. */
  async insistDuring(sending: Promise<void>): Promise<void> {
    this.insisting += 1;
    await sending;
    this.insisting -= 1;
  }

  /** Has the item step aside. Stored now, because an app that is killed mid-video records nothing afterwards. */
  note(item: OutboxItem, { attachment }: ItemFile, needsMs: number): HeldBy {
    const noted = this.storage.items().find(({ id }) => id === item.id) ?? item;
    const heldBy = { attachmentId: attachment.id, needsMs, breaksMs: noted.heldBy?.breaksMs ?? [] };
    const setbacks = steppedAside(item);
    const isNews =
      noted.setbacks < setbacks ||
      noted.heldBy?.attachmentId !== attachment.id ||
      Math.abs(needsMs - (noted.heldBy.needsMs ?? 0)) > needsMs / 4;
    if (isNews) void this.storage.recordProgress(item.id, { heldBy, setbacks });
    return heldBy;
  }

  /** How much longer this connection must last before the clip is worth a full try. 0 if it is now. */
  hopelessForMs({ needsMs = 0, breaksMs }: HeldBy): number {
    const reachMs = MARGIN * Math.max(...breaksMs);
    if (this.insisting > 0 || breaksMs.length < BREAKS_TO_JUDGE_BY || needsMs <= reachMs) return 0;
    return Math.max(0, this.connectedSince + reachMs - this.clock.elapsed());
  }
}
