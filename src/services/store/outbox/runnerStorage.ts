import type { EmailItem, ItemProgress, OutboxItem, SubmitItem } from '../../../outbox/items';
import type { Acknowledgement, Delivery, ItemFile } from '../../../outbox/ports';
import { refusalInWords } from '../../../rules/api/refusalWords';
import { draftLogOf, submittedContent } from '../../../rules/form/formReview';
import type { Attachment, DailyLog } from '../../../rules/log/dailyLog';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import { MEDIA_KIND_NAMES } from '../../../rules/log/vocabulary';
import { tidyName } from '../../../rules/values/names';
import type { MediaFolder } from '../../../types/mediaFolder';
import type { LogCleanup } from '../logs/logCleanup';
import type { LogList } from '../logs/logList';
import { numbersOf } from '../logs/revisionNumbers';
import type { ServerCopies } from '../logs/serverCopies';
import type { Uploads } from '../logs/uploads';
import type { WorkingCopies } from '../logs/workingCopies';
import type { Profile } from '../people/profile';
import type { Warn } from '../storage/environment';
import type { WriteLock } from '../storage/writeLock';
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';
import type { Receipts } from './receipts';
import { awaitsItsLog, revisionToName } from './waitingEmails';

type Needs = {
  media: MediaFolder;
  warn: Warn;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  uploads: Uploads;
  receipts: Receipts;
  profile: Profile;
  logList: LogList;
  logCleanup: LogCleanup;
};

const UNREADABLE = 'This log cannot be read from the phone. It is kept: restart the app, then tap Retry.';

/** The store's side of the runner's `OutboxStorage`. */
export class RunnerStorage {
  constructor(private readonly needs: Needs) {}

  items(): readonly OutboxItem[] {
    return this.needs.queue.items();
  }

  onItemsChanged(listener: () => void): () => void {
    return this.needs.queue.state.subscribe(listener);
  }

  awaitsItsLog(item: EmailItem): boolean {
    return awaitsItsLog(this.needs, item);
  }

  filesOf(item: OutboxItem): ItemFile[] {
    return (formToSend(this.needs.copies, item)?.issues ?? []).flatMap(({ title, attachments }) =>
      attachments.flatMap((attachment, position) => {
        if (attachment.omitted) return [];
        const name = `${MEDIA_KIND_NAMES[attachment.kind]} ${position + 1} of "${tidyName(title).slice(0, 60) || 'Untitled issue'}"`;
        return { attachment, name, uploaded: this.needs.uploads.remoteKeyOf(attachment) !== undefined };
      }),
    );
  }

  async hasFile(attachment: Attachment): Promise<boolean> {
    return (await this.needs.media.sizeOf(mediaFileName(attachment))) === attachment.sizeBytes;
  }

  async recordProgress(lock: WriteLock, itemId: string, progress: Partial<ItemProgress>): Promise<void> {
    const item = this.needs.queue.find(itemId);
    if (!item) return;
    const { failure } = progress;
    const form = failure?.cause === 'refused' && formToSend(this.needs.copies, item);
    const content = form && submittedContent(form);
    const reworded = content && { failure: { ...failure, message: refusalInWords(failure.message, content) } };
    await this.note(lock, item, { ...progress, ...reworded });
  }

  async dispatch(lock: WriteLock, itemId: string): Promise<Delivery | undefined> {
    const { queue, logCleanup } = this.needs;
    const item = queue.find(itemId);
    if (!item) return undefined;
    if (logCleanup.isOrphan(item) || (item.kind !== 'delete' && queue.isDeleting(item.logId))) {
      await logCleanup.finishInterrupted(lock);
      return undefined;
    }

    // A Submit may have come since the runner chose this email.
    if (item.kind === 'email' && !item.draft && this.awaitsItsLog(item)) return undefined;

    const named = item.kind === 'email' ? revisionToName(this.needs, item) : undefined;
    const delivery = this.deliveryOf({ ...item, named });
    if (!delivery) await this.note(lock, item, { failure: { cause: 'refused', message: UNREADABLE } });
    else if (!item.dispatched || named !== item.named) await this.note(lock, item, { dispatched: true, named });
    return delivery;
  }

  async complete(lock: WriteLock, itemId: string, delivery: Delivery, acknowledgement: Acknowledgement): Promise<void> {
    const { queue, logCleanup } = this.needs;
    const item = queue.find(itemId);
    if (!item) return;
    const { kind, logId, label } = item;
    const revision = delivery.kind === 'submit' ? delivery.log.revision : item.named?.revision;
    const recipients = item.kind === 'email' ? item.options.recipients : undefined;

    await logCleanup.changing(lock, [logId], async () => {
      await this.needs.receipts.add(lock, { ...acknowledgement, itemId, kind, logId, label, revision, recipients });
      if (item.kind === 'submit' && delivery.kind === 'submit') return this.file(lock, item, delivery);
      if (kind === 'delete') await logCleanup.purge(lock, logId);
      await queue.remove(lock, item);
    });
  }

  tidy(lock: WriteLock): Promise<void> {
    return this.needs.logCleanup.finishInterrupted(lock);
  }

  /** Until the item goes, a kill leads to the same request again, and so to the same reply. */
  private async file(
    lock: WriteLock,
    item: SubmitItem,
    { log, terms }: Extract<Delivery, { kind: 'submit' }>,
  ): Promise<void> {
    const { queue, copies, serverCopies, uploads, logCleanup } = this.needs;
    const issues = (formToSend(this.needs.copies, item)?.issues ?? []).flatMap((row) => {
      const issue = log.issues.find(({ id }) => id === row.id);
      const attachments = row.attachments.map((file) =>
        file.omitted ? file : { ...file, remoteKey: uploads.remoteKeyOf(file) },
      );
      return issue ? { ...issue, attachments } : [];
    });

    await queue.update(lock, item, { terms });
    await serverCopies.put(lock, [{ ...log, issues }]);
    const delivered = copies.of(item.logId).findIndex((copy) => copy.id === item.copyId);
    for (const copy of copies.of(item.logId).slice(0, delivered + 1)) await logCleanup.discard(lock, copy);
  }

  private async note(lock: WriteLock, item: OutboxItem, progress: Partial<ItemProgress>): Promise<void> {
    const { queue, logList, warn } = this.needs;
    await queue.update(lock, item, progress).catch((problem: unknown) => {
      warn(problem);
      queue.updateInMemory(item, progress);
    });
    logList.refresh([item.logId]);
  }

  private deliveryOf(item: OutboxItem): Delivery | undefined {
    const { logId } = item;
    if (item.kind === 'delete') return { kind: 'delete', logId, requestId: item.id, base: item.terms?.base };

    const form = formToSend(this.needs.copies, item);
    if (item.kind === 'email') {
      const draft = form && draftLogOf(form, { id: logId, revision: item.revision });
      const { companyName } = this.needs.profile.state.getState().unsent;
      const { id, options, named, automatic: once } = item;
      return { kind: 'email', request: { id, logId, ...options, ...named, once, companyName, draft } };
    }

    const copy = this.needs.copies.find(logId, item.copyId);
    const content = form && submittedContent(form);
    if (!copy || !content) return undefined;
    const { base, revision } = numbersOf(this.needs, copy);
    const log: DailyLog = { id: logId, revision, submittedAt: item.createdAt, ...content };
    return { kind: 'submit', log, terms: { ...item.terms, base } };
  }
}
