import type { MediaFolder } from '../../../types/mediaFolder';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { Warn } from '../storage/environment';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { fileNamesOf } from './outline';
import type { ServerCopies } from './serverCopies';
import type { Uploads } from './uploads';
import type { WorkingCopies } from './workingCopies';

type Needs = {
  records: Records;
  media: MediaFolder;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  uploads: Uploads;
  warn: Warn;
};

/** Knows which media files are still needed, and removes the rest. */
export class FileCleanup {
  /** Files seen while a log is open stay until it closes, so that Undo can bring an issue back whole. */
  private readonly heldByLog = new Map<string, Set<string>>();

  constructor(private readonly needs: Needs) {}

  hold(logId: string, fileNames: readonly string[]): void {
    this.heldByLog.set(logId, new Set([...(this.heldByLog.get(logId) ?? []), ...fileNames]));
  }

  /** Of one file, or of all the log's. */
  letGo(logId: string, fileName?: string): void {
    if (fileName) this.heldByLog.get(logId)?.delete(fileName);
    else this.heldByLog.delete(logId);
  }

  /** Makes a change, then frees whatever those logs needed before it and no longer do. */
  async freeingAfter<Result>(
    lock: WriteLock,
    logIds: readonly string[],
    change: () => Promise<Result>,
  ): Promise<Result> {
    const before = logIds.flatMap((logId) => this.neededFiles(logId));
    const result = await change();
    const needed = new Set(logIds.flatMap((logId) => this.neededFiles(logId)));
    const spare = before.filter((name) => !needed.has(name));
    // A file may have moved, with its issue, to another log.
    if (spare.length > 0) await this.removeFiles(spare, this.allUnsentFiles());
    await this.forgetUploads(lock, before, new Set(logIds.flatMap((logId) => this.unsentFiles(logId))));
    return result;
  }

  /** Removes those of these files that no log needs. A damaged record may name any file, so then none is touched. */
  async removeStrays(lock: WriteLock, fileNames: readonly string[]): Promise<void> {
    const { records, serverCopies, uploads } = this.needs;
    if (records.damaged.getState().length > 0) return;
    const deliveredIds = [...serverCopies.outlines()].map((outline) => outline.id);
    const needed = [...this.busyLogIds(), ...deliveredIds].flatMap((logId) => this.neededFiles(logId));
    await this.removeFiles(fileNames, new Set(needed));
    await this.forgetUploads(lock, uploads.storedFileNames(), this.allUnsentFiles());
  }

  /** Resolves false if unsent work needs the file. */
  async removeUnlessUnsent(_lock: WriteLock, fileName: string): Promise<boolean> {
    if (this.allUnsentFiles().has(fileName)) return false;
    await this.needs.media.remove(fileName);
    return true;
  }

  /** The files that only the server's copies name. */
  deliveredFiles(): Set<string> {
    const unsent = this.allUnsentFiles();
    const named = [...this.needs.serverCopies.outlines()].flatMap((outline) => outline.files);
    return new Set(named.filter((name) => !unsent.has(name)));
  }

  unsentFiles(logId: string): string[] {
    const { copies, queue } = this.needs;
    const forms = [
      ...copies.of(logId).flatMap((copy) => [copy.form, copy.savedForm]),
      ...queue.of(logId).map((item) => (item.kind === 'email' ? item.draft : undefined)),
      queue.repairOf(logId)?.log,
    ];
    return [...forms.flatMap((form) => (form ? fileNamesOf(form) : [])), ...(this.heldByLog.get(logId) ?? [])];
  }

  private allUnsentFiles(): Set<string> {
    return new Set(this.busyLogIds().flatMap((logId) => this.unsentFiles(logId)));
  }

  private busyLogIds(): string[] {
    const { copies, queue } = this.needs;
    return [...new Set([...copies.logIds(), ...queue.items().map((item) => item.logId), ...this.heldByLog.keys()])];
  }

  /** A submitted file that a draft drops stays until that draft has arrived, since it may be the last copy. */
  private neededFiles(logId: string): string[] {
    return [...this.unsentFiles(logId), ...(this.needs.serverCopies.outline(logId)?.files ?? [])];
  }

  private async removeFiles(fileNames: readonly string[], except: ReadonlySet<string>): Promise<void> {
    const { media, warn } = this.needs;
    for (const name of new Set(fileNames)) if (!except.has(name)) await media.remove(name).catch(warn);
  }

  private async forgetUploads(
    lock: WriteLock,
    fileNames: readonly string[],
    except: ReadonlySet<string>,
  ): Promise<void> {
    for (const name of new Set(fileNames)) if (!except.has(name)) await this.needs.uploads.forget(lock, name);
  }
}
