import {
  isConflict,
  type EmailItem,
  type Failure,
  type ItemProgress,
  type OutboxItem,
  type SubmitItem,
} from '../../../outbox/items';
import type { Acknowledgement, Delivery, ItemFile } from '../../../outbox/ports';
import { refusalInWords } from '../../../rules/api/refusalWords';
import { submittedContent } from '../../../rules/form/formReview';
import type { Attachment } from '../../../rules/log/dailyLog';
import { lineageFrom } from '../../../rules/log/lineage';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import type { MediaFolder } from '../../../types/mediaFolder';
import type { LogCleanup } from '../logs/logCleanup';
import type { LogList } from '../logs/logList';
import type { ServerCopies } from '../logs/serverCopies';
import type { Uploads } from '../logs/uploads';
import type { WorkingCopies } from '../logs/workingCopies';
import type { Profile } from '../people/profile';
import type { PullPosition } from '../pull/pullPosition';
import type { Repairs } from '../pull/repairs';
import type { Warn } from '../storage/environment';
import type { WriteLock } from '../storage/writeLock';
import { advanceCopyOf, submitBehind } from './advanceCopies';
import { emailRequest } from './emailRequest';
import { filesToSend } from './filesToSend';
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';
import type { Receipts } from './receipts';
import { repairDelivery, repairedCopy } from './repairDelivery';
import { submitDelivery, type LogWrite } from './submitDelivery';
import { awaitsItsLog, revisionToName, subjectFor } from './waitingEmails';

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
  position: PullPosition;
  repairs: Repairs;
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

  goesAhead(item: EmailItem): boolean {
    return submitBehind(this.needs, item) !== undefined;
  }

  filesOf(item: OutboxItem): ItemFile[] {
    return filesToSend(this.needs, item);
  }

  async hasFile(attachment: Attachment): Promise<boolean> {
    return (await this.needs.media.sizeOf(mediaFileName(attachment))) === attachment.sizeBytes;
  }

  async recordProgress(lock: WriteLock, itemId: string, progress: Partial<ItemProgress>): Promise<void> {
    const item = this.needs.queue.find(itemId);
    if (!item) return;
    const { failure } = progress;
    if (item.kind === 'email' && failure && isConflict(failure)) return this.recordConflict(lock, item, failure);
    const form = failure?.cause === 'refused' && formToSend(this.needs.copies, item);
    const content = form && submittedContent(form);
    const reworded = content && { failure: { ...failure, message: refusalInWords(failure.message, content) } };
    await this.note(lock, item, { ...progress, ...reworded });
    if (item.kind !== 'email' || !failure) return;
    // The server's message names the recipients if it is they who were rejected.
    await this.forget(
      lock,
      item.options.recipients.filter((address) => failure.message.includes(address)),
    );
  }

  async dispatch(lock: WriteLock, itemId: string): Promise<Delivery | undefined> {
    const { queue, logCleanup } = this.needs;
    const item = queue.find(itemId);
    if (!item) return undefined;
    if (logCleanup.isOrphan(item) || (item.kind !== 'delete' && queue.isDeleting(item.logId))) {
      await logCleanup.finishInterrupted(lock);
      return undefined;
    }

    const heldSubmit = item.kind === 'email' && submitBehind(this.needs, item);
    if (heldSubmit) return this.dispatchAhead(lock, item, heldSubmit);
    // A Submit may have come since the runner chose this email.
    if (item.kind === 'email' && !item.draft && this.awaitsItsLog(item)) return undefined;

    const named = item.kind === 'email' ? revisionToName(this.needs, item) : undefined;
    const delivery = await this.deliveryOf({ ...item, named });
    if (!delivery) await this.note(lock, item, { failure: { cause: 'refused', message: UNREADABLE } });
    // An email that once carried a Submit, and has since followed its log, is no longer tied to it.
    else if (!item.dispatched || named !== item.named)
      await this.note(lock, item, { dispatched: true, named, aheadOf: undefined });
    return delivery;
  }

  async complete(lock: WriteLock, itemId: string, delivery: Delivery, acknowledgement: Acknowledgement): Promise<void> {
    const { queue, serverCopies, logCleanup, position, repairs } = this.needs;
    const item = queue.find(itemId);
    if (!item) return;
    const { kind, logId, label } = item;
    const revision = delivery.kind === 'submit' ? delivery.log.revision : item.named?.revision;
    const email = item.kind === 'email' && { ...item.options, subject: item.named?.subject ?? item.options.subject };

    await logCleanup.changing(lock, [logId], async () => {
      await this.needs.receipts.add(lock, { ...acknowledgement, itemId, kind, logId, label, revision, ...email });
      await this.forget(lock, acknowledgement.rejected ?? []);
      if (kind !== 'email') await position.awaitConfirmation(lock, logId);
      if (item.kind === 'submit' && delivery.kind === 'submit') return this.file(lock, item, delivery);
      if (item.kind === 'repair' && delivery.kind === 'submit')
        await serverCopies.put(lock, [repairedCopy(item, delivery)]);
      if (kind === 'delete') {
        await repairs.noteDeletion(lock, item);
        await logCleanup.purge(lock, logId);
      }
      const heldSubmit = item.kind === 'email' && item.named && submitBehind(this.needs, item);
      if (heldSubmit && (acknowledgement.rejected ?? []).length < item.options.recipients.length)
        await this.note(lock, heldSubmit, { emailedAhead: acknowledgement.delivery });
      await queue.remove(lock, item);
    });
  }

  tidy(lock: WriteLock): Promise<void> {
    return this.needs.logCleanup.finishInterrupted(lock);
  }

  private async dispatchAhead(lock: WriteLock, item: EmailItem, submit: SubmitItem): Promise<Delivery | undefined> {
    const { copies, warn } = this.needs;
    const advance = await advanceCopyOf(this.needs, submit);
    if (!advance) return void (await this.note(lock, submit, { failure: { cause: 'refused', message: UNREADABLE } }));

    const { log, terms } = advance;
    if (!submit.terms?.linkSeed)
      await this.note(lock, submit, { terms: { ...submit.terms, linkSeed: terms.linkSeed } });
    const latest = copies.latest(item.logId);
    if (latest && !latest.leftThePhone)
      await copies.save(lock, Object.assign(latest, { leftThePhone: true })).catch(warn);
    const named = { revision: log.revision, submittedAt: log.submittedAt, subject: subjectFor(item, log) };
    await this.note(lock, item, { dispatched: true, named, aheadOf: submit.id });
    return { kind: 'email', request: { ...emailRequest(this.needs, { ...item, named }), advance } };
  }

  /** An advance copy's conflict is its Submit's to settle, and the email waits for that. */
  private async recordConflict(lock: WriteLock, item: EmailItem, conflict: Failure): Promise<void> {
    const submit = submitBehind(this.needs, item);
    if (!submit) return this.note(lock, item, { failure: { cause: 'refused', message: conflict.message } });
    await this.note(lock, submit, { failure: conflict, delay: undefined, nextAttemptAt: undefined });
    await this.note(lock, item, { named: undefined });
  }

  /** Until the item goes, a kill leads to the same request again, and so to the same reply. */
  private async file(lock: WriteLock, item: SubmitItem, { log, terms }: LogWrite): Promise<void> {
    const { queue, copies, serverCopies, uploads, logCleanup, warn } = this.needs;
    const issues = (formToSend(this.needs.copies, item)?.issues ?? []).flatMap((row) => {
      const issue = log.issues.find(({ id }) => id === row.id);
      const attachments = row.attachments.map((file) =>
        file.omitted ? file : { ...file, remoteKey: uploads.remoteKeyOf(file) },
      );
      return issue ? { ...issue, attachments } : [];
    });

    await queue.update(lock, item, { terms });
    await serverCopies.put(lock, [{ ...log, issues, ancestors: [...lineageFrom(terms.known)] }]);
    if (terms.replaces) await serverCopies.keepAsReplaced(lock, log, terms.replaces).catch(warn);
    const delivered = copies.of(item.logId).findIndex((copy) => copy.id === item.copyId);
    for (const copy of copies.of(item.logId).slice(0, delivered + 1)) await logCleanup.discard(lock, copy);
  }

  private forget(lock: WriteLock, rejected: string[]): Promise<void> {
    return this.needs.profile.forgetRecipients(lock, rejected).catch(this.needs.warn);
  }

  private async note(lock: WriteLock, item: OutboxItem, progress: Partial<ItemProgress>): Promise<void> {
    const { queue, logList, warn } = this.needs;
    await queue.update(lock, item, progress).catch((problem: unknown) => {
      warn(problem);
      queue.updateInMemory(item, progress);
    });
    logList.refresh([item.logId]);
  }

  private async deliveryOf(item: OutboxItem): Promise<Delivery | undefined> {
    const { id, logId, terms } = item;
    if (item.kind === 'submit') return submitDelivery(this.needs, item);
    if (item.kind === 'repair') return repairDelivery(item);
    if (item.kind === 'delete') return { kind: 'delete', logId, requestId: id, base: terms?.base, known: terms?.known };
    return { kind: 'email', request: emailRequest(this.needs, item) };
  }
}
