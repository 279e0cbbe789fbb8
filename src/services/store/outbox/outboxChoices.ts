import { isCancellable } from '../../../outbox/choices';
import { isConflict, type Failure, type OutboxItem } from '../../../outbox/items';
import type { LogForm } from '../../../rules/form/logForm';
import type { LogCleanup } from '../logs/logCleanup';
import type { OpenLogs } from '../logs/openLogs';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import type { ServerChanges } from '../pull/serverChanges';
import type { Warn } from '../storage/environment';
import type { WriteLock } from '../storage/writeLock';
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';

type Needs = {
  warn: Warn;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  openLogs: OpenLogs;
  logCleanup: LogCleanup;
  serverChanges: ServerChanges;
};

const EMAIL_OUTLIVED_ITS_LOG = 'You discarded the version that this email was for. Retry sends the one on the server.';

/** What the user can decide about an outbox item. A choice that no longer applies, as on a second tap, does nothing. */
export class OutboxChoices {
  constructor(private readonly needs: Needs) {}

  /** This phone's side of a conflict. */
  formToSend(item: OutboxItem): LogForm | undefined {
    return formToSend(this.needs.copies, item);
  }

  retry(lock: WriteLock, itemId: string): Promise<void> {
    return this.deciding(lock, itemId, async (item) => {
      if (item.failure) await this.needs.queue.retry(lock, item);
    });
  }

  /** A cancelled submission becomes a draft again, and still counts. */
  cancel(lock: WriteLock, itemId: string): Promise<void> {
    return this.deciding(lock, itemId, async (item) => {
      if (!isCancellable(item)) throw new Error('It may already be on the server, so it cannot be cancelled.');
      if (item.kind === 'delete') await this.needs.serverChanges.markBehind(lock, item.logId);
      // An earlier try may have arrived with its reply lost, whatever refused the last one.
      const latest = this.needs.copies.latest(item.logId);
      if (latest && item.dispatched) await this.needs.copies.save(lock, Object.assign(latest, { leftThePhone: true }));
      await this.needs.queue.remove(lock, item);
      await this.needs.logCleanup.dropSpentCopies(lock, item.logId).catch(this.needs.warn);
    });
  }

  sendWithout(lock: WriteLock, itemId: string): Promise<void> {
    return this.deciding(lock, itemId, async (item) => {
      if (item.failure?.cause !== 'file') return;
      await this.needs.queue.retry(lock, item, { omitted: [...(item.omitted ?? []), item.failure.attachmentId] });
    });
  }

  /** Overwrites exactly the version that the user was shown. Should the server have moved on, it asks again. */
  keepMine(lock: WriteLock, itemId: string): Promise<void> {
    return this.deciding(lock, itemId, async (item) => {
      const { failure, terms } = item;
      const { queue } = this.needs;
      if (failure?.cause === 'revision_conflict') {
        await queue.retry(lock, item, { terms: { ...terms, base: failure.current.revision } });
      } else if (failure?.cause === 'duplicate_log') {
        const { id, revision } = failure.current;
        await queue.retry(lock, item, { terms: { ...terms, replaces: id, replacesRevision: revision } });
      } else if (failure?.cause === 'deleted') {
        await queue.retry(lock, item, { terms: { ...terms, base: failure.revision, restore: 'true' } });
      }
    });
  }

  /** Throws away all of this phone's unsent revisions of the log, later drafts included. The server is not told. */
  async takeOther(lock: WriteLock, itemId: string): Promise<void> {
    const failure = this.needs.queue.find(itemId)?.failure;
    if (!failure || !isConflict(failure)) return;
    await this.deciding(lock, itemId, ({ logId }) =>
      this.needs.openLogs.replacing(lock, logId, () => this.revert(lock, logId, failure)),
    );
    if (failure.cause === 'duplicate_log') await this.needs.serverChanges.adopt(lock, failure.current);
  }

  private async revert(lock: WriteLock, logId: string, conflict: Failure): Promise<void> {
    const { copies, queue, serverCopies, logCleanup } = this.needs;
    await this.needs.serverChanges.markBehind(lock, logId);

    // These would now send another version than the one that the user meant.
    const logRemains =
      conflict.cause === 'revision_conflict' ||
      (conflict.cause === 'duplicate_log' && serverCopies.revision(logId) > 0);
    for (const item of queue.of(logId)) {
      if (item.kind !== 'email' || item.draft || item.revision <= serverCopies.revision(logId)) continue;
      if (logRemains)
        await queue.update(lock, item, { failure: { cause: 'refused', message: EMAIL_OUTLIVED_ITS_LOG } });
      else await queue.remove(lock, item);
    }

    await logCleanup.dropSpentCopies(lock, logId);
    // Newest first, so that a kill midway leaves the conflict standing rather than a later revision free to go.
    for (const copy of [...copies.of(logId)].reverse()) await logCleanup.discard(lock, copy);
    if (conflict.cause === 'revision_conflict') await serverCopies.put(lock, [conflict.current]);
    if (conflict.cause === 'deleted') await serverCopies.remove(lock, logId);
  }

  private async deciding(lock: WriteLock, itemId: string, decide: (item: OutboxItem) => Promise<void>): Promise<void> {
    const { queue, logCleanup } = this.needs;
    const item = queue.find(itemId);
    if (item) await logCleanup.changing(lock, [item.logId], () => decide(item));
  }
}
