/** The system counts what it has buffered as sent, so the start of an upload says nothing of the link. */
const BUFFERING_MS = 1_000;
/** A speed is believed once an upload has run for this long. */
export const TIMING_MS = 3_000;

/** How far an upload has got, and how fast. Times are counted from its start. */
export class Pace {
  sentShare = 0;
  movedAtMs = 0;
  private buffered = { share: 0, atMs: 0 };

  constructor(private readonly expectedMs = 0) {}

  moved(sentShare: number, atMs: number): void {
    Object.assign(this, { sentShare, movedAtMs: atMs });
    if (atMs <= BUFFERING_MS) this.buffered = { share: sentShare, atMs };
  }

  /**
   * How long the whole file takes, as it looks at that time. Undefined while it is too early to say. A deep buffer hides
   * all progress for long, and then `expectedMs`, from earlier uploads, is the best that is known.
   */
  needsMs(atMs = this.movedAtMs): number | undefined {
    if (atMs < TIMING_MS || this.sentShare === 0) return undefined;
    const shareSince = this.sentShare - this.buffered.share;
    const timedMs = shareSince > 0 ? (this.movedAtMs - this.buffered.atMs) / shareSince : this.expectedMs;
    return Math.round(Math.max(timedMs, atMs / this.sentShare));
  }
}
