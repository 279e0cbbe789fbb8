import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Warn } from '../storage/environment';
import { receiptsRecord, type Receipt } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

type Needs = { records: Records; warn: Warn };

const NAME = 'receipts';
const KEPT = 30;

/** An email that may not have reached everyone, and that the user has yet to deal with. */
export function isAlert({ rejected = [], unconfirmed = [], dismissed }: Receipt): boolean {
  return !dismissed && rejected.length + unconfirmed.length > 0;
}

/** The server's most recent acknowledgements, and every alert, newest first. */
export class Receipts {
  private constructor(
    private readonly needs: Needs,
    readonly state: StoreApi<readonly Receipt[]>,
  ) {}

  static async open(needs: Needs): Promise<Receipts> {
    const stored = (await needs.records.read(NAME, receiptsRecord)) ?? [];
    return new Receipts(
      needs,
      createStore<readonly Receipt[]>(() => stored),
    );
  }

  async add(lock: WriteLock, receipt: Receipt): Promise<void> {
    const others = this.state.getState().filter(({ itemId }) => itemId !== receipt.itemId);
    await this.show(
      lock,
      [receipt, ...others].filter((kept, position) => position < KEPT || isAlert(kept)),
    );
  }

  /** Takes back what the server said of a log and no longer stands by. Its emails were sent all the same. */
  async withdraw(lock: WriteLock, logId: string): Promise<void> {
    const before = this.state.getState();
    const receipts = before.filter((kept) => kept.logId !== logId || kept.kind === 'email');
    if (receipts.length < before.length) await this.show(lock, receipts);
  }

  async dismiss(lock: WriteLock, itemId: string): Promise<void> {
    const receipts = this.state
      .getState()
      .map((kept) => (kept.itemId === itemId ? { ...kept, dismissed: true } : kept));
    await this.needs.records.write(lock, NAME, receipts);
    this.state.setState(receipts, true);
  }

  private async show(lock: WriteLock, receipts: readonly Receipt[]): Promise<void> {
    await this.needs.records.write(lock, NAME, receipts).catch(this.needs.warn);
    this.state.setState(receipts, true);
  }
}
