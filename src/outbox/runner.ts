import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../types/clock';
import type { OutboxItem } from './items';
import { ItemSender } from './itemSender';
import type { CallOptions, OutboxApi, OutboxStorage, RefreshStep } from './ports';
import type { RunnerStatus } from './runnerStatus';
import { SendError } from './sendError';
import { sendingOrder, type SendingOrder } from './sendingOrder';
import { judge, underlying } from './verdict';
import { Waits } from './waits';

const IDLE_CHECK_MS = 5 * 60_000;

export type RunnerInputs = {
  clock: Clock;
  api: OutboxApi;
  storage: OutboxStorage;
  refresh: RefreshStep;
  needsSignIn?: boolean;
  /** Hears of problems that the runner gets over by itself. */
  warn(problem: unknown): void;
};

/** Decides what is sent when. There is one per signed-in account, and it makes one pass at a time. */
export class OutboxRunner {
  readonly status: StoreApi<RunnerStatus>;
  private readonly sender: ItemSender;
  private readonly waits: Waits;
  private readonly stopWatching: () => void;
  private sendableIds: ReadonlySet<string>;
  private pass?: Promise<void>;
  private cancelTimer?: () => void;
  /** The item being sent had stepped aside, so its uploads give way to a newcomer. */
  private sendingAside = false;
  private woken = false;
  private refreshDue = false;
  private stopped = false;

  constructor(private readonly inputs: RunnerInputs) {
    const { api, storage, clock, needsSignIn = false } = inputs;
    this.status = createStore<RunnerStatus>(() => ({ connected: true, reachable: true, needsSignIn, uploads: {} }));
    this.sender = new ItemSender(api, storage, clock, this.status);
    this.waits = new Waits(clock, storage.items());
    this.sendableIds = this.findSendableIds();
    this.stopWatching = storage.onItemsChanged(() => this.itemsChanged());
  }

  /** Tries at once, whatever the backoff. Resolves when nothing more can be done for now; never rejects. */
  wake(): Promise<void> {
    this.sender.abortIfSilent();
    return this.nudge();
  }

  /** Like `wake`, for when there is news to send but no reason to think that the link has changed. */
  nudge(): Promise<void> {
    this.woken = true;
    return this.run();
  }

  setConnected(connected: boolean): void {
    this.status.setState({ connected });
    if (!connected) this.sender.abortAll();
    void (connected ? this.wake() : this.run());
  }

  /** Call once the API has a fresh token. */
  signedInAgain(): Promise<void> {
    this.sender.abortAll();
    this.status.setState({ needsSignIn: false });
    return this.wake();
  }

  /** Resolves once nothing is in flight and nothing more will be stored. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.stopWatching();
    this.cancelTimer?.();
    this.sender.abortAll();
    await this.pass;
    await this.sender.uploader.allEnded();
  }

  order(): SendingOrder {
    const { storage } = this.inputs;
    return sendingOrder(storage.items(), (item) => storage.awaitsItsLog(item));
  }

  remainingWaitMs(itemId: string): number {
    return this.waits.remainingMs(itemId);
  }

  private findSendableIds(): Set<string> {
    return new Set(this.inputs.storage.items().flatMap((item) => (item.failure ? [] : [item.id])));
  }

  private itemsChanged(): void {
    const before = this.sendableIds;
    this.sendableIds = this.findSendableIds();
    this.sender.keepOnly(this.sendableIds);
    if ([...this.sendableIds].some((id) => !before.has(id))) {
      this.sender.abortRequestWithoutItem();
      if (this.sendingAside && this.sender.uploader.isBusy() && this.order().line.length > 0) this.sender.abortAll();
      void this.nudge();
    } else if (!this.pass) {
      // An item that left may have been holding others back.
      void this.run();
    }
  }

  private run(): Promise<void> {
    this.pass ??= this.makePass();
    return this.pass;
  }

  private async makePass(): Promise<void> {
    // Lets whoever woke us finish first, and `pass` be set before anything can call back in.
    await Promise.resolve();
    this.cancelTimer?.();
    let more = true;
    while ((more || this.woken) && !this.stopped && !this.status.getState().needsSignIn) {
      if (this.woken) this.waits.cutShort();
      this.refreshDue ||= this.woken;
      this.woken = false;
      more = await this.step();
    }
    this.sender.uploader.rest();
    this.pass = undefined;
    this.setTimer();
  }

  /** Does one thing. Resolves false when there is nothing to do for now. */
  private async step(): Promise<boolean> {
    const { api, storage, refresh, warn } = this.inputs;
    await storage.tidy().catch(warn);
    if (this.stopped) return false;

    // The phone can be wrong about being offline, so the server has the last word.
    if (!this.status.getState().connected) {
      if (!(await this.tryWithoutItem((options) => api.ping(options)))) return false;
      this.status.setState({ connected: true });
      this.woken = true;
      return true;
    }

    const { line, aside } = this.order();
    const due = this.candidates({ line, aside }).find((item) => this.waits.remainingMs(item.id) === 0);
    if (due) {
      this.sendingAside = line.length === 0;
      await this.send(due, line.slice(1));
      return true;
    }

    if (!this.refreshDue || line.length > 0) return false;
    this.refreshDue = false;
    return this.tryWithoutItem(async (options) => {
      this.refreshDue = await refresh(options);
    });
  }

