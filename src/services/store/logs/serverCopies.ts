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
type Version = Pick<StoredLog, 'id' | 'revision'>;

const FOLDER = 'filed/';
const LOGS_PER_READ = 200;

/** A record's number is its revision, unless that is not above the number of the record that it replaces. */
const nameOf = (logId: string, number: number): string => `${FOLDER}${logId}/${number}`;

const nameInIndex = ({ id, revision, recordNumber = revision }: LogOutline): string => nameOf(id, recordNumber);
const correctedNameOf = (logId: string): string => `corrected/${logId}`;
const replacedFolderOf = (logId: string): string => `replaced/${logId}/`;

// Sixteen parts by the id's first digit each fit one value, even with years of logs.
const indexPartOf = (logId: string): string => `index/${logId.charAt(0).toLowerCase()}`;

/**
 * The phone's mirror of what the server holds. A record never changes and a later one has a higher number, so the index
 * is a cache that can be checked against the keys alone.
 */
export class ServerCopies {
  private readonly index = new Map<string, LogOutline>();
  private readonly numbers = new Map<string, number>();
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

  async read(logIds: readonly string[]): Promise<StoredLog[]> {
    return this.readNamed(logIds.flatMap((id) => this.index.get(id) ?? []).map(nameInIndex));
  }

  async put(lock: WriteLock, logs: readonly StoredLog[]): Promise<void> {
    const { records, warn } = this.needs;
    const numbered = logs.map((log) => {
      const earlier = this.numbers.get(log.id) ?? 0;
      // A damaged record stays where it is, and `Records` files its successor beside it.
      return { log, earlier, number: Math.max(log.revision, this.unreadable.has(log.id) ? earlier : earlier + 1) };
    });
    await records.writeMany(
      lock,
      numbered.map(({ log, number }) => [nameOf(log.id, number), log]),
    );
    for (const { log, number } of numbered) this.addToIndex(log, number);
    await this.storeIndex(
      lock,
      logs.map((log) => log.id),
    );
    for (const { log, earlier, number } of numbered) {
      if (earlier === number) continue;
      if (earlier > 0) await this.keepAsCorrected(lock, nameOf(log.id, earlier), log).catch(warn);
      await records.remove(lock, nameOf(log.id, earlier)).catch(warn);
    }
  }

  /** The revision that the server's copy took the place of on this phone, for its report to list what changed. */
  async correctedBy({ id, revision }: StoredLog): Promise<StoredLog | undefined> {
    const earlier = await this.readIfWhole(correctedNameOf(id));
    return earlier && earlier.revision < revision ? earlier : undefined;
  }

  /** Keeps the log whose place this revision took, which the next pull removes, for the report to name it. */
  async keepAsReplaced(lock: WriteLock, { id, revision }: Version, replacedId: string): Promise<void> {
    const [replaced] = await this.read([replacedId]);
    if (replaced) await this.needs.records.write(lock, replacedFolderOf(id) + String(revision), replaced);
  }

  replacedBy({ id, revision }: Version): Promise<StoredLog | undefined> {
    return this.readIfWhole(replacedFolderOf(id) + String(revision));
  }

  async remove(lock: WriteLock, logId: string): Promise<void> {
    const { records } = this.needs;
    this.unreadable.delete(logId);
    if (!this.index.has(logId)) return;
    await records.remove(lock, wordsPartOf(logId));
    await records.remove(lock, correctedNameOf(logId));
    for (const name of records.names(replacedFolderOf(logId))) await records.remove(lock, name);
    for (const name of records.names(`${FOLDER}${logId}/`)) await records.remove(lock, name);
    this.index.delete(logId);
    this.numbers.delete(logId);
    await this.storeIndex(lock, [logId]);
  }

  private async readIfWhole(name: string): Promise<StoredLog | undefined> {
    return (await this.needs.records.readMany([name], receivedLogSchema, { expendable: true })).get(name);
  }

  private async keepAsCorrected(lock: WriteLock, name: string, log: StoredLog): Promise<void> {
    const earlier = await this.readIfWhole(name);
    if (earlier && earlier.revision < log.revision)
      await this.needs.records.write(lock, correctedNameOf(log.id), earlier);
  }

  private addToIndex(log: StoredLog, number: number): void {
    const { id, revision, submittedAt, lostFiles } = log;
    const recordNumber = number === revision ? undefined : number;
    this.index.set(id, { ...outlineOf(log, { id, revision, updatedAt: submittedAt }), lostFiles, recordNumber });
    this.numbers.set(id, number);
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
    const cached = new Map([...parts.values()].flat().map((outline) => [nameInIndex(outline), outline]));

    for (const name of records.names(FOLDER)) {
      const [, id = '', number] = name.split('/');
      const rival = this.numbers.get(id);
      this.numbers.set(id, Math.max(Number(number), rival ?? 0));
      if (rival) await records.remove(lock, nameOf(id, Math.min(Number(number), rival))).catch(warn);
    }

    const unindexed = [];
    for (const [id, number] of this.numbers) {
      const outline = cached.get(nameOf(id, number));
      if (outline) this.index.set(id, outline);
      else unindexed.push({ id, name: nameOf(id, number) });
    }
    for (let start = 0; start < unindexed.length; start += LOGS_PER_READ) {
      const logs = await this.readNamed(unindexed.slice(start, start + LOGS_PER_READ).map(({ name }) => name));
      for (const log of logs) this.addToIndex(log, this.numbers.get(log.id) ?? log.revision);
    }
    await this.storeIndex(
      lock,
      unindexed.map(({ id }) => id),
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
