import type { VirtualClock } from './virtualClock';

export type LinkSpeed = { bitsPerSecond: number; roundTripMs: number };

const PROGRESS_EVERY_MS = 1_000;

type Flow = { sizeBytes: number; sentBytes: number; onProgress(share: number): void; onSent(): void };

/** A link whose bandwidth is shared evenly between the transfers under way. */
export class Link {
  private readonly flows = new Set<Flow>();
  private lastTick = 0;
  private cancelTick?: () => void;

  constructor(
    private readonly clock: VirtualClock,
    public speed: LinkSpeed,
  ) {}

  /** Returns a function that stops the transfer. */
  transfer(sizeBytes: number, onProgress: Flow['onProgress'], onSent: Flow['onSent']): () => void {
    const flow = { sizeBytes, sentBytes: 0, onProgress, onSent };
    this.changing(() => this.flows.add(flow));
    return () => this.changing(() => this.flows.delete(flow));
  }

  private bytesPerMsEach(): number {
    return this.speed.bitsPerSecond / 8_000 / this.flows.size;
  }

  private changing(change: () => void): void {
    const sentEach = (this.clock.elapsed() - this.lastTick) * this.bytesPerMsEach();
    for (const flow of this.flows) flow.sentBytes += sentEach;
    this.lastTick = this.clock.elapsed();
    change();

    this.cancelTick?.();
    if (this.flows.size === 0) return;
    const leastLeft = Math.min(...[...this.flows].map((flow) => flow.sizeBytes - flow.sentBytes));
    const untilNextEnds = Math.max(0, leastLeft / this.bytesPerMsEach());
    this.cancelTick = this.clock.after(Math.min(untilNextEnds, PROGRESS_EVERY_MS), () => this.tick());
  }

  private tick(): void {
    const ticked = [...this.flows];
    const isSent = (flow: Flow): boolean => flow.sizeBytes - flow.sentBytes < 1;
    this.changing(() => ticked.filter(isSent).forEach((flow) => this.flows.delete(flow)));
    for (const flow of ticked) {
      flow.onProgress(isSent(flow) ? 1 : flow.sentBytes / flow.sizeBytes);
      if (isSent(flow)) flow.onSent();
    }
  }
}
