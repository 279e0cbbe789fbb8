import type { EmailItem, ItemProgress, OutboxItem, SubmitItem } from '../../../outbox/items';
import type { Acknowledgement, Delivery, ItemFile } from '../../../outbox/ports';
import { refusalInWords } from '../../../rules/api/refusalWords';
import { draftLogOf, submittedContent } from '../../../rules/form/formReview';
import type { Attachment } from '../../../rules/log/dailyLog';
import { lineageFrom } from '../../../rules/log/lineage';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import { MEDIA_KIND_NAMES } from '../../../rules/log/vocabulary';
import { tidyName } from '../../../rules/values/names';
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
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';
import type { Receipts } from './receipts';
import { repairDelivery, repairedCopy } from './repairDelivery';
import { submitDelivery, type LogWrite } from './submitDelivery';
import { awaitsItsLog, goesOnce, resendableFiles, revisionToName } from './waitingEmails';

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

  filesOf(item: OutboxItem): ItemFile[] {
    const { copies, uploads } = this.needs;
    const repair = item.kind === 'repair' ? item : undefined;
    return ((repair?.log ?? formToSend(copies, item))?.issues ?? []).flatMap(({ title, attachments }) =>
      attachments.flatMap((attachment, position) => {
        const { id, omitted } = attachment;
        if (omitted || (repair && (!repair.files.includes(id) || repair.omitted?.includes(id)))) return [];
        const name = `${MEDIA_KIND_NAMES[attachment.kind]} ${position + 1} of "${tidyName(title).slice(0, 60) || 'Untitled issue'}"`;
        // A lost file still has its old remote key.
        const uploaded = repair
          ? uploads.has(mediaFileName(attachment))
          : uploads.remoteKeyOf(attachment) !== undefined;
        return { attachment, name, uploaded };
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
    const delivery = await this.deliveryOf({ ...item, named });
    if (!delivery) await this.note(lock, item, { failure: { cause: 'refused', message: UNREADABLE } });
    else if (!item.dispatched || named !== item.named) await this.note(lock, item, { dispatched: true, named });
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
      if (kind !== 'email') await position.awaitConfirmation(lock, logId);
      if (item.kind === 'submit' && delivery.kind === 'submit') return this.file(lock, item, delivery);
      if (item.kind === 'repair' && delivery.kind === 'submit')
        await serverCopies.put(lock, [repairedCopy(item, delivery)]);
      if (kind === 'delete') {
        await repairs.noteDeletion(lock, logId, lineageFrom(item.terms?.known));
        await logCleanup.purge(lock, logId);
      }
      await queue.remove(lock, item);
    });
  }

  tidy(lock: WriteLock): Promise<void> {
    return this.needs.logCleanup.finishInterrupted(lock);
  }

  /** Until the item goes, a kill leads to the same request again, and so to the same reply. */
  private async file(lock: WriteLock, item: SubmitItem, { log, terms }: LogWrite): Promise<void> {
    const { queue, copies, serverCopies, uploads, logCleanup } = this.needs;
    const issues = (formToSend(this.needs.copies, item)?.issues ?? []).flatMap((row) => {
      const issue = log.issues.find(({ id }) => id === row.id);
      const attachments = row.attachments.map((file) =>
        file.omitted ? file : { ...file, remoteKey: uploads.remoteKeyOf(file) },
      );
      return issue ? { ...issue, attachments } : [];
    });

    await queue.update(lock, item, { terms });
    await serverCopies.put(lock, [{ ...log, issues, ancestors: [...lineageFrom(terms.known)] }]);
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

  private async deliveryOf(item: OutboxItem): Promise<Delivery | undefined> {
    const { id, logId, terms } = item;
    if (item.kind === 'submit') return submitDelivery(this.needs, item);
    if (item.kind === 'repair') return repairDelivery(item);
    if (item.kind === 'delete') return { kind: 'delete', logId, requestId: id, base: terms?.base, known: terms?.known };

    const form = formToSend(this.needs.copies, item);
    const draft = form && draftLogOf(form, { id: logId, revision: item.revision });
    const { companyName } = this.needs.profile.state.getState().unsent;
    const { options, named } = item;
    const once = goesOnce(item);
    const resendable = named && resendableFiles(this.needs, logId);
    return { kind: 'email', request: { id, logId, ...options, ...named, once, companyName, ...{ resendable }, draft } };
  }
}
