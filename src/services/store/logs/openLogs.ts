import { createStore } from 'zustand/vanilla';

import { growsTooLarge, storesAlike } from '../../../rules/form/formChanges';
import { blankForm, formFromLog, type LogForm } from '../../../rules/form/logForm';
import { LOG_TOO_LARGE_MESSAGE } from '../../../rules/log/dailyLog';
import type { DecimalMark } from '../../../rules/log/quantity';
import { localDay } from '../../../rules/values/calendar';
import type { Clock } from '../../../types/clock';
import { messageOf } from '../../../utils/messageOf';
import type { OutboxQueue } from '../outbox/outboxQueue';
import { instantNow } from '../storage/environment';
import type { WriteLock } from '../storage/writeLock';
import type { AutosaveTimers } from './autosaveTimers';
import type { FileCleanup } from './fileCleanup';
import type { LogList } from './logList';
import { fileNamesOf } from './outline';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies, WorkingCopy } from './workingCopies';

type Needs = {
  clock: Clock;
  newId: () => string;
  decimalMark: DecimalMark;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  logList: LogList;
  fileCleanup: FileCleanup;
  autosaves: AutosaveTimers;
};

const AUTOSAVE_MS = 300;
const RESAVE_MS = 5_000;

export const LOG_GONE_MESSAGE = 'This log is no longer on this phone.';

/** `saveError` is set while what is on screen is not what is stored. */
export type OpenLog = { form: LogForm; saveError?: string };

/** The logs that are open for editing. Applies edits at once, starts new revisions, and autosaves. */
export class OpenLogs {
  readonly state = createStore<Readonly<Partial<Record<string, OpenLog>>>>(() => ({}));
  /** Copies whose Submit is being stored; an edit meanwhile must not touch them. */
  readonly freezing = new Set<WorkingCopy>();
  private readonly readers = new Map<string, number>();
  private readonly locked = new Set<string>();

  constructor(private readonly needs: Needs) {}

  form(logId: string): LogForm | undefined {
    return this.state.getState()[logId]?.form;
  }

  /** A blank log dated today. Nothing is stored or listed until the first edit. */
  create(): string {
    const { newId, clock, decimalMark } = this.needs;
    const logId = newId();
    this.show(logId, { form: blankForm(localDay(clock.now()), decimalMark) });
    return logId;
  }

  /** The log as it stands, open or not. */
  async read(lock: WriteLock, logId: string): Promise<LogForm | undefined> {
    return this.form(logId) ?? this.readStored(logId);
  }

  /** Makes the log editable until `close`. Resolves false if there is no such log, or it cannot be read. */
  async open(lock: WriteLock, logId: string): Promise<boolean> {
    this.readers.set(logId, (this.readers.get(logId) ?? 0) + 1);
    if (!this.form(logId)) await this.reload(logId);
    return this.form(logId) !== undefined;
  }

  close(logId: string): void {
    const readers = (this.readers.get(logId) ?? 1) - 1;
    if (readers > 0) {
      this.readers.set(logId, readers);
      return;
    }
    this.readers.delete(logId);
    this.needs.fileCleanup.letGo(logId);
    this.show(logId, undefined);
  }

  /** Applies at once, and autosaves. Throws, changing nothing, if the log would grow past its limit. */
  edit(logId: string, change: (form: LogForm) => LogForm): void {
    const open = this.state.getState()[logId];
    if (!open || this.locked.has(logId)) return;

    const form = change(open.form);
    if (storesAlike(open.form, form)) return;
    if (growsTooLarge(open.form, form)) throw new Error(LOG_TOO_LARGE_MESSAGE);

    const draft = this.unfrozenCopy(logId);
    const updatedAt = instantNow(this.needs.clock);
    if (draft) Object.assign(draft, { form, updatedAt });
    else this.beginRevision(logId, form, updatedAt);
    this.show(logId, { ...open, form });
    this.needs.autosaves.start(logId, AUTOSAVE_MS);
  }

  /** Stores the log's unsaved edits, if any. */
  async save(lock: WriteLock, logId: string): Promise<void> {
    this.needs.autosaves.cancel(logId);
    const copy = this.needs.copies.latest(logId);
    try {
      if (copy && copy.form !== copy.savedForm) await this.needs.copies.save(lock, copy);
      this.showSaveError(logId, undefined);
    } catch (error) {
      this.showSaveError(logId, messageOf(error));
      this.needs.autosaves.start(logId, RESAVE_MS);
      throw error;
    } finally {
      this.needs.logList.refresh([logId]);
    }
  }

  /** Stores what Submit adds to a copy that it is freezing. That is no edit, so no new revision begins. */
  async complete(lock: WriteLock, copy: WorkingCopy, form: LogForm): Promise<void> {
    if (form === copy.form) return;
    const open = this.state.getState()[copy.logId];
    if (open?.form === copy.form) this.show(copy.logId, { ...open, form });
    await this.needs.copies.save(lock, Object.assign(copy, { form }));
  }

  /** Throws away or swaps a log's content, taking no edits meanwhile, then shows what is left. */
  async replacing(lock: WriteLock, logId: string, change: () => Promise<void>): Promise<void> {
    this.locked.add(logId);
    try {
      await change();
    } finally {
      this.needs.fileCleanup.letGo(logId);
      if (this.readers.has(logId)) await this.reload(logId);
      else this.show(logId, undefined);
      this.locked.delete(logId);
    }
  }

  private async readStored(logId: string): Promise<LogForm | undefined> {
    const { copies, queue, serverCopies } = this.needs;
    if (queue.isDeleting(logId)) return undefined;
    const copy = copies.latest(logId);
    if (copy) return copy.form;
    const [log] = await serverCopies.read([logId]);
    return log && formFromLog(log, this.needs.decimalMark);
  }

  private async reload(logId: string): Promise<void> {
    const form = await this.readStored(logId);
    if (form) this.needs.fileCleanup.hold(logId, fileNamesOf(form));
    this.show(logId, form && { form });
  }

  private unfrozenCopy(logId: string): WorkingCopy | undefined {
    const copy = this.needs.copies.latest(logId);
    return copy && !this.freezing.has(copy) && !this.needs.queue.submitOf(copy) ? copy : undefined;
  }

  private beginRevision(logId: string, form: LogForm, updatedAt: string): void {
    const { copies, queue, serverCopies } = this.needs;
    const last = copies.latest(logId);
    const submit = last && queue.submitOf(last);
    const leftThePhone = last?.leftThePhone ?? submit?.dispatched;
    // The server never took a refused revision, so its number is still free.
    const wasRefused = submit?.failure;
    const revision = last && wasRefused ? last.revision : (last?.revision ?? serverCopies.revision(logId)) + 1;
    const generation = (last?.generation ?? 0) + 1;
    copies.add({
      id: this.needs.newId(),
      logId,
      generation,
      revision,
      leftThePhone,
      refusal: wasRefused?.message,
      updatedAt,
      form,
    });
    this.needs.logList.refresh([logId]);
  }

  private showSaveError(logId: string, saveError: string | undefined): void {
    const open = this.state.getState()[logId];
    if (open && open.saveError !== saveError) this.show(logId, { ...open, saveError });
  }

  private show(logId: string, open: OpenLog | undefined): void {
    this.needs.logList.editing[open ? 'add' : 'delete'](logId);
    this.state.setState(({ [logId]: _before, ...others }) => (open ? { ...others, [logId]: open } : others), true);
  }
}
