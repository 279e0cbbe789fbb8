import type { Clock } from '../types/clock';
import type { OutboxItem } from './items';
import { LinkBudget } from './linkBudget';
import { Pace, TIMING_MS } from './pace';
import type { ItemFile, OutboxApi, OutboxStorage } from './ports';
import { Ticker } from './ticker';
import { Postponed, UploadError } from './uploadErrors';

const SMALL_FILE_BYTES = 2 * 2 ** 20;
const ITEMS_TO_LOOK_AHEAD = 8;
/** Clips that take longer than this are not worth keeping an email waiting for. */
export const SLOW_MS = 20_000;

export function isLarge({ attachment }: ItemFile): boolean {
  return attachment.sizeBytes > SMALL_FILE_BYTES;
}

/** Video or audio. */
export function isClip({ attachment }: ItemFile): boolean {
  return attachment.kind !== 'photo';
}

export type UploadEvents = {
  onProgress(file: ItemFile, sentShare: number): void;
  /** Comes every second while a clip of the item being sent is slow, with the time that it takes at this speed. */
  onSlow(item: OutboxItem, file: ItemFile, needsMs: number): void;
  onEnded(file: ItemFile): void;
};

type Upload = { item: OutboxItem; file: ItemFile; pace: Pace; controller: AbortController };

/** Uploads the files of the item being sent and, where the link has room, small files of the items behind it. */
export class Uploader {
  private readonly running = new Map<string, Upload & { ended: Promise<void> }>();
  private readonly errors = new Map<string, UploadError>();
  private readonly budget: LinkBudget;
  private line: readonly OutboxItem[] = [];
  private postponed?: Postponed;

  constructor(
    private readonly api: OutboxApi,
    private readonly storage: OutboxStorage,
    private readonly clock: Clock,
    private readonly events: UploadEvents,
  ) {
    this.budget = new LinkBudget(clock);
  }

  /** Resolves once the item's files are all up, or it was called off. Files behind it go on until `rest`. */
  async uploadFilesOf(item: OutboxItem, behind: readonly OutboxItem[]): Promise<void> {
    this.line = [item, ...behind.slice(0, ITEMS_TO_LOOK_AHEAD)];
    this.postponed = undefined;
    for (const { attachment } of this.storage.filesOf(item)) this.errors.delete(attachment.id);

    for (;;) {
      const pending = this.nextFilesOf(item);
      const error = this.postponed ?? pending.map((file) => this.errors.get(file.attachment.id)).find(Boolean);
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

  /** Like `abortAll`, but the item being sent is not held to have failed. */
  postpone(waitMs: number): void {
    this.postponed = new Postponed(waitMs);
    this.abortAll();
  }

  /** Drops the uploads of items that have left the queue, unless the revision that replaced one has the same file. */
  keepOnly(sendable: readonly OutboxItem[]): void {
    const remains = ({ id }: OutboxItem): boolean => sendable.some((item) => item.id === id);
    const [current] = this.line;
    this.line = current && remains(current) ? this.line.filter(remains) : [];

    for (const [fileId, upload] of this.running) {
      if (remains(upload.item)) continue;
      const needsIt = (item: OutboxItem): boolean =>
        item.logId === upload.item.logId && this.storage.filesOf(item).some((file) => file.attachment.id === fileId);
      const heir = sendable.find(needsIt);
      if (!heir) upload.controller.abort();
      else if (upload.item.id === current?.id) this.line = [heir];
      upload.item = heir ?? upload.item;
    }
  }

  isBusy(): boolean {
    return this.running.size > 0;
  }

  async allEnded(): Promise<void> {
    await Promise.all([...this.running.values()].map((upload) => upload.ended));
  }

  /** The photos that have yet to go, and only after them the clips. */
  private nextFilesOf(item: OutboxItem): ItemFile[] {
    const pending = this.storage.filesOf(item).filter((file) => !file.uploaded);
    return pending.every(isClip) ? pending : pending.filter((file) => !isClip(file));
  }

  private startWhatFits(): void {
    for (const item of this.line) {
      const isAhead = item !== this.line[0];
      for (const file of this.nextFilesOf(item)) {
        const { id, sizeBytes } = file.attachment;
        if (this.errors.has(id) && !isAhead) return;
        if (this.running.has(id) || this.errors.has(id) || (isAhead && isLarge(file))) continue;

        const underWay = [...this.running.values()].map((upload) => ({
          ...upload.file.attachment,
          sentShare: upload.pace.sentShare,
        }));
        const goesAlone = !isAhead && underWay.length === 0;
        if (!goesAlone && !this.budget.allows(sizeBytes, underWay)) return;

        const pace = new Pace(this.budget.expectedMs(sizeBytes));
        const upload = { item, file, pace, controller: new AbortController() };
        const ended = this.upload(upload).then(() => {
          this.running.delete(id);
          this.events.onEnded(file);
          this.startWhatFits();
        });
        this.running.set(id, { ...upload, ended });
      }
    }
  }

  private async upload({ item, file, pace, controller: { signal } }: Upload): Promise<void> {
    const { attachment } = file;
    const startedAt = this.clock.elapsed();
    const runningMs = (): number => this.clock.elapsed() - startedAt;
    const timing = isClip(file)
      ? new Ticker(this.clock, TIMING_MS, () => this.reportIfSlow(file, pace.needsMs(runningMs())))
      : undefined;
    const onProgress = (sentShare: number): void => {
      pace.moved(sentShare, runningMs());
      this.events.onProgress(file, sentShare);
      timing?.tickIfDue();
      if (sentShare >= 1) this.startWhatFits();
    };

    try {
      // A request for a missing file looks like a network error on Android, and never ends on iOS.
      if (!(await this.storage.hasFile(attachment))) {
        this.errors.set(attachment.id, new UploadError(file, pace));
        return;
      }
      const succeeded = this.budget.measure(attachment.sizeBytes);
      onProgress(0);
      const remoteKey = await this.api.upload(item.logId, attachment, { signal, onProgress });
      succeeded();
      await this.storage.markUploaded(attachment, remoteKey);
    } catch (error) {
      this.budget.forget();
      this.errors.set(attachment.id, new UploadError(file, pace, error));
    } finally {
      timing?.stop();
    }
  }

  /** Several short clips hold an email back as long as one long one, so all that have yet to go count. */
  private reportIfSlow(file: ItemFile, needsMs: number | undefined): void {
    const [item] = this.line;
    const clips = item ? this.nextFilesOf(item).map(({ attachment }) => attachment) : [];
    if (!item || !needsMs || !clips.some(({ id }) => id === file.attachment.id)) return;
    const allBytes = clips.reduce((sum, clip) => sum + clip.sizeBytes, 0);
    if ((needsMs * allBytes) / file.attachment.sizeBytes > SLOW_MS) this.events.onSlow(item, file, needsMs);
  }
}
