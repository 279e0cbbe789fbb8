import { isConflict, type OutboxItem, type RepairItem, type SubmitItem } from '../../../outbox/items';
import { hasSteppedAside, isBlocked } from '../../../outbox/sendingOrder';
import { hasCarried } from '../outbox/advanceCopies';
import type { OutboxQueue } from '../outbox/outboxQueue';
import { isSpentEmail } from '../outbox/waitingEmails';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import type { FileCleanup } from './fileCleanup';
import type { LogList } from './logList';
import type { ServerCopies } from './serverCopies';
import { copyName, type WorkingCopies, type WorkingCopy } from './workingCopies';

type Needs = {
  records: Records;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  logList: LogList;
  fileCleanup: FileCleanup;
};

/**
 * Removals that span several keys, each ordered so that a kill at any step leaves a state that is right or that the
 * next start finishes.
 */
export class LogCleanup {
  constructor(private readonly needs: Needs) {}

  /** Makes a change to some logs, then frees their unneeded files and brings the list up to date. */
  async changing<Result>(lock: WriteLock, logIds: readonly string[], change: () => Promise<Result>): Promise<Result> {
    try {
      return await this.needs.fileCleanup.freeingAfter(lock, logIds, change);
    } finally {
      this.needs.logList.refresh(logIds);
    }
  }

  /** The copy goes first: a copy without its item would come back as a draft, an item without its copy is dropped. */
  async discard(lock: WriteLock, copy: WorkingCopy): Promise<void> {
    const { copies, queue } = this.needs;
    const item = queue.submitOf(copy);
    await copies.remove(lock, copy);
    if (item) await queue.remove(lock, item);
  }

  /** Removes copies that a later, stored one has made pointless. */
  async dropSpentCopies(lock: WriteLock, logId: string): Promise<void> {
    const { copies, queue } = this.needs;
    for (const copy of copies.of(logId)) {
      const later = copies.of(logId).filter((other) => other.generation > copy.generation && other.savedForm);
      const item = queue.submitOf(copy);
      const heir = later.map((other) => queue.submitOf(other)).find(Boolean);
      if (item && heir && this.givesWayToLaterSubmit(item)) {
        const inherited = { terms: heir.terms ?? item.terms, heldBy: heir.heldBy ?? item.heldBy };
        if (item.terms ?? item.heldBy) await queue.update(lock, heir, inherited);
        await this.discard(lock, copy);
      } else if (later.some((other) => !item || (item.failure && other.revision === copy.revision))) {
        await this.discard(lock, copy);
      }
    }
    await this.dropSpentEmails(lock, logId);
  }

  /** One that has not left the phone does, and so does one that cannot get through as it is. A conflict never does. */
  private givesWayToLaterSubmit(item: SubmitItem): boolean {
    if (item.failure) return !isConflict(item.failure);
    // Its email must go on saying the same until the server has answered, unless that email is itself in trouble.
    const isBeingEmailed = this.needs.queue
      .of(item.logId)
      .some((other) => other.kind === 'email' && !other.failure && !hasSteppedAside(other) && hasCarried(other, item));
    return (!item.dispatched || isBlocked(item)) && !isBeingEmailed;
  }

  /** Removes the automatic emails that would repeat a later one, or whose Submit has been taken back. */
  async dropSpentEmails(lock: WriteLock, logId: string): Promise<void> {
    for (const item of this.needs.queue.of(logId)) {
      if (item.kind === 'email' && isSpentEmail(this.needs, item)) await this.needs.queue.remove(lock, item);
    }
  }

  /** A later Submit carries all that the repair would. */
  private async dropSpentRepair(lock: WriteLock, item: RepairItem): Promise<void> {
    const { queue } = this.needs;
    if (queue.submitsOf(item.logId).length > 0) await this.changing(lock, [item.logId], () => queue.remove(lock, item));
  }

  /** Removes all that the phone holds of a log, but for its delete item. */
  async purge(lock: WriteLock, logId: string): Promise<void> {
    const { copies, queue, serverCopies } = this.needs;
    for (const item of queue.of(logId)) if (item.kind !== 'delete') await queue.remove(lock, item);
    for (const copy of copies.of(logId)) await copies.remove(lock, copy);
    await serverCopies.remove(lock, logId);
  }

  /** Whether the item's copy has already been filed or thrown away. A damaged copy has not. */
  isOrphan(item: OutboxItem): boolean {
    return item.kind === 'submit' && !this.needs.records.has(copyName(item.logId, item.copyId));
  }

  /** Finishes what a kill or a failed write interrupted. */
  async finishInterrupted(lock: WriteLock): Promise<void> {
    const { queue, copies } = this.needs;
    for (const item of queue.items()) {
      const { logId } = item;
      if (this.isOrphan(item)) await this.changing(lock, [logId], () => queue.remove(lock, item));
      else if (item.kind === 'repair') await this.dropSpentRepair(lock, item);
      else if (item.kind === 'email') await this.dropSpentEmails(lock, logId);
      else if (item.kind === 'delete') await this.changing(lock, [logId], () => this.purge(lock, logId));
    }
    for (const logId of copies.logIds()) {
      if (copies.of(logId).length > 1) await this.changing(lock, [logId], () => this.dropSpentCopies(lock, logId));
    }
  }
}
