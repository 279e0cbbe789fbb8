import type { Attachment, StoredAttachment } from '../../rules/log';
import { mediaFileName } from '../../rules/mediaTypes';
import { uploadRecord } from './formats';
import type { LogShelves } from './logShelves';
import { fileNamesOf } from './outline';
import type { StoreContext } from './storeContext';

const UPLOADS = 'upload/';

export type SpaceUsed = { totalBytes: number; freeableBytes: number };

/** Knows which media files are still needed and which the server has, and removes the rest. */
export class LogFiles {
  /** Files seen while a log is open stay until it closes, so that Undo can bring an issue back whole. */
  private readonly heldByLog = new Map<string, Set<string>>();
  private readonly lostByServer = new Set<string>();

  private constructor(
    private readonly context: StoreContext,
    private readonly shelves: LogShelves,
    private readonly remoteKeys: Map<string, string>,
  ) {}

  static async open(context: StoreContext, shelves: LogShelves): Promise<LogFiles> {
    const { records } = context;
    const remoteKeys = await records.readMany(records.names(UPLOADS), uploadRecord, { expendable: true });
    return new LogFiles(context, shelves, remoteKeys);
  }

  /** Undefined while the server does not have the file. */
  remoteKeyOf(attachment: StoredAttachment): string | undefined {
    if (this.lostByServer.has(attachment.id)) return undefined;
    return this.remoteKeys.get(UPLOADS + mediaFileName(attachment)) ?? attachment.remoteKey;
  }

  hasUploads(logId: string): boolean {
    return this.unsentFiles(logId).some((name) => this.remoteKeys.has(UPLOADS + name));
  }

  async markUploaded(attachment: Attachment, remoteKey: string): Promise<void> {
    const { inTurn, records, warn } = this.context;
    const name = UPLOADS + mediaFileName(attachment);
    this.remoteKeys.set(name, remoteKey);
    this.lostByServer.delete(attachment.id);
    await inTurn(() => records.write(name, remoteKey)).catch(warn);
  }

  markNotOnServer(attachmentIds: readonly string[]): void {
    for (const id of attachmentIds) this.lostByServer.add(id);
  }

  hold(logId: string, fileNames: readonly string[]): void {
    this.heldByLog.set(logId, new Set([...(this.heldByLog.get(logId) ?? []), ...fileNames]));
  }

  /** Of one file, or of all the log's. */
  letGo(logId: string, fileName?: string): void {
    if (fileName) this.heldByLog.get(logId)?.delete(fileName);
    else this.heldByLog.delete(logId);
  }

  /** Makes a change, then frees whatever those logs needed before it and no longer do. The caller takes a turn. */
  async freeingAfter<Result>(logIds: readonly string[], change: () => Promise<Result>): Promise<Result> {
    const before = logIds.flatMap((logId) => this.neededFiles(logId));
    const result = await change();
    await this.removeFiles(before, new Set(logIds.flatMap((logId) => this.neededFiles(logId))));
    await this.forgetUploads(before, new Set(logIds.flatMap((logId) => this.unsentFiles(logId))));
    return result;
  }

  /** Removes what a kill left behind. A damaged record may name any file, so then nothing is touched. */
  async sweep(): Promise<void> {
    const { media, records, inTurn } = this.context;
    const present = (await media.list()).map((file) => file.name);
    await inTurn(async () => {
      if (records.damaged.getState().length > 0) return;
      const filedIds = [...this.shelves.filed.outlines()].map((outline) => outline.id);
      const needed = [...this.busyLogIds(), ...filedIds].flatMap((logId) => this.neededFiles(logId));
      await this.removeFiles(present, new Set(needed));

      const uploaded = records.names(UPLOADS).map((name) => name.slice(UPLOADS.length));
      await this.forgetUploads(uploaded, new Set(this.busyLogIds().flatMap((logId) => this.unsentFiles(logId))));
    });
  }

  async spaceUsed(): Promise<SpaceUsed> {
    const files = await this.context.media.list();
    const freeable = this.deliveredFiles();
    const bytesOf = (some: typeof files): number => some.reduce((sum, file) => sum + file.sizeBytes, 0);
    return { totalBytes: bytesOf(files), freeableBytes: bytesOf(files.filter((file) => freeable.has(file.name))) };
  }

  /** Removes media that the server holds. It downloads again when opened. */
  async freeDelivered(): Promise<void> {
    const { media, inTurn } = this.context;
    for (const { name } of await this.presentAndDelivered()) {
      await inTurn(async () => {
        if (!this.busyLogIds().some((logId) => this.unsentFiles(logId).includes(name))) await media.remove(name);
      });
    }
  }

  private async presentAndDelivered(): Promise<{ name: string }[]> {
    const files = await this.context.media.list();
    const delivered = this.deliveredFiles();
    return files.filter((file) => delivered.has(file.name));
  }

  private deliveredFiles(): Set<string> {
    const unsent = new Set(this.busyLogIds().flatMap((logId) => this.unsentFiles(logId)));
    const filed = [...this.shelves.filed.outlines()].flatMap((outline) => outline.files);
    return new Set(filed.filter((name) => !unsent.has(name)));
  }

  private busyLogIds(): string[] {
    const { copies, queue } = this.shelves;
    return [...new Set([...copies.logIds(), ...queue.items().map((item) => item.logId), ...this.heldByLog.keys()])];
  }

  private unsentFiles(logId: string): string[] {
    const { copies, queue } = this.shelves;
    const forms = [
      ...copies.of(logId).flatMap((copy) => [copy.form, copy.savedForm]),
      ...queue.of(logId).map((item) => (item.kind === 'email' ? item.draft : undefined)),
    ];
    return [...forms.flatMap((form) => (form ? fileNamesOf(form) : [])), ...(this.heldByLog.get(logId) ?? [])];
  }

  private neededFiles(logId: string): string[] {
    const { copies, filed } = this.shelves;
    const shown = copies.latest(logId)?.savedForm ? [] : (filed.outline(logId)?.files ?? []);
    return [...this.unsentFiles(logId), ...shown];
  }

  private async removeFiles(fileNames: readonly string[], except: ReadonlySet<string>): Promise<void> {
    const { media, warn } = this.context;
    for (const name of new Set(fileNames)) if (!except.has(name)) await media.remove(name).catch(warn);
  }

  private async forgetUploads(fileNames: readonly string[], except: ReadonlySet<string>): Promise<void> {
    const { records, warn } = this.context;
    for (const name of new Set(fileNames)) {
      if (!except.has(name) && this.remoteKeys.delete(UPLOADS + name)) await records.remove(UPLOADS + name).catch(warn);
    }
  }
}
