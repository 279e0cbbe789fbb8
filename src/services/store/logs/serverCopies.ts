import type { StoredLog } from '../../../rules/log/dailyLog';
import { receivedLogSchema } from '../../../rules/log/newerFields';
import type { Warn } from '../storage/environment';
import { indexRecord, type LogOutline } from '../storage/formats';
import type { Records } from '../storage/records';
import { fittingOneValue } from '../storage/valueLimit';
import type { WriteLock } from '../storage/writeLock';
import { outlineOf } from './outline';
import { wordsPartOf } from './searchIndex';

type Needs = { records: Records; warn: Warn };

const FOLDER = 'filed/';
const LOGS_PER_READ = 200;

const nameOf = ({ id, revision }: { id: string; revision: number }): string => `${FOLDER}${id}/${revision}`;

// Sixteen parts by the id's first digit each fit one value, even with years of logs.
const indexPartOf = (logId: string): string => `index/${logId.charAt(0).toLowerCase()}`;

/**
 * The phone's mirror of what the server holds. A record never changes and its key names its revision, so the index is
 * a cache that can be checked against the keys alone.
 */
export class ServerCopies {
  private readonly index = new Map<string, LogOutline>();
  private readonly unreadable = new Set<string>();

  private constructor(private readonly needs: Needs) {}

  static async open(lock: WriteLock, needs: Needs): Promise<ServerCopies> {
    const serverCopies = new ServerCopies(needs);
    await serverCopies.loadIndex(lock);
    return serverCopies;
  }

  outlines(): IterableIterator<LogOutline> {
    return this.index.values();
  }

  outline(logId: string): LogOutline | undefined {
    return this.index.get(logId);
  }

  revision(logId: string): number {
    return this.index.get(logId)?.revision ?? 0;
  }

  /** Logs whose record is damaged, and which the server can supply again. */
  unreadableIds(): string[] {
    return [...this.unreadable];
  }

  wants(log: StoredLog): boolean {
    return log.revision > this.revision(log.id) || this.unreadable.has(log.id);
  }

  async read(logIds: readonly string[]): Promise<StoredLog[]> {
    return this.readNamed(logIds.flatMap((id) => this.index.get(id) ?? []).map(nameOf));
  }

  async put(lock: WriteLock, logs: readonly StoredLog[]): Promise<void> {
    const { records, warn } = this.needs;
    const superseded = logs.flatMap(({ id, revision }) => {
      const earlier = this.index.get(id);
      return earlier && earlier.revision !== revision ? [nameOf(earlier)] : [];
    });
    await records.writeMany(
      lock,
      logs.map((log) => [nameOf(log), log]),
    );
    for (const log of logs) this.addToIndex(log);
    await this.storeIndex(
      lock,
      logs.map((log) => log.id),
    );
    for (const name of superseded) await records.remove(lock, name).catch(warn);
  }

  async remove(lock: WriteLock, logId: string): Promise<void> {
    const { records } = this.needs;
    this.unreadable.delete(logId);
    if (!this.index.has(logId)) return;
    await records.remove(lock, wordsPartOf(logId));
    for (const name of records.names(`${FOLDER}${logId}/`)) await records.remove(lock, name);
    this.index.delete(logId);
    await this.storeIndex(lock, [logId]);
  }

  private addToIndex(log: StoredLog): void {
    this.index.set(log.id, outlineOf(log, { id: log.id, revision: log.revision, updatedAt: log.submittedAt }));
    this.unreadable.delete(log.id);
  }

  private async readNamed(names: readonly string[]): Promise<StoredLog[]> {
    const { records } = this.needs;
    const logs = await records.readMany(names, receivedLogSchema);
    for (const name of names) if (records.isDamaged(name)) this.unreadable.add(name.split('/')[1] ?? '');
    return [...logs.values()];
  }

  private async loadIndex(lock: WriteLock): Promise<void> {
    const { records, warn } = this.needs;
    const parts = await records.readMany(records.names('index/'), indexRecord, { expendable: true });
    const cached = new Map([...parts.values()].flat().map((outline) => [nameOf(outline), outline]));

    const newest = new Map<string, { id: string; revision: number }>();
    for (const name of records.names(FOLDER)) {
      const [, id = '', revision] = name.split('/');
      const found = { id, revision: Number(revision) };
      const rival = newest.get(id);
      if (!rival || rival.revision < found.revision) newest.set(id, found);
      if (rival) await records.remove(lock, nameOf(rival.revision < found.revision ? rival : found)).catch(warn);
    }

    const unindexed = [];
    for (const log of newest.values()) {
      const outline = cached.get(nameOf(log));
      if (outline) this.index.set(log.id, outline);
      else unindexed.push(log);
    }
    for (let start = 0; start < unindexed.length; start += LOGS_PER_READ) {
      const logs = await this.readNamed(unindexed.slice(start, start + LOGS_PER_READ).map(nameOf));
      for (const log of logs) this.addToIndex(log);
    }
    await this.storeIndex(
      lock,
      unindexed.map((log) => log.id),
    );
  }

  private async storeIndex(lock: WriteLock, changedIds: readonly string[]): Promise<void> {
    if (changedIds.length === 0) return;
    const parts = new Map(changedIds.map((id): [string, LogOutline[]] => [indexPartOf(id), []]));
    for (const outline of this.index.values()) parts.get(indexPartOf(outline.id))?.push(outline);
    const fitted = [...parts].map(([name, outlines]) => [name, fittingOneValue(outlines)] as const);
    await this.needs.records.writeMany(lock, fitted).catch(this.needs.warn);
  }
}
