import type { Clock } from '../types/clock';
import type { OutboxItem } from './items';
import { LinkBudget } from './linkBudget';
import type { ItemFile, OutboxApi, OutboxStorage } from './ports';

const SMALL_FILE_BYTES = 2 * 2 ** 20;
const ITEMS_TO_LOOK_AHEAD = 8;

export function isLarge({ attachment }: ItemFile): boolean {
  return attachment.sizeBytes > SMALL_FILE_BYTES;
}

/** An upload that did not finish. Without a `cause`, the file is not on the phone. */
export class UploadError extends Error {
  constructor(
    readonly file: ItemFile,
    readonly partWay: boolean,
    cause?: unknown,
  ) {
    super(`${file.name} was not uploaded`, { cause });
  }
}

export type UploadEvents = {
  onProgress(item: OutboxItem, file: ItemFile, sentShare: number): void;
  onEnded(file: ItemFile): void;
};

type Upload = { itemId: string; sizeBytes: number; controller: AbortController; ended: Promise<void> };

/** Uploads the files of the item being sent and, where the link has room, small files of the items behind it. */
export class Uploader {
  private readonly running = new Map<string, Upload>();
  private readonly errors = new Map<string, UploadError>();
  private readonly budget: LinkBudget;
  private line: readonly OutboxItem[] = [];

  constructor(
    private readonly api: OutboxApi,
    private readonly storage: OutboxStorage,
    clock: Clock,
    private readonly events: UploadEvents,
  ) {
    this.budget = new LinkBudget(clock);
  }

  /** Resolves once the item's files are all up, or it was called off. Files behind it go on until `rest`. */
  async uploadFilesOf(item: OutboxItem, behind: readonly OutboxItem[]): Promise<void> {
    this.line = [item, ...behind.slice(0, ITEMS_TO_LOOK_AHEAD)];
    for (const { attachment } of this.pendingOf(item)) this.errors.delete(attachment.id);

    for (;;) {
      const pending = this.pendingOf(item);
      const error = pending.map((file) => this.errors.get(file.attachment.id)).find(Boolean);
      if (error) throw error;
      this.startWhatFits();
      if (pending.length === 0 || this.line[0] !== item) return;
      await Promise.race([...this.running.values()].map((upload) => upload.ended));
    }
  }

  /** Starts nothing more, and takes nothing for granted about the link when sending resumes. */
  rest(): void {
    this.line = [];
    this.errors.clear();
    this.budget.forget();
  }

  /** Cuts off the uploads under way, and starts no more until the next item. */
  abortAll(): void {
    this.line = [];
    for (const upload of this.running.values()) upload.controller.abort();
  }

  /** Drops the uploads of items that have left the queue. */
  keepOnly(itemIds: ReadonlySet<string>): void {
    if (this.line[0] && !itemIds.has(this.line[0].id)) this.line = [];
    this.line = this.line.filter((item) => itemIds.has(item.id));
    for (const upload of this.running.values()) if (!itemIds.has(upload.itemId)) upload.controller.abort();
  }

  isBusy(): boolean {
    return this.running.size > 0;
  }

  async allEnded(): Promise<void> {
    await Promise.all([...this.running.values()].map((upload) => upload.ended));
  }

  private pendingOf(item: OutboxItem): ItemFile[] {
    return this.storage.filesOf(item).filter((file) => !file.uploaded);
  }

  private startWhatFits(): void {
    for (const item of this.line) {
      const isAhead = item !== this.line[0];
      for (const file of this.pendingOf(item)) {
        const { id, sizeBytes } = file.attachment;
        if (this.errors.has(id) && !isAhead) return;
        if (this.running.has(id) || this.errors.has(id) || (isAhead && isLarge(file))) continue;

        const sizes = [...this.running.values(), { sizeBytes }].map((upload) => upload.sizeBytes);
        const goesAlone = !isAhead && this.running.size === 0;
        if (!goesAlone && !this.budget.allows(sizes)) return;

        const controller = new AbortController();
        const ended = this.upload(item, file, controller.signal).then(() => {
          this.running.delete(id);
          this.events.onEnded(file);
          this.startWhatFits();
        });
        this.running.set(id, { itemId: item.id, sizeBytes, controller, ended });
      }
    }
  }

  private async upload(item: OutboxItem, file: ItemFile, signal: AbortSignal): Promise<void> {
    const { attachment } = file;
    let partWay = false;
    const onProgress = (sentShare: number): void => {
      partWay ||= sentShare > 0;
      this.events.onProgress(item, file, sentShare);
    };

    try {
      // A request for a missing file looks like a network error on Android, and never ends on iOS.
      if (!(await this.storage.hasFile(attachment))) {
        this.errors.set(attachment.id, new UploadError(file, false));
        return;
      }
      const succeeded = this.budget.measure(attachment.sizeBytes);
      onProgress(0);
      const remoteKey = await this.api.upload(item.logId, attachment, { signal, onProgress });
      succeeded();
      await this.storage.markUploaded(attachment, remoteKey);
    } catch (error) {
      this.budget.forget();
      this.errors.set(attachment.id, new UploadError(file, partWay, error));
    }
  }
}
