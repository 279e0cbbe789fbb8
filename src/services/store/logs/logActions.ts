import type { LogLabel, SubmitItem } from '../../../outbox/items';
import { maySubmit } from '../../../rules/account/entitlement';
import { BLANK_LOG_MESSAGE, isBlankLog } from '../../../rules/email/blankLog';
import { emailOptionsSchema, type EmailOptions } from '../../../rules/email/email';
import { draftLogOf, reviewForm, type FormProblem } from '../../../rules/form/formReview';
import { draftLogSchema, isTooLarge, LOG_TOO_LARGE_MESSAGE } from '../../../rules/log/dailyLog';
import { lineageText } from '../../../rules/log/lineage';
import { localMonth } from '../../../rules/values/calendar';
import { checked } from '../../../rules/values/fields';
import type { Clock } from '../../../types/clock';
import type { NewEmail, OutboxQueue } from '../outbox/outboxQueue';
import { knownVersions } from '../outbox/submitDelivery';
import { automaticEmail, subjectFor } from '../outbox/waitingEmails';
import { filerNow } from '../people/filer';
import type { Profile } from '../people/profile';
import type { Warn } from '../storage/environment';
import { instantNow } from '../storage/environment';
import type { WriteLock } from '../storage/writeLock';
import type { FileCleanup } from './fileCleanup';
import type { LogCleanup } from './logCleanup';
import { emailsAsDraft, blocksSubmit, type LogList, type LogSummary } from './logList';
import { LOG_GONE_MESSAGE } from './openLogs';
import type { OpenLogs } from './openLogs';
import { newestKnownRevision } from './revisionNumbers';
import type { ServerCopies } from './serverCopies';
import { dropUndoneDraft } from './undoneDrafts';
import type { Uploads } from './uploads';
import type { WorkingCopies, WorkingCopy } from './workingCopies';

type Needs = {
  clock: Clock;
  warn: Warn;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  uploads: Uploads;
  profile: Profile;
  logList: LogList;
  openLogs: OpenLogs;
  fileCleanup: FileCleanup;
  logCleanup: LogCleanup;
};

export type SubmitResult =
  | { outcome: 'queued'; emailedTo?: string[] }
  /** Nothing new to submit, as after a double tap. Not counted. */
  | { outcome: 'unchanged' }
  | { outcome: 'invalid'; problems: FormProblem[] }
  | { outcome: 'duplicate'; existing: LogSummary }
  | { outcome: 'over_limit' };

/** For an email that is sent again. `firstLabel` is the log's when its subject was prefilled. */
type Resending = { asSubmitted?: boolean; firstLabel?: LogLabel };

/** What the user does with logs. */
export class LogActions {
  constructor(private readonly needs: Needs) {}

  /** Saves, and frees the files of removed attachments. If the save fails it is tried again in the background. */
  close(lock: WriteLock, logId: string): Promise<void> {
    const { openLogs } = this.needs;
    return this.changing(lock, logId, () => this.store(lock, logId).finally(() => openLogs.close(logId)));
  }

  save(lock: WriteLock, logId: string): Promise<void> {
    return this.changing(lock, logId, () => this.store(lock, logId));
  }

  /** Once this resolves `queued`, the log is in the outbox, with its email if that is on. On a Failed log it is Retry. */
  submit(lock: WriteLock, logId: string): Promise<SubmitResult> {
    const { openLogs, copies, queue, serverCopies } = this.needs;
    return this.changing(lock, logId, async () => {
      const copy = copies.latest(logId);
      const repair = queue.repairOf(logId);
      if (!copy && repair?.failure) return queue.retry(lock, repair).then(() => ({ outcome: 'queued' }));
      if (!copy) {
        const untouched = serverCopies.outline(logId) ? undefined : openLogs.form(logId);
        return untouched ? { outcome: 'invalid', problems: reviewForm(untouched).problems } : { outcome: 'unchanged' };
      }

      const item = queue.submitOf(copy);
      if (item) return item.failure ? this.retry(lock, item, copy) : { outcome: 'unchanged' };

      openLogs.freezing.add(copy);
      try {
        return await this.freeze(lock, copy);
      } finally {
        openLogs.freezing.delete(copy);
      }
    });
  }

