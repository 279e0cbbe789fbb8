import { isConflict, type OutboxItem } from '../../outbox/items';
import type { Catalog } from './catalog';
import type { LogFiles } from './logFiles';
import type { LogShelves } from './logShelves';
import type { StoreContext } from './storeContext';
import { copyName, type WorkingCopy } from './workingCopies';

/**
 * Removals that span several keys, each ordered so that a kill at any step leaves a state that is right or that the
 * next start finishes. The caller takes a turn.
 */
export class Housekeeping {
  constructor(
    private readonly context: StoreContext,
    private readonly shelves: LogShelves,
    private readonly catalog: Catalog,
    private readonly files: LogFiles,
  ) {}

  /** Makes a change to some logs, then frees their unneeded files and brings the list up to date. */
  async changing<Result>(logIds: readonly string[], change: () => Promise<Result>): Promise<Result> {
    try {
      return await this.files.freeingAfter(logIds, change);
    } finally {
      this.catalog.refresh(logIds);
    }
  }

  /** The copy goes first: a copy without its item would come back as a draft, an item without its copy is dropped. */
  async discard(copy: WorkingCopy): Promise<void> {
    const { copies, queue } = this.shelves;
    const item = queue.submitOf(copy);
    await copies.remove(copy);
    if (item) await queue.remove(item);
  }

  /** Removes copies that a later, stored one has made pointless. */
  async dropSpentCopies(logId: string): Promise<void> {
    const { copies, queue } = this.shelves;
    for (const copy of copies.of(logId)) {
      const later = copies.of(logId).filter((other) => other.generation > copy.generation && other.savedForm);
      const item = queue.submitOf(copy);
      const isReplaced = (other: WorkingCopy): boolean =>
        !item ||
        (item.failure !== undefined &&
          (other.revision === copy.revision || (!isConflict(item.failure) && queue.submitOf(other) !== undefined)));
      if (later.some(isReplaced)) await this.discard(copy);
    }
  }

  /** Removes all that the phone holds of a log, but for its delete item. */
  async purge(logId: string): Promise<void> {
    const { copies, queue, filed } = this.shelves;
    for (const item of queue.of(logId)) if (item.kind !== 'delete') await queue.remove(item);
    for (const copy of copies.of(logId)) await copies.remove(copy);
    await filed.remove(logId);
  }

  /** Whether the item's copy has already been filed or thrown away. A damaged copy has not. */
  isOrphan(item: OutboxItem): boolean {
    return item.kind === 'submit' && !this.context.records.has(copyName(item.logId, item.copyId));
  }

  /** Finishes what a kill or a failed write interrupted. */
  async finishInterrupted(): Promise<void> {
    const { queue, copies } = this.shelves;
    for (const item of queue.items()) {
      const { logId } = item;
      if (this.isOrphan(item)) await this.changing([logId], () => queue.remove(item));
      else if (item.kind === 'delete') await this.changing([logId], () => this.purge(logId));
      else if (item.failure && copies.of(logId).length > 1)
        await this.changing([logId], () => this.dropSpentCopies(logId));
    }
  }
}
