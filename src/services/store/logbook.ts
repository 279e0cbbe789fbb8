import { localMonth } from '../../rules/calendar';
import { checked } from '../../rules/checked';
import { emailOptionsSchema, type EmailOptions } from '../../rules/email';
import { draftOf, reviewForm, type FormProblem } from '../../rules/formReview';
import { draftLogSchema, isTooLarge, LOG_TOO_LARGE_MESSAGE, type Attachment } from '../../rules/log';
import { formOf, type LogForm } from '../../rules/logForm';
import { maySubmit } from '../../rules/quota';
import { countsAsDraft } from '../../rules/report/source';
import { attach, detach, type CapturedFile } from './attachments';
import type { LogSummary } from './catalog';
import { LOG_GONE_MESSAGE } from './logDesk';
import type { LogParts } from './logParts';
import type { Profile } from './profile';
import { newestKnownRevision } from './revisionNumbers';
import { instantNow } from './storeContext';
import { dropUndoneDraft } from './undoneDrafts';
import type { WorkingCopy } from './workingCopies';

export type SubmitResult =
  | { outcome: 'queued' }
  /** Nothing new to submit, as after a double tap. Not counted. */
  | { outcome: 'unchanged' }
  | { outcome: 'invalid'; problems: FormProblem[] }
  | { outcome: 'duplicate'; existing: LogSummary }
  | { outcome: 'over_limit' };

/** What the user does with logs. No call waits on the network; one that rejects has a message fit to show. */
export class Logbook {
  constructor(
    private readonly parts: LogParts,
    private readonly profile: Profile,
  ) {}

  /** A blank log dated today. It leaves nothing behind unless it is edited. */
  create(): string {
    return this.parts.desk.create();
  }

  /** Makes the log editable until `close`. Resolves false if there is no such log, or it cannot be read. */
  open(logId: string): Promise<boolean> {
    const { inTurn, desk } = this.parts;
    return inTurn(async () => {
      await desk.open(logId);
      return desk.form(logId) !== undefined;
    });
  }

  /** Saves, and frees the files of removed attachments. If the save fails it is tried again in the background. */
  close(logId: string): Promise<void> {
    const { desk } = this.parts;
    return this.changing(logId, () => this.store(logId).finally(() => desk.close(logId)));
  }

  /** Applies at once to an open log, and autosaves. Throws, changing nothing, past the size limit. */
  edit(logId: string, change: (form: LogForm) => LogForm): void {
    this.parts.desk.edit(logId, change);
  }

  save(logId: string): Promise<void> {
    return this.changing(logId, () => this.store(logId));
  }

  async saveAll(): Promise<void> {
    await Promise.all(this.parts.desk.unsavedLogIds().map((logId) => this.save(logId)));
  }

  /** The log as it stands, open or not. */
  read(logId: string): Promise<LogForm | undefined> {
    return this.parts.inTurn(() => this.parts.desk.read(logId));
  }

  /** The newest revision of each log dated from one day to another, both included. */
  between(firstDay: string, lastDay: string): Promise<LogForm[]> {
    const { inTurn, catalog, copies, filed, decimalMark } = this.parts;
    return inTurn(async () => {
      const ids = catalog.state.getState().flatMap(({ id, date }) => (date >= firstDay && date <= lastDay ? [id] : []));
      const sent = await filed.read(ids.filter((id) => !copies.latest(id)));
      return [...ids.flatMap((id) => copies.latest(id)?.form ?? []), ...sent.map((log) => formOf(log, decimalMark))];
    });
  }

  /** Another log with the open log's site, date and shift. */
  findDuplicate(logId: string): LogSummary | undefined {
    const form = this.parts.desk.form(logId);
    return form && this.parts.catalog.duplicateOf(logId, form);
  }

  /** Moves the file into app storage, adds it to the issue, and saves. The log need not be open. */
  attach(logId: string, issueId: string, captured: CapturedFile): Promise<Attachment> {
    return this.changing(logId, () => attach(this.parts, logId, issueId, captured));
  }

