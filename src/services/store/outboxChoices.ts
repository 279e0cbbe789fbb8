import { isConflict, type Failure, type OutboxItem } from '../../outbox/items';
import { isCancellable } from '../../outbox/overview';
import type { LogParts } from './logParts';
import type { ServerChanges } from './serverChanges';

const EMAIL_OUTLIVED_ITS_LOG = 'You discarded the version that this email was for. Retry sends the one on the server.';

/** What the user can decide about an outbox item. A choice that no longer applies, as on a second tap, does nothing. */
export class OutboxChoices {
  constructor(
    private readonly parts: LogParts,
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
      if (item.kind === 'delete') await this.serverChanges.markBehind(item.logId);
      // An earlier try may have arrived with its reply lost, whatever refused the last one.
      const latest = this.parts.copies.latest(item.logId);
      if (latest && item.dispatched) await this.parts.copies.save(Object.assign(latest, { leftThePhone: true }));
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

  /** Throws away all of this phone's unsent revisions of the log, later drafts included. The server is not told. */
  async takeOther(itemId: string): Promise<void> {
    const failure = this.parts.queue.find(itemId)?.failure;
    if (!failure || !isConflict(failure)) return;
    await this.deciding(itemId, ({ logId }) => this.parts.desk.replacing(logId, () => this.revert(logId, failure)));
    if (failure.cause === 'duplicate_log') await this.serverChanges.adopt(failure.current);
  }

  private async revert(logId: string, conflict: Failure): Promise<void> {
    const { copies, queue, filed, housekeeping } = this.parts;
    await this.serverChanges.markBehind(logId);

    // These would now send another version than the one that the user meant.
    const logRemains =
      conflict.cause === 'revision_conflict' || (conflict.cause === 'duplicate_log' && filed.revision(logId) > 0);
    for (const item of queue.of(logId)) {
      if (item.kind !== 'email' || item.draft || item.revision <= filed.revision(logId)) continue;
      if (logRemains) await queue.update(item, { failure: { cause: 'refused', message: EMAIL_OUTLIVED_ITS_LOG } });
      else await queue.remove(item);
    }

    await housekeeping.dropSpentCopies(logId);
    // Newest first, so that a kill midway leaves the conflict standing rather than a later revision free to go.
    for (const copy of [...copies.of(logId)].reverse()) await housekeeping.discard(copy);
    if (conflict.cause === 'revision_conflict') await filed.put([conflict.current]);
    if (conflict.cause === 'deleted') await filed.remove(logId);
  }

  private deciding(itemId: string, decide: (item: OutboxItem) => Promise<void>): Promise<void> {
    const { inTurn, queue, housekeeping } = this.parts;
    return inTurn(async () => {
      const item = queue.find(itemId);
      if (item) await housekeeping.changing([item.logId], () => decide(item));
    });
  }
}
