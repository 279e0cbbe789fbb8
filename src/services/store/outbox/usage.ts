import type { OutboxItem, SubmitItem } from '../../../outbox/items';
import { usageRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

const nameOf = (month: string): string => `usage/${month}`;

/** A refusal gives the submission back, for as long as the item stands refused. */
const counts = (item: OutboxItem): item is SubmitItem => item.kind === 'submit' && !item.failure;

/** Submissions per month. An item counts by being in the outbox, and by its id here once it leaves: never twice. */
export class Usage {
  private constructor(
    private readonly records: Records,
    private readonly departed: Map<string, string[]>,
  ) {}

  static async open(records: Records): Promise<Usage> {
    return new Usage(records, await records.readMany(records.names('usage/'), usageRecord));
  }

  count(month: string, queued: readonly OutboxItem[]): number {
    const queuedIds = queued.flatMap((item) => (counts(item) && item.month === month ? [item.id] : []));
    return new Set([...queuedIds, ...(this.departed.get(nameOf(month)) ?? [])]).size;
  }

  async keepCounting(lock: WriteLock, item: OutboxItem): Promise<void> {
    if (counts(item)) await this.add(lock, item.month, [item.id]);
  }

  /** For a new phone. The account's count includes whatever this phone has already sent. */
  async raiseTo(lock: WriteLock, month: string, accountCount: number): Promise<void> {
    const known = this.count(month, []);
    const others = Array.from({ length: Math.max(0, accountCount - known) }, (_, index) => `account ${known + index}`);
    if (others.length > 0) await this.add(lock, month, others);
  }

  private async add(lock: WriteLock, month: string, moreIds: readonly string[]): Promise<void> {
    const name = nameOf(month);
    const ids = [...new Set([...(this.departed.get(name) ?? []), ...moreIds])];
    await this.records.write(lock, name, ids);
    this.departed.set(name, ids);
  }
}
