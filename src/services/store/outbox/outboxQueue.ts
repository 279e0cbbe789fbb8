import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeleteItem, EmailItem, ItemProgress, OutboxItem, SubmitItem } from '../../../outbox/items';
import type { Clock } from '../../../types/clock';
import { instantNow } from '../storage/environment';
import { itemRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { Usage } from './usage';

type Needs = { records: Records; clock: Clock; newId: () => string };

type Unnumbered<Item> = Omit<Item, 'id' | 'order' | 'createdAt' | keyof ItemProgress> & Pick<ItemProgress, 'terms'>;
type NewItem = Unnumbered<SubmitItem> | Unnumbered<EmailItem> | Unnumbered<DeleteItem>;

const nameOf = (itemId: string): string => `outbox/${itemId}`;

/** The outbox items, one record each. */
export class OutboxQueue {
  /** Oldest first. */
  readonly state: StoreApi<readonly OutboxItem[]>;
  private byLog?: Map<string, OutboxItem[]>;

  private constructor(
    private readonly needs: Needs,
    private readonly usage: Usage,
    items: OutboxItem[],
  ) {
    this.state = createStore<readonly OutboxItem[]>(() => items.sort((a, b) => a.order - b.order));
  }

  static async open(needs: Needs): Promise<OutboxQueue> {
    const { records } = needs;
    const [usage, items] = await Promise.all([
      Usage.open(records),
      records.readMany(records.names('outbox/'), itemRecord),
    ]);
    return new OutboxQueue(needs, usage, [...items.values()]);
  }

  items(): readonly OutboxItem[] {
    return this.state.getState();
  }

  find(itemId: string): OutboxItem | undefined {
    return this.items().find((item) => item.id === itemId);
  }

  of(logId: string): readonly OutboxItem[] {
    if (!this.byLog) {
      this.byLog = new Map();
      for (const item of this.items()) this.byLog.set(item.logId, [...(this.byLog.get(item.logId) ?? []), item]);
    }
    return this.byLog.get(logId) ?? [];
  }

  submitsOf(logId: string): SubmitItem[] {
    return this.of(logId).filter((item) => item.kind === 'submit');
  }

  submitOf(copy: { id: string; logId: string }): SubmitItem | undefined {
    return this.submitsOf(copy.logId).find((item) => item.copyId === copy.id);
  }

  isDeleting(logId: string): boolean {
    return this.of(logId).some((item) => item.kind === 'delete');
  }

  submissionsIn(month: string): number {
    return this.usage.count(month, this.items());
  }

  /** One small write, which is the commit point of Submit, Email and Delete. */
  async add(lock: WriteLock, fields: NewItem): Promise<void> {
    const { site, date, shift } = fields.label;
    const item: OutboxItem = {
      ...fields,
      label: { site, date, shift },
      id: this.needs.newId(),
      order: (this.items().at(-1)?.order ?? 0) + 1,
      createdAt: instantNow(this.needs.clock),
      attempts: 0,
      setbacks: 0,
    };
    await this.needs.records.write(lock, nameOf(item.id), item);
    this.publish([...this.items(), item]);
  }

  /** Changes nothing unless the change is stored. */
  async update(lock: WriteLock, item: OutboxItem, progress: Partial<ItemProgress>): Promise<void> {
    await this.needs.records.write(lock, nameOf(item.id), { ...item, ...progress });
    this.updateInMemory(item, progress);
  }

  /** Puts a failed item back in line, with whatever the user changed about it. */
  retry(lock: WriteLock, item: OutboxItem, changes: Pick<ItemProgress, 'terms' | 'omitted'> = {}): Promise<void> {
    return this.update(lock, item, { ...changes, failure: undefined, attempts: 0, setbacks: 0 });
  }

  updateInMemory(item: OutboxItem, progress: Partial<ItemProgress>): void {
    this.publish(this.items().map((other) => (other.id === item.id ? { ...item, ...progress } : other)));
  }

  async remove(lock: WriteLock, item: OutboxItem): Promise<void> {
    await this.usage.keepCounting(lock, item);
    await this.needs.records.remove(lock, nameOf(item.id));
    this.publish(this.items().filter((other) => other.id !== item.id));
  }

  private publish(items: readonly OutboxItem[]): void {
    this.byLog = undefined;
    this.state.setState(items, true);
  }
}
