import type { LogForm } from '../../../rules/form/logForm';
import { copyRecord, type CopyRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

/** A revision that the server does not have yet. `savedForm` is what a restart would find, if anything. */
export type WorkingCopy = CopyRecord & { savedForm?: LogForm };

export function copyName(logId: string, copyId: string): string {
  return `copy/${logId}/${copyId}`;
}

/** All unsent content, held in memory. A copy is a draft until an outbox item points at it, and then never changes. */
export class WorkingCopies {
  private readonly byLog = new Map<string, WorkingCopy[]>();

  private constructor(private readonly records: Records) {}

  static async open(records: Records): Promise<WorkingCopies> {
    const copies = new WorkingCopies(records);
    const stored = [...(await records.readMany(records.names('copy/'), copyRecord)).values()];
    for (const record of stored.sort((a, b) => a.generation - b.generation)) {
      copies.add({ ...record, savedForm: record.form });
    }
    return copies;
  }

  logIds(): string[] {
    return [...this.byLog.keys()];
  }

  unsavedLogIds(): string[] {
    return this.logIds().filter((logId) => this.latest(logId)?.form !== this.latest(logId)?.savedForm);
  }

  /** Oldest first. */
  of(logId: string): readonly WorkingCopy[] {
    return this.byLog.get(logId) ?? [];
  }

  latest(logId: string): WorkingCopy | undefined {
    return this.of(logId).at(-1);
  }

  find(logId: string, copyId: string): WorkingCopy | undefined {
    return this.of(logId).find((copy) => copy.id === copyId);
  }

  add(copy: WorkingCopy): void {
    this.byLog.set(copy.logId, [...this.of(copy.logId), copy]);
  }

  async save(lock: WriteLock, copy: WorkingCopy): Promise<void> {
    const { savedForm: _previous, ...record } = copy;
    await this.records.write(lock, copyName(copy.logId, copy.id), record);
    copy.savedForm = record.form;
  }

  async remove(lock: WriteLock, copy: WorkingCopy): Promise<void> {
    await this.records.remove(lock, copyName(copy.logId, copy.id));
    const rest = this.of(copy.logId).filter((other) => other !== copy);
    if (rest.length > 0) this.byLog.set(copy.logId, rest);
    else this.byLog.delete(copy.logId);
  }
}
