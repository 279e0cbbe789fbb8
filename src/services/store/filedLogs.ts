import { storedLogSchema, type StoredLog } from '../../rules/log';
import { indexRecord, type LogOutline } from './formats';
import { outlineOf } from './outline';
import type { StoreContext } from './storeContext';

const FOLDER = 'filed/';
const LOGS_PER_READ = 200;

const nameOf = ({ id, revision }: { id: string; revision: number }): string => `${FOLDER}${id}/${revision}`;

// Sixteen parts by the id's first digit keep years of logs far below Android's limit on one value.
const indexPartOf = (logId: string): string => `index/${logId.charAt(0).toLowerCase()}`;

/**
 * The phone's mirror of what the server holds. A record never changes and its key names its revision, so the index is
 * a cache that can be checked against the keys alone.
 */
export class FiledLogs {
  private readonly index = new Map<string, LogOutline>();
  private readonly unreadable = new Set<string>();

  private constructor(private readonly context: StoreContext) {}

  static async open(context: StoreContext): Promise<FiledLogs> {
    const filed = new FiledLogs(context);
    await filed.loadIndex();
    return filed;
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

  async put(logs: readonly StoredLog[]): Promise<void> {
    const { records, warn } = this.context;
    const superseded = logs.flatMap(({ id, revision }) => {
      const earlier = this.index.get(id);
      return earlier && earlier.revision !== revision ? [nameOf(earlier)] : [];
    });
    await records.writeMany(logs.map((log) => [nameOf(log), log]));
    for (const log of logs) this.addToIndex(log);
    await this.storeIndex(logs.map((log) => log.id));
    for (const name of superseded) await records.remove(name).catch(warn);
  }

  async remove(logId: string): Promise<void> {
    const { records } = this.context;
    this.unreadable.delete(logId);
    if (!this.index.has(logId)) return;
    for (const name of records.names(`${FOLDER}${logId}/`)) await records.remove(name);
    this.index.delete(logId);
    await this.storeIndex([logId]);
  }

  private addToIndex(log: StoredLog): void {
    this.index.set(log.id, outlineOf(log, { id: log.id, revision: log.revision, updatedAt: log.submittedAt }));
    this.unreadable.delete(log.id);
  }

  private async readNamed(names: readonly string[]): Promise<StoredLog[]> {
    const { records } = this.context;
    const logs = await records.readMany(names, storedLogSchema);
    for (const name of names) if (records.isDamaged(name)) this.unreadable.add(name.split('/')[1] ?? '');
    return [...logs.values()];
  }

  private async loadIndex(): Promise<void> {
    const { records, warn } = this.context;
    const parts = await records.readMany(records.names('index/'), indexRecord, { expendable: true });
    const cached = new Map([...parts.values()].flat().map((outline) => [nameOf(outline), outline]));

    const newest = new Map<string, { id: string; revision: number }>();
    for (const name of records.names(FOLDER)) {
      const [, id = '', revision] = name.split('/');
      const found = { id, revision: Number(revision) };
      const rival = newest.get(id);
      if (!rival || rival.revision < found.revision) newest.set(id, found);
      if (rival) await records.remove(nameOf(rival.revision < found.revision ? rival : found)).catch(warn);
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
    await this.storeIndex(unindexed.map((log) => log.id));
  }

  private async storeIndex(changedIds: readonly string[]): Promise<void> {
    if (changedIds.length === 0) return;
    const parts = new Map(changedIds.map((id): [string, LogOutline[]] => [indexPartOf(id), []]));
    for (const outline of this.index.values()) parts.get(indexPartOf(outline.id))?.push(outline);
    await this.context.records.writeMany([...parts]).catch(this.context.warn);
  }
}
