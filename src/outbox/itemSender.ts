import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../types/clock';
import type { OutboxItem } from './items';
import type { CallOptions, ItemFile, OutboxApi, OutboxStorage } from './ports';
import type { RunnerStatus } from './runnerStatus';
import { SendError } from './sendError';
import { Uploader, type UploadEvents } from './uploader';

/** Shorter than any stall limit, longer than a healthy link is ever quiet. */
const SUSPECT_SILENCE_MS = 10_000;
/** The system counts a file as sent once it is buffered, and a weak link then takes this long to carry it. */
const SUSPECT_UPLOAD_SILENCE_MS = 30_000;

type Call = { itemId?: string; controller: AbortController };

/** Carries one item to the server: its files, then its request. Knows nothing of order or retries. */
export class ItemSender {
  readonly uploader: Uploader;
  private call?: Call;
  private lastMovement = 0;

  constructor(
    private readonly api: OutboxApi,
    private readonly storage: OutboxStorage,
    private readonly clock: Clock,
    private readonly status: StoreApi<RunnerStatus>,
    onSlow: UploadEvents['onSlow'],
  ) {
    this.uploader = new Uploader(api, storage, clock, {
      onSlow,
      onProgress: (file, sentShare) => this.showUpload(file, sentShare),
      onEnded: ({ attachment }) => {
        // Not by destructuring: Babel loses a computed key in a nested rest pattern.
        const uploads = { ...status.getState().uploads };
        delete uploads[attachment.id];
        status.setState({ uploads });
      },
    });
  }

  async carry(item: OutboxItem, behind: readonly OutboxItem[]): Promise<void> {
    try {
      await this.uploadAndDeliver(item, behind);
    } catch (error) {
      if (!this.noteLostFiles(error)) throw error;
      await this.uploadAndDeliver(item, behind).catch((again: unknown) => {
        if (!this.noteLostFiles(again)) throw again;
        throw new SendError('server_error', again.message, { details: again.details });
      });
    }
  }

  /** Makes a request that can be cut off, on behalf of an item or of none. */
  async request<Result>(run: (options: CallOptions) => Promise<Result>, itemId?: string): Promise<Result> {
    const controller = new AbortController();
    this.call = { itemId, controller };
    this.moved();
    try {
      return await run({ signal: controller.signal, onProgress: () => this.moved() });
    } finally {
      this.call = undefined;
    }
  }

  abortAll(): void {
    this.call?.controller.abort();
    this.uploader.abortAll();
  }

  /** A request that hangs from the last window would use up this one. */
  abortIfSilent(): void {
    const patienceMs = this.uploader.isBusy() ? SUSPECT_UPLOAD_SILENCE_MS : SUSPECT_SILENCE_MS;
    if (this.clock.elapsed() - this.lastMovement > patienceMs) this.abortAll();
  }

  abortRequestWithoutItem(): void {
    if (this.call?.itemId === undefined) this.call?.controller.abort();
  }

  keepOnly(sendable: readonly OutboxItem[]): void {
    const { itemId, controller } = this.call ?? {};
    if (itemId !== undefined && !sendable.some(({ id }) => id === itemId)) controller?.abort();
    this.uploader.keepOnly(sendable);
  }

  private async uploadAndDeliver(item: OutboxItem, behind: readonly OutboxItem[]): Promise<void> {
    await this.request(async (options) => {
      await this.uploader.uploadFilesOf(item, behind);
      const delivery = options.signal?.aborted ? undefined : await this.storage.dispatch(item.id);
      if (!delivery) return;
      const acknowledgement = await this.api.deliver(delivery, options);
      this.status.setState({ reachable: true });
      await this.storage.complete(item.id, delivery, acknowledgement);
    }, item.id);
  }

  private noteLostFiles(error: unknown): error is SendError {
    const lost = error instanceof SendError && error.details?.code === 'media_missing' && error.details.attachmentIds;
    if (lost) this.storage.markNotOnServer(lost);
    return Boolean(lost);
  }

  private moved(): void {
    this.lastMovement = this.clock.elapsed();
  }

  private showUpload(file: ItemFile, sentShare: number): void {
    this.moved();
    const { uploads, reachable } = this.status.getState();
    const shown = uploads[file.attachment.id];
    const share = Math.ceil(sentShare * 100) / 100;
    if (share === shown) return;
    this.status.setState({ uploads: { ...uploads, [file.attachment.id]: share }, reachable: reachable || share > 0 });
  }
}
