import type { OutboxItem } from '../../../outbox/items';
import { usageRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

const nameOf = (month: string): string => `usage/${month}`;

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
    const queuedIds = queued.flatMap((item) => (item.kind === 'submit' && item.month === month ? [item.id] : []));
    return new Set([...queuedIds, ...(this.departed.get(nameOf(month)) ?? [])]).size;
  }

  async keepCounting(lock: WriteLock, item: OutboxItem): Promise<void> {
    if (item.kind !== 'submit') return;
    const name = nameOf(item.month);
    const ids = [...new Set([...(this.departed.get(name) ?? []), item.id])];
    await this.records.write(lock, name, ids);
    this.departed.set(name, ids);
  }
}
