import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Warn } from '../storage/environment';
import { receiptsRecord, type Receipt } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

type Needs = { records: Records; warn: Warn };

const NAME = 'receipts';
const KEPT = 30;

/** The server's most recent acknowledgements, newest first. */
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
    const receipts = [receipt, ...others].slice(0, KEPT);
    await this.needs.records.write(lock, NAME, receipts).catch(this.needs.warn);
    this.state.setState(receipts, true);
  }
}
