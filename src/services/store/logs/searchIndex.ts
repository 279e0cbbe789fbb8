import { createStore } from 'zustand/vanilla';

import type { LogForm } from '../../../rules/form/logForm';
import { logWords } from '../../../rules/search/logWords';
import type { Warn } from '../storage/environment';
import { wordsRecord, type LogOutline, type StoredWords } from '../storage/formats';
import type { Records } from '../storage/records';
import { fittingOneValue } from '../storage/valueLimit';
import type { WriteLock } from '../storage/writeLock';
import type { LogList } from './logList';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies } from './workingCopies';

type Needs = { records: Records; warn: Warn; copies: WorkingCopies; serverCopies: ServerCopies; logList: LogList };

const FOLDER = 'words/';
const LOGS_PER_STEP = 100;

/** One of 256 small parts, so that deleting a log can take its words along by dropping the part. */
export const wordsPartOf = (logId: string): string => FOLDER + logId.slice(0, 2).toLowerCase();

/** A new object after each change, so that a search is run again. `unread` counts the logs that it cannot find yet. */
export type Searchable = { wordsOf(logId: string): string | undefined; unread: number };

/**
 * The words of every log. Nothing is read at launch or written by a pull: the first search fills the stored cache from
 * the server's copies, and later ones add the logs that are new.
 */
export class SearchIndex {
  readonly state = createStore<Searchable | undefined>(() => undefined);
  private readonly filed = new Map<string, StoredWords>();
  private readonly unsent = new WeakMap<LogForm, string>();
  private readonly unsavedParts = new Set<string>();

  constructor(private readonly needs: Needs) {}

  /** Takes in the next few logs, newest first, holding the lock only briefly. Resolves whether there are more. */
  async readMore(lock: WriteLock): Promise<boolean> {
    const { logList, serverCopies } = this.needs;
    if (!this.state.getState()) await this.loadCache();

    const unread = logList.state
      .getState()
      .flatMap(({ id }) => serverCopies.outline(id) ?? [])
      .filter((outline) => !this.isCurrent(outline));
    const step = unread.splice(0, LOGS_PER_STEP);
    const logs = new Map((await serverCopies.read(step.map(({ id }) => id))).map((log) => [log.id, log]));
    for (const { id, revision, updatedAt } of step) {
      const log = logs.get(id);
      // A damaged copy has no words until it has been fetched again.
      if (!log && !serverCopies.unreadableIds().includes(id)) continue;
      this.filed.set(id, { id, revision, updatedAt, words: log ? logWords(log) : '' });
      if (log) this.unsavedParts.add(wordsPartOf(id));
    }

    this.state.setState({ wordsOf: (logId) => this.wordsOf(logId), unread: unread.length }, true);
    if (unread.length === 0) await this.storeCache(lock);
    return unread.length > 0;
  }

  private wordsOf(logId: string): string | undefined {
    const form = this.needs.copies.latest(logId)?.form;
    if (!form) return this.filed.get(logId)?.words;
    const words = this.unsent.get(form) ?? logWords(form);
    this.unsent.set(form, words);
    return words;
  }

  private isCurrent(outline: LogOutline | undefined): boolean {
    const known = outline && this.filed.get(outline.id);
    return known !== undefined && known.revision === outline?.revision && known.updatedAt === outline.updatedAt;
  }

  private async loadCache(): Promise<void> {
    const { records } = this.needs;
    const parts = await records.readMany(records.names(FOLDER), wordsRecord, { expendable: true });
    for (const entry of [...parts.values()].flat()) this.filed.set(entry.id, entry);
  }

  private async storeCache(lock: WriteLock): Promise<void> {
    const { records, serverCopies, warn } = this.needs;
    if (this.unsavedParts.size === 0) return;
    const parts = new Map([...this.unsavedParts].map((name): [string, StoredWords[]] => [name, []]));
    for (const entry of this.filed.values()) {
      if (this.isCurrent(serverCopies.outline(entry.id))) parts.get(wordsPartOf(entry.id))?.push(entry);
    }
    this.unsavedParts.clear();
    const fitted = [...parts].map(([name, entries]) => [name, fittingOneValue(entries)] as const);
    await records.writeMany(lock, fitted).catch(warn);
  }
}
