import { mergeForms } from '../../../rules/form/mergeForms';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { WriteLock } from '../storage/writeLock';
import type { FileCleanup } from './fileCleanup';
import type { LogActions } from './logActions';
import type { LogCleanup } from './logCleanup';
import { isFirstDraft, type LogList } from './logList';
import { LOG_GONE_MESSAGE, type OpenLogs } from './openLogs';
import { fileNamesOf } from './outline';
import type { WorkingCopies } from './workingCopies';

type Needs = {
  copies: WorkingCopies;
  queue: OutboxQueue;
  logList: LogList;
  openLogs: OpenLogs;
  fileCleanup: FileCleanup;
  logCleanup: LogCleanup;
  logActions: LogActions;
};

/** The ways out of a draft that was begun by mistake. */
export class DraftChoices {
  constructor(private readonly needs: Needs) {}

  /** Throws away the changes made since the log was last submitted. Does nothing to a log that never was. */
  async discardChanges(lock: WriteLock, logId: string): Promise<void> {
    const { copies, queue, logList, openLogs, logCleanup } = this.needs;
    if (logList.summary(logId)?.revisionBeneath === undefined) return;
    await logCleanup.changing(lock, [logId], () =>
      openLogs.replacing(lock, logId, async () => {
        for (const copy of copies.of(logId)) if (!queue.submitOf(copy)) await copies.remove(lock, copy);
      }),
    );
  }

  /** Moves what another draft holds into this open log. That draft goes only once this one has been stored. */
  async absorb(lock: WriteLock, logId: string, twinId: string): Promise<void> {
    const { logList, openLogs, fileCleanup, logActions } = this.needs;
    const twin = isFirstDraft(logList.summary(twinId)) ? await openLogs.read(lock, twinId) : undefined;
    if (!twin || !openLogs.form(logId)) throw new Error(LOG_GONE_MESSAGE);

    fileCleanup.hold(logId, fileNamesOf(twin));
    openLogs.edit(logId, (form) => mergeForms(form, twin));
    await logActions.save(lock, logId);
    await logActions.remove(lock, twinId);
  }
}
