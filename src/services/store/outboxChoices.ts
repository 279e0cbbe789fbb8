import type { OutboxItem } from '../../outbox/items';
import { isCancellable } from '../../outbox/overview';
import type { StoredLog } from '../../rules/log';
import type { Logbook } from './logbook';
import type { LogParts } from './logParts';
import type { ServerChanges } from './serverChanges';

/** What the user can decide about an outbox item. A choice that no longer applies, as on a second tap, does nothing. */
export class OutboxChoices {
  constructor(
    private readonly parts: LogParts,
    private readonly logbook: Logbook,
    private readonly serverChanges: ServerChanges,
  ) {}

  retry(itemId: string): Promise<void> {
    return this.deciding(itemId, async (item) => {
      if (item.failure) await this.parts.queue.retry(item);
    });
  }

  /** A cancelled submission becomes a draft again, and still counts. */
  cancel(itemId: string): Promise<void> {
    return this.deciding(itemId, async (item) => {
      if (!isCancellable(item)) throw new Error('It may already be on the server, so it cannot be cancelled.');
      await this.parts.queue.remove(item);
      await this.parts.housekeeping.dropSpentCopies(item.logId).catch(this.parts.warn);
    });
  }

  sendWithout(itemId: string): Promise<void> {
    return this.deciding(itemId, async (item) => {
      if (item.failure?.cause !== 'file') return;
      await this.parts.queue.retry(item, { omitted: [...(item.omitted ?? []), item.failure.attachmentId] });
    });
  }

  /** Overwrites exactly the version that the user was shown. Should the server have moved on, it asks again. */
  keepMine(itemId: string): Promise<void> {
    return this.deciding(itemId, async (item) => {
      const { failure, terms } = item;
      const { queue } = this.parts;
      if (failure?.cause === 'revision_conflict') {
        await queue.retry(item, { terms: { ...terms, base: failure.current.revision } });
      } else if (failure?.cause === 'duplicate_log') {
        const { id, revision } = failure.current;
        await queue.retry(item, { terms: { ...terms, replaces: id, replacesRevision: revision } });
      } else if (failure?.cause === 'deleted') {
        await queue.retry(item, { terms: { ...terms, base: failure.revision, restore: 'true' } });
      }
    });
  }

  /** Throws away all of this phone's unsent revisions of the log, later drafts included. */
  async takeOther(itemId: string): Promise<void> {
    const { queue, filed } = this.parts;
    const { logId, failure } = queue.find(itemId) ?? {};
    if (!logId || !failure || failure.cause === 'refused' || failure.cause === 'file') return;

    const other = failure.cause === 'deleted' ? undefined : failure.current;
    const nothingToFallBackOn = failure.cause === 'deleted' || (other?.id !== logId && !filed.outline(logId));
    if (nothingToFallBackOn) await this.logbook.remove(logId);
    else await this.deciding(itemId, () => this.revert(logId, other));
    if (other && other.id !== logId) await this.serverChanges.adopt(other);
  }

  private async revert(logId: string, other: StoredLog | undefined): Promise<void> {
    const { desk, copies, filed, housekeeping } = this.parts;
    await desk.replacing(logId, async () => {
      await this.serverChanges.markBehind(logId);
      await housekeeping.dropSpentCopies(logId);
      // Newest first, so that a kill midway leaves the conflict standing rather than a later revision free to go.
      for (const copy of [...copies.of(logId)].reverse()) await housekeeping.discard(copy);
      if (other?.id === logId) await filed.put([other]);
    });
  }

  private deciding(itemId: string, decide: (item: OutboxItem) => Promise<void>): Promise<void> {
    const { inTurn, queue, housekeeping } = this.parts;
    return inTurn(async () => {
      const item = queue.find(itemId);
      if (item) await housekeeping.changing([item.logId], () => decide(item));
    });
  }
}
