import { createStore, type StoreApi } from 'zustand/vanilla';

import { receiptsRecord, type Receipt } from './formats';
import type { StoreContext } from './storeContext';

const NAME = 'receipts';
const KEPT = 30;

/** The server's most recent acknowledgements, newest first. */
export class Receipts {
  private constructor(
    private readonly context: StoreContext,
    readonly state: StoreApi<readonly Receipt[]>,
  ) {}

  static async open(context: StoreContext): Promise<Receipts> {
    const stored = (await context.records.read(NAME, receiptsRecord)) ?? [];
    return new Receipts(
      context,
      createStore<readonly Receipt[]>(() => stored),
    );
  }

  async add(receipt: Receipt): Promise<void> {
    const others = this.state.getState().filter(({ itemId }) => itemId !== receipt.itemId);
    const receipts = [receipt, ...others].slice(0, KEPT);
    await this.context.records.write(NAME, receipts).catch(this.context.warn);
    this.state.setState(receipts, true);
  }
}
