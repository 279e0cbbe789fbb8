import type { EmailItem, ItemProgress, OutboxItem, SubmitItem } from '../../outbox/items';
import type { Acknowledgement, Delivery, ItemFile, OutboxStorage } from '../../outbox/ports';
import { draftOf, reviewForm } from '../../rules/formReview';
import type { Attachment, DailyLog } from '../../rules/log';
import type { LogForm } from '../../rules/logForm';
import { mediaFileName } from '../../rules/mediaTypes';
import { tidyName } from '../../rules/names';
import { MEDIA_KIND_NAMES } from '../../rules/vocabulary';
import type { LogParts } from './logParts';
import type { Receipts } from './receipts';
import { numbersOf } from './revisionNumbers';

const UNREADABLE = 'This log cannot be read from the phone. It is kept: restart the app, then tap Retry.';

/** The store as the runner sees it. */
export class OutboxLedger implements OutboxStorage {
  constructor(
    private readonly parts: LogParts,
    private readonly receipts: Receipts,
  ) {}

  items(): readonly OutboxItem[] {
    return this.parts.queue.items();
  }

  onItemsChanged(listener: () => void): () => void {
    return this.parts.queue.state.subscribe(listener);
  }

  awaitsItsLog({ logId, revision }: EmailItem): boolean {
    return revision > this.parts.filed.revision(logId) && this.parts.copies.of(logId).length > 0;
  }

  filesOf(item: OutboxItem): ItemFile[] {
    return (this.formOf(item)?.issues ?? []).flatMap(({ title, attachments }) =>
      attachments.flatMap((attachment, position) => {
        if (attachment.omitted) return [];
        const name = `${MEDIA_KIND_NAMES[attachment.kind]} ${position + 1} of "${tidyName(title).slice(0, 60) || 'Untitled issue'}"`;
        return { attachment, name, uploaded: this.parts.files.remoteKeyOf(attachment) !== undefined };
      }),
    );
  }

  async hasFile(attachment: Attachment): Promise<boolean> {
    return (await this.parts.media.sizeOf(mediaFileName(attachment))) === attachment.sizeBytes;
  }

  markUploaded(attachment: Attachment, remoteKey: string): Promise<void> {
    return this.parts.files.markUploaded(attachment, remoteKey);
  }

  markNotOnServer(attachmentIds: readonly string[]): void {
    this.parts.files.markNotOnServer(attachmentIds);
  }

  recordProgress(itemId: string, progress: Partial<ItemProgress>): Promise<void> {
    return this.parts.inTurn(async () => {
      const item = this.parts.queue.find(itemId);
      if (item) await this.note(item, progress);
    });
  }

  dispatch(itemId: string): Promise<Delivery | undefined> {
    const { inTurn, queue, housekeeping } = this.parts;
    return inTurn(async () => {
      const item = queue.find(itemId);
      if (!item) return undefined;
      if (housekeeping.isOrphan(item) || (item.kind !== 'delete' && queue.isDeleting(item.logId))) {
        await housekeeping.finishInterrupted();
        return undefined;
      }

      const delivery = this.deliveryOf(item);
      if (!delivery) await this.note(item, { failure: { cause: 'refused', message: UNREADABLE } });
      else if (!item.dispatched) await this.note(item, { dispatched: true });
      return delivery;
    });
  }

  complete(itemId: string, delivery: Delivery, acknowledgement: Acknowledgement): Promise<void> {
    const { inTurn, queue, housekeeping } = this.parts;
    return inTurn(async () => {
      const item = queue.find(itemId);
      if (!item) return;
      const { kind, logId, label } = item;
      const revision = delivery.kind === 'submit' ? delivery.log.revision : undefined;
      const recipients = item.kind === 'email' ? item.options.recipients : undefined;

      await housekeeping.changing([logId], async () => {
        await this.receipts.add({ ...acknowledgement, itemId, kind, logId, label, revision, recipients });
        if (item.kind === 'submit' && delivery.kind === 'submit') return this.file(item, delivery);
        if (kind === 'delete') await housekeeping.purge(logId);
        await queue.remove(item);
      });
    });
  }

  tidy(): Promise<void> {
    return this.parts.inTurn(() => this.parts.housekeeping.finishInterrupted());
  }

  /** Until the item goes, a kill leads to the same request again, and so to the same reply. */
  private async file(item: SubmitItem, { log, terms }: Extract<Delivery, { kind: 'submit' }>): Promise<void> {
    const { queue, copies, filed, files, housekeeping } = this.parts;
    const issues = (this.formOf(item)?.issues ?? []).flatMap((row) => {
      const issue = log.issues.find(({ id }) => id === row.id);
      const attachments = row.attachments.map((file) =>
        file.omitted ? file : { ...file, remoteKey: files.remoteKeyOf(file) },
      );
      return issue ? { ...issue, attachments } : [];
    });

    await queue.update(item, { terms });
    await filed.put([{ ...log, issues }]);
    const delivered = copies.of(item.logId).findIndex((copy) => copy.id === item.copyId);
    for (const copy of copies.of(item.logId).slice(0, delivered + 1)) await housekeeping.discard(copy);
  }

  private async note(item: OutboxItem, progress: Partial<ItemProgress>): Promise<void> {
    const { queue, catalog, warn } = this.parts;
    await queue.update(item, progress).catch((problem: unknown) => {
      warn(problem);
      queue.updateInMemory(item, progress);
    });
    catalog.refresh([item.logId]);
  }

  formOf(item: OutboxItem): LogForm | undefined {
    if (item.kind === 'delete') return undefined;
    const form = item.kind === 'email' ? item.draft : this.parts.copies.find(item.logId, item.copyId)?.form;
    const { omitted } = item;
    if (!form || !omitted) return form;
    const issues = form.issues.map((issue) => ({
      ...issue,
      attachments: issue.attachments.map((file) => (omitted.includes(file.id) ? { ...file, omitted: true } : file)),
    }));
    return { ...form, issues };
  }

  private deliveryOf(item: OutboxItem): Delivery | undefined {
    const { logId } = item;
    if (item.kind === 'delete') return { kind: 'delete', logId, requestId: item.id, base: item.terms?.base };

    const form = this.formOf(item);
    if (item.kind === 'email') {
      const draft = form && draftOf(form, { id: logId, revision: item.revision });
      return { kind: 'email', request: { id: item.id, logId, ...item.options, draft } };
    }

    const copy = this.parts.copies.find(logId, item.copyId);
    const review = form && reviewForm(form);
    if (!copy || !review || review.problems.length > 0) return undefined;
    const { base, revision } = numbersOf(this.parts, copy);
    const log: DailyLog = { id: logId, revision, submittedAt: item.createdAt, ...review.content };
    return { kind: 'submit', log, terms: { ...item.terms, base } };
  }
}