  private candidates({ line, aside }: Omit<SendingOrder, 'held'>): OutboxItem[] {
    return line.length > 0 ? line.slice(0, 1) : aside;
  }

  private async send(item: OutboxItem, behind: readonly OutboxItem[]): Promise<void> {
    this.status.setState({ sendingItemId: item.id });
    try {
      await this.sender.carry(item, behind);
    } catch (error) {
      this.sender.uploader.rest();
      if (this.sendableIds.has(item.id)) await this.recordSetback(item, error);
    }
    this.status.setState({ sendingItemId: undefined });
  }

  private async recordSetback(item: OutboxItem, error: unknown): Promise<void> {
    const { storage, clock } = this.inputs;
    this.learnFrom(underlying(error));

    const verdict = judge(item, error);
    if (verdict.outcome === 'pause') {
      await storage.recordProgress(item.id, { setbacks: item.setbacks });
    } else if (verdict.outcome === 'fail') {
      const { failure, terms = item.terms } = verdict;
      await storage.recordProgress(item.id, { failure, terms, delay: undefined, nextAttemptAt: undefined });
    } else {
      const { delay, setbacks, retryAfterMs } = verdict;
      const attempts = item.attempts + 1;
      const nextAttemptAt = new Date(clock.now() + this.waits.begin(item.id, attempts, retryAfterMs)).toISOString();
      await storage.recordProgress(item.id, { attempts, setbacks, delay, nextAttemptAt });
    }
  }

  private async tryWithoutItem(call: (options: CallOptions) => Promise<void>): Promise<boolean> {
    try {
      await this.sender.request(call);
      this.status.setState({ reachable: true });
      return true;
    } catch (error) {
      this.learnFrom(error);
      return false;
    }
  }

  private learnFrom(error: unknown): void {
    if (error instanceof SendError) {
      // Quite likely we cut it off ourselves, and the next try is about to tell.
      if (error.kind === 'no_answer' && this.woken) return;
      const reachable = error.details !== undefined || error.kind === 'refused';
      this.status.setState(error.kind === 'unauthorized' ? { reachable, needsSignIn: true } : { reachable });
    } else if (error !== undefined) {
      this.inputs.warn(error);
    }
  }

  private setTimer(): void {
    const { connected, needsSignIn } = this.status.getState();
    if (this.stopped || needsSignIn) return;

    const waits = connected ? this.candidates(this.order()).map((item) => this.waits.remainingMs(item.id)) : [];
    const delayMs = Math.min(IDLE_CHECK_MS, ...waits);
    this.cancelTimer = this.inputs.clock.after(Math.ceil(delayMs), () => {
      this.refreshDue = true;
      void this.run();
    });
  }
}
