import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeleteItem, EmailItem, ItemProgress, OutboxItem, RepairItem, SubmitItem } from '../../../outbox/items';
import type { Clock } from '../../../types/clock';
import { instantNow } from '../storage/environment';
import { itemRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { Usage } from './usage';

type Needs = { records: Records; clock: Clock; newId: () => string };

type Unnumbered<Item> = Omit<Item, 'id' | 'order' | 'createdAt' | keyof ItemProgress> & Pick<ItemProgress, 'terms'>;
export type NewEmail = Unnumbered<EmailItem>;
type NewItem =
  Unnumbered<SubmitItem> | NewEmail | Unnumbered<RepairItem> | (Unnumbered<DeleteItem> & Pick<ItemProgress, 'failure'>);

const nameOf = (itemId: string): string => `outbox/${itemId}`;

/** The outbox items, one record each, except that a Submit and its email begin as one. */
export class OutboxQueue {
  /** Oldest first. */
  readonly state: StoreApi<readonly OutboxItem[]>;
  private byLog?: Map<string, OutboxItem[]>;

  private constructor(
    private readonly needs: Needs,
    private readonly usage: Usage,
    items: OutboxItem[],
    /** The emails that are stored inside their Submit's record: each one's id, by the Submit's. */
    private readonly enclosed: Map<string, string>,
  ) {
    this.state = createStore<readonly OutboxItem[]>(() => items.sort((a, b) => a.order - b.order));
  }

  static async open(needs: Needs): Promise<OutboxQueue> {
    const { records } = needs;
    const [usage, stored] = await Promise.all([
      Usage.open(records),
      records.readMany(records.names('outbox/'), itemRecord),
    ]);
    const items: OutboxItem[] = [];
    const enclosed = new Map<string, string>();
    for (const { email, ...item } of stored.values()) {
      items.push(item);
      if (email) enclosed.set(item.id, email.id);
      if (email && !stored.has(nameOf(email.id))) items.push(email);
    }
    return new OutboxQueue(needs, usage, items, enclosed);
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

  repairOf(logId: string): RepairItem | undefined {
    return this.of(logId).find((item) => item.kind === 'repair');
  }

  isDeleting(logId: string): boolean {
    return this.of(logId).some((item) => item.kind === 'delete');
  }

  submissionsIn(month: string): number {
    return this.usage.count(month, this.items());
  }

  async countFromAccount(lock: WriteLock, month: string, accountCount: number): Promise<void> {
    await this.usage.raiseTo(lock, month, accountCount);
    // Screens follow the count through the items.
    this.publish([...this.items()]);
  }

  /** One small write, which is the commit point of Email, Delete, and Submit together with its email. */
  async add(lock: WriteLock, fields: NewItem, emailFields?: NewEmail): Promise<void> {
    const item = this.numbered(fields, this.items().at(-1));
    const email = emailFields && this.numbered(emailFields, item);
    await this.needs.records.write(lock, nameOf(item.id), { ...item, email });
    if (email) this.enclosed.set(item.id, email.id);
    this.publish([...this.items(), item, ...(email ? [email] : [])]);
  }

  /** Changes nothing unless the change is stored. */
  async update(lock: WriteLock, item: OutboxItem, progress: Partial<ItemProgress>): Promise<void> {
    await this.separate(lock, item);
    await this.needs.records.write(lock, nameOf(item.id), { ...item, ...progress });
    this.updateInMemory(item, progress);
  }

  /** Puts a failed item back in line, with whatever the user changed about it. An email follows its log again. */
  retry(lock: WriteLock, item: OutboxItem, changes: Pick<ItemProgress, 'terms' | 'omitted'> = {}): Promise<void> {
    return this.update(lock, item, { ...changes, failure: undefined, named: undefined, attempts: 0, setbacks: 0 });
  }

  updateInMemory(item: OutboxItem, progress: Partial<ItemProgress>): void {
    this.publish(this.items().map((other) => (other.id === item.id ? { ...item, ...progress } : other)));
  }

  async remove(lock: WriteLock, item: OutboxItem): Promise<void> {
    await this.separate(lock, item);
    await this.usage.keepCounting(lock, item);
    await this.needs.records.remove(lock, nameOf(item.id));
    this.publish(this.items().filter((other) => other.id !== item.id));
  }

  private numbered(fields: NewItem, previous: OutboxItem | undefined): OutboxItem {
    const { site, date, shift } = fields.label;
    return {
      ...fields,
      label: { site, date, shift },
      id: this.needs.newId(),
      order: (previous?.order ?? 0) + 1,
      createdAt: instantNow(this.needs.clock),
      attempts: 0,
      setbacks: 0,
    };
  }

  /** Gives a Submit and its email a record each. The email's comes first, so a kill between the two loses neither. */
  private async separate(lock: WriteLock, { id }: OutboxItem): Promise<void> {
    const [submitId, emailId] = [...this.enclosed].find((pair) => pair.includes(id)) ?? [];
    if (!submitId || !emailId) return;
    for (const itemId of [emailId, submitId]) await this.needs.records.write(lock, nameOf(itemId), this.find(itemId));
    this.enclosed.delete(submitId);
  }

  private publish(items: readonly OutboxItem[]): void {
    this.byLog = undefined;
    this.state.setState(items, true);
  }
}
