import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../types/clock';
import type { OutboxItem } from './items';
import { ItemSender } from './itemSender';
import type { CallOptions, ItemFile, OutboxApi, OutboxStorage, RefreshStep } from './ports';
import { isOffline, type RunnerStatus } from './runnerStatus';
import { SendError } from './sendError';
import { candidatesOf, hasSteppedAside, passersOf, sendingOrder, type SendingOrder } from './sendingOrder';
import { SlowClips } from './slowClips';
import { underlying } from './uploadErrors';
import { judge } from './verdict';
import { backoffMs, Waits } from './waits';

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
  private readonly slowClips: SlowClips;
  private readonly stopWatching: () => void;
  private sendableIds: ReadonlySet<string>;
  private pass?: Promise<void>;
  private cancelTimer?: () => void;
  /** The item being sent had stepped aside, so its uploads give way to a newcomer. */
  private sendingAside = false;
  private woken = false;
  private refreshDue = false;
  private failedRefreshes = 0;
  private stopped = false;

  constructor(private readonly inputs: RunnerInputs) {
    const { api, storage, clock, needsSignIn = false } = inputs;
    this.status = createStore<RunnerStatus>(() => ({ connected: true, reachable: true, needsSignIn, uploads: {} }));
    this.sender = new ItemSender(api, storage, clock, this.status, (...slow) => this.weighSlowClip(...slow));
    this.slowClips = new SlowClips(clock, storage, this.status);
    this.waits = new Waits(clock, storage.items());
    this.sendableIds = new Set(this.sendable().map(({ id }) => id));
    this.stopWatching = storage.onItemsChanged(() => this.itemsChanged());
  }

  /** Tries at once, whatever the backoff. Resolves when nothing more can be done for now; never rejects. */
  wake(): Promise<void> {
    this.sender.abortIfSilent();
    return this.nudge();
  }

  /** Like `wake`, and a file that looks hopeless gets a full try. */
  sendNow(): Promise<void> {
    return this.slowClips.insistDuring(this.wake());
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
    return sendingOrder(this.inputs.storage);
  }

  remainingWaitMs(itemId: string): number {
    return this.waits.remainingMs(itemId);
  }

  private sendable(): OutboxItem[] {
    return this.inputs.storage.items().filter((item) => !item.failure);
  }

  private itemsChanged(): void {
    const sendable = this.sendable();
    const hasNewcomer = sendable.some(({ id }) => !this.sendableIds.has(id));
    this.sendableIds = new Set(sendable.map(({ id }) => id));
    this.sender.keepOnly(sendable);
    if (hasNewcomer) {
      this.sender.abortRequestWithoutItem();
      const { uploader } = this.sender;
      if (this.sendingAside && uploader.isBusy() && this.order().line.length > 0) uploader.postpone(0);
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
      if (!(await this.tryRefresh((options) => api.ping(options)))) return false;
      this.status.setState({ connected: true });
      this.woken = true;
      return true;
    }

    const order = this.order();
    const due = candidatesOf(order).find((item) => this.waits.remainingMs(item.id) === 0);
    if (due) {
      this.sendingAside = hasSteppedAside(due);
      await this.send(due, this.sendingAside ? [] : order.line.slice(order.line.indexOf(due) + 1));
      return true;
    }

    if (!this.refreshDue || (order.line.length > 0 && isOffline(this.status.getState()))) return false;
    this.refreshDue = false;
    return this.tryRefresh(async (options) => {
      this.refreshDue = await refresh(options);
    });
  }

  private async send(item: OutboxItem, behind: readonly OutboxItem[]): Promise<void> {
    const filesUp = (): number => this.inputs.storage.filesOf(item).filter((file) => file.uploaded).length;
    const filesUpBefore = filesUp();
    this.status.setState({ sendingItemId: item.id });
    try {
      await this.sender.carry(item, behind);
    } catch (error) {
      this.sender.uploader.rest();
      // A try that delivered a file wipes the slate.
      const tried = filesUp() > filesUpBefore ? { ...item, attempts: 0, setbacks: 0 } : item;
      if (this.sendableIds.has(item.id)) await this.recordSetback(tried, error);
    }
    this.status.setState({ sendingItemId: undefined });
  }

  private async recordSetback(item: OutboxItem, error: unknown): Promise<void> {
    const { api, storage } = this.inputs;
    const verdict = judge(item, error);
    if (verdict.outcome === 'postpone') this.waits.set(item.id, verdict.waitMs);
    else this.learnFrom(underlying(error));
    if (verdict.outcome !== 'back_off') return storage.recordProgress(item.id, verdict.progress);

    const schedule = this.waits.begin(item.id, item.attempts, verdict.retryAfterMs);
    await storage.recordProgress(item.id, { ...verdict.progress, ...schedule });
    if (!verdict.unexplained || !this.status.getState().connected || this.woken || this.stopped) return;

    // If our server answers another call, the trouble is this item's own.
    this.status.setState({ sendingItemId: undefined });
    if (await this.tryWithoutItem((options) => api.ping(options)))
      await storage.recordProgress(item.id, { setbacks: item.setbacks + 1 });
  }

  /** A slow clip gives way to what is more urgent, and stops if this connection is unlikely to last it out. */
  private weighSlowClip(item: OutboxItem, clip: ItemFile, needsMs: number): void {
    const hopelessMs = this.slowClips.hopelessForMs(this.slowClips.note(item, clip, needsMs));
    const givesWay = passersOf(item, this.order()).some(({ id }) => this.waits.remainingMs(id) === 0);
    if (givesWay || hopelessMs > 0) this.sender.uploader.postpone(hopelessMs);
  }

  private async tryRefresh(call: (options: CallOptions) => Promise<void>): Promise<boolean> {
    this.status.setState({ refreshFailed: false });
    const succeeded = await this.tryWithoutItem(call);
    this.failedRefreshes = succeeded ? 0 : this.failedRefreshes + 1;
    this.status.setState({ refreshFailed: !succeeded && !this.woken });
    return succeeded;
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

    const waits = connected ? candidatesOf(this.order()).map((item) => this.waits.remainingMs(item.id)) : [];
    const delayMs = Math.min(IDLE_CHECK_MS, backoffMs(this.failedRefreshes), ...waits);
    this.cancelTimer = this.inputs.clock.after(Math.ceil(delayMs), () => {
      this.refreshDue = true;
      void this.run();
    });
  }
}