  /**
   * Queues an email of the log as it stands. One that is neither submitted nor queued goes marked as a draft, unless
   * `asSubmitted` asks for its newest Submit.
   */
  email(
    lock: WriteLock,
    logId: string,
    wanted: EmailOptions,
    { asSubmitted, firstLabel }: Resending = {},
  ): Promise<void> {
    const { openLogs, logList, copies, queue, serverCopies, logCleanup, warn } = this.needs;
    return this.changing(lock, logId, async () => {
      const options = checked(emailOptionsSchema, wanted);
      const form = await openLogs.read(lock, logId);
      if (!form) throw new Error(LOG_GONE_MESSAGE);

      const filed = asSubmitted ? serverCopies.outline(logId) : undefined;
      const summary = logList.summary(logId);
      const revision = summary?.revision ?? 1;
      const draft = emailsAsDraft(summary) && !asSubmitted ? logList.withOpenIssues(logId, form) : undefined;
      const copy = copies.latest(logId);
      if (draft && isBlankLog(checked(draftLogSchema, draftLogOf(draft, { id: logId, revision })))) {
        throw new Error(BLANK_LOG_MESSAGE);
      }
      if (draft && copy && !queue.submitOf(copy)) await copies.save(lock, Object.assign(copy, { leftThePhone: true }));
      const label = filed ?? form;
      const filer = draft && filerNow(this.needs);
      await queue.add(lock, {
        kind: 'email',
        logId,
        label,
        options: { ...options, subject: subjectFor({ options, label: firstLabel ?? label }, label) },
        revision: filed?.revision ?? revision,
        draft,
        filer,
      });
      await logCleanup.dropSpentEmails(lock, logId).catch(warn);
    });
  }

  /** Removes the log here at once, with whatever it had waiting, and from the server when that can be reached. */
  remove(lock: WriteLock, logId: string): Promise<void> {
    const { openLogs, logList, copies, queue, serverCopies, uploads, fileCleanup, logCleanup, warn } = this.needs;
    return this.changing(lock, logId, () =>
      openLogs.replacing(lock, logId, async () => {
        const label = logList.summary(logId);
        const neverLeft =
          !serverCopies.outline(logId) &&
          queue.of(logId).length === 0 &&
          !copies.latest(logId)?.leftThePhone &&
          !fileCleanup.unsentFiles(logId).some((name) => uploads.has(name));
        if (neverLeft || !label) return logCleanup.purge(lock, logId);
        await queue.add(lock, {
          kind: 'delete',
          logId,
          label,
          terms: {
            base: newestKnownRevision(this.needs, logId),
            known: lineageText(await knownVersions(this.needs, logId)),
          },
        });
        await logCleanup.purge(lock, logId).catch(warn);
      }),
    );
  }

  private async store(lock: WriteLock, logId: string): Promise<void> {
    const { openLogs, logCleanup, warn } = this.needs;
    await openLogs.save(lock, logId);
    await logCleanup.dropSpentCopies(lock, logId).catch(warn);
    await dropUndoneDraft(lock, this.needs, logId).catch(warn);
  }

  private async freeze(lock: WriteLock, copy: WorkingCopy): Promise<SubmitResult> {
    const { openLogs, logList, queue, clock } = this.needs;
    const { logId, revision } = copy;
    await openLogs.save(lock, logId);

    const form = logList.withOpenIssues(logId, copy.form);
    const { content, problems } = reviewForm(form);
    const filer = filerNow(this.needs);
    if (isTooLarge({ ...content, ...filer, id: logId, revision, submittedAt: instantNow(this.needs.clock) })) {
      problems.push({ section: 'details', message: LOG_TOO_LARGE_MESSAGE });
    }
    if (problems.length > 0) return { outcome: 'invalid', problems };

    const existing = logList.duplicateOf(logId, form);
    if (existing && blocksSubmit(existing, logList.summary(logId))) return { outcome: 'duplicate', existing };

    const month = localMonth(clock.now());
    if (!maySubmit(this.needs.profile.user(), queue.submissionsIn(month), clock.now()))
      return { outcome: 'over_limit' };

    await openLogs.complete(lock, copy, form);
    const email = automaticEmail(this.needs, { logId, revision, label: content });
    await queue.add(lock, { kind: 'submit', logId, label: content, copyId: copy.id, month, filer }, email);
    return this.queued(lock, logId, email);
  }

  /** The email comes first: it waits behind the failed item, so a kill between the two writes sends nothing. */
  private async retry(lock: WriteLock, item: SubmitItem, { logId, revision }: WorkingCopy): Promise<SubmitResult> {
    const { queue } = this.needs;
    const email = automaticEmail(this.needs, { logId, revision, label: item.label });
    if (email) await queue.add(lock, email);
    await queue.retry(lock, item);
    return this.queued(lock, logId, email);
  }

  private async queued(lock: WriteLock, logId: string, email: NewEmail | undefined): Promise<SubmitResult> {
    await this.needs.logCleanup.dropSpentCopies(lock, logId).catch(this.needs.warn);
    return { outcome: 'queued', emailedTo: email?.options.recipients };
  }

  private changing<Result>(lock: WriteLock, logId: string, change: () => Promise<Result>): Promise<Result> {
    return this.needs.logCleanup.changing(lock, [logId], change);
  }
}