  /** Removes an attachment for good: its file goes as soon as no waiting revision needs it. */
  detach(logId: string, attachmentId: string): Promise<void> {
    return this.changing(logId, () => detach(this.parts, logId, attachmentId));
  }

  /** Once this resolves `queued`, the log is stored in the outbox and will arrive. On a Failed log it is Retry. */
  submit(logId: string): Promise<SubmitResult> {
    const { desk, copies, queue, filed } = this.parts;
    return this.changing(logId, async () => {
      const copy = copies.latest(logId);
      if (!copy) {
        const untouched = filed.outline(logId) ? undefined : desk.form(logId);
        return untouched ? { outcome: 'invalid', problems: reviewForm(untouched).problems } : { outcome: 'unchanged' };
      }

      const item = queue.submitOf(copy);
      if (item?.failure) await queue.retry(item);
      if (item) return { outcome: item.failure ? 'queued' : 'unchanged' };

      desk.freezing.add(copy);
      try {
        return await this.freeze(copy);
      } finally {
        desk.freezing.delete(copy);
      }
    });
  }

  /** Queues an email of the log as it stands. One that is neither submitted nor queued goes marked as a draft. */
  email(logId: string, wanted: EmailOptions): Promise<void> {
    const { desk, catalog, copies, queue } = this.parts;
    return this.changing(logId, async () => {
      const options = checked(emailOptionsSchema, wanted);
      const form = await desk.read(logId);
      if (!form) throw new Error(LOG_GONE_MESSAGE);

      const { status = 'draft', revision = 1 } = catalog.summary(logId) ?? {};
      const draft = countsAsDraft(status) ? form : undefined;
      const copy = copies.latest(logId);
      if (draft) checked(draftLogSchema, draftOf(draft, { id: logId, revision }));
      if (draft && copy && !queue.submitOf(copy)) await copies.save(Object.assign(copy, { leftThePhone: true }));
      await queue.add({ kind: 'email', logId, label: form, options, revision, draft });
    });
  }

  /** Removes the log here at once, with whatever it had waiting, and from the server when that can be reached. */
  remove(logId: string): Promise<void> {
    const { desk, catalog, copies, queue, filed, files, housekeeping, warn } = this.parts;
    return this.changing(logId, () =>
      desk.replacing(logId, async () => {
        const label = catalog.summary(logId);
        const neverLeft =
          !filed.outline(logId) &&
          queue.of(logId).length === 0 &&
          !copies.latest(logId)?.leftThePhone &&
          !files.hasUploads(logId);
        if (neverLeft || !label) return housekeeping.purge(logId);
        await queue.add({ kind: 'delete', logId, label, terms: { base: newestKnownRevision(this.parts, logId) } });
        await housekeeping.purge(logId).catch(warn);
      }),
    );
  }

  private async store(logId: string): Promise<void> {
    const { desk, housekeeping, warn } = this.parts;
    await desk.save(logId);
    await housekeeping.dropSpentCopies(logId).catch(warn);
    await dropUndoneDraft(this.parts, logId).catch(warn);
  }

  private async freeze(copy: WorkingCopy): Promise<SubmitResult> {
    const { desk, catalog, queue, clock } = this.parts;
    const { logId, form, revision } = copy;
    await desk.save(logId);

    const { content, problems } = reviewForm(form);
    if (isTooLarge({ ...content, id: logId, revision, submittedAt: instantNow(this.parts) })) {
      problems.push({ section: 'details', message: LOG_TOO_LARGE_MESSAGE });
    }
    if (problems.length > 0) return { outcome: 'invalid', problems };

    const existing = catalog.duplicateOf(logId, form);
    if (existing) return { outcome: 'duplicate', existing };

    const month = localMonth(clock.now());
    if (!maySubmit(this.profile.user(), queue.submissionsIn(month), clock.now())) return { outcome: 'over_limit' };

    await queue.add({ kind: 'submit', logId, label: content, copyId: copy.id, month });
    return { outcome: 'queued' };
  }

  private changing<Result>(logId: string, change: () => Promise<Result>): Promise<Result> {
    return this.parts.inTurn(() => this.parts.housekeeping.changing([logId], change));
  }
}
