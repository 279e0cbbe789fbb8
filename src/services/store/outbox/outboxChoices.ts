import { isCancellable } from '../../../outbox/choices';
import { isConflict, termsOver, writesLog, type Failure, type OutboxItem } from '../../../outbox/items';
import type { LogForm } from '../../../rules/form/logForm';
import type { StoredLog } from '../../../rules/log/dailyLog';
import { isAmong, lineageOf } from '../../../rules/log/lineage';
import { shiftKey } from '../../../rules/values/names';
import type { LogCleanup } from '../logs/logCleanup';
import type { OpenLogs } from '../logs/openLogs';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import type { PullPosition } from '../pull/pullPosition';
import type { ServerChanges } from '../pull/serverChanges';
import type { Warn } from '../storage/environment';
import type { Receipt } from '../storage/formats';
import type { WriteLock } from '../storage/writeLock';
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';
import type { Receipts } from './receipts';

type Needs = {
  warn: Warn;
  copies: WorkingCopies;
  queue: OutboxQueue;
  receipts: Receipts;
  serverCopies: ServerCopies;
  openLogs: OpenLogs;
  logCleanup: LogCleanup;
  position: PullPosition;
  serverChanges: ServerChanges;
};

const EMAIL_OUTLIVED_ITS_LOG = 'You discarded the version that this email was for. Retry sends the one on the server.';
const OTHER_IS_GONE = 'The other version has since been deleted, moved or lost, so yours is kept. Retry sends it.';
const TOO_LATE: Record<Receipt['kind'], string> = {
  submit: 'Too late: the log has reached the server. You can still correct or delete it.',
  email: 'Too late: the email has been sent.',
  repair: 'Too late: the log is back on the server.',
  delete: 'Too late: the log has been deleted from the server.',
};

/** Whether a log is leaving this shift, on the server or by one of its items here that is still on its way. */
function leavesShift(shift: string, log: StoredLog, items: readonly OutboxItem[]): boolean {
  const takesItAway = (item: OutboxItem): boolean =>
    item.kind === 'delete' || (writesLog(item) && shiftKey(item.label) !== shift);
  return shiftKey(log) !== shift || items.some((item) => !item.failure && takesItAway(item));
}

/** The conflict with the other version as it now is, if that is the one that was shown or has grown from it. */
function conflictNow(conflict: Failure, other: StoredLog | undefined, queue: OutboxQueue): Failure | undefined {
  if (conflict.cause !== 'revision_conflict' && conflict.cause !== 'duplicate_log') return conflict;
  const { cause, current: shown } = conflict;
  if (!other || !isAmong(lineageOf(other), shown)) return undefined;
  if (cause === 'duplicate_log' && leavesShift(shiftKey(shown), other, queue.of(other.id))) return undefined;
  // Which of its lost files this phone can send again is for the next pull to find.
  return { ...conflict, current: { ...other, lostFiles: undefined } };
}

/** What the user can decide about an outbox item. A choice that no longer applies, as on a second tap, does nothing. */
export class OutboxChoices {
  constructor(private readonly needs: Needs) {}

  /** This phone's side of a conflict: what the item would send, and the log as it has been edited since. */
  myVersions(item: OutboxItem): { toSend: LogForm; latest: LogForm } | undefined {
    const { copies } = this.needs;
    const toSend = formToSend(copies, item);
    return toSend && { toSend, latest: copies.latest(item.logId)?.form ?? toSend };
  }

  retry(lock: WriteLock, itemId: string): Promise<void> {
    return this.deciding(lock, itemId, async (item) => {
      if (item.failure) await this.needs.queue.retry(lock, item);
    });
  }

