import { createStore } from 'zustand/vanilla';

import { localDay } from '../../rules/calendar';
import { isTooLarge, LOG_TOO_LARGE_MESSAGE } from '../../rules/log';
import { blankForm, formOf, type LogForm } from '../../rules/logForm';
import { messageOf } from '../../utils/messageOf';
import type { Catalog } from './catalog';
import type { LogFiles } from './logFiles';
import type { LogShelves } from './logShelves';
import { fileNamesOf } from './outline';
import { instantNow, type StoreContext } from './storeContext';
import type { WorkingCopy } from './workingCopies';

const AUTOSAVE_MS = 300;
const RESAVE_MS = 5_000;

export const LOG_GONE_MESSAGE = 'This log is no longer on this phone.';

/** `saveError` is set while what is on screen is not what is stored. */
export type OpenLog = { form: LogForm; saveError?: string };

/** The logs that are open for editing. Applies edits at once, starts new revisions, and autosaves. */
export class LogDesk {
  readonly state = createStore<Readonly<Partial<Record<string, OpenLog>>>>(() => ({}));
  /** Copies whose Submit is being stored; an edit meanwhile must not touch them. */
  readonly freezing = new Set<WorkingCopy>();
  private readonly readers = new Map<string, number>();
  private readonly autosaves = new Map<string, () => void>();
  private readonly locked = new Set<string>();

  constructor(
    private readonly context: StoreContext,
    private readonly shelves: LogShelves,
    private readonly catalog: Catalog,
    private readonly files: LogFiles,
    private readonly autosave: (logId: string) => Promise<void>,
  ) {}

  form(logId: string): LogForm | undefined {
    return this.state.getState()[logId]?.form;
  }

  /** Nothing is stored or listed until the first edit. */
  create(): string {
    const { newId, clock, decimalMark } = this.context;
    const logId = newId();
    this.show(logId, { form: blankForm(localDay(clock.now()), decimalMark) });
    return logId;
  }

  /** The log as it stands, open or not. */
  async read(logId: string): Promise<LogForm | undefined> {
    return this.form(logId) ?? this.readStored(logId);
  }

  async open(logId: string): Promise<void> {
    this.readers.set(logId, (this.readers.get(logId) ?? 0) + 1);
    if (!this.form(logId)) await this.reload(logId);
  }

  close(logId: string): void {
    const readers = (this.readers.get(logId) ?? 1) - 1;
    if (readers > 0) {
      this.readers.set(logId, readers);
      return;
    }
    this.readers.delete(logId);
    this.files.letGo(logId);
    this.show(logId, undefined);
  }

  /** Throws, changing nothing, if the log would grow past its limit. */
  edit(logId: string, change: (form: LogForm) => LogForm): void {
    const open = this.state.getState()[logId];
    if (!open || this.locked.has(logId)) return;

    const form = change(open.form);
    const [before, after] = [JSON.stringify(open.form), JSON.stringify(form)];
    if (before === after) return;
    if (after.length > before.length && isTooLarge(form)) throw new Error(LOG_TOO_LARGE_MESSAGE);

    const draft = this.draftOf(logId);
    const updatedAt = instantNow(this.context);
    if (draft) Object.assign(draft, { form, updatedAt });
    else this.beginRevision(logId, form, updatedAt);
    this.show(logId, { ...open, form });
    this.saveAfter(logId, AUTOSAVE_MS);
  }

  /** Stores the log's unsaved edits, if any. The caller takes a turn. */
  async save(logId: string): Promise<void> {
    this.cancelAutosave(logId);
    const copy = this.shelves.copies.latest(logId);
    try {
      if (copy && copy.form !== copy.savedForm) await this.shelves.copies.save(copy);
      this.showSaveError(logId, undefined);
    } catch (error) {
      this.showSaveError(logId, messageOf(error));
      this.saveAfter(logId, RESAVE_MS);
      throw error;
    } finally {
      this.catalog.refresh([logId]);
    }
  }

  unsavedLogIds(): string[] {
    const { copies } = this.shelves;
    return copies.logIds().filter((logId) => copies.latest(logId)?.form !== copies.latest(logId)?.savedForm);
  }

  /** Throws away or swaps a log's content, taking no edits meanwhile, then shows what is left. */
  async replacing(logId: string, change: () => Promise<void>): Promise<void> {
    this.locked.add(logId);
    try {
      await change();
    } finally {
      this.files.letGo(logId);
      if (this.readers.has(logId)) await this.reload(logId);
      else this.show(logId, undefined);
      this.locked.delete(logId);
    }
  }

  stopAutosaving(): void {
    for (const logId of [...this.autosaves.keys()]) this.cancelAutosave(logId);
  }

  private async readStored(logId: string): Promise<LogForm | undefined> {
    const { copies, queue, filed } = this.shelves;
    if (queue.isDeleting(logId)) return undefined;
    const copy = copies.latest(logId);
    if (copy) return copy.form;
    const [log] = await filed.read([logId]);
    return log && formOf(log, this.context.decimalMark);
  }

  private async reload(logId: string): Promise<void> {
    const form = await this.readStored(logId);
    if (form) this.files.hold(logId, fileNamesOf(form));
    this.show(logId, form && { form });
  }

  private draftOf(logId: string): WorkingCopy | undefined {
    const copy = this.shelves.copies.latest(logId);
    return copy && !this.freezing.has(copy) && !this.shelves.queue.submitOf(copy) ? copy : undefined;
  }

  private beginRevision(logId: string, form: LogForm, updatedAt: string): void {
    const { copies, queue, filed } = this.shelves;
    const last = copies.latest(logId);
    const submit = last && queue.submitOf(last);
    const leftThePhone = last?.leftThePhone ?? submit?.dispatched;
    // The server never took a refused revision, so its number is still free.
    const wasRefused = submit?.failure;
    const revision = last && wasRefused ? last.revision : (last?.revision ?? filed.revision(logId)) + 1;
    const generation = (last?.generation ?? 0) + 1;
    copies.add({ id: this.context.newId(), logId, generation, revision, leftThePhone, updatedAt, form });
    this.catalog.refresh([logId]);
  }

  // Not put off by further edits, or steady typing would never be saved.
  private saveAfter(logId: string, delayMs: number): void {
    if (this.autosaves.has(logId)) return;
    const { clock, warn } = this.context;
    this.autosaves.set(
      logId,
      clock.after(delayMs, () => void this.autosave(logId).catch(warn)),
    );
  }

  private cancelAutosave(logId: string): void {
    this.autosaves.get(logId)?.();
    this.autosaves.delete(logId);
  }

  private showSaveError(logId: string, saveError: string | undefined): void {
    const open = this.state.getState()[logId];
    if (open && open.saveError !== saveError) this.show(logId, { ...open, saveError });
  }

  private show(logId: string, open: OpenLog | undefined): void {
    this.state.setState(({ [logId]: _before, ...others }) => (open ? { ...others, [logId]: open } : others), true);
  }
}
