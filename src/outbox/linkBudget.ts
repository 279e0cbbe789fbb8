import type { Clock } from '../types/clock';

/** Phones open only four or five connections to one host. */
const MOST_AT_ONCE = 4;
/** Files that start together also wait for their replies together, and leave the link idle. So they take turns. */
const MOST_LEAVING = 2;
/** A dropped link should cost no more than this much sending. */
const RISKED_MS = 5_000;
const MOST_BYTES = 8 * 2 ** 20;

/**
 * Decides how many uploads may share the link. Side by side hides a satellite's round trips; on a weak link it only
 * means that several files are cut off at once, so there the budget stays below one photo.
 */
export class LinkBudget {
  private bytes = 0;
  private carriedBytes = 0;
  private bytesPerMs = Infinity;

  constructor(private readonly clock: Clock) {}

  allows(sizeBytes: number, underWay: readonly { sizeBytes: number; sentShare: number }[]): boolean {
    const leaving = underWay.filter((upload) => upload.sentShare < 1);
    const riskedBytes = underWay.reduce((sum, upload) => sum + upload.sizeBytes, sizeBytes);
    return underWay.length < MOST_AT_ONCE && leaving.length < MOST_LEAVING && riskedBytes <= this.bytes;
  }

  /** Call as an upload starts, and the result once it has succeeded. */
  measure(sizeBytes: number): () => void {
    const startedAt = this.clock.elapsed();
    const carriedBefore = this.carriedBytes;
    return () => {
      this.carriedBytes += sizeBytes;
      this.bytesPerMs = Math.max(1, this.carriedBytes - carriedBefore) / Math.max(1, this.clock.elapsed() - startedAt);
      this.bytes = Math.min(this.bytesPerMs * RISKED_MS, MOST_BYTES);
    };
  }

  /** At the speed of the last upload that the server confirmed. 0 before there is one. */
  expectedMs(sizeBytes: number): number {
    return sizeBytes / this.bytesPerMs;
  }

  forget(): void {
    this.bytes = 0;
  }
}