  /** A cancelled submission becomes a draft again, and still counts unless it was refused. */
  async cancel(lock: WriteLock, itemId: string): Promise<void> {
    const receipt = this.needs.receipts.state.getState().find((given) => given.itemId === itemId);
    if (receipt) throw new Error(TOO_LATE[receipt.kind]);
    await this.deciding(lock, itemId, async (item) => {
      if (!isCancellable(item)) throw new Error('It may already be on the server, so it cannot be cancelled.');
      if (item.kind === 'delete') await this.needs.position.awaitConfirmation(lock, item.logId);
      // An earlier try may have arrived with its reply lost, whatever refused the last one.
      const latest = this.needs.copies.latest(item.logId);
      if (latest && item.dispatched) await this.needs.copies.save(lock, Object.assign(latest, { leftThePhone: true }));
      await this.needs.queue.remove(lock, item);
      const spared = item.kind === 'delete' && item.failure?.cause === 'refused' && item.failure.current;
      if (spared) await this.needs.serverChanges.adopt(lock, spared);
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
        await queue.retry(lock, item, { terms: termsOver(failure.current, terms) });
      } else if (failure?.cause === 'duplicate_log') {
        const { id, revision } = failure.current;
        await queue.retry(lock, item, { terms: { ...terms, replaces: id, replacesRevision: revision } });
      } else if (failure?.cause === 'deleted') {
        await queue.retry(lock, item, { terms: { ...terms, base: failure.revision, restore: 'true' } });
      }
    });
  }

  /**
   * Throws away all of this phone's unsent revisions of the log, later drafts included. `other` is the other version as
   * the server has just given it. If that is gone, this phone's may be the last anywhere, and is kept.
   */
  async takeOther(lock: WriteLock, itemId: string, other?: StoredLog): Promise<void> {
    const { queue, openLogs, serverChanges } = this.needs;
    await this.deciding(lock, itemId, async (item) => {
      if (!item.failure || !isConflict(item.failure)) return;
      const conflict = conflictNow(item.failure, other, queue);
      if (!conflict) {
        await queue.update(lock, item, { failure: { cause: 'refused', message: OTHER_IS_GONE } });
        throw new Error(OTHER_IS_GONE);
      }
      await openLogs.replacing(lock, item.logId, () => this.revert(lock, item.logId, conflict));
      if (conflict.cause === 'duplicate_log') await serverChanges.adopt(lock, conflict.current);
    });
  }

  private async revert(lock: WriteLock, logId: string, conflict: Failure): Promise<void> {
    const { copies, queue, serverCopies, logCleanup } = this.needs;
    await this.needs.position.awaitConfirmation(lock, logId);
    // With a repair, it is the submitted version itself that is given up.
    const repair = queue.repairOf(logId);
    const keptRevision = repair ? 0 : serverCopies.revision(logId);

    // These would now send another version than the one that the user meant.
    const logRemains =
      conflict.cause === 'revision_conflict' || (conflict.cause === 'duplicate_log' && keptRevision > 0);
    for (const item of queue.of(logId)) {
      if (item.kind !== 'email' || item.draft || item.revision <= keptRevision) continue;
      if (logRemains)
        await queue.update(lock, item, { failure: { cause: 'refused', message: EMAIL_OUTLIVED_ITS_LOG } });
      else await queue.remove(lock, item);
    }

    await logCleanup.dropSpentCopies(lock, logId);
    // Newest first, so that a kill midway leaves the conflict standing rather than a later revision free to go.
    for (const copy of [...copies.of(logId)].reverse()) await logCleanup.discard(lock, copy);
    if (conflict.cause === 'revision_conflict') await serverCopies.put(lock, [conflict.current]);
    if (!logRemains) await serverCopies.remove(lock, logId);
    if (repair) await queue.remove(lock, repair);
  }

  private async deciding(lock: WriteLock, itemId: string, decide: (item: OutboxItem) => Promise<void>): Promise<void> {
    const { queue, logCleanup } = this.needs;
    const item = queue.find(itemId);
    if (item) await logCleanup.changing(lock, [item.logId], () => decide(item));
  }
}
