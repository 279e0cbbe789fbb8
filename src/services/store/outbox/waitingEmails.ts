import type { EmailItem, LogLabel, NamedRevision } from '../../../outbox/items';
import { defaultSubject } from '../../../rules/email/email';
import { without } from '../../../rules/email/recipientChanges';
import { attachmentIdOf } from '../../../rules/log/mediaTypes';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import type { Profile } from '../people/profile';
import type { NewEmail, OutboxQueue } from './outboxQueue';

// Which revision an email is for. It follows its log to the newest Submit, until a request has named one.

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies };

const isFollowing = (item: EmailItem): boolean => !item.draft && (!item.named || item.failure !== undefined);

function followingAutomatic(queue: OutboxQueue, logId: string): EmailItem[] {
  return queue.of(logId).flatMap((item) => (item.kind === 'email' && item.automatic && isFollowing(item) ? item : []));
}

function lacksItsRevision({ copies, serverCopies }: Needs, { logId, revision }: EmailItem): boolean {
  return revision > serverCopies.revision(logId) && copies.of(logId).length > 0;
}

/** Whether the revision that this email is for has yet to reach the server. */
export function awaitsItsLog(needs: Needs, item: EmailItem): boolean {
  if (item.named) return false;
  if (needs.queue.repairOf(item.logId)) return true;
  // It gave up the revision that it had named, which the server has lost. Only a Submit can now supply one.
  const metLoss = item.attempts > 0 && item.delay === 'server_error';
  return lacksItsRevision(needs, item) || needs.queue.submitsOf(item.logId).some(({ failure }) => !failure || metLoss);
}

/** The email that goes with a Submit while the switch is on. It takes over from any earlier one that still waits. */
export function automaticEmail(
  { queue, profile }: { queue: OutboxQueue; profile: Profile },
  { logId, revision, label }: { logId: string; revision: number; label: LogLabel },
): NewEmail | undefined {
  const recipients = profile.user().defaultRecipients;
  if (!profile.preferences().emailOnSubmit || recipients.length === 0) return undefined;
  return {
    kind: 'email',
    logId,
    label,
    options: { recipients, subject: defaultSubject(label), attachFiles: true },
    revision: Math.min(revision, ...followingAutomatic(queue, logId).map((earlier) => earlier.revision)),
    automatic: true,
  };
}

/** Two emails that the user asked for are one when the first would follow its log and so become the second. */
function takesOver(later: EmailItem, item: EmailItem): boolean {
  if (item.automatic || later.automatic) return item.automatic === later.automatic;
  const { recipients, subject, attachFiles } = later.options;
  return (
    !later.draft &&
    later.revision > item.revision &&
    subject === subjectFor(item, later.label) &&
    attachFiles === item.options.attachFiles &&
    without(item.options.recipients, recipients).length === 0
  );
}

/** Whether an email has been taken over by a later one, or came with a Submit that has been taken back. */
export function isSpentEmail(needs: Needs, item: EmailItem): boolean {
  if (!isFollowing(item)) return false;
  const later = needs.queue.of(item.logId).filter((other) => other.order > item.order);
  if (later.some((other) => other.kind === 'email' && takesOver(other, item))) return true;
  return Boolean(item.automatic) && lacksItsRevision(needs, item) && needs.queue.submitsOf(item.logId).length === 0;
}

/** Only an email that the user asked for, of this very revision, goes to those who already have it. */
export function goesOnce({ automatic, named, revision }: EmailItem): boolean {
  return Boolean(automatic) || (named !== undefined && named.revision !== revision);
}

/** A prefilled subject follows a corrected site or date. One that the user typed stays. */
export function subjectFor({ options, label }: Pick<EmailItem, 'options' | 'label'>, log: LogLabel): string {
  return options.subject === defaultSubject(label) ? defaultSubject(log) : options.subject;
}

/** What the email's requests name: the server's copy as it stood at the first of them. */
export function revisionToName({ serverCopies }: Needs, item: EmailItem): NamedRevision | undefined {
  const filed = item.draft ? undefined : serverCopies.outline(item.logId);
  return (
    item.named ??
    (filed && { revision: filed.revision, submittedAt: filed.updatedAt, subject: subjectFor(item, filed) })
  );
}

/** The files that the email should wait for if the server has lost them: those not yet known to be gone for good. */
export function resendableFiles({ serverCopies }: Needs, logId: string): string[] | undefined {
  const filed = serverCopies.outline(logId);
  const ids = filed?.files.map(attachmentIdOf).filter((id) => !filed.lostFiles?.includes(id));
  return ids?.length ? ids : undefined;
}
